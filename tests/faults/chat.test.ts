import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { readSettings } from '../../src/config/settings';
import { openRuntime } from '../../src/runtime';
import { ChatDevice } from '../support/chatDevice';
import { spawnServer } from '../support/cli';
import { eventually } from '../support/eventually';
import { startFaultyLink } from '../support/faultyLink';
import { freePort, startPostgresCluster } from '../support/postgresCluster';
import { createTestDatabase } from '../support/testDatabase';
import { createAccount } from '../support/testServer';

const MESSAGES = 10_000;
const CUSTOMERS = 20;
const AGENTS = 4;
const MESSAGES_BETWEEN_FAULTS = 50;
const MAX_UNSENT = 400;
const SERVER_KILLED_AT = [2_000, 5_000, 8_000];
const DATABASE_KILLED_AT = 6_500;

const cleanUps: (() => unknown)[] = [];
afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function startSystem() {
    const cluster = await startPostgresCluster();
    cleanUps.push(cluster.stop);
    const store = await createTestDatabase(cluster.adminUrl);
    cleanUps.push(store.remove);
    const environment = { ...store.environment, PORT: String(await freePort()), RATE_LIMIT_FACTOR: '1000' };
    const { database } = await openRuntime(readSettings({ ...environment, LOG_LEVEL: 'silent' }));
    cleanUps.push(database.close);
    let server = await spawnServer(environment);
    cleanUps.push(() => server.stop('SIGKILL'));

    return {
        db: database.system,
        killDatabase: cluster.crashAndRestart,
        async killServer() {
            await server.stop('SIGKILL');
            server = await spawnServer(environment);
        },
        async openDevice(role: 'customer' | 'agent', watching?: string[]) {
            const link = await startFaultyLink(server.url);
            const session = await createAccount(database.system, role);
            const device = new ChatDevice(link.url, session, { watching, acknowledgementTimeoutMs: 2_000 });
            cleanUps.push(link.close, () => device.stop());
            return { device, link, id: session.user.id, channelIds: watching ?? [session.user.id] };
        }
    };
}

test('10,000 messages through dropped connections, lost answers and kills: none lost, doubled or out of order', async () => {
    const { db, openDevice, killServer, killDatabase } = await startSystem();
    const customers = await Promise.all(range(CUSTOMERS).map(() => openDevice('customer')));
    const written = new Map<string, string[]>();
    async function write({ device, id }: (typeof customers)[0], channelId: string, text: string) {
        await device.write({ channelId, text });
        written.set(`${channelId} ${id}`, [...(written.get(`${channelId} ${id}`) ?? []), text]);
    }
    for (const customer of customers) await write(customer, customer.id, 'Hello');
    await eventually(() => expect(customers.flatMap(({ device }) => device.unsent)).toEqual([]));

    // Two agents share each conversation.
    const shareOf = (agent: number) => customers.filter((_, n) => n % 2 === agent % 2).map(({ id }) => id);
    const agents = await Promise.all(range(AGENTS).map((agent) => openDevice('agent', shareOf(agent))));
    const everyone = [...customers, ...agents];
    const unsent = () => sumBy(everyone, ({ device }) => device.unsent.length);

    const anyone = fc.constantFrom(...everyone.keys());
    const plan = fc.record({
        author: fc.oneof(anyone, fc.integer({ min: CUSTOMERS, max: everyone.length - 1 })),
        conversation: fc.nat(),
        victim: anyone,
        fault: fc.constantFrom('cut', 'lose answers', 'restart the app')
    });
    const steps = fc.sample(plan, { seed: 5, numRuns: MESSAGES - CUSTOMERS, unbiased: true });
    for (const [n, { author, conversation, victim, fault }] of steps.entries()) {
        const { channelIds } = everyone[author];
        await write(everyone[author], channelIds[conversation % channelIds.length], `Message ${n}`);
        if (SERVER_KILLED_AT.includes(n)) await killServer();
        if (n === DATABASE_KILLED_AT) await killDatabase();
        if (n % MESSAGES_BETWEEN_FAULTS !== 0) continue;

        const { link, device, channelIds: victimChannels } = everyone[victim];
        if (fault === 'cut') link.cut();
        else if (fault === 'restart the app') device.restart();
        else link.loseAnswers();
        device.chat.conversation(victimChannels[0]).markRead();
        // The queues stay busy, so that every fault meets messages on their way.
        do await sleep(10);
        while (unsent() > MAX_UNSENT);
    }

    await eventually(() => expect(unsent()).toBe(0), 300_000);
    const stored = await db.selectFrom('chatMessages').selectAll().orderBy('seq').execute();
    expect(stored).toHaveLength(MESSAGES);
    for (const [lane, texts] of written) {
        const arrived = stored.filter(({ channelId, senderId }) => `${channelId} ${senderId}` === lane);
        expect(arrived.map(({ text }) => text)).toEqual(texts);
    }

    // Nothing prompts the devices: each must end up with the server's conversation by itself.
    for (const { device, channelIds } of everyone) {
        for (const channelId of channelIds) {
            const truth = stored.filter((message) => message.channelId === channelId);
            expect(truth.map(({ seq }) => seq)).toEqual(range(1, truth.length + 1));
            await eventually(() => expect(device.state(channelId).messages.at(-1)?.seq).toBe(truth.length), 120_000);
            expect((await device.wholeHistory(channelId)).map(({ id }) => id)).toEqual(truth.map(({ id }) => id));
        }
    }
}, 900_000);
