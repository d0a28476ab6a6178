import sharp from 'sharp';

import type { BrowserApp } from '../support/browserApp';
import { seedPart } from '../support/catalogue';
import { drawLabel } from '../support/fakeCamera';
import { expect } from '../support/journey';
import { NO_CAMERA, scanPicture, test, WHILE_READING } from '../support/scanning';

const PUMP = { partNumber: 'AB-1234', name: 'Drain pump', barcodes: ['5012345678900'] };

async function enterCode(app: BrowserApp, code: string) {
    // As a Bluetooth scanner does: into whatever has the focus.
    await expect(app.field('Barcode or part number')).toBeFocused();
    await app.page.keyboard.type(`${code}\n`);
}

const expectPart = (app: BrowserApp, id: string) => expect(app.page).toHaveURL(new RegExp(`/parts/${id}$`));

test('Acceptance 2: scanning a barcode opens its part, once', async ({ server, camera, launchApp }) => {
    const { id } = await seedPart(server.db, PUMP);
    await camera.pointAt('ean13', '5012345678900');
    const app = await launchApp(camera.launchOptions);
    await app.open();
    await app.button('Scan').click();
    await expectPart(app, id);
    await expect(app.text('Drain pump').first()).toBeVisible();

    await app.button('Back').click();
    await expect(app.button('Look up 5012345678900 again')).toBeVisible();
    await app.button('Turn the torch on').click();
    await app.button('Zoom in').click();
    await expect(app.button('Turn the torch off')).toBeVisible();
    await app.checkScreen('scanner');
    await app.button('Look up 5012345678900 again').click();
    await expectPart(app, id);
});

test('Acceptance 3: an unknown barcode shows Not found, which opens Parts ID', async ({
    server,
    camera,
    launchApp
}) => {
    await seedPart(server.db, PUMP);
    await camera.pointAt('ean13', '4006381333931');
    const app = await launchApp(camera.launchOptions);
    await app.openAs(await server.account(), 'scan');
    await expect(app.text('Not found')).toBeVisible();
    await app.checkScreen('scanner-not-found');

    const secondRead = app.page.waitForResponse(/barcode=4006381333931/);
    await app.button('Retry').click();
    await secondRead;
    await app.button('Parts ID').click();
    await expect(app.field(/description/i)).toHaveValue('Part with the code 4006381333931');
});

test('every kind of code is read', async ({ server, launchApp }) => {
    const { id } = await seedPart(server.db, { ...PUMP, barcodes: ['5012345678900', '012345000065', '96385074'] });
    const labels = [
        ['upca', '012345000065'],
        ['upce', '01234565'],
        ['ean8', '96385074'],
        ['itf14', '05012345678900'],
        ['code39', 'AB-1234'],
        ['code128', 'AB1234'],
        ['gs1-128', '(01)05012345678900(10)L7'],
        ['gs1datamatrix', '(10)L7(01)05012345678900(21)A9'],
        ['qrcode', 'https://maker.example/01/05012345678900/10/L7?17=280101']
    ];
    const app = await launchApp(NO_CAMERA);
    await app.open('scan');
    await expect(app.text('Camera access is off')).toBeVisible();
    for (const [symbology, text] of labels) {
        await test.step(symbology, async () => {
            await scanPicture(app, await drawLabel(symbology, text));
            await expectPart(app, id);
            await app.button('Back').click();
            await expect(app.page).toHaveURL(/scan$/);
        });
    }
});

test('without the camera, codes are typed or read from a picture', async ({ server, launchApp }) => {
    const { id } = await seedPart(server.db, PUMP);
    await seedPart(server.db, { partNumber: 'TW-1', name: 'Left hinge', barcodes: ['4006381333931'] });
    await seedPart(server.db, { partNumber: 'TW-2', name: 'Right hinge', barcodes: ['4006381333931'] });
    const app = await launchApp(NO_CAMERA);
    await app.open('scan');
    await expect(app.text('Camera access is off')).toBeVisible();
    await app.checkScreen('scanner-denied');

    await enterCode(app, '4006381333931');
    await expect(app.button(/Left hinge/)).toBeVisible();
    await expect(app.button(/Right hinge/)).toBeVisible();
    await app.checkScreen('scanner-several');
    await app.button('Back').click();

    const blank = sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } });
    await scanPicture(app, await blank.png().toBuffer());
    await expect(app.text('No code or text could be read')).toBeVisible(WHILE_READING);
    await app.checkScreen('plate-unread');
    await app.button('Take another photo').click();
    await scanPicture(app, await drawLabel('ean13', '5012345678900'));
    await expectPart(app, id);

    await app.open('scan');
    await app.button('Recent scans').click();
    await expect(app.button(/2 parts/)).toBeVisible();
    await app.checkScreen('scanner-recent');
    await app.button(/AB-1234 Drain pump/).click();
    await expectPart(app, id);
});

test('offline, a known code opens its part and an unknown one is checked on reconnect', async ({
    server,
    launchApp
}) => {
    const pump = await seedPart(server.db, PUMP);
    const fan = await seedPart(server.db, { partNumber: 'FN-7', name: 'Fan motor', barcodes: ['712345678904'] });
    const app = await launchApp(NO_CAMERA);
    await app.open(`parts/${pump.id}`);
    await expect(app.text('Drain pump').first()).toBeVisible();
    await app.button('Back').click();
    await app.context.setOffline(true);
    await app.button('Scan').click();

    await enterCode(app, '(01)05012345678900(10)L7');
    await expectPart(app, pump.id);
    await app.button('Back').click();

    await enterCode(app, '0712345678904');
    await expect(app.text('Can’t check offline')).toBeVisible();
    await expect(app.text('Not found')).toBeHidden();
    await app.checkScreen('scanner-unchecked');
    await app.button('Scan another').click();
    await expect(app.field('Barcode or part number')).toBeFocused();

    await app.context.setOffline(false);
    await expect(app.text('Checked 0712345678904: FN-7 Fan motor')).toBeVisible();
    await app.button('View').click();
    await expectPart(app, fan.id);
});

test('with a list chosen, the Scanner stays open and each scan adds one', async ({ server, camera, launchApp }) => {
    await seedPart(server.db, PUMP);
    await seedPart(server.db, { partNumber: 'FN-7', name: 'Fan motor' });
    const account = await server.account();
    const { body: van } = await account.api.post('/lists').send({ name: 'Van 1' });
    await camera.pointAt('ean13', '5012345678900');
    const app = await launchApp(camera.launchOptions);
    await app.openAs(account, 'scan');
    await expect(app.page).toHaveURL(/parts/);
    await app.button('Back').click();

    await app.button('Add scans to a list').click();
    await app.button(/^Van 1/).click();
    await expect(app.text(/AB-1234 Drain pump. Added/)).toBeVisible();
    await app.button('Add another 5012345678900').click();
    await app.checkScreen('scanner-adding');
    await app.field('Barcode or part number').focus();
    await app.page.keyboard.type('FN-7\nFN-7\nFN-7\n');

    await expect
        .poll(async () => (await account.api.get(`/lists/${van.id}`)).body.items.map((item: any) => item.quantity))
        .toEqual([2, 3]);
    await expect(app.page).toHaveURL(/scan$/);
});
