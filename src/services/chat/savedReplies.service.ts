import { sql } from 'kysely';

import { MAX_SAVED_REPLIES, type NewSavedReply, type SavedReply } from '../../../contract/inbox.contract';
import type { Db } from '../../database/schema';
import { notFound, Refusal } from '../../errors';

export function findSavedReplies(db: Db): Promise<SavedReply[]> {
    return db
        .selectFrom('savedReplies')
        .selectAll()
        .orderBy(sql`title collate natural_order`)
        .execute();
}

export function findSavedReply(db: Db, id: string): Promise<SavedReply> {
    return db
        .selectFrom('savedReplies')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('saved reply'));
}

export async function createSavedReply(db: Db, reply: NewSavedReply): Promise<SavedReply> {
    if ((await findSavedReplies(db)).length >= MAX_SAVED_REPLIES) {
        throw new Refusal(422, 'too_many', `The team can keep ${MAX_SAVED_REPLIES} saved replies. Delete one first.`);
    }
    return db.insertInto('savedReplies').values(reply).returningAll().executeTakeFirstOrThrow();
}

export async function removeSavedReply(db: Db, id: string): Promise<void> {
    await db.deleteFrom('savedReplies').where('id', '=', id).execute();
}
