import { pathOf } from '@contract/endpoint';
import type { Manual } from '@contract/manuals.contract';
import { getManualPageImage, type PageImageSize } from '@contract/viewer.contract';

import { absoluteUrl } from '../../config/server';
import { failureOf, RequestFailure } from '../apiClient';
import { recheckConnection } from '../connection.service';

const TIMEOUT_MS = 15_000;

// A range is given up only when it comes slower than 32 kbit/s.
const SLOWEST_BYTES_PER_MS = 4;

interface Wanted {
    headers?: Record<string, string>;
    timeoutMs: number;
    isRight(response: Response): boolean;
}

async function fetchBytes(path: string, signal: AbortSignal, wanted: Wanted): Promise<Uint8Array> {
    const request = new AbortController();
    const abort = (): void => request.abort();
    const timer = setTimeout(abort, wanted.timeoutMs);
    signal.addEventListener('abort', abort);
    try {
        const response = await fetch(absoluteUrl(path), { headers: wanted.headers, signal: request.signal });
        if (wanted.isRight(response)) return new Uint8Array(await response.arrayBuffer());
        throw failureOf(response.status, response.ok ? undefined : await response.json().catch(() => undefined));
    } catch (error) {
        // Also stops a whole file that is arriving in place of its range.
        abort();
        const failure = error instanceof RequestFailure ? error : failureOf(0, undefined);
        if (failure.isTransient && !signal.aborted) recheckConnection();
        throw failure;
    } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', abort);
    }
}

/** Throws a `RequestFailure`. A range that was cut short counts as lost signal. */
export async function fetchRange(manual: Manual, begin: number, end: number, signal: AbortSignal): Promise<Uint8Array> {
    const bytes = await fetchBytes(manual.fileUrl, signal, {
        headers: { Range: `bytes=${begin}-${end - 1}` },
        timeoutMs: TIMEOUT_MS + (end - begin) / SLOWEST_BYTES_PER_MS,
        isRight: ({ status }) => status === 206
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
    return fetchBytes(pathOf(getManualPageImage, { params: { id, sha256, page }, query: { size } }), signal, {
        timeoutMs: TIMEOUT_MS,
        isRight: ({ headers }) => headers.get('Content-Type') === getManualPageImage.produces
    });
}
