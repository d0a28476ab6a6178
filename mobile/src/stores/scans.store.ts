import uniqBy from 'lodash/uniqBy';

import { createDeviceStore } from './deviceStore';

const MAX_CHECKED_SCANS = 30;

export interface Scan {
    code: string;
    scannedAt: number;
    /** What the code led to, in words. Null until the server has been asked. */
    outcome: string | null;
}

/** Newest first. */
export const useScansStore = createDeviceStore('scans', { scans: [] as Scan[] });

export const isWaiting = (scan: Scan): boolean => scan.outcome === null;

/** A scan that is still waiting is never dropped to make room. */
export function rememberScan(code: string, outcome: string | null): void {
    useScansStore.setState(({ scans }) => ({
        scans: uniqBy([{ code, outcome, scannedAt: Date.now() }, ...scans], 'code').filter(
            (scan, place) => place < MAX_CHECKED_SCANS || isWaiting(scan)
        )
    }));
}

export function settleScan(code: string, outcome: string): void {
    useScansStore.setState(({ scans }) => ({
        scans: scans.map((scan) => (scan.code === code ? { ...scan, outcome } : scan))
    }));
}

export function clearCheckedScans(): void {
    useScansStore.setState(({ scans }) => ({ scans: scans.filter(isWaiting) }));
}
