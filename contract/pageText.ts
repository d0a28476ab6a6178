import { foldText } from './searchKey';

/** A run of text as pdf.js reports it. */
export interface TextRun {
    str: string;
    hasEOL: boolean;
}

/** Offsets into a page's text; `end` is exclusive. */
export interface TextSpan {
    start: number;
    end: number;
}

/** The server and the viewer both read a page this way, so a match that one finds, the other can mark. */
export function joinPageText(runs: TextRun[]): string {
    return runs.map(({ str, hasEOL }) => str.replaceAll('\0', ' ') + (hasEOL ? '\n' : '')).join('');
}

const SEPARATOR = '[\\s./_\\u2010-\\u2015\\u2212-]';
const NUMBER_PUNCTUATION = '[./\\u2010-\\u2015\\u2212-]?';
const HYPHENATION = '(?:-\\n?)?';

// A shorter number is taken as written, so that "25" does not find "2.5".
const LOOSE_NUMBER = /^(?=.*\d)(?=.*[a-z]|.{5})/;

/** Folds without moving anything but the letters that fold to several, whose origins are then listed. */
function foldWithOrigins(text: string): { folded: string; originOf(index: number): number } {
    const shifts: { from: number; by: number }[] = [];
    let growth = 0;
    const folded = text
        .replace(/[\u0080-\uffff]/g, (letter, index: number) => {
            const plain = foldText(letter);
            if (plain.length !== 1) {
                growth += plain.length - 1;
                shifts.unshift({ from: index + growth + 1, by: growth });
            }
            return plain;
        })
        .toLowerCase();
    return { folded, originOf: (index) => index - (shifts.find(({ from }) => from <= index)?.by ?? 0) };
}

function patternOfWord(word: string): string {
    const letters = word.split('').map((letter) => letter.replace(/[\\^$*+?()[\]{}|]/, '\\$&'));
    return letters.join(LOOSE_NUMBER.test(word) ? NUMBER_PUNCTUATION : HYPHENATION);
}

/** Where a query occurs, whatever the case, accents, line breaks, or punctuation within a number. */
export function findInText(text: string, query: string): TextSpan[] {
    const words = foldWithOrigins(query).folded.split(new RegExp(SEPARATOR)).filter(Boolean);
    if (words.length === 0) return [];
    const pattern = new RegExp(words.map(patternOfWord).join(`${SEPARATOR}*`), 'g');
    const { folded, originOf } = foldWithOrigins(text);
    return Array.from(folded.matchAll(pattern), ({ index, 0: found }) => ({
        start: Math.min(originOf(index), text.length - 1),
        end: Math.min(originOf(index + found.length), text.length)
    }));
}
