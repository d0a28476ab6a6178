import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Gives each request an id and logs its outcome. The query string is left out, since it holds what users typed. */
export function traceRequests(logger: Logger): RequestHandler {
    return (request, response, next) => {
        const startedAt = performance.now();
        const { method, path } = request;
        const traceId = randomUUID();
        response.locals.traceId = traceId;
        response.on('finish', () => {
            const ms = Math.round(performance.now() - startedAt);
            logger.info({ traceId, method, path, status: response.statusCode, ms }, 'request');
        });
        next();
    };
}
