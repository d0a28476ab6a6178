import type { Locator } from '@playwright/test';
import { sql } from 'kysely';
import sharp from 'sharp';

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
