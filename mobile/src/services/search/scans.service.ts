import { findPartsByCode, type FoundPart, type FoundParts } from '@contract/search.contract';

import { scanner } from '../../i18n/scanner';
import { useConnectionStore } from '../../stores/connection.store';
import { isWaiting, rememberScan, settleScan, useScansStore } from '../../stores/scans.store';
import { callApi } from '../api.service';
import { RequestFailure } from '../apiClient';
import { queryClient } from '../queryCache.service';
import { type Pages, pagesKey } from '../reads.service';
import { deviceIndex } from './deviceIndex.service';
import { lookUpCodeOffline } from './offlineSearch';

// On one bar of signal the device's own answer is worth more than a long wait.
const PATIENCE_MS = 5_000;

function describe({ items, nextPage }: FoundParts): string {
    const [first, second] = items;
    if (!first) return scanner.notFound;
    return second ? scanner.partCount(items.length, nextPage !== null) : `${first.partNumber} ${first.name}`;
}

/** Null when the server cannot be reached. A refusal is thrown. */
async function askServer(code: string, timeoutMs?: number): Promise<FoundParts | null> {
    if (!useConnectionStore.getState().isOnline) return null;
    const input = { query: { barcode: code } };
    try {
        const found = await callApi(findPartsByCode, input, { timeoutMs });
        const pages = { pages: [found], pageParams: [null] };
        queryClient.setQueryData<Pages<typeof findPartsByCode>>(pagesKey(findPartsByCode, input), pages);
        return found;
    } catch (error) {
        if (error instanceof RequestFailure && error.isTransient) return null;
        throw error;
    }
}

async function askDevice(code: string): Promise<FoundParts | null> {
    const key = pagesKey(findPartsByCode, { query: { barcode: code } });
    const [earlier] = queryClient.getQueryData<Pages<typeof findPartsByCode>>(key)?.pages ?? [];
    const items = earlier?.items.length ? earlier.items : lookUpCodeOffline(await deviceIndex(), code);
    return items.length > 0 ? { items, nextPage: null } : null;
}

/** The parts that a code leads to, or null when it could not be checked and has been kept for later. */
export async function lookUpScan(code: string): Promise<FoundPart[] | null> {
    const found = (await askServer(code, PATIENCE_MS)) ?? (await askDevice(code));
    rememberScan(code, found && describe(found));
    return found?.items ?? null;
}

export interface CheckedScan {
    code: string;
    outcome: string;
    parts: FoundPart[];
}

/** Looks up the kept codes, oldest first, until the signal goes again. */
export async function checkWaitingScans(): Promise<CheckedScan[]> {
    const checked: CheckedScan[] = [];
    for (const { code } of useScansStore.getState().scans.filter(isWaiting).reverse()) {
        const found = await askServer(code).catch(() => ({ items: [], nextPage: null }));
        if (!found) break;
        settleScan(code, describe(found));
        checked.push({ code, outcome: describe(found), parts: found.items });
    }
    return checked;
}
