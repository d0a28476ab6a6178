import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import range from 'lodash/range';
import supertest from 'supertest';

import { addListItem, createList } from '../../contract/lists.contract';
import { createPartIdRequest, createQuoteRequest, updatePartIdRequest } from '../../contract/requests.contract';
import { RequestFailure, sendRequest } from '../../mobile/src/services/apiClient';
import { seedPart } from '../support/catalogue';
import { ChatDevice } from '../support/chatDevice';
import { eventually } from '../support/eventually';
import { type Nodes, startNodes } from '../support/nodes';
import { registerPhone, startPushServices } from '../support/pushServices';
import { PART_ID_DETAILS } from '../support/requests';
import { createAccount } from '../support/testServer';

const CUSTOMERS = 6;
const ROUNDS = 40;

let system: Nodes;
const devices: ChatDevice[] = [];
afterEach(async () => {
    devices.splice(0).forEach((device) => device.stop());
    await system.close();
});

let writesMade = 0;

/** As a phone behind a load balancer: the same key to one node after another, until one answers. */
async function write(token: string, endpoint: any, input: any): Promise<any> {
    const options = { token, idempotencyKey: randomUUID(), timeoutMs: 5_000 };
    for (let attempt = writesMade++; ; attempt++) {
        try {
            return await sendRequest(system.nodes[attempt % 2].url, endpoint, input, options);
        } catch (failure) {
            if (!(failure instanceof RequestFailure && failure.isTransient)) throw failure;
            await sleep(50);
        }
    }
}

test('a killed node and a database restart lose and double nothing, in chat, lists or requests', async () => {
    system = await startNodes(2, { RATE_LIMIT_FACTOR: '1000' });
    const { db, nodes, cluster } = system;
    const partId = (await seedPart(db, { partNumber: 'AB-1234' })).id;
    const customers = await Promise.all(range(CUSTOMERS).map(() => createAccount(db)));
    const phones = customers.map(
        (session, n) => new ChatDevice(nodes[n % 2].url, session, { acknowledgementTimeoutMs: 2_000 })
    );
    devices.push(...phones);
    let roundsDone = 0;

    async function work(phone: ChatDevice) {
        const { token } = phone.session;
        for (const round of range(ROUNDS)) {
            await phone.write({ text: `Message ${round}` });
            const { id } = await write(token, createList, { body: { name: `List ${round}` } });
            for (let times = 0; times < 3; times++)
                await write(token, addListItem, { params: { id }, body: { partId } });
            await write(token, createQuoteRequest, { body: { listId: id } });
            await write(token, createPartIdRequest, { body: { ...PART_ID_DETAILS, serial: String(round) } });
            roundsDone++;
        }
    }

    async function sabotage() {
        const reached = (share: number) =>
            eventually(() => expect(roundsDone).toBeGreaterThan(CUSTOMERS * ROUNDS * share), 240_000);
        await reached(0.1);
        await nodes[0].kill();
        await reached(0.2);
        await Promise.all([cluster.crashAndRestart(), nodes[0].restart()]);
        await reached(0.6);
        await nodes[1].kill();
        await nodes[1].restart();
    }

    await Promise.all([sabotage(), ...phones.map(work)]);
    await eventually(() => expect(phones.flatMap((phone) => phone.unsent)).toEqual([]), 120_000);

    const everyRound = (prefix = '') => range(ROUNDS).map((round) => `${prefix}${round}`);
    for (const phone of phones) {
        const api = supertest.agent(nodes[0].url).auth(phone.session.token, { type: 'bearer' });
        const all = async (path: string, page = ''): Promise<any[]> => {
            const { items, nextPage } = (await api.get(`${path}${page && `?page=${page}`}`).expect(200)).body;
            return nextPage ? [...items, ...(await all(path, nextPage))] : items;
        };
        const quotes = (await all('/quote-requests')).reverse();
        expect((await all('/chat/messages')).map(({ text }) => text)).toEqual(everyRound('Message '));
        expect((await all('/lists')).map(({ name }) => name).sort()).toEqual(everyRound('List ').sort());
        expect(quotes.map(({ listName }) => listName)).toEqual(everyRound('List '));
        expect(quotes.map(({ snapshot }) => snapshot[0].quantity)).toEqual(Array(ROUNDS).fill(3));
        expect((await all('/part-id-requests')).map(({ serial }) => serial).reverse()).toEqual(everyRound());
    }

    // Both nodes still carry live messages to the other's sockets.
    const desk = new ChatDevice(nodes[0].url, await createAccount(db, 'agent'));
    devices.push(desk);
    for (const { user } of customers) await desk.write({ channelId: user.id, text: 'Reply' });
    await eventually(() => expect(phones.map((phone) => phone.texts().at(-1))).toEqual(Array(CUSTOMERS).fill('Reply')));
}, 600_000);

test('two nodes send each push once', async () => {
    const services = await startPushServices();
    system = await startNodes(2, services.environment);
    const [customer, agent] = [await createAccount(system.db), await createAccount(system.db, 'agent')];
    const phone = await registerPhone({
        api: supertest.agent(system.nodes[0].url).auth(customer.token, { type: 'bearer' })
    });
    const requests = await Promise.all(
        range(20).map(() => write(customer.token, createPartIdRequest, { body: PART_ID_DETAILS }))
    );
    await Promise.all(
        requests.map(({ id }) =>
            write(agent.token, updatePartIdRequest, { params: { id }, body: { status: 'in_progress' } })
        )
    );

    await eventually(async () => expect(await system.db.selectFrom('pushOutbox').selectAll().execute()).toEqual([]));
    const links = services.fcm.sentTo(phone).map(({ data }) => JSON.parse(data.body).link);
    await services.close();
    expect(links.sort()).toEqual(requests.map(({ id }) => `requests/${id}`).sort());
});

test("rate limits hold across nodes, for each of a proxy's clients", async () => {
    system = await startNodes(2, { TRUSTED_PROXIES: '1', RATE_LIMIT_FACTOR: '0.2' });
    // The last address is the one that the proxy saw; a client can write the others.
    const from = (client: string, n: number) => ({ 'X-Forwarded-For': `198.51.100.${n % 200}, ${client}` });
    const node = (n: number) => supertest(system.nodes[n % 2].url);
    const guess = (client: string, n: number) =>
        node(n).post('/auth/login').set(from(client, n)).send({ email: 'a@example.com', password: 'guess' });

    const statuses = [];
    for (const n of range(4)) statuses.push((await guess('192.0.2.1', n)).status);
    expect(statuses).toEqual([401, 401, 429, 429]);
    await guess('192.0.2.2', 0).expect(401);

    // 600 a minute in all, where nodes that counted alone would allow 1,200.
    let allowed = 0;
    while (allowed < 1_000 && (await node(allowed).get('/supplier').set(from('192.0.2.3', allowed))).ok) allowed++;
    expect(allowed).toBeGreaterThanOrEqual(600);
    expect(allowed).toBeLessThan(800);
});
