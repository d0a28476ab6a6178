import type { Manual } from '@contract/manuals.contract';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { manualsCopy } from '../../i18n/manuals';
import { deviceFiles } from '../../platform/files';
import { deleteDownloads } from '../../services/downloads/downloadQueue';
import { useDownloadsStore } from '../../stores/downloads.store';
import { askToConfirm } from '../../stores/overlays.store';
import { formatBytes } from '../../utils/format';
import { useStillToDownload } from './useDownload';
import { useDownloadedManuals } from './useDownloadedManuals';

export interface Storage {
    isLoaded: boolean;
    unfinished: Manual[];
    downloaded: Manual[];
    outdated: Manual[];
    usedBytes: number;
    freeBytes: number | undefined;
    deleteAll(): Promise<void>;
}

/** In the order that they will be fetched. */
export function useUnfinishedDownloads(): Manual[] {
    return useDownloadsStore(
        useShallow(({ downloads }) => sortBy(Object.values(downloads), 'position').map(({ manual }) => manual))
    );
}

export function useStorage(): Storage {
    const { held, latest, withdrawn } = useDownloadedManuals();
    const unfinished = useUnfinishedDownloads();
    const isLoaded = useDownloadsStore((state) => state.isLoaded);
    const partialBytes = useDownloadsStore(({ receivedBytes }) => sum(Object.values(receivedBytes)));
    const usedBytes = sumBy(held, 'sizeBytes') + partialBytes;
    const downloaded = latest.filter((manual) => !unfinished.some(({ id }) => id === manual.id));
    const [freeBytes, setFreeBytes] = useState<number>();
    useEffect(() => {
        deviceFiles.freeBytes().then(setFreeBytes, () => setFreeBytes(undefined));
    }, [held.length, unfinished.length]);

    async function deleteAll(): Promise<void> {
        const isSure = await askToConfirm({
            title: manualsCopy.deleteAllQuestion,
            message:
                withdrawn.length > 0
                    ? manualsCopy.deleteWithdrawnHint(withdrawn.map(({ title }) => title))
                    : manualsCopy.deleteAllHint(formatBytes(usedBytes)),
            confirmLabel: manualsCopy.deleteAll,
            destructive: true
        });
        if (isSure) await deleteDownloads([...unfinished, ...downloaded].map(({ id }) => id));
    }

    return {
        isLoaded,
        unfinished,
        downloaded,
        outdated: useStillToDownload(downloaded),
        usedBytes,
        freeBytes,
        deleteAll
    };
}
