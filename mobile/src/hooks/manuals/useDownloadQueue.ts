import { useEffect } from 'react';

import { reportCrash } from '../../platform/crashReports';
import { prepareIndexes } from '../../services/downloads/downloadIndex';
import { startDownloadQueue } from '../../services/downloads/downloadQueue';
import { useDownloadedManuals } from './useDownloadedManuals';

/** Mounted once, for the app's life. It also keeps finished downloads checked and indexed. */
export function useDownloadQueue(): void {
    const { held } = useDownloadedManuals();
    useEffect(startDownloadQueue, []);
    useEffect(() => void prepareIndexes(held).catch(reportCrash), [held]);
}
