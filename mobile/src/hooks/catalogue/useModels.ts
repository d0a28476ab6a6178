import { listModels, type Manufacturer, type ModelSummary } from '@contract/catalogue.contract';
import type { NamedRef } from '@contract/parts.contract';
import { useEffect, useMemo } from 'react';

import { allModelsOf, noteManufacturerUsed, touched, trimModelPages } from '../../services/catalogue/browsing.service';
import { filterModels, mergeModels, type ModelFilter, type ModelMatches } from '../../utils/modelFilter';
import { useDebounced } from '../useDebounced';
import { type PagedRead, usePagedRead } from '../useRead';
import { useManufacturers } from './useManufacturers';
import { useOnceSavedAreLoaded, useRecentModels, useSavedModels } from './useSavedModels';

const TYPING_PAUSE_MS = 200;
const NONE: ModelSummary[] = [];

export interface ModelsView {
    manufacturer: (NamedRef & Partial<Manufacturer>) | undefined;
    equipmentTypes: string[];
    read: PagedRead<ModelSummary>;
    nearest: boolean;
}

/** Saved and recent models, which may lie deeper in the list than any cached page. */
function useModelsOnDevice(manufacturerId: string): ModelSummary[] {
    const saved = useSavedModels();
    const recent = useRecentModels();
    return useMemo(
        () =>
            mergeModels(
                saved.map(({ model }) => model),
                recent
            ).filter((model) => model.manufacturerId === manufacturerId),
        [saved, recent, manufacturerId]
    );
}

/** A maker's models. A list that has been loaded to its end is filtered here; a longer one by the server. */
export function useModels(manufacturerId: string, { text, equipmentType }: ModelFilter): ModelsView {
    const onDevice = useModelsOnDevice(manufacturerId);
    // With an empty fallback, a read says when it has gone unconfirmed even though it has nothing of its own.
    const all = usePagedRead(listModels, allModelsOf(manufacturerId), { fallback: NONE });
    const isWhole = all.firstPage !== undefined && all.more === 'none';

    const q = useDebounced(text.trim(), TYPING_PAUSE_MS);
    const asksServer = !isWhole && (q !== '' || equipmentType !== undefined);
    const filtered = usePagedRead(
        listModels,
        { params: { id: manufacturerId }, query: { q, equipmentType } },
        { enabled: asksServer, keepPrevious: true, fallback: NONE }
    );
    const source = asksServer ? filtered : all;
    const { data: sourced, isStandIn, isUnconfirmed, firstPage } = source;
    const loaded = all.data;

    const matches = useMemo((): ModelMatches | undefined => {
        if (!sourced) return undefined;
        if (isUnconfirmed) {
            const known = filterModels(mergeModels(sourced, loaded ?? [], onDevice), { text, equipmentType });
            const isAnswered = !isStandIn && (isWhole || asksServer);
            return known.items.length > 0 || isAnswered ? known : undefined;
        }
        if (isWhole) return filterModels(sourced, { text, equipmentType });
        if (isStandIn && sourced.length === 0) return undefined;
        return { items: sourced, nearest: firstPage?.nearest ?? false };
    }, [sourced, isUnconfirmed, isStandIn, isWhole, asksServer, firstPage, loaded, onDevice, text, equipmentType]);

    const isPartial = isUnconfirmed && isStandIn;
    const read = useOnceSavedAreLoaded<PagedRead<ModelSummary>>({
        ...source,
        ...(isPartial && { more: 'unavailable', loadMore: () => void source.refresh() }),
        data: matches?.items,
        isUnconfirmed: isUnconfirmed && matches !== undefined,
        status: matches ? 'ready' : !sourced ? source.status : isUnconfirmed ? 'unavailable' : 'loading'
    });

    const listed = useManufacturers().data?.find(({ id }) => id === manufacturerId);
    const glimpsed = touched.manufacturer?.id === manufacturerId ? touched.manufacturer : undefined;
    useEffect(() => {
        noteManufacturerUsed(manufacturerId);
        return () => trimModelPages(manufacturerId);
    }, [manufacturerId]);

    return {
        manufacturer: all.firstPage?.manufacturer ?? listed ?? glimpsed,
        equipmentTypes: all.firstPage?.equipmentTypes ?? [],
        read,
        nearest: matches?.nearest ?? false
    };
}
