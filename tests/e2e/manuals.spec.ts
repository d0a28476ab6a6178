import { randomBytes } from 'node:crypto';

import type { BrowserApp } from '../support/browserApp';
import { seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { type ManualSeed, seedManual } from '../support/manuals';
import { makePdf } from '../support/pdfs';
import { scannedPage } from '../support/scans';
import { TEST_PASSWORD } from '../support/testServer';
import { ViewerPage } from '../support/viewerPage';

const COMBI = {
    title: 'Combi oven service manual',
    models: ['SCC 61', 'SCC 101', 'SCC 201'],
    pages: [
        { heading: 'Combi oven' },
        { heading: 'Fault codes', text: 'E42 means that the boiler sensor is open circuit. Check its lead.' },
        { heading: 'Door', text: 'Fit gasket AB-1234.' }
    ]
} satisfies ManualSeed;
const ICE = { title: 'Ice maker user guide', manufacturer: 'Polaris', type: 'user' } satisfies ManualSeed;
const SCAN = {
    title: 'Fryer wiring',
    type: 'parts',
    models: ['SCC 61'],
    pages: [scannedPage('ccitt')]
} satisfies ManualSeed;

const row = (app: BrowserApp, title: string) => app.button(new RegExp(`^${title}.*pages?`));
const chip = (app: BrowserApp, name: string) => app.page.getByRole('checkbox', { name });
const deleteButton = (app: BrowserApp, title: string) => app.button(`Delete ${title} from this device`);

async function download(app: BrowserApp, title: string) {
    await app.button(`Download ${title}`).click();
    await expect(deleteButton(app, title)).toBeVisible();
}

test('a guest searches the library and inside manuals, and signs in to download', async ({ app, server }) => {
    await app.open('manuals');
    await expect(app.text('No manuals yet')).toBeVisible();
    for (const seed of [COMBI, ICE, SCAN]) await seedManual(server.runtime, seed);
    for (let number = 1; number <= 7; number++) {
        await seedManual(server.runtime, { title: `Washer ${number}`, manufacturer: 'Zenith' });
    }
    await app.button('Refresh').click();
    await expect(row(app, COMBI.title)).toContainText(/Norvale · SCC 61, SCC 101\s\+1.*Service · 3\spages · \d+\sKB/);
    await expect(app.text('Newly added')).toBeVisible();
    await app.checkScreen('library');

    await chip(app, 'User').click();
    await expect(row(app, ICE.title)).toBeVisible();
    await expect(row(app, COMBI.title)).toBeHidden();
    await chip(app, 'User').click();

    await app.field('Search manuals').fill('washer');
    await expect(app.text('Inside manuals')).toBeVisible();
    await expect(row(app, 'Washer 4')).toBeHidden();
    await app.button('Show all matching manuals').click();
    await expect(row(app, 'Washer 4')).toBeVisible();

    await app.field('Search manuals').fill('no such thing');
    await expect(app.text('Nothing found for “no such thing”')).toBeVisible();
    await app.checkScreen('library-nothing');

    await app.field('Search manuals').fill('E42');
    const hit = app.button(/Page 2.*E42 means that the boiler sensor/);
    await expect(hit).toBeVisible();
    await app.checkScreen('library-inside');
    await hit.click();
    await expect(app.page).toHaveURL(/page=2.*find=E42/);
    await app.button('Back').click();

    await app.field('Search manuals').fill('');
    await expect(app.text('Recently read')).toBeVisible();
    const { user } = await server.account();
    await app.button(`Download ${COMBI.title}`).click();
    await app.field('E-mail').fill(user.email);
    await app.field('Password').fill(TEST_PASSWORD);
    await app.button('Sign in').click();
    await expect(row(app, COMBI.title)).toContainText('Downloaded');
    await app.checkScreen('library-downloaded');
});

test('a download pauses, outlasts a restart, is updated and is deleted', async ({ app, server }) => {
    const padding = Buffer.from(`%${randomBytes(1_500_000).toString('hex')}\n`);
    const manual = await seedManual(server.runtime, {
        ...COMBI,
        pages: Buffer.concat([await makePdf(COMBI.pages), padding])
    });
    await app.openAs(await server.account(), 'manuals');
    await expect(row(app, COMBI.title)).toBeVisible();
    const network = await app.context.newCDPSession(app.page);
    const weakLink = { offline: false, latency: 0, downloadThroughput: 30_000, uploadThroughput: 30_000 };
    await network.send('Network.enable');
    await network.send('Network.emulateNetworkConditions', weakLink);
    await app.button(`Download ${COMBI.title}`).click();
    await expect(app.text(/Downloading · [1-9]\d* KB of 3.0 MB/)).toBeVisible();
    await app.button(/Downloads and storage, 1 download to finish/).click();
    await app.button(`Pause ${COMBI.title}`).click();
    await expect(app.text(/Paused · [1-9]/)).toBeVisible();
    await app.checkScreen('storage-paused');

    await app.relaunch();
    await app.open('downloads');
    const resumed = app.page.waitForRequest(`**${manual.fileUrl}`);
    await app.button(`Resume ${COMBI.title}`).click();
    expect((await resumed).headers().range).toMatch(/^bytes=[1-9]\d+-$/);
    await expect(deleteButton(app, COMBI.title)).toBeVisible();

    const revised = await seedManual(server.runtime, COMBI);
    await app.open('manuals');
    await app.button('Refresh').click();
    await expect(row(app, COMBI.title)).toContainText('Update available');
    await app.checkScreen('library-update');
    await app.page.route(`**${revised.fileUrl}`, (route) =>
        route.fulfill({ contentType: 'application/pdf', body: Buffer.alloc(revised.sizeBytes) })
    );
    await app.button(`Update ${COMBI.title}`).click();
    await expect(app.text('The file arrived damaged.')).toBeVisible();
    await expect(row(app, COMBI.title)).toContainText('Downloaded');
    await app.checkScreen('library-failed');
    await app.page.unrouteAll();
    await app.button('Retry').click();
    await expect(deleteButton(app, COMBI.title)).toBeVisible();
    await expect(app.text('Update available')).toBeHidden();

    await app.button('Downloads and storage').click();
    await expect(app.text('used by 1 manual')).toBeVisible();
    await app.checkScreen('storage');
    await deleteButton(app, COMBI.title).click();
    await app.button('Delete').click();
    await expect(app.text('No manuals downloaded yet')).toBeVisible();
    await app.checkScreen('storage-empty');
});

test("a part names its manuals, and a model's download together after a warning about space", async ({
    app,
    server
}) => {
    const part = await seedPart(server.db, { partNumber: 'CD-5678', replaces: ['AB-1234'] });
    const { modelIds } = await seedManual(server.runtime, COMBI);
    await seedManual(server.runtime, SCAN);
    await app.context.addInitScript('navigator.storage.estimate = async () => ({ quota: 40e6, usage: 0 })');
    await app.openAs(await server.account(), `parts/${part.id}`);
    await app.button(`Page 3 of ${COMBI.title}`).scrollIntoViewIfNeeded();
    await expect(app.text('Printed as AB-1234')).toBeVisible();
    await app.checkScreen('part-mentions');

    await app.open(`models/${modelIds[0]}`);
    await app.button(/^Download all \(\d+ KB\)$/).click();
    await expect(app.page.getByRole('switch', { name: 'Wait for Wi-Fi' })).toBeVisible();
    await app.checkScreen('download-all');
    await app.button('Download').click();
    await expect(app.text(/the device has 40.0 MB free/)).toBeVisible();
    await app.button('Download anyway').click();
    await expect(deleteButton(app, SCAN.title)).toBeVisible();
    await expect(deleteButton(app, COMBI.title)).toBeVisible();
    await app.checkScreen('model-manuals');

    await app.open('downloads');
    await app.button('Delete all').click();
    await app.page.getByRole('dialog').getByRole('button', { name: 'Delete all' }).click();
    await expect(app.text('No manuals downloaded yet')).toBeVisible();
});

test('Acceptance 10: a downloaded manual opens in airplane mode, under the offline strip', async ({
    launchApp,
    server
}) => {
    for (const seed of [COMBI, ICE, SCAN]) await seedManual(server.runtime, seed);
    const app = await launchApp({ serviceWorkers: 'allow' });
    await app.openAs(await server.account(), 'manuals');
    await download(app, COMBI.title);
    await download(app, SCAN.title);
    await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => null));

    await server.stop();
    await app.relaunch();
    await app.context.setOffline(true);
    await app.open('manuals');
    const strip = app.text('Offline. Showing what is on this device.');
    await expect(strip).toBeVisible();
    await expect(row(app, COMBI.title)).toContainText('Downloaded');
    await expect(row(app, ICE.title)).toBeHidden();
    await app.checkScreen('library-offline');

    await app.field('Search manuals').fill('E42');
    await chip(app, 'Parts').click();
    await expect(app.text('“Fryer wiring” is a scan with no searchable text.')).toBeVisible();
    await expect(app.text('Nothing found')).toBeHidden();
    await app.checkScreen('library-offline-scan');
    await chip(app, 'Parts').click();
    const hit = app.button(/Page 2.*E42 means that the boiler sensor/);
    await expect(hit).toBeVisible();
    await app.checkScreen('library-offline-inside');

    await hit.click();
    await expect(strip).toBeVisible();
    const viewer = new ViewerPage(app);
    await viewer.expectPage(2);
    await viewer.drawn(2);
    await expect.poll(() => viewer.inkShare(2)).toBeGreaterThan(0.001);
    await app.checkScreen('manual-offline');
});
