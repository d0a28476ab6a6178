import type { TextSpan } from './pageText';
import { searchKey } from './searchKey';

/** Something on a page that may be a part number. */
export interface PrintedNumber extends TextSpan {
    /** Its `searchKey`. One printed in groups keeps its spaces, and matches only a number catalogued with them. */
    key: string;
}

const MIN_KEY_LENGTH = 4;
const MAX_KEY_LENGTH = 40;
const MAX_GROUPS = 4;
const CONTEXT_LENGTH = 24;

const TOKEN = /[\p{L}\p{N}]+(?:[-‐‑–./_+#][\p{L}\p{N}]+)*/gu;
const HAS_DIGIT_OR_CAPITAL = /[\dA-Z]/;
const HAS_DIGIT = /\d/;
const CAPITALS_WITH_PUNCTUATION = /^[A-Z]+(?:[-./][A-Z]+)+$/;
const GROUP = /^(?:[A-Z]{1,4}|[A-Z]{0,3}\d{1,6}[A-Z]?)$/;

const UNIT =
    '(?:[kKm]?W|[kK][wW]h?|k?V(?:AC|DC|ac|dc|A)?|mA|Hz|HZ|rpm|RPM|[mck]m|kg|ml|m?bar|[kM]?Pa|psi|PSI|BTU|Btu|' +
    'kcal|Nm|[uµμ]F|[oO]hms?|[wW]atts?|[vV]olts?|litres?|hours?|lbs?)';
const YEAR = '(?:19|20)\\d\\d';
const AMOUNT = '[1-9]\\d{0,4}(?:\\.\\d{1,3})?';
const AMOUNTS = `${AMOUNT}(?:[-–/x]${AMOUNT}){0,2}`;
const SUPPLY = `${AMOUNTS}(?:${UNIT}|A|N|[pP][hH])`;

const NEVER_PARTS = [
    `${YEAR}(?:[-–/](?:${YEAR}|\\d\\d))?`,
    `${YEAR}[-./]\\d\\d?[-./]\\d\\d?|(?:\\d\\d?[-./]){1,2}${YEAR}`,
    // Sections, short ranges, decimals and "page 12/140".
    '\\d\\d?(?:[-–./]\\d\\d?)+|\\d+\\.\\d\\d?|\\d{1,3}/\\d{1,3}',
    `${AMOUNTS}${UNIT}|\\d{1,3}(?:\\.\\d+)?A|${SUPPLY}(?:[-/](?:${SUPPLY}|\\d\\d?))+|\\d{3}/[13]/[56]0`,
    // Ingress ratings and refrigerants.
    'IP[\\dX]\\d|R-?\\d{3,4}(?:[aAC]|yf|ze)|R-?(?:290|600|744)'
].map((pattern) => new RegExp(`^(?:${pattern})$`));

const BARE_AMOUNT = new RegExp(`^${AMOUNTS}$`);
const UNIT_AFTER = new RegExp(`^ ?(?:[°%Ω]|${UNIT}(?![\\p{L}\\p{N}-]))`, 'u');
const PART_LABEL_BEFORE = /\b(?:(?:part|order|article|art\.?) ?(?:no\.?|nr\.?|number|code|#)|p\/n):? ?$/i;
const OTHER_LABEL_BEFORE = /(?:\b(?:[pP]ages?|PAGE|pp?\.|[sS]eite|[pP]age \d+ of|EN|ISO|IEC|DIN|BS|UL)|[©£€$]) ?$/;

function couldBePart(text: string, { key, start, end }: PrintedNumber, page: number): boolean {
    const printed = text.slice(start, end);
    if (key.length > MAX_KEY_LENGTH || !(HAS_DIGIT.test(key) || CAPITALS_WITH_PUNCTUATION.test(printed))) return false;
    const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    if (PART_LABEL_BEFORE.test(before)) return true;
    if (key.length < MIN_KEY_LENGTH || printed === String(page) || OTHER_LABEL_BEFORE.test(before)) return false;
    if (BARE_AMOUNT.test(printed) && UNIT_AFTER.test(text.slice(end, end + CONTEXT_LENGTH))) return false;
    return !NEVER_PARTS.some((pattern) => pattern.test(printed.replace(' ', '')));
}

/** In page order, the longest first where several start together. Page numbers, dates and ratings are left out. */
export function printedNumbersIn(text: string, page: number): PrintedNumber[] {
    const tokens = Array.from(text.matchAll(TOKEN), ({ 0: printed, index }) => ({
        key: HAS_DIGIT_OR_CAPITAL.test(printed) ? searchKey(printed) : '',
        start: index,
        end: index + printed.length,
        isGroup: GROUP.test(printed)
    }));
    return tokens.flatMap(({ isGroup, ...first }, index) => {
        const readings: PrintedNumber[] = [first];
        let longest = first;
        for (const next of isGroup ? tokens.slice(index + 1, index + MAX_GROUPS) : []) {
            if (!next.isGroup || text.slice(longest.end, next.start) !== ' ') break;
            longest = { key: `${longest.key} ${next.key}`, start: first.start, end: next.end };
            readings.unshift(longest);
        }
        return readings.filter((reading) => reading.key !== '' && couldBePart(text, reading, page));
    });
}

/** What to mark on a page, given the keys of the manual's links. The results never overlap. */
export function linkedNumbersIn(text: string, page: number, keys: { has(key: string): boolean }): PrintedNumber[] {
    const linked: PrintedNumber[] = [];
    for (const number of printedNumbersIn(text, page)) {
        if (keys.has(number.key) && number.start >= (linked.at(-1)?.end ?? 0)) linked.push(number);
    }
    return linked;
}
