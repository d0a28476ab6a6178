import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import range from 'lodash/range';

import { removeAgent } from '../../src/services/accounts/agents.service';
import { startSession } from '../../src/services/accounts/sessions.service';
import { chatMembers } from '../support/chatMembers';
import { connectChat } from '../support/chatSockets';
import { eventually } from '../support/eventually';
import { uploadPhoto } from '../support/photos';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile({ RATE_LIMIT_FACTOR: '1' });
const join = chatMembers(server);

async function conversationWithStranger() {
    const [owner, stranger, agent] = [await join(), await join(), await join('agent')];
    const channelId = owner.id;
    const { message } = await owner.send({ text: 'Private' });
    await agent.send({ channelId, text: 'Reply' });
    await agent.api.post(`/chat/channels/${channelId}/notes`).send({ text: 'Late payer' }).expect(201);
    return { owner, stranger, agent, channelId, message };
}

test.each([undefined, 'wrong', { token: 1 }])('the handshake refuses the token %p', async (token) => {
    await expect(connectChat(server.url, token)).rejects.toMatchObject({ data: { status: 401, code: 'signed_out' } });
});

test("by socket, a customer cannot hear, mark or write another's conversation", async () => {
    const { owner, stranger, agent, channelId, message } = await conversationWithStranger();
    expect((await stranger.send({ channelId, text: 'Hello' })).error.status).toBe(404);
    expect((await stranger.read({ channelId, seq: 2 })).error.status).toBe(404);
    expect((await stranger.socket.emitWithAck('typing', { channelId })).error.status).toBe(404);
    const sameId = await stranger.send({ id: message.id, text: 'Mine' });
    expect(sameId).toEqual({ error: expect.objectContaining({ code: 'id_taken' }) });

    await agent.socket.emitWithAck('typing', { channelId });
    await agent.read({ channelId, seq: 1 });
    await eventually(() => expect(owner.heard('typing')).toMatchObject([{ userId: agent.id }]));
    await eventually(() => expect(owner.heard('message:status')).toHaveLength(1));
    await eventually(() => expect(agent.heard('inbox:changed')).toContainEqual({ channelId }));
    // An answered event proves that nothing earlier is still on its way.
    await Promise.all([stranger.read({ seq: 0 }), owner.read({ seq: 0 })]);
    expect(stranger.events).toEqual([]);
    expect(owner.heard('inbox:changed')).toEqual([]);
    expect(JSON.stringify(owner.events)).not.toContain('Late payer');
});

test("by HTTP, a customer cannot read another's conversation, nor the notes on their own", async () => {
    const { owner, stranger, channelId } = await conversationWithStranger();
    await stranger.api.get('/chat/messages').query({ channelId }).expect(404);
    expect((await stranger.api.get('/chat/messages')).body.items).toEqual([]);
    await server.guest.get('/chat/messages').query({ channelId }).expect(401);
    for (const path of ['channels', `channels/${channelId}`, `channels/${channelId}/notes`, 'saved-replies']) {
        await owner.api.get(`/chat/${path}`).expect(403);
    }
    await owner.api.patch(`/chat/channels/${channelId}`).send({ resolved: true }).expect(403);
    expect((await owner.api.get('/chat/messages')).body.items).toMatchObject([{ seq: 1 }, { seq: 2 }]);
});

test("by SQL, a customer cannot read, mark or write another's conversation", async () => {
    const { owner, stranger, channelId } = await conversationWithStranger();
    const run = (callerId: string, statement: string) =>
        server.runtime.database.asCaller(callerId, async (db) => (await sql.raw(statement).execute(db)).rows);

    for (const source of ['chat_messages', 'chat_channels', 'chat_notes', "search_chats('private')"]) {
        expect(await run(stranger.id, `select * from ${source}`)).toEqual([]);
    }
    expect(await run(owner.id, 'select * from chat_messages')).toHaveLength(2);
    expect(await run(owner.id, 'select * from chat_notes')).toEqual([]);
    expect(await run(owner.id, 'update chat_channels set resolved_at = now() returning id')).toEqual([]);
    await expect(run(stranger.id, `select mark_chat_read('${channelId}', 2)`)).rejects.toThrow('no_conversation');

    const draft = JSON.stringify({ id: randomUUID(), channel_id: channelId, text: 'Hello' });
    const row = `json_populate_record(null::chat_messages, '${draft}')`;
    const sendAsStranger = `select send_chat_message(sha256('${stranger.token}'), ${row}, '')`;
    await expect(run(stranger.id, sendAsStranger)).rejects.toThrow('no_conversation');
    for (const statement of [
        `insert into chat_messages select * from ${row}`,
        'update chat_messages set read_at = now()',
        'update chat_channels set customer_read_seq = 2',
        'delete from chat_messages',
        'select * from socket_io_attachments'
    ]) {
        await expect(run(stranger.id, statement)).rejects.toThrow('permission denied');
    }
});

test("a message can carry only its sender's own upload, which the other side may then see", async () => {
    const { owner, stranger, agent, channelId } = await conversationWithStranger();
    const [ownersPhoto, agentsPhoto] = [await uploadPhoto(owner), await uploadPhoto(agent)];
    expect((await stranger.send({ imageUrl: ownersPhoto })).error.code).toBe('not_own_upload');
    expect((await agent.send({ channelId, imageUrl: ownersPhoto })).error.code).toBe('not_own_upload');

    await owner.api.get(agentsPhoto).expect(404);
    expect((await agent.send({ channelId, imageUrl: agentsPhoto })).message.seq).toBe(3);
    await owner.api.get(agentsPhoto).expect(200);
    await stranger.api.get(agentsPhoto).expect(404);
});

test("signing out closes that session's sockets and no others", async () => {
    const customer = await join();
    const otherPhone = await connectChat(server.url, await startSession(server.db, customer.id));
    await customer.api.post('/auth/logout').expect(204);
    await eventually(() => expect(customer.socket.connected).toBe(false));
    expect((await otherPhone.send({ text: 'Still here' })).message.seq).toBe(1);
    otherPhone.close();
});

test('removing an agent closes their sockets and releases their conversations', async () => {
    const { owner, agent, channelId } = await conversationWithStranger();
    const colleague = await join('agent');
    await removeAgent(server.db, agent.user.email);
    await eventually(() => expect(agent.socket.connected).toBe(false));
    await eventually(() => expect(colleague.heard('inbox:changed')).toContainEqual({ channelId }));
    expect((await colleague.api.get(`/chat/channels/${channelId}`)).body.assignee).toBeNull();
    expect((await owner.api.get('/chat/messages')).body.items[1].senderName).toBe('Test agent');
});

test("erasing a customer erases their conversation and the team's notes on it", async () => {
    const { owner, agent, channelId } = await conversationWithStranger();
    await server.db.deleteFrom('users').where('id', '=', owner.id).execute();
    await eventually(() => expect(owner.socket.connected).toBe(false));
    await agent.api.get('/chat/messages').query({ channelId }).expect(404);
    for (const table of ['chatMessages', 'chatNotes'] as const) {
        expect(await server.db.selectFrom(table).selectAll().where('channelId', '=', channelId).execute()).toEqual([]);
    }
});

test('a flood is refused with a clear error, and slows nobody else', async () => {
    const [flooder, other] = [await join(), await join()];
    const answers = await Promise.all(range(300).map((n) => flooder.send({ text: `${n}` })));
    const refused = answers.filter(({ error }) => error);
    // The allowance may renew once during the burst.
    expect(refused.length).toBeGreaterThanOrEqual(60);
    expect(answers.slice(0, 120).every(({ message }) => message)).toBe(true);
    expect(refused[0].error).toMatchObject({ status: 429, message: expect.stringMatching(/too quickly/) });
    expect((await other.send({ text: 'Hello' })).message.seq).toBe(1);
});
