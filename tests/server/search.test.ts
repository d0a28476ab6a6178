import { type FoundPart, searchParts, type SearchResults } from '../../contract/search.contract';
import { type PartSeed, seedManufacturer, seedModel, seedPart } from '../support/catalogue';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

const CATALOGUE: PartSeed[] = [
    { partNumber: 'AB-12345', name: 'Hinge pin' },
    { partNumber: 'AB-1234', name: 'Hinge', barcodes: ['5012345678900'] },
    { partNumber: '00-917676', name: 'Door gasket', manufacturer: 'Hobart', fits: ['Ecomax 500'] },
    { partNumber: 'G-1', name: 'Retaining clip for door gasket', quantity: 0 },
    { partNumber: 'G-2', name: 'Gasket door', quantity: null }
];

beforeAll(async () => {
    for (const seed of CATALOGUE) await seedPart(server.db, seed);
});

async function search(q: string, options = {}): Promise<SearchResults> {
    const { body } = await server.guest
        .get('/search')
        .query({ q, ...options })
        .expect(200);
    return searchParts.response.parse(body);
}

const described = ({ partNumber, match }: FoundPart) =>
    [partNumber, match.kind, match.detail].filter(Boolean).join(' ');
const found = async (q: string, options = {}) => (await search(q, options)).items.map(described);

it.each(['ab1234', 'AB 1234', 'ab–1234', ' ab-1234 '])('puts AB-1234 first for "%s"', async (query) => {
    expect(await found(query)).toEqual(['AB-1234 number', 'AB-12345 number_prefix']);
});

it('reaches a number and its 30 variants by paging, each once', async () => {
    for (let variant = 1; variant <= 30; variant++) {
        await seedPart(server.db, { partNumber: `TX40-${variant}`, name: 'Nozzle' });
    }
    await seedPart(server.db, { partNumber: 'TX40', name: 'Nozzle' });
    const [first, second] = [await search('tx40'), await search('tx40', { page: 2 })];
    expect([first.items[0].partNumber, first.items.length, first.nextPage]).toEqual(['TX40', 20, 2]);
    expect([second.items.length, second.nextPage]).toEqual([11, null]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(31);
});

it("follows the supplier's synonyms", async () => {
    await server.db
        .insertInto('synonyms')
        .values({ terms: ['knuckle', 'hinge'] })
        .execute();
    expect((await search('knuckle')).items[0]).toMatchObject({ partNumber: 'AB-1234', match: { kind: 'synonym' } });
    await server.db.deleteFrom('synonyms').execute();
    expect(await found('knuckle')).toEqual([]);
});

it("says which parts fit a model, and searches among a model's own", async () => {
    const { id } = await seedModel(server.db, 'Hobart', 'Ecomax 500');
    const { items } = await search('door gasket', { modelId: id });
    expect(items.map(({ fits }) => fits)).toEqual([true, false, false]);
    expect((await server.guest.get(`/models/${id}/search?q=gaskets`)).body.partIds).toEqual([items[0].id]);
    await server.guest.get('/models/999999/search?q=gasket').expect(404);
});

it('filters by manufacturer and stock', async () => {
    const { id } = await seedManufacturer(server.db, 'Norvale');
    expect(await found('gasket', { manufacturerId: id })).toEqual(['G-2 name', 'G-1 name']);
    expect(await found('gasket', { inStock: true })).toEqual(['00-917676 name']);
    expect(await found('917676', { manufacturerId: id })).toEqual([]);
});

it('follows edits made straight to the tables', async () => {
    const seed = { partNumber: 'ED-1', name: 'Baffle', manufacturer: 'Quillon', fits: ['Alpha'] };
    const { id, manufacturerId } = await seedPart(server.db, seed);
    const edit = { partNumber: 'RE-7788', name: 'Impeller', barcodes: ['712345678904'] };
    await server.db.updateTable('parts').set(edit).where('id', '=', id).execute();
    await server.db.updateTable('manufacturers').set({ name: 'Zephyr' }).where('id', '=', manufacturerId).execute();
    await server.db.updateTable('models').set({ name: 'Omega' }).where('name', '=', 'Alpha').execute();

    for (const query of ['re7788', '7788', '0712345678904', 'impeller zephyr', 'impeller omega']) {
        expect((await search(query)).items).toMatchObject([{ id }]);
    }
    for (const query of ['ed1', 'baffle', 'quillon', 'alpha']) expect(await found(query)).toEqual([]);
});

it.each(['%', 'a', '__', "'; --", '--', '🔧', 'a%', '\\\\', 'x:* | !y', '{"q"}', '#@1'])(
    'takes %s as text',
    async (query) => {
        expect(await search(query)).toEqual({ items: [], nextPage: null, correctedQuery: null });
    }
);

it.each([{ q: 'x'.repeat(201) }, { q: 'a\0b' }, { q: 'ab', page: 0 }, { q: 'ab', page: 51 }, {}])(
    'refuses %j',
    async (query) => {
        const { body } = await server.guest.get('/search').query(query).expect(400);
        expect(body.error.code).toBe('invalid');
    }
);

it('names the manufacturers and models that match', async () => {
    const { body } = await server.guest.get('/search/names').query({ q: 'ecom' }).expect(200);
    expect(body).toMatchObject({ manufacturers: [], models: [{ name: 'Ecomax 500' }] });
});
