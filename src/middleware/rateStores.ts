import type { ClientRateLimitInfo, Store } from 'express-rate-limit';
import noop from 'lodash/noop';

import type { RateCount } from '../services/rateLimits/rateLimits.service';

/** Adds to the count that all nodes share. */
export type AddHits = (key: string, hits: number) => Promise<RateCount>;

const toInfo = ({ hits, resetsAt }: RateCount): ClientRateLimitInfo => ({
    totalHits: hits,
    resetTime: new Date(resetsAt)
});

/** Asks the database at every request: for tight limits on rare actions. */
export function exactStore(add: AddHits): Store {
    return {
        increment: async (key) => toInfo(await add(key, 1)),
        decrement: noop,
        resetKey: noop
    };
}

/**
 * Counts in memory and shares each batch in the background: for loose limits on every request, which then waits for
 * nothing. Each node may let through about a batch too many.
 */
export function batchedStore(
    add: AddHits,
    { limit, batch, windowMs }: Record<'limit' | 'batch' | 'windowMs', number>
): Store {
    const counts = new Map<string, RateCount & { unshared: number }>();

    // A map keeps its order, so the lapsed counts are at the front.
    function forgetLapsed(now: number): void {
        for (const [key, count] of counts) {
            if (count.resetsAt > now) return;
            counts.delete(key);
        }
    }

    return {
        increment(key) {
            const now = Date.now();
            forgetLapsed(now);
            if ((counts.get(key)?.resetsAt ?? Infinity) <= now) counts.delete(key);
            const count = counts.get(key) ?? { hits: 0, unshared: 0, resetsAt: now + windowMs };
            counts.set(key, count);
            count.hits += 1;
            count.unshared += 1;
            if (count.unshared >= batch && count.hits <= limit) {
                add(key, count.unshared).then(({ hits, resetsAt }) => {
                    Object.assign(count, { hits: hits + count.unshared, resetsAt });
                }, noop);
                count.unshared = 0;
            }
            return toInfo(count);
        },
        decrement: noop,
        resetKey: noop
    };
}
