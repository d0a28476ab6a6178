import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { seedPart } from '../support/catalogue';
import { pinchOut } from '../support/gestures';
import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';
import type { TestPage } from '../support/pdfs';
import { SCAN_INK_SHARE, scannedPage } from '../support/scans';
import { TEST_PASSWORD, type TestServer } from '../support/testServer';
import { ViewerPage } from '../support/viewerPage';

const SPECIAL_PAGES: Record<number, TestPage> = {
    1: {
        heading: 'Combi oven CX-61',
        links: [
            { label: 'See the wiring', to: 20 },
            { label: 'The maker', to: 'https://maker.example/cx61' },
            { label: 'Run me', to: 'javascript:alert(1)' }
        ],
        draw: (pdf) => (pdf as any).addNamedJavaScript('start', 'app.alert("Ran")')
    },
    5: { heading: 'Fault codes', text: 'E41 Probe open\nE42 Fan stalled\nAfter E42, check the fan fuse.' },
    12: { heading: 'Spare parts', text: 'Door gasket AB-1234\n\nFan motor OLD-7781\n\nBuilt 2019, rated 2400 W' },
    20: { heading: 'Wiring', text: 'The fan relay raises E42.' }
};

async function seedServiceManual(server: TestServer) {
    await seedPart(server.db, { partNumber: 'AB-1234', quantity: 12 });
    await seedPart(server.db, { partNumber: 'FM-9000', name: 'Fan motor', replaces: ['OLD-7781'], quantity: 2 });
    await seedPart(server.db, { partNumber: '2019' });
    await seedPart(server.db, { partNumber: '2400' });
    const pages = Array.from({ length: 30 }, (_, index) => SPECIAL_PAGES[index + 1] ?? `Routine check ${index + 1}`);
    return seedManual(server.runtime, { title: 'CX-61 service manual', pages });
}

/** Holds back the PDF's own bytes until the returned function is called. */
async function holdPdf(page: Page) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route('**/*.pdf', (route) => released.then(() => route.continue()));
    return release;
}

test('a guest streams a manual, moves about it, zooms, and comes back to the same page', async ({ server, app }) => {
    const { id } = await seedServiceManual(server);
    const viewer = new ViewerPage(app);
    app.page.on('dialog', (dialog) => app.faults.push(`The PDF's script ran: ${dialog.message()}`));
    const releasePdf = await holdPdf(app.page);

    await test.step("the server's picture shows before any of the PDF has come", async () => {
        await app.open(`manuals/${id}`);
        await expect(viewer.sheet(1).locator('.picture')).toBeVisible();
        await expect.poll(() => viewer.inkShare(1)).toBeGreaterThan(0.001);
        releasePdf();
        await viewer.drawn(1);
        await expect(viewer.sheet(1).locator('.picture')).toHaveCount(0);
        await app.checkScreen('viewer');
    });

    await test.step('a link out of the app asks first, and a script is no link', async () => {
        await expect(viewer.sheet(1).getByRole('button')).toHaveCount(2);
        await viewer.sheet(1).getByRole('button', { name: 'https://maker.example/cx61' }).tap();
        await expect(app.text('Leave the app?')).toBeVisible();
        await app.checkScreen('viewer-link');
        await app.button('Cancel').click();
        await viewer.sheet(1).getByRole('button', { name: 'Page' }).tap();
        await viewer.expectPage(20);
        await expect(viewer.sheet(1)).toHaveCount(0);
        expect(await viewer.frame.locator('section').count()).toBeLessThanOrEqual(4);
    });

    await test.step('outline, page jump, scrubber and bookmarks', async () => {
        await app.button('Bookmark').click();
        await app.button('Contents').click();
        await expect(app.button('Wiring, Page 20')).toBeVisible();
        await app.checkScreen('viewer-contents');
        await app.button('Fault codes, Page 5').click();
        await viewer.expectPage(5);

        await app.button(/Go to page$/).click();
        await app.field('Page number').fill('31');
        await app.button('Go').click();
        await expect(app.page.getByRole('alert')).toHaveText('Enter a page from 1 to 30');
        await app.checkScreen('viewer-jump');
        await app.button('Close').click();

        const slider = (await app.page.getByRole('slider').boundingBox())!;
        await app.page.mouse.move(slider.x + 40, slider.y + 20);
        await app.page.mouse.down();
        await app.page.mouse.move(slider.x + slider.width, slider.y + 20, { steps: 4 });
        await app.page.mouse.up();
        await viewer.expectPage(30);

        await app.button('Contents').click();
        await app.page.getByRole('checkbox', { name: 'Bookmarks' }).click();
        await app.checkScreen('viewer-bookmarks');
        await app.button(/Page 20\s*Wiring/).click();
        await viewer.expectPage(20);
    });

    await test.step('zoom stays sharp to 8×, and no further', async () => {
        await viewer.drawn(20);
        const fitted = await viewer.pageWidth(20);
        const heading = viewer.sheet(20).getByText('Wiring');
        await heading.dblclick();
        await expect.poll(() => viewer.pageWidth(20)).toBe(fitted * 3);
        await heading.hover();
        await pinchOut(app.page, heading, 4);
        await expect.poll(() => viewer.pageWidth(20)).toBe(fitted * 8);
        await expect.poll(() => viewer.pixelRatio(20)).toBeCloseTo(2, 1);
        await expect(heading).toBeInViewport();
        await app.checkScreen('viewer-zoomed');
    });

    await test.step('the page and its bookmark outlive the app, and a turn of the phone', async () => {
        await app.open(`manuals/${id}`);
        await viewer.expectPage(20);
        await expect(app.button('Bookmarked')).toBeVisible();
        await app.page.setViewportSize({ width: 740, height: 360 });
        await expect.poll(() => viewer.pageWidth(20)).toBeGreaterThan(700);
        await viewer.expectPage(20);
        await viewer.drawn(20);
        await expect.poll(() => viewer.pixelRatio(20)).toBeCloseTo(2, 1);
        await app.checkScreen('viewer-landscape');
        await app.button('Find').click();
        await app.checkScreen('viewer-landscape-find');
    });
});

test('a manual opens at a match, finds the others, and leads from a number to its stock', async ({ server, app }) => {
    const { id } = await seedServiceManual(server);
    const viewer = new ViewerPage(app);
    // iOS 18 cannot iterate a stream.
    await app.context.addInitScript('delete ReadableStream.prototype[Symbol.asyncIterator]');

    await app.open(`manuals/${id}?page=20&find=E42`);
    await expect(viewer.sheet(20).locator('mark.current')).toBeInViewport();
    await expect(app.text('3 of 3')).toBeVisible();
    await app.button('Next match').click();
    await expect(app.text('1 of 3')).toBeVisible();
    await expect(viewer.sheet(5).locator('mark.current')).toBeInViewport();
    await expect(viewer.sheet(5).locator('mark')).toHaveCount(2);
    await app.checkScreen('viewer-find');
    await app.button('Previous match').click();
    await viewer.expectPage(20);

    await app.field('Find in this manual').fill('boiler');
    await expect(app.text('No matches')).toBeVisible();
    await app.field('Find in this manual').fill('ab1234');
    await expect(viewer.sheet(12).locator('mark.current')).toBeInViewport();
    await app.button('Close find').click();
    await expect(viewer.frame.locator('mark')).toHaveCount(0);

    await expect(viewer.sheet(12).getByRole('button')).toHaveCount(2);
    await app.checkScreen('viewer-numbers');
    await viewer.sheet(12).getByRole('button', { name: 'OLD-7781' }).tap();
    await expect(app.text('FM-9000')).toBeVisible();
    await expect(app.text('Replaces OLD-7781')).toBeVisible();
    await expect(app.text('Only 2 left')).toBeVisible();
    await app.checkScreen('viewer-part');
    await app.button('View part').click();
    await expect(app.page).toHaveURL(/\/parts\/\d+$/);
    await expect(app.text('FM-9000').first()).toBeVisible();
    await app.button('Back').click();
    await viewer.expectPage(12);
});

test('a part goes from a page into a new list, by way of signing in', async ({ server, app }) => {
    const { id } = await seedServiceManual(server);
    const engineer = await server.account();
    const viewer = new ViewerPage(app);
    await app.open(`manuals/${id}?page=12`);
    await viewer.sheet(12).getByRole('button', { name: 'AB-1234' }).tap();
    await app.button('Add to list').click();
    await app.field('E-mail').fill(engineer.user.email);
    await app.field('Password').fill(TEST_PASSWORD);
    await app.button('Sign in').click();
    await app.field('List name').fill('Van 1');
    await expect(app.page.getByRole('dialog')).toHaveAccessibleName('New list');
    await app.button('Create and add').click();
    await expect(app.text('Added to Van 1')).toBeVisible();
    await expect
        .poll(async () => (await engineer.api.get('/lists')).body.items)
        .toMatchObject([{ name: 'Van 1', itemCount: 1 }]);
});

test('a lost signal is waited for, and a file that has gone says so', async ({ server, app }) => {
    const { id } = await seedServiceManual(server);
    const viewer = new ViewerPage(app);
    await app.page.route('**/*.pdf', (route) => route.abort());
    await app.open(`manuals/${id}`);
    await expect(app.text(/Waiting for signal/)).toBeVisible();
    await app.checkScreen('viewer-waiting');
    await app.page.unrouteAll();
    await viewer.drawn(1);

    app.expectConsoleError(/status of 404/);
    const error = { code: 'not_found', message: 'There is no such file.' };
    await app.page.route('**/*.pdf', (route) => route.fulfill({ status: 404, json: { error } }));
    await app.open(`manuals/${id}`);
    await expect(app.button('Try again')).toBeVisible();
    await app.checkScreen('viewer-failed');
    await app.page.unrouteAll();
    await app.button('Try again').click();
    await viewer.drawn(1);
});

test('sharing signs in and downloads, after which everything works with no signal', async ({ server, launchApp }) => {
    const manual = await seedServiceManual(server);
    const scanPages = [scannedPage('jbig2'), scannedPage('ccitt')];
    const scan = await seedManual(server.runtime, { title: 'Old fryer', pages: scanPages });
    const streamed = await seedManual(server.runtime, { title: 'Ice maker' });
    const { user } = await server.account();
    const app = await launchApp({ serviceWorkers: 'allow' });
    const viewer = new ViewerPage(app);

    await app.open(`manuals/${manual.id}`);
    await app.button('Share').click();
    await app.field(/^E-?mail/).fill(user.email);
    await app.page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    const [shared] = await Promise.all([app.page.waitForEvent('download'), app.button('Sign in').click()]);
    expect(await readFile(await shared.path())).toHaveLength(manual.sizeBytes);
    await expect(app.text('Norvale · Downloaded')).toBeVisible();

    await app.open(`manuals/${scan.id}`);
    await app.button('Download Old fryer').click();
    await expect(app.text('Norvale · Downloaded')).toBeVisible();
    await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
    await server.stop();
    await app.relaunch();

    await test.step('scanned pages show their pictures, and say that they cannot be searched', async () => {
        await app.open(`manuals/${scan.id}`);
        for (const page of [1, 2]) {
            await viewer.jumpTo(page);
            await viewer.drawn(page);
            await expect.poll(() => viewer.inkShare(page)).toBeCloseTo(SCAN_INK_SHARE, 1);
        }
        await app.button('Find').click();
        await expect(app.text('This manual is a scan. It can be searched once we have read it')).toBeVisible();
        await app.checkScreen('viewer-scan-offline');
    });

    await test.step('outline, find and part numbers', async () => {
        await app.open(`manuals/${manual.id}`);
        await app.button('Contents').click();
        await app.button('Spare parts, Page 12').click();
        await viewer.sheet(12).getByRole('button', { name: 'AB-1234' }).tap();
        await expect(app.text('12 in stock')).toBeVisible();
        await app.checkScreen('viewer-part-offline');
        await app.button('Close').click();
        await app.button('Find').click();
        await app.field('Find in this manual').fill('e42');
        await expect(app.text('3 of 3')).toBeVisible();
        await expect(viewer.sheet(20).locator('mark.current')).toBeInViewport();
    });

    await test.step('one that was never downloaded opens by itself when the signal returns', async () => {
        await app.open(`manuals/${streamed.id}`);
        await expect(app.text('Not on this device')).toBeVisible();
        await server.resume();
        await viewer.drawn(1);
    });
});
