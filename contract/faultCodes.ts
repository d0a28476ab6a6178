// A display shows "E07", its manual prints "E-7" or "Error code 7", and the engineer types "fault 7". All are one code.
import type { TextSpan } from './pageText';

export interface FaultCode extends TextSpan {
    /** In one spelling, such as `e7`. */
    term: string;
    /** It has no letter of its own, as in "error 7". */
    isUnlettered: boolean;
}

/** These mean the same. */
export const FAULT_WORDS = ['error', 'fault', 'alarm', 'code'];

/** The letters that displays put before a fault's number. */
const FAULT_LETTERS = ['e', 'f', 'a', 'al'];
const MAX_LINES_IN_ROW = 6;

// A lone "a", "I" or "x" before a space is a word.
const LETTERS = '(err?|al|[a-z](?! )|[b-hj-wyz])[ .\\u2010-\\u2013\\u2212-]?';
const SAID = `(?:${FAULT_WORDS.join('|')})(?: (?:code|no\\.?|number|message))?[ :#-]{0,3}`;
const CODE = new RegExp(`\\b(?:${SAID}|${LETTERS})(\\d{1,4})\\b(?![.,]\\d)`, 'gi');

// To `\b`, a word begins after each of these.
const INSIDE_WORD = /[\u00c0-\u1fff'’°]/;
const FAULT_HEADING = /^(?=.{0,60}$).*\b(?:error|fault|alarm) (?:code|no|number|message|list)s?\b/im;
const ROW = /^(\d{1,3}) \W*[A-Z]/;

function termOf(letters: string, digits: string): string {
    // Four digits may be a part number, whose zeros count.
    return letters.toLowerCase().replace(/^err?/, 'e') + (digits.length < 4 ? Number(digits) : digits);
}

function writtenCodesIn(text: string): FaultCode[] {
    return Array.from(text.matchAll(CODE), ({ 0: printed, 1: letters, 2: digits = '', index }) => ({
        term: termOf(letters ?? 'e', digits),
        isUnlettered: !letters,
        start: index,
        end: index + printed.length
    })).filter(({ start }) => !INSIDE_WORD.test(text.charAt(start - 1)));
}

/** Under a heading such as "Error codes", each line that starts with a higher number than the last is a code's row. */
function numberedRowsIn(text: string): FaultCode[] {
    const rows: FaultCode[] = [];
    let table: { lastNumber: number; lastLine: number } | undefined;
    let start = 0;
    for (const [index, line] of (FAULT_HEADING.test(text) ? text.split('\n') : []).entries()) {
        const digits = ROW.exec(line)?.[1];
        if (FAULT_HEADING.test(line)) {
            // What is numbered under "Error code 7" is the steps of its repair.
            table = writtenCodesIn(line).length > 0 ? undefined : { lastNumber: -1, lastLine: index };
        } else if (table && digits) {
            const isRow = Number(digits) > table.lastNumber && index - table.lastLine <= MAX_LINES_IN_ROW;
            table = isRow ? { lastNumber: Number(digits), lastLine: index } : undefined;
            if (isRow) rows.push({ term: termOf('e', digits), isUnlettered: true, start, end: start + line.length });
        }
        start += line.length + 1;
    }
    return rows;
}

/** Whatever is shaped like a fault code. Some are models or sizes, such as F231 and M5. */
export function faultCodesIn(text: string): FaultCode[] {
    return [...writtenCodesIn(text), ...numberedRowsIn(text)];
}

/** The codes that a typed one stands for: "fault 7" may be shown as E7 or F7. */
export function termsOfFaultCode({ term, isUnlettered }: FaultCode): string[] {
    return isUnlettered ? FAULT_LETTERS.map((letters) => letters + term.slice(1)) : [term];
}
