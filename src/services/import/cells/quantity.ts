import uniqBy from 'lodash/uniqBy';

import { DECIMAL_MARKS, type DecimalMark } from '../import.types';
import { type CellContext, CellError, type CellType, quoted } from './column';

export const MAX_QUANTITY = 2 ** 31 - 1;
const MAX_QUANTITY_LENGTH = 60;
const EXPONENT = /^(\d)(?:[.,](\d+))?e([+-]\d+)$/i;
// Accounts packages write -2 as 2- or (2), and exports put an apostrophe before a sign to stop it being a formula.
const NEGATIVE = /^'?[-−–] ?(.+)$|^(.+)-$|^\((.+)\)$/;
const AT_LEAST = /^(?:>=?|≥) ?(.+)$|^(.+?) ?\+$/;
const UNIT = /(?<=[\d+)]) ?(pcs?|pieces?|ea|each|units?|stk)\.?$/i;

const NOTATIONS: Record<DecimalMark, RegExp> = {
    point: /^'?\+?(\d+|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/,
    comma: /^'?\+?(\d+|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/
};

/** The figure inside a sign or brackets, if the text has them. */
function inside(wrapping: RegExp, text: string): string | undefined {
    return wrapping.exec(text)?.slice(1).find(Boolean);
}

function readingsOf(figure: string, { decimal, tally }: CellContext): number[] {
    const [, lead, rest = '', power] = EXPONENT.exec(figure) ?? [];
    if (lead) {
        // 1.25E+04 may have been 12,468.
        if (rest.length < Number(power)) {
            throw new CellError(`${quoted(figure)} has lost digits. Format the column as a number and save again`);
        }
        tally?.('exponent');
        return [Number(`${lead}.${rest}e${power}`)];
    }
    return (decimal ? [decimal] : DECIMAL_MARKS).flatMap((mark) => {
        const [, whole, fraction = '0'] = NOTATIONS[mark].exec(figure) ?? [];
        return whole ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) : [];
    });
}

/** How many can be sold: none of an oversold part, and no part of one. */
function readNumber(value: number, { tally }: CellContext): number {
    if (value > MAX_QUANTITY) throw new CellError(`${value} is too large`);
    if (value < 0) tally?.('negative');
    else if (!Number.isInteger(value)) tally?.('fraction');
    return Math.max(0, Math.floor(value));
}

export const quantity: CellType = {
    sqlType: 'integer',
    readNumber,
    read(text, context) {
        if (/^\d+$/.test(text)) return readNumber(Number(text), context);
        const written = text.length > MAX_QUANTITY_LENGTH ? '' : text.normalize('NFKC').replace(UNIT, '');
        const [owed, least] = [inside(NEGATIVE, written), inside(AT_LEAST, written)];
        const [value, other] = uniqBy(readingsOf(owed ?? least ?? written, context), Math.floor);
        if (value === undefined) throw new CellError(`${quoted(text)} is not a number`);
        if (owed) return readNumber(-value, context);
        if (other !== undefined) {
            throw new CellError(
                `${quoted(text)} could be ${value} or ${other}. Say which with --decimal point or --decimal comma`
            );
        }
        if (least) context.tally?.('atLeast');
        return readNumber(value, context);
    }
};
