import { sql } from 'kysely';

import type { Db } from './schema';

/** An empty table that a restore makes first. However the restore ends, whatever opens the database next finds it. */
export const RESTORE_MARK = 'unsettled_restore';

const NUMBERING_EPOCH = '2025-01-01';

/** A restored database cannot know which sessions ended or which numbers were issued after its backup was taken. */
export async function settleIfRestored(db: Db): Promise<void> {
    const marks = await sql`select from pg_tables where schemaname = 'public' and tablename = ${RESTORE_MARK}`.execute(
        db
    );
    if (marks.rows.length === 0) return;
    await sql`select restart_catalogue_feed()`.execute(db);
    await db.deleteFrom('sessions').execute();
    await db.updateTable('credentials').set({ resetCodeHash: null, resetExpiresAt: null }).execute();
    // Far fewer than one a second are issued, so the clock is ahead of them all, even after an earlier restore.
    await sql`
        select setval(counter, greatest(nextval(counter), extract(epoch from now() - ${NUMBERING_EPOCH}::timestamptz)::bigint))
        from pg_get_serial_sequence('requests', 'number') counter`.execute(db);
    await db.schema.dropTable(RESTORE_MARK).execute();
}
