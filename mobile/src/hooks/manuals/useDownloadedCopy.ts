import { useMemo } from 'react';

import { type DownloadedCopy, openCopy } from '../../services/downloads/downloadedCopy';
import { useDownloadsStore } from '../../stores/downloads.store';

/** The copy keeps its identity until it is updated or deleted. Before `isLoaded`, its absence means nothing. */
export function useDownloadedCopy(manualId: string): { copy: DownloadedCopy | undefined; isLoaded: boolean } {
    const local = useDownloadsStore(({ copies }) => copies[manualId]);
    const isLoaded = useDownloadsStore((state) => state.isLoaded);
    return { copy: useMemo(() => local && openCopy(local), [local]), isLoaded };
}
