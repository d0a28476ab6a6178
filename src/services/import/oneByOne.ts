import groupBy from 'lodash/groupBy';

import { OperatorError, Refusal } from '../../errors';
import { removeAbandonedFiles } from '../media/temporaryFiles';
import { quoted } from './cells/column';
import type { ImportCounts, Remark } from './import.types';
import type { ImportRun } from './kinds/kind';
import type { ImportBatch, ImportRow } from './reading/rows';

const MAX_ROWS = 200_000;

export type RowOutcome = keyof ImportCounts;

/** The rows that repeat one record. */
export type Repeats<Row> = [Row, ...Row[]];

export async function readAllRows(batches: AsyncIterable<ImportBatch>, run: ImportRun): Promise<ImportRow[]> {
    const rows: ImportRow[] = [];
    for await (const batch of batches) {
        if (rows.push(...batch.rows) > MAX_ROWS)
            throw new OperatorError(`The file has over ${MAX_ROWS} rows. Split it.`);
        run.refuse(batch.refusals);
    }
    return rows;
}

export function groupRepeats<Row>(rows: Row[], identityOf: (row: Row) => unknown[]): Repeats<Row>[] {
    return Object.values(groupBy(rows, (row) => JSON.stringify(identityOf(row)).toLowerCase())) as Repeats<Row>[];
}

/** The content that repeated rows name in a column. Two paths to the same content agree, and others are refused. */
export async function agreedContent<Name extends string>(
    repeats: Repeats<{ line: number } & Record<Name, string>>,
    column: Name,
    contentOf: (given: string) => Promise<string>,
    advice: string
): Promise<string> {
    const [first] = repeats;
    const content = await contentOf(first[column]);
    for (const other of repeats) {
        if (other[column] === first[column] || (await contentOf(other[column])) === content) continue;
        const both = [first, other].map((row) => `${quoted(row[column])} on line ${row.line}`).join(', ');
        throw new OperatorError(`Repeated rows disagree on ${column}: ${both}. ${advice}`);
    }
    return content;
}

/**
 * For rows that name large files. Each record is saved whole, so running an interrupted import again resumes it.
 * `save` refuses a record's rows by throwing OperatorError or Refusal.
 */
export async function saveOneByOne<Row extends Omit<Remark, 'reason'>>(
    records: Repeats<Row>[],
    { runtime, options, refuse }: ImportRun,
    save: (repeats: Repeats<Row>) => Promise<RowOutcome>
): Promise<ImportCounts> {
    const counts = { added: 0, changed: 0, unchanged: 0 };
    await removeAbandonedFiles(runtime.settings);
    for (const [done, repeats] of records.entries()) {
        options.signal?.throwIfAborted();
        try {
            counts[await save(repeats)]++;
            counts.unchanged += repeats.length - 1;
        } catch (error) {
            options.signal?.throwIfAborted();
            if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
            refuse(repeats.map(({ line, filedAs }) => ({ line, filedAs, reason: error.message })));
        }
        options.onProgress?.((done + 1) / records.length);
    }
    return counts;
}
