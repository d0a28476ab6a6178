import { stripVTControlCharacters } from 'node:util';

import { searchKey } from '../../../../contract/searchKey';
import { type CellContext, CellError, type CellType, quoted } from './column';

const PLAIN = /^(?! *[=#])[ -~]*$/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]|(?![\t\n\r])\p{Cc}/gu;
const TEXT_FORMULA = /^="(.*)"$/;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|#{2,})$/;
const PLACEHOLDER = /^(-+|–|—|n\/?a|none|null|nan|\\N|tb[acd]|unknown)$/i;
const MAX_LIST_VALUES = 500;

/** A cell without the invisible characters and wrapping that spreadsheets and web pages add. */
export function tidy(cell: string): string {
    if (PLAIN.test(cell)) return cell.trim();
    const visible = stripVTControlCharacters(cell).replace(INVISIBLE, '').normalize();
    const text = visible.trim().replace(TEXT_FORMULA, '$1').trim();
    if (SPREADSHEET_ERROR.test(text)) throw new CellError(`holds the spreadsheet error ${text}`);
    return text;
}

export function isPlaceholder(text: string): boolean {
    return PLACEHOLDER.test(text);
}

function limited(text: string, maxLength: number): string {
    if (text.length > maxLength) throw new CellError(`is longer than ${maxLength} characters`);
    return text;
}

export function readLabel(text: string, maxLength: number): string {
    return limited(text.replace(/\s{2,}|[^\S ]/g, ' '), maxLength);
}

export const prose = (maxLength: number): CellType => ({
    sqlType: 'text',
    read: (text) => limited(text.replace(/\r\n?/g, '\n'), maxLength)
});

export const label = (maxLength: number): CellType => ({ sqlType: 'text', read: (text) => readLabel(text, maxLength) });

export const filePath: CellType = { sqlType: 'text', read: (text) => (isPlaceholder(text) ? undefined : text) };

export function listOf(readValue: (text: string, context: CellContext) => string | string[]): CellType {
    return {
        sqlType: 'text[]',
        read(text, context) {
            const given = text.split(/[|\r\n]/).map((value) => value.trim());
            const values = given.flatMap((value) => (value && !isPlaceholder(value) ? readValue(value, context) : []));
            if (values.length > MAX_LIST_VALUES) throw new CellError(`has more than ${MAX_LIST_VALUES} values`);
            return [...new Set(values)];
        }
    };
}

/** Takes each value by its own name or any of its other spellings, whatever the case and punctuation. */
export function oneOf(spellings: Record<string, string[]>): CellType {
    const values = new Map(
        Object.entries(spellings).flatMap(([value, others]) => [value, ...others].map((it) => [searchKey(it), value]))
    );
    return {
        sqlType: 'text',
        read(text) {
            const value = values.get(searchKey(text));
            if (!value) throw new CellError(`${quoted(text)} is not one of ${Object.keys(spellings).join(', ')}`);
            return value;
        }
    };
}

const yesOrNoWord = oneOf({
    yes: [
        'y',
        'true',
        't',
        '1',
        'active',
        'live',
        'current',
        'available',
        'enabled',
        'published',
        'on sale',
        'ja',
        'wahr'
    ],
    no: [
        ...['n', 'false', 'f', '0', 'inactive', 'discontinued', 'obsolete', 'withdrawn', 'end of life', 'eol'],
        ...['no longer available', 'no longer supplied', 'nla', 'disabled', 'archived', 'deleted', 'retired'],
        ...['draft', 'unpublished', 'nein', 'falsch']
    ]
});

export const yesOrNo: CellType = {
    sqlType: 'boolean',
    read(text, context) {
        // Access writes -1 for yes, and WooCommerce for a draft.
        if (/^'?-1$/.test(text)) throw new CellError('-1 could be yes or no. Write one of those');
        return yesOrNoWord.read(text, context) === 'yes';
    }
};
