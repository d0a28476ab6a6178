import type { Manual } from '@contract/manuals.contract';
import type { ReactElement } from 'react';

import { type ManualDownload, useDownload } from '../../hooks/manuals/useDownload';
import { manualsCopy } from '../../i18n/manuals';
import { IconButton, type IconButtonProps } from '../IconButton';

function actionOf({ title }: Manual, { status, start, pause, remove }: ManualDownload): IconButtonProps {
    const inviting = { ink: 'brand', fill: 'brandTint', onPress: start } as const;
    switch (status) {
        case 'none':
            return { icon: 'download-outline', label: manualsCopy.downloadOne(title), ...inviting };
        case 'outdated':
            return { icon: 'cloud-download-outline', label: manualsCopy.updateOne(title), ...inviting };
        case 'paused':
            return { icon: 'play', label: manualsCopy.resumeOne(title), ...inviting };
        case 'failed':
            return { icon: 'refresh', label: manualsCopy.retryOne(title), ...inviting };
        case 'downloaded':
            return { icon: 'trash-outline', label: manualsCopy.deleteOne(title), ink: 'quiet', onPress: remove };
        default:
            return { icon: 'pause', label: manualsCopy.pauseOne(title), onPress: pause };
    }
}

/** The next thing to do with a manual's download: start, pause, resume, retry, update or delete. */
export function DownloadButton({ manual }: { manual: Manual }): ReactElement | null {
    const download = useDownload(manual);
    return download.isLoaded ? <IconButton {...actionOf(manual, download)} /> : null;
}
