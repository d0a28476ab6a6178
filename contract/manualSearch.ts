// The server searches its index by these rules and the app searches its downloads by them, so both find the same.
import type { Manual, ManualPageHit } from './manuals.contract';
import type { TextSpan } from './pageText';
import { foldText } from './searchKey';

export interface Term extends TextSpan {
    term: string;
}

export interface QueryWord {
    term: string;
    /** Also matches the longer words that begin with it, as it may be half typed. */
    isPrefix: boolean;
}

const MAX_TERM_LENGTH = 40;
const MAX_QUERY_WORDS = 8;
const MIN_PREFIX_LENGTH = 4;
const SNIPPET = { before: 40, after: 110 };

// Words joined by punctuation or a hyphenated line break, and codes such as "E 42".
const COMPOUND = /(?:[A-Za-z] (?=\d))?[\p{L}\p{M}\p{N}]+(?:(?:-\n|[-‐‑–./_])[\p{L}\p{M}\p{N}]+)*/gu;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const NOT_WORD = /[^\p{L}\p{M}\p{N}]+/gu;
const PLURAL = /^[a-z]{2,}[a-rt-z]s$/;
const PLAIN_WORD = /^[A-Za-z0-9]+$/;

function foldWord(word: string): string {
    return PLAIN_WORD.test(word) ? word.toLowerCase() : foldText(word).replace(NOT_WORD, '');
}

function termOf(word: string): string {
    const folded = foldWord(word);
    if (folded.length > MAX_TERM_LENGTH) return Array.from(folded).slice(0, MAX_TERM_LENGTH).join('');
    return folded.endsWith('s') && PLURAL.test(folded) ? folded.slice(0, -1) : folded;
}

// "AB-1234" is also "ab1234", but "2.5" is not "25" and "on/off" is two words.
function readsAsOneWord(compound: string): boolean {
    return compound.includes('-\n') || (/\d/.test(compound) && /[A-Za-z]|(?:\d\D?){5}/.test(compound));
}

/** Everything that a page can be found by, in page order. */
export function* termsIn(text: string): Generator<Term> {
    for (const { 0: compound, index: start } of text.matchAll(COMPOUND)) {
        const isPlain = PLAIN_WORD.test(compound);
        if (isPlain || readsAsOneWord(compound)) yield { term: termOf(compound), start, end: start + compound.length };
        if (isPlain) continue;
        for (const { 0: word, index } of compound.matchAll(WORD)) {
            yield { term: termOf(word), start: start + index, end: start + index + word.length };
        }
    }
}

export function queryWordsOf(query: string): QueryWord[] {
    const terms = (query.match(COMPOUND) ?? [])
        .flatMap((compound) => (readsAsOneWord(compound) ? [compound] : (compound.match(WORD) ?? [])))
        .map(termOf)
        .filter(Boolean)
        .slice(0, MAX_QUERY_WORDS);
    // A code is taken whole: E42 is not E421.
    return terms.map((term, index) => ({
        term,
        isPrefix: index === terms.length - 1 && term.length >= MIN_PREFIX_LENGTH && !/\d/.test(term)
    }));
}

export function matchesWord(term: string, word: QueryWord): boolean {
    return word.isPrefix ? term.startsWith(word.term) : term === word.term;
}

export function pageHasWords(text: string, words: QueryWord[]): boolean {
    // Splitting a page into terms is slow on a phone, and this rules out nearly every page first.
    const squeezed = foldText(text).replace(NOT_WORD, '');
    if (!words.every(({ term }) => squeezed.includes(term))) return false;
    const terms = Array.from(termsIn(text), ({ term }) => term);
    return words.every((word) => terms.some((term) => matchesWord(term, word)));
}

function firstMatch(text: string, words: QueryWord[]): TextSpan | undefined {
    for (const found of termsIn(text)) if (words.some((word) => matchesWord(found.term, word))) return found;
    return undefined;
}

/** The text around the most telling word: a code if there is one, else the longest. */
export function excerptOf(text: string, words: QueryWord[]): Pick<ManualPageHit, 'snippet' | 'match'> {
    const weightOf = ({ term }: QueryWord): number => term.length + (/\d/.test(term) ? MAX_TERM_LENGTH : 0);
    const best = [...words].sort((a, b) => weightOf(b) - weightOf(a)).slice(0, 1);
    const { start, end } = firstMatch(text, best) ?? firstMatch(text, words) ?? { start: 0, end: 0 };
    // The line above is left out, since in a table of fault codes it belongs to another code.
    const lineStart = text.lastIndexOf('\n', start) + 1;
    const from = Math.max(lineStart, start - SNIPPET.before);
    const to = end + SNIPPET.after;
    const before = from > lineStart ? text.slice(from, start).replace(/^\S*\s*/, '…') : text.slice(from, start);
    const after = to < text.length ? text.slice(end, to).replace(/\s*\S*$/, '…') : text.slice(end);
    const match = text.slice(start, end).replace('-\n', '');
    return { snippet: `${before}${match}${after}`.replace(/\s+/g, ' ').trim(), match };
}

/** What a manual is called, as lower-case words. The database's `manual_names` gives the same. */
export function namesOf({ manufacturer, title, type, models }: Manual): string {
    const names = [manufacturer.name, title, type, 'manual', ...models.map(({ name }) => name)].join(' ');
    return ` ${foldText(names).replace(/([a-z])(?=\d)|(\d)(?=[a-z])/g, '$1$2 ')}`.replace(NOT_WORD, ' ');
}

/** A pattern over `namesOf`, for JavaScript and PostgreSQL alike: "scc61" finds "SCC 61", and "ice" skips "service". */
export function namePatternOf(term: string): string {
    return ` ${Array.from(term).join(' ?')}`;
}

/** One for each word. A query of nothing but punctuation gets a pattern that no name matches. */
export function namePatternsOf(query: string): string[] {
    const terms = query.split(/\s+/).map(termOf).filter(Boolean).slice(0, MAX_QUERY_WORDS);
    return terms.length === 0 && query.trim() !== '' ? ['^$'] : terms.map(namePatternOf);
}

/** A pattern for a word that names the manual, such as its maker, and so need not be on the page. */
export function wholeNamePatternOf({ term, isPrefix }: QueryWord): string {
    return namePatternOf(term) + (isPrefix ? '' : 's?( |$)');
}
