import type { ErrorRequestHandler } from 'express';
import get from 'lodash/get';
import type { Logger } from 'pino';

import type { Problem } from '../../contract/common.contract';
import { isDatabaseOutage } from '../database/watchdog';
import { DATABASE_DOWN, notFound, Refusal, TooManyRequests } from '../errors';

// Errors that Express, its body parser and its file sender raise carry a status.
const REFUSALS_BY_STATUS: Record<number, Refusal> = {
    400: new Refusal(400, 'malformed', 'The request could not be read.'),
    404: notFound('file'),
    412: new Refusal(412, 'changed', 'The file has changed.'),
    413: new Refusal(413, 'too_large', 'The request is too large.'),
    415: new Refusal(415, 'unsupported', 'Send JSON in UTF-8.'),
    416: new Refusal(416, 'bad_range', 'That range is outside the file.')
};
const UNEXPECTED = new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');

function refusalFor(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    return REFUSALS_BY_STATUS[Number(get(error, 'status'))] ?? (isDatabaseOutage(error) ? DATABASE_DOWN : UNEXPECTED);
}

/** The one error shape, for HTTP and sockets. What we did not expect is logged, and never shown. */
export function describeProblem(error: unknown, traceId: string, logger: Logger): { status: number; error: Problem } {
    const refusal = refusalFor(error);
    if (refusal === UNEXPECTED) logger.error({ traceId, err: error }, 'failed');
    const { status, code, message, fields } = refusal;
    return { status, error: { code, message, fields, traceId } };
}

export function answerProblems(logger: Logger): ErrorRequestHandler {
    return (failure: unknown, _request, response, next) => {
        if (response.headersSent) return next(failure);
        const { status, error } = describeProblem(failure, response.locals.traceId, logger);
        if (failure instanceof TooManyRequests) response.set('Retry-After', String(failure.retryAfterSeconds));
        response.status(status).type('json').set('Cache-Control', 'no-store').json({ error });
    };
}
