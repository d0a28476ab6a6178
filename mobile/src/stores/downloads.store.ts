import type { Manual } from '@contract/manuals.contract';
import { create } from 'zustand';

export type DownloadFault = 'noSpace' | 'damaged' | 'withdrawn' | 'refused';

export interface StoredRevision {
    manual: Manual;
    /** The PDF, relative to the document folder, which iOS moves at each update. */
    localPath: string;
}

/** A download that has been verified. */
export interface LocalManual extends StoredRevision {
    state: 'done';
    downloadedAt: string;
    /** The server's revision, when it has another. */
    newer?: Manual;
    /** The library no longer has the manual, so it could not be fetched again. */
    isWithdrawn?: boolean;
}

export interface Download extends StoredRevision {
    state: 'queued' | 'paused' | 'failed';
    fault?: DownloadFault;
    wifiOnly: boolean;
    /** In the queue; the lowest goes first. */
    position: number;
}

/** Each record is keyed by manual id. While a manual is updated it has both a copy and a download. */
export interface DownloadsState {
    isLoaded: boolean;
    copies: Record<string, LocalManual>;
    downloads: Record<string, Download>;
    receivedBytes: Record<string, number>;
    activeId?: string;
    /** The last attempt lost its connection, and the next is waiting its time. */
    isResting: boolean;
}

export const useDownloadsStore = create<DownloadsState>(() => ({
    isLoaded: false,
    copies: {},
    downloads: {},
    receivedBytes: {},
    isResting: false
}));

export function noteReceived(manualId: string, bytes: number): void {
    useDownloadsStore.setState(({ receivedBytes }) => ({ receivedBytes: { ...receivedBytes, [manualId]: bytes } }));
}
