import type { BrowserApp } from '../support/browserApp';
import { seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';
import type { TestServer } from '../support/testServer';
import { ViewerPage } from '../support/viewerPage';

const title = 'Combi oven service manual';
const FIRST_EDITION = [
    { heading: 'Combi oven' },
    {
        heading: 'Fault codes',
        text: 'E41 Probe open, often with E42\nE421 Fan stalled\nE42 Contactor feedback missing'
    },
    { heading: 'Door', text: 'Fit gasket OL-4400.' },
    { heading: 'Descaling', text: 'Use citric acid.' },
    { heading: 'Spare parts', text: 'Door gasket NW-5500' }
];
const [COVER, FAULTS, DOOR, , SPARES] = FIRST_EDITION;
const SECOND_EDITION = [COVER, { heading: 'Safety' }, { heading: 'Gas conversion' }, FAULTS, DOOR, SPARES];

async function downloadFirstEdition(app: BrowserApp, server: TestServer) {
    const manual = await seedManual(server.runtime, { title, pages: FIRST_EDITION });
    await app.openAs(await server.account(), 'manuals');
    await app.button(`Download ${title}`).click();
    await expect(app.button(`Delete ${title} from this device`)).toBeVisible();
    return manual;
}

test('a link opens the edition that it means, on the very line', async ({ app, server }) => {
    const part = await seedPart(server.db, { partNumber: 'NW-5500', replaces: ['OL-4400'] });
    const { id } = await downloadFirstEdition(app, server);
    await app.open(`manuals/${id}?page=3`);
    await app.button('Ask in chat').click();
    const card = app.button(/Norvale manual, page 3/);
    await expect(card).toBeVisible();
    await seedManual(server.runtime, { title, pages: SECOND_EDITION });
    const viewer = new ViewerPage(app);

    await test.step('a search hit streams the new edition', async () => {
        await app.open('manuals');
        await app.field('Search manuals').fill('combi fault E42');
        await app.button(/Page 4.*E42 Contactor/).click();
        await viewer.expectPage(4);
        await expect(app.text('2 of 2')).toBeVisible();
        await expect(viewer.sheet(4).locator('mark').last()).toHaveClass('current');
        await expect(app.text('This is the latest edition. Your download is older.')).toBeVisible();
        await app.checkScreen('viewer-newer');
    });

    await test.step("with no signal, a part's page says that it is of another edition, until the update", async () => {
        await app.open(`parts/${part.id}`);
        await expect(app.button(`Page 6 of ${title}`)).toBeVisible();
        await app.context.setOffline(true);
        await app.button(`Page 6 of ${title}`).click();
        await expect(app.text('This link is to page 6 of another edition')).toBeVisible();
        await app.context.setOffline(false);
        await viewer.drawn(5);
        await app.checkScreen('viewer-missed');
        await app.button('Update').click();
        await viewer.expectPage(6);
        await expect(viewer.sheet(6).locator('mark.current')).toBeInViewport();
        await expect(app.text('another edition')).toBeHidden();
    });

    await test.step('a chat card from the first edition follows its page', async () => {
        await app.open('chat');
        await card.click();
        await viewer.expectPage(5);
    });
});

test('bookmarks and the reading place follow their content through an update', async ({ app, server }) => {
    const { id } = await downloadFirstEdition(app, server);
    const viewer = new ViewerPage(app);
    await app.open(`manuals/${id}`);
    for (const page of [2, 4]) {
        await viewer.jumpTo(page);
        await app.button('Bookmark').click();
    }
    await viewer.jumpTo(3);
    await seedManual(server.runtime, { title, pages: SECOND_EDITION });

    await app.open('downloads');
    await expect(app.text('Update available')).toBeVisible();
    await expect(app.text(/Service · 5\spages/)).toBeVisible();
    await app.button('Update 1 manual').click();
    await expect(app.text(/Service · 6\spages/)).toBeVisible();

    await app.page.route('**/page-moves*', (route) => route.abort());
    await app.open(`manuals/${id}`);
    await viewer.expectPage(5);
    await app.button('Contents').click();
    await app.page.getByRole('checkbox', { name: 'Bookmarks' }).click();
    await expect(app.button(/^Page 4.*Fault codes/)).toBeVisible();
    await expect(app.text('Page 4 of another edition')).toBeVisible();
    await expect(app.text('It could not be found in this one')).toBeVisible();
    await app.checkScreen('viewer-stray-bookmark');
});

test('a withdrawn download is still found, and deleting it warns that it cannot come back', async ({ app, server }) => {
    await downloadFirstEdition(app, server);
    await server.db.updateTable('manuals').set({ active: false }).execute();
    await app.button('Refresh').click();
    await app.field('Search manuals').fill('E42');
    await expect(app.button(/Page 2.*E42 Contactor.*Withdrawn/)).toBeVisible();
    await app.field('Search manuals').fill('combi');
    await expect(app.button(/5\spages.*Withdrawn/)).toBeVisible();
    await app.checkScreen('library-withdrawn');
    await app.button(`Delete ${title} from this device`).click();
    await expect(app.text('so it cannot be downloaded again')).toBeVisible();
});

test('when the link hangs, a new query shows that it is searching, and then the downloads answer', async ({
    app,
    server
}) => {
    await downloadFirstEdition(app, server);
    await app.field('Search manuals').fill('E42');
    await expect(app.button(/E42 Contactor/)).toBeVisible();
    await app.page.route(/\/manual(s|-pages)\?/, () => {});
    await app.field('Search manuals').fill('citric');
    await expect(app.text('Searching…')).toBeVisible();
    // Well before the request's own time limit.
    await expect(app.button(/Page 4.*citric acid/)).toBeVisible({ timeout: 8_000 });
    await expect(app.text('Inside your downloads')).toBeVisible();
    await expect(app.button(/E42 Contactor/)).toBeHidden();
    await app.checkScreen('library-hung');
});
