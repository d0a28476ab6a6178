import type { ManualDiagrams, Scan } from '@contract/diagrams.contract';
import type { Manual, ManualLink } from '@contract/manuals.contract';
import once from 'lodash/once';

import { largeFiles } from '../../platform/largeFiles';
import { useConnectionStore } from '../../stores/connection.store';
import type { LocalManual } from '../../stores/downloads.store';
import { fetchCompanion } from './companions';
import { readHeldScan } from './downloadedDrawings';
import { readCompanion } from './manualFolder';

const FRESH_LINKS_TIMEOUT_MS = 3_000;

/** All that the viewer needs of a manual, from the device. */
export interface DownloadedCopy {
    manual: Manual;
    /** `end` is exclusive. */
    readRange(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
    links(): Promise<ManualLink[]>;
    texts(): Promise<string[]>;
    /** Null for a download that has not been brought up to date since drawings were first read. */
    diagrams(): Promise<ManualDiagrams | null>;
    /** Asks the server for them again. */
    renewDiagrams(): Promise<boolean>;
    scan(page: number): Promise<Scan | undefined>;
    share(): Promise<void>;
}

export function openCopy({ manual, localPath }: LocalManual): DownloadedCopy {
    const openFile = once(() => largeFiles.open(localPath));
    return {
        manual,
        readRange: async (begin, end) => (await openFile()).read(begin, Math.min(end, manual.sizeBytes)),
        async links() {
            // The catalogue gains parts after a manual is downloaded.
            if (useConnectionStore.getState().isOnline) {
                await fetchCompanion(manual, 'links', { timeoutMs: FRESH_LINKS_TIMEOUT_MS }).catch(() => undefined);
            }
            return (await readCompanion(manual, 'links')) ?? [];
        },
        texts: async () => (await readCompanion(manual, 'texts')) ?? [],
        diagrams: async () => (await readCompanion(manual, 'diagrams')) ?? null,
        renewDiagrams: () => fetchCompanion(manual, 'diagrams', {}),
        scan: (page) => readHeldScan(manual, page),
        share: () => largeFiles.sharePdf(localPath)
    };
}
