import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import { Refusal } from '../../errors';

export async function checkDatabase(db: Db): Promise<void> {
    await sql`select 1`.execute(db).catch(() => {
        throw new Refusal(503, 'database_down', 'The database is not answering.');
    });
}
