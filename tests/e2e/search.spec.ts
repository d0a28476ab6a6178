import type { BrowserApp } from '../support/browserApp';
import { enterCode, openWithoutCatalogue, rowOf, searchFor, shownResults } from '../support/browsing';
import { type PartSeed, seedModel, seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';

const CATALOGUE: PartSeed[] = [
    { partNumber: 'AB-12345', name: 'Hinge pin', quantity: 0 },
    { partNumber: 'AB-1234', name: 'Circulation pump 190 W', quantity: 42 },
    { partNumber: '00-917676', name: 'Door gasket', manufacturer: 'Hobart', fits: ['Ecomax 500'], quantity: 3 },
    { partNumber: 'HB-2210', name: 'Safety thermostat 230 °C', manufacturer: 'Hobart', fits: ['Ecomax 500'] },
    { partNumber: 'GK-88', name: 'Lid gasket', quantity: 0 },
    { partNumber: 'NEW-3', name: 'Drain valve', replaces: ['MID-2'], manufacturer: 'Hobart', fits: ['Ecomax 500'] },
    { partNumber: 'MID-2', name: 'Drain valve', replaces: ['OLD-1'], manufacturer: 'Hobart', active: false }
];

test.beforeEach(async ({ server }) => {
    for (const seed of CATALOGUE) await seedPart(server.db, seed);
});

const expectResults = (app: BrowserApp, ...patterns: RegExp[]) =>
    expect.poll(() => shownResults(app)).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));

test('Acceptance 1: a guest searches "ab1234" and gets AB-1234 first, with a stock chip', async ({ app }) => {
    await app.open();
    await app.button('Search parts').click();
    await expect(app.text('Type what you can read')).toBeVisible();
    await app.checkScreen('search-start');
    await searchFor(app, 'ab1234');
    await expectResults(app, /AB-1234Circulation.*42 in stock/, /AB-12345.*Out of stock/);
    await expect(app.page.getByTestId('match')).toHaveText(['AB-1234', 'AB-1234']);
    await app.checkScreen('search-number');

    await app.button(/Circulation pump/).click();
    await expect(app.page).toHaveURL(/\/parts\/\d+$/);
    await app.open('search');
    await expect(app.button(/Circulation pump/)).toBeVisible();
    await app.checkScreen('search-recent');
    await app.button('ab1234').click();
    await expectResults(app, /AB-1234/, /AB-12345/);
});

test('results say why they match, and filters narrow them', async ({ app, server }) => {
    await seedManual(server.runtime, { title: 'Service guide', manufacturer: 'Hobart', models: ['Ecomax 500'] });
    await app.openAs(await server.account(), 'search?q=mid2');
    await expectResults(app, /MID-2.*Replaced by NEW-3.*No longer supplied/, /NEW-3.*Replaces MID-2/);
    await app.checkScreen('search-replaced');
    await searchFor(app, 'thermostst');
    await expect(app.text('Showing results for “thermostat”')).toBeVisible();
    await expect(app.text('Matches “thermostat”')).toHaveCount(0);
    await app.checkScreen('search-corrected');

    await searchFor(app, 'door seal');
    await expect(app.text('Showing results for “door gasket”')).toBeVisible();
    await expect(rowOf(app, '00-917676').getByTestId('match').last()).toContainText('gasket');
    await searchFor(app, 'purple drain valve');
    await expect(app.text('No part has every word, so “purple” is left out')).toBeVisible();
    await app.checkScreen('search-word-dropped');

    await searchFor(app, 'ecomax 500 gasket');
    await expect(app.button(/Ecomax 500\s*Hobart model/)).toBeVisible();
    await expect(app.button(/Door gasket.*Fits Ecomax 500/)).toBeInViewport({ ratio: 1 });
    await app.checkScreen('search-strip');
    await searchFor(app, 'ecomax');
    await expect(app.button(/Service guide\s*Hobart manual/)).toBeVisible();

    await searchFor(app, 'gasket');
    await expectResults(app, /00-917676/, /GK-88/);
    await app.page.getByRole('checkbox', { name: 'In stock' }).click();
    await expectResults(app, /00-917676/);
    await searchFor(app, 'AB-12345');
    await expect(app.text('Your filters hide AB-12345.')).toBeVisible();
    await app.checkScreen('search-hidden');
    await searchFor(app, 'gasket');
    await app.button('Manufacturer').click();
    await app.page
        .getByRole('dialog')
        .getByRole('button', { name: /Norvale/ })
        .click();
    await expect(app.text('Your filters may be hiding it.')).toBeVisible();
    await app.checkScreen('search-filtered');
    await app.button('Clear filters').click();
    await expectResults(app, /00-917676/, /GK-88/);

    await searchFor(app, 'flux capacitor');
    await expect(app.text('No parts match “flux capacitor”')).toBeVisible();
    await app.checkScreen('search-empty');
    await app.button('Ask us to identify it').click();
    await expect(app.field(/description/i)).toHaveValue('flux capacitor');
});

test('one box finds parts, makers, models and manual pages, the likeliest kind first', async ({ app, server }) => {
    await seedPart(server.db, { partNumber: 'E4200', name: 'Rinse arm' });
    await seedModel(server.db, 'Norvale', 'CM100');
    const pages = ['Cover', 'Error E42: the drain is blocked. Check the valve.'];
    await seedManual(server.runtime, { title: 'Service guide', models: ['Primaplus 120'], pages });
    await app.open('search');
    for (const [name, query, first] of [
        ['fault', 'E42', /Service guide.*Page 2/],
        ['maker', 'hobart', /Hobart1 model/],
        ['part', 'hobart gasket', /00-917676/],
        ['model', 'ecomax 500', /^Ecomax 500Hobart/],
        ['plate', 'CM100-UK3/3N', /CM100/],
        ['part-of-model', 'ecomax 500 valve', /NEW-3/],
        ['fault-in-words', 'primaplus error 42', /Service guide.*Page 2/]
    ] as const) {
        await searchFor(app, query);
        await expect.poll(async () => (await shownResults(app))[0], query).toMatch(first);
        await app.checkScreen(`one-box-${name}`);
    }
    await app.button(/Page 2/).click();
    await expect(app.page).toHaveURL(/manuals\/1\?page=2/);
});

test('a code that is no part offers models and near numbers', async ({ app }) => {
    await app.open('scan');
    await enterCode(app, 'HB-2216');
    await expect(app.text('Is it one of these?')).toBeVisible();
    await app.checkScreen('scanner-near');
    await rowOf(app, 'HB-2210').click();
    await expect(app.text('About this part')).toBeVisible();
    await app.button('Back').click();
    await enterCode(app, 'ECOMAX500');
    await rowOf(app, 'Ecomax 500').click();
    await expect(app.page).toHaveURL(/models\/1$/);
});

test('typing is debounced, a late answer is ignored, and scrolling reaches every page', async ({ app, server }) => {
    for (let variant = 10; variant < 55; variant++) {
        await seedPart(server.db, { partNumber: `TX40-${variant}`, name: 'Rinse nozzle' });
    }
    const asked: (string | null)[] = [];
    let releaseLateAnswer = () => {};
    const isReleased = new Promise<void>((resolve) => (releaseLateAnswer = resolve));
    await app.page.route(
        ({ pathname }) => pathname === '/search',
        async (route) => {
            asked.push(new URL(route.request().url()).searchParams.get('q'));
            if (asked.at(-1) === 'gasket') await isReleased;
            await route.continue();
        }
    );
    await app.page.clock.install();
    await app.open('search?q=hinge');
    await expectResults(app, /Hinge pin/);

    await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 60_000));
    asked.length = 0;
    await searchFor(app, 'g');
    await app.page.clock.runFor(400);
    for (const query of ['hi', 'hin', 'hinge']) {
        await searchFor(app, query);
        await app.page.clock.runFor(250);
    }
    await app.page.clock.runFor(100);
    await searchFor(app, 'gasket');
    await app.page.clock.runFor(350);
    await expect.poll(() => asked.filter((query) => query !== 'hinge')).toEqual(['gasket']);
    await expectResults(app, /Hinge pin/);

    await app.page.clock.resume();
    await searchFor(app, 'tx40');
    await expect(app.button(/TX40-10/)).toBeVisible();
    releaseLateAnswer();
    await expect(async () => {
        await app.page.getByTestId('found-parts').hover();
        await app.page.mouse.wheel(0, 2_000);
        await expect(app.button(/TX40-54/)).toBeInViewport({ timeout: 500 });
    }).toPass();
    await expect(app.button(/Door gasket/)).toBeHidden();
});

test('offline, the parts of a saved model are searched by the same rules', async ({ app, server }) => {
    const model = await seedModel(server.db, 'Hobart', 'Ecomax 500');
    await openWithoutCatalogue(app, await server.account());
    await app.open(`models/${model.id}`);
    await app.button('Save for offline').click();
    await expect(app.text('Saved on this device')).toBeVisible();
    await app.open('search');
    await expect(app.field('Search parts')).toBeVisible();
    await app.context.setOffline(true);

    await searchFor(app, 'mid2');
    await expectResults(app, /NEW-3.*Replaces MID-2/);
    await expect(app.text('Only the parts on this device')).toBeVisible();
    await searchFor(app, '9I7676');
    await expectResults(app, /00-917676.*look-alike/);
    await app.checkScreen('search-offline');

    await searchFor(app, 'ab1234');
    await expect(app.text('Not among the parts on this device')).toBeVisible();
    await app.checkScreen('search-offline-empty');
    await app.context.setOffline(false);
    await expectResults(app, /AB-1234/, /AB-12345/);
    await expect(app.text('Only the parts on this device')).toBeHidden();
});
