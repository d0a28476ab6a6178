import { MODELS_PER_PAGE } from '../../catalogue/read/modelLists';
import {
    coldStartOffline,
    enterCode,
    holdCalls,
    openWithCatalogue,
    recordCalls,
    rowOf,
    scrollAround,
    searchFor,
    shownResults
} from '../support/browsing';
import { seedModel, seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { seedManyModels } from '../support/manyModels';
import { listOf } from '../support/requests';

test.beforeEach(async ({ server: { db } }) => {
    await seedPart(db, {
        partNumber: 'AB-1234',
        description: 'Warm it before fitting.',
        barcodes: ['5012345678900'],
        replaces: ['W10805387'],
        fits: ['Combi 61']
    });
    await seedPart(db, { partNumber: 'CD-77', name: 'Drain pump', fits: ['Combi 61'] });
    await seedPart(db, { partNumber: 'HB-2210', name: 'Lid gasket', manufacturer: 'Hobart', fits: ['Ecomax 500'] });
    await seedModel(db, 'Norvale', 'Combi 61-S');
});

test('after a cold start with no server, parts that were never opened are searched, scanned and browsed', async ({
    server,
    launchApp
}) => {
    const app = await launchApp({ serviceWorkers: 'allow' });
    await openWithCatalogue(app, await server.account());
    await expect(app.text(/^\d+ KB · updated just now$/)).toBeVisible();
    await app.checkScreen('storage-catalogue');

    await coldStartOffline(app, server);
    await app.button(/Browse manufacturers/i).click();
    await app.field('Filter manufacturers').fill('Norvale GmbH');
    await rowOf(app, 'Norvale').click();
    await app.field('Model name or code').fill('Model Combi 61 S/N 12345 230V');
    await expect(rowOf(app, 'Combi 61-S')).toBeVisible();
    await rowOf(app, 'Combi 61').click();
    for (const filter of ['pumps', 'W10805387']) {
        await app.field('Filter this model’s parts').fill(filter);
        await expect(app.button(/^(AB|CD)-/)).toHaveText([filter === 'pumps' ? /CD-77/ : /AB-1234/]);
    }
    await rowOf(app, 'AB-1234').click();
    await expect(app.text('Warm it before fitting')).toBeVisible();

    await app.open('scan');
    await enterCode(app, '(01)05012345678900(10)L7');
    await expect(app.page).toHaveURL(/parts\/1$/);

    await app.open('search?q=hb2210');
    await expect(rowOf(app, 'HB-2210')).toContainText('12 in stock');
    await expect(app.text('Only the parts on this device')).toBeHidden();
    await app.checkScreen('search-whole-copy');
    await searchFor(app, 'flywheel');
    await expect(app.text('No parts match “flywheel”')).toBeVisible();

    await expect.poll(() => app.page.evaluate(() => localStorage.misses ?? '')).toContain('flywheel');
    const [report] = await Promise.all([app.page.waitForRequest('**/misses'), server.resume()]);
    expect(report.postDataJSON()).toEqual({ items: [{ kind: 'search', text: 'flywheel' }] });
    expect(report.headers()).not.toHaveProperty('authorization');
});

test('a copy of chosen makers answers for them, and never poses as the whole', async ({ server, launchApp }) => {
    const app = await launchApp({ serviceWorkers: 'allow' });
    await openWithCatalogue(app, await server.account());
    await app.button('Choose what to keep').click();
    await app.page.getByRole('radio', { name: /^Chosen manufacturers/ }).click();
    await expect(app.button('Save')).toBeDisabled();
    await app.button('Add a manufacturer').click();
    await rowOf(app, 'Hobart').click();
    await expect(app.text(/^1 part: about/)).toBeVisible();
    await app.checkScreen('storage-choice');
    await app.button('Save').click();
    await expect(app.text('Parts for 1 manufacturer')).toBeVisible();

    await coldStartOffline(app, server, 'search?q=gasket');
    await expect.poll(() => shownResults(app)).toEqual([expect.stringContaining('HB-2210')]);
    await expect(app.text('Only the parts on this device')).toBeVisible();
    await searchFor(app, 'pump');
    await expect(app.text('Not among the parts on this device')).toBeVisible();
    await app.open('models/1');
    await expect(app.text('Not on this device')).toBeVisible();
    await app.open('models/2');
    await expect(rowOf(app, 'HB-2210')).toBeVisible();
});

test('a large catalogue is offered with its size when data is dear', async ({ server, app }) => {
    await (
        await app.context.newCDPSession(app.page)
    ).send('Emulation.setDataSaverOverride', { dataSaverEnabled: true });
    await app.context.route('**/catalogue/size', (route) =>
        route.fulfill({ json: { parts: 1e6, sentBytes: 29e6, storedBytes: 30e6 } })
    );
    const pages = recordCalls(app, /^\/catalogue\/feed/);
    await app.openAs(await server.account());
    await expect(app.text('Keep the catalogue on this device?')).toBeVisible();
    await app.checkScreen('home-catalogue-offer');
    expect(pages).toEqual([]);
    await Promise.all([app.page.waitForResponse('**/catalogue/feed'), app.button('Download 29.0 MB').click()]);
    await expect(app.text('Keep the catalogue on this device?')).toBeHidden();
});

test('the first tab asks the server only for stock, and a second works from the server', async ({ server, app }) => {
    const engineer = await server.account();
    const list = await listOf(engineer, ['2']);
    await openWithCatalogue(app, engineer);
    await app.button('Back').click();
    const calls = recordCalls(app, /^\/(search|stock|models|manufacturers)/);
    await app.button('Search parts').click();
    await searchFor(app, 'pump');
    await expect(rowOf(app, 'CD-77')).toBeVisible();
    await expect.poll(() => calls).toEqual(['/stock?ids=2']);

    app.page = await app.context.newPage();
    await app.open('search?q=lid');
    await expect(rowOf(app, 'HB-2210')).toBeVisible();
    expect(calls).toContain('/search?q=lid');
    await app.open(`lists/${list.id}`);
    await expect(app.text('Drain pump')).toBeVisible();
    await app.open('downloads');
    await expect(app.text('Not kept in this tab')).toBeVisible();
});

test('a list that waits for its next page gets it from the catalogue that arrives meanwhile', async ({
    server,
    app
}) => {
    const makerId = await seedManyModels(server.db, 'Large', MODELS_PER_PAGE + 5);
    const releaseFeed = await holdCalls(app, /^\/catalogue\/feed/);
    const hanging: string[] = [];
    await app.context.route(/\/models\?.*page=(?!1\b)/, (route) => void hanging.push(route.request().url()));
    await app.openAs(await server.account(), `manufacturers/${makerId}`);
    const rows = app.page.getByTestId('model-row');
    const more = app.page.getByRole('progressbar');
    await expect(async () => {
        await scrollAround(rows.first(), 2_500);
        await expect(more).toBeInViewport({ timeout: 100 });
        expect(hanging).not.toEqual([]);
    }).toPass();

    releaseFeed();
    await expect(more).toBeHidden();
});
