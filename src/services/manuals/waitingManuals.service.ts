import { setTimeout as sleep } from 'node:timers/promises';

import { sql, type Updateable } from 'kysely';

import type { Db, Schema } from '../../database/schema';
import { isDatabaseOutage } from '../../database/watchdog';
import { OperatorError } from '../../errors';
import type { Runtime } from '../../runtime';
import { findInDropFolder } from '../editor/dropFolder';
import { readRevision } from './ingest.service';
import { replaceIndex } from './manualIndex';

// Longer than the PDF reader's own time limit, so only a node that died loses its claim.
const CLAIM_LAPSES_AFTER = '15 minutes';
const HAND_BACK_EVERY_MS = 1_000;

interface Claim {
    id: string;
    sourceFile: string;
    sha256: string | null;
    readingSince: string;
}

async function claimNext(db: Db): Promise<Claim | undefined> {
    const { rows } = await sql<Claim>`
        update manuals set status = 'reading', reading_since = now()
        where id = (
            select id from manuals
            where status = 'waiting'
                or status = 'reading' and coalesce(reading_since < now() - ${CLAIM_LAPSES_AFTER}::interval, true)
            order by id limit 1 for no key update skip locked
        )
        returning id, source_file, sha256, reading_since`.execute(db);
    return rows[0];
}

/** False when the row was changed or deleted meanwhile, which makes the reading out of date. */
async function settle(db: Db, { id, readingSince }: Claim, columns: Updateable<Schema['manuals']>): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable('manuals')
        .set({ ...columns, readingSince: null })
        .where((eb) => eb.and({ id, readingSince, status: 'reading' }))
        .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
}

/** Waits out an outage, since the row would otherwise stay claimed long after it. */
async function handBack(db: Db, claim: Claim, stopping: AbortSignal): Promise<boolean> {
    for (;;) {
        try {
            return await settle(db, claim, { status: 'waiting' });
        } catch (error) {
            if (!isDatabaseOutage(error)) throw error;
            await sleep(HAND_BACK_EVERY_MS, undefined, { signal: stopping });
        }
    }
}

async function readClaimed(
    { database, settings, publicDir }: Runtime,
    claim: Claim,
    stopping: AbortSignal
): Promise<void> {
    const file = await findInDropFolder(settings, claim.sourceFile);
    const revision = await readRevision(publicDir, file, claim.sha256, stopping);
    await database.system.transaction().execute(async (db) => {
        const isCurrent = await settle(db, claim, { ...revision?.columns, status: 'ready' });
        if (isCurrent && revision) await replaceIndex(db, claim.id, revision.index);
    });
}

/** Reads the files that editors have named. A failure is written on its row, and any earlier file stays in use. */
export async function readWaitingManuals(runtime: Runtime, stopping: AbortSignal): Promise<void> {
    const db = runtime.database.system;
    while (!stopping.aborted) {
        const claim = await claimNext(db);
        if (!claim) return;
        await readClaimed(runtime, claim, stopping).catch((err: unknown) => {
            if (err instanceof OperatorError) return settle(db, claim, { status: 'failed', problem: err.message });
            if (stopping.aborted || isDatabaseOutage(err)) return handBack(db, claim, stopping);
            runtime.logger.error({ err, manualId: claim.id }, 'A manual could not be stored');
            const problem =
                "The server could not store it; see the server's log. Set the status to waiting to try again.";
            return settle(db, claim, { status: 'failed', problem });
        });
    }
}
