import { listManuals, type Manual, type ManualType, searchManualPages } from '@contract/manuals.contract';

import { manualsNamed } from '../../services/downloads/downloadSearch';
import { refreshReads } from '../../services/reads.service';
import { useDownloadsStore } from '../../stores/downloads.store';
import { useIsOnline } from '../useIsOnline';
import { type Read, usePagedRead } from '../useRead';
import { recheckDownloads, useDownloadedManuals } from './useDownloadedManuals';
import {
    complete,
    followedBy,
    type Found,
    MIN_TEXT_QUERY_LENGTH,
    type PageHits,
    useNeedsDevice,
    usePageHits
} from './usePageHits';

export interface ManualFilters {
    query: string;
    type: ManualType | undefined;
    onlyDownloaded: boolean;
}

export interface ManualSearch extends Pick<
    Read<unknown>,
    'isUnconfirmed' | 'isSearching' | 'error' | 'fetchedAt' | 'refresh'
> {
    /** The downloads were searched, by choice or because the server cannot be reached. */
    isLocal: boolean;
    named: Found<Manual>;
    inside: PageHits;
    hasInsideFailed: boolean;
    /** Downloads that a search inside could not look in, and whether those were all of them. */
    scans: Manual[];
    hasOnlyScans: boolean;
}

/** Manuals by name and pages by their text: from the server, or from the downloads. */
export function useManualSearch({ query, type, onlyDownloaded }: ManualFilters): ManualSearch {
    const isOnline = useIsOnline();
    const isLoaded = useDownloadsStore((state) => state.isLoaded);
    const { held, latest, withdrawn } = useDownloadedManuals();
    const options = { enabled: !onlyDownloaded, keepPrevious: true, keep: query ? 'never' : undefined } as const;
    const served = usePagedRead(listManuals, { query: { q: query, type } }, options);
    const isLocal = useNeedsDevice(served) || onlyDownloaded;
    const inside = usePageHits(query, { type, onlyDownloaded });

    const isOfType = (manual: Manual): boolean => !type || manual.type === type;
    const own = complete(isLoaded ? manualsNamed((isLocal ? latest : withdrawn).filter(isOfType), query) : undefined);
    const searchesDownloads = inside.isLocal && query.length >= MIN_TEXT_QUERY_LENGTH;
    const searched = searchesDownloads ? held.filter(isOfType) : [];
    const scans = searched.filter(({ hasText }) => !hasText);
    return {
        isLocal,
        named: isLocal ? own : followedBy(served, own),
        inside,
        hasInsideFailed: searchesDownloads && !isLocal,
        // Offline, the strip already says that these are the device's own.
        isUnconfirmed: isOnline && !onlyDownloaded && (isLocal || served.isUnconfirmed),
        isSearching: served.isSearching || inside.isSearching,
        error: served.error,
        fetchedAt: served.fetchedAt,
        scans,
        hasOnlyScans: scans.length > 0 && scans.length === searched.length,
        refresh() {
            for (const endpoint of [listManuals, searchManualPages]) void refreshReads(endpoint);
            void recheckDownloads();
            return served.refresh();
        }
    };
}
