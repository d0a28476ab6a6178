import type { FileHandle } from 'node:fs/promises';
import { pipeline, Readable } from 'node:stream';
import { TextDecoder } from 'node:util';

import { CsvError, parse, type Parser } from 'csv-parse';

import { OperatorError, UsageError } from '../../../errors';
import { quoted } from '../cells/column';
import type { RowBatch, Sheet, SheetRow } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_ROW_CHARACTERS = 100_000;
const CHUNK_BYTES = 65_536;
const LINE_BREAKS = /\r\n?|\n/g;

export interface TextFile {
    handle: FileHandle;
    size: number;
    encoding?: string;
}

function decoderFor(encoding = 'utf-8'): TextDecoder {
    try {
        return new TextDecoder(encoding, { fatal: true });
    } catch {
        throw new UsageError(`--encoding names ${quoted(encoding)}. Try windows-1252, utf-16le or utf-8.`);
    }
}

/** Reads by position, since every attempt at a separator shares the one open file. */
async function* decode({ handle, encoding }: TextFile, progress: { position: number }): AsyncGenerator<string> {
    const decoder = decoderFor(encoding);
    const buffer = Buffer.alloc(CHUNK_BYTES);
    try {
        for (;;) {
            const { bytesRead } = await handle.read({ buffer, position: progress.position });
            if (bytesRead === 0) break;
            progress.position += bytesRead;
            yield decoder.decode(buffer.subarray(0, bytesRead), { stream: true });
        }
        yield decoder.decode();
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
        throw new OperatorError(
            `The file is not ${encoding ?? 'UTF-8'} text. Save it as "CSV UTF-8", or name its encoding: ` +
                `--encoding windows-1252 reads Excel's plain "CSV", and --encoding utf-16le its "Unicode Text".`
        );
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

async function* readRows(file: TextFile, delimiter: string): AsyncGenerator<RowBatch> {
    const progress = { position: 0 };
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
    pipeline(Readable.from(decode(file, progress), { highWaterMark: 1 }), records, () => undefined);

    let line = 1;
    for await (const first of records) {
        const rows: SheetRow[] = [];
        for (let cells: string[] | CsvError | null = first; cells; cells = records.read()) {
            if (cells instanceof CsvError) throw endlessRow(line);
            rows.push({ line, cells: cells.map(unwrap) });
            line += linesIn(cells);
        }
        yield { rows, share: progress.position / file.size };
    }
}

/** The file as each common separator would split it. */
export function delimitedSheets(file: TextFile): Sheet[] {
    return SEPARATORS.map((separator) => ({ read: () => readRows(file, separator) }));
}
