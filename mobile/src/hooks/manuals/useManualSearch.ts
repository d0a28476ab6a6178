import {
    listManualRevisions,
    listManuals,
    type Manual,
    type ManualPageHit,
    MANUALS_PER_PAGE,
    type ManualType,
    searchManualPages
} from '@contract/manuals.contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useMemo, useState } from 'react';

import { manualsNamed, searchDownloads } from '../../services/downloads/downloadSearch';
import { refreshReads } from '../../services/reads.service';
import { useDownloadsStore } from '../../stores/downloads.store';
import { useIsOnline } from '../useIsOnline';
import { type PagedRead, type Read, usePagedRead } from '../useRead';
import { useDownloadedManuals } from './useDownloadedManuals';

const MIN_TEXT_QUERY_LENGTH = 2;

export interface ManualFilters {
    query: string;
    type: ManualType | undefined;
    onlyDownloaded: boolean;
}

/** `data` is missing until there is an answer. */
export type Found<Item> = Pick<PagedRead<Item>, 'data' | 'more' | 'loadMore'>;

export interface ManualSearch extends Pick<Read<unknown>, 'isUnconfirmed' | 'fetchedAt' | 'refresh'> {
    /** The downloads were searched, by choice or because the server cannot be reached. */
    isLocal: boolean;
    named: Found<Manual>;
    inside: Found<ManualPageHit>;
    hasInsideFailed: boolean;
    /** Downloads that a search inside could not look in, and whether those were all of them. */
    scans: Manual[];
    hasOnlyScans: boolean;
}

function complete<Item>(data: Item[] | undefined): Found<Item> {
    return { data, more: 'none', loadMore: noop };
}

function useInsideDownloads(manuals: Manual[], query: string, enabled: boolean): Found<ManualPageHit> {
    const [wanted, setWanted] = useState({ query, count: MANUALS_PER_PAGE });
    const count = wanted.query === query ? wanted.count : MANUALS_PER_PAGE;
    const { data, isFetching } = useQuery({
        queryKey: ['device', 'inside downloads', query, count, manuals.map(({ id, sha256 }) => id + sha256)],
        queryFn: ({ signal }) => searchDownloads(manuals, query, count + 1, signal),
        enabled,
        networkMode: 'always',
        placeholderData: keepPreviousData,
        gcTime: 0,
        meta: { keep: 'never' }
    });
    const hasMore = data !== undefined && (data.length > count || isFetching);
    return {
        data: useMemo(() => data?.slice(0, count), [data, count]),
        more: hasMore ? 'available' : 'none',
        loadMore: () => void (hasMore && !isFetching && setWanted({ query, count: count * 2 }))
    };
}

/** Manuals by name and pages by their text: from the server, or from the downloads. */
export function useManualSearch({ query, type, onlyDownloaded }: ManualFilters): ManualSearch {
    const isOnline = useIsOnline();
    const isLoaded = useDownloadsStore((state) => state.isLoaded);
    const { held, latest } = useDownloadedManuals();
    const searchesText = query.length >= MIN_TEXT_QUERY_LENGTH;
    const input = { query: { q: query, type } };
    const named = usePagedRead(listManuals, input, {
        enabled: !onlyDownloaded,
        keepPrevious: true,
        keep: query ? 'never' : undefined
    });
    const isLocal = onlyDownloaded || !isOnline || named.status === 'failed';
    const inside = usePagedRead(searchManualPages, input, {
        enabled: searchesText && !isLocal,
        keepPrevious: true,
        keep: 'never'
    });

    const isOfType = (manual: Manual): boolean => !type || manual.type === type;
    const searched = held.filter(isOfType);
    const insideDownloads = useInsideDownloads(searched, query, searchesText && isLocal);
    const scans = isLocal && searchesText ? searched.filter(({ hasText }) => !hasText) : [];
    const hasInsideFailed = searchesText && !isLocal && inside.status === 'failed';
    return {
        isLocal,
        named: isLocal ? complete(isLoaded ? manualsNamed(latest.filter(isOfType), query) : undefined) : named,
        inside: !searchesText || hasInsideFailed ? complete([]) : isLocal ? insideDownloads : inside,
        hasInsideFailed,
        // Offline, the strip already says that these are the device's own.
        isUnconfirmed: isOnline && !onlyDownloaded && (isLocal || named.isUnconfirmed),
        fetchedAt: named.fetchedAt,
        scans,
        hasOnlyScans: scans.length > 0 && scans.length === searched.length,
        refresh() {
            for (const endpoint of [listManuals, listManualRevisions, searchManualPages]) void refreshReads(endpoint);
            return named.refresh();
        }
    };
}
