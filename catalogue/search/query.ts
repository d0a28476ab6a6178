import { MODEL_LABEL, PART_LABEL, SERIAL_LABEL } from '../../contract/plates';
import { foldText, searchKey } from '../../contract/searchKey';
import { FILLER_WORDS, isSearchable } from '../../contract/searchQuery';
import { sizeOf, type Token, tokensIn } from '../../contract/tokens';
import { canBeHead, mainClauseOf } from '../terms';
import { isMeasure, withSizesAsPrinted } from './typedSizes';

const MAX_QUERY_WORDS = 10;
const MAX_RUN_WORDS = 6;
const MIN_LISTED_LENGTH = 6;
const LONG_CODE = /\d{5}/;

// A label counts only before a code, so that "type K" keeps its first word. A serial number or a quantity says
// nothing of a part.
const BEFORE_CODE = '[ .:#]+(?=(?:[a-z]{1,4} )?\\S*\\d)';
const LABEL = new RegExp(
    `(?:^|\\s)(?:(?:${PART_LABEL}|${MODEL_LABEL}|part|ref|sku|code|number|no)${BEFORE_CODE}|` +
        `${SERIAL_LABEL}[ .:#]+\\S*\\d{4}\\S*|p/n(?=[a-z]{0,4}\\d)|(?:qty|quantity)[ .:]*\\d{1,3}(?!\\S))`,
    'g'
);

const COUNTS = [
    /^\d{1,3} ?(off|pcs?|pieces?) | \d{1,3} ?(off|pcs?|pieces?)$/,
    /^\d{1,3} ?[x×*] ?(?=[a-z]|\d{5})/,
    // After a word or a long code. After a length it is another dimension: "5 mm x 20".
    /(?<=[a-z]{2} |\d{5}[a-z]? ?)(?<!\d ?([mc]m|in|inch) )[x×*] ?\d{1,2}$/,
    // A small number before a plural: "2 door hinges".
    /^([2-9]|1[02]) (?=([a-z-]+ )*[a-z]{2,}[^su]s\b)/
];

// Names give these as signs, which are not words: Ø200, 300°.
const SPOKEN_SIGN = /^(dia|diam|diameter|deg|degrees?)$/;

/** One word or size of a query. */
export interface QueryWord {
    text: string;
    /** `number` is bare digits, which may be a size or a code. `measure` can only be a size. */
    kind: 'word' | 'number' | 'measure';
    /** Nothing but a dash, point or slash parts it from the word before. */
    isJoined: boolean;
    /** It may be the thing that is asked for, as "gasket" is in "door gasket for oven". */
    canBeSubject: boolean;
}

/** Neighbouring words that may be one number or one model's name. */
export interface Run {
    from: number;
    to: number;
    key: string;
}

/** Folded, and without labels such as "Part no.". */
export function withoutLabels(query: string): string {
    const folded = foldText(query).replace(/\s+/g, ' ');
    return folded.replace(LABEL, ' ').trim() || folded.trim();
}

/** How many are wanted, and the query without that. It may be a size or a code instead, so it is only a guess. */
export function countIn(query: string): { count: string; rest: string } | null {
    const text = withoutLabels(query);
    const pattern = COUNTS.find((count) => count.test(text));
    if (!pattern) return null;
    const rest = text.replace(pattern, '').trim();
    const leavesQuery = isSearchable(rest) && !COUNTS.some((count) => count.test(rest));
    return leavesQuery ? { count: pattern.exec(text)?.[0].trim() ?? '', rest } : null;
}

function kindOf(text: string): QueryWord['kind'] {
    if (!sizeOf(text)) return 'word';
    return isMeasure(text) ? 'measure' : 'number';
}

/** A slash between two long codes lists them, and a word after one is no part of it: W10712394-basket. */
function areJoined(before: Token | undefined, after: Token, folded: string): boolean {
    if (!before) return false;
    if (LONG_CODE.test(before.text) && /^[a-z]{4,}$/.test(after.text)) return false;
    const gap = folded.slice(before.end, after.start);
    return /^\)?\/$/.test(gap)
        ? [before, after].some(({ text }) => text.length < MIN_LISTED_LENGTH)
        : /^[-._]?$/.test(gap);
}

/** The words that a result must have. "Gasket for Hobart" asks for two. */
export function readQuery(query: string): QueryWord[] {
    const folded = withSizesAsPrinted(query);
    const tokens = tokensIn(folded);
    const mainClause = mainClauseOf(tokens, folded);
    const words = tokens.map((token, place) => ({
        text: token.text,
        kind: kindOf(token.text),
        isJoined: areJoined(tokens[place - 1], token, folded),
        canBeSubject: place < mainClause.length && canBeHead(token)
    }));
    const telling = words.filter(
        ({ text }) => !FILLER_WORDS.has(text) && !(SPOKEN_SIGN.test(text) && /\d/.test(folded))
    );
    return telling.length > 0 ? telling : words;
}

/** Only so many words are matched against names. An exact number is found wherever it stands. */
export function countedWords(words: QueryWord[]): QueryWord[] {
    return words.slice(0, MAX_QUERY_WORDS);
}

/** The longest first. */
export function runsOf(words: QueryWord[]): Run[] {
    const keys = words.map(({ text }) => searchKey(text));
    const runs: Run[] = [];
    for (let size = Math.min(words.length, MAX_RUN_WORDS); size > 0; size--) {
        for (let from = 0; from + size <= words.length; from++) {
            runs.push({ from, to: from + size, key: keys.slice(from, from + size).join('') });
        }
    }
    return runs;
}

export function outside<Item>({ from, to }: Run, items: Item[]): Item[] {
    return [...items.slice(0, from), ...items.slice(to)];
}
