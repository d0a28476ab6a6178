import type { FittedPart, ModelSummary } from '@contract/catalogue.contract';
import type { ModelPartMatches } from '@contract/search.contract';
import { isSearchable } from '@contract/searchQuery';
import keyBy from 'lodash/keyBy';
import xor from 'lodash/xor';
import { useMemo, useState } from 'react';

import { STOCK_REFRESH_MS } from '../../services/catalogue/liveStock.service';
import { modelPartsRead, modelRead } from '../../services/catalogue/reads';
import { type ModelPartRow, modelPartRows } from '../../utils/modelPartRows';
import { useCatalogueRead, useFilterText } from './useCatalogueRead';

export interface ModelPartsView {
    rows: ModelPartRow[];
    filter: string;
    /** How the filter was read. */
    matches: ModelPartMatches | undefined;
    inStockOnly: boolean;
    /** How many of the filter's matches the stock switch hides. */
    hiddenCount: number;
    setFilter(filter: string): void;
    setInStockOnly(inStockOnly: boolean): void;
    toggleCategory(category: string): void;
}

/** A model's parts as the rows of its list, after the filter, the stock switch and any collapsed categories. */
export function useModelParts(model: ModelSummary, parts: FittedPart[]): ModelPartsView {
    const [filter, setFilter] = useState('');
    const [inStockOnly, setInStockOnly] = useState(false);
    const [collapsed, setCollapsed] = useState<string[]>([]);
    const q = useFilterText(filter);
    const found = useCatalogueRead(modelPartsRead(model, q), { enabled: isSearchable(q), keepPrevious: true });
    const matches = found.status === 'failed' ? found.held : found.data;
    // Only the rows in sight are polled, so a hidden part's restock is learned from the whole model.
    useCatalogueRead(modelRead(model.id), { enabled: inStockOnly, refetchInterval: STOCK_REFRESH_MS });

    const { rows, hiddenCount } = useMemo(() => {
        const byId = matches ? keyBy(parts, 'id') : {};
        const matching = matches ? matches.partIds.flatMap((id) => byId[id] ?? []) : parts;
        const shown = inStockOnly ? matching.filter(({ active, stock }) => active && stock.quantity > 0) : matching;
        return { rows: modelPartRows(shown, collapsed), hiddenCount: matches ? matching.length - shown.length : 0 };
    }, [parts, matches, inStockOnly, collapsed]);

    return {
        rows,
        filter,
        matches,
        inStockOnly,
        hiddenCount,
        setInStockOnly,
        setFilter(text) {
            // A match must not hide in a collapsed category.
            if (collapsed.length > 0) setCollapsed([]);
            setFilter(text);
        },
        toggleCategory: (category) => setCollapsed((current) => xor(current, [category]))
    };
}
