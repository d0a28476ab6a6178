// expo-file-system's own download task cannot resume on iOS after an error or a restart, so files are fetched by range.
import { CHECKSUM_BLOCK_BYTES } from '@contract/manuals.contract';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { largeFiles } from '../../platform/largeFiles';
import { joinChunks, streamBytes } from '../fetchBytes';
import { DownloadFailure } from './downloadFailure';

const BYTES_PER_WRITE = 256 * 1024;

export interface Transfer {
    url: string;
    /** Its media type. */
    type: string;
    path: string;
    signal: AbortSignal;
    onProgress(bytesHeld: number): void;
}

function interrupted(): never {
    throw new DownloadFailure('interrupted');
}

/** Fetches a file from the given byte to its end. */
export async function fetchFrom(offset: number, { url, type, path, signal, onProgress }: Transfer): Promise<void> {
    let [written, received] = [offset, offset];
    const unwritten: Uint8Array[] = [];

    async function write(): Promise<void> {
        if (unwritten.length > 0) await largeFiles.writeAt(path, written, joinChunks(unwritten.splice(0)));
        written = received;
    }

    function onStart(status: number): void {
        // A proxy may ignore the range and send it all.
        if (status !== 206) written = received = 0;
    }

    async function onChunk(chunk: Uint8Array): Promise<void> {
        unwritten.push(chunk);
        received += chunk.length;
        if (received - written >= BYTES_PER_WRITE) await write();
        onProgress(received);
    }

    const headers = offset > 0 ? { Range: `bytes=${offset}-` } : undefined;
    // Whatever came before the signal went is kept.
    await streamBytes(url, { type, headers, signal }, { onStart, onChunk }).finally(write);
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
