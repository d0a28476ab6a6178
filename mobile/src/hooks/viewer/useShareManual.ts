import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { viewer } from '../../i18n/viewer';
import { showToast } from '../../stores/overlays.store';
import type { ManualDownload } from '../manuals/useDownload';
import { useStartDownloads } from '../manuals/useStartDownloads';
import { useSignInGate } from '../useSignInGate';
import type { OpenManual } from './useOpenManual';

/** Shares the file, after signing in and downloading it if need be. */
export function useShareManual({ latest, copy }: OpenManual, status: ManualDownload['status']): () => void {
    const whenSignedIn = useSignInGate();
    const startDownloads = useStartDownloads();
    const isFocused = useIsFocused();
    const [isWanted, setIsWanted] = useState(false);

    useEffect(() => {
        if (!isWanted) return;
        if (copy && isFocused) {
            setIsWanted(false);
            copy.share().catch(() => showToast({ message: viewer.shareFailed, tone: 'danger' }));
        } else if (status === 'none') {
            // The download was cancelled.
            setIsWanted(false);
        }
    }, [isWanted, isFocused, copy, status]);

    const want = (): void => setIsWanted(true);
    return () => (copy ? whenSignedIn(want) : startDownloads([latest], { onQueued: want }));
}
