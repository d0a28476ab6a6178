export const IMPORT_KINDS = ['manufacturers', 'models', 'parts', 'fitment', 'stock', 'manuals', 'spins'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface RefusedRow {
    line: number;
    reason: string;
}

export interface ImportOptions {
    /** Checks and counts everything, and keeps nothing. */
    dryRun?: boolean;
    /** From a heading in the file to one of our columns. */
    map?: Record<string, string>;
    /** Which sheet of a workbook, when several would do. */
    sheet?: string;
    /** Settles dates such as 01/02/2027. */
    dates?: DateOrder;
    /** Settles quantities such as 1.200. */
    decimal?: DecimalMark;
    /** Called as rows are refused, so that a long list of them is never held in memory. */
    onRefusal?(refusal: RefusedRow): void;
    /** The share of the file that has been read. At 1, only saving is left. */
    onProgress?(share: number): void;
}

export interface ImportCounts {
    added: number;
    changed: number;
    /** Includes rows that were merged into an earlier row of the file. */
    unchanged: number;
}

export interface ImportSummary extends ImportCounts {
    refused: number;
    /** Headings in the file that name none of our columns. */
    ignoredHeadings: string[];
}
