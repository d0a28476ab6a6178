export const IMPORT_KINDS = [
    'manufacturers',
    'models',
    'parts',
    'fitment',
    'stock',
    'manuals',
    'spins',
    'synonyms'
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** What is said about one row: why it was refused, or what to check although it was taken. */
export interface Remark {
    line: number;
    /** A file's path in an imported folder, which names it in place of a line. */
    filedAs?: string;
    reason: string;
}

/** Things that are too common to name row by row, so the summary counts them. */
export type Tally =
    | 'negative'
    | 'fraction'
    | 'atLeast'
    | 'exponent'
    | 'repeatedQuantity'
    | 'refusedPicture'
    | 'notPdf'
    | 'stockLeftOut'
    | 'stockEmptied'
    | 'withdrawn'
    | 'stillWithdrawn';

export interface ImportOptions {
    /** Checks and counts everything, and keeps nothing. */
    dryRun?: boolean;
    /** From a heading in the file to one of our columns. */
    map?: Record<string, string>;
    /** One value for every row, by our column's name. */
    set?: Record<string, string>;
    /** Of a text file, as the WHATWG Encoding Standard names it. UTF-8 by default. */
    encoding?: string;
    /** The file is everything: stock that it leaves out becomes 0, and parts that it leaves out are withdrawn. */
    complete?: boolean;
    /** Takes a complete file that looks cut off. */
    force?: boolean;
    /** Which sheet of a workbook, when several would do. */
    sheet?: string;
    /** Settles dates such as 01/02/2027. */
    dates?: DateOrder;
    /** Settles quantities such as 1.200. */
    decimal?: DecimalMark;
    /** Called as rows are refused, so that a long list of them is never held in memory. */
    onRefusal?(refusal: Remark): void;
    onWarning?(warning: Remark): void;
    /** Says what a PDF in a folder was taken as, when it adds or changes a manual. */
    onManual?(manual: { filedAs: string; title: string; type: string; outcome: 'added' | 'changed' }): void;
    /** Stops a kind that saves row by row, after the row in hand. */
    signal?: AbortSignal;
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
    tallies: Partial<Record<Tally, number>>;
    /** Headings in the file that name none of our columns. */
    ignoredHeadings: string[];
}
