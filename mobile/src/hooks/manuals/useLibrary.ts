import { listManuals } from '@contract/manuals.contract';
import { useState } from 'react';

import { manualsCopy } from '../../i18n/manuals';
import { useDownloadsStore } from '../../stores/downloads.store';
import { useReadingStore } from '../../stores/reading.store';
import { useDebounced } from '../useDebounced';
import { usePagedRead } from '../useRead';
import { type LibraryRow, manualRows, section, shelf } from './libraryRows';
import { type ManualFilters, type ManualSearch, useManualSearch } from './useManualSearch';
import type { Found } from './usePageHits';

export const TYPING_PAUSE_MS = 300;
const NAMED_BEFORE_INSIDE = 3;
const NEWLY_ADDED_COUNT = 8;
const NO_FILTERS: ManualFilters = { query: '', type: undefined, onlyDownloaded: false };

export interface Library {
    filters: ManualFilters;
    setFilters(change: Partial<ManualFilters>): void;
    clearFilters(): void;
    /** The query that the rows answer, which trails the typing. */
    query: string;
    search: ManualSearch;
    /** Missing while the first answer loads. */
    rows: LibraryRow[] | undefined;
    paging: Omit<Found<unknown>, 'data'>;
}

function useShelves(isLocal: boolean, librarySize: number): LibraryRow[] {
    const recent = useReadingStore((state) => state.recent);
    const copies = useDownloadsStore((state) => state.copies);
    // In a small library the shelf would only repeat the list.
    const showsNewest = !isLocal && librarySize > NEWLY_ADDED_COUNT;
    const newest = usePagedRead(listManuals, { query: { sort: 'newest' } });
    return [
        ...shelf(manualsCopy.recentlyRead, isLocal ? recent.filter(({ id }) => id in copies) : recent),
        ...shelf(manualsCopy.newlyAdded, (showsNewest && newest.data?.slice(0, NEWLY_ADDED_COUNT)) || [])
    ];
}

export function useLibrary(): Library {
    const [filters, setFilters] = useState(NO_FILTERS);
    const [unfoldedQuery, setUnfoldedQuery] = useState<string>();
    const settled = useDebounced(filters.query.trim(), TYPING_PAUSE_MS);
    const query = filters.query === '' ? '' : settled;
    const search = useManualSearch({ ...filters, query });
    const { isLocal, named, inside } = search;
    const [manuals, hits] = [named.data ?? [], inside.hits ?? []];
    const shelves = useShelves(isLocal, manuals.length);

    // A long run of manuals would bury the pages found inside, so it is folded until asked for.
    const isFolded = hits.length > 0 && manuals.length > NAMED_BEFORE_INSIDE && unfoldedQuery !== query;
    const isPagingManuals = !isFolded && named.more !== 'none';

    function resultRows(): LibraryRow[] {
        const more: LibraryRow = { kind: 'more', key: 'more', show: () => setUnfoldedQuery(query) };
        const hitRows = hits.map((hit): LibraryRow => ({ kind: 'hit', key: `${hit.manual.id} ${hit.page}`, hit }));
        return [
            ...section(
                manualsCopy.matching,
                isFolded ? [...manualRows(manuals.slice(0, NAMED_BEFORE_INSIDE)), more] : manualRows(manuals)
            ),
            ...section(
                inside.isLocal ? manualsCopy.insideDownloads : manualsCopy.inside,
                isPagingManuals ? [] : hitRows
            )
        ];
    }

    function browsingRows(): LibraryRow[] {
        if (filters.type || filters.onlyDownloaded) return manualRows(manuals);
        return [...shelves, ...section(isLocal ? manualsCopy.onDevice : manualsCopy.all, manualRows(manuals))];
    }

    const isLoading = !named.data || (manuals.length === 0 && !inside.hits);
    return {
        filters,
        setFilters: (change) => setFilters((current) => ({ ...current, ...change })),
        clearFilters: () => setFilters(NO_FILTERS),
        query,
        search,
        rows: isLoading ? undefined : query ? resultRows() : browsingRows(),
        paging: isPagingManuals ? named : inside
    };
}
