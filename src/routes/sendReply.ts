import { gzipSync } from 'node:zlib';

import type { Request, Response } from 'express';

import type { Endpoint } from '../../contract/endpoint';
import { jsonPiecesOf } from '../work/jsonText';

/** The answer of an endpoint that `produces` a file. Ranges and revalidation are handled for it. */
export interface FileReply {
    file: string;
    cacheControl: string;
}

// Packing this much takes less time than handing it to another thread. The compression middleware packs the rest.
const PACKED_AT_ONCE = { minBytes: 1024, maxBytes: 32_768 };

function sendJson(request: Request, response: Response, reply: unknown): void {
    const body = Buffer.from(jsonPiecesOf(reply).join(''));
    const isSmall = body.length >= PACKED_AT_ONCE.minBytes && body.length <= PACKED_AT_ONCE.maxBytes;
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    if (isSmall && request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipSync(body));
    else response.send(body);
}

export function sendReply(endpoint: Endpoint, request: Request, response: Response, reply: unknown): void {
    if (endpoint.produces) {
        const { file, cacheControl } = reply as FileReply;
        const headers = { 'Content-Type': endpoint.produces, 'Cache-Control': cacheControl };
        response.sendFile(file, { dotfiles: 'allow', headers });
    } else if (endpoint.response) sendJson(request, response.status(endpoint.status ?? 200), reply);
    else response.status(204).end();
}
