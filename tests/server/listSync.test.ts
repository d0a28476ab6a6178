import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToNetwork } from 'node:timers/promises';

import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import type { PartsList } from '../../contract/lists.contract';
import type { PartSummary } from '../../contract/parts.contract';
import type { ListEdit } from '../../mobile/src/services/lists/listEdits';
import { seedPart } from '../support/catalogue';
import { eventually } from '../support/eventually';
import { ListDevice, SIGNALS } from '../support/listDevice';
import { listOf } from '../support/requests';
import { serverForFile } from '../support/serverForFile';
import { runsOutOf } from '../support/testDatabase';
import type { TestAccount } from '../support/testServer';

const server = serverForFile();
const parts: PartSummary[] = [];
const devices: ListDevice[] = [];

beforeAll(async () => {
    for (const partNumber of ['A-1', 'B-2', 'C-3', 'D-4']) await seedPart(server.db, { partNumber });
    parts.push(...(await server.db.selectFrom('partSummaries').selectAll().orderBy('id').execute()));
});
afterEach(() => devices.splice(0).forEach((device) => device.stop()));

async function deviceOf(account: TestAccount) {
    const device = await new ListDevice(server.url, account).launch();
    devices.push(device);
    await device.sync();
    return device;
}

interface PlainList {
    id: string;
    name: string;
    items: { partId: string; quantity: number; note: string }[];
}

const plain = (lists: PlainList[]) =>
    sortBy(lists, 'id').map(({ id, name, items }) => ({
        id,
        name,
        items: items.map(({ partId, quantity, note }) => ({ partId, quantity, note }))
    }));

async function listsOnServer({ api }: TestAccount): Promise<PartsList[]> {
    const { items } = (await api.get('/lists').expect(200)).body;
    return Promise.all(items.map(async ({ id }: PartsList) => (await api.get(`/lists/${id}`).expect(200)).body));
}

const about = ({ id, name }: Pick<PartsList, 'id' | 'name'>) => ({ listId: id, listName: name });
const adding = (part: PartSummary, quantityAfter = 1) =>
    ({ type: 'add', itemId: randomUUID(), part, quantityAfter }) as const;

const step = fc.record({
    action: fc.constantFrom(
        ...['create', 'create', 'rename', 'delete', 'add', 'add', 'add', 'add', 'set', 'move', 'move', 'remove'],
        ...['signal', 'signal', 'sync', 'restart', 'catch up']
    ),
    list: fc.nat(2),
    part: fc.nat(3),
    name: fc.constantFrom('Van 1', 'VAN 1', 'Van 2', 'Site'),
    quantity: fc.constantFrom(1, 7, 998, 999),
    position: fc.nat(3),
    signal: fc.constantFrom(...SIGNALS)
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Does to plain arrays what the user means, and gives the edit that the app would queue for it. */
function intend(meant: PlainList[], { action, name, quantity, position, ...chosen }: Step): ListEdit | undefined {
    const list = meant[chosen.list % meant.length];
    const holder = meant.find((each) => each.name.toLowerCase() === name.toLowerCase());
    if (action === 'create' && !holder) {
        meant.push({ id: randomUUID(), name, items: [] });
        return { ...about(meant[meant.length - 1]), type: 'create', ownerId: '' };
    }
    if (!list) return undefined;
    const subject = about(list);
    if (action === 'rename' && (!holder || holder === list)) {
        list.name = name;
        return { ...subject, type: 'rename', name };
    }
    if (action === 'delete') {
        meant.splice(meant.indexOf(list), 1);
        return { ...subject, type: 'delete' };
    }
    if (action === 'add') {
        const part = parts[chosen.part];
        const item = list.items.find(({ partId }) => partId === part.id);
        if (item) item.quantity = Math.min(item.quantity + 1, 999);
        else list.items.push({ partId: part.id, quantity: 1, note: '' });
        return { ...subject, ...adding(part, item?.quantity) };
    }
    const index = chosen.part % list.items.length;
    const item = list.items[index];
    if (!item) return undefined;
    const { partId } = item;
    if (action === 'set') {
        Object.assign(item, { quantity, note: name });
        return { ...subject, type: 'change', partId, changes: { quantity, note: name } };
    }
    if (action !== 'move' && action !== 'remove') return undefined;
    list.items.splice(index, 1);
    if (action === 'remove') return { ...subject, type: 'remove', partId };
    list.items.splice(position, 0, item);
    return { ...subject, type: 'change', partId, changes: { position } };
}

test('after any edits, lost signal, lost answers and restarts, the device and the server hold what the user meant', async () => {
    const journey = fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 60 }), async (steps) => {
        const account = await server.account();
        const device = await deviceOf(account);
        const meant: PlainList[] = [];
        for (const each of steps) {
            const edit = intend(meant, each);
            if (edit) await device.edit(edit);
            if (each.action === 'signal') device.signal = each.signal;
            if (each.action === 'sync') await device.sync();
            if (each.action === 'restart') await device.launch();
            if (each.action === 'catch up') await device.sendAll();
            device.queue.resume();
            await yieldToNetwork();
            expect(plain(device.lists)).toEqual(plain(meant));
        }
        await device.sendAll();
        expect(device.unsent).toEqual([]);
        const stored = await listsOnServer(account);
        expect(plain(stored)).toEqual(plain(meant));
        await device.sync();
        expect(sortBy(device.lists, 'id')).toEqual(stored);
    });
    await fc.assert(journey, { seed: 7, numRuns: runsOutOf(25), endOnFailure: true });
});

test('an add whose answer was lost counts once, on the device and on the server', async () => {
    const account = await server.account();
    const list = await listOf(account, [parts[0].id]);
    const device = await deviceOf(account);
    device.signal = 'answers lost';
    await device.edit({ ...about(list), ...adding(parts[0], 2) });
    await eventually(async () => expect((await listsOnServer(account))[0].items[0].quantity).toBe(2));
    await device.sync();
    expect(device.lists[0].items[0].quantity).toBe(2);

    await device.launch();
    await device.sendAll();
    expect((await listsOnServer(account))[0].items[0].quantity).toBe(2);
});

test('two devices that add the same part offline share one item, and the last write to each field wins', async () => {
    const account = await server.account();
    const list = await listOf(account, []);
    const [phone, tablet] = [await deviceOf(account), await deviceOf(account)];
    const change = { ...about(list), type: 'change', partId: parts[0].id } as const;
    for (const device of [phone, tablet]) {
        device.signal = 'none';
        await device.edit({ ...about(list), ...adding(parts[0]) });
    }
    await phone.edit({ ...change, changes: { quantity: 5, note: 'From the phone' } });
    await tablet.edit({ ...change, changes: { quantity: 8 } });

    await phone.sendAll();
    await tablet.sendAll();
    await phone.sync();
    for (const lists of [phone.lists, tablet.lists, await listsOnServer(account)]) {
        expect(plain(lists)[0].items).toEqual([{ partId: parts[0].id, quantity: 8, note: 'From the phone' }]);
    }
});

test('a list whose name another device took is kept with its items, and goes once the name is free', async () => {
    const account = await server.account();
    const device = await deviceOf(account);
    const mine = { id: randomUUID(), name: 'Van 1' };
    const theirs = await listOf(account, [], 'van 1');
    await device.edit({ ...about(mine), type: 'create', ownerId: account.user.id });
    await device.edit({ ...about(mine), ...adding(parts[1]) });
    await device.sendAll();
    expect(device.unsent.map(({ state }) => state)).toEqual(['refused', 'held']);

    await device.edit({ ...about(theirs), type: 'rename', name: 'Old van' });
    await device.sendAll();
    await device.queue.retry(device.unsent[0].id);
    await device.sendAll();
    const stored = sortBy(await listsOnServer(account), 'name');
    expect(stored.map(({ name, itemCount }) => [name, itemCount])).toEqual([
        ['Old van', 0],
        ['Van 1', 1]
    ]);
});

test('a quote that version 1.1 queued, with no lines, still goes, and only once if that version had sent it', async () => {
    const account = await server.account();
    const device = await deviceOf(account);
    for (const name of ['Unsent', 'Answer lost']) {
        const [id, { id: listId }] = [randomUUID(), await listOf(account, [parts[0].id], name)];
        const payload = { listId, listName: name, itemCount: 1 };
        const write = { id, kind: 'quote-request', lane: `list:${listId}`, payload, queuedAt: 1 };
        await device.storage.setItem(`write:${account.user.id}:${id}`, JSON.stringify(write));
        if (name !== 'Unsent') await account.api.post('/quote-requests').set('Idempotency-Key', id).send({ listId });
    }
    await (await device.launch()).sendAll();
    expect(device.unsent).toEqual([]);
    expect((await account.api.get('/requests')).body.items).toMatchObject([
        { subject: 'Unsent', itemCount: 1 },
        { subject: 'Answer lost' }
    ]);
});
