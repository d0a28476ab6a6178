import type { Locator } from '@playwright/test';
import { sql } from 'kysely';
import sharp from 'sharp';

import type { Session } from '../../contract/accounts.contract';
import type { Db } from '../../src/database/schema';
import type { Runtime } from '../../src/runtime';
import { storeImage } from '../../src/services/media/images.service';
import type { BrowserApp } from './browserApp';

/** A stored catalogue picture: a ring, different for each size. */
export async function seedPicture({ publicDir }: Runtime, size: number) {
    const ring = `<circle cx="300" cy="200" r="${60 + size}" fill="none" stroke="slategrey" stroke-width="36"/>`;
    const drawing = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">${ring}</svg>`);
    return storeImage(publicDir, await sharp(drawing).png().toBuffer());
}

/** Parts "P-1" onwards, spread over five categories. Every third is out of stock. */
export async function seedManyParts(db: Db, model: { id: string; manufacturerId: string }, count: number) {
    await sql`
        with made as (
            insert into parts (manufacturer_id, part_number, name, category)
            select ${model.manufacturerId}, 'P-' || n, (array['Hinge', 'Relay', 'Element', 'Impeller', 'Gasket'])[n % 5 + 1] || ' ' || n,
                (array['Doors', 'Electrical', 'Heating', 'Pumps', 'Seals'])[n % 5 + 1]
            from generate_series(1, ${count}::int) n
            returning id, substr(part_number, 3)::int as n
        ), stocked as (
            insert into stock (part_id, quantity) select id, n % 3 * 4 from made
        )
        insert into part_models (model_id, part_id) select ${model.id}, id from made`.execute(db);
}

/** A row, by how its text begins. */
export function rowOf(app: BrowserApp, start: string) {
    return app.button(new RegExp(`^${start}(\\s|$)`)).first();
}

/** Scrolls the list that holds a row, and gives where it then stands. */
export function scrollAround(row: Locator, distance = 0) {
    return row.evaluate((element, by) => {
        let scroller = element;
        while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement as HTMLElement;
        scroller.scrollTop += by;
        return scroller.scrollTop;
    }, distance);
}

/** The paths of the API calls that the app makes from now on. */
export function recordCalls(app: BrowserApp, pattern: RegExp) {
    const paths: string[] = [];
    app.context.on('request', (request) => {
        const { pathname, search } = new URL(request.url());
        if (pattern.test(pathname)) paths.push(pathname + decodeURIComponent(search));
    });
    return paths;
}

/** Holds back the answers to matching calls until the returned function is called. */
export async function holdCalls(app: BrowserApp, pattern: RegExp) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await app.context.route(
        ({ pathname }) => pattern.test(pathname),
        (route) => released.then(() => route.continue()).catch(() => undefined)
    );
    return release;
}

/** Signs in and waits until the device has the whole catalogue. */
export async function openWithCatalogue(app: BrowserApp, session: Session) {
    await app.openAs(session, 'downloads');
    await app.text('The whole catalogue').waitFor();
}

/** Signs in, and has the device keep only what is saved or seen. */
export async function openWithoutCatalogue(app: BrowserApp, session: Session) {
    await openWithCatalogue(app, session);
    await app.button('Choose what to keep').click();
    await app.page.getByRole('radio', { name: /^Nothing/ }).click();
    await app.button('Save').click();
    await app.text('The whole catalogue').waitFor({ state: 'hidden' });
}

const foundParts = (app: BrowserApp) => app.page.getByTestId('found-parts').getByRole('button');

/** The list reuses its rows, so their order on screen is not their order in the page. */
export async function shownResults(app: BrowserApp) {
    const rows = await foundParts(app).evaluateAll((cards) =>
        cards.map((card) => ({ top: card.getBoundingClientRect().top, text: card.textContent ?? '' }))
    );
    return rows.sort((a, b) => a.top - b.top).map(({ text }) => text);
}

export const searchFor = (app: BrowserApp, query: string) => app.field('Search parts').fill(query);

export async function enterCode(app: BrowserApp, code: string) {
    await app.field('Barcode or part number').fill(code);
    await app.page.keyboard.press('Enter');
}

/** Starts the browser again with the server stopped. The app must have been launched with service workers allowed. */
export async function coldStartOffline(app: BrowserApp, server: { stop(): Promise<void> }, link = '') {
    await app.page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    await (await app.context.newCDPSession(app.page)).send('Network.clearBrowserCache');
    await server.stop();
    await app.relaunch();
    await app.open(link);
}

/** Stops the plate reader's files being fetched in the middle of a timing. */
export function withoutPlateReader({ context }: BrowserApp) {
    const removed = JSON.stringify({ state: { files: null, wasRemoved: true }, version: 1 });
    return context.addInitScript(`if (location.host) localStorage['plate-reader'] = ${JSON.stringify(removed)}`);
}
