import type { Manual } from '@contract/manuals.contract';
import sumBy from 'lodash/sumBy';

import type { DownloadsState } from '../../stores/downloads.store';

const SPARE_BYTES = 50 * 1024 * 1024;

export type TransferStatus = 'queued' | 'downloading' | 'verifying' | 'noSignal' | 'noWifi' | 'paused' | 'failed';
export type DownloadStatus = 'none' | 'downloaded' | 'outdated' | TransferStatus;

/** A cached list can hold an older revision than the device does, so a different hash is not enough. */
export function isOutdatedBy(held: Manual, other: Manual): boolean {
    return held.sha256 !== other.sha256 && other.updatedAt >= held.updatedAt;
}

export function downloadStatusOf(
    manual: Manual,
    { copies, downloads, receivedBytes, activeId, isResting }: DownloadsState,
    { isOnline, isMetered }: { isOnline: boolean; isMetered: boolean }
): DownloadStatus {
    const [copy, download] = [copies[manual.id], downloads[manual.id]];
    if (!download) return !copy ? 'none' : isOutdatedBy(copy.manual, manual) ? 'outdated' : 'downloaded';
    if (download.state !== 'queued') return download.state;
    if (download.wifiOnly && isMetered) return 'noWifi';
    if (!isOnline || isResting) return 'noSignal';
    if (activeId !== manual.id) return 'queued';
    return receivedBytes[manual.id] === download.manual.sizeBytes ? 'verifying' : 'downloading';
}

/** Those that are neither on the device, up to date, nor on their way. */
export function stillToDownload(manuals: Manual[], { copies, downloads }: DownloadsState): Manual[] {
    return manuals.filter((manual) => {
        const copy = copies[manual.id];
        return downloads[manual.id]?.state !== 'queued' && (!copy || isOutdatedBy(copy.manual, manual));
    });
}

/** What is already queued counts too, as it will take its room first. */
export function isShortOfSpace(wanted: Manual[], freeBytes: number, state: DownloadsState): boolean {
    const queued = Object.values(state.downloads).flatMap((each) => (each.state === 'queued' ? [each.manual] : []));
    const coming = [...queued, ...stillToDownload(wanted, state)];
    return freeBytes < SPARE_BYTES + sumBy(coming, ({ id, sizeBytes }) => sizeBytes - (state.receivedBytes[id] ?? 0));
}
