import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { Refusal } from '../errors';
import type { Runtime } from '../runtime';
import { addHits } from '../services/rateLimits/rateLimits.service';
import { requesterOf } from './asker';
import { type AddHits, batchedStore, exactStore } from './rateStores';

// Above this, a limit guards against floods rather than guessing, and need not be exact.
const MAX_EXACT_LIMIT = 100;
const BATCHES_PER_LIMIT = 50;

export interface RateRule {
    name: string;
    limit: number;
    windowMinutes: number;
}

/** Each account has its own allowance, and guests share their address's. */
export function limitRate({ settings, database }: Runtime, rule: RateRule): RequestHandler {
    const limit = Math.ceil(rule.limit * settings.RATE_LIMIT_FACTOR);
    const windowMs = rule.windowMinutes * 60_000;
    const add: AddHits = (key, hits) => addHits(database.system, `${rule.name} ${key}`, hits, windowMs);
    const batch = Math.ceil(limit / BATCHES_PER_LIMIT);
    return rateLimit({
        limit,
        windowMs,
        store: rule.limit <= MAX_EXACT_LIMIT ? exactStore(add) : batchedStore(add, { limit, batch, windowMs }),
        keyGenerator: requesterOf,
        standardHeaders: true,
        legacyHeaders: false,
        validate: false,
        handler: (_request, _response, next) =>
            next(new Refusal(429, 'too_many_requests', 'Too many attempts. Wait a little, then try again.'))
    });
}
