import { MODEL_LABEL, PART_LABEL, SERIAL_LABEL } from '../../contract/plates';
import { foldText, searchKey } from '../../contract/searchKey';
import { FILLER_WORDS } from '../../contract/searchQuery';
import { sizeOf, tokensIn } from '../../contract/tokens';
import { canBeHead, mainClauseOf } from '../terms';

const MAX_QUERY_WORDS = 10;
const MAX_RUN_WORDS = 6;

// A label counts only before a code, so that "type K" keeps its first word. A serial number says nothing of a part.
const BEFORE_CODE = '[ .:#]+(?=(?:[a-z]{1,4} )?\\S*\\d)';
const LABEL = new RegExp(
    `(?:^|\\s)(?:(?:${PART_LABEL}|${MODEL_LABEL}|part|ref|sku|code|number|no)${BEFORE_CODE}|` +
        `${SERIAL_LABEL}[ .:#]+\\S*\\d{4}\\S*)`,
    'g'
);

const SPOKEN_FRACTIONS: Record<string, string> = {
    'three quarter': '3/4',
    'three eighths': '3/8',
    quarter: '1/4',
    half: '1/2'
};
const SPOKEN_FRACTION = new RegExp(
    `\\b(${Object.keys(SPOKEN_FRACTIONS).join('|')})(?=[ -](?:inch|hp|horsepower))`,
    'g'
);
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

function kindOf(text: string): QueryWord['kind'] {
    const size = sizeOf(text);
    if (!size) return 'word';
    const isMeasure = size.values !== null || /[x×*]| by |^(\d+[ -]+)?\d{1,2}\/\d{1,2}$/.test(text);
    return isMeasure && !/\d{5}/.test(text) ? 'measure' : 'number';
}

/** The words that a result must have. "Gasket for Hobart" asks for two. */
export function readQuery(query: string): QueryWord[] {
    const folded = query.replace(SPOKEN_FRACTION, (spoken) => SPOKEN_FRACTIONS[spoken] ?? spoken);
    const tokens = tokensIn(folded);
    const mainClause = mainClauseOf(tokens, folded);
    const words = tokens.map((token, place) => ({
        text: token.text,
        kind: kindOf(token.text),
        isJoined: place > 0 && /^[-./_]?$/.test(folded.slice(tokens[place - 1]?.end, token.start)),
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
