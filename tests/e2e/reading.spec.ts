import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';
import { makePdf } from '../support/pdfs';
import { ViewerPage } from '../support/viewerPage';

test('a landscape manual left on page 11 of 12 reopens there, and its contents say when they need signal', async ({
    app,
    server
}) => {
    const sheets = Array.from({ length: 12 }, (_, index) => ({ heading: `Circuit ${index + 1}` }));
    const pages = await makePdf(sheets, { layout: 'landscape' });
    const { id } = await seedManual(server.runtime, { title: 'Wiring', pages });
    const viewer = new ViewerPage(app);
    await app.open(`manuals/${id}`);
    await viewer.drawn(1);
    await viewer.jumpTo(11);
    await app.open(`manuals/${id}`);
    for (const page of [11, 12]) await viewer.drawn(page);
    await viewer.expectPage(11);
    await viewer.frame.locator('main').evaluate(async (main) => {
        main.scrollBy(0, 5);
        await new Promise(requestAnimationFrame);
    });
    await app.checkScreen('viewer-landscape');
    await viewer.expectPage(11);

    await app.page.route('**/*.pdf', (route) => route.abort());
    await app.open(`manuals/${id}`);
    await app.button('Contents').click();
    await expect(app.text('The contents need signal')).toBeVisible();
    await app.checkScreen('viewer-contents-offline');
    await app.page.unrouteAll();
    await expect(app.button('Circuit 11, Page 11')).toBeVisible();
});
