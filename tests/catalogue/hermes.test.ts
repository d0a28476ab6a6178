import { runInThisContext } from 'node:vm';

import fc from 'fast-check';

import { openSqlite } from '../../src/database/sqlite';
import { STOCK_TAKEN_AT, wholePage } from '../support/copies';
import { runInHermes } from '../support/hermes';
import { asJson, exercise } from '../support/sharedLogic';

const NAMES = [
    'Door gasket',
    'Hose tail 1½"',
    'Run capacitor 16µF 450V',
    'Heating element 2,5 kW',
    'Fan blade Ø200mm',
    'Shelf 600×400 mm',
    'Thermostat 50–300°C',
    'Türdichtung groß',
    'İç kapak',
    'Уплотнитель крышки',
    'ΘΕΡΜΟΣΤΆΤΗΣ',
    '门封条'
];
const PAGES = [
    'Fault codes\nE 42 Water level sensor\nErr.07 The ﬁlter is blocked',
    'Pos. Part no. Qty\n1 AB‑1200 Door gasket 2\n2 40.00.453P Heating ele-\nment 230 V, 16 A, 10 Ω'
];
const QUERIES = [
    'door gaskit',
    'ab1200',
    'B-120',
    'OLD 3',
    '1 1/2 hose',
    '16uf',
    '2500w heater',
    'turdichtung',
    'крышки',
    'θερμοστατης',
    '门',
    'e42',
    'gasket combi 61',
    ']C1010501234567890010L7\x1d21A9',
    'NORVALE Mod. C0MBI 61 S/N E61-0042 230V 50Hz'
];

afterEach(() => jest.restoreAllMocks());

test('Hermes fills, searches and reads text exactly as Node does', async () => {
    // The catalogue's code runs outside Jest's sandbox, by Node's own clock.
    jest.spyOn(runInThisContext('Date'), 'now').mockReturnValue(STOCK_TAKEN_AT);
    const pieces = fc.constantFrom(...[...NAMES, ...PAGES, ...QUERIES].join(' ').split(/(?<=[\s.-])/));
    const shuffled = fc.sample(fc.string({ unit: pieces, minLength: 1, maxLength: 6 }), { seed: 1, numRuns: 30 });
    const parts = NAMES.map((name, place) => ({
        name,
        partNumber: `AB-${1200 + place}`,
        replaces: [`OLD-${place}`],
        barcodes: place === 0 ? ['5012345678900'] : [],
        fits: ['Combi 61']
    }));
    const workload = {
        page: wholePage({ parts }),
        texts: [...NAMES, ...PAGES, ...QUERIES, ...shuffled],
        queries: [...QUERIES, ...shuffled.slice(0, 5)]
    };

    const db = openSqlite(':memory:');
    const answers: Promise<unknown>[] = [];
    const inNode = await exercise(workload, (statement, parameters) => {
        const rows = db.query<any>(statement, parameters);
        answers.push(rows.then((found) => structuredClone(found)));
        return rows;
    });
    expect(inNode.searches[0].parts.items[0].name).toBe('Door gasket');

    const input = { workload, answers: await Promise.all(answers), now: STOCK_TAKEN_AT };
    const inHermes = await runInHermes(require.resolve('../support/sharedLogicInHermes'), { input });
    expect(inHermes.failure).toBeUndefined();
    expect(inHermes).toEqual(JSON.parse(asJson(inNode)));
});
