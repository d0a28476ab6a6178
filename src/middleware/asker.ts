import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { LRUCache } from 'lru-cache';

import type { Db } from '../database/schema';
import { Refusal } from '../errors';
import { identifyCaller } from '../services/accounts/sessions.service';
import { type Asker, WorkQueue } from '../work/workQueue';

const ABANDONED = new Refusal(408, 'abandoned', 'The connection closed before the answer was ready.');
const TOKENS_REMEMBERED = { max: 50_000, ttl: 10 * 60_000 };

export function addressOf(request: Request): string {
    return ipKeyGenerator(request.ip ?? '');
}

export function tokenOf(request: Request): string | undefined {
    return request.get('Authorization')?.replace(/^Bearer /i, '');
}

/**
 * Notes whose token a request carries, so that engineers behind one mobile carrier's address are counted apart.
 * It grants nothing: a route that needs an account checks the token afresh.
 */
export function noteAccount(db: Db): RequestHandler {
    const accounts = new LRUCache<string, string>(TOKENS_REMEMBERED);
    // This runs before any rate limit, so made-up tokens must not be able to flood the database.
    const lookUps = new WorkQueue({ atOnce: 4, maxQueuedPerOwner: 200 });
    return async (request, { locals }, next) => {
        const token = tokenOf(request);
        if (token && !accounts.has(token)) {
            const lookUp = async (): Promise<unknown> =>
                accounts.has(token) || accounts.set(token, (await identifyCaller(db, token)).id);
            await lookUps.run({ owner: addressOf(request) }, lookUp).catch(() => undefined);
        }
        locals.accountId = token ? accounts.get(token) : undefined;
        next();
    };
}

/** The account that made a request, or its address when it is a guest's. */
export function requesterOf(request: Request, { locals }: Response): string {
    return locals.caller?.id ?? locals.accountId ?? addressOf(request);
}

export function askerOf(request: Request, response: Response): Asker {
    const gone = new AbortController();
    const abortIfUnanswered = (): void => void (response.writableEnded || gone.abort(ABANDONED));
    if (response.closed) abortIfUnanswered();
    response.once('close', abortIfUnanswered);
    return { owner: requesterOf(request, response), signal: gone.signal };
}
