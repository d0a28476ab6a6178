// Follows the server's change feed into the device's copy. Each page is stored with its cursor, so any stop is resumed.
import type { Holding } from '@catalogue/index';
import { pathOf } from '@contract/endpoint';
import { type CatalogueSize, getCatalogueSize, getFeedPage } from '@contract/feed.contract';
import isEqual from 'lodash/isEqual';

import { askCopy } from '../../platform/catalogueCopy';
import type { CopyStatus } from '../../platform/copyOperations';
import { deviceFiles } from '../../platform/files';
import { host } from '../../platform/host';
import {
    type CatalogueChoice,
    type CopyState,
    useCatalogueChoiceStore,
    useCopyStore
} from '../../stores/catalogueCopy.store';
import { useConnectionStore } from '../../stores/connection.store';
import { currentSession } from '../../stores/session.store';
import { callApi } from '../api.service';
import { RequestFailure } from '../apiClient';
import { fetchBytes } from '../fetchBytes';
import { announceCopyChange, readCopyStatus } from './copy.service';

const UNASKED_BYTES = 10_000_000;
/** About as many pages of changes as make up those bytes. */
const UNASKED_PAGES = 50;
const SPARE_BYTES = 50_000_000;

export const holdingOf = ({ keep, makerIds }: CatalogueChoice): Holding =>
    keep === 'makers' ? [...makerIds].sort() : 'all';
export const makersParameterOf = (holding: Holding): string | undefined =>
    holding === 'all' ? undefined : holding.join();

/** What stands in the way of the rest of a large download. */
async function obstacleTo(whole: CatalogueSize, progress: number, bytesHeld: number): Promise<CopyState['hold']> {
    const size = {
        parts: whole.parts,
        sentBytes: whole.sentBytes * (1 - progress),
        storedBytes: Math.max(0, whole.storedBytes - bytesHeld) + SPARE_BYTES
    };
    if ((await deviceFiles.freeBytes()) < size.storedBytes) return { reason: 'noSpace', size };
    const isCostly = size.sentBytes >= UNASKED_BYTES && (useConnectionStore.getState().isMetered || host.savesData());
    return isCostly && !useCatalogueChoiceStore.getState().mayUseMobileData ? { reason: 'offered', size } : undefined;
}

async function takePage(
    token: string,
    cursor: string | null,
    holding: Holding,
    signal: AbortSignal
): Promise<{ more: boolean; status: CopyStatus }> {
    const path = pathOf(getFeedPage, { query: { cursor, makers: makersParameterOf(holding) } });
    const page = await fetchBytes(path, {
        type: 'application/json',
        headers: { Authorization: `Bearer ${token}` },
        signal
    });
    const { more, hasChanged } = await askCopy('applyFeedPage', cursor, page, holding);
    const status = await readCopyStatus();
    if (hasChanged) announceCopyChange();
    return { more, status };
}

let pagesSinceCaughtUp = 0;

async function follow(signal: AbortSignal): Promise<CopyState['hold']> {
    const choice = useCatalogueChoiceStore.getState();
    const holding = holdingOf(choice);
    let status = await readCopyStatus();
    let size: CatalogueSize | undefined;

    if (choice.keep === 'none' && status.cursor !== null) {
        await askCopy('dropFeed');
        await readCopyStatus();
        announceCopyChange();
    }
    let more = choice.keep !== 'none' && status.isDurable;
    while (more) {
        const token = currentSession()?.token;
        if (!token || !useConnectionStore.getState().isOnline) return undefined;
        const isFullPass = status.progress !== null || !isEqual(status.holds, holding);
        if (isFullPass || pagesSinceCaughtUp >= UNASKED_PAGES) {
            size ??= await callApi(getCatalogueSize, { query: { makers: makersParameterOf(holding) } }, { signal });
            const hold = await obstacleTo(size, status.progress ?? 0, status.sizeBytes);
            if (hold) return hold;
        }
        if (useCopyStore.getState().hold?.reason !== 'failed') useCopyStore.setState({ hold: undefined });
        ({ more, status } = await takePage(token, status.cursor, holding, signal));
        useCopyStore.setState({ hold: undefined });
        pagesSinceCaughtUp = more ? pagesSinceCaughtUp + 1 : 0;
        // Agreeing to one download is not agreeing to the next.
        if (!more && choice.mayUseMobileData && !signal.aborted)
            useCatalogueChoiceStore.setState({ mayUseMobileData: false });
    }
    return undefined;
}

let run: { stop: AbortController; ended: Promise<void> } | undefined;

/** Brings the copy up to date, as far as the signal, the space and the engineer's choice allow. It never rejects. */
export function followFeed(): Promise<void> {
    const stop = new AbortController();
    run ??= {
        stop,
        ended: follow(stop.signal)
            .catch((error: unknown) =>
                error instanceof RequestFailure && error.status === 0 ? undefined : ({ reason: 'failed' } as const)
            )
            .then((hold) => {
                run = undefined;
                useCopyStore.setState({ hold });
            })
    };
    return run.ended;
}

/** For a new choice or account, or when signal returns: a request that is under way may be for the old one, or dead. */
export async function restartFeed(): Promise<void> {
    run?.stop.abort();
    await run?.ended;
    await followFeed();
}

/** An engineer who has been shown the size agrees to fetch it, even over mobile data. */
export function chooseCatalogue(choice: CatalogueChoice, hasSeenSize: boolean): Promise<void> {
    useCatalogueChoiceStore.setState({ ...choice, mayUseMobileData: hasSeenSize });
    return restartFeed();
}
