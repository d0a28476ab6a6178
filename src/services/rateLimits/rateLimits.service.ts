import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import type { Db } from '../../database/schema';

export interface RateCount {
    hits: number;
    resetsAt: number;
}

/** Adds to a count that all nodes share, and gives the total. Keys hold addresses, so only their hashes are stored. */
export async function addHits(system: Db, key: string, hits: number, windowMs: number): Promise<RateCount> {
    const isCurrent = sql`rate_counts.resets_at > now()`;
    const total = await system
        .insertInto('rateCounts')
        .values({
            keyHash: createHash('sha256').update(key).digest(),
            hits: Math.max(hits, 0),
            resetsAt: sql`now() + make_interval(secs => ${windowMs / 1000})`
        })
        .onConflict((conflict) =>
            conflict.column('keyHash').doUpdateSet({
                hits: sql`case when ${isCurrent} then greatest(rate_counts.hits + ${hits}, 0) else excluded.hits end`,
                resetsAt: sql`case when ${isCurrent} then rate_counts.resets_at else excluded.resets_at end`
            })
        )
        .returning(['hits', 'resetsAt'])
        .executeTakeFirstOrThrow();
    return { hits: total.hits, resetsAt: Date.parse(total.resetsAt) };
}

export async function removeLapsedCounts(system: Db): Promise<void> {
    await system
        .deleteFrom('rateCounts')
        .where('resetsAt', '<', sql<string>`now()`)
        .execute();
}
