import type { Session } from '@contract/accounts.contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import once from 'lodash/once';
import { create } from 'zustand';

import { writes as copy } from '../../i18n/writes';
import { reportCrash } from '../../platform/crashReports';
import { newId } from '../../platform/ids';
import { onOtherTabStorage } from '../../platform/otherTabs';
import { currentSession, useSessionStore } from '../../stores/session.store';
import { onAccountLeaving } from '../account.service';
import { callApi } from '../api.service';
import { queryClient } from '../queryCache.service';
import type { QueuedWrite, WriteKind } from './write';
import type { WriteContext } from './writeContext';
import { WRITE_KEY_PREFIX } from './writeJournal';
import { WriteQueue } from './writeQueue';

export type AppWriteKind<Payload> = WriteKind<Payload, WriteContext>;

/** The signed-in account's unsent writes, oldest first. */
export const useWritesStore = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

const kinds: AppWriteKind<unknown>[] = [];

// Kept after its session ends, until another begins, so that signing out can erase it.
let latest: { session: Session; queue: WriteQueue<WriteContext> } | undefined;

/** Call as a feature loads, so that writes left from the last run are sent before any of its screens opens. */
export function addWriteKinds(...added: AppWriteKind<unknown>[]): void {
    kinds.push(...added);
}

function openQueue({ token, user }: Session): WriteQueue<WriteContext> {
    const context: WriteContext = {
        accountId: user.id,
        token,
        queryClient,
        call: (endpoint, input, idempotencyKey) => callApi(endpoint, input, { token, idempotencyKey })
    };
    const queue = new WriteQueue({ accountId: user.id, storage: AsyncStorage, kinds, context, newId });
    queue.store.subscribe((state) => currentSession()?.token === token && useWritesStore.setState(state));
    queue.load().catch(reportCrash);
    return queue;
}

function currentQueue(): WriteQueue<WriteContext> | undefined {
    const session = currentSession();
    if (session?.token !== latest?.session.token) {
        latest?.queue.stop();
        useWritesStore.setState({ writes: [] });
        if (session) latest = { session, queue: openQueue(session) };
    }
    return session ? latest?.queue : undefined;
}

/** Gives the write's id once it is safe on the device. It rejects, with words to show, when it is not. */
export async function enqueueWrite<Payload>(kind: AppWriteKind<Payload>, payload: Payload): Promise<string> {
    const queue = currentQueue();
    if (!queue) throw new Error(copy.signedOut);
    if (!kinds.includes(kind)) throw new Error(`${kind.name} was not given to addWriteKinds`);
    return queue.enqueue(kind, payload).catch((cause: unknown) => {
        throw new Error(copy.notStored, { cause });
    });
}

export async function retryWrite(id: string): Promise<void> {
    await currentQueue()?.retry(id);
}

export async function discardWrite(id: string): Promise<void> {
    await currentQueue()?.discard(id);
}

export function resumeWrites(): void {
    currentQueue()?.resume();
}

export const startWrites = once(() => {
    currentQueue();
    useSessionStore.subscribe(currentQueue);
    onlineManager.subscribe((isOnline) => isOnline && resumeWrites());
    focusManager.subscribe((isFocused) => isFocused && resumeWrites());
    onAccountLeaving((userId) => (latest?.session.user.id === userId ? latest.queue.erase() : undefined));
    onOtherTabStorage(({ key, isRemoved }) => {
        const accountId = currentSession()?.user.id;
        if (!key.startsWith(`${WRITE_KEY_PREFIX}${accountId}:`)) return;
        currentQueue()?.load().catch(reportCrash);
        // The other tab has the server's answer, and this one does not.
        if (isRemoved) void queryClient.invalidateQueries({ queryKey: [accountId] });
    });
});
