import { getHealth } from '@contract/common.contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { AppState } from 'react-native';

import { absoluteUrl } from '../config/server';
import { useConnectionStore } from '../stores/connection.store';

const PROBE_TIMEOUT_MS = 8_000;

// Asking again cancels a probe under way, so it is never asked more often than a probe can take.
export const recheckConnection = throttle(() => void NetInfo.refresh(), PROBE_TIMEOUT_MS + 1_000);

export function watchConnection(): void {
    // One bar of signal is "connected", so being online means that our own server answers.
    NetInfo.configure({
        reachabilityUrl: absoluteUrl(getHealth.path),
        reachabilityMethod: 'GET',
        reachabilityTest: async (response) => response.status === 204,
        reachabilityShortTimeout: 2_000,
        reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
        useNativeReachability: false,
        shouldFetchWiFiSSID: false
    });
    NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) =>
        useConnectionStore.setState(({ isOnline }) => ({
            // Null means that a probe is under way.
            isOnline: isConnected !== false && (isInternetReachable ?? isOnline),
            isMetered: type === 'cellular'
        }))
    );
    onlineManager.setEventListener((setOnline) => useConnectionStore.subscribe(({ isOnline }) => setOnline(isOnline)));
    focusManager.setEventListener((setFocused) => {
        const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
        return () => subscription.remove();
    });
}
