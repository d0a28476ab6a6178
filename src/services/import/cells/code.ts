import { type CellContext, CellError, type CellType, quoted } from './column';
import { isPlaceholder, readLabel } from './text';

const EXPONENT = /^\d([.,]\d+)?e\+\d+$/i;
const WHOLE_DECIMAL = /^[1-9]\d{4,}[.,]0$/;
const TIMESTAMP = /^\d{4}-\d\d-\d\d[ T]\d\d:\d\d:\d\d/;
// Shop exports put an apostrophe before digits to keep them text.
const TEXT_MARK = /^'(?=\d)/;

// Spreadsheets write "Mar-21", so MAR-21 is still a code. So are 40.00.091 and 10-12-14.
const MONTH = '(Jan|Feb|Mar|Mrz|Apr|Ma[yi]|Jun|Jul|Aug|Sept?|O[ck]t|Nov|De[cz])';
const DAY = '(0?[1-9]|[12]\\d|3[01])';
const MONTH_NUMBER = '(0?[1-9]|1[0-2])';
const YEAR = '(19|20)\\d\\d';
const DATE_FORMS = [
    `${DAY}(-|\\.? )${MONTH}([- ](\\d\\d|${YEAR}))?`,
    `${MONTH}[- ]\\d\\d`,
    `(${DAY}/${MONTH_NUMBER}|${MONTH_NUMBER}/${DAY})/(\\d\\d|${YEAR})`,
    `${DAY}(\\.${MONTH_NUMBER}\\.|-${MONTH_NUMBER}-)${YEAR}`,
    `${YEAR}[-/](0[1-9]|1[0-2])[-/](?=\\d\\d)${DAY}`
];
const SHOWN_DATE = new RegExp(`^(${DATE_FORMS.join('|')})( \\d\\d?:\\d\\d.*)?$`);

const GROUPED_DIGITS = /^[1-9]\d{0,2}(,\d{3})+$/;
// A comma before a last digit or two is a decimal one, as in SEAL-8,5.
const BETWEEN_CODES = /;| \/ |(?<!\d),|,(?!\d\d?[a-z]{0,2}($|[,;]))/gi;
const WHOLE_CODE = /^(?=.*\d).{6,}$/;

function damageTo(text: string, { isMarkedAsText }: CellContext): string | undefined {
    if (EXPONENT.test(text)) return 'an exponent';
    if (TIMESTAMP.test(text) || (!isMarkedAsText && SHOWN_DATE.test(text))) return 'a date';
    return !isMarkedAsText && WHOLE_DECIMAL.test(text) ? 'a decimal' : undefined;
}

/** Codes stay as written. One that a spreadsheet has taken for a number or a date has lost characters, so it is refused. */
export function readCode(text: string, maxLength: number, context: CellContext): string {
    const damage = damageTo(text, context);
    if (damage) {
        throw new CellError(
            `${quoted(text)} was turned into ${damage} by a spreadsheet. Format the column as text and enter it again`
        );
    }
    return readLabel(text.replace(TEXT_MARK, ''), maxLength);
}

export const code = (maxLength: number): CellType => ({
    sqlType: 'text',
    read: (text, context) => (isPlaceholder(text) ? undefined : readCode(text, maxLength, context))
});

/** The codes of a list as people type it: "OLD-1, OLD-2". */
export function splitCodes(text: string): string[] {
    const codes = text
        .replace(BETWEEN_CODES, '|')
        .split('|')
        .map((piece) => piece.trim());
    for (const piece of codes) {
        const words = piece.split(/\s+/);
        if (GROUPED_DIGITS.test(text) || (words.length > 1 && words.every((word) => WHOLE_CODE.test(word)))) {
            throw new CellError(`${quoted(text)} could be one number or several. Join it up, or put | between them`);
        }
    }
    return codes.filter((piece) => piece && !isPlaceholder(piece));
}
