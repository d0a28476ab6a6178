import { sql } from 'kysely';
import range from 'lodash/range';
import times from 'lodash/times';

import { findByCode, findNames, findParts } from '../../catalogue';
import { SeededRandom } from '../../src/demo/random';
import { trimChangeLog } from '../../src/services/feed/changeLog.service';
import type { ImportKind } from '../../src/services/import/import.types';
import { seedManufacturer } from '../support/catalogue';
import { startFaultyLink } from '../support/faultyLink';
import { expectCopyToEqual, type FollowedCopy, followedCopy } from '../support/followedCopy';
import { importPath, writeInput } from '../support/imports';
import { seedManual } from '../support/manuals';
import { serverForFile } from '../support/serverForFile';
import { runsOutOf } from '../support/testDatabase';

const ROUNDS = 15;
const MAKERS = ['Norvale', 'Acme', 'Kälte Brandt'];
const NAMES = ['Door gasket', 'Drain pump', 'Pump filter', 'Thermostat 230 V', 'Valve 1/2"', 'Gizmo', 'Уплотнитель'];
const BARCODES = ['5012345678900', '96385074', ''];
const QUERIES = [
    'pump',
    'door seal',
    'stat',
    'ab-10',
    'ab105',
    'old3',
    'acme valve',
    'mx 2',
    'widget',
    'fryer pump',
    'pmup'
];
// Two statements may take the same rows in opposite orders, and a rename may meet a name that is taken.
const EXPECTED_REFUSALS = ['40P01', '23505', '23503'];

const server = serverForFile();

function changesBy(random: SeededRandom) {
    let files = 0;
    const maker = () => random.pick(MAKERS);
    const part = () => `${maker()},AB-${random.between(100, 112)}`;
    const model = () => `${maker()},MX ${random.between(1, 4)}`;
    const some = (column = 'id') => `${column} % 5 = ${random.between(0, 4)}`;
    const edit = (statement: string) => sql.raw(statement).execute(server.db);
    const load = (kind: ImportKind, heading: string, line: () => string) => {
        const text = [heading, ...times(random.between(1, 25), line)].join('\n');
        return importPath(server.runtime, kind, writeInput(server.runtime, `${files++}.csv`, text));
    };
    const addParts = () =>
        load('parts', 'manufacturer,part_number,name,barcodes,replaces', () =>
            [part(), random.pick(NAMES), random.pick(BARCODES), `OLD-${random.between(1, 9)}`].join()
        );
    const otherMaker = () => `(select id from manufacturers where name = '${maker()}')`;

    return [
        addParts,
        addParts,
        () => load('stock', 'manufacturer,part_number,quantity', () => `${part()},${random.pick([0, 7, 7, 7])}`),
        () => load('models', 'manufacturer,model,equipment_type', () => `${model()},${random.pick(['Fryer', 'Oven'])}`),
        () =>
            load('fitment', 'manufacturer,model,part_manufacturer,part_number,note', () =>
                [model(), part(), random.pick(['', '230 V only'])].join()
            ),
        () => edit(`update stock set updated_at = now() where not ${some('part_id')}`),
        () => edit(`update stock set updated_at = updated_at - interval '1 hour' where ${some('part_id')}`),
        () => edit(`update stock set quantity = 0, expected_date = '2031-03-01' where ${some('part_id')}`),
        () => edit(`update parts set active = not active where ${some()}`),
        () => edit(`update parts set manufacturer_id = ${otherMaker()} where ${some()}`),
        () => edit(`update models set manufacturer_id = ${otherMaker()}, name = 'MX ' || id where ${some()}`),
        () => edit(`update manufacturers set sector = '${random.pick(['coffee', 'bakery'])}' where ${some()}`),
        () => edit('update manuals set active = not active'),
        () => edit(`insert into manual_models select m.id, d.id from manuals m, models d where ${some('d.id')}`),
        () =>
            edit(
                `insert into part_replacements select id, 'AB-105' from parts where ${some()} and part_number <> 'AB-105'`
            ),
        () => edit(`insert into synonyms (terms) values ('{widget,${random.pick(['gizmo', 'pump'])}}')`),
        () => edit(`delete from ${random.pick(['parts', 'models', 'synonyms'])} where ${some()}`),
        () =>
            edit(`delete from ${random.pick(['stock', 'part_models', 'part_replacements'])} where ${some('part_id')}`),
        () => edit(`update catalogue_changes set logged_at = '2001-01-01'`).then(() => trimChangeLog(server.db))
    ];
}

async function expectSameAnswers({ db }: FollowedCopy) {
    const answerTo = async (path: string, query: object) =>
        (await server.guest.get(path).query(query).expect(200)).body;
    for (const q of QUERIES) expect(await answerTo('/search', { q })).toEqual(await findParts(db, { q }));
    expect(await answerTo('/search', { q: 'ab', inStock: true })).toEqual(
        await findParts(db, { q: 'ab', inStock: true })
    );
    expect(await answerTo('/search/names', { q: 'mx' })).toEqual(await findNames(db, 'mx'));
    expect(await answerTo('/parts', { barcode: BARCODES[0] })).toEqual(await findByCode(db, BARCODES[0]));
}

beforeAll(async () => {
    for (const name of MAKERS) await seedManufacturer(server.db, name);
    await seedManual(server.runtime, { title: 'Service manual', models: ['MX 1'] });
});

test.each(range(1, runsOutOf(3) + 1))(
    'after random changes and cut connections, every copy equals the database (seed %i)',
    async (seed) => {
        const random = new SeededRandom(seed);
        const changes = changesBy(random);
        const link = await startFaultyLink(server.url);
        const { token } = await server.account();
        const chosen = [(await seedManufacturer(server.db, random.pick(MAKERS))).id];
        const [whole, partial, seldom] = [
            await followedCopy(link.url, token),
            await followedCopy(link.url, token, chosen),
            await followedCopy(link.url, token)
        ];
        const unlessCut = (error: Error) => expect(error.message).toMatch(/fetch failed|terminated/);

        for (const round of range(1, ROUNDS + 1)) {
            const changing = times(4, () =>
                random
                    .pick(changes)()
                    .catch(({ code }) => expect(EXPECTED_REFUSALS).toContain(code))
            );
            const following = [whole, partial].map((copy) =>
                (random.chance(0.3) ? copy.fetchPage() : copy.step()).catch(unlessCut)
            );
            const cutting = random.chance(0.5) && changing[0].then(link.cut);
            await Promise.all([...changing, ...following, cutting]);

            for (const copy of round % 5 === 0 ? [whole, partial, seldom] : [random.pick([whole, partial])]) {
                while (!(await copy.catchUp().catch(unlessCut)));
                await expectCopyToEqual(server.db, copy);
            }
            if (round % 5 === 0) for (const copy of [whole, seldom]) await expectSameAnswers(copy);
        }
        await link.close();
    }
);
