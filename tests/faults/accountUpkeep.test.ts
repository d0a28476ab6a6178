import { sql } from 'kysely';
import range from 'lodash/range';
import supertest from 'supertest';

import { connectChat } from '../support/chatSockets';
import { eventually } from '../support/eventually';
import { type Nodes, startNodes } from '../support/nodes';
import { uploadPhoto } from '../support/photos';
import { createAccount } from '../support/testServer';

let system: Nodes;
beforeAll(async () => void (system = await startNodes(1, { RATE_LIMIT_FACTOR: '100' })));
afterAll(() => system.close());

async function newAccount(role?: 'agent') {
    const session = await createAccount(system.db, role);
    return { ...session, api: supertest.agent(system.nodes[0].url).auth(session.token, { type: 'bearer' }) };
}

test('an account is deleted while it and an agent send photos, and the writes that lose get a plain refusal', async () => {
    const agent = await newAccount('agent');
    const desk = await connectChat(system.nodes[0].url, agent.token);
    for (let round = 0; round < 60; round++) {
        const customer = await newAccount();
        const chat = await connectChat(system.nodes[0].url, customer.token);
        await chat.send({ text: 'Hello' });
        const [own, agents] = [await uploadPhoto(customer), await uploadPhoto(agent)];
        // The server may close the socket before it acknowledges.
        const sendOwn = () => chat.send({ text: '', imageUrl: own }).catch(() => ({ error: { status: 401 } }));

        const [deletion, lists, messages, replies] = await Promise.all([
            customer.api.delete('/account'),
            Promise.all(
                range(3).map((n) =>
                    customer.api
                        .post('/lists')
                        .set('Idempotency-Key', `${n}`)
                        .send({ name: `Van ${n}` })
                )
            ),
            Promise.all(range(8).map(sendOwn)),
            Promise.all(range(8).map(() => desk.send({ channelId: customer.user.id, text: '', imageUrl: agents })))
        ]);
        chat.close();
        expect(deletion.status).toBe(204);
        for (const { status } of lists) expect([201, 401]).toContain(status);
        for (const { error } of messages) expect([undefined, 401]).toContain(error?.status);
        for (const { error } of replies) expect([undefined, 404]).toContain(error?.status);
    }
    desk.close();
    expect(await system.db.selectFrom('users').select('role').execute()).toEqual([{ role: 'agent' }]);
});

test('after months, old keys and lapsed sessions are pruned, and a late replay still has no effect', async () => {
    const [{ api }, lapsed] = [await newAccount(), await newAccount()];
    const makeList = (key: string, name: string) => api.post('/lists').set('Idempotency-Key', key).send({ name });
    const { body: list } = await makeList('old', 'Van').expect(201);
    await api.patch(`/lists/${list.id}`).send({ name: 'Hotel' }).expect(200);
    await sql`update idempotency_keys set created_at = now() - interval '31 days'`.execute(system.db);
    await sql`update sessions set last_used_at = now() - interval '181 days' where user_id = ${lapsed.user.id}`.execute(
        system.db
    );
    const { body: recent } = await makeList('recent', 'School').expect(201);

    await system.nodes[0].stop();
    await system.nodes[0].restart();
    await eventually(async () => {
        expect(await system.db.selectFrom('idempotencyKeys').select('key').execute()).toEqual([{ key: 'recent' }]);
        expect(
            await system.db.selectFrom('sessions').select('id').where('userId', '=', lapsed.user.id).execute()
        ).toEqual([]);
    });

    expect((await makeList('old', 'Van').expect(409)).body.error.code).toBe('already_applied');
    expect((await makeList('recent', 'School').expect(201)).body.id).toBe(recent.id);
    expect((await api.get('/lists')).body.items).toHaveLength(2);
    await (await newAccount()).api.post('/lists').set('Idempotency-Key', 'old').send({ name: 'Van' }).expect(201);
});
