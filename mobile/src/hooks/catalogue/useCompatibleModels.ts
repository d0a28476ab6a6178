import type { FittedModel, PartDetail } from '@contract/catalogue.contract';
import { useEffect, useState } from 'react';

import { compatibleModelsRead } from '../../services/catalogue/reads';
import { useCatalogueList, useFilterText } from './useCatalogueRead';

export const MODELS_SHOWN_AT_FIRST = 6;
const MODELS_PER_STEP = 25;

export interface CompatibleModelsView {
    models: FittedModel[];
    /** Whether the list goes on, and if so why the rest is not shown yet. */
    rest: 'none' | 'folded' | 'loading' | 'unavailable';
    showMore(): void;
}

/** The part's own answer holds the first models. The filter takes a piece of a name, or all that a rating plate says. */
export function useCompatibleModels(part: PartDetail, filter: string): CompatibleModelsView {
    const [limit, setLimit] = useState(MODELS_SHOWN_AT_FIRST);
    const q = useFilterText(filter);
    const hasEveryModel = part.models.length >= part.modelCount;
    const needsRead = q !== '' || (!hasEveryModel && limit > part.models.length);
    const read = useCatalogueList(compatibleModelsRead(part, q), { enabled: needsRead });
    const models = (needsRead && read.data) || (q === '' ? part.models : []);

    const { loadMore } = read;
    const needsPage = needsRead && read.more === 'available' && limit > models.length;
    useEffect(() => void (needsPage && loadMore()), [needsPage, loadMore]);

    function restOf(): CompatibleModelsView['rest'] {
        if (q !== filter.trim()) return 'loading';
        if (models.length > limit) return 'folded';
        if (!needsRead) return hasEveryModel ? 'none' : 'folded';
        if (needsPage || read.status === 'loading') return 'loading';
        if (read.more === 'available') return 'folded';
        return !read.data || read.more === 'unavailable' || (read.isPartial && !hasEveryModel) ? 'unavailable' : 'none';
    }

    return { models: models.slice(0, limit), rest: restOf(), showMore: () => setLimit(limit + MODELS_PER_STEP) };
}
