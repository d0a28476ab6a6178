// One manual is fetched at a time, so that on a weak link the first is ready as soon as it can be.
import type { Manual } from '@contract/manuals.contract';
import minBy from 'lodash/minBy';
import omit from 'lodash/omit';
import { AppState } from 'react-native';

import { manualsCopy } from '../../i18n/manuals';
import { reportCrash } from '../../platform/crashReports';
import { useConnectionStore } from '../../stores/connection.store';
import { type Download, type DownloadFault, useDownloadsStore } from '../../stores/downloads.store';
import { showToast } from '../../stores/overlays.store';
import { recheckConnection } from '../connection.service';
import {
    amendCopy,
    dropCopy,
    dropDownload,
    failDownload,
    keepCopy,
    loadRecords,
    saveDownload
} from './downloadRecords';
import { isOutdatedBy } from './downloadStatus';
import { revisionOf } from './manualFolder';
import { type Outcome, transferManual } from './manualTransfer';

const FIRST_REST_MS = 1_000;
const LONGEST_REST_MS = 30_000;

const { getState, setState } = useDownloadsStore;

let active: { download: Download; stop: AbortController; ended: Promise<unknown> } | undefined;
let lastTurn: Promise<void> = Promise.resolve();
let rest: { timer?: ReturnType<typeof setTimeout>; nextMs: number } = { nextMs: FIRST_REST_MS };

/** Changes happen one after another, and each is followed by a look at what should now be running. */
function inTurn(change?: () => unknown): Promise<void> {
    lastTurn = lastTurn.then(change).catch(reportCrash).then(advance).catch(reportCrash);
    return lastTurn;
}

function mayRun(download: Download | undefined): boolean {
    const { isOnline, isMetered } = useConnectionStore.getState();
    return download?.state === 'queued' && isOnline && !(download.wifiOnly && isMetered);
}

async function stopActive(manualId = active?.download.manual.id): Promise<void> {
    if (!active || active.download.manual.id !== manualId) return;
    active.stop.abort();
    await active.ended;
    active = undefined;
    setState({ activeId: undefined });
}

async function advance(): Promise<void> {
    if (active && !mayRun(getState().downloads[active.download.manual.id])) await stopActive();
    const { downloads, receivedBytes, isResting } = getState();
    const download = minBy(Object.values(downloads).filter(mayRun), 'position');
    if (active || isResting || !download) return;

    const { id } = download.manual;
    const stop = new AbortController();
    const ended = transferManual(download, stop.signal);
    active = { download, stop, ended };
    setState({ activeId: id });
    void ended.then((outcome) =>
        inTurn(async () => {
            if (stop.signal.aborted) return;
            if (outcome !== 'interrupted' || getState().receivedBytes[id] !== receivedBytes[id]) endRest();
            await settle(getState().downloads[id] ?? download, outcome).finally(() => stopActive());
        })
    );
}

function startRest(): void {
    setState({ isResting: true });
    const timer = setTimeout(() => void inTurn(() => setState({ isResting: false })), rest.nextMs);
    rest = { timer, nextMs: Math.min(rest.nextMs * 2, LONGEST_REST_MS) };
    recheckConnection();
}

function endRest(): void {
    clearTimeout(rest.timer);
    rest = { nextMs: FIRST_REST_MS };
    setState({ isResting: false });
}

async function fail(download: Download, fault: DownloadFault): Promise<void> {
    await failDownload(download, fault);
    showToast({ message: manualsCopy.couldNotDownload(download.manual.title), tone: 'danger' });
}

async function settle(download: Download, outcome: Outcome): Promise<void> {
    if (outcome === 'interrupted') return startRest();
    if (typeof outcome === 'object') {
        await dropDownload(download);
        return enqueue(outcome.supersededBy, download.wifiOnly, download.position);
    }
    if (outcome !== 'verified') return fail(download, outcome);
    await keepCopy(download).catch(() => fail(download, 'noSpace'));
}

async function discardDownload(manualId: string): Promise<void> {
    await stopActive(manualId);
    const download = getState().downloads[manualId];
    if (download) await dropDownload(download);
}

/** For when the supplier has put back the file that the device already has. */
async function discardUpdateOutdatedBy(manual: Manual): Promise<void> {
    const update = getState().downloads[manual.id];
    if (update && isOutdatedBy(update.manual, manual)) await discardDownload(manual.id);
}

async function enqueue(manual: Manual, wifiOnly: boolean, position: number): Promise<void> {
    const copy = getState().copies[manual.id];
    if (copy && !isOutdatedBy(copy.manual, manual)) return discardUpdateOutdatedBy(manual);
    const begun = getState().downloads[manual.id];
    if (begun && !isOutdatedBy(begun.manual, manual)) {
        return saveDownload({ ...begun, state: 'queued', fault: undefined, wifiOnly });
    }
    await discardDownload(manual.id);
    await saveDownload({ ...revisionOf(manual), state: 'queued', wifiOnly, position });
}

/** Starts, resumes, retries or updates each manual, whichever it needs. */
export function queueDownloads(manuals: Manual[], { wifiOnly = false } = {}): Promise<void> {
    return inTurn(async () => {
        endRest();
        const last = Math.max(0, ...Object.values(getState().downloads).map(({ position }) => position));
        for (const [index, manual] of manuals.entries()) await enqueue(manual, wifiOnly, last + index + 1);
    });
}

export function pauseDownload(manualId: string): Promise<void> {
    return inTurn(async () => {
        const download = getState().downloads[manualId];
        if (download?.state === 'queued') await saveDownload({ ...download, state: 'paused' });
    });
}

/** An older copy of the manual stays. */
export function cancelDownload(manualId: string): Promise<void> {
    return inTurn(() => discardDownload(manualId));
}

export function deleteDownloads(manualIds: string[]): Promise<void> {
    return inTurn(async () => {
        for (const manualId of manualIds) {
            await discardDownload(manualId);
            const copy = getState().copies[manualId];
            if (copy) await dropCopy(copy);
        }
    });
}

/** Records what the server has of a downloaded manual, which is nothing if it has been withdrawn. */
export function noteCurrentRevision(manualId: string, current: Manual | undefined): Promise<void> {
    return inTurn(async () => {
        const held = getState().copies[manualId];
        if (!held) return;
        const copy = omit(held, 'newer', 'isWithdrawn');
        if (current && isOutdatedBy(copy.manual, current)) return amendCopy({ ...copy, newer: current });
        await (current ? discardUpdateOutdatedBy(current) : discardDownload(manualId));
        await amendCopy(current ? copy : { ...copy, isWithdrawn: true });
    });
}

/** Takes the server's present description of the revision that is on the device. */
export function renewCopy(manual: Manual): Promise<void> {
    return inTurn(async () => {
        const copy = getState().copies[manual.id];
        if (copy?.manual.sha256 === manual.sha256) await amendCopy({ ...copy, manual });
    });
}

/** Carries on from where the last run stopped. Gives the function that stops it. */
export function startDownloadQueue(): () => void {
    // Loaded again on return, since another browser tab may have changed them.
    const wake = (): void =>
        void inTurn(() => {
            endRest();
            return loadRecords().finally(() => setState({ isLoaded: true }));
        });
    wake();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
    const stopWatching = useConnectionStore.subscribe((now, before) => {
        if (now.isOnline !== before.isOnline || now.isMetered !== before.isMetered) void inTurn(endRest);
    });
    return () => {
        foreground.remove();
        stopWatching();
        endRest();
        lastTurn = lastTurn.then(() => stopActive());
    };
}
