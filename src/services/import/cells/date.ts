import { DateTime, Info } from 'luxon';

import { DATE_ORDERS, type DateOrder } from '../import.types';
import { CellError, type CellType, quoted } from './column';
import { isPlaceholder } from './text';

const MONTHS = Info.months('long', { locale: 'en' }).map((month) => month.toLowerCase());
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME_OF_DAY = /(T|,?\s+)\d{1,2}:\d\d.*$/;
const ORDINAL_ENDING = /(?<=\d)(st|nd|rd|th)\b/i;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const DAY_COUNT = /^\d{5}([.,]\d+)?$/;
// A system that cannot leave a date empty writes zeros, or the first or last day that it knows.
const NO_DATE = /^[0\-/.:\s]+$|\b(0001|1753|1899|1900|9999)\b|^(19000101|99991231)$|^(1970-01-01|0?1[/.]0?1[/.]1970)/;
const MAX_DATE_LENGTH = 60;

function monthNumber(text: string): number {
    return /^[a-z]{3,}$/i.test(text)
        ? MONTHS.findIndex((name) => name.startsWith(text.toLowerCase())) + 1
        : Number(text);
}

function isoDate(year: string, month: string, day: string): string | null {
    const parts = [Number(year.length === 2 ? `20${year}` : year), monthNumber(month), Number(day)] as const;
    return parts.every(Number.isInteger) && parts[0] >= 1900 && parts[0] <= 9999
        ? DateTime.utc(...parts).toISODate()
        : null;
}

/** Every date that the text could mean. */
function readingsOf(text: string, orders: readonly DateOrder[]): string[] {
    const day = text.replace(WEEKDAY, '').replace(TIME_OF_DAY, '').replace(ORDINAL_ENDING, '');
    const [first, second, third, extra] = day.replace(COMPACT, '$1-$2-$3').split(/[-/.,\s]+/);
    if (!first || !second || !third || extra) return [];

    const readAs = (order: DateOrder): string | null =>
        order === 'dmy' ? isoDate(third, second, first) : isoDate(third, first, second);
    // A month's name settles the order, whatever was asked for.
    const possible = /[a-z]/i.test(day) ? DATE_ORDERS : orders;
    const readings = /^\d{4}$/.test(first) ? [isoDate(first, second, third)] : possible.map(readAs);
    return [...new Set(readings.filter((reading) => reading !== null))];
}

export const date: CellType = {
    sqlType: 'date',
    read(text, { dates }) {
        if (isPlaceholder(text) || NO_DATE.test(text)) return undefined;
        if (DAY_COUNT.test(text)) {
            throw new CellError(`${text} is a spreadsheet's count of days. Format the column as a date and save again`);
        }
        const [value, other] = text.length > MAX_DATE_LENGTH ? [] : readingsOf(text, dates ? [dates] : DATE_ORDERS);
        if (!value) throw new CellError(`${quoted(text)} is not a date. Write it as YYYY-MM-DD`);
        if (other) {
            throw new CellError(
                `${quoted(text)} could be ${value} or ${other}. Say which with --dates dmy or --dates mdy`
            );
        }
        return value;
    }
};
