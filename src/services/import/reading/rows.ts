import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { UsageError } from '../../../errors';
import { type CellContext, CellError, type CellValue, type Column, type Columns } from '../cells/column';
import { tidy } from '../cells/text';
import type { ImportOptions, Remark } from '../import.types';
import { checkColumnNames, type Header } from './header';
import type { SheetRow } from './sheet';

const BATCH_ROWS = 5000;
const BATCH_CHARACTERS = 2_000_000;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
// What databases write for an empty cell when a query is saved as a file.
const DATABASE_NULLS = ['NULL', '\\N'];

/** Values under our column names. Empty cells are left out. */
export type RowValues = Record<string, CellValue | undefined>;
export type ImportRow = { line: number } & RowValues;

export interface UnreadRow extends Remark {
    /** The columns that were read before the fault, which are often enough to say which part it is. */
    values: ImportRow;
    /** Something in it could not be read, where another row merely has an empty cell. */
    isDamaged?: boolean;
}

export interface ImportBatch {
    rows: ImportRow[];
    refusals: UnreadRow[];
    share: number;
}

export interface RowLayout {
    header: Header;
    columns: Columns;
    /** The values that every row is given. */
    constants: RowValues;
}

function checkShape({ cells }: SheetRow, header: Header): void {
    if (cells.length > header.cells.length && cells.slice(header.cells.length).some((cell) => cell.trim())) {
        throw new CellError('has more cells than the header. Put quotation marks round text that holds the separator');
    }
    if (cells.some((cell) => cell.startsWith('"') && cell.includes('\n'))) {
        throw new CellError('has a quotation mark that is not closed, and takes in the lines below. Remove it');
    }
}

/** The values of `--set`, read as cells are. */
export function readConstants(columns: Columns, { set = {}, dates, decimal }: ImportOptions): RowValues {
    checkColumnNames('--set', Object.keys(set), columns);
    return mapValues(set, (given, name) => {
        const { read, required } = columns[name] as Column;
        try {
            const text = tidy(given);
            const value = text ? read(text, { dates, decimal, isMarkedAsText: true }) : undefined;
            if (required && value === undefined) throw new CellError('is empty');
            return value;
        } catch (error) {
            throw error instanceof CellError ? new UsageError(`--set ${name} ${error.message}.`) : error;
        }
    });
}

function cellAt(cells: string[], place: number): string {
    const cell = cells[place] ?? '';
    return DATABASE_NULLS.includes(cell) ? '' : cell;
}

function rowReader(
    { header, columns, constants }: RowLayout,
    context: CellContext
): (row: SheetRow) => UnreadRow | { values: ImportRow } {
    const isWorkbook = header.sheet.name !== undefined;
    const markedAsText = { ...context, isMarkedAsText: true };
    const entries = Object.entries(columns);
    const required = entries.filter(([name, column]) => column.required && (header.places.has(name) || column.unless));
    const fields = entries.flatMap(([name, column]) => {
        const [place, ...morePlaces] = header.places.get(name) ?? [];
        return place === undefined ? [] : { name, column, place, morePlaces };
    });

    function readCell({ cells, numbers }: SheetRow, field: (typeof fields)[number]): CellValue | undefined {
        const { column, place, morePlaces } = field;
        const number = numbers?.[place];
        if (number !== undefined && column.readNumber) return column.readNumber(number, context);
        let cell = cellAt(cells, place);
        for (const next of morePlaces) cell += ` ${cellAt(cells, next)}`;
        const text = tidy(cell);
        return text ? column.read(text, isWorkbook || cell.startsWith('="') ? markedAsText : context) : undefined;
    }

    return (source) => {
        const { line } = source;
        const values: ImportRow = { line, ...constants };
        let subject = 'the row';
        try {
            if (!isWorkbook) checkShape(source, header);
            for (const field of fields) values[(subject = field.name)] = readCell(source, field);
        } catch (error) {
            if (!(error instanceof CellError)) throw error;
            return { line, values, isDamaged: true, reason: `${subject} ${error.message}.` };
        }
        for (const [name, { unless = name }] of required) {
            if (values[name] !== undefined || values[unless] !== undefined) continue;
            return { line, values, reason: `${header.places.has(name) ? name : unless} is empty.` };
        }
        return { values };
    };
}

function isData({ line, cells }: SheetRow, header: Header, places: number[]): boolean {
    // Joined files and paged reports repeat their header, and some rule it off with dashes.
    const isHeader = places.every((place) => cells[place] === header.cells[place]);
    return line > header.line && !isHeader && cells.some((cell) => LETTER_OR_DIGIT.test(cell));
}

export async function* readBatches(layout: RowLayout, context: CellContext): AsyncGenerator<ImportBatch> {
    const { header, columns } = layout;
    const read = rowReader(layout, context);
    const requiredPlaces = [...header.places].flatMap(([name, places]) => (columns[name]?.required ? places : []));
    const headerPlaces = requiredPlaces.length > 0 ? requiredPlaces : [...header.cells.keys()];
    let rows: ImportRow[] = [];
    let refusals: UnreadRow[] = [];
    let characters = 0;
    for await (const batch of header.sheet.read()) {
        for (const source of batch.rows.filter((row) => isData(row, header, headerPlaces))) {
            characters += sumBy(source.cells, (cell) => cell.length);
            const result = read(source);
            if ('reason' in result) refusals.push(result);
            else rows.push(result.values);
        }
        if (rows.length + refusals.length < BATCH_ROWS && characters < BATCH_CHARACTERS) continue;
        yield { rows, refusals, share: batch.share };
        [rows, refusals, characters] = [[], [], 0];
    }
    yield { rows, refusals, share: 1 };
}
