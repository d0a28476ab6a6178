import range from 'lodash/range';
import supertest from 'supertest';

import { connectChat } from '../support/chatSockets';
import { eventually } from '../support/eventually';
import { type Nodes, startNodes } from '../support/nodes';
import { createAccount, TEST_PASSWORD } from '../support/testServer';

let system: Nodes;
beforeAll(async () => void (system = await startNodes(2)));
afterEach(() => system.cluster.thaw());
afterAll(() => system.close());

const api = () => supertest(system.nodes[0].url);

test('lost connections are one plain line in the log', async () => {
    await Promise.all(range(10).map(() => api().get('/manuals').expect(200)));
    const before = system.nodes[0].log().length;
    await system.cluster.crashAndRestart();
    await eventually(() => api().get('/health').expect(204));

    const logged = system.nodes[0].log().slice(before);
    expect(logged.match(/A database connection was lost/g)).toHaveLength(1);
    expect(logged).not.toMatch(/secretKey|processID|connectionParameters/);
});

test('with the database frozen, calls get 503 and a node can stop; afterwards all works again', async () => {
    const { user, token } = await createAccount(system.db);
    const chat = await connectChat(system.nodes[0].url, token);
    const signIn = () => api().post('/auth/login').send({ email: user.email, password: TEST_PASSWORD });
    const makeList = () =>
        api().post('/lists').auth(token, { type: 'bearer' }).set('Idempotency-Key', 'van').send({ name: 'Van' });
    await Promise.all(range(5).map(() => api().get('/lists').auth(token, { type: 'bearer' }).expect(200)));

    system.cluster.freeze();
    const [exitCode, acknowledgement] = await Promise.all([
        system.nodes[1].stop(),
        chat.send({ text: 'Anyone there?' }),
        api().get('/health').expect(503),
        makeList().expect(503),
        ...range(40).map(() => signIn().expect(503))
    ]);
    expect([exitCode, acknowledgement.error.status]).toEqual([0, 503]);

    system.cluster.thaw();
    await eventually(() => api().get('/health').expect(204));
    await signIn().expect(200);
    await makeList().expect(201);
    expect((await chat.send({ text: 'Anyone there now?' })).message.text).toBe('Anyone there now?');
    chat.close();
});
