import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';

import type * as Native from './readingMode';

const TAG = 'manual';

export const enterReadingMode: typeof Native.enterReadingMode = () => {
    // A browser lets go of the lock whenever its tab is hidden.
    const keepAwake = (): void => void activateKeepAwakeAsync(TAG).catch(noop);
    keepAwake();
    document.addEventListener('visibilitychange', keepAwake);
    return () => {
        document.removeEventListener('visibilitychange', keepAwake);
        deactivateKeepAwake(TAG).catch(noop);
    };
};
