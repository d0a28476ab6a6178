import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { scanner } from '../../i18n/scanner';
import { showToast } from '../../stores/overlays.store';

export interface CameraAccess {
    state: 'asking' | 'granted' | 'denied' | 'failed';
    /** Absent once the system will not ask again, and only its settings can allow the camera. */
    askAgain?(): void;
    onFailure(): void;
}

/** Asks on opening, and looks again when the app comes back from the system's settings. */
export function useCameraAccess(): CameraAccess {
    const [permission, request, refresh] = useCameraPermissions({ request: true });
    const [hasFailed, setHasFailed] = useState(false);
    const isRefused = permission?.granted === false;

    useEffect(() => {
        if (!isRefused) return;
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') void refresh().catch(() => undefined);
        });
        return () => subscription.remove();
    }, [isRefused, refresh]);

    function askAgain(): void {
        setHasFailed(false);
        void request().then(({ granted }) => granted || showToast({ tone: 'info', message: scanner.stillDenied }));
    }

    return {
        state: !permission ? 'asking' : isRefused ? 'denied' : hasFailed ? 'failed' : 'granted',
        askAgain: permission?.canAskAgain || hasFailed ? askAgain : undefined,
        onFailure: () => setHasFailed(true)
    };
}
