import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';

import { CsvError, parse } from 'csv-parse';

import { OperatorError } from '../../../errors';
import type { RowBatch, Sheet, SheetRow } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROW_CHARACTERS = 100_000;
const LINE_BREAKS = /\r\n?|\n/g;

async function* decode(bytes: AsyncIterable<Buffer>): AsyncGenerator<string> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    try {
        for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
        yield decoder.decode();
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
        throw new OperatorError('The file is not UTF-8 text. Save it as "CSV UTF-8" or as an .xlsx workbook.');
    }
}

function linesIn(cells: string[]): number {
    return cells.reduce((lines, cell) => lines + (cell.match(LINE_BREAKS)?.length ?? 0), 1);
}

async function* readRows(file: string, size: number, delimiter: string): AsyncGenerator<RowBatch> {
    const bytes = createReadStream(file);
    const records = parse({
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        ltrim: true,
        // Inch marks, as in 12" hose, are often left unescaped.
        relax_quotes: true,
        relax_column_count: true,
        max_record_size: MAX_ROW_CHARACTERS
    });
    pipeline(Readable.from(decode(bytes), { highWaterMark: 1 }), records, () => undefined);

    let line = 1;
    try {
        for await (const first of records) {
            const rows: SheetRow[] = [];
            for (let cells: string[] | null = first; cells; cells = records.read()) {
                rows.push({ line, cells });
                line += linesIn(cells);
            }
            yield { rows, share: bytes.bytesRead / size };
        }
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new OperatorError(
            `A row near line ${line} never ends. Close or remove its quotation mark, ` +
                `and keep rows under ${MAX_ROW_CHARACTERS.toLocaleString('en-GB')} characters.`
        );
    }
}

/** The file as each common separator would split it. */
export function delimitedSheets(file: string, size: number): Sheet[] {
    return SEPARATORS.map((separator) => ({ read: () => readRows(file, size, separator) }));
}
