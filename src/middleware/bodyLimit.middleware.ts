import type { RequestHandler } from 'express';
import once from 'lodash/once';

import type { Refusal } from '../errors';

/** Runs a body parser, but refuses as soon as the body passes the limit. Left alone, parsers read all of it first. */
export function withinSize(maxBytes: number, refusal: Refusal, parse: RequestHandler): RequestHandler {
    return (request, response, next) => {
        if (Number(request.get('Content-Length')) > maxBytes) return next(refusal);
        const finish = once(next);
        let received = 0;
        void parse(request, response, finish);
        request.on('data', ({ length }: Buffer) => {
            received += length;
            if (received > maxBytes) finish(refusal);
        });
    };
}
