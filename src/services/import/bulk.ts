import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import { checkEveryPartIsNamed } from './complete';
import type { ImportCounts } from './import.types';
import type { ImportRun, Kind } from './kinds/kind';
import { storePictures } from './pictures';
import type { ImportBatch } from './reading/rows';
import { createRemarks, reportRemarks } from './remarks';
import { mergeRepeats, type RepeatsPlan } from './repeats';
import { createStaging, noteRefusedParts, stageRows, type StagingPlan } from './staging';
import { type ImportQueue, takeTurn } from './turn';

export interface StagedFile extends ImportRun {
    rowsTaken: number;
    /** How many of those repeated another row, and were merged into it. */
    rowsMerged: number;
}

export interface BulkPlan extends StagingPlan, RepeatsPlan, Pick<Kind, 'canBeComplete'> {
    /** The column that names picture files. */
    pictures?: string;
    queue?: ImportQueue;
    /** Makes several staged rows of each that lists several things, and gives the number of rows gained. */
    expand?(db: Db): Promise<number>;
    /** Brings the catalogue into line with `staged`. */
    merge(db: Db, file: StagedFile): Promise<Omit<ImportCounts, 'unchanged'>>;
}

/** Gives the number of rows taken. The database stages each batch while the next is read. */
async function stageFile(db: Db, plan: BulkPlan, batches: AsyncIterable<ImportBatch>, run: ImportRun): Promise<number> {
    let taken = 0;

    async function stage({ rows, refusals, share }: ImportBatch): Promise<void> {
        if (plan.pictures) await storePictures(db, rows, plan.pictures, run);
        const unclear = await stageRows(db, plan, run.given, rows);
        taken += rows.length - unclear.length;
        run.refuse([...refusals, ...unclear]);
        checkEveryPartIsNamed(refusals, run.options);
        const unread = refusals.map(({ values }) => values);
        await noteRefusedParts(db, plan, run.given, unread);
        run.options.onProgress?.(share);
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

/** A kind whose whole file is merged in one transaction, so that an interrupted import changes nothing. */
export function bulkKind(plan: BulkPlan): Kind {
    const { columns, canBeComplete, queue = 'import' } = plan;
    return {
        columns,
        canBeComplete,
        apply: (batches, run) =>
            takeTurn(run.runtime, queue, async (db) => {
                await sql`set local work_mem = '64MB'`.execute(db);
                await sql`savepoint untouched`.execute(db);
                await createStaging(db, plan);
                await createRemarks(db);
                const rowsTaken = (await stageFile(db, plan, batches, run)) + ((await plan.expand?.(db)) ?? 0);
                const rowsMerged = await mergeRepeats(db, plan, run.given);
                const { added, changed } = await plan.merge(db, { ...run, rowsTaken, rowsMerged });
                const refused = await reportRemarks(db, run);
                if (run.options.dryRun) await sql`rollback to savepoint untouched`.execute(db);
                return { added, changed, unchanged: rowsTaken - refused - added - changed };
            })
    };
}
