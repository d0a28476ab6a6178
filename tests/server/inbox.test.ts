import { sql } from 'kysely';
import range from 'lodash/range';

import { inboxEntrySchema } from '../../contract/inbox.contract';
import { seedPart } from '../support/catalogue';
import { chatMembers } from '../support/chatMembers';
import { serverForFile } from '../support/serverForFile';
import type { TestAccount } from '../support/testServer';

const server = serverForFile();
const join = chatMembers(server);

beforeEach(() => server.db.deleteFrom('chatChannels').execute());

async function writeIn(displayName: string, text = 'Hello', details = {}) {
    const customer = await join('customer', { displayName, ...details });
    await customer.send({ text });
    return customer;
}

async function entries({ api }: TestAccount, query: object) {
    return (await api.get('/chat/channels').query(query).expect(200)).body.items;
}

async function names(agent: TestAccount, query: object) {
    return (await entries(agent, query)).map((entry: any) => entry.customer.displayName);
}

const change = ({ api }: TestAccount, id: string, body: object) => api.patch(`/chat/channels/${id}`).send(body);

test('a conversation needs a reply until it gets one, longest wait first', async () => {
    const agent = await join('agent');
    const [ana, ben] = [await writeIn('Ana'), await writeIn('Ben')];
    await ana.send({ text: 'Anyone there?' });
    expect(await names(agent, { view: 'needs_reply' })).toEqual(['Ana', 'Ben']);
    expect(inboxEntrySchema.parse((await entries(agent, {}))[0])).toMatchObject({
        unreadCount: 2,
        preview: { text: 'Anyone there?', fromTeam: false }
    });

    await agent.read({ channelId: ana.id, seq: 2 });
    await agent.api.post(`/chat/channels/${ana.id}/notes`).send({ text: 'Ask the stores' }).expect(201);
    expect(await entries(agent, { view: 'needs_reply' })).toMatchObject([{ unreadCount: 0 }, { id: ben.id }]);

    await agent.send({ channelId: ana.id, text: 'Yes' });
    expect(await names(agent, { view: 'needs_reply' })).toEqual(['Ben']);
    expect(await names(agent, { view: 'mine' })).toEqual(['Ana']);
    expect((await agent.api.get('/chat/counts')).body).toEqual({ needsReply: 1, mine: 1 });
});

test('of two agents who claim at once only one wins, and can hand over only to an agent', async () => {
    const agents = [await join('agent'), await join('agent')];
    const ana = await writeIn('Ana');
    const claims = await Promise.all(
        agents.map((agent) => change(agent, ana.id, { assigneeId: agent.id, ifAssigneeId: null }))
    );
    expect(claims.map(({ status }) => status).sort()).toEqual([200, 409]);

    const [winner, loser] = claims[0].status === 200 ? agents : agents.toReversed();
    await change(winner, ana.id, { assigneeId: ana.id }).expect(422);
    await change(winner, ana.id, { assigneeId: loser.id }).expect(200);
    await winner.send({ channelId: ana.id, text: 'My colleague will help' });
    expect([await names(winner, { view: 'mine' }), await names(loser, { view: 'mine' })]).toEqual([[], ['Ana']]);
});

test('resolving refuses to bury an unseen message, and a new message reopens', async () => {
    const [agent, ana] = [await join('agent'), await writeIn('Ana')];
    await ana.send({ text: 'One more thing' });
    await change(agent, ana.id, { resolved: true, ifLastSeq: 1 }).expect(409);
    const { waitingSince } = (await entries(agent, {}))[0];
    await change(agent, ana.id, { resolved: true, ifLastSeq: 2 }).expect(200);
    expect([await names(agent, { view: 'resolved' }), await names(agent, { view: 'needs_reply' })]).toEqual([
        ['Ana'],
        []
    ]);
    expect((await change(agent, ana.id, { resolved: false })).body).toMatchObject({ resolvedAt: null, waitingSince });

    await change(agent, ana.id, { resolved: true }).expect(200);
    await ana.send({ text: 'It broke again' });
    expect([await names(agent, { view: 'resolved' }), await names(agent, { view: 'needs_reply' })]).toEqual([
        [],
        ['Ana']
    ]);
});

test('search finds customers, text and shared parts, and takes wildcards as text', async () => {
    const agent = await join('agent');
    const ana = await writeIn('Ana Müller', 'The thermostat trips at 50%');
    await ana.send({ text: 'Thanks' });
    const ben = await writeIn('Ben', 'Hello', { companyName: 'Coldline Ltd' });
    await ben.send({ partId: (await seedPart(server.db, { partNumber: 'AB-1234' })).id });

    expect(await names(agent, { q: 'muller' })).toEqual(['Ana Müller']);
    expect(await names(agent, { q: 'COLDLINE' })).toEqual(['Ben']);
    expect(await entries(agent, { q: 'ab1234' })).toMatchObject([{ preview: { text: 'Part AB-1234' } }]);
    expect(await entries(agent, { q: 'thermo' })).toMatchObject([{ preview: { text: 'The thermostat trips at 50%' } }]);
    expect(await names(agent, { q: ' 50%' })).toEqual(['Ana Müller']);
    for (const q of ['%%%', '___', '\\\\\\', "'; --"]) expect(await names(agent, { q })).toEqual([]);
    expect(await names(agent, { q: 'thermo', view: 'resolved' })).toEqual([]);
});

test.each(['all', 'needs_reply'])('paging %s reaches each conversation once, even at equal times', async (view) => {
    const agent = await join('agent');
    for (const n of range(55)) await writeIn(`Customer ${n}`);
    const time = sql<string>`'2027-01-06T08:00:00.123Z'`;
    await server.db.updateTable('chatChannels').set({ lastMessageAt: time, waitingSince: time }).execute();

    const first = (await agent.api.get('/chat/channels').query({ view })).body;
    const second = (await agent.api.get('/chat/channels').query({ view, page: first.nextPage })).body;
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(55);
    expect([second.items.length, second.nextPage]).toEqual([5, null]);
    await agent.api.get('/chat/channels').query({ page: 'next' }).expect(400);
});

test('a note takes no seq, and is added once', async () => {
    const [agent, ana] = [await join('agent', { displayName: 'Priya' }), await writeIn('Ana')];
    const path = `/chat/channels/${ana.id}/notes`;
    const add = () => agent.api.post(path).set('Idempotency-Key', 'n').send({ text: 'VIP' }).expect(201);
    await add();
    await add();
    expect((await agent.api.get(path)).body.items).toMatchObject([{ text: 'VIP', authorName: 'Priya', afterSeq: 1 }]);
    expect((await ana.send({ text: 'Hello?' })).message.seq).toBe(2);
});

test('saved replies are shared by the team', async () => {
    const [author, colleague] = [await join('agent'), await join('agent')];
    const { body } = await author.api.post('/chat/saved-replies').send({ title: 'Serial', text: 'Send the plate' });
    expect((await colleague.api.get('/chat/saved-replies')).body.items).toEqual([body]);
    await colleague.api.delete(`/chat/saved-replies/${body.id}`).expect(204);
    expect((await author.api.get('/chat/saved-replies')).body.items).toEqual([]);
});
