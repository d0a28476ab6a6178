import { sql } from 'kysely';

import type { Db } from '../../database/schema';

export async function missingAccounts(system: Db, ids: string[]): Promise<{ ids: string[] }> {
    const { rows } = await sql<{ id: string }>`
        select unnest(${ids}::uuid[]) as id except select id from users where id = any (${ids}::uuid[])
    `.execute(system);
    return { ids: rows.map(({ id }) => id) };
}
