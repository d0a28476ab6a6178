import { listStock, MAX_STOCK_BATCH } from '@contract/catalogue.contract';
import type { PartSummary } from '@contract/parts.contract';
import chunk from 'lodash/chunk';
import debounce from 'lodash/debounce';
import difference from 'lodash/difference';
import noop from 'lodash/noop';

import { askCopy } from '../../platform/catalogueCopy';
import { useConnectionStore } from '../../stores/connection.store';
import { callApi } from '../api.service';
import { announceCopyChange, partInCopy, reportCopyFailure } from './copy.service';

export const STOCK_REFRESH_MS = 30_000;

// Long enough for a screenful of rows to mount, and for a fling to pass rows by.
const GATHER_MS = 400;

const watchers = new Set<{ partId: string }>();

/** What the last poll said that the copy cannot: that a part on an old message is deleted, or anything if the disk is full. */
const unkept = new Map<string, Partial<PartSummary>>();

/** The latest that this device knows of a part. */
export async function latestOf(partId: string): Promise<Partial<PartSummary>> {
    return { ...(await partInCopy(partId).catch(noop)), ...unkept.get(partId) };
}

async function fetchStock(partIds: string[]): Promise<void> {
    const askedAt = Date.now();
    const { items: stock } = await callApi(listStock, { query: { ids: partIds.join() } });
    const deleted = difference(
        partIds,
        stock.map(({ partId }) => partId)
    );
    for (const id of deleted) unkept.set(id, { active: false });
    try {
        const hasChanged = await askCopy('keepPoll', { stock, gone: { parts: deleted } }, askedAt);
        const keptAtLast = stock.filter(({ partId }) => unkept.delete(partId));
        if (hasChanged || keptAtLast.length > 0) announceCopyChange();
    } catch (error) {
        reportCopyFailure(error);
        for (const { partId, active, ...figure } of stock) unkept.set(partId, { active, stock: figure });
        announceCopyChange();
    }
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
