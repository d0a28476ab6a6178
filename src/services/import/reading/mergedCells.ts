import { OperatorError } from '../../../errors';
import type { RowBatch, SheetRow } from './sheet';
import { columnOf, putCell } from './worksheet';

const MAX_MERGED_CELLS = 500_000;
const MERGED_RANGE = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)/g;

/** The cells that span several rows, by their first line. */
type MergedCells = Map<number, { column: number; lastLine: number }[]>;

/** A sheet lists its merged cells after all its rows, so they take a pass of their own, which parses no XML. */
export async function findMergedCells(sheetText: AsyncIterable<string>): Promise<MergedCells> {
    const merged: MergedCells = new Map();
    let count = 0;
    for await (const text of sheetText) {
        for (const [, letters = '', first, last] of text.matchAll(MERGED_RANGE)) {
            if (first === last) continue;
            if (++count > MAX_MERGED_CELLS) {
                throw new OperatorError(`The sheet has over ${MAX_MERGED_CELLS} merged cells. Split it.`);
            }
            const starting = merged.get(Number(first)) ?? [];
            starting.push({ column: columnOf(letters), lastLine: Number(last) });
            merged.set(Number(first), starting);
        }
    }
    return merged;
}

/** Gives a merged cell's value to every row that it spans. It never spreads sideways, or a title would become a part. */
export async function* fillMergedCells(
    batches: AsyncIterable<RowBatch>,
    merged: MergedCells
): AsyncGenerator<RowBatch> {
    const spanning = new Map<number, { first: SheetRow; lastLine: number }>();
    for await (const batch of batches) {
        for (const row of batch.rows) {
            for (const [column, { first, lastLine }] of spanning) {
                if (row.line > lastLine) spanning.delete(column);
                else if (row.cells.length > 0) putCell(row, column, first.cells[column], first.numbers?.[column]);
            }
            for (const { column, lastLine } of merged.get(row.line) ?? []) {
                if (row.cells[column]) spanning.set(column, { first: row, lastLine });
            }
        }
        yield batch;
    }
}
