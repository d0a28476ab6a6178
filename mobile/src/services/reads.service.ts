import type { Collection } from '@contract/common.contract';
import type { Endpoint, EndpointInput, InputOf, ResponseOf } from '@contract/endpoint';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';

import { currentSession } from '../stores/session.store';
import { callApi } from './api.service';
import type { RequestFailure } from './apiClient';
import { type Keeping, queryClient } from './queryCache.service';

export interface ReadSettings {
    keep?: Keeping;
    staleTime?: number;
}

export type PageParam = Collection<unknown>['nextPage'];
export type Pages<E extends Endpoint> = InfiniteData<ResponseOf<E>, PageParam>;

/** Private reads are filed under their account. Without an input, the key matches all of the endpoint's reads. */
export function readKey<E extends Endpoint>(endpoint: E, input?: InputOf<E>): QueryKey {
    const owner = endpoint.access === 'public' ? 'public' : (currentSession()?.user.id ?? 'guest');
    return input ? [owner, endpoint.path, input] : [owner, endpoint.path];
}

export function pagesKey<E extends Endpoint>(endpoint: E, input: InputOf<E>): QueryKey {
    return [...readKey(endpoint, input), 'pages'];
}

function cacheSettings({ keep, staleTime }: ReadSettings): { meta: { keep?: Keeping }; staleTime?: number } {
    return { meta: { keep }, ...(staleTime !== undefined && { staleTime }) };
}

export function readOptions<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    settings: ReadSettings = {}
): UseQueryOptions<ResponseOf<E>, RequestFailure> {
    // Taken with the key, so that a retry never files one account's answer under another.
    const token = currentSession()?.token;
    return {
        queryKey: readKey(endpoint, input),
        queryFn: ({ signal }) => callApi(endpoint, input, { signal, token }),
        ...cacheSettings(settings)
    };
}

export function pagesOptions<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    settings: ReadSettings = {}
): UseInfiniteQueryOptions<ResponseOf<E>, RequestFailure, Pages<E>, QueryKey, PageParam> {
    const token = currentSession()?.token;
    const { query } = input as EndpointInput;
    return {
        queryKey: pagesKey(endpoint, input),
        queryFn: ({ signal, pageParam }) =>
            callApi(endpoint, { ...input, query: { ...query, page: pageParam } }, { signal, token }),
        initialPageParam: null,
        getNextPageParam: (page) => (page as Collection<unknown>).nextPage,
        ...cacheSettings(settings)
    };
}

/** Fetches again what is on screen, and marks the rest as stale. */
export function refreshReads<E extends Endpoint>(endpoint: E, input?: InputOf<E>): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: readKey(endpoint, input) });
}
