import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { seedPart } from '../support/catalogue';
import { eventually } from '../support/eventually';
import { uploadPhoto, uploadsOnDisk } from '../support/photos';
import { type PushServices, registerPhone, startPushServices } from '../support/pushServices';
import { listOf, PART_ID_DETAILS, submitPartId, submitQuote } from '../support/requests';
import { startTestServer, type TestAccount, type TestServer } from '../support/testServer';

let services: PushServices;
let server: TestServer;
let agent: TestAccount;
let partIds: string[];

beforeAll(async () => {
    services = await startPushServices();
    server = await startTestServer(services.environment);
    agent = await server.account('agent');
    partIds = [];
    for (const partNumber of ['AB-1', 'AB-2', 'AB-3']) partIds.push((await seedPart(server.db, { partNumber })).id);
});
afterAll(async () => {
    await server.close();
    await services.close();
});

const changePartId = (id: string, change: object) => agent.api.patch(`/part-id-requests/${id}`).send(change);

describe('Parts ID', () => {
    test('a request is stored once, with its reference and photos', async () => {
        const customer = await server.account();
        const photoUrls = [await uploadPhoto(customer), await uploadPhoto(customer)];
        const send = () =>
            customer.api
                .post('/part-id-requests')
                .set('Idempotency-Key', 'one')
                .send({ ...PART_ID_DETAILS, photoUrls, status: 'identified', agentNote: 'Free of charge' })
                .expect(201);
        const [{ body }, repeat] = await Promise.all([send(), send()]);

        expect(body).toMatchObject({ ...PART_ID_DETAILS, photoUrls, status: 'submitted', agentNote: null });
        expect(body.ref).toMatch(/^ID-\d{5}$/);
        expect(repeat.body).toEqual(body);
        expect((await customer.api.get('/part-id-requests')).body).toEqual({ items: [body], nextPage: null });
        await customer.api
            .post('/part-id-requests')
            .send({ ...PART_ID_DETAILS, id: body.id })
            .expect(409);
    });

    test.each([
        ['manufacturer', { manufacturer: '  ' }],
        ['description', { description: ' 123456789 ' }],
        ['quantity', { quantity: 0 }],
        ['quantity', { quantity: 100 }],
        ['quantity', { quantity: 1.5 }],
        ['phone', { contactPref: 'phone' }],
        ['phone', { contactPref: 'phone', phone: ' ' }],
        ['phone', { contactPref: 'phone', phone: 'ring me' }],
        ['photoUrls', { photoUrls: Array.from({ length: 4 }, () => `/uploads/${randomUUID()}`) }],
        ['photoUrls.0', { photoUrls: ['https://elsewhere.example/a.jpg'] }]
    ])('a wrong %s is named', async (field, wrong) => {
        const { api } = await server.account();
        const { body } = await api
            .post('/part-id-requests')
            .send({ ...PART_ID_DETAILS, ...wrong })
            .expect(400);
        expect(Object.keys(body.error.fields)).toEqual([field]);
    });

    test("a request cannot carry another's photo", async () => {
        const photoUrls = [await uploadPhoto(await server.account())];
        const { api } = await server.account();
        await api
            .post('/part-id-requests')
            .send({ ...PART_ID_DETAILS, photoUrls })
            .expect(422);
        expect((await api.get('/requests')).body.items).toEqual([]);
    });

    test('the status moves one step at a time, "identified" needs a part, and each move is pushed', async () => {
        const customer = await server.account();
        const token = await registerPhone(customer);
        const { id, ref } = await submitPartId(customer);
        const [identifiedPartId] = partIds;

        for (const status of ['identified', 'not_found', 'closed', 'quoted']) {
            await changePartId(id, { status }).expect(409);
        }
        await changePartId(id, { status: 'in_progress' }).expect(200);
        await changePartId(id, { status: 'in_progress', agentNote: 'It is the older latch' }).expect(200);
        await changePartId(id, { status: 'identified' }).expect(422);
        await changePartId(id, { status: 'identified', identifiedPartId: '999999' }).expect(422);
        await changePartId(id, { status: 'identified', identifiedPartId }).expect(200);
        await changePartId(id, { identifiedPartId: null }).expect(422);
        await changePartId(id, { status: 'in_progress' }).expect(409);
        await changePartId(id, { status: 'closed' }).expect(200);
        await changePartId(id, { status: 'submitted' }).expect(409);

        expect((await customer.api.get(`/part-id-requests/${id}`)).body).toMatchObject({
            status: 'closed',
            agentNote: 'It is the older latch',
            identifiedPart: { id: identifiedPartId, partNumber: 'AB-1', stock: { state: 'in_stock' } }
        });
        const news = ['We are working on it.', 'We have identified your part.', 'This request is now closed.'];
        const push = { title: `Parts ID request ${ref}`, body: JSON.stringify({ link: `requests/${id}` }) };
        await eventually(() =>
            expect(services.fcm.sentTo(token)).toMatchObject(news.map((message) => ({ data: { ...push, message } })))
        );
    });

    test('of two agents who answer at once, one is told that the request has moved on', async () => {
        const { id } = await submitPartId(await server.account());
        await changePartId(id, { status: 'in_progress', identifiedPartId: partIds[0] }).expect(200);
        const answers = await Promise.all(['identified', 'not_found'].map((status) => changePartId(id, { status })));
        expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test('a part that was not found is not linked', async () => {
        const { id } = await submitPartId(await server.account());
        await changePartId(id, { status: 'in_progress', identifiedPartId: partIds[0] }).expect(200);
        await changePartId(id, { status: 'not_found', identifiedPartId: partIds[1] }).expect(422);
        expect((await changePartId(id, { status: 'not_found' })).body.identifiedPart).toBeNull();
    });
});

describe('a quote', () => {
    test('keeps its snapshot through edits and the deletion of its list', async () => {
        const customer = await server.account();
        const list = await listOf(customer, partIds);
        await customer.api
            .patch(`/lists/${list.id}/items/${list.items[1].id}`)
            .send({ quantity: 4, note: 'Left door' })
            .expect(200);
        const { id } = await submitQuote(customer, list.id);
        await customer.api.delete(`/lists/${list.id}`).expect(204);

        expect((await customer.api.get(`/quote-requests/${id}`)).body).toMatchObject({
            ref: expect.stringMatching(/^QR-\d{5}$/),
            status: 'submitted',
            listName: 'Van 1',
            snapshot: [
                { partId: partIds[0], partNumber: 'AB-1', quantity: 1, note: '' },
                { partId: partIds[1], partNumber: 'AB-2', quantity: 4, note: 'Left door' },
                { partId: partIds[2], partNumber: 'AB-3', quantity: 1, note: '' }
            ]
        });
    });

    test("needs a list that has parts and is the caller's", async () => {
        const customer = await server.account();
        const { id: listId } = await listOf(customer, []);
        await customer.api.post('/quote-requests').send({ listId }).expect(422);
        await (await server.account()).api.post('/quote-requests').send({ listId }).expect(404);
    });

    test('is taken once in 60 seconds, even from simultaneous taps', async () => {
        const customer = await server.account();
        const { id: listId } = await listOf(customer, partIds);
        const tap = async () => (await customer.api.post('/quote-requests').send({ listId })).status;
        const age = (seconds: number) =>
            sql`update requests set created_at = now() - make_interval(secs => ${seconds}) where list_id = ${listId}`.execute(
                server.db
            );

        expect((await Promise.all([tap(), tap(), tap(), tap()])).sort()).toEqual([201, 409, 409, 409]);
        await age(40);
        expect(await tap()).toBe(409);
        await age(61);
        expect(await tap()).toBe(201);
    });

    test('follows its own path, and is not a Parts ID request', async () => {
        const customer = await server.account();
        const { id } = await submitQuote(customer, (await listOf(customer, partIds)).id);
        const move = (status: string) => agent.api.patch(`/quote-requests/${id}`).send({ status });
        await move('quoted').expect(409);
        await move('in_progress').expect(200);
        await move('identified').expect(409);
        await move('quoted').expect(200);
        await move('closed').expect(200);
        await agent.api.get(`/part-id-requests/${id}`).expect(404);
        await changePartId(id, { agentNote: 'Wrong kind' }).expect(404);
    });
});

test('a customer sees only their own requests and changes none, by HTTP or SQL', async () => {
    const [owner, other] = [await server.account(), await server.account()];
    const { id } = await submitPartId(owner);
    await other.api.get(`/requests/${id}`).expect(404);
    for (const path of ['/requests', '/part-id-requests']) expect((await other.api.get(path)).body.items).toEqual([]);
    await owner.api.patch(`/part-id-requests/${id}`).send({ status: 'in_progress' }).expect(403);
    await owner.api.get('/request-queue').expect(403);

    const { asCaller } = server.runtime.database;
    expect(await asCaller(other.user.id, (db) => db.selectFrom('requests').select('id').execute())).toEqual([]);
    const closed = await asCaller(owner.user.id, (db) =>
        db.updateTable('requests').set({ status: 'closed' }).returning('id').execute()
    );
    expect(closed).toEqual([]);
});

test("agents see only the reference, closed, of a deleted account's requests", async () => {
    const customer = await server.account();
    const photoUrls = [await uploadPhoto(customer)];
    const partId = await submitPartId(customer, { photoUrls, contactPref: 'phone', phone: '020 7946 0018' });
    const quote = await submitQuote(customer, (await listOf(customer, partIds)).id);
    await changePartId(partId.id, { agentNote: 'Rang the depot' }).expect(200);

    await server.db.deleteFrom('users').where('id', '=', customer.user.id).execute();

    const rows = await server.db.selectFrom('requests').selectAll().where('id', 'in', [partId.id, quote.id]).execute();
    const filled = rows.map((row) =>
        Object.keys(row).filter((column) => String(row[column as keyof typeof row] || '') !== '')
    );
    expect(filled).toEqual(Array(2).fill(['id', 'number', 'kind', 'ref', 'status', 'createdAt', 'updatedAt']));
    for (const { id, ref } of [partId, quote]) {
        expect((await agent.api.get(`/requests/${id}`)).body).toMatchObject({ ref, status: 'closed', customer: null });
    }
    await changePartId(partId.id, { agentNote: 'Too late' }).expect(409);
    await eventually(() => expect(uploadsOnDisk(server)).not.toContain(photoUrls[0]));
});

test('the queue filters by kind and status, and pages in either order', async () => {
    await server.db.deleteFrom('requests').execute();
    const customer = await server.account();
    const partIdRefs: string[] = [];
    for (let count = 0; count < 41; count++) partIdRefs.push((await submitPartId(customer)).ref);
    const quote = await submitQuote(customer, (await listOf(customer, partIds)).id);
    await agent.api.patch(`/quote-requests/${quote.id}`).send({ status: 'in_progress' }).expect(200);
    await server.db.updateTable('requests').set({ status: 'closed' }).where('ref', '=', partIdRefs[0]).execute();

    async function refsOf(query: object, { api } = agent, path = '/request-queue'): Promise<string[]> {
        const { items, nextPage } = (await api.get(path).query(query).expect(200)).body;
        const later = nextPage ? await refsOf({ ...query, page: nextPage }, { ...agent, api }, path) : [];
        return [...items.map(({ ref }: { ref: string }) => ref), ...later];
    }

    expect(await refsOf({ kind: 'part_id', order: 'oldest' })).toEqual(partIdRefs);
    expect(await refsOf({ status: 'open', order: 'oldest' })).toEqual([...partIdRefs.slice(1), quote.ref]);
    expect(await refsOf({ status: 'in_progress' })).toEqual([quote.ref]);
    expect(await refsOf({ kind: 'quote', status: 'closed' })).toEqual([]);
    expect(await refsOf({}, customer, '/requests')).toEqual([quote.ref, ...partIdRefs.toReversed()]);
    expect(await refsOf({}, agent, '/requests')).toEqual([]);
    expect(await refsOf({}, agent, '/quote-requests')).toEqual([quote.ref]);
    await agent.api.get('/request-queue').query({ page: '1; --' }).expect(400);
});
