import { listStock, MAX_STOCK_BATCH } from '@contract/catalogue.contract';
import chunk from 'lodash/chunk';
import debounce from 'lodash/debounce';
import difference from 'lodash/difference';

import { askCopy } from '../../platform/catalogueCopy';
import { useConnectionStore } from '../../stores/connection.store';
import { callApi } from '../api.service';
import { announceCopyChange } from './copy.service';

export const STOCK_REFRESH_MS = 30_000;

// Long enough for a screenful of rows to mount, and for a fling to pass rows by.
const GATHER_MS = 400;

const watchers = new Set<{ partId: string }>();

/** Parts that the catalogue has deleted, and the copy with it, though an old message may still show them. */
export const deletedPartIds = new Set<string>();

async function fetchStock(partIds: string[]): Promise<void> {
    const askedAt = Date.now();
    const { items: stock } = await callApi(listStock, { query: { ids: partIds.join() } });
    const deleted = difference(
        partIds,
        stock.map(({ partId }) => partId)
    );
    for (const id of deleted) deletedPartIds.add(id);
    if (await askCopy('keepPoll', { stock, gone: { parts: deleted } }, askedAt)) announceCopyChange();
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
