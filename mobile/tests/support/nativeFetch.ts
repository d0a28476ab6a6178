// Expo's real `fetch`, over a fake of its Android module that follows NativeResponse.kt, ExpoFetchModule.kt and OkHttp's
// cache. Android is the stricter phone: it has the cache, and it reports a broken body as a complete one.
import { EventEmitter } from 'node:events';
import { ReadableStream } from 'node:stream/web';

export interface Answer {
    status: number;
    headers: Record<string, string>;
    body: AsyncIterable<Uint8Array> | Uint8Array[];
}

export interface Sent {
    method: string;
    headers: Record<string, string>;
    body: Uint8Array | null;
    signal: AbortSignal;
}

/** What lies beyond the phone. It rejects when there is no answer. */
export type Network = (url: string, sent: Sent) => Promise<Answer>;

const CACHE_BYTES = 10 * 1024 * 1024;

export function answerWith(status: number, type: string, bytes: Uint8Array, headers = {}): Answer {
    return {
        status,
        headers: { 'Content-Type': type, 'Content-Length': `${bytes.length}`, ...headers },
        body: [bytes]
    };
}

export function answerWithJson(status: number, content: unknown): Answer {
    return answerWith(status, 'application/json', Buffer.from(JSON.stringify(content)));
}

/** The same answer, on a connection that breaks after so many bytes of its first chunk. */
export function cutOff(answer: Answer, length: number): Answer {
    async function* body() {
        for await (const chunk of answer.body) {
            yield chunk.subarray(0, length);
            throw new Error('unexpected end of stream');
        }
    }
    return { ...answer, body: body() };
}

/** OkHttp keeps whole answers that may be cached, and gives one back for any request, even for a range of it. */
function behindHttpCache(network: Network): Network {
    const cache = new Map<string, Answer>();
    return async (url, sent) => {
        const asked = sent.headers['Cache-Control'] ?? '';
        const answer = (!asked.includes('no-cache') && cache.get(url)) || (await network(url, sent));
        const { status, headers, body } = answer;
        const mayKeep = status === 200 && /max-age/.test(headers['Cache-Control']) && !asked.includes('no-store');
        if (mayKeep && Array.isArray(body) && Number(headers['Content-Length']) < CACHE_BYTES) cache.set(url, answer);
        return answer;
    };
}

let client: Network;

class NativeResponse extends EventEmitter {
    answer?: Answer;
    state: 'started' | 'received' | 'streaming' | 'canceled' | 'error' | 'completed' = 'started';
    sink: Uint8Array[] = [];
    pumped?: Promise<void>;

    get status() {
        return this.answer?.status ?? -1;
    }

    get _rawHeaders() {
        return Object.entries(this.answer?.headers ?? {});
    }

    drain() {
        return new Uint8Array(Buffer.concat(this.sink.splice(0)));
    }

    async startStreaming() {
        if (this.state === 'completed') return this.drain();
        if (this.state !== 'received') return null;
        this.state = 'streaming';
        this.emit('didReceiveResponseData', this.drain());
        return null;
    }

    async cancelStreaming() {
        if (this.state === 'streaming') this.state = 'canceled';
    }

    async arrayBuffer() {
        await this.pumped;
        return this.drain().buffer;
    }

    async text() {
        await this.pumped;
        return Buffer.from(this.drain()).toString();
    }

    async pump(body: Answer['body'], canceled: Promise<never>) {
        const receive = async () => {
            for await (const chunk of body) {
                if (this.state === 'received') this.sink.push(chunk);
                else if (this.state === 'streaming') this.emit('didReceiveResponseData', new Uint8Array(chunk));
                else break;
            }
        };
        await Promise.race([receive(), canceled]).catch((error) => {
            if (this.state === 'streaming') this.emit('didFailWithError', error.message);
            this.state = 'error';
        });
        if (this.state === 'streaming') this.emit('didComplete');
        // Even after an error.
        this.state = 'completed';
        this.emit('readyForJSFinalization');
    }
}

class NativeRequest {
    private readonly call = new AbortController();

    constructor(private readonly response: NativeResponse) {}

    async start(url: string, init: { method: string; headers: [string, string][] }, body: Uint8Array | null) {
        const { signal } = this.call;
        const canceled = new Promise<never>((_, reject) => {
            signal.addEventListener('abort', () => reject(new Error('Fetch request has been canceled')));
        });
        const sent = { method: init.method, headers: Object.fromEntries(init.headers), body, signal };
        const answer = await Promise.race([client(url, sent), canceled]);
        Object.assign(this.response, { answer, state: 'received' });
        this.response.pumped = this.response.pump(answer.body, canceled);
    }

    async cancel() {
        this.call.abort();
    }
}

/** Makes the global `fetch` the phone's own, with an empty HTTP cache. */
export function installPhoneFetch(network: Network) {
    client = behindHttpCache(network);
    jest.doMock('expo/src/winter/fetch/ExpoFetchModule', () => ({
        ExpoFetchModule: { NativeRequest, NativeResponse }
    }));
    // Metro gives a phone its streams.
    Object.assign(globalThis, { ReadableStream, fetch: jest.requireActual('expo/src/winter/fetch/fetch').fetch });
}
