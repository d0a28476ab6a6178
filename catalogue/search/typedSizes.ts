import { sizeOf, tokensIn, UNIT } from '../../contract/tokens';

// People say and type sizes in ways that no catalogue prints. These rules read folded text, and only queries.

const COUNTS = 'one two three four five six seven eight nine ten'.split(' ');
const DENOMINATORS: Record<string, number> = { half: 2, third: 3, quarter: 4, eighth: 8, sixteenth: 16 };

const COUNT = COUNTS.join('|');
const SHARE = `(?:(${COUNT}|an?)[ -])?(${Object.keys(DENOMINATORS).join('|')})s?`;
const SPOKEN_UNIT = '(?:inch|hp|horse|phase|amp|volt|bar|kw|kilowatt|mm|metre|litre)(?:e?s|power)?\\b';

const UNIT_AND_SHARE = new RegExp(`\\b(?:(${COUNT}|\\d+) ?|an )?inch(?:es)? (and ${SHARE})\\b`, 'g');
const SPOKEN_FRACTION = new RegExp(
    `\\b(?:(${COUNT}|\\d+) and )?${SHARE}\\b(?:(?: of)?(?: an?)?[ -](${SPOKEN_UNIT}))?`,
    'g'
);
const SPOKEN_COUNT = new RegExp(`\\b(?:(?:${COUNT})(?=[ -]${SPOKEN_UNIT})|single(?=[ -]phase))`, 'g');
const LOOSE_MIXED_NUMBER = /(?<![\d/.,])(\d) (?:and|&) (?=\d\/\d)/g;
const LOOSE_FRACTION = /\b(\d{1,2}) ?[/\\] ?(\d{1,2})(?:ths?)?\b/g;
// Mains is AC whether a name says so or not. At a low voltage, AC and DC parts differ.
const KIND_OF_CURRENT = /(\d ?v(?=dc\b)|\b\d\d? ?v(?=ac\b))/g;
const DEGREES = /(\d)(?=deg(?:rees?)?\b)/g;

const WORD_BEFORE_DIGIT = /\b[a-z]{3,}?(?=m\d\d?x\d|\d)/g;
// After a unit of one letter, the rest is too often the same word: "4wheel".
const SIZE_BEFORE_WORD = new RegExp(
    `\\d(?!(?:${UNIT})\\b)(?:${UNIT})(?<=[a-z]{2})(?=[a-z]{4})|\\d/\\d+(?=[a-z]{4})`,
    'g'
);

const digitsFor = (count = 'one'): string =>
    /\d/.test(count) ? count : String(Math.max(1, COUNTS.indexOf(count) + 1));

/** "Half shelf" and "quarter turn" hold no size, and "three quarter valve" does. */
function fractionFor(spoken: string, whole?: string, count?: string, share = '', unit?: string): string {
    if (!unit && !whole && !COUNTS.includes(count ?? '')) return spoken;
    return [whole && digitsFor(whole), `${digitsFor(count)}/${DENOMINATORS[share]}`, unit].filter(Boolean).join(' ');
}

/** Whether a token can only be a size. Bare digits may also be a code. */
export function isMeasure(token: string): boolean {
    const size = sizeOf(token);
    if (!size || /\d{5}/.test(token)) return false;
    return size.values !== null || /[x×*х]| by |^(\d+[ ."-]+)?\d{1,2}\/\d{1,2}$/.test(token);
}

/** An underscore parts a size from a word that it touches. They still count as joined, since they may be one code. */
function withSizesApart(text: string): string {
    const tokenAt = (place: number): string => tokensIn(text.slice(place))[0]?.text ?? '';
    return text
        .replace(WORD_BEFORE_DIGIT, (word, at: number) => (isMeasure(tokenAt(at + word.length)) ? `${word}_` : word))
        .replace(/[^\s_]+/g, (piece) => (sizeOf(piece) ? piece : piece.replace(SIZE_BEFORE_WORD, '$&_')));
}

/** "One and a half inch" as "1 1/2 inch", and "element1.5kw" as a word and a size. */
export function withSizesAsPrinted(query: string): string {
    return withSizesApart(
        query
            .replace(UNIT_AND_SHARE, (_, whole: string | undefined, rest: string) => `${digitsFor(whole)} ${rest} inch`)
            .replace(SPOKEN_FRACTION, fractionFor)
            .replace(SPOKEN_COUNT, digitsFor)
            .replace(LOOSE_FRACTION, '$1/$2')
            .replace(LOOSE_MIXED_NUMBER, '$1 ')
            .replace(KIND_OF_CURRENT, '$1 ')
            .replace(DEGREES, '$1 ')
    );
}
