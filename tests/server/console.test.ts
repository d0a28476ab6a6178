import { symlinkSync } from 'node:fs';

import { sql } from 'kysely';
import supertest from 'supertest';

import { startConsole } from '../../src/console/console.server';
import type { RunningServer } from '../../src/server';
import { dropFolderOf } from '../../src/services/editor/dropFolder';
import { postgresEditor } from '../../src/services/editor/editorSql';
import { seedPart } from '../support/catalogue';
import { eventually } from '../support/eventually';
import { plainPicture, writeFrames, writeInput } from '../support/imports';
import { makePdf } from '../support/pdfs';
import { serverForFile } from '../support/serverForFile';

let adminConsole: RunningServer;
afterAll(() => adminConsole.stop());
const server = serverForFile();
beforeAll(async () => void (adminConsole = await startConsole(server.runtime)));

const onPostgres = process.env.TEST_POSTGRES_URL ? test : test.skip;

async function ask(request: object) {
    const [error, rows] = (await supertest(adminConsole.url).post('query').send(request)).body;
    if (error) throw new Error(error.message);
    return rows;
}

const edit = (text: string, ...parameters: unknown[]) => ask({ procedure: 'query', query: { sql: text, parameters } });
const shown = async (route: string) => (await server.guest.get(route)).body;

test('it listens on loopback and answers only with its token', async () => {
    const { origin, hostname, pathname } = new URL(adminConsole.url);
    const request = { procedure: 'query', query: { sql: 'select 1 as one' } };
    expect(hostname).toBe('127.0.0.1');
    for (const prefix of ['/', `/${'0'.repeat(pathname.length - 2)}/`]) {
        await supertest(origin).get(prefix).expect(403);
        await supertest(origin).post(`${prefix}query`).send(request).expect(403);
    }
    expect(await ask(request)).toEqual([{ one: 1 }]);
});

test('an edited part, stock figure and model show in the API at once', async () => {
    const { id, manufacturerId } = await seedPart(server.db, { partNumber: 'AB-1' });
    await edit(`update parts set name = 'Drain pump', barcodes = $2 where id = $1`, id, ['5012345678900']);
    await edit('update stock set quantity = 2 where part_id = $1', id);
    const [model] = await edit(
        `insert into models (manufacturer_id, name) values ($1, 'M1') returning id`,
        manufacturerId
    );
    await edit('insert into part_models (model_id, part_id) values ($1, $2)', model.id, id);

    expect((await shown('/search?q=drain')).items).toMatchObject([{ id, stock: { state: 'low' } }]);
    expect((await shown('/parts?barcode=5012345678900')).items).toMatchObject([{ id }]);
    expect((await shown(`/manufacturers/${manufacturerId}/models`)).items).toMatchObject([
        { name: 'M1', partCount: 1 }
    ]);
});

test('nonsense is refused, and a save of several rows is all or nothing', async () => {
    const { id } = await seedPart(server.db, { partNumber: 'AB-2' });
    const { api } = await server.account();
    const list = await api.post('/lists').send({ name: 'Van 1' });
    await api.post(`/lists/${list.body.id}/items`).send({ partId: id });

    await expect(edit('delete from parts where id = $1', id)).rejects.toThrow('list_items');
    await expect(edit(`update parts set barcodes = '{null}'`)).rejects.toThrow('lists_have_no_gaps');
    await expect(edit('update models set part_count = 9')).rejects.toThrow('permission denied');
    const queries = [{ sql: `update parts set name = 'Renamed'` }, { sql: 'update stock set quantity = -1' }];
    await expect(ask({ procedure: 'transaction', queries })).rejects.toThrow('quantity');
    expect((await shown(`/parts/${id}`)).name).toBe('Door gasket');
});

test('the editor has rights on the catalogue’s tables and no others', async () => {
    await expect(edit('select * from users')).rejects.toThrow('permission denied');
    const tables = await edit(`
        select relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'v')
            and (has_any_column_privilege(oid, 'select, insert, update') or has_table_privilege(oid, 'delete, truncate'))
        order by relname`);
    expect(tables.map(({ relname }: any) => relname).join(' ')).toBe(
        'diagram_marks diagram_rows diagrams manual_models manual_readings manuals manufacturers models part_models part_replacements parts spin_sets stock synonyms'
    );
    const privileged = await edit(`
        select proname from pg_proc where prosecdef and pronamespace = 'public'::regnamespace
            and (has_function_privilege(oid, 'execute') or not 'search_path=public, pg_temp' = any(proconfig))`);
    expect(privileged).toEqual([]);
});

test('what a statement sets does not reach the server’s own queries', async () => {
    await edit(`set search_path = pg_catalog; set time zone 'Asia/Tokyo'; set role catalogue_editor`);
    const { rows } = await sql`select current_setting('timezone') as zone, count(*) >= 0 as reads from users`.execute(
        server.db
    );
    expect(rows).toEqual([{ zone: 'UTC', reads: true }]);
});

onPostgres('its SQL cannot become another role, and it refuses a login that reads customers’ data', async () => {
    await expect(edit('reset role; select * from users')).rejects.toThrow('permission denied');
    await expect(edit('set role spares_app')).rejects.toThrow('permission denied');
    await expect(postgresEditor(server.environment.DATABASE_URL)).rejects.toThrow("can read customers' data");
});

describe('the drop folder', () => {
    async function drop(id: string, column: string, name: string) {
        await edit(`update parts set ${column} = $2 where id = $1`, id, name);
        return eventually(async () => {
            const [row] = await edit('select * from parts where id = $1', id);
            expect(row[column]).toBeNull();
            return row;
        });
    }

    test('a row that names a picture, logo, frame folder or PDF has it ingested', async () => {
        const { id, manufacturerId } = await seedPart(server.db, { partNumber: 'AB-3' });
        writeInput(server.runtime, 'media/drop/a.png', await plainPicture(50));
        writeInput(server.runtime, 'media/drop/b.png', await plainPicture(51));
        writeInput(server.runtime, 'media/drop/oven.pdf', await makePdf(['Error E42']));
        await writeFrames(server.runtime, 'media/drop/turn', 24);
        await edit(`update manufacturers set drop_logo = 'a.png' where id = $1`, manufacturerId);
        await edit(
            `insert into manuals (manufacturer_id, title, type, source_file) values ($1, 'Oven', 'user', 'oven.pdf')`,
            manufacturerId
        );
        await drop(id, 'drop_images', 'a.png | b.png');
        await drop(id, 'drop_spin_folder', 'turn');

        const part = await shown(`/parts/${id}`);
        expect(part).toMatchObject({
            imageUrls: [expect.any(String), expect.any(String)],
            spinSetId: expect.any(String)
        });
        await server.guest.get(part.imageUrls[1]).expect(200);
        await eventually(async () => {
            expect((await shown('/manufacturers')).items).toMatchObject([
                { logoUrl: expect.stringContaining('/files/') }
            ]);
            expect((await shown('/manuals')).items).toMatchObject([{ title: 'Oven', pages: 1 }]);
        });
    });

    test('nothing outside it can be named, and a failure shows on the row until the next try', async () => {
        const { id } = await seedPart(server.db, { partNumber: 'AB-4' });
        const outside = writeInput(server.runtime, 'media/private.png', await plainPicture(52));
        await writeFrames(server.runtime, 'media/drop/linked', 23);
        symlinkSync(outside, `${dropFolderOf(server.runtime.settings)}/linked/24.png`);
        writeInput(server.runtime, 'media/drop/broken.png', 'not a picture');

        for (const name of [outside, '../private.png', 'linked/24.png', 'missing.png']) {
            const row = await drop(id, 'drop_images', name);
            expect(row).toMatchObject({ image_urls: [], drop_problem: `${name} is not in the drop folder.` });
        }
        expect((await drop(id, 'drop_spin_folder', 'linked')).drop_problem).toContain(
            '24.png is not in the drop folder'
        );
        expect((await drop(id, 'drop_images', 'broken.png')).drop_problem).toContain('cannot be read');
        expect((await drop(id, 'drop_images', 'linked/1.png')).drop_problem).toBeNull();
    });
});
