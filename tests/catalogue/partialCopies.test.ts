import map from 'lodash/map';

import {
    applyPage,
    type CatalogueDb,
    copyState,
    findParts,
    forgetCopy,
    keepAnswer,
    pinModel,
    readManufacturers,
    readModel,
    readPart,
    readParts
} from '../../catalogue';
import { copyOf, emptyCopy, feedPage, STOCK_TAKEN_AT, wholePage } from '../support/copies';

const SEED = {
    parts: [
        {
            partNumber: 'P-100',
            name: 'Drain pump',
            description: 'Self-priming',
            replaces: ['OLD-77'],
            fits: ['Wash 5'],
            imageUrls: ['/a.full.webp', '/b.full.webp']
        },
        { partNumber: 'P-200', name: 'Rinse pump', fits: ['Wash 5'] },
        { partNumber: 'P-300', name: 'Booster pump', manufacturer: 'Other' }
    ]
};
const MINUTE = 60_000;

let server: CatalogueDb;

beforeAll(async () => {
    server = await copyOf(SEED);
});

const numbersFor = async (db: CatalogueDb, q: string) => map((await findParts(db, { q })).items, 'partNumber');
const figure = (quantity: number, at: number, active = true) => ({
    stock: [
        {
            partId: '1',
            quantity,
            state: 'low' as const,
            expectedDate: null,
            updatedAt: new Date(at).toISOString(),
            active
        }
    ]
});

it('searches what a guest has seen, and a later summary erases no detail', async () => {
    const guest = await emptyCopy();
    await keepAnswer(guest, { parts: await readParts(server, [1]) }, 1);
    expect(await readPart(guest, '1')).toMatchObject({ isSummary: true, manufacturer: { name: 'Norvale' } });
    expect(await readManufacturers(guest)).toEqual([]);

    await keepAnswer(guest, { parts: [(await readPart(server, '1'))!] }, 2);
    await keepAnswer(guest, { parts: await readParts(server, [1]) }, 3);
    expect(await readPart(guest, '1')).toEqual(await readPart(server, '1'));
    for (const q of ['old77', 'priming pump', 'pump wash 5', 'norvale pump'])
        expect(await numbersFor(guest, q)).toEqual(['P-100']);
    expect((await copyState(guest)).holds).toBeNull();
});

it('lets the newest answer win, whatever order they arrive in', async () => {
    const guest = await emptyCopy();
    const parts = await readParts(server, [1]);
    await keepAnswer(guest, { parts }, 1);
    await keepAnswer(guest, figure(2, STOCK_TAKEN_AT + MINUTE, false), 3);
    await keepAnswer(guest, { parts }, 2);
    expect(await readPart(guest, '1')).toMatchObject({ active: false, stock: { quantity: 2 } });
});

it('lets an answer change a fed part only if it was asked for after the last page', async () => {
    const phone = await copyOf(SEED);
    const now = Date.now();
    await keepAnswer(phone, figure(2, STOCK_TAKEN_AT, false), now - MINUTE);
    expect(await readPart(phone, '1')).toMatchObject({ active: true, stock: { quantity: 12 } });
    await keepAnswer(phone, figure(2, STOCK_TAKEN_AT, false), now + MINUTE);
    expect(await readPart(phone, '1')).toMatchObject({ active: false, stock: { quantity: 2 } });
});

it('confirms the stock of fed parts, and not of those merely seen', async () => {
    const phone = await emptyCopy();
    await keepAnswer(phone, { parts: await readParts(server, [3]) }, 1);
    const page = wholePage(SEED);
    await applyPage(phone, { ...page, parts: page.parts.slice(0, 2), stock: page.stock.slice(0, 2) }, ['1']);
    await applyPage(phone, feedPage({ confirmed: [{ at: STOCK_TAKEN_AT + MINUTE + 7, steps: [1, 2] }] }), ['1']);
    const ages = (await readParts(phone, [1, 2, 3])).map(({ stock }) => Date.parse(stock.updatedAt!) - STOCK_TAKEN_AT);
    expect(ages).toEqual([MINUTE + 7, MINUTE + 7, 0]);
    expect((await copyState(phone)).holds).toEqual(['1']);
});

it('keeps a pinned model and its parts when the model is deleted and the copy given up', async () => {
    const phone = await copyOf(SEED);
    await pinModel(phone, '1');
    const { parts } = wholePage({ parts: SEED.parts.map((part) => ({ ...part, fits: [] })) });
    await applyPage(phone, feedPage({ parts, more: true }));
    await applyPage(phone, feedPage({ deleted: { models: [1] } }));
    await forgetCopy(phone);
    expect(await readModel(phone, '1')).toMatchObject({ isUnlisted: true, name: 'Wash 5', parts: { length: 2 } });
    expect(await numbersFor(phone, 'pump')).toEqual(['P-100', 'P-200']);
});

it('keeps nothing of a page that fails', async () => {
    const phone = await copyOf(SEED);
    const isFull = (statement: string) => statement.includes('into stock');
    const failing: CatalogueDb = {
        ...phone,
        query: (statement, values) =>
            isFull(statement) ? Promise.reject(new Error('full')) : phone.query(statement, values)
    };
    await expect(
        applyPage(failing, { ...wholePage({ parts: [{ partNumber: 'X-1' }] }), cursor: 'later' })
    ).rejects.toThrow('full');
    expect([(await copyState(phone)).cursor, await numbersFor(phone, 'p100')]).toEqual(['next', ['P-100']]);
});
