import { hostname } from 'node:os';

import { sql } from 'kysely';
import get from 'lodash/get';

import type { Db } from '../../database/schema';
import { OperatorError } from '../../errors';
import type { Runtime } from '../../runtime';

const LOCK_TIMED_OUT = '55P03';
const LOST_CONNECTION = /not queryable|connection terminated|terminating connection|EPIPE|ECONNRESET/i;

/** A stock feed runs often, so it does not wait for other kinds of import. */
export type ImportQueue = 'feed' | 'import';

async function describeHolder(db: Db, queue: ImportQueue): Promise<string> {
    const { rows } = await sql<{ holder: string }>`
        select format('"%s" (database process %s), which began at %s', application_name, pid, xact_start::timestamptz(0))
            as holder
        from pg_locks join pg_stat_activity using (pid)
        where locktype = 'advisory' and granted and objid = hashtext(${queue})::oid and datname = current_database()
    `.execute(db);
    return rows[0]?.holder ?? 'another change to the catalogue';
}

/**
 * One transaction, once earlier imports have ended. It gives up waiting for them after IMPORT_TIMEOUT_SECONDS. If its
 * own process is silent for as long, the database ends it, so that the next import can run.
 */
export async function takeTurn<T>(
    { database, settings }: Runtime,
    queue: ImportQueue,
    work: (db: Db) => Promise<T>
): Promise<T> {
    const seconds = settings.IMPORT_TIMEOUT_SECONDS;
    try {
        return await database.system.transaction().execute(async (db) => {
            // The embedded database has one session, which has nobody to wait for and must never be ended.
            if (database.pool) {
                await sql`select set_config('lock_timeout', ${`${seconds}s`}, true),
                    set_config('idle_in_transaction_session_timeout', ${`${seconds}s`}, true),
                    set_config('application_name', ${`spares import, process ${process.pid} on ${hostname()}`}, true)
                `.execute(db);
            }
            await sql`select pg_advisory_xact_lock(hashtext(${queue}))`.execute(db);
            return work(db);
        });
    } catch (error) {
        if (get(error, 'code') === LOCK_TIMED_OUT) {
            throw new OperatorError(
                `Timed out after waiting ${seconds} seconds for ${await describeHolder(database.system, queue)}. ` +
                    'Nothing was imported. Try again once it has ended, or raise IMPORT_TIMEOUT_SECONDS.'
            );
        }
        if (error instanceof OperatorError || !LOST_CONNECTION.test(String(error))) throw error;
        throw new OperatorError(
            `The database ended this import, as it does when one is suspended for ${seconds} seconds. Run it again.`
        );
    }
}
