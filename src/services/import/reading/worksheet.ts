import attempt from 'lodash/attempt';
import { format as formatNumber, get_table as builtInFormats, is_date as isDateFormat } from 'ssf';

import type { RowBatch, SheetRow } from './sheet';
import type { XmlHandlers } from './xmlArchive';

const MAX_CELL_CHARACTERS = 32_767;
const MAX_ROW_CHARACTERS = 1_000_000;
const LAST_COLUMN = 256;
const EXACT_DIGITS = 15;
const FORMAT_LITERAL = /"[^"]*"|\\./g;
const CODE_FORMAT = /^[0#\-. ]+$/;
// ssf takes even a literal slash for a fraction's, so it is given another character in its place.
const SLASH_STAND_IN = '\ue000';

/** Cells refer to their text by its number. */
export type SharedTexts = (index: number) => string;

type CellContent = [text: string, number?: number];

export interface CellStyles {
    formats: (string | number)[];
    countsFrom1904: boolean;
}

/** Gathers a cell's value from its runs of text, leaving out formulas and phonetic hints. */
export class CellText {
    private text = '';
    private isInValue = false;
    private isInHint = false;

    open(element: string): void {
        // Some writers give an inline text a copy of its value too.
        if (element === 'is') this.text = '';
        this.isInHint ||= element === 'rPh';
        this.isInValue = !this.isInHint && (element === 't' || element === 'v');
    }

    add(piece: string): void {
        if (this.isInValue && this.text.length <= MAX_CELL_CHARACTERS) this.text += piece;
    }

    close(element: string): void {
        this.isInHint &&= element !== 'rPh';
        this.isInValue = false;
    }

    take(): string {
        const { text } = this;
        this.text = '';
        return text.replace(/_x(00[0-9a-f]{2})_/gi, (_escape, code: string) => String.fromCharCode(parseInt(code, 16)));
    }
}

/** What a format for codes shows, such as 00\.00\.000 or "NV-"0000. Formats for amounts and money show nothing. */
function shownAsCode(value: number, pattern: string): string {
    if (!CODE_FORMAT.test(pattern.replace(FORMAT_LITERAL, ''))) return '';
    const shown = attempt(() => formatNumber(pattern.replaceAll('/', SLASH_STAND_IN), value));
    return typeof shown === 'string' ? shown.replaceAll(SLASH_STAND_IN, '/') : '';
}

/** A number as a code's format shows it, unless that would hide a digit: 123 shown as 00123 is that code. */
function numberText(value: number, pattern: string): string {
    if (Math.abs(value) >= 10 ** EXACT_DIGITS) return value.toExponential();
    const digitsOf = (text: string): string => text.replace(/\D/g, '');
    const shown = shownAsCode(value, pattern);
    return digitsOf(shown).includes(digitsOf(String(value))) ? shown : String(value);
}

function numericCell(stored: number, style: number, { formats, countsFrom1904 }: CellStyles): CellContent {
    const format = formats[style] ?? 0;
    const pattern = typeof format === 'string' ? format : (builtInFormats()[format] ?? '');
    if (isDateFormat(pattern)) {
        return [formatNumber('yyyy-mm-dd hh:mm:ss', stored, { date1904: countsFrom1904 }) || String(stored)];
    }
    const value = Number(stored.toPrecision(EXACT_DIGITS));
    return [numberText(value, pattern), value];
}

/** "A1" is 0 and "AB7" is 27. */
export function columnOf(reference: string): number {
    return [...reference.replace(/\d+$/, '')].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

export function putCell(row: SheetRow, column: number, text = '', number?: number): void {
    while (row.cells.length < column) row.cells.push('');
    row.cells[column] = text;
    if (number !== undefined) (row.numbers ??= [])[column] = number;
}

export async function* readWorksheet(
    scan: (handlers: XmlHandlers) => AsyncIterable<number>,
    sharedTexts: SharedTexts,
    styles: CellStyles
): AsyncGenerator<RowBatch> {
    const finished: SheetRow[] = [];
    const text = new CellText();
    let row: SheetRow = { line: 0, cells: [] };
    let rowCharacters = 0;
    let cell = { column: -1, type: 'n', style: 0 };

    function contentOf(stored: string): CellContent {
        if (stored === '') return [''];
        if (cell.type === 's') return [sharedTexts(Number(stored))];
        if (cell.type === 'b') return [stored === '0' ? 'FALSE' : 'TRUE'];
        const isNumber = cell.type === 'n' && Number.isFinite(Number(stored));
        return isNumber ? numericCell(Number(stored), cell.style, styles) : [stored];
    }

    function finishCell(): void {
        const [shown, number] = contentOf(text.take());
        if (shown === '' || !(cell.column >= 0 && cell.column < LAST_COLUMN)) return;
        if ((rowCharacters += shown.length) > MAX_ROW_CHARACTERS) throw new Error(`row ${row.line} is too long`);
        putCell(row, cell.column, shown, number);
    }

    const handlers: XmlHandlers = {
        open(element, { r: reference, t: type = 'n', s: style = '0' }) {
            text.open(element);
            if (element === 'c') {
                cell = { column: reference ? columnOf(reference) : cell.column + 1, type, style: Number(style) };
            } else if (element === 'row') {
                row = { line: Math.max(Number(reference) || 0, row.line + 1), cells: [] };
                [rowCharacters, cell.column] = [0, -1];
            }
        },
        text: (piece) => text.add(piece),
        close(element) {
            text.close(element);
            if (element === 'c') finishCell();
            if (element === 'row') finished.push(row);
        }
    };
    for await (const share of scan(handlers)) yield { rows: finished.splice(0), share };
}
