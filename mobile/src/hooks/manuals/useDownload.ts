import type { Manual } from '@contract/manuals.contract';
import { useShallow } from 'zustand/react/shallow';

import { manualsCopy } from '../../i18n/manuals';
import { cancelDownload, deleteDownloads, pauseDownload } from '../../services/downloads/downloadQueue';
import { type DownloadStatus, downloadStatusOf, stillToDownload } from '../../services/downloads/downloadStatus';
import { useConnectionStore } from '../../stores/connection.store';
import { type DownloadFault, type LocalManual, useDownloadsStore } from '../../stores/downloads.store';
import { askToConfirm } from '../../stores/overlays.store';
import { formatBytes } from '../../utils/format';
import { useStartDownloads } from './useStartDownloads';

export interface ManualDownload {
    /** Until the device's records have been read, the status means nothing. */
    isLoaded: boolean;
    status: DownloadStatus;
    /** The revision of it that can be read offline. */
    copy: LocalManual | undefined;
    fault: DownloadFault | undefined;
    receivedBytes: number;
    /** Of the revision that is being fetched. */
    totalBytes: number;
    /** Also resumes, retries and updates. */
    start(): void;
    startOnMobileData(): void;
    pause(): void;
    cancel(): void;
    remove(): void;
}

async function deleteIfSure({ manual: { id, title, sizeBytes }, isWithdrawn }: LocalManual): Promise<void> {
    const isSure = await askToConfirm({
        title: manualsCopy.deleteQuestion,
        message: isWithdrawn
            ? manualsCopy.deleteWithdrawnHint([title])
            : manualsCopy.deleteHint(title, formatBytes(sizeBytes)),
        confirmLabel: manualsCopy.delete,
        destructive: true
    });
    if (isSure) await deleteDownloads([id]);
}

export function useDownload(manual: Manual): ManualDownload {
    const connection = useConnectionStore();
    const startDownloads = useStartDownloads();
    const { wifiOnly, ...state } = useDownloadsStore(
        useShallow((all) => ({
            isLoaded: all.isLoaded,
            status: downloadStatusOf(manual, all, connection),
            copy: all.copies[manual.id],
            fault: all.downloads[manual.id]?.fault,
            wifiOnly: all.downloads[manual.id]?.wifiOnly,
            receivedBytes: all.receivedBytes[manual.id] ?? 0,
            totalBytes: (all.downloads[manual.id]?.manual ?? manual).sizeBytes
        }))
    );
    return {
        ...state,
        start: () => startDownloads([manual], { wifiOnly }),
        startOnMobileData: () => startDownloads([manual]),
        pause: () => void pauseDownload(manual.id),
        cancel: () => void cancelDownload(manual.id),
        remove: () => void (state.copy && deleteIfSure(state.copy))
    };
}

export function useStillToDownload(manuals: Manual[]): Manual[] {
    return useDownloadsStore(useShallow((state) => (state.isLoaded ? stillToDownload(manuals, state) : [])));
}
