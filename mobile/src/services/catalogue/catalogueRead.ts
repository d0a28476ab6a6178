// A read of the catalogue has two sources that give the same shape: the device's copy and the server.
import type { Holding } from '@catalogue/index';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import get from 'lodash/get';
import noop from 'lodash/noop';

import { askCopy } from '../../platform/catalogueCopy';
import { type CopyState, useCopyStore } from '../../stores/catalogueCopy.store';
import { useConnectionStore } from '../../stores/connection.store';
import { currentSession } from '../../stores/session.store';
import { RequestFailure } from '../apiClient';
import { queryClient } from '../queryCache.service';
import type { PageParam } from '../reads.service';
import { onCopyChange, reportCopyFailure } from './copy.service';

/** Long enough for an answer that was fetched at touch-down to reach its screen. */
const HANDOVER_MS = 3_000;
// On one bar of signal the device's own answer is worth more than a long wait.
const PATIENCE_MS = 5_000;

/**
 * How far the device's answer can be trusted.
 * - `whole`: the feed has brought everything that bears on it, so the server would say the same.
 * - `seen`: it is what the server said before. It shows at once, and the server is asked again.
 * - `partial`: there may be more. It shows only when the server cannot answer.
 */
export type Coverage = 'whole' | 'seen' | 'partial';

export interface CatalogueRead<Answer> {
    key: QueryKey;
    fromServer(page: PageParam, options: { signal?: AbortSignal; timeoutMs?: number }): Promise<Answer>;
    fromCopy(page: PageParam): Promise<Answer | null>;
    coverageOf(answer: Answer, holds: Holding | null): Coverage;
    /** How long the server's answer is used without asking again. */
    freshForMs?: number;
}

export interface CopyAnswer<Answer> {
    answer: Answer | undefined;
    coverage: Coverage;
}

/** For any query whose key begins with `copy`. It is read again whenever the copy changes. */
export const COPY_QUERY = {
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: HANDOVER_MS,
    meta: { keep: 'never' }
} as const;

onCopyChange(() => {
    queryClient.removeQueries({ queryKey: ['copy'], predicate: (query) => query.getObserversCount() === 0 });
    // Invalidating alone would let a first read that is under way stand.
    void queryClient
        .cancelQueries({ queryKey: ['copy'] })
        .then(() => queryClient.invalidateQueries({ queryKey: ['copy'] }));
});

/** While the feed is being followed, a whole answer needs no call to the server. */
export const isFed = ({ status, hold }: CopyState): boolean =>
    Boolean(status?.holds) && status?.progress === null && hold === undefined;
const isFedNow = (): boolean => currentSession() !== null && isFed(useCopyStore.getState());

async function askDevice<Answer>(read: CatalogueRead<Answer>, page: PageParam): Promise<CopyAnswer<Answer>> {
    const [{ holds }, answer] = await Promise.all([askCopy('copyState'), read.fromCopy(page)]).catch(
        (error: unknown) => {
            reportCopyFailure(error);
            throw error;
        }
    );
    return answer === null
        ? { answer: undefined, coverage: 'partial' }
        : { answer, coverage: read.coverageOf(answer, holds) };
}

type PagesOptions<Page> = UseInfiniteQueryOptions<
    Page,
    RequestFailure,
    InfiniteData<Page, PageParam>,
    QueryKey,
    PageParam
>;

const nextPageOf = (answer: unknown): PageParam => get(answer, 'nextPage', null);

export function copyOptions<Answer>(read: CatalogueRead<Answer>): PagesOptions<CopyAnswer<Answer>> {
    return {
        ...COPY_QUERY,
        queryKey: ['copy', ...read.key],
        queryFn: ({ pageParam }) => askDevice(read, pageParam),
        initialPageParam: null,
        getNextPageParam: ({ answer }) => nextPageOf(answer)
    };
}

/** The answer lasts only while it is shown. What it says is kept in the copy. */
export function serverOptions<Answer>(read: CatalogueRead<Answer>): PagesOptions<Answer> {
    const { freshForMs = HANDOVER_MS } = read;
    return {
        queryKey: ['server', ...read.key],
        queryFn: ({ pageParam, signal }) => read.fromServer(pageParam, { signal }),
        initialPageParam: null,
        getNextPageParam: nextPageOf,
        staleTime: freshForMs,
        gcTime: freshForMs,
        meta: { keep: 'never' }
    };
}

/** Starts a screen's read at touch-down, so that its answer is ready, or on its way, when the finger lifts. */
export function prepare<Answer>(read: CatalogueRead<Answer>): void {
    const askServer = (): Promise<void> => queryClient.prefetchInfiniteQuery(serverOptions(read));
    const held = queryClient.fetchInfiniteQuery(copyOptions(read)).catch(noop);
    if (!isFedNow()) void askServer();
    else void held.then((data) => data?.pages[0]?.coverage === 'whole' || void askServer());
}

/** The device's first page, if the server would say the same. */
export async function wholeAnswerTo<Answer>(read: CatalogueRead<Answer>): Promise<Answer | undefined> {
    const held = isFedNow() ? await askDevice(read, null).catch(noop) : undefined;
    return held?.coverage === 'whole' ? held.answer : undefined;
}

export interface Fetched<Answer> {
    answer: Answer | undefined;
    /** False when the server could not be reached, and the answer is only what the device has. */
    isConfirmed: boolean;
}

/**
 * A first page, for code that is not a screen. A whole answer from the device is used if `isEnough` accepts it.
 * Otherwise the server is asked, and the device answers only if the server cannot. A refusal is thrown.
 */
export async function fetchCatalogue<Answer>(
    read: CatalogueRead<Answer>,
    isEnough: (answer: Answer) => boolean = () => true
): Promise<Fetched<Answer>> {
    const whole = await wholeAnswerTo(read);
    if (whole && isEnough(whole)) return { answer: whole, isConfirmed: true };
    try {
        if (useConnectionStore.getState().isOnline)
            return { answer: await read.fromServer(null, { timeoutMs: PATIENCE_MS }), isConfirmed: true };
    } catch (error) {
        if (!(error instanceof RequestFailure && error.isTransient)) throw error;
    }
    return { answer: (await read.fromCopy(null).catch(noop)) ?? undefined, isConfirmed: false };
}
