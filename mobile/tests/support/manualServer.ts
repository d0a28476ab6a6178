import { createHash } from 'node:crypto';

import { CHECKSUM_BLOCK_BYTES, type Manual } from '@contract/manuals.contract';

import { answerWith, answerWithJson, type Network } from './nativeFetch';

const CHUNK_BYTES = 100_000;

export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** What goes wrong with the next request for a file. */
export interface Mishap {
    /** The connection breaks, goes silent or ends early once this byte is reached. */
    breakAt?: number;
    stallAt?: number;
    endAt?: number;
    corruptAt?: number;
    status?: number;
    contentType?: string;
    ignoresRange?: boolean;
}

async function* bodyOf(bytes: Uint8Array, from: number, mishap: Mishap) {
    const stop = mishap.breakAt ?? mishap.stallAt ?? mishap.endAt ?? bytes.length;
    const sent = new Uint8Array(bytes);
    if (mishap.corruptAt !== undefined) sent[mishap.corruptAt] ^= 1;
    for (let at = from; at < stop; at += CHUNK_BYTES) yield sent.slice(at, Math.min(at + CHUNK_BYTES, stop));
    if (mishap.stallAt !== undefined) await new Promise(() => {});
    if (mishap.breakAt !== undefined)
        await new Promise((_, reject) => setTimeout(reject, 1, new Error('Connection reset')));
}

/** The manual routes as the network carries them. The browser tests run the same downloads against the real server. */
export class ManualServer {
    readonly mishaps: Mishap[] = [];
    /** The first byte asked for, by each request for a file. */
    readonly offsets: number[] = [];
    readonly withdrawn = new Set<string>();
    links: unknown[] = [{ key: 'ab1234', pages: [1], parts: [] }];
    private readonly current = new Map<string, { manual: Manual; texts: string[] }>();
    private readonly files = new Map<string, Uint8Array>();

    /** The same id again is a revision. */
    publish(id: string, sizeBytes: number, texts = ['A page'], details: Partial<Manual> = {}) {
        const bytes = Buffer.alloc(sizeBytes, `revision ${this.files.size}; `);
        const sha256 = sha256Of(bytes);
        const updatedAt = new Date(this.files.size * 1000).toISOString();
        const manual: Manual = {
            ...{ id, title: `Oven ${id}`, type: 'service', modelIds: [], models: [], pages: texts.length },
            ...{ manufacturerId: '1', manufacturer: { id: '1', name: 'Norvale' }, hasText: texts.some(Boolean) },
            ...{ fileUrl: `/files/${sha256}.pdf`, coverUrl: '/files/cover.webp', sizeBytes, sha256 },
            ...{ createdAt: updatedAt, updatedAt, ...details }
        };
        this.files.set(manual.fileUrl, bytes);
        this.current.set(id, { manual, texts });
        return manual;
    }

    /** Makes a revision that it has had before the current one, or gives the current one other text. */
    republish(earlier: Manual, texts = ['A page']) {
        const manual = {
            ...earlier,
            updatedAt: new Date().toISOString(),
            contentVersion: (earlier.contentVersion ?? 0) + 1
        };
        this.current.set(manual.id, { manual, texts });
        return manual;
    }

    private file(bytes: Uint8Array, { headers }: any) {
        const mishap = this.mishaps.shift() ?? {};
        const offset = Number(/\d+/.exec(headers.Range ?? '0')?.[0]);
        const from = mishap.ignoresRange ? 0 : offset;
        this.offsets.push(offset);
        if (mishap.status && !mishap.contentType) return answerWithJson(mishap.status, { error: { code: 'no' } });
        const status = mishap.status ?? (from > 0 ? 206 : 200);
        return {
            status,
            headers: { 'Content-Type': mishap.contentType ?? 'application/pdf' },
            body: bodyOf(bytes, from, mishap)
        };
    }

    private record(id: string, part = '') {
        const found = this.withdrawn.has(id) ? undefined : this.current.get(id);
        if (!found) return answerWithJson(404, { error: { code: 'not_found' } });
        const { manual, texts } = found;
        const bytes = this.files.get(manual.fileUrl) ?? new Uint8Array();
        const blocks = Array.from({ length: Math.ceil(bytes.length / CHECKSUM_BLOCK_BYTES) }, (_, index) =>
            sha256Of(bytes.subarray(index * CHECKSUM_BLOCK_BYTES, (index + 1) * CHECKSUM_BLOCK_BYTES))
        );
        const parts: Record<string, object> = {
            checksums: { blocks },
            text: { pages: texts },
            links: { items: this.links },
            diagrams: { pending: false, scannedPages: [], items: [] }
        };
        return answerWithJson(200, { sha256: manual.sha256, ...(parts[part] ?? manual) });
    }

    network: Network = async (url, options) => {
        const { pathname } = new URL(url);
        const bytes = this.files.get(pathname);
        if (bytes) return this.file(bytes, options);
        if (pathname.endsWith('.webp')) return answerWith(200, 'image/webp', new Uint8Array(8));
        if (pathname === '/manual-revisions') {
            const items = [...this.current.values()].flatMap(({ manual }) =>
                this.withdrawn.has(manual.id) ? [] : manual
            );
            return answerWithJson(200, { items });
        }
        const [, , id, part] = pathname.split('/');
        return this.record(id, part);
    };
}
