import { DECIMAL_MARKS, type DecimalMark } from '../import.types';
import { CellError, type CellType, quoted } from './column';

const MAX_QUANTITY = 2 ** 31 - 1;
const EXPONENT = /^(\d)[.,](\d+)e\+(\d+)$/i;

const NOTATIONS: Record<DecimalMark, RegExp> = {
    point: /^\+?(\d+|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/,
    comma: /^\+?(\d+|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/
};

function readingsOf(text: string, marks: readonly DecimalMark[]): number[] {
    if (/^\d+$/.test(text)) return [Number(text)];
    // An exponent is taken only if it hides no digits: 1.25E+04 may have been 12,468.
    const [, lead, rest = '', power] = EXPONENT.exec(text) ?? [];
    if (lead) return rest.length >= Number(power) ? [Number(`${lead}.${rest}e${power}`)] : [];
    const readings = marks.flatMap((mark) => {
        const [, whole, fraction = '0'] = NOTATIONS[mark].exec(text.normalize('NFKC')) ?? [];
        return whole ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) : [];
    });
    return [...new Set(readings)];
}

export const quantity: CellType = {
    sqlType: 'integer',
    read(text, { decimal }) {
        const [value = NaN, other] = readingsOf(text, decimal ? [decimal] : DECIMAL_MARKS);
        if (other !== undefined) {
            throw new CellError(
                `${quoted(text)} could be ${value} or ${other}. Say which with --decimal point or --decimal comma`
            );
        }
        if (!Number.isInteger(value)) throw new CellError(`${quoted(text)} is not a whole number of 0 or more`);
        if (value > MAX_QUANTITY) throw new CellError(`${quoted(text)} is too large`);
        return value;
    }
};
