import { getManualScans, type Scan } from '@contract/diagrams.contract';
import { pathOf } from '@contract/endpoint';
import type { Manual } from '@contract/manuals.contract';
import { getManualPageImage, type PageImageSize } from '@contract/viewer.contract';

import { callApi } from '../api.service';
import { failureOf } from '../apiClient';
import { fetchBytes } from '../fetchBytes';

/** Throws a `RequestFailure`. Anything but the range that was asked for counts as lost signal. */
export async function fetchRange(manual: Manual, begin: number, end: number, signal: AbortSignal): Promise<Uint8Array> {
    const bytes = await fetchBytes(manual.fileUrl, {
        type: 'application/pdf',
        headers: { Range: `bytes=${begin}-${end - 1}` },
        signal,
        onStart(status) {
            if (status !== 206) throw failureOf(0, undefined);
        }
    });
    if (bytes.length !== end - begin) throw failureOf(0, undefined);
    return bytes;
}

export function fetchPageImage(
    { id, sha256 }: Manual,
    page: number,
    size: PageImageSize,
    signal: AbortSignal
): Promise<Uint8Array> {
    const path = pathOf(getManualPageImage, { params: { id, sha256, page }, query: { size } });
    return fetchBytes(path, { type: getManualPageImage.produces, signal, usesHttpCache: true });
}

export async function fetchScan({ id, sha256 }: Manual, page: number, signal: AbortSignal): Promise<Scan> {
    const served = await callApi(getManualScans, { params: { id }, query: { from: page } }, { signal });
    if (served.sha256 !== sha256 || !served.items[0]) throw new Error('The manual has been revised');
    return served.items[0];
}
