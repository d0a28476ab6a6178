// The one way to fetch a file. On a phone, `arrayBuffer()` gives the bytes so far when the link drops, as if that were
// all, and `fetch` ignores its `cache` option. So the body is read as a stream and counted, and caching is set by header.
import attempt from 'lodash/attempt';
import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import { absoluteUrl } from '../config/server';
import { failureOf } from './apiClient';
import { recheckConnection } from './connection.service';

/** A weak link often dies without an error. A slow one is never given up while bytes still come. */
const SILENCE_LIMIT_MS = 20_000;

export type Bytes = Uint8Array<ArrayBuffer>;

export interface WantedFile {
    /** How its Content-Type begins, such as `image/`. A Wi-Fi sign-in page answers 200 too, but with another type. */
    type: string;
    signal?: AbortSignal;
    headers?: Record<string, string>;
    /** Set it for a file that the app does not keep itself. Never for a range: Android's cache answers with it all. */
    usesHttpCache?: boolean;
}

export interface ChunkReceiver {
    /** Hears the status before any chunk, and may throw to refuse the answer. */
    onStart?(status: number): void;
    onChunk(chunk: Uint8Array): void | Promise<void>;
}

export function joinChunks(chunks: Uint8Array[]): Bytes {
    const bytes = new Uint8Array(sumBy(chunks, 'length'));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

/** Hands over a file as it arrives. Throws a `RequestFailure` unless all of it came, or whatever the receiver throws. */
export async function streamBytes(url: string, wanted: WantedFile, receiver: ChunkReceiver): Promise<void> {
    const { type, signal, headers, usesHttpCache } = wanted;
    const request = new AbortController();
    const abort = (): void => request.abort();
    const abortAfterSilence = debounce(abort, SILENCE_LIMIT_MS);

    function fail(status = 0, body?: unknown): never {
        const failure = failureOf(status, body);
        if (failure.isTransient && !signal?.aborted) recheckConnection();
        throw failure;
    }

    async function readBody(response: Response, onChunk: ChunkReceiver['onChunk']): Promise<void> {
        const reader = response.body?.getReader() ?? fail();
        // On Android, a body that broke before its first read never ends, even when its request is aborted.
        request.signal.addEventListener('abort', () => void reader.cancel().catch(noop));
        let length = 0;
        for (;;) {
            abortAfterSilence();
            const { done, value } = await reader.read().catch(() => fail());
            if (done) break;
            length += value.length;
            await onChunk(value);
        }
        const stated = response.headers.has('Content-Encoding') ? null : response.headers.get('Content-Length');
        if (request.signal.aborted || (stated !== null && Number(stated) !== length)) fail();
    }

    if (signal?.aborted) fail();
    signal?.addEventListener('abort', abort);
    try {
        abortAfterSilence();
        const response = await fetch(absoluteUrl(url), {
            headers: { ...headers, ...(!usesHttpCache && { 'Cache-Control': 'no-cache, no-store' }) },
            cache: usesHttpCache ? 'default' : 'no-store',
            signal: request.signal
        }).catch(() => fail());
        if (!response.ok) {
            const problem: Uint8Array[] = [];
            await readBody(response, (chunk) => void problem.push(chunk));
            fail(response.status, attempt(JSON.parse, new TextDecoder().decode(joinChunks(problem))));
        }
        if (!response.headers.get('Content-Type')?.startsWith(type)) fail();
        receiver.onStart?.(response.status);
        await readBody(response, receiver.onChunk);
    } finally {
        abortAfterSilence.cancel();
        signal?.removeEventListener('abort', abort);
        // Stops a body that was refused.
        abort();
    }
}

/** A whole file, or a `RequestFailure`. One that was cut short counts as lost signal. */
export async function fetchBytes(url: string, wanted: WantedFile & Pick<ChunkReceiver, 'onStart'>): Promise<Bytes> {
    const chunks: Uint8Array[] = [];
    await streamBytes(url, wanted, { onStart: wanted.onStart, onChunk: (chunk) => void chunks.push(chunk) });
    return joinChunks(chunks);
}
