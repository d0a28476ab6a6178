import { FAULT_WORDS, type FaultCode, termsOfFaultCode } from './faultCodes';
import type { Manual } from './manuals.contract';
import { type Term, termOf, termsIn } from './manualWords';
import { withoutOverlaps } from './pageText';
import { foldText } from './searchKey';
import { FILLER_WORDS } from './searchQuery';

/** One word of a search inside manuals. */
export interface SoughtWord {
    /** As typed, which is how a manual's name would have it. */
    typed: string;
    /** A page has the word if it has any of these. */
    terms: string[];
    /** Also matches the longer words that begin with it, as it may be half typed. */
    isPrefix: boolean;
    isFaultCode: boolean;
}

const MAX_QUERY_WORDS = 8;
const MIN_PREFIX_LENGTH = 4;
const QUESTION_WORDS = 'a an does how in is mean meaning my on showing shows to what'.split(' ').map(termOf);
const SPACE_OR_PUNCTUATION = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u00d7\u00f7\u2010-\u2bff]+/g;
const DISPLAY_CODE = /^(?:[efa]|al)\d{1,3}$/;

function soughtWordOf(query: string, found: Term | FaultCode, isLast: boolean): SoughtWord {
    const typed = termOf(query.slice(found.start, found.end));
    if ('isUnlettered' in found) return { typed, terms: termsOfFaultCode(found), isPrefix: false, isFaultCode: true };
    if (FAULT_WORDS.includes(typed)) return { typed, terms: FAULT_WORDS, isPrefix: false, isFaultCode: false };
    // A number is taken whole: AB-123 is not AB-1234.
    const isPrefix = isLast && typed.length >= MIN_PREFIX_LENGTH && !/\d/.test(typed);
    return { typed, terms: [found.term], isPrefix, isFaultCode: false };
}

export function soughtWordsOf(query: string): SoughtWord[] {
    const found = withoutOverlaps(termsIn(query));
    const words = found.map((each, index) => soughtWordOf(query, each, index === found.length - 1));
    const telling = words.filter(({ typed }) => !FILLER_WORDS.has(typed) && !QUESTION_WORDS.includes(typed));
    return (telling.length > 0 ? telling : words).slice(0, MAX_QUERY_WORDS);
}

export function isFaultWord({ typed }: SoughtWord): boolean {
    return FAULT_WORDS.includes(typed);
}

/** True for "E42" and "primaplus error 42", whose answer is a page of a manual and not a part. */
export function asksAboutFault(query: string): boolean {
    const words = soughtWordsOf(query);
    const saysFault = words.some(isFaultWord);
    return words.some(
        ({ isFaultCode, terms }) => isFaultCode && (saysFault || terms.some((term) => DISPLAY_CODE.test(term)))
    );
}

export function matchesWord(term: string, { terms, isPrefix }: SoughtWord): boolean {
    return terms.some((sought) => (isPrefix ? term.startsWith(sought) : term === sought));
}

/**
 * What a manual is called, as lower-case words: its maker and models, a bar, then its title and type. The database's
 * `refresh_manual_names` gives the same.
 */
export function namesOf({ manufacturer, title, type, models }: Manual): string {
    const equipment = [manufacturer.name, ...models.flatMap(({ name, code }) => [name, code ?? ''])];
    return [equipment, [title, type, 'manual']]
        .map((names) =>
            ` ${foldText(names.join(' '))} `
                .replace(/([a-z])(?=\d)|(\d)(?=[a-z])/g, '$1$2 ')
                .replace(SPACE_OR_PUNCTUATION, ' ')
        )
        .join('|');
}

/** A pattern over `namesOf`, for JavaScript and PostgreSQL alike: "scc61" finds "SCC 61", and "ice" skips "service". */
function namePatternOf(term: string): string {
    return ` ${Array.from(term).join(' ?')}`.replace(/([iy] \?)s/g, '$1[sz]');
}

/** One for each word. A query of nothing but punctuation gets a pattern that no name matches. */
export function namePatternsOf(query: string): string[] {
    const terms = query.split(/\s+/).map(termOf).filter(Boolean).slice(0, MAX_QUERY_WORDS);
    return terms.length === 0 && query.trim() !== '' ? ['^$'] : terms.map(namePatternOf);
}

/** Matches the names of the manuals that the word names, such as those of its maker. */
export function wholeNamePatternOf({ typed, isPrefix }: SoughtWord): string {
    return namePatternOf(typed) + (isPrefix ? '' : 's?( |$)');
}

/** The words that a page of this manual must have. "Norvale fault E42" asks a Norvale manual only for E42. */
export function wordsNeededIn(names: string, words: SoughtWord[]): SoughtWord[] {
    const notIn = (text = ''): SoughtWord[] => words.filter((word) => !new RegExp(wholeNamePatternOf(word)).test(text));
    const unnamed = [notIn(names), notIn(names.split('|')[0])].find(({ length }) => length > 0) ?? words;
    return unnamed.some(({ isFaultCode }) => isFaultCode) ? unnamed.filter((word) => !isFaultWord(word)) : unnamed;
}
