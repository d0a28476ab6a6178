import { listManualRevisions, type Manual, MAX_REVISION_IDS } from '@contract/manuals.contract';
import chunk from 'lodash/chunk';

import { useDownloadsStore } from '../../stores/downloads.store';
import { callApi } from '../api.service';
import { fetchCompanions } from './companions';
import { noteCurrentRevision, renewCopy } from './downloadQueue';

/** Learns which downloads have been revised or withdrawn, and renews the companions that the server has read anew. */
export async function checkDownloads(signal?: AbortSignal): Promise<void> {
    const held = Object.values(useDownloadsStore.getState().copies).map(({ manual }) => manual);
    const current = new Map<string, Manual>();
    for (const some of chunk(held, MAX_REVISION_IDS)) {
        const ids = some.map(({ id }) => id).join();
        const { items } = await callApi(listManualRevisions, { query: { ids } }, { signal });
        for (const manual of items) current.set(manual.id, manual);
    }
    for (const { id } of held) await noteCurrentRevision(id, current.get(id));

    for (const { id, sha256, contentVersion } of held) {
        if (signal?.aborted) return;
        const manual = current.get(id);
        if (manual?.sha256 !== sha256) continue;
        // One that fails is still readable as it was, and is tried again in the next round.
        if (manual.contentVersion === contentVersion || (await fetchCompanions(manual, signal).catch(() => false)))
            await renewCopy(manual);
    }
}
