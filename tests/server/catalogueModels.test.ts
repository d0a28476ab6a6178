import fc from 'fast-check';
import { sql } from 'kysely';
import map from 'lodash/map';

import { listManufacturers, listModels, type ModelPage } from '../../contract/catalogue.contract';
import { matchesFilter } from '../../contract/textFilter';
import { seedManufacturer, seedModel, seedPart } from '../support/catalogue';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const makers = { ovens: '', large: '' };

async function pageOf(makerId: string, query: object = {}): Promise<ModelPage> {
    const { body } = await server.guest.get(`/manufacturers/${makerId}/models`).query(query).expect(200);
    return listModels.response.parse(body);
}

async function everyModel(makerId: string, query: object = {}) {
    const pages = [await pageOf(makerId, query)];
    while (pages.at(-1)!.nextPage) pages.push(await pageOf(makerId, { ...query, page: pages.at(-1)!.nextPage }));
    return pages.filter(({ nearest }) => !nearest).flatMap(({ items }) => items);
}

const ovenNames = async (query: object) => map((await pageOf(makers.ovens, query)).items, 'name');

beforeAll(async () => {
    const combi = { equipmentType: 'Combi oven' };
    for (const name of ['SCC 201', 'SCC 61', 'SCC 101', 'SCC 61 E']) await seedModel(server.db, 'Ovenco', name, combi);
    await seedModel(server.db, 'Ovenco', 'Crêpe-Master', { code: 'CM/40-X', equipmentType: 'Griddle' });
    await seedModel(server.db, 'Other maker', 'SCC 61 G');
    makers.ovens = (await seedManufacturer(server.db, 'Ovenco')).id;
    makers.large = (await seedManufacturer(server.db, 'Large')).id;
    await sql`
        insert into models (manufacturer_id, name, code)
        select ${makers.large}, (array['AX ', 'BX-', 'Zé '])[n % 3 + 1] || n, case when n % 7 = 0 then 'K' || n * 13 end
        from generate_series(1, 1500) n`.execute(server.db);
});

test('manufacturers come by name, with their counts', async () => {
    const { items } = listManufacturers.response.parse((await server.guest.get('/manufacturers')).body);
    expect(items.map(({ name, modelCount }) => [name, modelCount])).toEqual([
        ['Large', 1500],
        ['Other maker', 1],
        ['Ovenco', 5]
    ]);
});

test('models come in natural order, with the maker and its equipment types', async () => {
    const page = await pageOf(makers.ovens, { page: 1 });
    expect(map(page.items, 'name')).toEqual(['Crêpe-Master', 'SCC 61', 'SCC 61 E', 'SCC 101', 'SCC 201']);
    expect(page).toMatchObject({
        manufacturer: { name: 'Ovenco' },
        equipmentTypes: ['Combi oven', 'Griddle'],
        nextPage: null
    });
    expect(await ovenNames({ equipmentType: 'Griddle' })).toEqual(['Crêpe-Master']);
});

test.each([
    ['scc61', ['SCC 61', 'SCC 61 E']],
    ['c-10', ['SCC 101']],
    ['01', ['SCC 101', 'SCC 201']],
    ['crepe m', ['Crêpe-Master']],
    ['40x', ['Crêpe-Master']],
    ['tercm', []],
    ['%', []],
    ['__', []],
    ["'; --", []],
    ['🔧', []]
])('the filter %j finds %j', async (q, names) => {
    expect(await ovenNames({ q })).toEqual(names);
});

test.each([
    ['SCC61E-400V/3N', 'SCC 61 E'],
    ['Type: SCC 101 / 50 Hz', 'SCC 101'],
    ['cm40x-2019', 'Crêpe-Master'],
    ['SCC 202', 'SCC 201']
])('the plate %j offers %j first', async (q, name) => {
    const { nearest, items } = await pageOf(makers.ovens, { q });
    expect([nearest, items[0].name]).toEqual([true, name]);
    expect(map(items, 'name')).not.toContain('SCC 61 G');
});

test('paging reaches every model once, and any filter agrees with the rule that the app uses offline', async () => {
    const all = await everyModel(makers.large);
    expect(new Set(map(all, 'id')).size).toBe(1500);
    expect(map(all, 'name')).toEqual(map(all, 'name').sort(new Intl.Collator('en', { numeric: true }).compare));

    const filters = fc.stringMatching(/^(ax|x-|ZÉ ?|k)?[0-9]{1,3}$/);
    await fc.assert(
        fc.asyncProperty(filters, async (q) => {
            const expected = all.filter(({ name, code }) => matchesFilter(q, [name, code]));
            expect(await everyModel(makers.large, { q })).toEqual(expected);
        }),
        { seed: 3, numRuns: 20, examples: [['ax1'], ['ze1']] }
    );
});

test('bad input is refused clearly', async () => {
    await server.guest.get('/manufacturers/999999/models').expect(404);
    await server.guest.get('/manufacturers/abc/models').expect(404);
    for (const query of [{ page: '7' }, { q: 'x'.repeat(1001) }, { q: 'a\0' }]) {
        const { body } = await server.guest.get(`/manufacturers/${makers.ovens}/models`).query(query).expect(400);
        expect(Object.keys(body.error.fields)).toEqual(Object.keys(query));
    }
    await pageOf(makers.ovens, { page: 'after-AAAA_w' });
});

test('answers are compressed, and an unchanged one is not sent again', async () => {
    const path = `/manufacturers/${makers.large}/models`;
    const { headers } = await server.guest.get(path).expect('Content-Encoding', 'gzip');
    await server.guest.get(path).set('If-None-Match', headers.etag).expect(304);
});

test('a search names the makers and models that it begins', async () => {
    const namesFor = async (query: string) => {
        const { manufacturers, models } = (await server.guest.get('/search/names').query({ q: query })).body;
        return map([...manufacturers, ...models], 'name');
    };
    expect(await namesFor('oven')).toEqual(['Ovenco']);
    expect(await namesFor('scc61')).toEqual(['SCC 61', 'SCC 61 E', 'SCC 61 G']);
    expect(await namesFor('ovenco scc 61')).toEqual(['SCC 61', 'SCC 61 E']);
    expect(await namesFor('cm/40')).toEqual(['Crêpe-Master']);
    expect(await namesFor('%%')).toEqual([]);
});

test('counts follow plain SQL edits', async () => {
    const { db } = server;
    const first = await seedPart(db, { manufacturer: 'Counted', partNumber: 'C-1', fits: ['One', 'Two'] });
    await seedPart(db, { manufacturer: 'Counted', partNumber: 'C-2', fits: ['One'] });
    const counts = async () => {
        const { manufacturer, items } = await pageOf(first.manufacturerId);
        return [manufacturer?.modelCount, map(items, 'partCount')];
    };
    expect(await counts()).toEqual([2, [2, 1]]);

    const [two, three] = [await seedModel(db, 'Counted', 'Two'), await seedModel(db, 'Counted', 'Zed')];
    await db.updateTable('partModels').set({ modelId: three.id }).where('modelId', '=', two.id).execute();
    expect(await counts()).toEqual([3, [2, 0, 1]]);

    await db.deleteFrom('parts').where('id', '=', first.id).execute();
    await db.updateTable('models').set({ manufacturerId: makers.ovens }).where('id', '=', two.id).execute();
    await db.deleteFrom('models').where('id', '=', three.id).execute();
    expect(await counts()).toEqual([1, [1]]);
    expect((await pageOf(makers.ovens)).manufacturer?.modelCount).toBe(6);
});
