import { type CatalogueDb, findParts } from '../../catalogue';
import { searchParts } from '../../contract/search.contract';
import type { PartSeed } from '../support/catalogue';
import { copyOf, described } from '../support/copies';

const CATALOGUE: PartSeed[] = [
    { partNumber: 'AB-12345', name: 'Hinge pin' },
    { partNumber: 'AB-1234', name: 'Hinge', barcodes: ['5012345678900'] },
    { partNumber: '40.00.091P', name: 'Fan wheel', manufacturer: 'Rational', fits: ['SCC 61', 'Combi Master 101'] },
    { partNumber: 'HAF-QIN/EXP', name: 'Water filter' },
    { partNumber: '00-917676', name: 'Door gasket', manufacturer: 'Hobart', fits: ['Ecomax 500'] },
    { partNumber: 'G-1', name: 'Retaining clip for door gasket', quantity: 0 },
    { partNumber: 'G-2', name: 'Gasket door', quantity: null },
    { partNumber: '10O45', name: 'Spring' },
    { partNumber: 'T-1', name: 'Thermostat' },
    { partNumber: 'P-2', name: 'Pressostat Größe 2' },
    { partNumber: 'S-1', name: 'Wire shelves' },
    { partNumber: 'I-1', name: 'Ice maker tray' },
    { partNumber: 'I-2', name: 'Icemaker arm' },
    { partNumber: 'R-9', name: 'O-ring' },
    { partNumber: 'M-1', name: 'Microswitch 230 V' },
    { partNumber: 'NEW-3', name: 'Drain pump', replaces: ['MID-2'] },
    { partNumber: 'MID-2', name: 'Drain pump', replaces: ['OLD-1'], active: false, barcodes: ['96385074'] },
    { partNumber: 'LOOP-A', name: 'Relay', replaces: ['LOOP-B'] },
    { partNumber: 'LOOP-B', name: 'Relay', replaces: ['LOOP-A', 'LOOP-B'] },
    { partNumber: 'LIVE-7', name: 'Knob' },
    { partNumber: 'KIT-1', name: 'Left kit', replaces: ['LIVE-7'] },
    { partNumber: 'KIT-2', name: 'Right kit', replaces: ['live7'] },
    { partNumber: 'ZX1-00', name: 'Lamp' },
    { partNumber: 'ZX-100', name: 'Lens' }
];

const numbered = (count: number, prefix: string, name: string) =>
    Array.from({ length: count }, (_, at) => ({ partNumber: `${prefix}-${at + 1}`, name }));
const CASTORS = numbered(230, 'CS', 'Castor');

let db: CatalogueDb;

beforeAll(async () => {
    db = await copyOf({
        parts: [...CATALOGUE, ...numbered(30, 'TX40', 'Nozzle'), { partNumber: 'TX40', name: 'Nozzle' }, ...CASTORS]
    });
});

const search = async (q: string, options = {}) => searchParts.response.parse(await findParts(db, { q, ...options }));
const found = async (q: string, options = {}) => (await search(q, options)).items.map(described);

describe('numbers', () => {
    it.each(['ab1234', 'AB 1234', 'ab–1234', ' ab-1234 '])('puts AB-1234 first for "%s"', async (query) => {
        expect(await found(query)).toEqual(['AB-1234 number', 'AB-12345 number_prefix']);
    });

    it.each([
        ['4000091p', '40.00.091P number'],
        ['hafqinexp', 'HAF-QIN/EXP number'],
        ['917676', '00-917676 fragment'],
        ['qinexp', 'HAF-QIN/EXP fragment'],
        ['hobart 917676', '00-917676 fragment'],
        ['rational 40.00.091P', '40.00.091P number'],
        ['norvale old-1', 'NEW-3 old_number OLD-1'],
        ['10045', '10O45 look_alike'],
        ['9I7676', '00-917676 look_alike'],
        ['00-917976', '00-917676 near_number'],
        ['5012345678900', 'AB-1234 barcode'],
        ['(01)05012345678900(10)L7', 'AB-1234 barcode']
    ])('finds "%s" as %s', async (query, expected) => {
        expect(await found(query)).toEqual([expected]);
    });

    it('needs four characters for a fragment', async () => {
        expect(await found('767')).toEqual([]);
    });

    it('puts the literal match first when two numbers differ only in punctuation', async () => {
        expect(await found('zx-100')).toEqual(['ZX-100 number', 'ZX1-00 number']);
        expect(await found('zx1-00')).toEqual(['ZX1-00 number', 'ZX-100 number']);
    });

    it('reaches a number and its 30 variants by paging, each once', async () => {
        const [first, second] = [await search('tx40'), await search('tx40', { page: 2 })];
        expect([first.items[0].partNumber, first.items.length, first.nextPage]).toEqual(['TX40', 20, 2]);
        expect([second.items.length, second.nextPage]).toEqual([11, null]);
        expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(31);
    });
});

describe('replacements', () => {
    it('follows a chain to the current part', async () => {
        expect(await found('old1')).toEqual(['NEW-3 old_number OLD-1']);
    });

    it('ends a loop', async () => {
        expect(await found('loopa')).toEqual(['LOOP-A number', 'LOOP-B old_number LOOP-A']);
    });

    it("shows every successor of a number that is also a live part's", async () => {
        expect((await search('live-7')).items.map(({ partNumber }) => partNumber)).toEqual([
            'LIVE-7',
            'KIT-1',
            'KIT-2'
        ]);
    });

    it.each(['mid2', '96385074'])('shows a withdrawn part with its replacement for "%s"', async (query) => {
        expect((await search(query)).items[0]).toMatchObject({
            partNumber: 'MID-2',
            active: false,
            replacedBy: [{ partNumber: 'NEW-3' }]
        });
    });

    it.each(['mid', 'drain pump', 'm1d2'])('leaves a withdrawn part out for "%s"', async (query) => {
        expect((await search(query)).items.filter(({ active }) => !active)).toEqual([]);
    });
});

describe('words', () => {
    it('ranks the name that is the query, then other short names, then longer ones', async () => {
        expect(await found('door gasket')).toEqual(['00-917676 name', 'G-2 name', 'G-1 name']);
    });

    it.each([
        ['thermo', 'T-1 name_prefix'],
        ['grosse', 'P-2 name'],
        ['gasket hobart ', '00-917676 maker'],
        ['gasket for hob', '00-917676 maker'],
        ['gasket ecomax', '00-917676 model Ecomax 500'],
        ['scc61', '40.00.091P model SCC 61'],
        ['rational scc 61 fan', '40.00.091P model SCC 61'],
        ['fan master 101', '40.00.091P model Combi Master 101']
    ])('finds "%s" as %s', async (query, expected) => {
        expect(await found(query)).toEqual([expected]);
        expect((await search(query)).correctedQuery).toBeNull();
    });

    it.each([
        ['thermostst', 'T-1', 'thermostat'],
        ['thermostats', 'T-1', 'thermostat'],
        ['oring', 'R-9', 'o ring'],
        ['icemaker tray', 'I-1', 'ice maker tray'],
        ['micro switch 230v', 'M-1', 'microswitch 230 v'],
        ['wire shelf', 'S-1', 'wire shelves'],
        ['hobbart gakset', '00-917676', 'hobart gasket'],
        ['ecomax gaskit', '00-917676', 'ecomax gasket']
    ])('corrects "%s"', async (query, partNumber, correctedQuery) => {
        expect(await search(query)).toMatchObject({ items: [{ partNumber }], correctedQuery });
    });

    it('lists a name that is spaced another way after those spaced as typed', async () => {
        expect(await found('icemaker')).toEqual(['I-2 name', 'I-1 spelling ice maker']);
        expect(await found('ice maker')).toEqual(['I-1 name', 'I-2 spelling icemaker']);
    });

    it('pages through every part that has a name', async () => {
        const pages = await Promise.all(Array.from({ length: 12 }, (_, at) => search('castor', { page: at + 1 })));
        expect(pages.flatMap(({ items }) => items.map(({ partNumber }) => partNumber)).sort()).toEqual(
            CASTORS.map(({ partNumber }) => partNumber).sort()
        );
        expect(pages.at(-1)?.nextPage).toBeNull();
    });

    it('says which word it left out when no part has them all', async () => {
        expect(await search('gasket rational')).toMatchObject({ items: { length: 3 }, ignoredWords: ['rational'] });
    });
});

it('filters by manufacturer and stock', async () => {
    const id = '1';
    expect(await found('gasket', { manufacturerId: id })).toEqual(['G-2 name', 'G-1 name']);
    expect(await found('gasket', { inStock: true })).toEqual(['00-917676 name']);
    expect(await found('917676', { manufacturerId: id })).toEqual([]);
});

it.each(['%', 'a', '__', "'; --", '--', '🔧', 'a%', '\\\\', 'x:* | !y', '{"q"}', '#@1'])(
    'takes %s as text',
    async (query) => {
        expect(await search(query)).toEqual({ items: [], nextPage: null, correctedQuery: null });
    }
);
