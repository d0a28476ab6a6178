import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { Refusal } from '../errors';
import type { Runtime } from '../runtime';
import { addHits } from '../services/rateLimits/rateLimits.service';
import { type AddHits, batchedStore, exactStore } from './rateStores';

// Above this, a limit guards against floods rather than guessing, and need not be exact.
const MAX_EXACT_LIMIT = 100;
const BATCHES_PER_LIMIT = 50;

export interface RateRule {
    name: string;
    limit: number;
    windowMinutes: number;
    /** Whose allowance a request uses. By default the account's, or the address's for a guest. */
    keyOf?(request: Request): string;
    failuresOnly?: boolean;
}

export function addressOf(request: Request): string {
    return ipKeyGenerator(request.ip ?? '');
}

/** The account that made a request, or its address when it is a guest's. */
export function requesterOf(request: Request, { locals }: Response): string {
    return locals.caller?.id ?? addressOf(request);
}

export function limitRate({ settings, database }: Runtime, rule: RateRule): RequestHandler {
    const limit = Math.ceil(rule.limit * settings.RATE_LIMIT_FACTOR);
    const windowMs = rule.windowMinutes * 60_000;
    const add: AddHits = (key, hits) => addHits(database.system, `${rule.name} ${key}`, hits, windowMs);
    const batch = Math.ceil(limit / BATCHES_PER_LIMIT);
    return rateLimit({
        limit,
        windowMs,
        store:
            rule.limit <= MAX_EXACT_LIMIT || rule.failuresOnly
                ? exactStore(add)
                : batchedStore(add, { limit, batch, windowMs }),
        skipSuccessfulRequests: rule.failuresOnly,
        keyGenerator: (request, response) => rule.keyOf?.(request) ?? requesterOf(request, response),
        standardHeaders: true,
        legacyHeaders: false,
        validate: false,
        handler: (_request, _response, next) =>
            next(new Refusal(429, 'too_many_requests', 'Too many attempts. Wait a little, then try again.'))
    });
}
