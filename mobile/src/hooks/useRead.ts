import type { Collection } from '@contract/common.contract';
import type { Endpoint, InputOf, ResponseOf } from '@contract/endpoint';
import { keepPreviousData, type QueryObserverBaseResult, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { RequestFailure } from '../services/apiClient';
import { pagesKey, pagesOptions, readOptions, type ReadSettings } from '../services/reads.service';
import { useIsOnline } from './useIsOnline';
import { useLoadMore } from './useLoadMore';
import { useUser } from './useUser';

// With the pause in typing, the device has answered within 2.5 s.
const SLOW_AFTER_MS = 1_800;
// A quicker answer needs no sign, which would only flicker.
const SEARCHING_AFTER_MS = 200;

export interface Read<Data> {
    data: Data | undefined;
    /** `unavailable`: the server cannot be reached and the device has no copy. */
    status: 'loading' | 'ready' | 'unavailable' | 'failed';
    /** The last failure, even while it is being tried again. */
    error: RequestFailure | null;
    /** The server is offline, failing or slow, so whatever the device can answer is worth showing. */
    isOutOfReach: boolean;
    /** The previous input's data is still showing, while this one's is awaited. */
    isSearching: boolean;
    /** The data is the device's copy, which the server has not confirmed. */
    isUnconfirmed: boolean;
    /** The data is the fallback, or the previous input's. */
    isStandIn: boolean;
    fetchedAt: number | undefined;
    refresh(): Promise<unknown>;
}

export interface PagedRead<Item> extends Read<Item[]> {
    more: 'none' | 'available' | 'unavailable';
    loadMore(): void;
}

export interface UseReadOptions<Data> extends ReadSettings {
    enabled?: boolean;
    refetchInterval?: number;
    /** Shown until the server answers: what the previous screen knew, or what is saved on the device. */
    fallback?: Data;
    /** Keeps the last input's data on screen while the next loads. */
    keepPrevious?: boolean;
}

export type ItemOf<E extends Endpoint> = ResponseOf<E> extends Collection<infer Item> ? Item : never;

function useHasLasted(isSo: boolean, durationMs: number): boolean {
    const [hasLasted, setHasLasted] = useState(false);
    useEffect(() => {
        if (!isSo) return setHasLasted(false);
        const timer = setTimeout(() => setHasLasted(true), durationMs);
        return () => clearTimeout(timer);
    }, [isSo, durationMs]);
    return hasLasted && isSo;
}

export const useIsSearching = (showsPrevious: boolean): boolean => useHasLasted(showsPrevious, SEARCHING_AFTER_MS);

/** Offline, a refetch waits for signal, and a spinner would wait with it. */
export function briefly(work: Promise<unknown>): Promise<unknown> {
    return Promise.race([work, new Promise((resolve) => setTimeout(resolve, SLOW_AFTER_MS))]);
}

export function useReadState<Data>(
    query: QueryObserverBaseResult<unknown, RequestFailure>,
    fetched: Data | undefined,
    fallback: Data | undefined
): Read<Data> {
    const isOnline = useIsOnline();
    const isSlow = useHasLasted(query.isFetching, SLOW_AFTER_MS);
    const isAwaited = useIsSearching(query.isPlaceholderData && query.isFetching);
    const isRefused = query.error !== null && !query.error.isTransient;
    const isOutOfReach = !isRefused && (!isOnline || isSlow || query.isError || query.failureCount > 0);
    // Another input's answer must not pose as this one's when none is coming.
    const own = query.isPlaceholderData && isOutOfReach ? undefined : fetched;
    const data = isRefused ? undefined : (own ?? fallback);
    const statusWithoutData = !isOnline && !isRefused ? 'unavailable' : query.isError ? 'failed' : 'loading';
    return {
        data,
        status: data === undefined ? statusWithoutData : 'ready',
        error: query.error ?? query.failureReason,
        isOutOfReach,
        isSearching: isAwaited && !isOutOfReach,
        isUnconfirmed: data !== undefined && isOutOfReach,
        isStandIn: data !== undefined && (own === undefined || query.isPlaceholderData),
        fetchedAt: query.dataUpdatedAt || undefined,
        refresh: () => briefly(query.refetch())
    };
}

function useObserverOptions(
    endpoint: Endpoint,
    { enabled = true, refetchInterval, keepPrevious }: UseReadOptions<unknown>
): { enabled: boolean; refetchInterval?: number; placeholderData?: typeof keepPreviousData } {
    const user = useUser();
    return {
        enabled: enabled && (endpoint.access === 'public' || user !== undefined),
        ...(refetchInterval !== undefined && { refetchInterval }),
        placeholderData: keepPrevious ? keepPreviousData : undefined
    };
}

/** Server data: from the device's cache first, then confirmed. */
export function useRead<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options: UseReadOptions<ResponseOf<E>> = {}
): Read<ResponseOf<E>> {
    const query = useQuery({ ...readOptions(endpoint, input, options), ...useObserverOptions(endpoint, options) });
    return useReadState(query, query.data, options.fallback);
}

/** The same for a collection, page after page. Leave `page` out of the input. */
export function usePagedRead<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options: UseReadOptions<ItemOf<E>[]> = {}
): PagedRead<ItemOf<E>> & { firstPage: ResponseOf<E> | undefined } {
    const query = useInfiniteQuery({
        ...pagesOptions(endpoint, input, options),
        ...useObserverOptions(endpoint, options)
    });
    const pages = query.data?.pages;
    const items = useMemo(() => pages?.flatMap((page) => (page as Collection<ItemOf<E>>).items), [pages]);
    const read = useReadState(query, items, options.fallback);
    const isOnline = useIsOnline();
    const hasMore = query.hasNextPage && !read.isStandIn;
    const loadMore = useLoadMore(pagesKey(endpoint, input), query, hasMore);
    return {
        ...read,
        firstPage: read.data === items ? pages?.[0] : undefined,
        more: !hasMore ? 'none' : isOnline && !query.isFetchNextPageError ? 'available' : 'unavailable',
        loadMore
    };
}
