import { findPartsByCode, type FoundPart, searchParts } from '@contract/search.contract';
import { isSearchable } from '@contract/searchQuery';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, useState } from 'react';

import { deviceIndex } from '../../services/search/deviceIndex.service';
import { lookUpCodeOffline, searchOffline } from '../../services/search/offlineSearch';
import type { PartIndex } from '../../services/search/partIndex';
import { useDebounced } from '../useDebounced';
import { type PagedRead, usePagedRead } from '../useRead';

const DEBOUNCE_MS = 300;
// As the fallback, it tells "no answer yet" from "no parts".
const NO_ANSWER: FoundPart[] = [];

export interface SearchFilters {
    manufacturerId?: string;
    inStock?: boolean;
}

export interface FoundPartsRead extends PagedRead<FoundPart> {
    /** The parts are the device's own matches, which are not the whole catalogue's. */
    isFromDevice: boolean;
}

export interface PartSearch extends FoundPartsRead {
    /** What the results answer: the text, once typing has paused. Empty while it is too short. */
    query: string;
    correctedQuery: string | null;
}

function needsDevice({ isStandIn, isUnconfirmed }: PagedRead<FoundPart>): boolean {
    return isStandIn && isUnconfirmed;
}

function useDeviceIndex(isNeeded: boolean): PartIndex | undefined {
    const [index, setIndex] = useState<PartIndex>();
    useEffect(() => {
        if (isNeeded) void deviceIndex().then(setIndex);
    }, [isNeeded]);
    return isNeeded ? index : undefined;
}

function useBestParts(read: PagedRead<FoundPart>, deviceParts: FoundPart[] | undefined): FoundPartsRead {
    // A part added to the catalogue between two pages pushes another onto both.
    const data = useMemo(() => read.data && uniqBy(read.data, 'id'), [read.data]);
    if (deviceParts) return { ...read, data: deviceParts, isUnconfirmed: false, isFromDevice: true };
    const isAwaited = read.isStandIn && read.data?.length === 0;
    return {
        ...read,
        data,
        ...(isAwaited && { data: undefined, status: 'loading', isUnconfirmed: false }),
        isFromDevice: false
    };
}

/** The server's results, or the device's while the server is slow or out of reach. */
export function usePartSearch(text: string, { manufacturerId, inStock }: SearchFilters = {}): PartSearch {
    const settled = useDebounced(text.trim(), DEBOUNCE_MS);
    const query = isSearchable(settled) ? settled : '';
    const read = usePagedRead(
        searchParts,
        { query: { q: query, manufacturerId, inStock: inStock ? 'true' : undefined } },
        { enabled: query !== '', keepPrevious: true, fallback: NO_ANSWER }
    );
    const index = useDeviceIndex(needsDevice(read));
    const offline = useMemo(
        () => index && searchOffline(index, { q: query, manufacturerId, inStock }),
        [index, query, manufacturerId, inStock]
    );
    const correctedQuery = (offline ?? read.firstPage)?.correctedQuery ?? null;
    return { ...useBestParts(read, offline?.items), query, correctedQuery };
}

export function usePartsWithCode(code: string): FoundPartsRead {
    const read = usePagedRead(findPartsByCode, { query: { barcode: code } }, { fallback: NO_ANSWER });
    const index = useDeviceIndex(needsDevice(read));
    return useBestParts(
        read,
        useMemo(() => index && lookUpCodeOffline(index, code), [index, code])
    );
}
