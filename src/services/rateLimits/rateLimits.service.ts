import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import { TooManyRequests } from '../../errors';
import type { Runtime } from '../../runtime';

export interface RateCount {
    hits: number;
    resetsAt: number;
}

/** A limit on something that is counted only once its outcome is known, such as a wrong password. */
export interface Allowance {
    key: string;
    limit: number;
    windowMinutes: number;
}

/** Keys hold addresses, so only their hashes are stored. */
function hashOf(key: string): Buffer {
    return createHash('sha256').update(key).digest();
}

/** Adds to a count that all nodes share, and gives the total. */
export async function addHits(system: Db, key: string, hits: number, windowMs: number): Promise<RateCount> {
    const isCurrent = sql`rate_counts.resets_at > now()`;
    const total = await system
        .insertInto('rateCounts')
        .values({
            keyHash: hashOf(key),
            hits,
            resetsAt: sql`now() + make_interval(secs => ${windowMs / 1000})`
        })
        .onConflict((conflict) =>
            conflict.column('keyHash').doUpdateSet({
                hits: sql`case when ${isCurrent} then rate_counts.hits + ${hits} else excluded.hits end`,
                resetsAt: sql`case when ${isCurrent} then rate_counts.resets_at else excluded.resets_at end`
            })
        )
        .returning(['hits', 'resetsAt'])
        .executeTakeFirstOrThrow();
    return { hits: total.hits, resetsAt: Date.parse(total.resetsAt) };
}

/** Refuses if any of them is used up. */
export async function checkAllowances({ database, settings }: Runtime, allowances: Allowance[]): Promise<void> {
    for (const { key, limit } of allowances) {
        const usedUp = await database.system
            .selectFrom('rateCounts')
            .select(sql<number>`ceil(extract(epoch from resets_at - now()))::int`.as('secondsLeft'))
            .where('keyHash', '=', hashOf(key))
            .where('hits', '>=', Math.ceil(limit * settings.RATE_LIMIT_FACTOR))
            .where('resetsAt', '>', sql<string>`now()`)
            .executeTakeFirst();
        if (usedUp) throw new TooManyRequests(usedUp.secondsLeft);
    }
}

export async function spendAllowances({ database }: Runtime, allowances: Allowance[]): Promise<void> {
    for (const { key, windowMinutes } of allowances) await addHits(database.system, key, 1, windowMinutes * 60_000);
}

export async function removeLapsedCounts(system: Db): Promise<void> {
    await system
        .deleteFrom('rateCounts')
        .where('resetsAt', '<', sql<string>`now()`)
        .execute();
}
