import { getManualLinks, type Manual, type ManualLink } from '@contract/manuals.contract';
import once from 'lodash/once';

import { largeFiles } from '../../platform/largeFiles';
import { useConnectionStore } from '../../stores/connection.store';
import type { LocalManual } from '../../stores/downloads.store';
import { callApi } from '../api.service';
import { readCompanion, writeCompanion } from './manualFolder';

const FRESH_LINKS_TIMEOUT_MS = 3_000;

/** All that the viewer needs of a manual, from the device. */
export interface DownloadedCopy {
    manual: Manual;
    /** `end` is exclusive. */
    readRange(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
    links(): Promise<ManualLink[]>;
    texts(): Promise<string[]>;
    share(): Promise<void>;
}

// The catalogue gains parts after a manual is downloaded.
async function renewLinks(manual: Manual): Promise<void> {
    const fresh = await callApi(getManualLinks, { params: { id: manual.id } }, { timeoutMs: FRESH_LINKS_TIMEOUT_MS });
    if (fresh.sha256 === manual.sha256) await writeCompanion(manual, 'links', fresh.items);
}

export function openCopy({ manual, localPath }: LocalManual): DownloadedCopy {
    const openFile = once(() => largeFiles.open(localPath));
    return {
        manual,
        readRange: async (begin, end) => (await openFile()).read(begin, Math.min(end, manual.sizeBytes)),
        async links() {
            if (useConnectionStore.getState().isOnline) await renewLinks(manual).catch(() => undefined);
            return (await readCompanion(manual, 'links')) ?? [];
        },
        texts: async () => (await readCompanion(manual, 'texts')) ?? [],
        share: () => largeFiles.sharePdf(localPath)
    };
}
