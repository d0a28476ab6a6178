import type { Manual } from '@contract/manuals.contract';
import { useShallow } from 'zustand/react/shallow';

import { manualsCopy } from '../../i18n/manuals';
import { cancelDownload, deleteDownloads, pauseDownload } from '../../services/downloads/downloadQueue';
import { type DownloadStatus, downloadStatusOf, stillToDownload } from '../../services/downloads/downloadStatus';
import { useConnectionStore } from '../../stores/connection.store';
import { type DownloadFault, useDownloadsStore } from '../../stores/downloads.store';
import { askToConfirm } from '../../stores/overlays.store';
import { formatBytes } from '../../utils/format';
import { useStartDownloads } from './useStartDownloads';

export interface ManualDownload {
    status: DownloadStatus;
    /** Some revision of it can be read offline. */
    isOnDevice: boolean;
    fault: DownloadFault | undefined;
    receivedBytes: number;
    /** Also resumes, retries and updates. */
    start(): void;
    startOnMobileData(): void;
    pause(): void;
    cancel(): void;
    remove(): void;
}

async function deleteIfSure({ id, title, sizeBytes }: Manual): Promise<void> {
    const isSure = await askToConfirm({
        title: manualsCopy.deleteQuestion,
        message: manualsCopy.deleteHint(title, formatBytes(sizeBytes)),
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
            status: downloadStatusOf(manual, all, connection),
            isOnDevice: manual.id in all.copies,
            fault: all.downloads[manual.id]?.fault,
            wifiOnly: all.downloads[manual.id]?.wifiOnly,
            receivedBytes: all.receivedBytes[manual.id] ?? 0
        }))
    );
    return {
        ...state,
        start: () => startDownloads([manual], { wifiOnly }),
        startOnMobileData: () => startDownloads([manual]),
        pause: () => void pauseDownload(manual.id),
        cancel: () => void cancelDownload(manual.id),
        remove: () => void deleteIfSure(manual)
    };
}

export function useStillToDownload(manuals: Manual[]): Manual[] {
    return useDownloadsStore(useShallow((state) => stillToDownload(manuals, state)));
}
