import {
    type Manual,
    type ManualPageHit,
    MANUALS_PER_PAGE,
    type ManualType,
    MAX_MANUAL_QUERY_LENGTH,
    searchManualPages
} from '@contract/manuals.contract';
import { useQuery } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useMemo, useState } from 'react';

import { searchDownloads } from '../../services/downloads/downloadSearch';
import { useDownloadsStore } from '../../stores/downloads.store';
import { useIsOnline } from '../useIsOnline';
import { type PagedRead, type Read, usePagedRead } from '../useRead';
import { useDownloadedManuals } from './useDownloadedManuals';

export const MIN_TEXT_QUERY_LENGTH = 2;

/** `data` is missing until there is an answer. */
export type Found<Item> = Pick<PagedRead<Item>, 'data' | 'more' | 'loadMore'>;

export interface PageHits extends Omit<Found<unknown>, 'data'>, Pick<Read<unknown>, 'isSearching'> {
    hits: ManualPageHit[] | undefined;
    /** Only the downloads were searched, by choice or because the server gave no answer. */
    isLocal: boolean;
}

export function complete<Item>(data: Item[] | undefined): Found<Item> {
    return { data, more: 'none', loadMore: noop };
}

/** All of the server's results, and then the device's own. */
export function followedBy<Item>(served: Found<Item>, own: Found<Item>): Found<Item> {
    if (!served.data || served.more !== 'none' || own.data?.length === 0) return served;
    return own.data ? { ...own, data: [...served.data, ...own.data] } : served.data.length > 0 ? served : own;
}

/** True with no signal, and when the server is failing or slow and there is no earlier answer to show. */
export function useNeedsDevice({ data, isOutOfReach, status }: Read<unknown>): boolean {
    return !useIsOnline() || (data === undefined && (isOutOfReach || status === 'failed'));
}

function useInsideDownloads(manuals: Manual[], query: string): Found<ManualPageHit> {
    const [wanted, setWanted] = useState({ query, count: MANUALS_PER_PAGE });
    const count = wanted.query === query ? wanted.count : MANUALS_PER_PAGE;
    const isLoaded = useDownloadsStore((state) => state.isLoaded);
    const { data, isFetching } = useQuery({
        queryKey: [
            'device',
            'inside downloads',
            query,
            count,
            manuals.map((it) => [it.id, it.sha256, it.contentVersion])
        ],
        queryFn: () => searchDownloads(manuals, query, count + 1),
        enabled: manuals.length > 0,
        networkMode: 'always',
        placeholderData: (shorter) => (count > MANUALS_PER_PAGE ? shorter : undefined),
        gcTime: 0,
        meta: { keep: 'never' }
    });
    const hits = useMemo(() => data?.slice(0, count), [data, count]);
    const hasMore = data !== undefined && (data.length > count || isFetching);
    if (isLoaded && manuals.length === 0) return complete([]);
    return {
        data: hits,
        more: hasMore ? 'available' : 'none',
        loadMore: () => void (hasMore && !isFetching && setWanted({ query, count: count * 2 }))
    };
}

/** The pages that have a query's words, the best first: from the server, or from the downloads. */
export function usePageHits(
    query: string,
    { type, onlyDownloaded = false }: { type?: ManualType; onlyDownloaded?: boolean } = {}
): PageHits {
    const q = query.slice(0, MAX_MANUAL_QUERY_LENGTH).trim();
    const isSearchable = q.length >= MIN_TEXT_QUERY_LENGTH;
    const { held, withdrawn } = useDownloadedManuals();
    const options = { enabled: isSearchable && !onlyDownloaded, keepPrevious: true, keep: 'never' } as const;
    const served = usePagedRead(searchManualPages, { query: { q, type } }, options);
    const isLocal = useNeedsDevice(served) || onlyDownloaded;

    const searched = (isLocal ? held : withdrawn).filter((manual) => isSearchable && (!type || manual.type === type));
    const own = useInsideDownloads(searched, q);
    const { data, more, loadMore } = isLocal || !isSearchable ? own : followedBy(served, own);
    return { hits: data, more, loadMore, isLocal, isSearching: !isLocal && served.isSearching };
}
