import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';

import { withRuntime } from '../../src/cli/lifecycle';
import { readSettings } from '../../src/config/settings';
import { countMisses, MAX_KEPT_MISSES, missesAsCsv, trimMisses } from '../../src/services/misses/misses.service';
import { seedPart } from '../support/catalogue';
import { runSpares } from '../support/cli';
import { eventually } from '../support/eventually';
import { seedManual } from '../support/manuals';
import { serverForFile } from '../support/serverForFile';
import { createTestDatabase } from '../support/testDatabase';

const server = serverForFile();
const ask = (path: string, query: object) => server.guest.get(path).query(query).expect(200);
const report = (...items: object[]) => server.guest.post('/misses').send({ items });
const rowsOf = (csv: string) => parse(csv, { from: 2 }).map((row) => row.slice(0, 3).join(' | '));
const counted = async () => rowsOf(await missesAsCsv(server.db));

beforeEach(() => server.db.deleteFrom('misses').execute());

test('only settled searches, codes and plates that found nothing are counted', async () => {
    const { manufacturerId } = await seedPart(server.db, { partNumber: 'AB-1234', quantity: 0, fits: ['Ecomax 500'] });
    await seedManual(server.runtime, { title: 'Service', pages: ['Error E42 means that the drain is blocked.'] });
    const inOneBox = (q: string) =>
        Promise.all(['/search', '/search/names', '/manual-pages'].map((path) => ask(path, { q })));

    for (const q of ['fl', 'flux', 'flux cap', 'flux capacitor', 'gasket', 'E42', 'Flux Capacitor']) await inOneBox(q);
    await ask('/search', { q: 'door', inStock: true });
    await ask('/parts', { barcode: '5012345678900' });
    await inOneBox('5012345678900');
    await ask(`/manufacturers/${manufacturerId}/models`, { q: 'ZZ 900' });

    const expected = [
        /^flux capacitor \| search \| 2$/i,
        /^5012345678900 \| code \| 1$/,
        /^Norvale ZZ 900 \| plate \| 1$/
    ];
    await eventually(
        async () => expect(await counted()).toEqual(expected.map((row) => expect.stringMatching(row))),
        10_000
    );
});

test("a phone's misses are counted, and none becomes a formula", async () => {
    const texts = ['=1+1', '@SUM(A1)', '-2+3', 'a;=1', 'Model X\nSerial "1"', 'a;=1'];
    await report(...texts.map((text) => ({ kind: 'plate', text }))).expect(204);
    const rows = await counted();
    expect(rows[0]).toBe('a;=1 | plate | 2');
    expect(rows.slice(1).sort()).toEqual(
        ["'-2+3", "'=1+1", "'@SUM(A1)", 'Model X Serial "1"'].map((text) => `${text} | plate | 1`)
    );
    expect(await missesAsCsv(server.db)).toContain('\n"a;=1",');

    await report({ kind: 'search', text: 'x'.repeat(201) }).expect(400);
    await report({ kind: 'other', text: 'pump' }).expect(400);
});

test('old misses go, and the rarest when there are too many', async () => {
    await sql`
        insert into misses (kind, text, times, last_seen)
        select 'search', 'common ' || n, 2, current_date from generate_series(1, ${MAX_KEPT_MISSES}::integer) n
        union all values ('search', 'rare', 1, current_date), ('search', 'old', 99, current_date - 181)`.execute(
        server.db
    );
    await trimMisses(server.db);
    expect(await server.db.selectFrom('misses').select('times').distinct().execute()).toEqual([{ times: 2 }]);
});

test('`spares report misses` prints the CSV alone', async () => {
    const { environment, remove } = await createTestDatabase();
    await withRuntime(
        ({ database }) => countMisses(database.system, [{ kind: 'code', text: 'X9' }]),
        readSettings(environment)
    );
    const { stdout, exitCode } = await runSpares(['report', 'misses'], environment).finally(remove);
    expect([exitCode, stdout.split('\n')[0], rowsOf(stdout)]).toEqual([
        0,
        'text,kind,count,first_seen,last_seen',
        ['X9 | code | 1']
    ]);
});
