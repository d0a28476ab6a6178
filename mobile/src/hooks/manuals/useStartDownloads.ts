import type { Manual } from '@contract/manuals.contract';
import sumBy from 'lodash/sumBy';
import { useCallback } from 'react';

import { manualsCopy } from '../../i18n/manuals';
import { deviceFiles } from '../../platform/files';
import { queueDownloads } from '../../services/downloads/downloadQueue';
import { isShortOfSpace } from '../../services/downloads/downloadStatus';
import { useDownloadsStore } from '../../stores/downloads.store';
import { askToConfirm, showToast } from '../../stores/overlays.store';
import { formatBytes } from '../../utils/format';
import { useSignInGate } from '../useSignInGate';

export interface StartOptions {
    wifiOnly?: boolean;
    /** Not called if the user backs out of signing in, or of the warning about space. */
    onQueued?(): void;
}

async function startIfRoom(manuals: Manual[], { wifiOnly, onQueued }: StartOptions): Promise<void> {
    const freeBytes = await deviceFiles.freeBytes();
    if (isShortOfSpace(manuals, freeBytes, useDownloadsStore.getState())) {
        const isWanted = await askToConfirm({
            title: manualsCopy.lowSpace,
            message: manualsCopy.lowSpaceHint(formatBytes(sumBy(manuals, 'sizeBytes')), formatBytes(freeBytes)),
            confirmLabel: manualsCopy.downloadAnyway
        });
        if (!isWanted) return;
    }
    await queueDownloads(manuals, { wifiOnly });
    onQueued?.();
}

/** Asks a guest to sign in and warns of low storage, then queues the manuals. */
export function useStartDownloads(): (manuals: Manual[], options?: StartOptions) => void {
    const whenSignedIn = useSignInGate();
    return useCallback(
        (manuals, options = {}) =>
            whenSignedIn(() => {
                startIfRoom(manuals, options).catch(() =>
                    showToast({ message: manualsCopy.noStorage, tone: 'danger' })
                );
            }),
        [whenSignedIn]
    );
}
