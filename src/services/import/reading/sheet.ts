export interface SheetRow {
    /** Where the row starts, as an editor or a spreadsheet numbers it. */
    line: number;
    cells: string[];
    /** The values of a workbook's numeric cells, by their place in `cells`. */
    numbers?: (number | undefined)[];
}

export interface RowBatch {
    rows: SheetRow[];
    /** The share of the sheet that has been read. */
    share: number;
}

/** One way to read a file as a table: a sheet of a workbook, or text split at one separator. */
export interface Sheet {
    /** Only a workbook's sheets have names. */
    name?: string;
    isHidden?: boolean;
    read(): AsyncGenerator<RowBatch>;
}

export interface SheetFile {
    sheets: Sheet[];
    close?(): void;
}
