import { sql } from 'kysely';

import type { Db } from '../../database/schema';

/** Those of the given sessions that have ended. */
export async function endedSessions(system: Db, sessionIds: string[]): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
        select unnest(${sessionIds}::uuid[]) as id except select id from sessions where id = any (${sessionIds}::uuid[])
    `.execute(system);
    return rows.map(({ id }) => id);
}
