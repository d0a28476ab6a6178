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

it('keeps the parts of a pinned model whose deletion only a full pass shows', async () => {
    const phone = await emptyCopy();
    const model = (await readModel(server, '1'))!;
    await keepAnswer(phone, { model }, 1);
    await pinModel(phone, '1');
    await applyPage(phone, { ...wholePage({ parts: SEED.parts.map((part) => ({ ...part, fits: [] })) }), more: true });
    await keepAnswer(phone, { model: { ...model, id: '2', name: 'Wash 6', parts: [] } }, Date.now());
    await applyPage(phone, feedPage({}));
    expect(await readModel(phone, '1')).toMatchObject({ isUnlisted: true, parts: { length: 2 } });
});

it('holds every part until a pass for fewer makers has ended', async () => {
    const phone = await copyOf(SEED);
    await applyPage(phone, { ...wholePage({ parts: SEED.parts.slice(0, 2) }), more: true }, ['1']);
    await applyPage(phone, feedPage({ outside: [3], more: true }), ['1']);
    expect([(await copyState(phone)).holds, await numbersFor(phone, 'booster')]).toEqual(['all', ['P-300']]);
    await applyPage(phone, feedPage({}), ['1']);
    expect([(await copyState(phone)).holds, await numbersFor(phone, 'booster')]).toEqual([['1'], []]);
});

describe('a server whose own copy is behind the feed', () => {
    it('cannot remove what the feed has sent, though a poll can', async () => {
        const phone = await copyOf(SEED);
        await keepAnswer(phone, { gone: { parts: ['1'], models: ['1'] } }, Date.now() + MINUTE);
        expect(await readModel(phone, '1')).toEqual(await readModel(server, '1'));
        await keepAnswer(phone, { stock: [], gone: { parts: ['1'] } }, Date.now() + MINUTE);
        expect(await readPart(phone, '1')).toBeNull();
    });

    it('cannot undo an edit or bring back a model, for as long as the feed is followed', async () => {
        const phone = await copyOf({ parts: [{ partNumber: 'P-100', name: 'Waste pump' }] });
        const outdated = { parts: [(await readPart(server, '1'))!] };
        await keepAnswer(phone, outdated, Date.now() + MINUTE);
        expect(await readPart(phone, '1')).toMatchObject({ name: 'Waste pump', replaces: [] });
        expect(await readModel(phone, '1')).toBeNull();
        await keepAnswer(phone, outdated, Date.now() + 60 * MINUTE);
        expect(await readPart(phone, '1')).toEqual(outdated.parts[0]);
    });
});

it('takes an older figure from the latest poll, as after a restore', async () => {
    const guest = await emptyCopy();
    await keepAnswer(guest, { parts: await readParts(server, [1]) }, 1);
    await keepAnswer(guest, figure(2, STOCK_TAKEN_AT - MINUTE), 3);
    await keepAnswer(guest, figure(4, STOCK_TAKEN_AT - 2 * MINUTE), 2);
    expect(await readPart(guest, '1')).toMatchObject({ stock: { quantity: 2 } });
});

it('keeps a figure that overtook a slow page, but not against a page read after it', async () => {
    const phone = await copyOf(SEED);
    const pageAt = (at: number) =>
        feedPage({ stock: [[1, 9, null, STOCK_TAKEN_AT]], asOf: new Date(at).toISOString() });
    await keepAnswer(phone, figure(2, STOCK_TAKEN_AT + MINUTE), Date.now() + MINUTE);
    await applyPage(phone, pageAt(STOCK_TAKEN_AT));
    expect(await readPart(phone, '1')).toMatchObject({ stock: { quantity: 2 } });
    await applyPage(phone, pageAt(STOCK_TAKEN_AT + 2 * MINUTE));
    expect(await readPart(phone, '1')).toMatchObject({ stock: { quantity: 9 } });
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
