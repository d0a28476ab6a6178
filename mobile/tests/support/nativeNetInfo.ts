// A fake of NetInfo's native module. ConnectivityReceiver.java adds Android's own verdict on the internet; iOS has none.
import { DeviceEventEmitter, Platform } from 'react-native';

type NetworkType = 'wifi' | 'cellular' | 'none';

const stateOn = (type: NetworkType, isValidated: boolean) => ({
    type,
    isConnected: type !== 'none',
    details: {},
    ...(Platform.OS === 'android' && { isInternetReachable: isValidated })
});

let state = stateOn('wifi', true);

/** `isValidated` is whether Android last reached Google over it. A suspended app is not told. */
export function joinNetwork(type: NetworkType, { isValidated = type !== 'none', isTold = true } = {}) {
    state = stateOn(type, isValidated);
    if (isTold) DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

export default { configure() {}, addListener() {}, removeListeners() {}, getCurrentState: async () => state };
