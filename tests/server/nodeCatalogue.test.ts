import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { openSqlite } from '../../src/database/sqlite';
import { startServer } from '../../src/server';
import { seedPart } from '../support/catalogue';
import { eventually } from '../support/eventually';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile({ LOG_LEVEL: 'silent' });
const copyFile = (slot = 1) => path.join(server.environment.DATA_DIR, 'catalogue', `${slot}.sqlite`);
const found = async (q: string) => (await server.guest.get('/search').query({ q }).expect(200)).body.items;

async function inCopy(statement: string, slot?: number) {
    const file = openSqlite(copyFile(slot));
    return file.query(statement, []).finally(file.close);
}

/** Holds the file's write lock, so that the node cannot apply the feed. */
async function whileCopyIsStuck(work: () => Promise<void>) {
    const file = openSqlite(copyFile());
    await file.query('begin immediate', []);
    await work().finally(() => file.query('rollback', []).then(file.close));
}

beforeAll(() => seedPart(server.db, { partNumber: 'AB-1234' }));

test('a second node in the same folder keeps its own copy, which follows edits unasked', async () => {
    const second = await startServer(server.runtime);
    await seedPart(server.db, { partNumber: 'TWO-2' });
    await eventually(async () => expect(await inCopy(`select 1 from parts where number = 'TWO-2'`, 2)).toHaveLength(1));
    await second.stop();
});

test('while the copy is behind, answers still carry the present stock', async () => {
    const { id } = await seedPart(server.db, { partNumber: 'LAG-1', quantity: 60, fits: ['Lagger'] });
    const [model] = (await server.guest.get(`/parts/${id}`)).body.models;
    await server.guest.get(`/models/${model.id}`).expect(200);

    await whileCopyIsStuck(async () => {
        await server.db.updateTable('stock').set({ quantity: 2 }).where('partId', '=', id).execute();
        await server.db.updateTable('parts').set({ name: 'Renamed', active: false }).where('id', '=', id).execute();
        const expected = [{ name: 'Door gasket', active: false, stock: { quantity: 2, state: 'low' } }];
        expect(await found('LAG-1')).toMatchObject(expected);
        expect((await server.guest.get(`/models/${model.id}`)).body.parts).toMatchObject(expected);
    });
    await eventually(async () => expect(await found('LAG-1')).toMatchObject([{ name: 'Renamed' }]));
});

test('a change of stock alone shows at once, also in a search for what is in stock', async () => {
    const { id } = await seedPart(server.db, { partNumber: 'RESTOCK-7', quantity: 0 });
    const restock = (quantity: number) =>
        server.db.updateTable('stock').set({ quantity }).where('partId', '=', id).execute();
    await found('RESTOCK-7');

    await restock(9);
    const { body } = await server.guest.get('/search').query({ q: 'RESTOCK-7', inStock: true });
    expect(body.items).toMatchObject([{ stock: { quantity: 9 } }]);
    await whileCopyIsStuck(async () => {
        await restock(3);
        expect(await found('RESTOCK-7')).toMatchObject([{ stock: { quantity: 3 } }]);
    });
    await eventually(async () =>
        expect(await inCopy(`select quantity from stock where part_id = ${id}`)).toEqual([{ quantity: 3 }])
    );
});

test('phones share a page of the feed until the catalogue changes', async () => {
    const pageFor = async () => (await (await server.account()).api.get('/catalogue/feed').expect(200)).body;
    const first = await pageFor();
    expect(await pageFor()).toEqual(first);
    await seedPart(server.db, { partNumber: 'NEW-77' });
    expect((await pageFor()).parts).toHaveLength(first.parts.length + 1);
});

test('a restart keeps the copy, and the node is healthy only once it has caught up', async () => {
    await server.stop();
    await inCopy('create table kept (id)');
    await seedPart(server.db, { partNumber: 'LATE-1' });

    await whileCopyIsStuck(async () => {
        await server.resume();
        expect((await server.guest.get('/health').expect(503)).body.error.code).toBe('starting');
        await server.guest.get('/manuals').expect(200);
    });
    await eventually(() => server.guest.get('/health').expect(204));
    expect(await found('LATE-1')).toHaveLength(1);
    expect(await inCopy('select * from kept')).toEqual([]);
});

test.each([
    ['lost', async () => rmSync(path.dirname(copyFile()), { recursive: true })],
    ['of another version', () => inCopy('pragma user_version = 9999')],
    [
        'damaged',
        async () => {
            for (const ending of ['', '-wal', '-shm']) rmSync(copyFile() + ending, { force: true });
            writeFileSync(copyFile(), 'not a database'.repeat(1000));
        }
    ]
])('a copy that is %s is rebuilt', async (_, spoil) => {
    await server.stop();
    await spoil();
    await server.resume();
    await eventually(async () => expect(await found('ab1234')).toHaveLength(1));
});

test('a copy that is lost while the node runs is rebuilt', async () => {
    rmSync(copyFile());
    await seedPart(server.db, { partNumber: 'BACK-1' });
    await eventually(async () => expect(await found('BACK-1')).toHaveLength(1));
    expect(await inCopy(`select 1 from parts where number = 'AB-1234'`)).toHaveLength(1);
});
