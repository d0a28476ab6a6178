import type { Runtime } from '../../../runtime';
import type { Columns } from '../cells/column';
import type { ImportCounts, ImportOptions, Remark, Tally } from '../import.types';
import type { ImportBatch } from '../reading/rows';

export interface ImportRun {
    runtime: Runtime;
    options: ImportOptions;
    /** Our columns that the file has. The others must change nothing. */
    given: Set<string>;
    /** What paths in the file are relative to. */
    folder: string;
    refuse(refusals: Remark[]): void;
    tally(what: Tally, count?: number): void;
}

export interface Kind {
    columns: Columns;
    /** Whether it takes `--complete`. */
    canBeComplete?: boolean;
    apply(batches: AsyncIterable<ImportBatch>, run: ImportRun): Promise<ImportCounts>;
}
