import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import { ALREADY_APPLIED } from '../../../contract/common.contract';
import type { Db } from '../../database/schema';
import { Refusal } from '../../errors';

export interface KeyedWrite<Result> {
    userId: string;
    key: string;
    /** Everything that makes this write what it is. Only its hash is kept. */
    request: unknown;
    apply(): Promise<Result>;
    recordIdOf(result: Result): string | null;
    /** Answers a repeat, from the record as it now stands. */
    replay(recordId: string | null): Promise<Result>;
}

/** Call inside the write's transaction: the key then commits with it, and a simultaneous repeat waits for it. */
export async function applyOnce<Result>(db: Db, write: KeyedWrite<Result>): Promise<Result> {
    const { userId, key } = write;
    const requestHash = createHash('sha256').update(JSON.stringify(write.request)).digest();
    const claimed = await db
        .insertInto('idempotencyKeys')
        .values({ userId, key, requestHash })
        .onConflict((conflict) => conflict.doNothing())
        .returning(sql<boolean>`is_spent_key(key)`.as('isSpent'))
        .executeTakeFirst();

    if (claimed?.isSpent) throw new Refusal(409, ALREADY_APPLIED, 'That write was carried out more than 30 days ago.');
    if (claimed) {
        const result = await write.apply();
        const recordId = write.recordIdOf(result);
        if (recordId !== null) {
            await db
                .updateTable('idempotencyKeys')
                .set({ recordId })
                .where((eb) => eb.and({ userId, key }))
                .execute();
        }
        return result;
    }

    const first = await db
        .selectFrom('idempotencyKeys')
        .select(['requestHash', 'recordId'])
        .where((eb) => eb.and({ userId, key }))
        .executeTakeFirstOrThrow();
    if (!requestHash.equals(first.requestHash)) {
        throw new Refusal(422, 'key_reused', 'That Idempotency-Key was already used for a different request.');
    }
    return write.replay(first.recordId);
}

/** Shrinks old keys to digests, a batch at a time. */
export async function foldOldKeys(system: Db, stopping: AbortSignal): Promise<void> {
    const batch = system.selectNoFrom(sql<boolean>`fold_old_keys()`.as('hadAny'));
    while (!stopping.aborted && (await batch.executeTakeFirstOrThrow()).hadAny);
}
