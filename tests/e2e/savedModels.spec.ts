import type { BrowserApp } from '../support/browserApp';
import { coldStartOffline, holdCalls, openWithoutCatalogue, rowOf, seedPicture } from '../support/browsing';
import { seedModel, seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';
import { seedManyModels } from '../support/manyModels';
import { TEST_PASSWORD, type TestServer } from '../support/testServer';

async function seedOven({ db, runtime }: TestServer) {
    // The oven lies beyond the first page of its maker's models.
    await seedManyModels(db, 'Norvale', 120);
    await seedPart(db, {
        partNumber: 'AB-1234',
        description: 'Warm it before fitting.',
        barcodes: ['5012345678900'],
        replaces: ['OLD-1'],
        imageUrls: [(await seedPicture(runtime, 40)).full],
        fits: ['Steamer 61']
    });
    return seedModel(db, 'Norvale', 'Steamer 61');
}

const pictureWidthIn = (app: BrowserApp, row: string) =>
    rowOf(app, row)
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth);

test('a saved model can be browsed after a cold start with no server', async ({ server, launchApp }) => {
    const model = await seedOven(server);
    await seedManual(server.runtime, { title: 'Steamer service manual', models: ['Steamer 61'] });
    const engineer = await server.account();
    const app = await launchApp({ serviceWorkers: 'allow' });

    await app.open(`models/${model.id}`);
    await app.button('Save for offline').click();
    await app.field('E-mail').fill(engineer.user.contactEmail);
    await app.page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    await app.button('Sign in').click();
    await expect(app.text('Take its manuals too?')).toBeVisible();
    await app.checkScreen('model-offer-manuals');
    await app.button('Download').click();
    await expect(app.button(/^Delete.*Steamer service manual/)).toBeVisible();
    await expect(app.text(/^\d+ KB · updated just now$/)).toBeVisible();
    await app.checkScreen('model-saved');

    await openWithoutCatalogue(app, engineer);
    await coldStartOffline(app, server);
    await expect(app.text('Saved models')).toBeVisible();
    await expect(rowOf(app, 'Steamer 61')).toBeVisible();
    await app.button(/Browse manufacturers/i).click();
    await rowOf(app, 'Norvale').click();
    await app.field('Model name or code').fill('steamer61-400V');
    await rowOf(app, 'Steamer 61').click();
    await expect(app.text('Offline copy')).toBeVisible();
    await expect.poll(() => pictureWidthIn(app, 'AB-1234')).toBe(192);
    await app.checkScreen('model-offline');

    await rowOf(app, 'AB-1234').click();
    for (const fact of ['Warm it before fitting', '5012345678900', 'OLD-1', '12 in stock', 'Offline copy']) {
        await expect(app.text(fact)).toBeVisible();
    }
    await app.checkScreen('part-offline');

    await app.open('parts/999');
    await expect(app.text('Not on this device')).toBeVisible();
});

test('a saved model counts as renewed only once it has every picture, and can be removed', async ({ server, app }) => {
    const model = await seedOven(server);
    await app.page.clock.install();
    await openWithoutCatalogue(app, await server.account());
    await app.open(`models/${model.id}`);
    await expect.poll(() => pictureWidthIn(app, 'AB-1234')).toBe(192);

    const release = await holdCalls(app, /\/copy$/);
    await app.button('Save for offline').click();
    await expect(app.page.getByRole('progressbar', { name: 'Saving for offline' })).toBeVisible();
    await app.checkScreen('model-saving');
    await app.button('Cancel saving').click();
    await expect(app.button('Save for offline')).toBeVisible();
    release();
    await app.button('Save for offline').click();
    await expect(app.text('Saved on this device')).toBeVisible();

    const picture = await seedPicture(server.runtime, 90);
    await seedPart(server.db, { partNumber: 'CD-5678', imageUrls: [picture.full], fits: ['Steamer 61'] });
    await app.open('saved-models');
    await expect(rowOf(app, 'Steamer 61')).toBeVisible();

    await app.context.route(`**${picture.thumb}`, (route) => route.abort(), { times: 1 });
    const lostPicture = app.page.waitForEvent('requestfailed', (request) => request.url().endsWith(picture.thumb));
    await app.page.clock.fastForward('02:00:00');
    await lostPicture;
    await expect(rowOf(app, 'Steamer 61')).toContainText('updated 2 h ago');

    // A jump of the clock can come before the failed renewal has ended, and then starts no new one.
    await expect(async () => {
        await app.page.clock.fastForward('02:00:00');
        await expect(rowOf(app, 'Steamer 61')).toContainText('updated just now', { timeout: 5_000 });
    }).toPass({ timeout: 30_000 });
    await app.checkScreen('saved-models');
    await server.stop();
    await rowOf(app, 'Steamer 61').click();
    await expect.poll(() => pictureWidthIn(app, 'CD-5678')).toBe(192);
    await app.button('Back').click();

    await app.button('Remove Steamer 61 from this device').click();
    await app.button('Remove').click();
    await expect(app.text('No saved models')).toBeVisible();
    await app.checkScreen('saved-models-none');
});
