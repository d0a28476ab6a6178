import map from 'lodash/map';
import range from 'lodash/range';

import { getModel, getModelCopy, getPart, getPartStock, listStock } from '../../contract/catalogue.contract';
import { type PartSeed, seedModel, seedPart } from '../support/catalogue';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const seed = (part: PartSeed) => seedPart(server.db, part);
const read = async (path: string) => (await server.guest.get(path).expect(200)).body;
const partDetail = async ({ id }: { id: string }) => getPart.response.parse(await read(`/parts/${id}`));

test("a model lists its parts by category, other makers' included, and its copy holds their details", async () => {
    const model = await seedModel(server.db, 'Storebrand', 'DW 5', { code: '665.1' });
    const parts = [
        await seed({ partNumber: 'M-1', name: 'Clip' }),
        await seed({ partNumber: 'M-2', name: 'Pump', category: 'Pumps', barcodes: ['96385074'], replaces: ['P0'] }),
        await seed({ partNumber: 'M-3', name: 'Element', category: 'Heating' })
    ];
    const fitment = parts.map(({ id }, index) => ({
        modelId: model.id,
        partId: id,
        note: index ? null : '230 V only'
    }));
    await server.db.insertInto('partModels').values(fitment).execute();

    const detail = getModel.response.parse(await read(`/models/${model.id}`));
    expect(detail).toMatchObject({ code: '665.1', partCount: 3, manufacturer: { name: 'Storebrand' } });
    expect(detail.parts).toMatchObject([
        { name: 'Element', manufacturer: { name: 'Norvale' }, stock: { quantity: 12 } },
        { name: 'Pump', note: null },
        { name: 'Clip', note: '230 V only' }
    ]);

    const copy = getModelCopy.response.parse(await read(`/models/${model.id}/copy`));
    expect(copy).toMatchObject(detail);
    expect(copy.parts[1]).toMatchObject({ barcodes: ['96385074'], replaces: ['P0'] });
});

test('compatible models are grouped by maker, paged and filterable', async () => {
    const part = await seed({ partNumber: 'FIT-1', fits: range(1, 61).map((size) => `Range ${size}`) });
    const other = await seedModel(server.db, 'Acme', 'Zeta');
    await server.db.insertInto('partModels').values({ partId: part.id, modelId: other.id, note: 'To 2019' }).execute();

    const { modelCount, models } = await partDetail(part);
    expect([modelCount, models.length]).toEqual([61, 50]);
    expect(models.slice(0, 3)).toMatchObject([
        { name: 'Zeta', note: 'To 2019' },
        { name: 'Range 1' },
        { name: 'Range 2' }
    ]);

    const namesAt = async (query: string) => map((await read(`/parts/${part.id}/models?${query}`)).items, 'name');
    expect(await namesAt('page=2')).toEqual(range(50, 61).map((size) => `Range ${size}`));
    expect(await namesAt('q=e-6')).toEqual(['Range 6', 'Range 60']);
    expect(await namesAt('q=acme')).toEqual(['Zeta']);
    expect(await namesAt('q=%25')).toEqual([]);
});

describe('replacements', () => {
    const replacementsOf = async (part: { id: string }) => map((await partDetail(part)).replacedBy, 'partNumber');

    test('lead to the end of the chain, within the maker', async () => {
        const old = await seed({ partNumber: 'OLD-1', active: false });
        await seed({ partNumber: 'MID-2', replaces: ['OLD-1'] });
        const current = await seed({ partNumber: 'NEW-3', replaces: ['MID-2', 'new-3', 'MID-10'] });
        await seed({ partNumber: 'UNRELATED', manufacturer: 'Acme', replaces: ['OLD-1'] });

        expect(await replacementsOf(old)).toEqual(['NEW-3']);
        expect(await partDetail(current)).toMatchObject({ replaces: ['MID-2', 'MID-10'], replacedBy: [] });
    });

    test("may be another maker's part, in the part's own answer as in search", async () => {
        const old = await seed({ partNumber: 'W-77', manufacturer: 'Whirlpool', active: false });
        await seed({ partNumber: 'GE-88', manufacturer: 'GE', replaces: ['W-77'] });
        expect(await replacementsOf(old)).toEqual(['GE-88']);
        expect((await read('/search?q=w77')).items).toMatchObject([
            { partNumber: 'W-77', replacedBy: [{ partNumber: 'GE-88' }] },
            { partNumber: 'GE-88' }
        ]);
    });

    test('stop at the last supplied part, and survive a loop', async () => {
        const first = await seed({ partNumber: 'S-1', active: false });
        await seed({ partNumber: 'S-2', replaces: ['S-1'] });
        await seed({ partNumber: 'S-3', replaces: ['S-2'], active: false });
        expect(await replacementsOf(first)).toEqual(['S-2']);

        const looped = await seed({ partNumber: 'L-1', replaces: ['L-2'], active: false });
        await seed({ partNumber: 'L-2', replaces: ['L-1'] });
        expect(await replacementsOf(looped)).toEqual(['L-2']);
    });
});

test('stock has its state, alone or in a batch', async () => {
    const parts = [
        await seed({ partNumber: 'Q-6', quantity: 6 }),
        await seed({ partNumber: 'Q-5', quantity: 5 }),
        await seed({ partNumber: 'Q-DUE', quantity: 0, expectedDate: '2030-03-15' }),
        await seed({ partNumber: 'Q-0', quantity: 0 }),
        await seed({ partNumber: 'Q-NONE', quantity: null })
    ];
    const { items } = listStock.response.parse(await read(`/stock?ids=${map(parts, 'id')},999999`));
    expect(map(items, 'state')).toEqual(['in_stock', 'low', 'on_order', 'out_of_stock', 'out_of_stock']);
    expect(items[4].updatedAt).toBeNull();
    expect(getPartStock.response.parse(await read(`/parts/${parts[2].id}/stock`))).toEqual(items[2]);
    expect(items[2]).toMatchObject({ partId: parts[2].id, expectedDate: '2030-03-15' });
});

test('a stock poll says that a part has been withdrawn', async () => {
    const { id } = await seed({ partNumber: 'GONE-1', quantity: 60 });
    await server.db.updateTable('parts').set({ active: false }).where('id', '=', id).execute();
    expect((await read(`/stock?ids=${id}`)).items).toMatchObject([{ quantity: 60, active: false }]);
});

test('a restock clears the expected date, so the part is not on order when it next sells out', async () => {
    const { id } = await seed({ partNumber: 'DUE-1', quantity: 0, expectedDate: '2030-03-15' });
    for (const quantity of [8, 0])
        await server.db.updateTable('stock').set({ quantity }).where('partId', '=', id).execute();
    expect(await read(`/parts/${id}/stock`)).toMatchObject({ state: 'out_of_stock', expectedDate: null });
});

test('unknown records and oversized batches are refused', async () => {
    for (const path of ['/parts/999999', '/parts/999999/stock', '/parts/x', '/models/999999', '/models/999999/copy']) {
        await server.guest.get(path).expect(404);
    }
    for (const ids of ['', '1,x', range(1, 102).join()]) await server.guest.get('/stock').query({ ids }).expect(400);
});
