import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { sql } from 'kysely';
import times from 'lodash/times';

import { withRuntime } from '../../src/cli/lifecycle';
import { mediaDirOf } from '../../src/config/paths';
import { readSettings } from '../../src/config/settings';
import { openRuntime, type Runtime } from '../../src/runtime';
import { backUp, restore } from '../../src/services/backup/backup.service';
import { IMPORT_KINDS, type ImportKind } from '../../src/services/import/import.types';
import { isTemporary } from '../../src/services/media/temporaryFiles';
import { runSpares, spawnSpares } from '../support/cli';
import { importLines, plainPicture, writeInput } from '../support/imports';
import { makePdf } from '../support/pdfs';
import { databaseUrl, startPostgresCluster, withClient } from '../support/postgresCluster';
import { createTestDatabase } from '../support/testDatabase';

const ROWS = 20;

let cluster: Awaited<ReturnType<typeof startPostgresCluster>>;
let store: Awaited<ReturnType<typeof createTestDatabase>>;
let runtime: Runtime;

beforeAll(async () => {
    cluster = await startPostgresCluster();
    store = await createTestDatabase(cluster.adminUrl);
    runtime = await openRuntime(readSettings(store.environment));
    await importLines(runtime, 'parts', ['manufacturer,part_number,name', ...times(ROWS, (row) => `N,A${row},Fan`)]);
});

afterAll(async () => {
    await runtime.database.close();
    await store.remove();
    await cluster.stop();
});

test('a suspended stock import holds up the next only for a while, and each says why', async () => {
    const long = writeInput(
        runtime,
        'long.csv',
        ['part_number,quantity', 'A0,', ...times(300_000, () => 'A1,1')].join('\n')
    );
    const short = writeInput(runtime, 'short.csv', 'part_number,quantity\nA1,7');
    const allowing = (seconds: number) => ({ ...store.environment, IMPORT_TIMEOUT_SECONDS: String(seconds) });
    const suspended = spawnSpares(['import', 'stock', long], allowing(20));
    try {
        await once(suspended.stderr, 'readable');
        suspended.kill('SIGSTOP');
        expect(await runSpares(['import', 'stock', short], allowing(1))).toMatchObject({
            exitCode: 1,
            stderr: expect.stringMatching(`Timed out .* process ${suspended.pid} `)
        });
        expect(await runSpares(['import', 'stock', short], allowing(60))).toMatchObject({ exitCode: 0 });
        suspended.kill('SIGCONT');
        expect(await text(suspended.stderr)).toContain('suspended for 20 seconds');
        expect(await runtime.database.system.selectFrom('stock').select('quantity').execute()).toEqual([
            { quantity: 7 }
        ]);
    } finally {
        suspended.kill('SIGKILL');
    }
}, 120_000);

let made = 0;
const newPicture = async (name = `${made}.png`) => writeInput(runtime, name, await plainPicture(++made, 1));
const newPdf = async () => writeInput(runtime, `${++made}.pdf`, await makePdf([`Fault E${made}`]));

async function newFrames(folder: string) {
    for (let frame = 1; frame <= 24; frame++) await newPicture(`${folder}/${frame}.png`);
    return folder;
}

/** For each kind, a row of a round's file, and where it is stored. Manuals and spins come one to a file. */
const FILES: Record<
    ImportKind,
    [header: string, row: (key: string, round: number, row: number) => unknown, stored: string]
> = {
    manufacturers: [
        'name,logo',
        async (key) => `${key},${await newPicture()}`,
        'manufacturers where logo_url is not null'
    ],
    models: ['manufacturer,model', (key) => `N,${key}`, 'models'],
    parts: ['manufacturer,part_number,name,images', async (key) => `N,${key},Fan,${await newPicture()}`, 'parts'],
    fitment: ['manufacturer,model,part_number', (key) => `N,${key},A1`, 'part_models'],
    stock: [
        'part_number,quantity',
        (_key, round, row) => `A${row},${round}`,
        'stock where quantity = (select max(quantity) from stock)'
    ],
    manuals: ['manufacturer,title,type,file', async (key) => `N,${key},user,${await newPdf()}`, 'manual_pages'],
    spins: ['part_number,folder', async (key, round) => `A${round % ROWS},${await newFrames(key)}`, 'spin_sets'],
    synonyms: ['terms', (key) => `${key}|fan`, 'synonyms']
};

test.each(IMPORT_KINDS)(
    'a backup taken during imports of %s restores whole',
    async (kind) => {
        const [header, rowOf, stored] = FILES[kind];
        const rowsInFile = kind === 'manuals' || kind === 'spins' ? 1 : ROWS;
        let round = 0;
        async function importNext() {
            round++;
            const rows = await Promise.all(times(rowsInFile, (row) => rowOf(`R${round}X${row}`, round, row)));
            expect(await importLines(runtime, kind, [header, ...rows.map(String)])).toMatchObject({ refused: 0 });
        }
        await importNext();
        const { DATABASE_URL, DATA_DIR } = store.environment;
        const folder = path.join(DATA_DIR, `backup-${kind}`);
        let isBackedUp = false;
        async function keepImporting() {
            while (!isBackedUp) await importNext();
        }
        const backup = backUp({ databaseUrl: DATABASE_URL, mediaDir: mediaDirOf(DATA_DIR) }, folder);
        await Promise.all([backup.finally(() => (isBackedUp = true)), keepImporting()]);

        await withClient(cluster.adminUrl, (admin) => admin.query(`create database ${kind} owner spares_owner`));
        const spare = {
            DATABASE_URL: databaseUrl(cluster.adminUrl, kind),
            DATA_DIR: path.join(DATA_DIR, `spare-${kind}`)
        };
        await restore({ databaseUrl: spare.DATABASE_URL, mediaDir: mediaDirOf(spare.DATA_DIR) }, folder);
        await withRuntime(async ({ database: { system: db }, publicDir }) => {
            const named = await sql<{ url: string }>`
            select logo_url as url from manufacturers where logo_url is not null
            union select unnest(image_urls) from parts
            union select unnest(array[file_url, cover_url]) from manual_summaries
            union select replace(frame_url_pattern, '{frame}', generate_series(1, frame_count)::text) from spin_sets
        `.execute(db);
            expect(named.rows.filter(({ url }) => !existsSync(url.replace('/files', publicDir)))).toEqual([]);
            expect(readdirSync(publicDir, { recursive: true, encoding: 'utf8' }).filter(isTemporary)).toEqual([]);
            const { rows } = await sql.raw(`select from ${stored}`).execute(db);
            expect(rows.length).toBeGreaterThan(0);
            expect(rows.length % rowsInFile).toBe(0);
        }, readSettings(spare));
    },
    120_000
);
