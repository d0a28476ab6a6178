import { type FittedModel, listCompatibleModels, type PartDetail } from '@contract/catalogue.contract';
import { matchesFilter } from '@contract/modelMatching';
import { useEffect, useState } from 'react';

import { useDebounced } from '../useDebounced';
import { usePagedRead } from '../useRead';

export const MODELS_SHOWN_AT_FIRST = 6;
const MODELS_PER_STEP = 25;
const TYPING_PAUSE_MS = 200;

export interface CompatibleModelsView {
    models: FittedModel[];
    /** Whether the list goes on, and if so why the rest is not shown yet. */
    rest: 'none' | 'folded' | 'loading' | 'unavailable';
    showMore(): void;
}

/** The part's own answer holds the first models. The server is asked only to filter or page beyond them. */
export function useCompatibleModels(part: PartDetail, filter: string): CompatibleModelsView {
    const [limit, setLimit] = useState(MODELS_SHOWN_AT_FIRST);
    const q = useDebounced(filter.trim(), TYPING_PAUSE_MS);
    const isWhole = part.models.length >= part.modelCount;
    const asksServer = !isWhole && (filter.trim() !== '' || limit > part.models.length);
    const atHand = part.models.filter(({ name, code, manufacturer }) =>
        matchesFilter(filter, [name, code, manufacturer.name])
    );
    const read = usePagedRead(
        listCompatibleModels,
        { params: { id: part.id }, query: { q } },
        { enabled: asksServer && q === filter.trim(), fallback: atHand }
    );
    const isAnswered = asksServer && !read.isStandIn && q === filter.trim();
    const models = (isAnswered && read.data) || atHand;

    const { loadMore } = read;
    const needsPage = isAnswered && read.more === 'available' && limit > models.length;
    useEffect(() => void (needsPage && loadMore()), [needsPage, loadMore]);

    function restOf(): CompatibleModelsView['rest'] {
        if (models.length > limit) return 'folded';
        if (isWhole || (isAnswered && read.more === 'none')) return 'none';
        if (read.more === 'unavailable' || (!isAnswered && read.isUnconfirmed)) return 'unavailable';
        return needsPage || (asksServer && !isAnswered) ? 'loading' : 'folded';
    }

    return { models: models.slice(0, limit), rest: restOf(), showMore: () => setLimit(limit + MODELS_PER_STEP) };
}
