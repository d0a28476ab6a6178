import { format as formatNumber, get_table as builtInFormats, is_date as isDateFormat } from 'ssf';

import type { RowBatch, SheetRow } from './sheet';
import type { XmlHandlers } from './xmlArchive';

const MAX_CELL_CHARACTERS = 32_767;
const MAX_ROW_CHARACTERS = 1_000_000;
const LAST_COLUMN = 256;
const EXACT_DIGITS = 15;
const PADDED_FORMAT = /^0[0\\\- ]*0$|^0\.00?$/;

/** Cells refer to their text by its number. */
export type SharedTexts = (index: number) => string;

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

/** A number with all of its digits, and the zeros that its format adds: 123 shown as 00123 is that code. */
function numberText(value: number, format: string | number, { countsFrom1904 }: CellStyles): string {
    const pattern = typeof format === 'string' ? format : (builtInFormats()[format] ?? '');
    if (isDateFormat(pattern)) {
        return formatNumber('yyyy-mm-dd hh:mm:ss', value, { date1904: countsFrom1904 }) || String(value);
    }
    if (Math.abs(value) >= 10 ** EXACT_DIGITS) return value.toExponential();
    const shown = PADDED_FORMAT.test(pattern) ? formatNumber(pattern, value) : '';
    const isExact = shown !== '' && Number(shown.replace(/[- ]/g, '')) === value;
    return isExact ? shown : String(Number(value.toPrecision(EXACT_DIGITS)));
}

/** "A1" is 0 and "AB7" is 27. */
function columnOf(reference: string): number {
    return [...reference.replace(/\d+$/, '')].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1;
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

    function valueOf(stored: string): string {
        if (stored === '') return '';
        if (cell.type === 's') return sharedTexts(Number(stored));
        if (cell.type === 'b') return stored === '0' ? 'FALSE' : 'TRUE';
        return cell.type === 'n' ? numberText(Number(stored), styles.formats[cell.style] ?? 0, styles) : stored;
    }

    function finishCell(): void {
        const value = valueOf(text.take());
        if (value === '' || !(cell.column >= 0 && cell.column < LAST_COLUMN)) return;
        if ((rowCharacters += value.length) > MAX_ROW_CHARACTERS) throw new Error(`row ${row.line} is too long`);
        while (row.cells.length < cell.column) row.cells.push('');
        row.cells[cell.column] = value;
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
