import groupBy from 'lodash/groupBy';
import mergeWith from 'lodash/mergeWith';
import union from 'lodash/union';

import { OperatorError, Refusal } from '../../errors';
import type { Columns } from './cells/column';
import type { ImportCounts } from './import.types';
import type { ImportRun, Kind } from './kinds/kind';
import type { ImportRow } from './reading/rows';

const MAX_ROWS = 200_000;

export type RowOutcome = keyof ImportCounts;

export interface OneByOnePlan<Row> {
    columns: Columns;
    /** The columns that make a row unique, ignoring case. */
    identity: string[];
    /** Refuses the row by throwing OperatorError or Refusal. */
    applyRow(row: Row, run: ImportRun): Promise<RowOutcome>;
}

function mergeRepeats(repeats: ImportRow[]): unknown {
    return mergeWith({}, ...repeats, (earlier: unknown, later: unknown) =>
        Array.isArray(earlier) && Array.isArray(later) ? union(earlier, later) : undefined
    );
}

async function applyOneByOne<Row>({ identity, applyRow }: OneByOnePlan<Row>, run: ImportRun): Promise<ImportCounts> {
    const rows: ImportRow[] = [];
    for await (const batch of run.batches) {
        if (rows.push(...batch.rows) > MAX_ROWS)
            throw new OperatorError(`The file has over ${MAX_ROWS} rows. Split it.`);
        run.report(batch.refusals, 0);
    }
    const groups = Object.values(
        groupBy(rows, (row) =>
            identity
                .map((name) => row[name])
                .join('\n')
                .toLowerCase()
        )
    );
    const counts = { added: 0, changed: 0, unchanged: 0 };
    for (const [done, repeats] of groups.entries()) {
        const share = (done + 1) / groups.length;
        try {
            const outcome = await applyRow(mergeRepeats(repeats) as Row, run);
            counts[outcome]++;
            counts.unchanged += repeats.length - 1;
            run.report([], share);
        } catch (error) {
            if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
            const reason = error.message;
            run.report(
                repeats.map(({ line }) => ({ line, reason })),
                share
            );
        }
    }
    return counts;
}

/** A kind whose rows name large files. Each row is saved whole, so running an interrupted import again resumes it. */
export function oneByOneKind<Row>(plan: OneByOnePlan<Row>): Kind {
    return { columns: plan.columns, apply: (run) => applyOneByOne(plan, run) };
}
