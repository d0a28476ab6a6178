// What a page of a manual can be found by. The server and the app both read pages and queries by these rules.
import { faultCodesIn } from './faultCodes';
import { foldWithOrigins, type TextSpan } from './pageText';
import { searchKey, WORD_PATTERN } from './searchKey';
import { stemOf } from './searchQuery';
import { sizeOf, tokensIn } from './tokens';

export interface Term extends TextSpan {
    term: string;
    /** The two words that it may be, when only a line break joins them. */
    halves?: string[];
}

const MAX_TERM_LENGTH = 40;
const MAX_JOINED_WORDS = 6;

const PREFIXED_NUMBER = /\b[A-Z]{1,4} \d{4,}[A-Z]?\b/g;

// These read folded text, in which every dash is a hyphen.
const WORD = new RegExp(WORD_PATTERN, 'g');
const JOINT = '[./_]|--?\\n?|(?<=\\d)--? (?=\\d|[a-z]{1,3}\\d?\\b)';
/** Words joined by punctuation, such as AB-1234, or by a hyphenated line break. */
const COMPOUND = new RegExp(`(?:${WORD_PATTERN})((?:${JOINT})(?:${WORD_PATTERN}))*`, 'g');
// pdf.js leaves out a soft hyphen, so any line may end in half a word.
const WORD_ACROSS_LINES = /\b([a-z]{2,})\n([a-z]{2,})/g;

function termOfKey(key: string): string {
    if (key.length > MAX_TERM_LENGTH) return Array.from(key).slice(0, MAX_TERM_LENGTH).join('');
    return stemOf(key.includes('z') ? key.replace(/^([a-z]{3,}[iy])z(?=[a-z]*$)/, '$1s') : key);
}

/** One spelling for a word's cases, accents and plural, and for -ise and -ize. */
export function termOf(printed: string): string {
    return termOfKey(searchKey(printed));
}

// "AB-1234" is also "ab1234", but "2.5" is not "25", nor "2.5uF" "25uf", and "on/off" is two words.
function readsAsOneWord(printed: string): boolean {
    if (/^\d{1,3}[./]\d\d?[a-z]*$/.test(printed)) return false;
    return printed.includes('\n') || (/\d/.test(printed) && /[^\d ./_-]|(?:\d\D*){5}/.test(printed));
}

/** Each word, and each run of them that reads as one: "AB-538098/AB-224104" holds two numbers. */
function termsOfCompound(compound: string, offset: number): Term[] {
    const words = Array.from(compound.matchAll(WORD));
    return words.flatMap(({ index: start }, first) =>
        words.slice(first, first + MAX_JOINED_WORDS).flatMap(({ 0: last, index }) => {
            const printed = compound.slice(start, index + last.length);
            if (index > start && !readsAsOneWord(printed)) return [];
            return { term: termOf(printed), start: offset + start, end: offset + start + printed.length };
        })
    );
}

function wordsIn(folded: string): Term[] {
    const terms: Term[] = [];
    for (const { 0: compound, 1: joined, index: start } of folded.matchAll(COMPOUND)) {
        if (joined) for (const term of termsOfCompound(compound, start)) terms.push(term);
        else terms.push({ term: termOfKey(compound), start, end: start + compound.length });
    }
    return terms;
}

/** By value, as in part search: "16 µF" is "16uf", and "1.5 kW" is "1500w". */
function sizesIn(folded: string): Term[] {
    return tokensIn(folded).flatMap(
        ({ text, start, end }) =>
            (/\d\D/.test(text) && sizeOf(text)?.values?.map((term) => ({ term, start, end }))) || []
    );
}

function prefixedNumbersIn(text: string): Term[] {
    return Array.from(text.matchAll(PREFIXED_NUMBER), ({ 0: printed, index }) => ({
        term: termOf(printed),
        start: index,
        end: index + printed.length
    }));
}

function mendedWordsIn(folded: string): Term[] {
    return Array.from(folded.matchAll(WORD_ACROSS_LINES), (match) => ({
        term: termOf(match[0]),
        halves: match.slice(1).map(termOfKey),
        start: match.index,
        end: match.index + match[0].length
    }));
}

/** Everything that a text can be found by, in order. Of those that start together, the longest is first. */
export function termsIn(text: string): Term[] {
    const { folded, originOf } = foldWithOrigins(text);
    const terms = [...sizesIn(folded), ...wordsIn(folded), ...mendedWordsIn(folded)].map(originOf);
    return [...faultCodesIn(text), ...prefixedNumbersIn(text), ...terms].sort(
        (a, b) => a.start - b.start || b.end - a.end
    );
}
