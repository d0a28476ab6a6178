import sharp from 'sharp';

import type { BrowserApp } from '../support/browserApp';
import { seedManufacturer } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { noisyImage, plainImage, uploadsOnDisk } from '../support/photos';

async function addFromGallery(app: BrowserApp, ...files: Buffer[]) {
    await app.button('Add photo').click();
    const chooser = app.page.waitForEvent('filechooser');
    await app.button(/Choose from gallery/).click();
    await (await chooser).setFiles(files.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })));
}

const photo = (colour: string) => plainImage(640, 480, colour).jpeg().toBuffer();
const PREFILLED = 'parts-id?manufacturer=Norvale&model=Combi%2061&description=Black%20door%20latch';

test('Acceptance 4: the add button is disabled at three photos, from the camera or the gallery', async ({
    server,
    launchApp
}) => {
    const app = await launchApp({ args: ['--use-fake-device-for-media-stream'], permissions: ['camera'] });
    await app.openAs(await server.account(), 'parts-id');
    await app.button('Add photo').click();
    await app.checkScreen('photo-source');
    await app.button(/Take a photo/).click();
    await expect(app.button('Take photo')).toBeEnabled();
    await app.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    await app.checkScreen('photo-camera');
    await app.button('Take photo').click();
    await expect(app.button('Photo 1')).toBeVisible();

    await addFromGallery(app, Buffer.from('not a picture'));
    await expect(app.text('That photo could not be used. Try another.')).toBeVisible();
    await app.button('Close').click();

    await addFromGallery(app, await photo('tan'), await photo('teal'), await photo('plum'));
    await expect(app.text('3 of 3')).toBeVisible();
    await expect(app.button('Add photo')).toBeDisabled();
    await app.checkScreen('parts-id-photos');
    await app.button('Photo 2').click();
    await app.checkScreen('photo-viewer');
    await app.button('Close').click();

    await app.button('Remove photo 2').click();
    await expect(app.button('Add photo')).toBeEnabled();
    await app.button('Back').click();
    await app.button('Keep editing').click();
    await expect(app.text('2 of 3')).toBeVisible();
});

test('Acceptance 5: asking for a call without a phone number shows an error and sends nothing', async ({
    app,
    server
}) => {
    await seedManufacturer(server.db, 'Norvale');
    await app.openAs(await server.account(), 'parts-id');
    await app.checkScreen('parts-id');
    await app.page.getByRole('radio', { name: 'Phone' }).click();
    await app.field('Quantity').fill('');
    await app.button('Submit request').click();
    await expect(app.page.getByRole('alert')).toHaveText([/manufacturer/, /10 characters/, /1 to 99/, /phone number/]);

    await app.button('Pick a manufacturer').click();
    await app.button(/Norvale/).click();
    await expect(app.field('Manufacturer')).toHaveValue('Norvale');
    await app.field('Part description').fill('Black door latch');
    await app.field('Quantity').fill('2');
    await app.button('Submit request').click();
    await expect(app.page.getByRole('alert')).toHaveText(['Enter a phone number, so that we can ring you']);
    await expect(app.field('Phone number')).toHaveAttribute('aria-invalid', 'true');
    await app.checkScreen('parts-id-error');
    expect(await server.db.selectFrom('requests').selectAll().execute()).toEqual([]);

    await app.page.getByRole('radio', { name: 'E-mail' }).click();
    await expect(app.page.getByRole('alert')).toHaveCount(0);
});

test('a request made offline survives a restart, and goes with its photo compressed', async ({ app, server }) => {
    const customer = await server.account();
    await app.openAs(customer, PREFILLED);
    await expect(app.field('Model (optional)')).toHaveValue('Combi 61');
    await app.context.setOffline(true);
    await addFromGallery(app, await noisyImage(2400, 1800).withMetadata({ orientation: 6 }).jpeg().toBuffer());
    await expect(app.text('1 of 3')).toBeVisible();
    await app.button('Submit request').click();
    await expect(app.text('Waiting to send')).toBeVisible();
    await app.checkScreen('parts-id-waiting');
    await app.button('My Requests').click();
    await expect(app.button(/Black door latch.*Waiting to send/)).toBeVisible();
    await app.checkScreen('my-requests-offline');

    await app.relaunch();
    const upload = app.page.waitForRequest('**/uploads');
    await app.open('requests');
    await app.button(/ID-10001.*Submitted/).click();
    const sentBytes = Number(await (await upload).headerValue('Content-Length'));
    expect(sentBytes).toBeGreaterThan(100_000);
    expect(sentBytes).toBeLessThan(1_001_000);
    await expect(app.page.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();

    const [url] = uploadsOnDisk(server);
    expect(await sharp((await customer.api.get(url)).body).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test('a form that was not sent is there again after the app is closed', async ({ app, server }) => {
    const customer = await server.account();
    await app.openAs(customer, 'parts-id');
    await app.field('Manufacturer').fill('Vexley');
    await app.field('Part description').fill('Brass valve, three ports');
    await addFromGallery(app, await photo('tan'));
    await expect.poll(() => app.page.evaluate(() => localStorage['parts-id-drafts'])).toContain('.jpg');

    await app.relaunch();
    await app.open(PREFILLED);
    await expect(app.field('Manufacturer')).toHaveValue('Vexley');
    await expect(app.text('1 of 3')).toBeVisible();
    await app.checkScreen('parts-id-restored');
    await app.button('Submit request').click();
    await expect(app.text('ID-10001')).toBeVisible();
    expect((await customer.api.get('/part-id-requests')).body.items).toHaveLength(1);
    expect(uploadsOnDisk(server)).toHaveLength(1);

    await app.open('parts-id');
    await expect(app.field('Manufacturer')).toHaveValue('');
    await app.field('Manufacturer').fill('Abandoned');
    await app.open(PREFILLED);
    await expect(app.field('Manufacturer')).toHaveValue('Abandoned');
    await app.button('Discard it and start again').click();
    await expect(app.field('Manufacturer')).toHaveValue('Norvale');

    await app.field('Manufacturer').fill('Discarded');
    await app.button('Back').click();
    await app.button('Discard').click();
    await expect(app.field('Manufacturer')).toHaveCount(0);
    await app.open('parts-id');
    await expect(app.field('Manufacturer')).toHaveValue('');
});

test('a photo that fails is retried by itself, or left out', async ({ app, server }) => {
    app.expectConsoleError(/status of 415/);
    const attempts: string[] = [];
    const refused = new Set([1, 2, 4]);
    await app.context.route('**/uploads', (route) => {
        const attempt = attempts.push(route.request().headers()['idempotency-key']) - 1;
        const error = { code: 'not_a_photo', message: 'That file could not be read.' };
        return refused.has(attempt) ? route.fulfill({ status: 415, json: { error } }) : route.continue();
    });
    await app.openAs(await server.account(), PREFILLED);
    await addFromGallery(app, await photo('tan'), await photo('teal'), await photo('plum'));
    await expect(app.text('3 of 3')).toBeVisible();
    await app.button('Submit request').click();
    await expect(app.button('Send without the failed photos')).toBeVisible();
    await expect(app.text('Upload failed')).toHaveCount(2);
    await app.checkScreen('parts-id-failed');

    await app.button('Retry photo 2').click();
    await expect(app.text('Uploaded')).toHaveCount(2);
    await app.button('Send without the failed photos').click();
    await expect(app.text('ID-10001')).toBeVisible();
    expect(attempts.slice(3)).toEqual(attempts.slice(1, 3));
    const { photoUrls } = await server.db.selectFrom('requests').select('photoUrls').executeTakeFirstOrThrow();
    expect(photoUrls).toHaveLength(2);
});
