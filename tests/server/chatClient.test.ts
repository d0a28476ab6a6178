import range from 'lodash/range';

import type { Session } from '../../contract/accounts.contract';
import { ChatDevice, type ChatDeviceOptions } from '../support/chatDevice';
import { chatMembers } from '../support/chatMembers';
import { eventually } from '../support/eventually';
import { startFaultyLink } from '../support/faultyLink';
import { uploadPhoto } from '../support/photos';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const join = chatMembers(server);
const cleanUps: (() => unknown)[] = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

async function openPhone(session: Session, options?: ChatDeviceOptions) {
    const link = await startFaultyLink(server.url);
    const phone = new ChatDevice(link.url, session, options);
    cleanUps.push(() => phone.stop(), link.close);
    await eventually(() => expect(phone.state().source).toBe('server'));
    return { phone, link };
}

async function startedConversation(options?: ChatDeviceOptions) {
    const [customer, agent] = [await join(), await join('agent')];
    await customer.send({ text: 'Hello' });
    const reply = (text: string) => agent.send({ channelId: customer.id, text });
    return { customer, agent, reply, ...(await openPhone(customer, options)) };
}

test('a lost acknowledgement leads to a new connection and one message', async () => {
    const { phone, link, agent } = await startedConversation({ acknowledgementTimeoutMs: 1_000 });
    link.loseAnswers();
    await phone.write({ text: 'Once' });
    await eventually(() => expect([phone.texts(), phone.unsent]).toEqual([['Hello', 'Once'], []]));
    await eventually(() => expect(agent.heard('message:new').map(({ text }) => text)).toEqual(['Hello', 'Once']));
});

test('a connection that is accepted and then closed is tried again without waiting for its timeout', async () => {
    const { phone, link } = await startedConversation();
    phone.chat.link.socket.io.timeout(false);
    link.hangUpOn(1);
    link.cut();
    await eventually(() => expect(phone.chat.store.getState().isConnected).toBe(false));
    await phone.write({ text: 'Through' });
    await eventually(() => expect([phone.texts(), phone.unsent]).toEqual([['Hello', 'Through'], []]));
});

test('a text does not overtake the slow photo before it', async () => {
    let finishUpload = (_url: string) => {};
    const slowUpload = () => new Promise<string>((resolve) => (finishUpload = resolve));
    const { phone, customer } = await startedConversation({ uploadPhoto: slowUpload });
    await phone.write({ photo: { path: 'plate.jpg', width: 4, height: 3 } });
    await phone.write({ text: 'That is the plate' });
    const imageUrl = await uploadPhoto(customer);
    expect(phone.unsent.map(({ state }) => state)).toEqual(['sending', 'waiting']);

    finishUpload(imageUrl);
    await eventually(() =>
        expect(phone.state().messages.slice(1)).toMatchObject([{ imageUrl }, { text: 'That is the plate' }])
    );
});

test('replies that came while offline appear on reconnect, unprompted, and reading offline is reported', async () => {
    const { phone, link, reply, agent, customer } = await startedConversation();
    await reply('Seen offline');
    await eventually(() => expect(phone.unread()).toBe(1));
    link.setDown(true);
    phone.restart();
    expect(phone.texts()).toEqual(['Hello', 'Seen offline']);
    phone.chat.conversation(customer.id).markRead();
    await phone.write({ text: 'From the basement' });
    for (const n of range(60)) await reply(`${n}`);
    phone.restart();

    link.setDown(false);
    const everything = ['Hello', 'Seen offline', ...range(60).map(String), 'From the basement'];
    await eventually(() => expect(phone.texts()).toEqual(everything));
    expect(phone.unread()).toBe(60);
    await eventually(() => expect(agent.heard('message:status')).toMatchObject([{ reader: 'customer', seq: 2 }]));
});

test('a gap in seq is filled', async () => {
    const { phone, reply, customer } = await startedConversation();
    // Stored by no node, so that no event tells of it.
    const first = await server.db.selectFrom('chatMessages').selectAll().where('channelId', '=', customer.id).execute();
    const missed = { ...first[0], id: crypto.randomUUID(), seq: 2, text: 'Missed' };
    await server.db.insertInto('chatMessages').values(missed).execute();
    await server.db.updateTable('chatChannels').set({ lastSeq: 2 }).where('id', '=', customer.id).execute();
    await reply('Heard');
    await eventually(() => expect(phone.texts()).toEqual(['Hello', 'Missed', 'Heard']));
});

test('unread counts agree across devices, even beyond the first page', async () => {
    const { phone, reply, customer } = await startedConversation();
    for (const n of range(70)) await reply(`${n}`);
    const tablet = (await openPhone(customer)).phone;
    await eventually(() => expect([phone.unread(), tablet.unread()]).toEqual([70, 70]));
    tablet.chat.conversation(customer.id).markRead();
    await eventually(() => expect(phone.unread()).toBe(0));
});

test("a device follows the server's history after a restore from backup", async () => {
    const { phone, link, reply, customer } = await startedConversation();
    await reply('Lost in the restore');
    await eventually(() => expect(phone.texts()).toHaveLength(2));
    link.setDown(true);
    await server.db.deleteFrom('chatChannels').where('id', '=', customer.id).execute();
    for (const text of ['One', 'Two', 'Three']) await customer.send({ text });
    link.setDown(false);
    await eventually(() => expect(phone.texts()).toEqual(['One', 'Two', 'Three']));
});

test('a refused message waits with its reason, and those behind it go', async () => {
    const { phone } = await startedConversation();
    await phone.write({
        model: { id: '987654', name: 'CX 61', manufacturer: { id: '1', name: 'Norvale' } }
    });
    await phone.write({ text: 'Behind it' });
    await eventually(() => expect(phone.unsent[0].refusal?.message).toBe('That model is not in the catalogue.'));
    await eventually(() => expect(phone.texts()).toEqual(['Hello', 'Behind it']));
});

test('a device learns that its session has ended, and keeps what it had not sent', async () => {
    const { phone, customer } = await startedConversation();
    await customer.api.post('/auth/logout').expect(204);
    await phone.write({ text: 'Too late' });
    await eventually(() => expect(phone.isSignedOut).toBe(true));
    expect(phone.unsent).toMatchObject([{ state: 'waiting' }]);
});
