import { DASHES, type TextSpan, withoutOverlaps } from './pageText';
import { searchKey } from './searchKey';

/** Something on a page that may be a part number. */
export interface PrintedNumber extends TextSpan {
    /** Its `searchKey`. One printed in groups keeps its spaces, and matches only a number catalogued with them. */
    key: string;
    /** Keys of other ways to read the same print. This reading holds only if the catalogue has none of them. */
    unless: string[];
}

/** Print that is never split: 400100-27 is not 400100, whatever the catalogue holds. */
interface Piece extends TextSpan {
    printed: string;
    key: string;
}

const MIN_KEY_LENGTH = 4;
const MAX_KEY_LENGTH = 40;
const MAX_GROUPS = 4;
const CONTEXT_LENGTH = 24;

const DASH = `[${DASHES}]{1,2}`;
const ANY_DASH = new RegExp(`\\s?${DASH}\\s?`, 'g');
const SEGMENT = /[\p{L}\p{N}]+/gu;
const PUNCTUATION = /^[./_+#]$/;
const TIGHT_DASH = new RegExp(`^${DASH}$`);
const TRAILING_DASH = new RegExp(`^${DASH}\\s$`);
const LOOSE_JOIN = new RegExp(`^(?:\\s?${DASH}\\s?|/|[./]\\n)$`);

const HAS_DIGIT_OR_CAPITAL = /[\d\p{Lu}]/u;
const HAS_DIGIT = /\d/;
const PROSE_WORD = /^\p{L}\p{Ll}{2,}$/u;
const PREFIX = /^[A-Z]{1,4}$/;
const SUFFIX = /^(?:[A-Z]{1,3}|[A-Z]{0,3}\d{1,4}[A-Z]{0,3})$/;
const WHOLE_NUMBER = /^(?=.*\d).{6}|^[A-Z].?\d{3}|^\d{5}/;
const CAPITALS_WITH_PUNCTUATION = /^[A-Z]+(?:[-./][A-Z]+)+$/;
const GROUP = /^(?:[A-Z]{1,4}|[A-Z]{0,3}\d{1,6}[A-Z]?)$/;

const UNIT =
    '(?:[kKm]?W|[kK][wW]h?|k?V(?:AC|DC|ac|dc|A)?|mA|Hz|HZ|rpm|RPM|[mck]m|kg|ml|m?bar|[kM]?Pa|psi|PSI|BTU|Btu|' +
    'kcal|Nm|[uµμ]F|[oO]hms?|[wW]atts?|[vV]olts?|litres?|hours?|lbs?)';
const YEAR = '(?:19|20)\\d\\d';
const AMOUNT = '[1-9]\\d{0,4}(?:\\.\\d{1,3})?';
const AMOUNTS = `${AMOUNT}(?:[-/x]${AMOUNT}){0,2}`;
const SUPPLY = `${AMOUNTS}(?:${UNIT}|A|N|[pP][hH])`;

const NEVER_PARTS = [
    `${YEAR}(?:[-/](?:${YEAR}|\\d\\d))?`,
    `${YEAR}[-./]\\d\\d?[-./]\\d\\d?|(?:\\d\\d?[-./]){1,2}${YEAR}`,
    // Sections, short ranges, decimals and "page 12/140".
    '\\d\\d?(?:[-./]\\d\\d?)+|\\d+\\.\\d\\d?|\\d{1,3}/\\d{1,3}',
    `${AMOUNTS}${UNIT}|\\d{1,3}(?:\\.\\d+)?A|${SUPPLY}(?:[-/](?:${SUPPLY}|\\d\\d?))+|\\d{3}/[13]/[56]0`,
    // Ingress ratings and refrigerants.
    'IP[\\dX]\\d|R-?\\d{3,4}(?:[aAC]|yf|ze)|R-?(?:290|600|744)'
].map((pattern) => new RegExp(`^(?:${pattern})$`));

const BARE_AMOUNT = new RegExp(`^${AMOUNTS}$`);
const UNIT_AFTER = new RegExp(`^ ?(?:[°%Ω]|${UNIT}(?![\\p{L}\\p{N}-]))`, 'u');
const PART_LABEL_BEFORE = /\b(?:(?:part|order|article|art\.?) ?(?:no\.?|nr\.?|number|code|#)|p\/n):? ?$/i;
const OTHER_LABEL_BEFORE = /(?:\b(?:[pP]ages?|PAGE|pp?\.|[sS]eite|[pP]age \d+ of|EN|ISO|IEC|DIN|BS|UL)|[©£€$]) ?$/;

function couldBePart(text: string, { key, start, end }: PrintedNumber, page: number): boolean {
    if (key.length > MAX_KEY_LENGTH) return false;
    if (!HAS_DIGIT.test(key) && !CAPITALS_WITH_PUNCTUATION.test(text.slice(start, end))) return false;
    const printed = text.slice(start, end).replace(ANY_DASH, '-');
    const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    if (PART_LABEL_BEFORE.test(before)) return true;
    if (key.length < MIN_KEY_LENGTH || printed === String(page) || OTHER_LABEL_BEFORE.test(before)) return false;
    if (BARE_AMOUNT.test(printed) && UNIT_AFTER.test(text.slice(end, end + CONTEXT_LENGTH))) return false;
    return !NEVER_PARTS.some((pattern) => pattern.test(printed.replace(' ', '')));
}

function pieceAt(text: string, start: number, end: number): Piece {
    const printed = text.slice(start, end);
    return { start, end, printed, key: HAS_DIGIT_OR_CAPITAL.test(printed) ? searchKey(printed) : '' };
}

/** Whether a run of letters and digits carries on the number before it. */
function carriesOn(before: string, gap: string, segment: string): boolean {
    if (TIGHT_DASH.test(gap)) return !PROSE_WORD.test(before) && !PROSE_WORD.test(segment);
    return TRAILING_DASH.test(gap) ? HAS_DIGIT.test(before) && SUFFIX.test(segment) : PUNCTUATION.test(gap);
}

/** "AB-538098/AB-224104" is two numbers, but "400100/27" is one. */
function splitAtSlashes(text: string, { start, end }: TextSpan): Piece[] {
    const numbers = text.slice(start, end).split('/');
    if (!numbers.every((number) => WHOLE_NUMBER.test(number))) return [pieceAt(text, start, end)];
    let slash = start - 1;
    return numbers.map((number) => pieceAt(text, slash + 1, (slash += number.length + 1)));
}

function piecesOf(text: string): Piece[] {
    const spans: TextSpan[] = [];
    for (const { 0: segment, index: start } of text.matchAll(SEGMENT)) {
        const [last, end] = [spans.at(-1), start + segment.length];
        const before = last && text.slice(Math.max(last.start, last.end - MAX_KEY_LENGTH), last.end);
        if (before && carriesOn(before, text.slice(last.end, start), segment)) last.end = end;
        else spans.push({ start, end });
    }
    return spans.flatMap((span) => splitAtSlashes(text, span));
}

/** The longer numbers that a piece may be the start of. */
function joinsFrom(text: string, [first, ...rest]: Piece[]): PrintedNumber[] {
    const [second] = rest;
    if (!first?.key || !second?.key) return [];
    const gap = text.slice(first.end, second.start);
    const pair = { key: first.key + second.key, start: first.start, end: second.end, unless: [] };
    if (LOOSE_JOIN.test(gap)) return [pair];
    if (gap === '\n') {
        // A narrow cell breaks a number anywhere. More often these are two rows, so each half comes first.
        const mayBeHalf = ({ key }: Piece): boolean => key.length >= 3 && HAS_DIGIT.test(key);
        return mayBeHalf(first) && mayBeHalf(second) ? [{ ...pair, unless: [first.key, second.key] }] : [];
    }

    const joins: PrintedNumber[] = [];
    let longest: PrintedNumber = { ...pair, key: first.key, end: first.end };
    for (const next of GROUP.test(first.printed) ? rest : []) {
        if (!GROUP.test(next.printed) || text.slice(longest.end, next.start) !== ' ') break;
        joins.push((longest = { ...longest, key: `${longest.key} ${next.key}`, end: next.end }));
    }
    // A space after a prefix is only punctuation: "AB 620054" is AB-620054.
    const isPrefixed = gap === ' ' && PREFIX.test(first.printed) && /^\d{3}/.test(second.key);
    return isPrefixed ? [pair, ...joins.slice(1)] : joins;
}

/** Every way to read the page's print as part numbers, in page order. Page numbers, dates and ratings are left out. */
export function printedNumbersIn(text: string, page: number): PrintedNumber[] {
    const pieces = piecesOf(text);
    const readings = pieces.map(({ key, start, end }, index) =>
        [{ key, start, end, unless: [] }, ...joinsFrom(text, pieces.slice(index, index + MAX_GROUPS))].filter(
            (reading) => reading.key !== '' && couldBePart(text, reading, page)
        )
    );
    return readings.flatMap((own, index) => {
        const nearby = own.length > 0 ? readings.slice(Math.max(0, index + 1 - MAX_GROUPS), index + 1).flat() : [];
        return own.map((reading) => {
            const longer = nearby.filter(
                (other) => other !== reading && other.end >= reading.end && other.unless.length === 0
            );
            return { ...reading, unless: [...reading.unless, ...longer.map(({ key }) => key)] };
        });
    });
}

/** What to mark on a page, given the keys of the manual's links. The results never overlap. */
export function linkedNumbersIn(text: string, page: number, keys: { has(key: string): boolean }): PrintedNumber[] {
    const isLinked = (key: string): boolean => keys.has(key);
    return withoutOverlaps(
        printedNumbersIn(text, page).filter(({ key, unless }) => isLinked(key) && !unless.some(isLinked))
    );
}
