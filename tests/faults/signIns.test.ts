import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import range from 'lodash/range';
import supertest from 'supertest';

import { hashPassword } from '../../src/services/accounts/passwordHashes';
import { issueResetCode } from '../../src/services/accounts/passwords.service';
import { writeWholeFile } from '../../src/services/media/images.service';
import { type Nodes, startNodes } from '../support/nodes';
import { createAccount, TEST_PASSWORD } from '../support/testServer';

let system: Nodes;
beforeAll(async () => void (system = await startNodes(1, { TRUSTED_PROXIES: '1' })));
afterAll(() => system.close());

let addresses = 0;
/** A client at an address of its own, as the proxy in front reports it. */
function newAddress() {
    const headers = { 'X-Forwarded-For': `192.0.2.${++addresses}` };
    const api = supertest.agent(system.nodes[0].url).set(headers);
    const signIn = (email: string, password = TEST_PASSWORD, deviceKey?: string) =>
        api.post('/auth/login').send({ email, password, deviceKey });
    return { api, headers, signIn };
}

const newEmail = async () => (await createAccount(system.db)).user.email;
const statusesOf = async (calls: PromiseLike<{ status: number }>[]) =>
    (await Promise.all(calls)).map(({ status }) => status);

test('a file is served while most of 40 sign-ins are still to be hashed', async () => {
    const { user } = await createAccount(system.db);
    const passwordHash = await hashPassword(TEST_PASSWORD);
    await system.db.updateTable('credentials').set({ passwordHash }).where('userId', '=', user.id).execute();
    await writeWholeFile(`${system.runtime.publicDir}/list.txt`, Buffer.alloc(200_000, 'gasket '));

    let answered = 0;
    const signIns = range(40).map(() =>
        newAddress()
            .signIn(user.email)
            .expect(200)
            .then(() => answered++)
    );
    await Promise.race(signIns);
    await newAddress().api.get('/files/list.txt').expect(200).expect('Content-Encoding', 'gzip');
    expect(answered).toBeLessThan(15);
    await Promise.all(signIns);
});

test('sign-ins that are dropped or malformed count for nothing', async () => {
    const [email, { api, headers, signIn }] = [await newEmail(), newAddress()];
    for (let attempt = 0; attempt < 12; attempt++) {
        const call = request(`${system.nodes[0].url}/auth/login`, { method: 'POST', headers }).on(
            'error',
            () => undefined
        );
        await once(
            call.setHeader('Content-Type', 'application/json').end(JSON.stringify({ email, password: TEST_PASSWORD })),
            'finish'
        );
        call.destroy();
    }
    for (let attempt = 0; attempt < 110; attempt++) await api.post('/auth/login').send({ email }).expect(400);
    await signIn(email).expect(200);
});

test('refused registrations count for nothing', async () => {
    const [taken, { api }] = [await newEmail(), newAddress()];
    const register = (email: string) =>
        api
            .post('/auth/register')
            .send({ email, password: TEST_PASSWORD, displayName: 'Engineer', companyName: 'Cold' });
    for (const attempt of range(35))
        await (attempt < 3 ? register(taken).expect(409) : register('no address').expect(400));
    await register('new@example.com').expect(201);
});

test("wrong reset codes for other accounts leave an owner's code working", async () => {
    const [other, owner, { api }] = [await newEmail(), await newEmail(), newAddress()];
    const reset = (email: string, code: string) =>
        api.post('/auth/reset-password').send({ email, code, password: 'a new password' });
    const statuses = await statusesOf(range(12).map(() => reset(other, 'WRONG')));
    expect(statuses.sort()).toEqual([...Array(10).fill(400), 429, 429]);
    await reset(owner, await issueResetCode(system.db, owner)).expect(200);
});

test('wrong passwords sent all at once are still held to ten', async () => {
    const [email, { signIn }] = [await newEmail(), newAddress()];
    const statuses = await statusesOf(range(40).map(() => signIn(email, 'wrong')));
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);
});

test('strangers cannot lock an owner out of a device or an address that they have used', async () => {
    const [email, deviceKey] = [await newEmail(), randomUUID()];
    const [office, carrier] = [newAddress(), newAddress()];
    await office.signIn(email, TEST_PASSWORD, deviceKey).expect(200);
    for (const stranger of [carrier, ...range(9).map(newAddress)]) {
        await Promise.all(range(10).map(() => stranger.signIn(email, 'wrong', randomUUID()).expect(401)));
    }

    await newAddress().signIn(email, TEST_PASSWORD, randomUUID()).expect(429);
    await carrier.signIn(email, TEST_PASSWORD, deviceKey).expect(200);
    await office.signIn(email).expect(200);
});

test("guests who use up an address's allowance leave its engineers and /health alone", async () => {
    const [{ token }, { api }] = [await createAccount(system.db), newAddress()];
    const statuses = [];
    for (let batch = 0; batch < 62; batch++)
        statuses.push(...(await statusesOf(range(50).map(() => api.get('/supplier')))));
    expect(statuses.at(-1)).toBe(429);

    await api.get('/supplier').auth('made-up', { type: 'bearer' }).expect(429);
    await api.get('/supplier').auth(token, { type: 'bearer' }).expect(200);
    await api.get('/lists').auth(token, { type: 'bearer' }).expect(200);
    await api.get('/health').expect(204);
});
