import { remembering } from './remembering';
import { foldText, WORD_CHARACTERS, WORD_PATTERN } from './searchKey';

/** The unit in which values are compared, how many of it this one is, and its spellings in folded text. */
const UNITS: [base: string, factor: number, spellings: string][] = [
    ['w', 1, 'w|watt|watts|вт'],
    ['w', 1000, 'kw|kilowatt|kilowatts|квт'],
    ['v', 1, 'v|volt|volts|vac|vdc|в'],
    ['v', 1000, 'kv'],
    ['v', 0.001, 'mv|millivolt|millivolts'],
    ['a', 1, 'a|amp|amps|ampere|amperes'],
    ['a', 0.001, 'ma|milliamp|milliamps'],
    ['va', 1, 'va'],
    ['va', 1000, 'kva'],
    ['uf', 1, 'uf|ufd|mf|mfd|microfarad|microfarads|micro farad|мкф'],
    ['mm', 1, 'mm|millimetre|millimetres|millimeter|millimeters|мм'],
    ['mm', 10, 'cm|см'],
    ['mm', 1000, 'm|mtr|metre|metres|meter|meters'],
    ['um', 1, 'um|micron|microns'],
    ['sqmm', 1, 'mm2|sqmm'],
    ['in', 1, `in|ins|inch|inches|"|”|“|''|’’|′′`],
    ['ft', 1, 'ft'],
    ['c', 1, 'c|°c|° c|oc|degc|deg c|degree c|degrees c|celsius'],
    ['f', 1, 'f|°f|° f|degf|deg f|degree f|degrees f|fahrenheit'],
    ['mbar', 1, 'mbar|millibar'],
    ['mbar', 1000, 'bar'],
    ['psi', 1, 'psi'],
    ['hz', 1, 'hz|hertz'],
    ['hp', 1, 'hp|horsepower|horse power|horse'],
    ['btu', 1, 'btu'],
    ['ph', 1, 'ph|phase'],
    ['rpm', 1, 'rpm'],
    ['ohm', 1, 'ohm|ohms|ω'],
    ['ohm', 1000, 'k|kohm|kohms|k ohm|k ohms|kω'],
    ['l', 1, 'l|lt|ltr|litre|litres|liter|liters'],
    ['l', 0.001, 'ml'],
    ['qt', 1, 'qt|quart|quarts'],
    ['gal', 1, 'gal|gallon|gallons'],
    ['kg', 1, 'kg'],
    ['lb', 1, 'lb|lbs'],
    ['oz', 1, 'oz|ounce|ounces']
];
const UNIT_BY_SPELLING = new Map(
    UNITS.flatMap(([base, factor, spellings]) => spellings.split('|').map((it) => [it, { base, factor }] as const))
);
const LENGTH_UNITS = ['mm', 'in'];
const SUPPLY_VOLTAGES = [12, 24, 110, 115, 120, 208, 220, 230, 240, 380, 400, 415, 460];

// Only the fractions that sizes come in, since 50/60 Hz and 12/24 V are two values each.
const FRACTION = '(?:1/(?:[1-7]\\d|[2-9])|2/3|3/4|[357]/8|[1-6]?[13579]/(?:16|32|64))(?!\\d)';
// British lists write 1 1/2" as 1.1/2", and Italian ones as 1"1/2.
const WHOLE_PART = '\\d{1,2}[ -]{1,2}|\\d[."](?=\\d/[248](?![.,]?\\d))';
const NUMBER = `(?:${WHOLE_PART})?${FRACTION}|(?:\\d+(?:[.,]\\d+)?|(?<![a-z0-9.])\\.\\d+)(?![.,]?\\d)`;
/** The source of a pattern for any unit. */
export const UNIT = [...UNIT_BY_SPELLING.keys()].sort((a, b) => b.length - a.length).join('|');
const DEGREES = UNITS.flatMap(([base, , spellings]) => (base === 'c' || base === 'f' ? spellings : [])).join('|');
// Only a temperature has a sign. After a word or a number it is a dash: STAT-90C, 50 -300 °C.
const SIGN = `(?=[-+][\\d.,]{1,5}(?:(?:(?: to |/)[-+]?| ?\\+)[\\d.,]{1,5})? ?(?:${DEGREES})\\b)(?<!\\d (?=-)|[^\\s(/])[-+]`;
// Ø folds to "o", and M marks a thread. The "V" of "2 V-belts" is no unit.
const VALUE = `(o ?|m|${SIGN})?(${NUMBER})(?:(?:[ -](?![a-z]-[a-z]))?(${UNIT}))?`;
const SEPARATOR = ' ?[x×*х] ?| by | to |[-/+]| (?=\\+)';
// Ratings are often run together: 230V2700W.
const NEXT_RATING = '(?<=[vwfz])(?=\\d{1,4}(?:[.,]\\d+)?(?:k?w|v|hz)\\b)';
const END = `(?:(?<![${WORD_CHARACTERS}])|(?![${WORD_CHARACTERS}])|(?=bsp|npt|unf|unc|dia|od\\b|id\\b)|${NEXT_RATING})`;
const SIZE = `${VALUE}(?:(?:${SEPARATOR})${VALUE}){0,3}`;
// A pipe thread or a gastronorm size may touch its fraction: G1/2, GN1/1. So may a fuse's speed its rating: T3.15A.
const SIZE_LABEL = '(?:g|gn|r|rp)(?=\\d/\\d)|[tf](?=\\d+[.,]\\d+ ?a)';

const TOKEN = new RegExp(`${SIZE}${END}|${SIZE_LABEL}|${WORD_PATTERN}`, 'g');
const WHOLE_SIZE = new RegExp(`^${SIZE}$`);
const VALUE_IN_SIZE = new RegExp(`${VALUE}(${SEPARATOR}|$)`, 'g');
const UNIT_AS_POINT = /^(\d{1,2})(kw?|uf?)(\d{1,2})$/;

interface Unit {
    base: string;
    factor: number;
}

/** A word, or a size however many words it is written in. `start` and `end` are places in the folded text. */
export interface Token {
    text: string;
    start: number;
    end: number;
}

/** A value, a range or a set of dimensions, as terms. Two sizes that are equal have the same terms. */
export interface Size {
    /** Whatever their unit: "2.5" for 2,5 kW. */
    numbers: string[];
    /** In the base unit: "2500w". Null when no unit is given. */
    values: string[] | null;
    /** The supply voltages within a range: "230v" for 220-240 V. */
    covered: string[];
    /** Names often give it with no unit, as they do millimetres and inches but not metres. */
    canOmitUnit: boolean;
}

/** `matchAll` would copy the pattern on every call, and these patterns are long. */
function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
    const matches: RegExpExecArray[] = [];
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
    return matches;
}

function amountOf(written: string, factor: number): number {
    const fraction = /^(?:(\d+)[ ."-]+)?(\d+)\/(\d+)$/.exec(written);
    if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
    // 1,500 W has a thousands comma, and 1,500 kW a decimal one.
    const hasThousands = factor === 1 && /^[1-9]\d{0,2},\d{3}$/.test(written);
    return Number(written.replace(',', hasThousands ? '' : '.'));
}

function rounded(amount: number): string {
    return String(Math.round(amount * 1000) / 1000);
}

/** Neighbours also make a term together, so that 530x530 is not found in 530x325. Dimensions go either way round. */
function withPairs(terms: string[], separators: string[]): string[] {
    const pairs = separators.flatMap((separator, place) => {
        const pair = terms.slice(place, place + 2);
        if (separator === 'x') return pair.sort().join('x');
        return separator === '/' && /^\d\/\d$/.test(pair.join('/')) ? pair.join('/') : [];
    });
    return [...terms, ...pairs];
}

function voltagesWithin(values: string[], separators: string[]): string[] {
    return separators.flatMap((separator, place) => {
        const [low = NaN, high = NaN] = values.slice(place).map((value) => Number(/^(\d+)v$/.exec(value)?.[1]));
        const isRange = separator === '-' || separator === ' to ';
        return SUPPLY_VOLTAGES.filter((volts) => isRange && low < volts && volts < high).map((volts) => `${volts}v`);
    });
}

function readSize(token: string): Size | null {
    if (!WHOLE_SIZE.test(token)) return null;
    const [numbers, values, separators]: [string[], string[], string[]] = [[], [], []];
    const units: Unit[] = [];
    let unit: Unit | undefined;
    // From the right, since a unit is written once, at the end: 50-300 °C. "2 x 1.5 kW" counts two of them.
    for (const [, mark, written = '', spelling = '', after = ''] of matchesOf(VALUE_IN_SIZE, token).reverse()) {
        const separator = /[x×*х]|by/.test(after) ? 'x' : after;
        const isCount = separator === 'x' && !LENGTH_UNITS.includes(unit?.base ?? '');
        unit = UNIT_BY_SPELLING.get(spelling) ?? (isCount ? undefined : unit);
        const amount = amountOf(written, unit?.factor ?? 1);
        const isThread = mark === 'm';
        const number =
            (isThread ? mark : '') + (/[.,]\d+$/.test(written) ? rounded(amount) : written.replace(/[ ."-]+/, '+'));
        numbers.unshift(number);
        const sign = mark === '-' ? 'below' : '';
        values.unshift(unit && !isThread ? rounded(amount * unit.factor) + unit.base + sign : number);
        separators.unshift(separator);
        if (unit) units.push(unit);
    }
    return {
        numbers: withPairs(numbers, separators),
        values: units.length > 0 ? withPairs(values, separators) : null,
        covered: voltagesWithin(values, separators),
        canOmitUnit: units.some(({ base, factor }) => LENGTH_UNITS.includes(base) && factor < 1000)
    };
}

/** Null for a token that is a word. */
export const sizeOf = remembering(readSize);

/** The words and sizes of text that is already folded. */
export function tokensIn(folded: string): Token[] {
    return matchesOf(TOKEN, folded).map(({ 0: text, index }) => ({ text, start: index, end: index + text.length }));
}

/** The text of each token. */
export function tokensOf(text: string): string[] {
    return foldText(text).match(TOKEN) ?? [];
}

const withoutUnit = (number: string): string => `${number}?`;

/** Electricians write the unit in place of the point: 1kW5, 4k7, 2u5. Such a word may also be a code. */
function withPoint(word: string): string[] {
    const [, whole, unit, decimals] = UNIT_AS_POINT.exec(word) ?? [];
    return unit ? [`${whole}.${decimals}${unit === 'u' ? 'uf' : unit}`] : [];
}

/** The terms under which a token of stored text is found. */
export function termsOf(token: string): string[] {
    const size = sizeOf(token);
    if (!size) return [token, ...withPoint(token).flatMap(termsOf)];
    const terms = [...size.numbers, ...(size.values ?? size.numbers.map(withoutUnit)), ...size.covered];
    // 24VDC is also 24 V DC.
    if (token.endsWith('vac') || token.endsWith('vdc')) terms.push(token.slice(-2));
    return terms;
}

/**
 * The ways in which stored text can hold a token of a query. Each is a list of terms that must all be there.
 * A length also matches the same number with no unit, which is how names often give it.
 */
export function readingsOf(token: string): string[][] {
    const size = sizeOf(token);
    if (!size) return [[token], ...withPoint(token).flatMap(readingsOf)];
    // A probe's 10k is ohms, and an element's 3k is watts.
    if (size.values && /\d ?k$/.test(token)) return [size.values, ...readingsOf(`${token}w`)];
    if (size.values) return size.canOmitUnit ? [size.values, size.numbers.map(withoutUnit)] : [size.values];
    const inInches = /[./]/.test(token) ? sizeOf(`${token}in`)?.values : null;
    return inInches ? [size.numbers, inInches] : [size.numbers];
}
