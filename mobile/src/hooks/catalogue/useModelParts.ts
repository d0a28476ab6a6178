import type { FittedPart } from '@contract/catalogue.contract';
import xor from 'lodash/xor';
import { useMemo, useState } from 'react';

import { latestStock } from '../../services/catalogue/liveStock.service';
import { useLiveStockStore } from '../../stores/catalogue.store';
import { filterParts, type ModelPartRow, modelPartRows } from '../../utils/modelPartRows';

export interface ModelPartsView {
    rows: ModelPartRow[];
    filter: string;
    inStockOnly: boolean;
    setFilter(filter: string): void;
    setInStockOnly(inStockOnly: boolean): void;
    toggleCategory(category: string): void;
}

/** A model's parts as the rows of its list, after the filter, the stock switch and any collapsed categories. */
export function useModelParts(parts: FittedPart[]): ModelPartsView {
    const [filter, setFilter] = useState('');
    const [inStockOnly, setInStockOnly] = useState(false);
    const [collapsed, setCollapsed] = useState<string[]>([]);
    const liveStock = useLiveStockStore((figures) => (inStockOnly ? figures : undefined));

    const rows = useMemo(() => {
        const available = liveStock
            ? parts.filter(({ id, active, stock }) => active && latestStock(stock, liveStock[id]).quantity > 0)
            : parts;
        return modelPartRows(filterParts(available, filter), collapsed);
    }, [parts, liveStock, filter, collapsed]);

    return {
        rows,
        filter,
        inStockOnly,
        setInStockOnly,
        setFilter(text) {
            // A match must not hide in a collapsed category.
            if (collapsed.length > 0) setCollapsed([]);
            setFilter(text);
        },
        toggleCategory: (category) => setCollapsed((current) => xor(current, [category]))
    };
}
