// A part is in the device's copy and nowhere else, so every screen says the same of it.
import { sql } from 'kysely';

import type { BrowserApp } from '../support/browserApp';
import {
    coldStartOffline,
    enterCode,
    holdCalls,
    openWithCatalogue,
    openWithoutCatalogue,
    rowOf,
    searchFor
} from '../support/browsing';
import { seedModel, seedPart } from '../support/catalogue';
import { connectChat } from '../support/chatSockets';
import { expect, test } from '../support/journey';
import { seedManyModels } from '../support/manyModels';
import { listOf } from '../support/requests';

const POLL_MS = 30_000;
const OFFLINE_APP = { serviceWorkers: 'allow' } as const;

async function saveModel(app: BrowserApp, id: string) {
    await app.open(`models/${id}`);
    await app.button('Save for offline').click();
    await expect(app.text('Saved on this device')).toBeVisible();
}

for (const [keeping, signIn] of Object.entries({
    'with the catalogue': openWithCatalogue,
    'without it': openWithoutCatalogue
})) {
    test.describe(keeping, () => {
        test('a withdrawn part shows its successor, even another maker’s, whether scanned or searched', async ({
            server,
            app
        }) => {
            await seedPart(server.db, {
                partNumber: 'AB-253393',
                manufacturer: 'Whirlpool',
                barcodes: ['5060000015911'],
                active: false
            });
            await seedPart(server.db, { partNumber: 'WD-77', manufacturer: 'GE', replaces: ['AB-253393'] });
            await signIn(app, await server.account());
            async function expectSuccessor() {
                await expect(app.text('Order its replacement instead.')).toBeVisible();
                await expect(app.text('No longer supplied')).toBeVisible();
                await expect(rowOf(app, 'WD-77')).toContainText('12 in stock');
            }

            await app.open('scan');
            await enterCode(app, '5060000015911');
            await expectSuccessor();
            await app.open('search?q=AB-253393');
            await app.button(/Replaced by WD-77/).click();
            await expectSuccessor();
        });

        test('offline, a search finds saved parts whatever was searched before', async ({ server, launchApp }) => {
            await seedPart(server.db, { partNumber: 'OLD-1', barcodes: ['5060000119510'], active: false });
            await seedPart(server.db, { partNumber: 'NEW-1', replaces: ['OLD-1'] });
            await sql`insert into parts (manufacturer_id, part_number, name) select 1, 'TH-' || n, 'Thermostat' from generate_series(1, 21) n`.execute(
                server.db
            );
            const saved = await seedPart(server.db, {
                partNumber: 'PP-9',
                name: 'Boiler safety thermostat',
                barcodes: ['5012345678900'],
                fits: ['Primaplus 120 Plus']
            });
            const app = await launchApp(OFFLINE_APP);
            await signIn(app, await server.account());
            await saveModel(app, '1');
            await app.open('search?q=5060000119510');
            await expect(rowOf(app, 'OLD-1')).toBeVisible();
            await searchFor(app, 'thermostat');
            await expect(rowOf(app, 'TH-1')).toBeVisible();

            await coldStartOffline(app, server, 'search?q=thermostat');
            await expect(async () => {
                await app.page.getByTestId('found-parts').hover();
                await app.page.mouse.wheel(0, 2_000);
                await expect(rowOf(app, 'PP-9')).toBeVisible({ timeout: 300 });
            }).toPass();
            await app.open('scan');
            await enterCode(app, '5012345678900');
            await expect(app.page).toHaveURL(new RegExp(`/parts/${saved.id}$`));
        });

        test('a part that is withdrawn says so everywhere by the next poll', async ({ server, app }) => {
            const part = await seedPart(server.db, { partNumber: 'AB-1234', quantity: 60 });
            const engineer = await server.account();
            const list = await listOf(engineer, [part.id]);
            const chat = await connectChat(server.url, engineer.token);
            await chat.send({ text: 'Is this the one?', partId: part.id });
            chat.close();
            await app.page.clock.install();
            await signIn(app, engineer);
            await app.open('search?q=ab1234');
            await rowOf(app, 'AB-1234').click();

            let active = true;
            for (const link of [`parts/${part.id}`, 'search?q=ab1234', `lists/${list.id}`, 'search', 'chat']) {
                await app.open(link);
                for (const expected of ['60 in stock', 'No longer supplied']) {
                    await expect(app.text(expected), link).toBeVisible();
                    await server.db
                        .updateTable('parts')
                        .set({ active: (active = !active) })
                        .execute();
                    await app.page.clock.fastForward(POLL_MS);
                }
                await expect(app.text('60 in stock')).toBeVisible();
            }
            await expect.poll(() => app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('AB-1234');
        });

        test('the newest stock figure outlasts a restart, with its true age', async ({ server, launchApp }) => {
            await seedPart(server.db, { partNumber: 'AB-1234', quantity: 6, fits: ['Combi 61'] });
            const app = await launchApp(OFFLINE_APP);
            await signIn(app, await server.account());
            await saveModel(app, '1');
            await server.db.updateTable('stock').set({ quantity: 0 }).execute();
            await app.open('models/1');
            await expect(rowOf(app, 'AB-1234')).toContainText('Out of stock');
            await app.context.setOffline(true);
            await expect(app.text('Offline copy')).toBeVisible();
            await app.field('Filter this model’s parts').fill('gaskt');
            await expect(app.text('Showing results for “gasket”')).toBeVisible();

            await coldStartOffline(app, server);
            await app.page.clock.install({ time: Date.now() + 2 * 3_600_000 });
            await app.open('models/1');
            await expect(rowOf(app, 'AB-1234')).toContainText('Out of stock');
            await rowOf(app, 'AB-1234').click();
            await expect(app.text('Updated 2 h ago, may be out of date')).toBeVisible();
            await expect(app.text('Out of stock')).toBeVisible();
        });

        test('an overdue part that is restocked appears under "In stock only"', async ({ server, app }) => {
            await seedPart(server.db, {
                partNumber: 'AB-1234',
                quantity: 0,
                expectedDate: '2025-11-02',
                fits: ['Combi 61']
            });
            await seedPart(server.db, { partNumber: 'CD-77', name: 'Pump', fits: ['Combi 61'] });
            await app.page.clock.install();
            await signIn(app, await server.account());
            await app.open('models/1');
            await expect(rowOf(app, 'AB-1234')).toContainText('On order, overdue since 2 Nov 2025');
            await app.page.getByRole('checkbox', { name: 'In stock only' }).click();
            await expect(rowOf(app, 'AB-1234')).toBeHidden();

            await server.db.updateTable('stock').set({ quantity: 9 }).where('quantity', '=', 0).execute();
            await app.page.clock.fastForward(POLL_MS);
            await expect(rowOf(app, 'AB-1234')).toContainText('9 in stock');
        });

        test('a saved model that the supplier deletes keeps its parts, and says so', async ({ server, app }) => {
            await seedPart(server.db, { partNumber: 'AB-1234', fits: ['Combi 61'] });
            await signIn(app, await server.account());
            await saveModel(app, '1');
            await server.db.deleteFrom('models').execute();
            await expect.poll(async () => (await server.guest.get('/models/1')).status).toBe(404);
            app.expectConsoleError(/status of 404/);
            await app.open('models/1');
            await expect(app.text('This model is no longer listed')).toBeVisible();
            await expect(rowOf(app, 'AB-1234')).toContainText('12 in stock');
            await app.checkScreen('model-unlisted');
        });
    });
}

test('offline, a filter over some of a maker’s models never offers the wrong ones', async ({ server, app }) => {
    const makerId = await seedManyModels(server.db, 'Kenmore', 120);
    await seedModel(server.db, 'Kenmore', '1064026');
    await seedModel(server.db, 'Kenmore', 'Z', { code: '10640262010' });
    await app.open(`manufacturers/${makerId}`);
    await expect(rowOf(app, '1064026')).toBeVisible();
    await server.stop();
    await app.field('Model name or code').fill('1064');
    await expect(app.text('The rest is not on this device')).toBeVisible();
    await app.checkScreen('models-offline');
    await app.field('Model name or code').fill('10640262010');
    await expect(app.text(/^Not on this device/)).toBeVisible();
    await expect(rowOf(app, '1064026')).toBeHidden();
});

test('on a link that hangs, the last results give way to the device’s within 2.5 s', async ({ server, app }) => {
    await seedPart(server.db, { partNumber: 'AB-1234', fits: ['Combi 61'] });
    await seedPart(server.db, { partNumber: 'CD-77', name: 'Drain pump', fits: ['Combi 61'] });
    await app.page.clock.install();
    await app.open('models/1');
    await expect(rowOf(app, 'CD-77')).toBeVisible();
    await app.button('Back').click();

    await app.button('Search parts').click();
    await searchFor(app, 'gasket');
    await expect(rowOf(app, 'AB-1234')).toBeVisible();

    await holdCalls(app, /^\/search/);
    await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 5_000));
    await searchFor(app, 'pump');
    // In steps, since each timer is set only once the one before has been drawn.
    for (let elapsed = 100; elapsed <= 2_500; elapsed += 100) {
        await app.page.clock.runFor(100);
        if (elapsed === 1_000) await expect(app.text('Searching…')).toBeVisible();
    }
    await expect(rowOf(app, 'CD-77')).toBeVisible();
    await expect(rowOf(app, 'AB-1234')).toBeHidden();
    await expect(app.text('Only the parts on this device')).toBeVisible();
});

test('a search that the server fails says so, and is tried again until it works', async ({ server, app }) => {
    await seedPart(server.db, { partNumber: 'AB-1234' });
    app.expectConsoleError(/status of 500/);
    let failures = 0;
    await app.context.route(
        ({ pathname }) => pathname === '/search',
        (route) => (++failures <= 6 ? route.fulfill({ status: 500 }) : route.continue())
    );
    await app.page.clock.install();
    await app.open('search?q=gasket');
    await expect(app.text('Our server failed. Trying again.')).toBeVisible();
    await expect(app.text(/offline/i)).toBeHidden();
    await app.checkScreen('search-server-failed');
    await expect(async () => {
        await app.page.clock.fastForward(10_000);
        await expect(rowOf(app, 'AB-1234')).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await expect(app.text('Our server failed')).toBeHidden();
});
