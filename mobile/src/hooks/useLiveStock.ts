import type { PartSummary, Stock } from '@contract/parts.contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { latestStock, watchStock } from '../services/catalogue/liveStock.service';
import { useLiveStockStore } from '../stores/catalogue.store';

/** A part's stock, refreshed with that of every other part on the focused screen. */
export function useLiveStock({ id, stock }: Pick<PartSummary, 'id' | 'stock'>): Stock {
    useFocusEffect(useCallback(() => watchStock(id), [id]));
    const live = useLiveStockStore((figures) => figures[id]);
    return latestStock(stock, live);
}
