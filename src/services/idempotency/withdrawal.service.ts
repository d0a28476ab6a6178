import { sql } from 'kysely';

import { recordId } from '../../../contract/common.contract';
import type { Db } from '../../database/schema';

// No request has this hash, so one that comes later with the key is refused as a reuse of it.
const WITHDRAWN = Buffer.alloc(0);

async function isStoredMessage(db: Db, userId: string, key: string): Promise<boolean> {
    if (!recordId.safeParse(key).success) return false;
    // send_chat_message takes the same lock, so that either it sees the withdrawal or this sees the message.
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}::uuid::text, 0))`.execute(db);
    const message = db.selectFrom('chatMessages').select('id').where('id', '=', key).where('senderId', '=', userId);
    return (await message.executeTakeFirst()) !== undefined;
}

/** Spends a key so that its write can never be applied. A write that is being applied just now is waited for. */
export async function withdrawKey(db: Db, userId: string, key: string): Promise<{ hadArrived: boolean }> {
    if (await isStoredMessage(db, userId, key)) return { hadArrived: true };
    const { requestHash, isSpent } = await db
        .insertInto('idempotencyKeys')
        .values({ userId, key, requestHash: WITHDRAWN })
        .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet({ key }))
        .returning(['requestHash', sql<boolean>`is_spent_key(key)`.as('isSpent')])
        .executeTakeFirstOrThrow();
    return { hadArrived: isSpent || !WITHDRAWN.equals(requestHash) };
}
