import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import range from 'lodash/range';

import { endSnoozes, releaseFromAbsentAgents } from '../../src/services/chat/comebacks.service';
import { seedModel, seedPart } from '../support/catalogue';
import { chatMembers } from '../support/chatMembers';
import { listOf, submitPartId, submitQuote } from '../support/requests';
import { serverForFile } from '../support/serverForFile';
import type { TestAccount } from '../support/testServer';

const server = serverForFile();
const join = chatMembers(server);

beforeEach(() => server.db.deleteFrom('users').execute());

const minutesAgo = (minutes: number) => sql<string>`now() - make_interval(mins => ${minutes})`;
const change = ({ api }: TestAccount, id: string, body: object) => api.patch(`/chat/channels/${id}`).send(body);
const entryOf = async ({ api }: TestAccount, id: string) => (await api.get(`/chat/channels/${id}`).expect(200)).body;
const items = async ({ api }: TestAccount, path: string, query = {}) =>
    (await api.get(path).query(query).expect(200)).body.items;
const names = async (agent: TestAccount, query: object) =>
    (await items(agent, '/chat/channels', query)).map((entry: any) => entry.customer.displayName);

async function writeIn(displayName: string, text = 'Hello', details = {}) {
    const customer = await join('customer', {
        displayName,
        email: `${displayName.toLowerCase()}@example.com`,
        contactEmail: 'c@example.com',
        ...details
    });
    await customer.send({ text });
    return customer;
}

test('a reply answers only what its author had seen, and does not bring back what was resolved', async () => {
    const [agent, ana] = [await join('agent'), await writeIn('Ana')];
    const { message: second } = await ana.send({ text: 'And the fan?' });
    await agent.send({ channelId: ana.id, text: 'Yes', seenSeq: 1 });
    expect((await entryOf(agent, ana.id)).waitingSince).toBe(second.createdAt);

    await change(agent, ana.id, { resolved: true }).expect(200);
    expect((await change(agent, ana.id, { resolved: false })).body.waitingSince).toBe(second.createdAt);
    await change(agent, ana.id, { resolved: true }).expect(200);
    await agent.send({ channelId: ana.id, text: 'Late', seenSeq: 1 });
    expect(await names(agent, { view: 'needs_reply' })).toEqual([]);
});

test('a snooze ends at its time, even for an answered customer, or at their next message', async () => {
    const [agent, ana, ben] = [await join('agent'), await writeIn('Ana'), await writeIn('Ben')];
    await agent.send({ channelId: ana.id, text: 'I will ask the maker' });
    await change(agent, ana.id, { snoozeUntil: '2020-01-01T00:00:00Z' }).expect(400);
    await change(agent, ana.id, { snoozeUntil: '2999-01-01T00:00:00Z' }).expect(200);
    await change(agent, ben.id, { snoozeUntil: 'next_message', ifLastSeq: 0 }).expect(409);
    await change(agent, ben.id, { snoozeUntil: 'next_message' }).expect(200);
    await endSnoozes(server.db);
    expect((await agent.api.get('/chat/counts')).body.needsReply).toBe(0);

    await server.db
        .updateTable('chatChannels')
        .set({ snoozedUntil: minutesAgo(1) })
        .where('id', '=', ana.id)
        .execute();
    await endSnoozes(server.db);
    expect(await items(agent, '/chat/channels', { view: 'needs_reply' })).toMatchObject([
        { id: ana.id, isFollowUp: true }
    ]);
    await ben.send({ text: 'Found the plate' });
    expect(await names(agent, { view: 'snoozed' })).toEqual([]);
});

test('a waiting customer comes back from an absent holder, but not from one who is busy or has just been given them', async () => {
    const [absent, busy] = [await join('agent'), await join('agent')];
    const [ana, ben, cy] = [await writeIn('Ana'), await writeIn('Ben'), await writeIn('Cy')];
    await change(absent, ana.id, { assigneeId: absent.id });
    await busy.send({ channelId: ben.id, text: 'One moment', seenSeq: 0 });
    await server.db
        .updateTable('chatChannels')
        .set({ waitingSince: minutesAgo(20), assignedAt: minutesAgo(20) })
        .execute();
    await change(busy, cy.id, { assigneeId: absent.id });
    await releaseFromAbsentAgents(server.db, 15);
    expect(await names(busy, { holder: 'nobody' })).toEqual(['Ana']);
});

test('an agent who is away holds nothing, is handed nothing and claims nothing by replying', async () => {
    const [agent, colleague, ana] = [await join('agent'), await join('agent'), await writeIn('Ana')];
    await change(agent, ana.id, { assigneeId: agent.id, resolved: true }).expect(200);
    await agent.api.put('/chat/presence').send({ isAway: true }).expect(204);
    await change(colleague, ana.id, { assigneeId: agent.id }).expect(409);
    await agent.send({ channelId: ana.id, text: 'Queued before I left' });
    expect((await entryOf(agent, ana.id)).assignee).toBeNull();
});

test('labels are shared whatever their case, and are limited', async () => {
    const [agent, ana, ben] = [await join('agent'), await writeIn('Ana'), await writeIn('Ben')];
    await change(agent, ana.id, { addLabel: 'Warranty' }).expect(200);
    expect((await change(agent, ben.id, { addLabel: ' warranty' })).body.labels).toEqual(['Warranty']);
    await change(agent, ana.id, { removeLabel: 'Warranty' }).expect(200);
    expect([await names(agent, { label: 'Warranty' }), await names(agent, { q: 'warr' })]).toEqual([['Ben'], ['Ben']]);
    for (const n of range(9)) await change(agent, ben.id, { addLabel: `Label ${n}` }).expect(200);
    await change(agent, ben.id, { addLabel: 'One too many' }).expect(422);
});

test('inbox search finds cards, notes, loose numbers and words in any order', async () => {
    const agent = await join('agent');
    const ana = await writeIn('Ana', 'The door gasket, 40.00.091P, has split', { phone: '+44 20 7946 0018' });
    const ben = await writeIn('Ben', 'Ring me on 0161 496 0123. Уплотнитель');
    await ben.send({ partId: (await seedPart(server.db, { partNumber: 'XY-7788', name: 'Fan motor' })).id });
    await ben.send({ modelId: (await seedModel(server.db, 'Norvale', 'CX 61')).id, serial: 'E61-0042' });
    await agent.api.post(`/chat/channels/${ana.id}/notes`).send({ text: 'Credit is on hold' }).expect(201);

    const expected = {
        Ana: ['gasket door', '4000091p', '40 00 091', 'hold credit', '020 7946 0018', '02079460018', 'ana split'],
        Ben: [
            'xy7788',
            'XY 7788',
            '7788',
            'motor fan',
            'cx61',
            'cx 61',
            'norvale',
            'e610042',
            '+44 161 496 0123',
            'уплотнитель'
        ],
        nobody: ['gasket motor', 'zz 7788', '\u{1f9ca}']
    };
    for (const [name, queries] of Object.entries(expected)) {
        for (const q of queries) expect([q, (await names(agent, { q })).join() || 'nobody']).toEqual([q, name]);
    }
    expect(await items(agent, '/chat/channels', { q: 'credit' })).toMatchObject([
        { preview: { text: 'Credit is on hold', isNote: true } }
    ]);
});

test('the team can write first, but only to a customer, and an empty conversation is not listed', async () => {
    const [agent, ana] = [await join('agent'), await join('customer', { displayName: 'Ana' })];
    await agent.api.put(`/chat/channels/${agent.id}`).expect(404);
    await agent.api.put(`/chat/channels/${ana.id}`).expect(200);
    expect(await names(agent, {})).toEqual([]);
    await agent.send({ channelId: ana.id, text: 'About your request' });
    expect(await names(agent, {})).toEqual(['Ana']);
});

test('a withdrawal and its write that race agree on whether it arrived', async () => {
    const ana = await writeIn('Ana');
    const withdraw = async (key: string) =>
        (await ana.api.post('/withdrawals').send({ key }).expect(200)).body.hadArrived;
    for (const n of range(10)) {
        const [id, key] = [randomUUID(), randomUUID()];
        if (n === 0) await Promise.all([withdraw(id), withdraw(key)]);
        const [messageArrived, listArrived, sent, made] = await Promise.all([
            withdraw(id),
            withdraw(key),
            ana.send({ id, text: 'Maybe' }),
            ana.api.post('/lists').set('Idempotency-Key', key).send({ name: key })
        ]);
        expect([messageArrived, listArrived]).toEqual(['message' in sent, made.ok]);
        expect([await withdraw(id), await withdraw(key)]).toEqual([messageArrived, listArrived]);
    }
});

test('a quote is the lines given, even of a full list with every note, and bad lines are refused', async () => {
    const { api } = await server.account();
    const { manufacturerId } = await seedPart(server.db, { partNumber: 'Q-0' });
    const rows = range(1, 1001).map((n) => ({ manufacturerId, partNumber: `Q-${n}`, name: 'Seal' }));
    const parts = await server.db.insertInto('parts').values(rows).returning('id').execute();
    const lines = parts.map(({ id }) => ({ partId: id, quantity: 999, note: '封'.repeat(200) })).reverse();
    const quote = (body: object) => api.post('/quote-requests').send(body);
    expect((await quote({ lines }).expect(201)).body.snapshot).toMatchObject(lines);

    await quote({}).expect(400);
    await quote({ lines: [] }).expect(422);
    await quote({ lines: [lines[0], lines[0]] }).expect(400);
    await quote({ lines: [{ partId: '987654321', quantity: 1 }] }).expect(422);
});

test('the queue is searched by reference, customer and part, and a guess is hidden from the customer', async () => {
    const agent = await server.account('agent');
    const [ana, ben] = [await server.account('customer', { companyName: 'Coldline' }), await server.account()];
    const [hinge, latch] = [
        await seedPart(server.db, { partNumber: 'HN-2040' }),
        await seedPart(server.db, { partNumber: 'LT-9090' })
    ];
    const quote = await submitQuote(ana, (await listOf(ana, [hinge.id])).id);
    const partId = await submitPartId(ben);
    await agent.api
        .patch(`/part-id-requests/${partId.id}`)
        .send({ status: 'in_progress', identifiedPartId: latch.id })
        .expect(200);

    const found = async (q: string, path = '/request-queue', who = agent) =>
        (await items(who, path, { q })).map(({ ref }: any) => ref);
    for (const q of [quote.ref.replace('-', ' '), 'hn2040 coldline']) expect(await found(q)).toEqual([quote.ref]);
    for (const q of ['spring latch', 'lt 9090']) expect(await found(q, '/part-id-requests')).toEqual([partId.ref]);
    expect([await found('%'), await found('lt9090', '/part-id-requests', ben)]).toEqual([[], []]);
    expect(await items(ben, '/part-id-requests')).toMatchObject([
        { identifiedPartId: null, identifiedPart: null, assignee: null }
    ]);
});

test('only an agent may have no company, and a phone number may have an extension', async () => {
    const [agent, ana] = [await server.account('agent'), await server.account()];
    await agent.api.patch('/account').send({ companyName: '' }).expect(200);
    await ana.api.patch('/account').send({ companyName: ' ' }).expect(400);
    for (const end of ['x204', ' ext. 204', ', Ext 2', ' (extension 31)']) {
        await ana.api
            .patch('/account')
            .send({ phone: `020 7946 0018${end}` })
            .expect(200);
    }
    for (const phone of ['ext 204', '020 7946 0018 ext']) await ana.api.patch('/account').send({ phone }).expect(400);
});
