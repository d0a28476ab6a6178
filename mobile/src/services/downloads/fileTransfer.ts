// expo-file-system's own download task cannot resume on iOS after an error or a restart, so files are fetched by range.
import { CHECKSUM_BLOCK_BYTES } from '@contract/manuals.contract';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import debounce from 'lodash/debounce';
import sumBy from 'lodash/sumBy';

import { absoluteUrl } from '../../config/server';
import { largeFiles } from '../../platform/largeFiles';
import { DownloadFailure, setbackOfStatus } from './downloadFailure';

const BYTES_PER_WRITE = 256 * 1024;
const SILENCE_LIMIT_MS = 20_000;

export interface Transfer {
    url: string;
    path: string;
    signal: AbortSignal;
    onProgress(bytesHeld: number): void;
}

function interrupted(): never {
    throw new DownloadFailure('interrupted');
}

function joined(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(sumBy(chunks, 'length'));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

async function saveBody(response: Response, transfer: Transfer, start: number, onChunk: () => void): Promise<void> {
    const reader = response.body?.getReader() ?? interrupted();
    let [written, received] = [start, start];
    const unwritten: Uint8Array[] = [];

    async function write(): Promise<void> {
        if (unwritten.length > 0) await largeFiles.writeAt(transfer.path, written, joined(unwritten.splice(0)));
        written = received;
    }

    try {
        for (;;) {
            const { done, value } = await reader.read().catch(interrupted);
            if (done) return;
            onChunk();
            unwritten.push(value);
            received += value.length;
            if (received - written >= BYTES_PER_WRITE) await write();
            transfer.onProgress(received);
        }
    } finally {
        // Whatever came before the signal went is kept.
        await write();
    }
}

/** Fetches a file from the given byte to its end. */
export async function fetchFrom(offset: number, transfer: Transfer): Promise<void> {
    const request = new AbortController();
    const abort = (): void => request.abort();
    // A weak link often dies without an error.
    const abortAfterSilence = debounce(abort, SILENCE_LIMIT_MS);
    transfer.signal.addEventListener('abort', abort);
    try {
        if (transfer.signal.aborted) interrupted();
        abortAfterSilence();
        const response = await fetch(absoluteUrl(transfer.url), {
            headers: offset > 0 ? { Range: `bytes=${offset}-` } : {},
            cache: 'no-store',
            signal: request.signal
        }).catch(interrupted);
        const type = response.headers.get('Content-Type') ?? '';
        // A kitchen's Wi-Fi sign-in page answers for every address, with any status.
        if (type.startsWith('text/html')) interrupted();
        if (!response.ok) throw new DownloadFailure(setbackOfStatus(response.status));
        if (!type.startsWith('application/pdf')) interrupted();
        // A proxy may ignore the range and send it all.
        await saveBody(response, transfer, response.status === 206 ? offset : 0, abortAfterSilence);
    } finally {
        abortAfterSilence.cancel();
        transfer.signal.removeEventListener('abort', abort);
        abort();
    }
}

/** Reads the file back from the disk, a block at a time. */
export async function verifyFile(path: string, size: number, checksums: string[], signal: AbortSignal): Promise<void> {
    const file = await largeFiles.open(path);
    if (file.size < size) interrupted();
    if (file.size > size) throw new DownloadFailure('damaged');
    for (let begin = 0; begin < size; begin += CHECKSUM_BLOCK_BYTES) {
        if (signal.aborted) interrupted();
        const block = await file.read(begin, Math.min(begin + CHECKSUM_BLOCK_BYTES, size));
        const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, block));
        const hex = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
        if (hex !== checksums[begin / CHECKSUM_BLOCK_BYTES]) throw new DownloadFailure('damaged');
        // On a phone each step above is synchronous, so taps need a turn.
        await new Promise((resolve) => setTimeout(resolve));
    }
}
