import { sql } from 'kysely';
import map from 'lodash/map';
import range from 'lodash/range';

import { findParts, readParts } from '../../catalogue';
import { confirmedRanges, getCatalogueSize } from '../../contract/feed.contract';
import { trimChangeLog } from '../../src/services/feed/changeLog.service';
import { seedManufacturer, seedPart } from '../support/catalogue';
import { expectCopyToEqual, type FollowedCopy, followedCopy } from '../support/followedCopy';
import { emptyCatalogue, importLines } from '../support/imports';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const run = (statement: string) => sql.raw(statement).execute(server.db);
const importStock = (...lines: string[]) =>
    importLines(server.runtime, 'stock', [
        'manufacturer,part_number,quantity',
        ...lines.map((line) => `Norvale,${line}`)
    ]);

let ids: string[];
let copy: FollowedCopy;

beforeEach(async () => {
    await emptyCatalogue(server.db);
    ids = [];
    for (const place of range(5))
        ids.push((await seedPart(server.db, { partNumber: `P-${place}`, fits: ['DW 5'] })).id);
    await run(`update stock set updated_at = now() - interval '1 day'`);
    copy = await followedCopy(server.url, (await server.account()).token);
    await copy.catchUp();
});

/** More than one page's worth. */
function addWordyParts() {
    return run(`
        insert into parts (manufacturer_id, part_number, name, description)
        select (select min(id) from manufacturers), 'W-' || n, 'Valve', repeat('a ', 4500) from generate_series(1, 150) n`);
}

test('a copy that is up to date is sent nothing, even when rows were written again unchanged', async () => {
    await run('update parts set name = name; update models set code = code');
    expect(await copy.catchUp()).toMatchObject([{ afresh: false, models: [], parts: [], stock: [], confirmed: [] }]);
});

test('pages are bounded in size, and a first copy says how far it has come', async () => {
    await addWordyParts();
    const fresh = await followedCopy(server.url, (await server.account()).token);
    const pages = await fresh.catchUp();
    expect(pages).toMatchObject([
        { afresh: true, progress: expect.any(Number) },
        { afresh: false, progress: null }
    ]);
    expect(JSON.stringify(pages[0]).length).toBeLessThan(1_020_000);
    await expectCopyToEqual(server.db, fresh);
});

describe('the age of stock', () => {
    test('figures confirmed again travel as ranges, and one left out of the file keeps its age', async () => {
        await importStock('P-0,12', 'P-1,3', 'P-3,12', 'P-4,12');
        const [page] = await copy.catchUp();
        expect(page.stock.map(([id, quantity]) => [String(id), quantity])).toEqual([[ids[1], 3]]);
        expect(confirmedRanges(page.confirmed)).toHaveLength(2);
        await expectCopyToEqual(server.db, copy);
    });

    test('a copy cut off halfway never shows an outdated figure as confirmed', async () => {
        const [before] = await readParts(copy.db, [ids[1]]);
        await importStock('P-0,12', 'P-2,12');
        await addWordyParts();
        await importStock('P-1,0');
        await importStock('P-0,12', 'P-1,0', 'P-2,12');

        expect(await copy.step()).toMatchObject({ more: true });
        expect(await readParts(copy.db, [ids[1]])).toEqual([before]);
        await copy.catchUp();
        await expectCopyToEqual(server.db, copy);
    });
});

describe('a copy starts afresh', () => {
    async function expectFreshStart() {
        expect((await copy.catchUp())[0].afresh).toBe(true);
        await expectCopyToEqual(server.db, copy);
    }

    test('when the changes that it needs have been trimmed, and is usable meanwhile', async () => {
        await run(`delete from parts where part_number = 'P-0'`);
        await addWordyParts();
        await run(
            `select number_catalogue_changes(); update catalogue_changes set logged_at = now() - interval '31 days'`
        );
        await trimChangeLog(server.db);
        expect(await server.db.selectFrom('catalogueChanges').select('id').execute()).toHaveLength(1);

        expect(await copy.step()).toMatchObject({ afresh: true, more: true });
        expect((await findParts(copy.db, { q: 'P-4' })).items[0].id).toBe(ids[4]);
        await copy.catchUp();
        await expectCopyToEqual(server.db, copy);
    });

    test('when the database goes back in time, although its log reaches the same position again', async () => {
        await run(`update parts set name = 'Lost in the restore'`);
        await copy.catchUp();
        await run(`
            delete from catalogue_changes where position = (select max(position) from catalogue_changes);
            update parts set name = 'Door gasket' where part_number = 'P-0'`);
        await expectFreshStart();
    });

    test('when a table is truncated', async () => {
        await run('truncate stock');
        await expectFreshStart();
    });

    test('when its cursor is unreadable, or is for other makers', async () => {
        const { api } = await server.account();
        const { cursor } = await copy.step();
        const isAfresh = async (query: object) =>
            (await api.get('/catalogue/feed').query(query).expect(200)).body.afresh;
        expect(await isAfresh({ cursor })).toBe(false);
        expect(await isAfresh({ cursor, makers: '1' })).toBe(true);
        expect(await isAfresh({ cursor: cursor.slice(5) })).toBe(true);
        await api.get('/catalogue/feed?makers=x').expect(400);
    });
});

test("the size of a copy of chosen makers counts other makers' parts that fit their models", async () => {
    const { api } = await server.account();
    const own = await seedPart(server.db, { manufacturer: 'Acme', partNumber: 'A-1', fits: ['Zeta'] });
    await run(`insert into part_models select model_id, ${ids[0]} from part_models where part_id = ${own.id}`);
    const sizeOf = async (query: object) =>
        getCatalogueSize.response.parse((await api.get('/catalogue/size').query(query)).body);

    const sizes = [await sizeOf({}), await sizeOf({ makers: (await seedManufacturer(server.db, 'Acme')).id })];
    expect(map(sizes, 'parts')).toEqual([6, 2]);
    expect(sizes[0].sentBytes).toBeGreaterThan(sizes[1].sentBytes);
});

// The embedded database has one connection, so it cannot have two transactions.
(process.env.TEST_POSTGRES_URL ? test : test.skip)(
    'a long transaction holds up no later change, and its own arrive when it commits',
    async () => {
        await server.db.transaction().execute(async (slow) => {
            await slow.updateTable('parts').set({ name: 'Slow' }).where('id', '=', ids[0]).execute();
            await server.db.updateTable('parts').set({ name: 'Quick' }).where('id', '=', ids[1]).execute();
            await copy.catchUp();
            expect(map(await readParts(copy.db, ids.slice(0, 2)), 'name')).toEqual(['Door gasket', 'Quick']);
        });
        expect(await copy.catchUp()).toMatchObject([{ afresh: false }]);
        await expectCopyToEqual(server.db, copy);
    }
);
