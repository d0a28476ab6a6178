// The app's own write queue, list sync and chat client, on two devices of one customer and at two agents' desks.
import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToNetwork } from 'node:timers/promises';

import fc from 'fast-check';
import { sql } from 'kysely';

import type { PartSummary } from '../../contract/parts.contract';
import { noteWrite } from '../../mobile/src/services/chat/noteWrite';
import { refusalsOfLists } from '../../mobile/src/services/lists/listRefusals';
import { partIdWrite } from '../../mobile/src/services/requests/partIdWrite';
import { quoteWrite } from '../../mobile/src/services/requests/quoteWrite';
import { type QueuedWrite, WITHDRAWAL } from '../../mobile/src/services/writes/write';
import { WRITE_KINDS } from '../../mobile/src/services/writes/writeKinds';
import { seedPart } from '../support/catalogue';
import { ListDevice, SIGNALS } from '../support/listDevice';
import { listOf, PART_ID_DETAILS } from '../support/requests';
import { serverForFile } from '../support/serverForFile';
import { runsOutOf } from '../support/testDatabase';
import type { TestAccount } from '../support/testServer';

const server = serverForFile();
const parts: PartSummary[] = [];
/** The cases that came up, so that the test cannot pass by missing them. */
const met: string[] = [];

beforeAll(async () => {
    for (const partNumber of ['A-1', 'B-2', 'C-3']) await seedPart(server.db, { partNumber });
    parts.push(...(await server.db.selectFrom('partSummaries').selectAll().orderBy('id').execute()));
});

const CUSTOMER_ACTIONS = [
    'create',
    'rename',
    'delete',
    'add',
    'add',
    'set',
    'set',
    'remove',
    'quote',
    'quote',
    'identify',
    'say',
    'say',
    'say',
    'bad card'
];
const AGENT_ACTIONS = ['look', 'look', 'reply', 'reply', 'note', 'resolve', 'snooze', 'claim', 'away'];
const DEVICE_ACTIONS = [
    'signal',
    'signal',
    'signal',
    'discard',
    'discard',
    'discard',
    'retry',
    'restart',
    'straggle',
    'settle'
];

const step = fc.record({
    act: fc.oneof(
        fc.record({ who: fc.constantFrom(0, 1), action: fc.constantFrom(...CUSTOMER_ACTIONS, ...DEVICE_ACTIONS) }),
        fc.record({ who: fc.constantFrom(2, 3), action: fc.constantFrom(...AGENT_ACTIONS, ...DEVICE_ACTIONS) })
    ),
    pick: fc.nat(11),
    name: fc.constantFrom('Hotel', 'hotel', 'Van 2'),
    signal: fc.constantFrom(...SIGNALS)
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** The real devices, beside a plain record of what their users meant. */
class World {
    readonly devices: ListDevice[];
    readonly channelId: string;
    readonly discarded = new Map<string, { device: ListDevice; write: QueuedWrite }>();
    readonly queued: string[] = [];
    readonly confirmed: Record<string, object[]> = {};
    /** The last message that each agent has looked at, and the same for the author of each reply. */
    readonly looked = new Map<ListDevice | string, number>();
    resolvedThrough = 0;

    constructor(readonly accounts: TestAccount[]) {
        this.channelId = accounts[0].user.id;
        this.devices = accounts.map((account) => new ListDevice(server.url, account, { watching: [this.channelId] }));
    }

    async take(each: Step) {
        const { who, action } = each.act;
        const device = this.devices[who];
        const before = device.unsent.filter(({ kind }) => kind !== WITHDRAWAL);
        const write = before[each.pick % before.length];
        if (action === 'signal') device.signal = each.signal;
        else if (action === 'discard') await device.queue.discard(write ? [write] : []);
        else if (action === 'retry') await (write && device.queue.retry(write.id));
        else if (action === 'restart') await device.launch();
        else if (action === 'straggle') await device.stragglers.pop()?.();
        else if (action === 'settle') await device.sendAll().then(() => device.sync());
        else if (who < 2) await this.asCustomer(device, each);
        else await this.asAgent(device, this.accounts[who], each);

        // Neither of these waits for the network, so whatever has left the queue was discarded.
        if (['discard', 'rename', 'delete'].includes(action)) {
            const gone = before.filter(({ id }) => !device.unsent.some((left) => left.id === id));
            for (const each of gone) this.discarded.set(each.id, { device, write: each });
        }
        // Removing what has already gone succeeds without leaving a trace on the server.
        const isTraced = ({ kind, payload }: QueuedWrite<any>) =>
            kind !== WITHDRAWAL && !['delete', 'remove'].includes(payload.type);
        this.queued.push(...device.unsent.filter(isTraced).map(({ id }) => id));
        device.queue.resume();
        await yieldToNetwork();
    }

    private async asCustomer(device: ListDevice, { act: { action }, pick, name }: Step) {
        if (action === 'say') return device.write({ text: 'Any news?' });
        if (action === 'bad card') return device.write({ part: { ...parts[0], id: '999' } });
        if (action === 'identify') {
            return device.queue.enqueue(partIdWrite, { id: randomUUID(), details: PART_ID_DETAILS as any, photos: [] });
        }
        const isNameFree = device.lists.every((list) => list.name.toLowerCase() !== name.toLowerCase());
        if (action === 'create' && isNameFree) {
            return device.edit({ type: 'create', listId: randomUUID(), listName: name, ownerId: this.channelId });
        }

        const list = device.lists[pick % device.lists.length];
        if (!list) return;
        const about = { listId: list.id, listName: list.name };
        if (action === 'rename' && isNameFree) return device.edit({ ...about, type: 'rename', name });
        if (action === 'delete') return device.edit({ ...about, type: 'delete' });
        if (action === 'add') {
            return device.edit({
                ...about,
                type: 'add',
                itemId: randomUUID(),
                part: parts[pick % 3],
                quantityAfter: 1
            });
        }

        const partId = list.items[pick % list.items.length]?.partId;
        if (!partId) return;
        if (action === 'set')
            return device.edit({ ...about, type: 'change', partId, changes: { quantity: pick + 1, note: name } });
        if (action === 'remove') return device.edit({ ...about, type: 'remove', partId });
        if (action !== 'quote') return;
        const listName = randomUUID();
        const lines = list.items.map(({ partId, quantity, note }) => ({ partId, quantity, note }));
        this.confirmed[listName] = lines;
        await device.queue.enqueue(quoteWrite, { listId: list.id, listName, lines, itemCount: lines.length });
    }

    private async asAgent(device: ListDevice, { api, user }: TestAccount, { act: { action }, pick }: Step) {
        const { channelId } = this;
        const conversation = device.chat.conversation(channelId);
        const ifLastSeq = this.looked.get(device) ?? 0;
        const change = (body: object) => api.patch(`/chat/channels/${channelId}`).send(body);
        if (action === 'look') {
            await conversation.catchUp();
            const seq = Math.max(0, device.state(channelId).messages.length - Number(pick % 3 === 0));
            conversation.markRead(seq);
            this.looked.set(device, Math.max(ifLastSeq, seq));
        } else if (action === 'reply') {
            this.looked.set(
                await device.write({ channelId, text: 'In stock', seenSeq: conversation.seenSeq }),
                ifLastSeq
            );
        } else if (action === 'resolve') {
            if ((await change({ resolved: true, ifLastSeq })).ok) this.resolvedThrough = ifLastSeq;
        } else if (action === 'note') await device.queue.enqueue(noteWrite, { channelId, text: 'Ask the stores' });
        else if (action === 'snooze') await change({ snoozeUntil: 'next_message', ifLastSeq });
        else if (action === 'claim') await change({ assigneeId: user.id });
        else await api.put('/chat/presence').send({ isAway: pick % 2 === 0 });
    }

    /** Every link comes back, and then everything that one had swallowed turns up. */
    async settle() {
        await Promise.all(this.devices.map((device) => device.sendAll()));
        await Promise.all(this.devices.flatMap(({ stragglers }) => stragglers.splice(0).map((deliver) => deliver())));
    }

    async arrivedIds() {
        const { rows } = await sql<{ id: string }>`
            select id::text from chat_messages union select key from idempotency_keys where request_hash <> ''
        `.execute(server.db);
        return new Set(rows.map(({ id }) => id));
    }
}

function checkDiscards({ devices, discarded }: World, arrived: Set<string>) {
    for (const device of devices) {
        const own = [...discarded.values()].filter((each) => each.device === device).map(({ write }) => write);
        const tooLate = own.filter(({ id }) => arrived.has(id));
        const subjects = tooLate.map(({ kind, payload }) =>
            WRITE_KINDS.find(({ name }) => name === kind)?.describe(payload)
        );
        expect(device.announcements.map((text) => text.split(' had already')[0]).sort()).toEqual(subjects.sort());
        met.push(...own.map(({ id }) => (arrived.has(id) ? 'discarded too late' : 'discarded in time')));
    }
}

function checkNothingWaitsUnexplained({ devices, queued, discarded }: World, arrived: Set<string>) {
    const left = devices.flatMap(({ unsent }) => unsent);
    for (const { id, refusal, heldBy } of left) {
        const cause = refusal ?? left.find((earlier) => earlier.id === heldBy)?.refusal;
        expect([id, cause?.message]).toEqual([id, expect.stringMatching(/\w/)]);
        met.push(refusal ? 'refused' : 'held');
    }
    for (const { lists, unsentEdits } of devices) {
        const shown = refusalsOfLists(lists, unsentEdits).flatMap(({ writes }) => writes.map(({ id }) => id));
        expect(unsentEdits.filter(({ id, heldBy }) => !shown.includes(heldBy ?? id))).toEqual([]);
    }
    const isAccountedFor = (id: string) =>
        arrived.has(id) || discarded.has(id) || left.some((write) => write.id === id);
    expect(queued.filter((id) => !isAccountedFor(id))).toEqual([]);
}

async function checkQuotes({ accounts, confirmed }: World) {
    const { items } = (await accounts[0].api.get('/quote-requests').expect(200)).body;
    for (const { listName, snapshot } of items) expect(snapshot).toMatchObject(confirmed[listName]);
    expect(new Set(items.map(({ listName }: any) => listName)).size).toBe(items.length);
    met.push(...items.map(() => 'quoted'));
}

async function checkWaiting({ accounts, channelId, looked, resolvedThrough }: World) {
    const messages = await server.db
        .selectFrom('chatMessages')
        .selectAll()
        .where('channelId', '=', channelId)
        .orderBy('seq')
        .execute();
    const answered = Math.max(resolvedThrough, ...messages.map(({ id }) => looked.get(id) ?? 0));
    const isUnanswered = messages.some(({ senderId, seq }) => senderId === channelId && seq > answered);
    const listed = [];
    for (const view of ['needs_reply', 'snoozed']) {
        listed.push(...(await accounts[2].api.get('/chat/channels').query({ view }).expect(200)).body.items);
    }
    if (!isUnanswered) return;
    expect(listed.map(({ id }) => id)).toContain(channelId);
    if (messages.at(-1)?.senderId !== channelId) met.push('unanswered behind a reply');
}

test('whatever the links do, only what was meant arrives, and no customer is left unanswered unseen', async () => {
    const journey = fc.asyncProperty(fc.array(step, { minLength: 100, maxLength: 140 }), async (steps) => {
        const customer = await server.account();
        const agents = [await server.account('agent'), await server.account('agent')];
        await listOf(customer, [parts[0].id, parts[1].id]);
        await agents[0].api.put(`/chat/channels/${customer.user.id}`).expect(200);
        const world = new World([customer, await server.otherDeviceOf(customer), ...agents]);
        try {
            await Promise.all(world.devices.map((device) => device.sync()));
            for (const each of steps) await world.take(each);
            await world.settle();
            const arrived = await world.arrivedIds();
            checkDiscards(world, arrived);
            checkNothingWaitsUnexplained(world, arrived);
            await checkQuotes(world);
            await checkWaiting(world);
        } finally {
            world.devices.forEach((device) => device.stop());
        }
    });
    await fc.assert(journey, {
        seed: Number(process.env.SEED ?? 16),
        numRuns: runsOutOf(15),
        endOnFailure: true,
        unbiased: true
    });
    const cases = ['discarded in time', 'discarded too late', 'quoted', 'refused', 'unanswered behind a reply'];
    expect(met).toEqual(expect.arrayContaining(cases));
});
