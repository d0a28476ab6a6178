import { sql } from 'kysely';

import { serverForFile } from '../support/serverForFile';
import { TEST_PASSWORD } from '../support/testServer';

const server = serverForFile({ RATE_LIMIT_FACTOR: '1' });
const details = { password: 'long enough', displayName: 'Engineer', companyName: 'Cold Ltd' };

test('an account registers, signs in whatever the case of its address, and signs out', async () => {
    const registered = await server.guest.post('/auth/register').send({ ...details, email: ' Van@Example.com ' });
    expect(registered.status).toBe(201);
    expect(registered.body.user).toMatchObject({ role: 'customer', contactEmail: 'van@example.com', phone: null });

    const { body } = await server.guest
        .post('/auth/login')
        .send({ email: 'VAN@example.COM', password: details.password });
    expect(body.user).toEqual(registered.body.user);

    await server.guest.post('/auth/logout').auth(body.token, { type: 'bearer' }).expect(204);
    await server.guest.get('/account').auth(body.token, { type: 'bearer' }).expect(401);
    await server.guest.get('/account').auth(registered.body.token, { type: 'bearer' }).expect(200);
});

test('an address registers once, and never as an agent', async () => {
    const first = await server.guest.post('/auth/register').send({ ...details, email: 'a@example.com', role: 'agent' });
    expect(first.body.user.role).toBe('customer');
    const second = await server.guest.post('/auth/register').send({ ...details, email: 'A@example.com' });
    expect(second.status).toBe(409);
    expect(second.body.error.fields.email).toMatch(/already has an account/);
});

test('each wrong field is named', async () => {
    const { status, body } = await server.guest
        .post('/auth/register')
        .send({ email: 'nope', password: 'é'.repeat(40), displayName: ' ', companyName: 'A\0', phone: 'ring me' });
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields).sort()).toEqual(['companyName', 'displayName', 'email', 'password', 'phone']);
});

test('tokens are stored hashed, and lapse when long unused', async () => {
    const { user, token, api } = await server.account();
    const { rows } = await sql`select s::text from sessions s where user_id = ${user.id}`.execute(server.db);
    expect(JSON.stringify(rows)).not.toContain(token);
    await sql`update sessions set last_used_at = now() - interval '181 days' where user_id = ${user.id}`.execute(
        server.db
    );
    await api.get('/account').expect(401);
});

test('ten wrong passwords throttle that account from that address, and nobody else', async () => {
    const [guessed, other] = [await server.account(), await server.account()];
    const signIn = (email: string, password: string) => server.guest.post('/auth/login').send({ email, password });
    for (let attempt = 0; attempt < 10; attempt++) await signIn(guessed.user.email, 'wrong').expect(401);

    const throttled = await signIn(guessed.user.email.toUpperCase(), TEST_PASSWORD);
    expect(throttled.status).toBe(429);
    expect(Number(throttled.headers['retry-after'])).toBeGreaterThan(0);
    await signIn(other.user.email, TEST_PASSWORD).expect(200);
});

test('an ended session is announced to every listener', async () => {
    const heard = jest.fn();
    await server.runtime.database.listen('session_ended', heard);
    const { api, user } = await server.account();
    const session = await server.db.selectFrom('sessions').select('id').where('userId', '=', user.id).execute();
    const announced = new Promise((resolve) => heard.mockImplementation(resolve));
    await api.post('/auth/logout').expect(204);
    expect(await announced).toBe(session[0].id);
});

describe('row-level security, by raw SQL as the request role', () => {
    const runAs = (userId: string, statement: string) =>
        server.runtime.database.asCaller(userId, async (db) => (await sql.raw(statement).execute(db)).rows);

    test('a customer sees only their own row, a guest none and an agent all', async () => {
        const [customer, agent] = [await server.account(), await server.account('agent')];
        expect(await runAs(customer.user.id, 'select id from users')).toEqual([{ id: customer.user.id }]);
        expect(await server.runtime.database.guest.selectFrom('users').selectAll().execute()).toEqual([]);
        expect(await runAs(agent.user.id, 'select id from users')).toContainEqual({ id: customer.user.id });
    });

    test.each([
        `update users set role = 'agent'`,
        'select * from credentials',
        'select token_hash from sessions',
        'update stock set quantity = 0'
    ])('a customer cannot %s', async (statement) => {
        const { user } = await server.account();
        await expect(runAs(user.id, statement)).rejects.toThrow(/permission denied/);
    });
});
