import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { coldStartOffline } from '../support/browsing';
import { expect } from '../support/journey';
import { OVEN, seedOvens } from '../support/machines';
import { photographPlate } from '../support/plates/photograph';
import { NO_CAMERA, scanPicture, test, WHILE_READING } from '../support/scanning';

const DEMO_PLATE = readFileSync('docs/plate.jpg');

test('with the server stopped, a plate leads to a fitting part within three taps of the shutter', async ({
    server,
    camera,
    launchApp
}) => {
    const { pump } = await seedOvens(server.db);
    await camera.show(DEMO_PLATE);
    const app = await launchApp({ ...camera.launchOptions, serviceWorkers: 'allow' });
    await app.page.clock.install();
    await app.openAs(await server.account());
    // The reader follows the catalogue unasked, after a pause.
    await expect(async () => {
        await app.page.clock.fastForward(10_000);
        expect(await app.page.evaluate(() => localStorage['plate-reader'])).toContain('checksums');
    }).toPass({ intervals: [1_000] });
    await coldStartOffline(app, server, 'scan');
    await expect(app.page.locator('video')).toHaveJSProperty('readyState', 4);

    await app.button('Read a plate or label').click();
    await expect(app.field('Serial number')).toHaveValue(OVEN.serial, WHILE_READING);
    await expect(app.button(/^Primaplus 100 E.*Similar/)).toBeVisible();
    await app.checkScreen('plate-read');
    await app.button(/^Primaplus 100 ?Abbotsby · Exactly as read/).click();
    await expect(app.button(/^Machine in hand: Primaplus 100\./)).toBeVisible();
    await app.checkScreen('model-in-hand');
    await app.button(/AB-1234/).click();

    await expect(app.page).toHaveURL(new RegExp(`/parts/${pump.id}$`));
    await expect(app.text('Fits Primaplus 100')).toBeVisible();
    await expect(app.page.locator('iframe')).toHaveCount(0);
});

test('an unknown plate fills in Parts ID, and its photo leaves the phone only then', async ({ server, launchApp }) => {
    await seedOvens(server.db);
    const facts = { manufacturer: 'KELDAR', model: 'XR472', serial: '88213467' };
    const account = await server.account();
    const app = await launchApp(NO_CAMERA);
    await app.openAs(account, 'scan');
    await scanPicture(app, await photographPlate(facts, 3, { hardship: 0.3, quarterTurns: 1 }));
    await expect(app.text('The catalogue has no match')).toBeVisible(WHILE_READING);
    await app.checkScreen('plate-unknown');

    await app.field('Model').fill('Primaplus 1OO');
    await expect(app.button(/^Primaplus 100 ?Abbotsby · Similar/)).toBeVisible();
    await app.field('Model').fill(facts.model);
    await expect(app.text('The catalogue has no match')).toBeVisible();
    await app.button('Send to Parts ID').click();
    await app.field(/description/i).fill('The door catch has snapped');
    await expect(app.button(/^Remove photo/)).toBeVisible();
    expect(await server.db.selectFrom('uploads').select('id').execute()).toEqual([]);
    await app.button('Submit request').click();

    await expect
        .poll(async () => (await account.api.get('/part-id-requests')).body.items)
        .toMatchObject([
            { ...facts, manufacturer: expect.stringContaining('KELDAR'), photoUrls: [expect.any(String)] }
        ]);
});

test("a known serial opens its machine, and a part's label opens the part", async ({ server, launchApp }) => {
    const { model, pump } = await seedOvens(server.db);
    const account = await server.account();
    const { body: machine } = await account.api
        .post('/machines')
        .send({ ...OVEN, modelId: model.id, name: 'Grand Hotel' });
    const app = await launchApp(NO_CAMERA);
    await app.openAs(account, 'scan');
    await scanPicture(app, DEMO_PLATE);
    await expect(app.page).toHaveURL(new RegExp(`/machines/${machine.id}$`), WHILE_READING);

    await app.button('Back').click();
    const label = `<svg width="600" height="300" font-family="sans-serif" font-size="48"><path d="M0 0h600v300H0" fill="#eee"/>
        <text x="60" y="110">Drain pump 230V</text><text x="60" y="210">P/N AB-1234</text></svg>`;
    await scanPicture(app, await sharp(Buffer.from(label)).png().toBuffer());
    await expect(app.page).toHaveURL(new RegExp(`/parts/${pump.id}$`), WHILE_READING);
    await expect(app.text('Fits Primaplus 100')).toBeVisible();
});
