import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { ImportCounts } from './import.types';
import type { ImportRun, Kind } from './kinds/kind';
import { storePictures } from './pictures';
import type { ImportBatch } from './reading/rows';
import { createStaging, mergeRepeats, stageRows, type StagingPlan } from './staging';

export interface BulkPlan extends StagingPlan {
    /** The column that names picture files. */
    pictures?: string;
    /** A feed runs often, so it does not wait for other kinds of import. */
    isFeed?: boolean;
    /** Brings the catalogue into line with `staged`. */
    merge(db: Db, given: Set<string>, rowsTaken: number): Promise<Omit<ImportCounts, 'unchanged'>>;
}

/** Gives the number of rows taken. The database stages each batch while the next is read. */
async function stageFile(db: Db, plan: BulkPlan, { runtime, batches, folder, report }: ImportRun): Promise<number> {
    let taken = 0;

    async function stage(read: ImportBatch): Promise<void> {
        const { publicDir } = runtime;
        const batch = plan.pictures ? await storePictures(read, plan.pictures, { folder, publicDir }) : read;
        const unknown = await stageRows(db, plan, batch.rows);
        taken += batch.rows.length - unknown.length;
        report([...batch.refusals, ...unknown], batch.share);
    }

    let staging = Promise.resolve();
    try {
        for await (const batch of batches) {
            await staging;
            staging = stage(batch);
            staging.catch(() => undefined); // Its failure is raised where it is awaited.
        }
    } finally {
        await staging;
    }
    return taken;
}

async function applyInBulk(plan: BulkPlan, run: ImportRun): Promise<ImportCounts> {
    const { system } = run.runtime.database;
    return system.transaction().execute(async (db) => {
        await sql`select pg_advisory_xact_lock(hashtext(${plan.isFeed ? 'feed' : 'import'})),
            set_config('work_mem', '64MB', true)`.execute(db);
        await sql`savepoint untouched`.execute(db);
        await createStaging(db, plan);
        const taken = await stageFile(db, plan, run);
        await mergeRepeats(db, plan);
        const { added, changed } = await plan.merge(db, run.given, taken);
        if (run.dryRun) await sql`rollback to savepoint untouched`.execute(db);
        return { added, changed, unchanged: taken - added - changed };
    });
}

/** A kind whose whole file is merged in one transaction, so that an interrupted import changes nothing. */
export function bulkKind(plan: BulkPlan): Kind {
    return { columns: plan.columns, apply: (run) => applyInBulk(plan, run) };
}
