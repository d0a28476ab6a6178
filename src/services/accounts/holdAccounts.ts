import { sql } from 'kysely';

import type { Db } from '../../database/schema';

/**
 * One short transaction during which no account is deleted, as an agent's is. It is for the system's writes to
 * customers' rows, which a deletion could otherwise lock in the opposite order.
 */
export function withAccountsHeld<T>(system: Db, work: (db: Db) => Promise<T>): Promise<T> {
    return system.transaction().execute(async (db) => {
        await sql`select pg_advisory_xact_lock_shared(hashtextextended('team', 0))`.execute(db);
        return work(db);
    });
}
