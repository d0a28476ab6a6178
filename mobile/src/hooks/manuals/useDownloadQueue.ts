import { useEffect } from 'react';

import { startDownloadQueue } from '../../services/downloads/downloadQueue';

/** Mounted once, for the app's life. */
export function useDownloadQueue(): void {
    useEffect(startDownloadQueue, []);
}
