// One bar of signal is "connected", and Android doubts a Wi-Fi that cannot reach Google. So the system only says which
// network the phone is on, and being online means that our own server answers.
import { getHealth } from '@contract/common.contract';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { absoluteUrl } from '../config/server';
import { useConnectionStore } from '../stores/connection.store';

const PROBE_TIMEOUT_MS = 8_000;
const PAUSE_WHILE_ONLINE_MS = 60_000;
const PAUSE_WHILE_OFFLINE_MS = 2_000;

/** The kind of network that the phone is on, if any. */
let network: NetInfoState['type'] | undefined;
let probeUnderWay: AbortController | undefined;
/** Ends the probe under way, or starts the next. */
let timer: ReturnType<typeof setTimeout> | undefined;

/** A kitchen's Wi-Fi sign-in page answers too, but not with a 204. */
function isHealthy(signal: AbortSignal): Promise<boolean> {
    return fetch(absoluteUrl(getHealth.path), { signal }).then(
        ({ status }) => status === 204,
        () => false
    );
}

function stopProbing(): void {
    clearTimeout(timer);
    probeUnderWay?.abort();
    probeUnderWay = undefined;
}

async function probeAfresh(): Promise<void> {
    stopProbing();
    if (!network) return;
    const probe = (probeUnderWay = new AbortController());
    timer = setTimeout(() => probe.abort(), PROBE_TIMEOUT_MS);
    let isOnline = await isHealthy(probe.signal);
    // One dropped connection is not yet an outage.
    if (!isOnline && !probe.signal.aborted && useConnectionStore.getState().isOnline) {
        isOnline = await isHealthy(probe.signal);
    }
    if (probe !== probeUnderWay) return;

    probeUnderWay = undefined;
    clearTimeout(timer);
    timer = setTimeout(probeAfresh, isOnline ? PAUSE_WHILE_ONLINE_MS : PAUSE_WHILE_OFFLINE_MS);
    useConnectionStore.setState({ isOnline });
}

/** For when a request's fate disagrees with what the app believes. */
export function recheckConnection(): void {
    if (!probeUnderWay) void probeAfresh();
}

function followNetwork({ isConnected, type }: NetInfoState): void {
    const before = network;
    network = isConnected === false ? undefined : type;
    useConnectionStore.setState({ isMetered: type === 'cellular', ...(!network && { isOnline: false }) });
    // Android also reports each change of signal strength, which must not cut a probe short.
    if (network !== before) void probeAfresh();
}

export function watchConnection(): void {
    // Left to itself, the library would probe an address of Google's.
    NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });
    NetInfo.addEventListener(followNetwork);
    onlineManager.setEventListener((setOnline) => useConnectionStore.subscribe(({ isOnline }) => setOnline(isOnline)));
    AppState.addEventListener('change', (state) => {
        focusManager.setFocused(state === 'active');
        if (state !== 'active') return;
        // A suspended app hears of no changes, and its probe dies with its sockets.
        void NetInfo.refresh();
        void probeAfresh();
    });
}
