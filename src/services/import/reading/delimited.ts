import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';

import { CsvError, parse, type Parser } from 'csv-parse';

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

/** The lenient parser keeps a cell's quotation marks when spaces follow them. */
function unwrap(cell: string): string {
    return cell.startsWith('"') ? cell.replace(/^"(.*)" +$/s, '$1') : cell;
}

function linesIn(cells: string[]): number {
    return cells.reduce((lines, cell) => lines + (cell.match(LINE_BREAKS)?.length ?? 0), 1);
}

function endlessRow(line: number): Error {
    return new OperatorError(
        `Line ${line} has a quotation mark that is never closed, or is over ${MAX_ROW_CHARACTERS} characters long. ` +
            'Nothing was imported.'
    );
}

async function* readRows(file: string, size: number, delimiter: string): AsyncGenerator<RowBatch> {
    const bytes = createReadStream(file);
    const records: Parser = parse({
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        ltrim: true,
        // Inch marks, as in 12" hose, are often left unescaped.
        relax_quotes: true,
        relax_column_count: true,
        max_record_size: MAX_ROW_CHARACTERS,
        // An error takes its turn among the rows, so that its line is known.
        skip_records_with_error: true,
        on_skip: (error) => void records.push(error)
    });
    pipeline(Readable.from(decode(bytes), { highWaterMark: 1 }), records, () => undefined);

    let line = 1;
    for await (const first of records) {
        const rows: SheetRow[] = [];
        for (let cells: string[] | CsvError | null = first; cells; cells = records.read()) {
            if (cells instanceof CsvError) throw endlessRow(line);
            rows.push({ line, cells: cells.map(unwrap) });
            line += linesIn(cells);
        }
        yield { rows, share: bytes.bytesRead / size };
    }
}

/** The file as each common separator would split it. */
export function delimitedSheets(file: string, size: number): Sheet[] {
    return SEPARATORS.map((separator) => ({ read: () => readRows(file, size, separator) }));
}
