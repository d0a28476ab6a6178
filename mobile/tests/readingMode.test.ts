import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { enterReadingMode } from '../src/platform/readingMode';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
    ...jest.requireActual('expo-screen-orientation'),
    // As on an iPad that shares its screen.
    lockAsync: jest.fn(() => Promise.reject(new Error('Not supported')))
}));

test('the screen stays awake and may turn only while a manual is being read', () => {
    const leave = enterReadingMode();
    const [tag] = jest.mocked(activateKeepAwakeAsync).mock.calls[0];
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    leave();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
    expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});
