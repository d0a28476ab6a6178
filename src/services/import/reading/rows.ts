import sumBy from 'lodash/sumBy';

import { CellError, type CellValue, type Columns } from '../cells/column';
import { tidy } from '../cells/text';
import type { ImportOptions, RefusedRow } from '../import.types';
import type { Header } from './header';
import type { SheetRow } from './sheet';

const BATCH_ROWS = 5000;
const BATCH_CHARACTERS = 2_000_000;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** A row's values under our column names. Empty cells are left out. */
export type ImportRow = { line: number } & Record<string, CellValue | undefined>;

export interface ImportBatch {
    rows: ImportRow[];
    refusals: RefusedRow[];
    share: number;
}

function checkShape({ cells }: SheetRow, header: Header): void {
    if (cells.length > header.cells.length && cells.slice(header.cells.length).some((cell) => cell.trim())) {
        throw new CellError('has more cells than the header. Put quotation marks round text that holds the separator');
    }
    if (cells.some((cell) => cell.startsWith('"') && cell.includes('\n'))) {
        throw new CellError('has a quotation mark that is not closed, and takes in the lines below. Remove it');
    }
}

function rowReader(header: Header, columns: Columns, options: ImportOptions): (row: SheetRow) => ImportRow | string {
    const fields = Object.entries(columns).flatMap(([name, column]) => {
        const place = header.places.get(name);
        return place === undefined ? [] : { name, column, place };
    });
    return (source) => {
        const row: ImportRow = { line: source.line };
        let subject = 'the row';
        try {
            if (header.sheet.name === undefined) checkShape(source, header);
            for (const { name, column, place } of fields) {
                subject = name;
                const text = tidy(source.cells[place] ?? '');
                row[name] = text ? column.read(text, options) : undefined;
                if (column.required && row[name] === undefined) throw new CellError('is empty');
            }
            return row;
        } catch (error) {
            if (error instanceof CellError) return `${subject} ${error.message}.`;
            throw error;
        }
    };
}

function isData({ line, cells }: SheetRow, header: Header): boolean {
    // Joined files and paged reports repeat their header, and some rule it off with dashes.
    const isHeader = cells.length === header.cells.length && cells.every((cell, place) => cell === header.cells[place]);
    return line > header.line && !isHeader && cells.some((cell) => LETTER_OR_DIGIT.test(cell));
}

export async function* readBatches(
    header: Header,
    columns: Columns,
    options: ImportOptions
): AsyncGenerator<ImportBatch> {
    const read = rowReader(header, columns, options);
    let rows: ImportRow[] = [];
    let refusals: RefusedRow[] = [];
    let characters = 0;
    for await (const batch of header.sheet.read()) {
        for (const source of batch.rows.filter((row) => isData(row, header))) {
            characters += sumBy(source.cells, (cell) => cell.length);
            const result = read(source);
            if (typeof result === 'string') refusals.push({ line: source.line, reason: result });
            else rows.push(result);
        }
        if (rows.length + refusals.length < BATCH_ROWS && characters < BATCH_CHARACTERS) continue;
        yield { rows, refusals, share: batch.share };
        [rows, refusals, characters] = [[], [], 0];
    }
    yield { rows, refusals, share: 1 };
}
