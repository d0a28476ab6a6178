import type { Session } from '@contract/accounts.contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import once from 'lodash/once';
import { create } from 'zustand';

import { writes as copy } from '../../i18n/writes';
import { reportCrash } from '../../platform/crashReports';
import { newId } from '../../platform/ids';
import { onOtherTabStorage } from '../../platform/otherTabs';
import { useChatStore } from '../../stores/chat.store';
import { announce } from '../../stores/overlays.store';
import { currentSession, useSessionStore } from '../../stores/session.store';
import { callApi } from '../api.service';
import { discardPhoto } from '../photos.service';
import { queryClient } from '../queryCache.service';
import { uploadPhoto } from '../uploads.service';
import type { QueuedWrite, WriteKind } from './write';
import type { WriteContext } from './writeContext';
import { WRITE_KEY_PREFIX } from './writeJournal';
import { WRITE_KINDS } from './writeKinds';
import { WriteQueue } from './writeQueue';

export type AppWriteKind<Payload> = WriteKind<Payload, WriteContext>;

/** The signed-in account's unsent writes, oldest first. */
export const useWritesStore = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

let current: { session: Session; queue: WriteQueue<WriteContext> } | undefined;

function contextOf(accountId: string, token: string, signal: AbortSignal): WriteContext {
    return {
        accountId,
        queryClient,
        call: (endpoint, input, idempotencyKey) => callApi(endpoint, input, { token, idempotencyKey, signal }),
        async sendMessage(event) {
            const chat = useChatStore.getState();
            if (!chat.client || chat.token !== token || signal.aborted) throw new Error('That message cannot go now');
            await chat.client.send(event);
        },
        uploadPhoto: (photo, reportProgress) => uploadPhoto(photo, { accountId, token, signal, reportProgress }),
        discardPhoto,
        announce
    };
}

function queueOf(accountId: string, token = ''): WriteQueue<WriteContext> {
    const contextFor = (signal: AbortSignal): WriteContext => contextOf(accountId, token, signal);
    return new WriteQueue({ accountId, storage: AsyncStorage, kinds: WRITE_KINDS, contextFor, newId });
}

function currentQueue(): WriteQueue<WriteContext> | undefined {
    const session = currentSession();
    if (session?.token === current?.session.token) return current?.queue;
    current?.queue.stop();
    current = undefined;
    useWritesStore.setState({ writes: [] });
    if (!session) return undefined;

    const queue = queueOf(session.user.id, session.token);
    current = { session, queue };
    queue.store.subscribe((state) => current?.queue === queue && useWritesStore.setState(state));
    queue.load().catch(reportCrash);
    return queue;
}

/** Changes the signed-in account's queue. It rejects, with words to show, when the device could not keep the change. */
export async function changeQueue<Result>(
    change: (queue: WriteQueue<WriteContext>) => Promise<Result>
): Promise<Result> {
    const queue = currentQueue();
    if (!queue) throw new Error(copy.signedOut);
    return change(queue).catch((cause: unknown) => {
        throw new Error(copy.notStored, { cause });
    });
}

/** Gives the write's id once it is safe on the device. */
export function enqueueWrite<Payload>(kind: AppWriteKind<Payload>, payload: Payload): Promise<string> {
    return changeQueue((queue) => queue.enqueue(kind, payload));
}

export async function retryWrite(id: string): Promise<void> {
    await currentQueue()?.retry(id);
}

export function discardWrites(writes: QueuedWrite[]): Promise<void> {
    return changeQueue((queue) => queue.discard(writes));
}

/** For an account that is no longer signed in. */
export function eraseWritesOf(accountId: string): Promise<void> {
    return queueOf(accountId).erase();
}

export async function accountsWithWrites(): Promise<string[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(WRITE_KEY_PREFIX));
    return keys.map((key) => key.slice(WRITE_KEY_PREFIX.length, key.lastIndexOf(':')));
}

export function resumeWrites(): void {
    currentQueue()?.resume();
}

export const startWrites = once(() => {
    currentQueue();
    useSessionStore.subscribe(currentQueue);
    onlineManager.subscribe((isOnline) => isOnline && resumeWrites());
    focusManager.subscribe((isFocused) => isFocused && resumeWrites());
    onOtherTabStorage(({ key, isRemoved }) => {
        const accountId = currentSession()?.user.id;
        if (!key.startsWith(`${WRITE_KEY_PREFIX}${accountId}:`)) return;
        currentQueue()?.load().catch(reportCrash);
        // The other tab has the server's answer, and this one does not.
        if (isRemoved) void queryClient.invalidateQueries({ queryKey: [accountId] });
    });
});
