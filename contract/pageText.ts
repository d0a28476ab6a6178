import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import { faultCodesIn, termsOfFaultCode } from './faultCodes';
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

/** For a character class. Manuals print a number's hyphen as any dash, or as a minus sign. */
export const DASHES = '\\u2010-\\u2015\\u2212\\-';

// These read folded text, in which every dash is a hyphen.
const SEPARATOR = '[\\s./_-]';
const PUNCTUATION = '[./_-]';
const BREAK_IN_NUMBER = '[./]\\n?| ?--?\\s?|\\n-?';
// pdf.js leaves out a soft hyphen, so a word may be broken by a bare line end.
const BREAK_IN_WORD = '-?\\n?';
const TYPED_CHARACTER = new RegExp(`(${PUNCTUATION}*)(?!${PUNCTUATION})(.)`, 'g');

const SUFFIX = new RegExp(`^[${DASHES}]{1,2}\\s?[\\dA-Z]`);

// A shorter number is taken as written, so that "25" does not find "2.5".
const MIN_LOOSE_NUMBER_LENGTH = 5;

const hasDigit = (text: string): boolean => /\d/.test(text);

/** The folded text, and the way back from a span of it to the print. */
export function foldWithOrigins(text: string): { folded: string; originOf<Span extends TextSpan>(span: Span): Span } {
    // Only a character that folds to several, or to none, moves what follows it.
    const moves: { at: number; foldedEnd: number }[] = [];
    let growth = 0;
    const folded = text
        .replace(/[\u0080-\uffff]/g, (character, at: number) => {
            const plain = foldText(character);
            growth += plain.length - 1;
            if (plain.length !== 1) moves.push({ at, foldedEnd: at + growth + 1 });
            return plain;
        })
        .toLowerCase();

    function indexOf(foldedEnd: number): number {
        const passed = sortedLastIndexBy(moves, { at: 0, foldedEnd }, 'foldedEnd');
        const [last, next] = [moves[passed - 1], moves[passed]];
        return Math.min(last ? last.at + 1 + foldedEnd - last.foldedEnd : foldedEnd, next?.at ?? Infinity);
    }

    return {
        folded,
        originOf: (span) =>
            moves.length === 0 ? span : { ...span, start: indexOf(span.start), end: indexOf(span.end - 1) + 1 }
    };
}

/** What the page may print between two characters of a typed word. */
function gapBetween(before: string, typed: string, after: string, isLooseNumber: boolean): string {
    const [isAfterDigit, isBeforeDigit] = [hasDigit(before), hasDigit(after)];
    if (isLooseNumber) return typed || isAfterDigit !== isBeforeDigit ? `${SEPARATOR}{0,3}` : `(?:${BREAK_IN_NUMBER})?`;
    if (isAfterDigit && isBeforeDigit) return typed && (typed === '.' ? '[.,]' : `[/${DASHES}]`);
    if (isBeforeDigit) return `${PUNCTUATION}?`;
    return typed || isAfterDigit ? `${SEPARATOR}*` : BREAK_IN_WORD;
}

function patternOfWord(word: string): string {
    const characters = Array.from(word.matchAll(TYPED_CHARACTER));
    const isLooseNumber = hasDigit(word) && characters.length >= MIN_LOOSE_NUMBER_LENGTH;
    const patterns = characters.map(([, typed = '', character = ''], index) => {
        const before = characters[index - 1]?.[2];
        const gap = before ? gapBetween(before, typed, character, isLooseNumber) : '';
        return gap + character.replace(/[\\^$*+?()[\]{}|]/, '\\$&');
    });
    return patterns.join('');
}

/** A query with a digit in it is taken whole: E42 is not E421, and E-1 is not in "Table 1". A number may have a unit. */
function patternOf(query: string): RegExp | undefined {
    const words = foldWithOrigins(query).folded.trim().split(/\s+/);
    const pattern = words.map(patternOfWord).filter(Boolean).join(`${SEPARATOR}*`);
    const last = words.at(-1) ?? '';
    const start = hasDigit(query) ? '(?<![a-z\\d]|\\d[.,](?=\\d))' : '';
    const end = !hasDigit(last) ? '' : /[a-z]/.test(last) ? '(?![a-z\\d])' : '(?![.,]?\\d)';
    return pattern ? new RegExp(start + pattern + end, 'g') : undefined;
}

function spansOf(text: string, pattern: RegExp): TextSpan[] {
    const { folded, originOf } = foldWithOrigins(text);
    return Array.from(folded.matchAll(pattern), ({ index, 0: found }) =>
        originOf({ start: index, end: index + found.length })
    );
}

/** In page order, keeping the first and then the longest of any that overlap. */
export function withoutOverlaps<Span extends TextSpan>(spans: Span[]): Span[] {
    const kept: Span[] = [];
    for (const span of [...spans].sort((a, b) => a.start - b.start || b.end - a.end)) {
        if (span.start >= (kept.at(-1)?.end ?? 0)) kept.push(span);
    }
    return kept;
}

/** Finds a query on any page, whatever the case, accents, line breaks, or spelling of a number or fault code. */
export function finderOf(query: string): (text: string) => TextSpan[] {
    const pattern = patternOf(query);
    const code = faultCodesIn(query).find(({ start, end }) => end - start === query.trim().length);
    const terms = code ? termsOfFaultCode(code) : [];
    return (text) => {
        const codes = code ? faultCodesIn(text).filter(({ term }) => terms.includes(term)) : [];
        const spans = withoutOverlaps([
            ...codes.map(({ start, end }) => ({ start, end })),
            ...(pattern ? spansOf(text, pattern) : [])
        ]);
        // 400100-27 is another part, so it counts for 400100 only on a page that has nothing better.
        const whole = spans.filter(({ end }) => !(hasDigit(query) && SUFFIX.test(text.slice(end, end + 4))));
        return whole.length > 0 ? whole : spans;
    };
}

export function findInText(text: string, query: string): TextSpan[] {
    return finderOf(query)(text);
}
