import { recogniseWaitingManuals } from '../../src/services/recognition/recognition.service';
import type { BrowserApp } from '../support/browserApp';
import { coldStartOffline, openWithCatalogue } from '../support/browsing';
import { seedModel, seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';
import { A4, asPicture, countTo, figure, page, print, rowsFor, table } from '../support/partsManuals';
import type { TestServer } from '../support/testServer';
import { ViewerPage } from '../support/viewerPage';

const title = 'Dishwasher parts manual';
const TANK = { labels: countTo(12) };
/** Its callouts are closer together than a fingertip. */
const PUMP = { labels: countTo(14), radius: 62 };

const readManuals = (server: TestServer) => recogniseWaitingManuals(server.runtime, new AbortController().signal);
const sheetOf = (app: BrowserApp) => app.page.getByRole('dialog');

async function seedDishwasher(server: TestServer, ...morePages: ReturnType<typeof page>[]) {
    const part = await seedPart(server.db, {
        partNumber: 'NV-4112',
        name: 'Tank element 3 kW',
        fits: ['DW4000'],
        quantity: 4
    });
    await seedPart(server.db, { partNumber: 'NV-7000', name: 'Drain pump', replaces: ['NV-4111'], fits: ['DW4000'] });
    const pages = [
        page('Wash tank', figure(TANK), table(rowsFor(TANK.labels))),
        page('Wash pump', figure(PUMP)),
        page('Wash pump parts', table(rowsFor(PUMP.labels, 'NV-52'), { top: 110 })),
        ...morePages
    ];
    return { part, manual: await seedManual(server.runtime, { title, type: 'parts', models: ['DW4000'], pages }) };
}

async function tapBetweenCallouts(app: BrowserApp, viewer: ViewerPage) {
    const [one, other] = await Promise.all(
        [4, 5].map(async (item) => (await viewer.sheet(2).getByLabel(`Item ${item},`).boundingBox())!)
    );
    await app.page.touchscreen.tap((one.x + other.x + one.width) / 2, (one.y + other.y + one.height) / 2);
}

test('a drawing leads to its parts, and a part to its drawing', async ({ app, server }) => {
    const { part } = await seedDishwasher(server);
    await readManuals(server);
    const viewer = new ViewerPage(app);
    const lit = viewer.frame.locator('[aria-current]');

    await app.openAs(await server.account(), `parts/${part.id}`);
    await app.button(/^Show on drawing/).scrollIntoViewIfNeeded();
    await app.checkScreen('part-drawing');
    await app.button(/^Show on drawing/).click();
    await expect(lit).toHaveAccessibleName('Item 3, Heating element');
    await expect(lit).toBeInViewport();
    await viewer.drawn(1);
    await app.checkScreen('drawing-lit');

    await test.step('choosing a row lights its callout, also from the table on the next page', async () => {
        await app.button('Parts on this page').click();
        await expect(sheetOf(app)).toContainText('Replaces NV-4111');
        await app.checkScreen('drawing-parts');
        await app.button(/NV-7000/).click();
        await expect(lit).toHaveAccessibleName('Item 2, Drain pump');
        await viewer.jumpTo(3);
        await app.button('Parts on this page (14)').click();
        await app.button(/NV-5210/).click();
        await viewer.expectPage(2);
        await expect(lit).toHaveAccessibleName('Item 1, Door gasket');
        await app.button('Clear the highlight').click();
        await expect(lit).toHaveCount(0);
    });

    await test.step('a tap between two callouts offers both, and an unknown number can be asked about', async () => {
        await tapBetweenCallouts(app, viewer);
        await expect(sheetOf(app)).toContainText(/Which item\?(?=.*NV-5213)(?=.*NV-5214)/);
        await app.checkScreen('drawing-which');
        await sheetOf(app).getByRole('button', { name: 'Ask in chat' }).first().click();
        await expect(app.text(/^Can you supply NV-521[34] \(/)).toBeVisible();
    });
});

test("a callout's part that is not listed for the machine in hand offers the one that is", async ({ app, server }) => {
    const { manual } = await seedDishwasher(server);
    await seedPart(server.db, { partNumber: 'NV-9000', name: 'ELEMENT-TANK 6 kW', fits: ['DW6000'] });
    const machine = await seedModel(server.db, 'Norvale', 'DW6000');
    await readManuals(server);
    const viewer = new ViewerPage(app);
    await app.openAs(await server.account(), `models/${machine.id}`);
    await app.button('Make DW6000 the machine in hand').click();
    await app.open(`manuals/${manual.id}`);
    await viewer.drawn(1);
    await viewer.sheet(1).getByLabel('Item 3,').tap();
    await expect(sheetOf(app)).toContainText(/NV-4112.*Not listed for DW6000.*NV-9000.*Fits DW6000/);
    await expect(sheetOf(app).getByText(/NV-9000/)).toHaveCount(1);
    await app.checkScreen('drawing-not-listed');
});

test('a part that two neighbouring callouts share opens one list picker', async ({ app, server }) => {
    await seedPart(server.db, { partNumber: 'NV-8000', name: 'Seal kit', replaces: ['NV-5213', 'NV-5214'] });
    const { manual } = await seedDishwasher(server);
    await readManuals(server);
    const account = await server.account();
    await account.api.post('/lists').send({ name: 'Van 1' });
    const viewer = new ViewerPage(app);
    await app.openAs(account, `manuals/${manual.id}?page=2`);
    await viewer.drawn(2);
    await tapBetweenCallouts(app, viewer);
    await expect(app.button('Add to list')).toHaveCount(2);
    await app.button('Add to list').last().click();
    await expect(app.page.getByText('Van 1', { exact: true })).toHaveCount(1);
});

test('drawings and scanned words reach an earlier download, and work with no signal', async ({ launchApp, server }) => {
    const app = await launchApp({ serviceWorkers: 'allow' });
    const scan = await asPicture(
        page('Fault E77: tank cold', print('Isolate the supply and renew element NV-4112 at once.', 72, 300, 14))
    );
    const { manual } = await seedDishwasher(server, { draw: scan });
    const viewer = new ViewerPage(app);
    await openWithCatalogue(app, await server.account());
    await app.open(`models/${manual.modelIds[0]}`);
    await app.button(`Download ${title}`).click();
    await expect(app.button(`Delete ${title} from this device`)).toBeVisible();
    await app.checkScreen('model-manual');

    await readManuals(server);
    await app.page.reload();
    await expect(app.button('Drawing: Wash pump').locator('img')).toHaveAttribute('src', /^blob:/);

    await coldStartOffline(app, server, `models/${manual.modelIds[0]}`);
    await expect(app.button('Drawing: Wash tank')).toBeInViewport({ ratio: 1 });
    await app.checkScreen('model-drawings');
    await app.button('Drawing: Wash tank').click();
    await viewer.drawn(1);
    await app.checkScreen('drawing');
    await viewer.sheet(1).getByLabel('Item 3,').tap();
    await expect(sheetOf(app)).toContainText(/NV-4112.*4 left/);
    await app.checkScreen('drawing-part');

    await app.open(`manuals/${manual.id}?page=4&find=Isolate`);
    const match = viewer.sheet(4).locator('mark.current');
    await expect(match).toBeInViewport();
    const { left, top } = await match.evaluate(({ style }) => ({
        left: parseFloat(style.left),
        top: parseFloat(style.top)
    }));
    expect([left, top]).toEqual([expect.closeTo(7200 / A4.width, 0), expect.closeTo(29900 / A4.height, 0)]);
    await app.checkScreen('scan-match');
    await viewer.sheet(4).getByLabel('NV-4112').tap();
    await app.button('View part').click();
    await app.button(/^Show on drawing/).click();
    await expect(viewer.frame.locator('[aria-current]')).toHaveAccessibleName('Item 3, Heating element');
});
