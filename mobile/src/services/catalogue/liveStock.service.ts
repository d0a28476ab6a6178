import { listStock, MAX_STOCK_BATCH } from '@contract/catalogue.contract';
import type { Stock } from '@contract/parts.contract';
import chunk from 'lodash/chunk';
import debounce from 'lodash/debounce';

import { useLiveStockStore } from '../../stores/catalogue.store';
import { useConnectionStore } from '../../stores/connection.store';
import { callApi } from '../api.service';

export const STOCK_REFRESH_MS = 30_000;

// Long enough for a screenful of rows to mount, and for a fling to pass rows by.
const GATHER_MS = 400;
const MAX_FIGURES_KEPT = 2_000;

const watchers = new Set<{ partId: string }>();

/** A row's own figure wins only when the supplier confirmed it later. */
export function latestStock(own: Stock, live: Stock | undefined): Stock {
    if (!live) return own;
    return own.updatedAt && live.updatedAt && Date.parse(own.updatedAt) > Date.parse(live.updatedAt) ? own : live;
}

async function fetchStock(partIds: string[]): Promise<void> {
    const { items } = await callApi(listStock, { query: { ids: partIds.join() } });
    useLiveStockStore.setState((known) => {
        const isFull = Object.keys(known).length > MAX_FIGURES_KEPT;
        const figures = items.map(({ partId, ...stock }) => [partId, latestStock(known[partId] ?? stock, stock)]);
        return { ...(isFull ? {} : known), ...Object.fromEntries(figures) };
    }, true);
}

/** Asks for every part on screen in one call. If it fails, the old figures stay and show their age. */
export const refreshWatchedStock = debounce(() => {
    if (!useConnectionStore.getState().isOnline) return;
    const partIds = new Set([...watchers].map(({ partId }) => partId));
    for (const batch of chunk([...partIds].sort(), MAX_STOCK_BATCH)) void fetchStock(batch).catch(() => undefined);
}, GATHER_MS);

/** Keeps a part's figure fresh until the returned function is called. */
export function watchStock(partId: string): () => void {
    const watcher = { partId };
    watchers.add(watcher);
    refreshWatchedStock();
    return () => void watchers.delete(watcher);
}
