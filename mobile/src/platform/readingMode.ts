import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const TAG = 'manual';

/** Keeps the screen awake and lets it turn, until the returned function is called. A device may refuse either. */
export function enterReadingMode(): () => void {
    void Promise.allSettled([activateKeepAwakeAsync(TAG), lockAsync(OrientationLock.DEFAULT)]);
    return () => void Promise.allSettled([deactivateKeepAwake(TAG), lockAsync(OrientationLock.PORTRAIT_UP)]);
}
