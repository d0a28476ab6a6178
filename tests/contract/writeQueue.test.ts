import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { withdrawalWrite } from '../../mobile/src/services/writes/withdrawalWrite';
import type { Withdrawal, WriteKind } from '../../mobile/src/services/writes/write';
import { WriteQueue } from '../../mobile/src/services/writes/writeQueue';
import { memoryStorage } from '../support/memoryStorage';

interface Entry {
    lane: string;
    value: number;
    uploaded?: boolean;
    /** The value of the entry that it depends on. */
    needs?: number | 'all';
}
type Send = WriteKind<Entry>['send'];

const failure = (status?: number) => Object.assign(new Error(`Failed with ${status}`), { status });
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function openQueue(send: Send, storage = memoryStorage(), accountId = 'ana') {
    const released: number[] = [];
    const kind: WriteKind<Entry> = {
        name: 'entry',
        laneOf: ({ lane }) => lane,
        describe: ({ value }) => `Entry ${value}`,
        holdsUp: ({ value }, later) => [value, 'all'].includes((later.payload as Entry).needs ?? ''),
        send,
        release: async ({ value }) => void released.push(value)
    };
    const withdrawn: string[] = [];
    const withdrawal: WriteKind<Withdrawal> = {
        ...withdrawalWrite,
        send: async ({ payload }) => void withdrawn.push(payload.subject)
    };
    const kinds = [kind, withdrawal];
    const queue = new WriteQueue<unknown>({ accountId, storage, kinds, contextFor: () => ({}), newId: randomUUID });
    void queue.load();
    return {
        queue,
        released,
        withdrawn,
        add: (lane: string, value: number, needs?: Entry['needs']) => queue.enqueue(kind, { lane, value, needs }),
        discard: (id: string) => queue.discard(queue.store.getState().writes.filter((write) => write.id === id)),
        states: () => queue.store.getState().writes.map(({ state }) => state)
    };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a refused write keeps its error over a restart and holds up only what depends on it, until retried or discarded', async () => {
    const storage = memoryStorage();
    const sent: number[] = [];
    const refused = new Set([1, 4]);
    const send: Send = async ({ payload }) => {
        if (refused.has(payload.value)) throw failure(422);
        sent.push(payload.value);
    };
    const before = openQueue(send, storage);
    const first = await before.add('a', 1);
    await before.add('a', 2, 1);
    await before.add('a', 3);
    const fourth = await before.add('a', 4);
    await before.add('a', 5, 4);
    await settle(60_000);
    before.queue.stop();

    refused.delete(1);
    const { queue, states, released, discard } = openQueue(send, storage);
    await settle(60_000);
    expect(sent).toEqual([3]);
    expect(states()).toEqual(['refused', 'held', 'refused', 'held']);
    expect(queue.store.getState().writes[0].refusal).toEqual({ status: 422, message: 'Failed with 422' });

    await queue.retry(first);
    await settle();
    await discard(fourth);
    await settle();
    expect(sent).toEqual([3, 1, 2]);
    expect(released.sort()).toEqual([1, 2, 4, 5]);
    expect(await storage.getAllKeys()).toEqual([]);
});

test('discarding a write that hangs aborts it, and withdraws it before the lane goes on', async () => {
    const started: { signal: AbortSignal; withdrawnBefore: string[] }[] = [];
    const { add, discard, withdrawn, released } = openQueue((_, { signal }) => {
        started.push({ signal, withdrawnBefore: [...withdrawn] });
        return new Promise(() => undefined);
    });
    const hanging = await add('a', 1);
    await add('a', 2);
    await discard(hanging);
    await settle();
    expect(started.map(({ signal, withdrawnBefore }) => [signal.aborted, withdrawnBefore])).toEqual([
        [true, []],
        [false, ['Entry 1']]
    ]);
    expect(released).toEqual([1]);
});

test('a write that went while its user was asked about discarding it is still put to the server', async () => {
    const { add, queue, withdrawn } = openQueue(() => new Promise((resolve) => setTimeout(resolve, 100)));
    await add('a', 1);
    const { writes: shown } = queue.store.getState();
    await settle(100);
    await queue.discard(shown);
    await settle();
    expect(withdrawn).toEqual(['Entry 1']);
});

test.each([undefined, 401, 408, 429, 500, 503])('a failure with status %s is tried again', async (status) => {
    const send = jest.fn().mockRejectedValueOnce(failure(status)).mockResolvedValue(undefined);
    const { add, states } = openQueue(send);
    await add('a', 1);
    await settle();
    expect(states()).toEqual(['waiting']);
    await settle(500);
    expect(states()).toEqual([]);
});

test('a checkpoint is not repeated, and progress shows while sending', async () => {
    const upload = jest.fn();
    const { add, queue } = openQueue(async ({ payload }, { checkpoint, reportProgress }) => {
        if (payload.uploaded) {
            reportProgress(0.5);
            return new Promise(() => undefined);
        }
        upload();
        await checkpoint({ ...payload, uploaded: true });
        throw failure();
    });
    await add('a', 1);
    await settle(500);
    expect(upload).toHaveBeenCalledTimes(1);
    expect(queue.store.getState().writes).toMatchObject([{ state: 'sending', progress: 0.5 }]);
});

test("writes wait for their own account, and signing out erases no other's", async () => {
    const storage = memoryStorage();
    const offline = () => Promise.reject(failure());
    const ana = openQueue(offline, storage, 'ana');
    await ana.add('a', 1);
    ana.queue.stop();

    const sendAsBen = jest.fn(offline);
    const ben = openQueue(sendAsBen, storage, 'ben');
    await settle(60_000);
    expect(sendAsBen).not.toHaveBeenCalled();
    await ben.add('a', 2);
    await ben.queue.erase();
    expect(ben.released).toEqual([2]);

    const sent: number[] = [];
    openQueue(async ({ payload }) => void sent.push(payload.value), storage, 'ana');
    await settle();
    expect(sent).toEqual([1]);
    expect(await storage.getAllKeys()).toEqual([]);
});

test('a write that cannot be stored is reported, and never sent', async () => {
    const send = jest.fn();
    const { add, states } = openQueue(send, { ...memoryStorage(), setItem: () => Promise.reject(new Error('Full')) });
    await expect(add('a', 1)).rejects.toThrow('Full');
    expect(states()).toEqual([]);
    expect(send).not.toHaveBeenCalled();
});

const tab = fc.integer({ min: 0, max: 1 });
const step = fc.oneof(
    { weight: 4, arbitrary: fc.record({ act: fc.constant('write'), tab, lane: fc.constantFrom('a', 'b', 'c') }) },
    fc.record({ act: fc.constantFrom('restart', 'resume', 'retry', 'turn the clock back'), tab }),
    { weight: 2, arbitrary: fc.record({ act: fc.constant('wait'), ms: fc.integer({ min: 0, max: 2_000 }) }) }
);
const fate = fc.record({
    outcome: fc.constantFrom('taken', 'request lost', 'answer lost', 'refused'),
    ms: fc.integer({ min: 0, max: 3_000 })
});

test('through failures, restarts and two tabs, the server gets every write once and each lane in order', async () => {
    const property = fc.asyncProperty(fc.array(step, { size: 'large' }), fc.array(fate, { size: 'medium' }), run);
    await fc.assert(property, { seed: 5, numRuns: 60 });

    async function run(steps: any[], fates: { outcome: string; ms: number }[]) {
        const storage = memoryStorage();
        const written: Entry[] = [];
        const applied = new Map<string, Entry>();
        let attempts = 0;
        const send: Send = async ({ id, payload }) => {
            const { outcome, ms } = fates[attempts++] ?? { outcome: 'taken', ms: 0 };
            await new Promise((resolve) => setTimeout(resolve, ms));
            if (outcome === 'request lost') throw failure();
            if (outcome === 'refused') throw failure(409);
            if (!applied.has(id)) applied.set(id, payload);
            if (outcome === 'answer lost') throw failure();
        };
        const tabs = [openQueue(send, storage), openQueue(send, storage)];
        const retryAll = ({ queue }: (typeof tabs)[0]) =>
            Promise.all(queue.store.getState().writes.map(({ id }) => queue.retry(id)));

        for (const { act, tab, lane, ms } of steps) {
            if (act === 'write') {
                written.push({ lane, value: written.length, needs: 'all' });
                await tabs[tab].add(lane, written.length - 1, 'all');
                // The browser tells the other tab.
                await tabs[1 - tab].queue.load();
            } else if (act === 'restart') {
                tabs[tab].queue.stop();
                tabs[tab] = openQueue(send, storage);
            } else if (act === 'resume') tabs[tab].queue.resume();
            else if (act === 'retry') await retryAll(tabs[tab]);
            else if (act === 'wait') await settle(ms);
            else jest.setSystemTime(Date.now() - 600_000);
        }
        while ((await storage.getAllKeys()).length > 0) {
            await retryAll(tabs[0]);
            await settle(30_000);
        }
        tabs.forEach(({ queue }) => queue.stop());

        const byLane = (entries: Entry[]) => entries.toSorted((a, b) => a.lane.localeCompare(b.lane));
        expect(byLane([...applied.values()])).toEqual(byLane(written));
    }
});
