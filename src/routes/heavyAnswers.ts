import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { createGunzip, createGzip } from 'node:zlib';

import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';

import { jsonPiecesOf } from '../work/jsonText';
import { SharedWork } from '../work/sharedWork';
import { type Asker, WorkQueue } from '../work/workQueue';

const MAX_KEPT_BYTES = 48_000_000;

export interface HeavyAnswer {
    /** Names the content: two calls with one identity have the same answer. Without it, nothing is kept. */
    identity?: string;
    keptForMs?: number;
    asker: Asker;
    compute(): Promise<unknown>;
}

/** Other requests get a turn between the pieces. */
async function pack(compute: HeavyAnswer['compute']): Promise<Buffer> {
    return Buffer.concat(
        await Readable.from(jsonPiecesOf(await compute()))
            .pipe(createGzip())
            .toArray()
    );
}

/** Answers that can run to megabytes. Each is made in turn and kept compressed, so a repeat costs nothing. */
export class HeavyAnswers {
    private readonly queue = new WorkQueue({ atOnce: 2, maxQueued: 1000, maxQueuedPerOwner: 100 });
    private readonly making = new SharedWork<Buffer>();
    private readonly kept = new LRUCache<string, Buffer>({
        max: 2000,
        maxSize: MAX_KEPT_BYTES,
        sizeCalculation: (packed) => packed.buffer.byteLength
    });

    async send(request: Request, response: Response, answer: HeavyAnswer): Promise<void> {
        const { identity, asker, compute } = answer;
        const tag = identity && `W/"${createHash('sha1').update(identity).digest('base64url')}"`;
        if (tag && request.get('If-None-Match') === tag) return void response.set('ETag', tag).status(304).end();
        const packed = await (tag ? this.keptOrMade(tag, answer) : this.queue.run(asker, () => pack(compute)));

        if (tag) response.set('ETag', tag);
        response.type('json').vary('Accept-Encoding');
        if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').end(packed);
        else createGunzip().end(packed).pipe(response);
    }

    private async keptOrMade(
        tag: string,
        { asker: { owner, signal }, keptForMs, compute }: HeavyAnswer
    ): Promise<Buffer> {
        const make = async (): Promise<Buffer> => {
            const packed = this.kept.get(tag) ?? (await pack(compute));
            this.kept.set(tag, packed, { ttl: keptForMs });
            return packed;
        };
        return (
            this.kept.get(tag) ??
            this.making.join(tag, signal, (unwanted) => this.queue.run({ owner, signal: unwanted }, make))
        );
    }
}
