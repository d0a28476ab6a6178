import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { Refusal } from '../errors';
import type { Runtime } from '../runtime';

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

export function limitRate({ settings }: Runtime, rule: RateRule): RequestHandler {
    return rateLimit({
        limit: Math.ceil(rule.limit * settings.RATE_LIMIT_FACTOR),
        windowMs: rule.windowMinutes * 60_000,
        skipSuccessfulRequests: rule.failuresOnly,
        keyGenerator: (request, response) => rule.keyOf?.(request) ?? response.locals.caller?.id ?? addressOf(request),
        standardHeaders: true,
        legacyHeaders: false,
        validate: false,
        handler: (_request, _response, next) =>
            next(new Refusal(429, 'too_many_requests', 'Too many attempts. Wait a little, then try again.'))
    });
}
