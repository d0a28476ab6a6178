import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, notifyManager, type Query, QueryClient } from '@tanstack/react-query';
import {
    type PersistedClient,
    persistQueryClientRestore,
    persistQueryClientSave
} from '@tanstack/react-query-persist-client';
import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import { AppState } from 'react-native';

import { fitToBudget } from '../utils/fitToBudget';
import { RequestFailure } from './apiClient';
import { onCopyChange, readCopyStatus } from './catalogue/copy.service';
import { checkPartReferences, withPartReferences, withPartsRestored } from './catalogue/partReferences';
import { pieceStorage } from './pieceStorage';

const STORED_BYTES = 1_500_000;
const IDLE_READS_IN_MEMORY = 300;
const MAX_RETRIES = 4;
const RETRY_FAILED_READ_MS = 10_000;

/** `pinned` reads are never dropped to make room; `never` reads are not stored at all. */
export type Keeping = 'pinned' | 'never';

// The default, a timer, leaves an answer waiting behind a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

const isTransient = (error: unknown): boolean => error instanceof RequestFailure && error.isTransient;

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            gcTime: Infinity,
            staleTime: 30_000,
            networkMode: 'offlineFirst',
            retry: (failures, error) => isTransient(error) && failures < MAX_RETRIES,
            // A read that is on screen never stays failed once the server has recovered.
            refetchInterval: ({ state }) => isTransient(state.error) && RETRY_FAILED_READ_MS
        }
    }
});

type StoredRead = DehydratedState['queries'][number];

// Measured once for each answer, as the cache is saved after every change.
const answerSizes = new WeakMap<object, number>();

function storedSizeOf({ queryHash, state }: StoredRead): number {
    const answer = Object(state.data) as object;
    const size = answerSizes.get(answer) ?? new TextEncoder().encode(JSON.stringify(state.data)).length;
    answerSizes.set(answer, size);
    return size + 2 * queryHash.length + 400;
}

function serialize(client: PersistedClient): string {
    const entries = client.clientState.queries.map((read) => ({
        read,
        bytes: storedSizeOf(read),
        updatedAt: read.state.dataUpdatedAt,
        pinned: read.meta?.keep === 'pinned'
    }));
    // A failed refetch leaves the last answer good.
    const settled = {
        status: 'success',
        fetchStatus: 'idle',
        error: null,
        fetchFailureCount: 0,
        fetchFailureReason: null
    };
    const queries = fitToBudget(entries, STORED_BYTES).map(({ read }) => ({
        ...read,
        state: { ...read.state, ...settled }
    }));
    return JSON.stringify({ ...client, clientState: { queries, mutations: [] } }, withPartReferences);
}

let isRestoredInPart = false;

async function deserialize(json: string): Promise<PersistedClient> {
    const client = JSON.parse(json) as PersistedClient;
    const queries = await withPartsRestored(client.clientState.queries);
    isRestoredInPart = queries.length < client.clientState.queries.length;
    return { ...client, clientState: { queries, mutations: [] } };
}

const isWorthStoring = ({ meta }: Query): boolean => meta?.keep !== 'never';

const persistence: Parameters<typeof persistQueryClientSave>[0] = {
    queryClient,
    persister: createAsyncStoragePersister({
        storage: pieceStorage,
        key: 'reads',
        throttleTime: 0,
        serialize,
        deserialize
    }),
    dehydrateOptions: { shouldDehydrateQuery: (read) => read.state.data !== undefined && isWorthStoring(read) }
};

export const saveReads = (): Promise<void> => persistQueryClientSave(persistence);

// Saving serialises the whole cache, so it waits until the screen that asked for an answer has drawn it.
const saveSoon = debounce(saveReads, 300, { maxWait: 1_500 });

const checkReferencesSoon = debounce(async () => {
    const stored = queryClient.getQueryCache().getAll().filter(isWorthStoring);
    if (await checkPartReferences(stored.map(({ state }) => state.data)).catch(noop)) await saveReads();
}, 500);

function dropOldestIdleReads(): void {
    const cache = queryClient.getQueryCache();
    const idle = cache.getAll().filter((read) => read.getObserversCount() === 0 && read.meta?.keep !== 'pinned');
    sortBy(idle, [({ state }) => state.fetchStatus === 'idle', ({ state }) => -state.dataUpdatedAt])
        .slice(IDLE_READS_IN_MEMORY)
        .forEach((read) => cache.remove(read));
}

export async function restoreReads(): Promise<void> {
    // The library discards a cache that it cannot read; the app then starts with an empty one.
    await persistQueryClientRestore({ ...persistence, maxAge: Infinity }).catch(() => undefined);
    setInterval(dropOldestIdleReads, 60_000);
    // A tab that cannot open the copy must not replace the stored lists with the few reads that it could restore.
    if (isRestoredInPart && !(await readCopyStatus().catch(noop))?.isDurable) return;

    queryClient.getQueryCache().subscribe((event) => {
        const isChanged = event.type === 'removed' || (event.type === 'updated' && event.action.type !== 'fetch');
        if (!isChanged || !isWorthStoring(event.query)) return;
        void saveSoon();
        void checkReferencesSoon();
    });
    onCopyChange(() => void checkReferencesSoon());
    AppState.addEventListener('change', () => void saveSoon.flush());
}

/** Takes reads out of memory and off the device at once. */
export async function forgetReads(predicate: (read: Query) => boolean): Promise<void> {
    queryClient.removeQueries({ predicate });
    await saveReads();
}
