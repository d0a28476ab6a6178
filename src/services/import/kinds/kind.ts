import type { Runtime } from '../../../runtime';
import type { Columns } from '../cells/column';
import type { ImportCounts, RefusedRow } from '../import.types';
import type { ImportBatch } from '../reading/rows';

export interface ImportRun {
    runtime: Runtime;
    batches: AsyncIterable<ImportBatch>;
    /** Our columns that the file has. The others must change nothing. */
    given: Set<string>;
    /** What paths in the file are relative to. */
    folder: string;
    dryRun: boolean;
    report(refusals: RefusedRow[], share: number): void;
}

export interface Kind {
    columns: Columns;
    apply(run: ImportRun): Promise<ImportCounts>;
}
