import { sql } from 'kysely';
import { pino } from 'pino';

import { readSettings } from '../../src/config/settings';
import { startJobs } from '../../src/jobs/job';
import { pushJobs } from '../../src/jobs/push.job';
import { dropExpiredPushes } from '../../src/services/push/outbox.service';
import { enqueuePush, type PushNews } from '../../src/services/push/push.service';
import { eventually } from '../support/eventually';
import { type PushServices, registerPhone, startPushServices } from '../support/pushServices';
import { startTestServer, type TestAccount, type TestServer } from '../support/testServer';

let services: PushServices;
let server: TestServer;
let agent: TestAccount;

beforeAll(async () => {
    services = await startPushServices();
    server = await startTestServer(services.environment);
    agent = await server.account('agent');
});
afterAll(async () => {
    await server.close();
    await services.close();
});

function newsFor({ user }: TestAccount, news: Partial<PushNews> = {}): PushNews {
    return { recipientIds: [user.id], customerId: user.id, title: 'Support', body: 'In stock', link: 'chat', ...news };
}

function push(customer: TestAccount, news: Partial<PushNews> = {}, sender = agent) {
    return server.runtime.database.asCaller(sender.user.id, (db) => enqueuePush(db, newsFor(customer, news)));
}

function waitingFor({ user }: TestAccount) {
    return server.db
        .selectFrom('pushOutbox')
        .select(['attempts', sql<number>`extract(epoch from due_at - now())::float`.as('dueInSeconds')])
        .where('customerId', '=', user.id)
        .orderBy('id')
        .execute();
}

const drained = (customer: TestAccount) => eventually(async () => expect(await waitingFor(customer)).toEqual([]));
const skipTheWait = ({ user }: TestAccount) =>
    sql`with due as (update push_outbox set due_at = now() where customer_id = ${user.id})
        select pg_notify('push_enqueued', '')`.execute(server.db);

const bodiesSentTo = (token: string) => [
    ...services.fcm.sentTo(token).map(({ data }) => data.message),
    ...services.apns.sentTo(token).map(({ payload }) => payload.aps.alert.body)
];

/** A claimed push is hidden for two minutes, so a shorter wait means that its attempt has failed. */
function failedAttempt(customer: TestAccount, attempts: number) {
    return eventually(async () => {
        const [first] = await waitingFor(customer);
        expect(first.attempts).toBeGreaterThanOrEqual(attempts);
        expect(first.dueInSeconds).toBeLessThan(80);
        return first;
    });
}

async function customerWithStuckPush() {
    const customer = await server.account();
    const token = await registerPhone(customer);
    services.fcm.failing.set(token, { code: 'UNAVAILABLE' });
    await push(customer);
    await failedAttempt(customer, 1);
    return { customer, token };
}

test('Android is sent the data fields that expo-notifications reads', async () => {
    const customer = await server.account();
    const token = await registerPhone(customer, 'android');
    await push(customer, { badge: 2 });
    await drained(customer);
    const data = { title: 'Support', message: 'In stock', body: '{"link":"chat"}', channelId: 'messages', tag: 'chat' };
    expect(services.fcm.sentTo(token)).toMatchObject([
        { android: { priority: 'high' }, data: { ...data, badge: '2' } }
    ]);
});

test('iOS is sent an alert, with the link in a top-level body', async () => {
    const customer = await server.account();
    const token = await registerPhone(customer, 'ios');
    await push(customer, { badge: 2 });
    await drained(customer);
    expect(services.apns.sentTo(token).map(({ payload }) => payload)).toEqual([
        { aps: { alert: { title: 'Support', body: 'In stock' }, badge: 2, sound: 'default' }, body: { link: 'chat' } }
    ]);
});

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
    test('a long text is cut to fit', async () => {
        const customer = await server.account();
        const token = await registerPhone(customer, platform);
        await push(customer, { title: '🔧'.repeat(500), body: '🔧'.repeat(4000) });
        await drained(customer);
        expect(bodiesSentTo(token)).toEqual([`${'🔧'.repeat(239)}…`]);
    });

    test('an outage is waited out for longer each time, and pushes keep their order', async () => {
        const customer = await server.account();
        const token = await registerPhone(customer, platform);
        services.fcm.failing.set(token, { code: 'UNAVAILABLE' });
        services.apns.failing.set(token, 'ServiceUnavailable');
        await push(customer, { body: 'First' });
        await push(customer, { body: 'Second' });

        expect((await failedAttempt(customer, 1)).dueInSeconds).toBeLessThanOrEqual(25);
        await skipTheWait(customer);
        await failedAttempt(customer, 2);
        await skipTheWait(customer);
        expect((await failedAttempt(customer, 3)).dueInSeconds).toBeGreaterThan(25);

        services.fcm.failing.delete(token);
        services.apns.failing.delete(token);
        await skipTheWait(customer);
        await drained(customer);
        expect(bodiesSentTo(token)).toEqual(['First', 'Second']);
    });
});

test("FCM's Retry-After is obeyed", async () => {
    const customer = await server.account();
    services.fcm.failing.set(await registerPhone(customer), { code: 'QUOTA_EXCEEDED', retryAfter: 900 });
    await push(customer);
    await eventually(async () => expect((await waitingFor(customer))[0].dueInSeconds).toBeGreaterThan(800));
});

test.each([
    ['android', 'UNREGISTERED'],
    ['android', 'INVALID_ARGUMENT'],
    ['android', 'SENDER_ID_MISMATCH'],
    ['ios', 'Unregistered'],
    ['ios', 'BadDeviceToken']
] as const)('a dead %s token (%s) is dropped', async (platform, code) => {
    const customer = await server.account();
    const token = await registerPhone(customer, platform);
    if (platform === 'android') services.fcm.failing.set(token, { code });
    else services.apns.failing.set(token, code);
    await push(customer);
    await drained(customer);
    expect(await server.db.selectFrom('devices').selectAll().where('token', '=', token).execute()).toEqual([]);
});

test('a push is not sent when its transaction rolls back', async () => {
    const customer = await server.account();
    const token = await registerPhone(customer);
    const failed = server.runtime.database.asCaller(agent.user.id, async (db) => {
        await enqueuePush(db, newsFor(customer, { body: 'Never stored' }));
        throw new Error('Rolled back');
    });
    await expect(failed).rejects.toThrow('Rolled back');
    await push(customer);
    await drained(customer);
    expect(bodiesSentTo(token)).toEqual(['In stock']);
});

test('a push outlives a restart, and several nodes send it once', async () => {
    const customers = await Promise.all(Array.from({ length: 12 }, () => server.account()));
    const tokens = await Promise.all(customers.map((customer) => registerPhone(customer)));
    await server.stop();
    for (const body of ['1', '2', '3']) await Promise.all(customers.map((customer) => push(customer, { body })));

    const otherNodes = await Promise.all([startJobs(server.runtime, pushJobs), startJobs(server.runtime, pushJobs)]);
    await server.resume();
    for (const customer of customers) await drained(customer);
    await Promise.all(otherNodes.map((stop) => stop()));
    for (const token of tokens) expect(bodiesSentTo(token)).toEqual(['1', '2', '3']);
});

test('a token follows the account last signed in, which gets none of the former account’s pushes', async () => {
    const { customer: former, token } = await customerWithStuckPush();
    const latter = await server.account();
    await registerPhone(latter, 'android', token);
    await registerPhone(latter, 'android', token);
    services.fcm.failing.delete(token);

    await push(former);
    expect(await waitingFor(former)).toEqual([]);
    await push(latter, { body: 'For the latter' });
    await drained(latter);
    expect(bodiesSentTo(token)).toEqual(['For the latter']);
});

test('a renewed token replaces the old one', async () => {
    const customer = await server.account();
    const tokens = [await registerPhone(customer), await registerPhone(customer)];
    await push(customer);
    await drained(customer);
    expect(tokens.map(bodiesSentTo)).toEqual([[], ['In stock']]);
});

test.each<[string, (customer: TestAccount) => PromiseLike<unknown>]>([
    ['signing out', ({ api }) => api.post('/auth/logout').expect(204)],
    [
        'switching notifications off',
        ({ user }) => server.db.updateTable('users').set({ pushEnabled: false }).where('id', '=', user.id).execute()
    ]
])('%s stops new pushes and those that wait', async (_, stop) => {
    const { customer } = await customerWithStuckPush();
    await stop(customer);
    await push(customer);
    expect(await waitingFor(customer)).toEqual([]);
});

test("a deleted customer's words do not wait in an agent's outbox", async () => {
    const [customer, colleague] = [await server.account(), await server.account('agent')];
    services.fcm.failing.set(await registerPhone(colleague), { code: 'UNAVAILABLE' });
    await push(customer, { recipientIds: [colleague.user.id] }, customer);
    await failedAttempt(customer, 1);
    await server.db.deleteFrom('users').where('id', '=', customer.user.id).execute();
    expect(await waitingFor(customer)).toEqual([]);
});

test('a push is given up after a day', async () => {
    const { customer } = await customerWithStuckPush();
    await dropExpiredPushes(server.db);
    expect(await waitingFor(customer)).toHaveLength(1);
    await sql`update push_outbox set expires_at = expires_at - interval '1 day'`.execute(server.db);
    await dropExpiredPushes(server.db);
    expect(await waitingFor(customer)).toEqual([]);
});

test('a customer cannot push to another, read tokens, or register a malformed one', async () => {
    const [customer, other] = [await server.account(), await server.account()];
    const token = await registerPhone(customer);
    await push(customer, {}, other);
    await drained(customer);
    expect(bodiesSentTo(token)).toEqual([]);

    const tokens = server.runtime.database.asCaller(other.user.id, (db) =>
        db.selectFrom('devices').selectAll().execute()
    );
    await expect(tokens).rejects.toThrow(/permission denied/);
    await other.api
        .post('/devices')
        .send({ token: `${token}/../x`, platform: 'ios' })
        .expect(400);
    await other.api.post('/devices').send({ token, platform: 'web' }).expect(400);
});

test('without credentials the server says once that push is off', async () => {
    const lines: string[] = [];
    const logger = pino({}, { write: (line) => void lines.push(line) });
    const stop = await startJobs({ ...server.runtime, logger, settings: readSettings({}) }, pushJobs);
    await push(await server.account());
    await stop();
    expect(lines).toEqual([expect.stringMatching(/Push is off for Android.*FCM_KEY_FILE.*iOS.*APNS_KEY_FILE/)]);
});

test('a wrong key file is named at start-up', () => {
    expect(() => readSettings({ FCM_KEY_FILE: services.environment.APNS_KEY_FILE })).toThrow(/service account key/);
    expect(() => readSettings({ APNS_KEY_FILE: 'missing.p8' })).toThrow(/missing\.p8 cannot be read/);
});
