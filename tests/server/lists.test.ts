import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import range from 'lodash/range';

import { type ListItem, MAX_LIST_ITEMS } from '../../contract/lists.contract';
import { seedManufacturer, seedPart } from '../support/catalogue';
import { listOf } from '../support/requests';
import { serverForFile } from '../support/serverForFile';
import type { TestAccount } from '../support/testServer';

const server = serverForFile();
const partIds: string[] = [];
let engineer: TestAccount;

beforeAll(async () => {
    for (const partNumber of ['A', 'B', 'C', 'D']) partIds.push((await seedPart(server.db, { partNumber })).id);
});
beforeEach(async () => void (engineer = await server.account()));

const itemsOf = async (id: string): Promise<ListItem[]> =>
    (await engineer.api.get(`/lists/${id}`).expect(200)).body.items;
const orderOf = async (id: string) =>
    (await itemsOf(id)).map(({ part, position }) => part.partNumber + position).join(' ');

test('a list is made, counted, renamed and deleted', async () => {
    const id = randomUUID();
    await engineer.api.post('/lists').send({ id, name: '  Van 1 ' }).expect(201);
    const added = await engineer.api.post(`/lists/${id}/items`).send({ partId: partIds[0] }).expect(201);
    expect(added.body).toMatchObject({
        quantity: 1,
        note: '',
        part: { partNumber: 'A', stock: { state: 'in_stock' } }
    });
    await engineer.api.patch(`/lists/${id}`).send({ name: 'VAN 1' }).expect(200);
    expect((await engineer.api.get('/lists')).body).toMatchObject({
        items: [{ id, name: 'VAN 1', itemCount: 1 }],
        nextPage: null
    });
    await engineer.api.delete(`/lists/${id}`).expect(204);
    await engineer.api.get(`/lists/${id}`).expect(404);
});

test("names differ in more than case among one user's lists, and only there", async () => {
    await listOf(engineer, [], 'Küche');
    const other = await listOf(engineer, [], 'Van 2');
    const refused = await engineer.api.post('/lists').send({ name: 'KÜCHE' }).expect(409);
    expect(refused.body.error.fields).toEqual({ name: 'You already have a list with that name.' });
    await engineer.api.patch(`/lists/${other.id}`).send({ name: 'küche' }).expect(409);
    await listOf(await server.account(), [], 'Küche');
});

test.each([{ name: '' }, { name: '   ' }, { name: 'x'.repeat(61) }, { name: 'Van', id: 'one' }])(
    'the list %j is refused',
    (body) => engineer.api.post('/lists').send(body).expect(400)
);

test.each([{}, { quantity: 0 }, { quantity: 1000 }, { quantity: 1.5 }, { note: 'x'.repeat(201) }, { position: -1 }])(
    'the item change %j is refused',
    async (body) => {
        const { id, items } = await listOf(engineer, [partIds[0]]);
        await engineer.api.patch(`/lists/${id}/items/${items[0].id}`).send(body).expect(400);
    }
);

test('adding a part again raises its quantity, as far as 999, and a replayed add does not', async () => {
    const { id, items } = await listOf(engineer, [partIds[0]]);
    const add = (key: string) =>
        engineer.api.post(`/lists/${id}/items`).set('Idempotency-Key', key).send({ partId: partIds[0] }).expect(201);
    await Promise.all(['one', 'one', 'two', 'three', 'two'].map(add));
    expect(await itemsOf(id)).toMatchObject([{ id: items[0].id, quantity: 4 }]);

    await engineer.api.patch(`/lists/${id}/items/${items[0].id}`).send({ quantity: 999 }).expect(200);
    expect((await add('four')).body.quantity).toBe(999);
    await engineer.api.post(`/lists/${id}/items`).send({ partId: '999999' }).expect(404);
});

test('positions have no gaps after moves, removals and simultaneous adds', async () => {
    const { id, items } = await listOf(engineer, partIds);
    await engineer.api.patch(`/lists/${id}/items/${items[3].id}`).send({ position: 1 }).expect(200);
    expect(await orderOf(id)).toBe('A0 D1 B2 C3');
    await engineer.api.patch(`/lists/${id}/items/${partIds[0]}`).send({ position: 50 }).expect(200);
    expect(await orderOf(id)).toBe('D0 B1 C2 A3');
    await engineer.api.delete(`/lists/${id}/items/${items[1].id}`).expect(204);
    await engineer.api.delete(`/lists/${id}/items/${items[1].id}`).expect(204);
    expect(await orderOf(id)).toBe('D0 C1 A2');
    await engineer.api.patch(`/lists/${id}/items/${items[1].id}`).send({ quantity: 2 }).expect(404);

    const other = await listOf(engineer, [], 'Van 2');
    await Promise.all(partIds.map((partId) => engineer.api.post(`/lists/${other.id}/items`).send({ partId })));
    expect((await itemsOf(other.id)).map(({ position }) => position)).toEqual([0, 1, 2, 3]);
});

test.each(['customer', 'agent'] as const)("another %s can neither see nor change a user's lists", async (role) => {
    const { id, items } = await listOf(engineer, [partIds[0]]);
    const { api, user } = await server.account(role);
    expect((await api.get('/lists')).body.items).toEqual([]);
    await api.get(`/lists/${id}`).expect(404);
    await api.patch(`/lists/${id}`).send({ name: 'Mine' }).expect(404);
    await api.delete(`/lists/${id}`).expect(404);
    await api.post(`/lists/${id}/items`).send({ partId: partIds[1] }).expect(404);
    await api.patch(`/lists/${id}/items/${items[0].id}`).send({ quantity: 9 }).expect(404);
    await api.delete(`/lists/${id}/items/${items[0].id}`).expect(404);
    await api.post('/lists').send({ id, name: 'Mine' }).expect(409);

    const { asCaller } = server.runtime.database;
    expect(await asCaller(user.id, (db) => db.selectFrom('listItems').selectAll().execute())).toEqual([]);
    const smuggled = { listId: id, partId: partIds[1], position: 1 };
    await expect(asCaller(user.id, (db) => db.insertInto('listItems').values(smuggled).execute())).rejects.toThrow(
        /row-level security/
    );
    expect(await itemsOf(id)).toEqual(items);
});

test('a part that a list holds can be made inactive, and cannot be deleted', async () => {
    const part = await seedPart(server.db, { partNumber: 'OLD-1' });
    const { id } = await listOf(engineer, [part.id]);
    await expect(server.db.deleteFrom('parts').where('id', '=', part.id).execute()).rejects.toThrow(/list_items/);
    await server.db.updateTable('parts').set({ active: false }).where('id', '=', part.id).execute();
    expect(await itemsOf(id)).toMatchObject([{ part: { partNumber: 'OLD-1', active: false } }]);
});

test('paging reaches every list once', async () => {
    const lists = range(201).map((index) => ({ ownerId: engineer.user.id, name: `Site ${index}` }));
    await server.db.insertInto('lists').values(lists).execute();
    const first = (await engineer.api.get('/lists')).body;
    const second = (await engineer.api.get('/lists').query({ page: first.nextPage })).body;
    expect(second.nextPage).toBeNull();
    expect([...first.items, ...second.items].map(({ name }) => name).sort()).toEqual(
        lists.map(({ name }) => name).sort()
    );
});

test('a full list refuses another part, and still takes one more of a part that it holds', async () => {
    const { id } = await listOf(engineer, [partIds[0]]);
    const maker = await seedManufacturer(server.db, 'Bulk');
    await sql`
        with made as (
            insert into parts (manufacturer_id, part_number, name)
            select ${maker.id}, n, 'Screw' from generate_series(1, ${MAX_LIST_ITEMS - 1}::integer) n returning *
        )
        insert into list_items (list_id, part_id, position) select ${id}, id, part_number::integer from made`.execute(
        server.db
    );
    const refused = await engineer.api.post(`/lists/${id}/items`).send({ partId: partIds[1] }).expect(409);
    expect(refused.body.error.code).toBe('list_full');
    await engineer.api.post(`/lists/${id}/items`).send({ partId: partIds[0] }).expect(201);
    expect(await itemsOf(id)).toHaveLength(MAX_LIST_ITEMS);
});
