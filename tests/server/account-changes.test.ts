import { sql } from 'kysely';

import { issueResetCode } from '../../src/services/accounts/passwords.service';
import { serverForFile } from '../support/serverForFile';
import { TEST_PASSWORD } from '../support/testServer';

const server = serverForFile({ SUPPLIER_NAME: 'Test Supplier', SUPPLIER_PHONE: '020 7946 0018' });
const signIn = (email: string, password: string) => server.guest.post('/auth/login').send({ email, password });

test('details change one at a time, and the role never does', async () => {
    const { api, user } = await server.account('customer', { phone: '020 7946 0018' });
    const changes = { contactEmail: 'Office@Example.com', pushEnabled: false, role: 'agent' };
    const { body } = await api.patch('/account').send(changes).expect(200);
    expect(body).toEqual({ ...user, contactEmail: 'office@example.com', pushEnabled: false });
    expect((await api.patch('/account').send({ phone: '' })).body.phone).toBeNull();
});

test('a repeated Idempotency-Key has no second effect, and refuses another body', async () => {
    const [{ api }, other] = [await server.account(), await server.account()];
    const rename = (companyName: string, as = api) =>
        as.patch('/account').set('Idempotency-Key', 'one').send({ companyName });
    await rename('').expect(400);
    await rename('First').expect(200);
    await api.patch('/account').send({ companyName: 'Later' });

    expect((await rename('First')).body.companyName).toBe('Later');
    await rename('Second').expect(422);
    expect((await rename('Theirs', other.api)).body.companyName).toBe('Theirs');
});

test('a new password needs the current one, and signs out the other devices', async () => {
    const { api, user } = await server.account();
    const elsewhere = (await signIn(user.email, TEST_PASSWORD)).body.token;
    const refused = await api.post('/account/password').send({ currentPassword: 'guess', password: 'a new password' });
    expect(refused.body.error.fields).toHaveProperty('currentPassword');

    await api
        .post('/account/password')
        .send({ currentPassword: TEST_PASSWORD, password: 'a new password' })
        .expect(204);
    await api.get('/account').expect(200);
    await server.guest.get('/account').auth(elsewhere, { type: 'bearer' }).expect(401);
    await signIn(user.email, TEST_PASSWORD).expect(401);
    await signIn(user.email, 'a new password').expect(200);
});

test('a reset code works once, for its own account, however it is typed, until it lapses', async () => {
    const [{ api, user }, other] = [await server.account(), await server.account()];
    const reset = (email: string, code: string) =>
        server.guest.post('/auth/reset-password').send({ email, code, password: 'a new password' });
    const code = await issueResetCode(server.db, user.email);

    await reset(other.user.email, code).expect(400);
    expect((await reset(user.email, code.toLowerCase().replaceAll('-', ' '))).body.user.id).toBe(user.id);
    await reset(user.email, code).expect(400);
    await api.get('/account').expect(401);

    const lapsed = await issueResetCode(server.db, user.email);
    await sql`update credentials set reset_expires_at = now() - interval '1 second'`.execute(server.db);
    await reset(user.email, lapsed).expect(400);
});

test("the supplier's details come from the settings", async () => {
    const { body } = await server.guest.get('/supplier');
    expect(body).toEqual({ name: 'Test Supplier', phone: '020 7946 0018', email: null, website: null });
});
