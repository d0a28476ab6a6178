import { foldText } from '../contract/searchKey';
import { FILLER_WORDS, lookAlikeKey, MIN_FRAGMENT_LENGTH } from '../contract/searchQuery';
import { termsOf, type Token, tokensIn } from '../contract/tokens';
import { Sql, sql } from './database';

/** What comes before a word or id in a text index, to say where it was found. */
export const FIELD = {
    name: 'n:',
    /** The word of a name that says what the thing is. */
    head: 'h:',
    /** The description, the category and the types of equipment that it fits. */
    details: 'd:',
    maker: 'k:',
    /** Another maker, whose model it fits. */
    fittedMaker: 'f:',
    model: 'm:',
    fragment: ':'
} as const;

/** Pairs of dimensions are countless and complete nothing, so the vocabulary leaves them out. */
export const DIMENSION_PAIR = /^[\d.]+(mm)?x\d/;

/** Words that never say what a thing is. */
export const QUALIFIERS = new Set(
    (
        'assembly assy asm asy asmy kit set pack pair unit complete replacement spare part genuine oem new only ' +
        'left right lh rh hand side upper lower top bottom front rear middle inner outer small large long short ' +
        'black white grey gray red blue green clear silver chrome stainless steel brass bsp npt ac dc ' +
        'aluminium aluminum epdm nbr viton ptfe pvc ptc ntc'
    ).split(' ')
);

const PREPOSITIONS = new Set(['for', 'with', 'without', 'to', 'incl', 'including']);
const CLAUSE_END = /[,;:(]| -|- /;
const LONGEST_RANKED_NAME = 8;
const KINDS_PER_LENGTH = 128;

/** The tokens before the first comma, bracket or preposition: those of "Drain pump" in "Drain pump with filter". */
export function mainClauseOf<Item extends Token>(tokens: Item[], folded: string): Item[] {
    const firstTelling = tokens.findIndex(canBeHead);
    const end = tokens.findIndex(
        ({ text, start }, place) =>
            place > firstTelling &&
            (PREPOSITIONS.has(text) || CLAUSE_END.test(folded.slice(tokens[place - 1]?.end, start)))
    );
    return end < 0 ? tokens : tokens.slice(0, end);
}

export function canBeHead({ text }: Pick<Token, 'text'>): boolean {
    return !QUALIFIERS.has(text) && !FILLER_WORDS.has(text) && !/\d|^[a-z]$/.test(text);
}

/** The last telling word of the main clause, or of each side of an "and". Stores also write it first: PUMP-DRAIN. */
function headsOf(name: string, folded: string, tokens: Token[]): string[] {
    const [first] = tokens;
    if (first && /^[A-Z]{3,}-[A-Z]{3}/.test(name) && canBeHead(first)) return [first.text];
    const telling = mainClauseOf(tokens, folded).filter(canBeHead);
    return telling
        .filter(
            ({ end }, place) => place === telling.length - 1 || /^( and | or | ?&)/.test(folded.slice(end, end + 5))
        )
        .map(({ text }) => text);
}

export interface NameReading {
    terms: string[];
    heads: string[];
    /** Lower for a shorter name. Among those of one length it keeps each kind of thing together. */
    rank: number;
}

export function readName(name: string): NameReading {
    const folded = foldText(name);
    const tokens = tokensIn(folded);
    const heads = [...new Set(headsOf(name, folded, tokens))];
    const length = Math.max(0, Math.min(tokens.length, LONGEST_RANKED_NAME) - 1);
    const kind = [...(heads[0] ?? '')].reduce(
        (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % KINDS_PER_LENGTH,
        0
    );
    const terms: string[] = [];
    for (const { text } of tokens) terms.push(...termsOf(text));
    return { terms, heads, rank: length * KINDS_PER_LENGTH + kind };
}

// A row of a text index is numbered by its record's rank and then its id. The index therefore gives the shortest names
// first, and a search stops at a full page however common its words are.
const ID_BITS = 53;
const ID_SHIFT = new Sql(`<< ${ID_BITS}`);

export function entryNumberOf(rank: number, id: number): number | bigint {
    return rank === 0 ? id : (BigInt(rank) << BigInt(ID_BITS)) | BigInt(id);
}

/** The same in SQL. */
export function entryOf(rank: Sql, id: Sql): Sql {
    return sql`(((${rank}) ${ID_SHIFT}) | (${id}))`;
}

export function idOf(entry: Sql): Sql {
    return sql`(${entry} & ((1 ${ID_SHIFT}) - 1))`;
}

// Half of a rare ideograph is not text that SQLite can hold.
const HALF_CHARACTER = /[\ud800-\udfff]/g;

/** Every four neighbouring characters of a key, with look-alikes made equal. */
export function fragmentTermsOf(key: string): string[] {
    const shape = lookAlikeKey(key).replace(HALF_CHARACTER, '0');
    const terms: string[] = [];
    for (let end = MIN_FRAGMENT_LENGTH; end <= shape.length; end++) {
        terms.push(FIELD.fragment + shape.slice(end - MIN_FRAGMENT_LENGTH, end));
    }
    return terms;
}

// These build FTS5 expressions. Null stands for one that nothing matches. A term never holds a quotation mark.

export function term(text: string): string {
    return `"${text}"`;
}

export function either(expressions: (string | null)[]): string | null {
    const possible = [...new Set(expressions)].filter((expression) => expression !== null);
    return possible.length > 1 ? `(${possible.join(' OR ')})` : (possible[0] ?? null);
}

export function every(expressions: (string | null)[]): string | null {
    if (expressions.includes(null)) return null;
    return expressions.length > 1 ? `(${[...new Set(expressions)].join(' AND ')})` : (expressions[0] ?? null);
}

/** Finds the keys that may hold this one. Overlapping fragments rule out little more, so they are not asked for. */
export function holdingFragment(key: string): string | null {
    const terms = fragmentTermsOf(key);
    return every(terms.filter((_, place) => place % MIN_FRAGMENT_LENGTH === 0 || place === terms.length - 1).map(term));
}
