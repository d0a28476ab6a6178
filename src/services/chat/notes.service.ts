import type { NewNote, Note } from '../../../contract/inbox.contract';
import type { Db } from '../../database/schema';
import { notFound, Refusal } from '../../errors';
import { findInboxEntry } from './inbox.service';

const NOTE_COLUMNS = ['id', 'afterSeq', 'authorName', 'text', 'createdAt'] as const;

export function findNotes(db: Db, channelId: string): Promise<Note[]> {
    return db
        .selectFrom('chatNotes')
        .select(NOTE_COLUMNS)
        .where('channelId', '=', channelId)
        .orderBy('createdAt')
        .execute();
}

export function findNote(db: Db, id: string): Promise<Note> {
    return db
        .selectFrom('chatNotes')
        .select(NOTE_COLUMNS)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('note'));
}

export async function createNote(db: Db, authorId: string, channelId: string, note: NewNote): Promise<Note> {
    const { lastSeq } = await findInboxEntry(db, channelId);
    const authorName = db.selectFrom('users').select('displayName').where('id', '=', authorId);
    return db
        .insertInto('chatNotes')
        .values({ ...note, channelId, authorName, afterSeq: lastSeq })
        .onConflict((conflict) => conflict.doNothing())
        .returning(NOTE_COLUMNS)
        .executeTakeFirstOrThrow(() => new Refusal(409, 'id_taken', 'Another note has that id.'));
}
