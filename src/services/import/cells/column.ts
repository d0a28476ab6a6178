import truncate from 'lodash/truncate';

import type { ImportOptions, Tally } from '../import.types';

export type CellValue = string | number | boolean | string[];

export interface CellContext extends Pick<ImportOptions, 'dates' | 'decimal'> {
    /** The file says that the cell is text, so no spreadsheet has made a date of it. */
    isMarkedAsText?: boolean;
    tally?(what: Tally): void;
}

/** How to read a cell, and the SQL type that holds the result. */
export interface CellType {
    sqlType: 'text' | 'text[]' | 'integer' | 'date' | 'boolean';
    /** Is given text that is not empty. Gives nothing for a placeholder such as "n/a". */
    read(text: string, context: CellContext): CellValue | undefined;
    /** Takes a workbook's number itself. Without this, `read` is given the number as the workbook shows it. */
    readNumber?(value: number, context: CellContext): CellValue;
}

export interface Column extends CellType {
    required?: boolean;
    /** Another column that will do in place of this required one. */
    unless?: string;
    /** Several of the file's columns may make up this one, as a warehouse and a bin make a location. */
    joinsColumns?: boolean;
    /** What else suppliers call it. */
    headings: string[];
    /** Headings that mean this column only when the file has none of the above. */
    looseHeadings?: string[];
}

export type Columns = Record<string, Column>;

/** Refuses one row. The message follows the column's name: "is empty". */
export class CellError extends Error {
    // A file can refuse millions of rows, and nobody reads these stacks.
    constructor(message: string) {
        const { stackTraceLimit } = Error;
        Error.stackTraceLimit = 0;
        super(message);
        Error.stackTraceLimit = stackTraceLimit;
    }
}

/** A file's text, made safe and short enough for a terminal. */
export function quoted(text: string): string {
    return JSON.stringify(truncate(text.trim(), { length: 120, omission: '…' }));
}
