import { z } from 'zod';

import { searchKey } from './searchKey';

const GTIN_LENGTH = 14;
const MAX_STORED_LENGTH = 200;
const GROUP_SEPARATOR = '\x1d';

// Eleven digits are a UPC-A whose leading zero a spreadsheet or a phone has dropped.
const GTIN_SHAPE = /^(\d{8}|\d{11,14})$/;
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const DIGITAL_LINK = /^https?:\/\/[^?#]*?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
const BRACKETED_GTIN = /\(0[12]\) ?(\d{14})/;
const SPREADSHEET_EXPONENT = /^\d+([.,]\d+E\+?|E\+)\d+$/i;

// GS1 elements whose length is fixed by their first two digits. Any other runs to the next separator.
const GS1_ELEMENT = new RegExp(
    `0[12](\\d{14})|00\\d{18}|1[1-9]\\d{6}|20\\d{2}|3[1-6]\\d{8}|41\\d{14}|\\d{2}[^${GROUP_SEPARATOR}]*|${GROUP_SEPARATOR}`,
    'gy'
);

export function checkDigitOf(digits: string): string {
    const sum = [...digits].reverse().reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3), 0);
    return String((10 - (sum % 10)) % 10);
}

function hasCheckDigit(digits: string): boolean {
    return digits.endsWith(checkDigitOf(digits.slice(0, -1)));
}

/** The form in which codes are compared: a GTIN has 14 digits. */
export function barcodeKey(code: string): string {
    const key = searchKey(code);
    return GTIN_SHAPE.test(key) ? key.padStart(GTIN_LENGTH, '0') : key;
}

/** What was printed in the code, without the name of its symbology that some scanners put first. */
export function contentOf(scanned: string): string {
    return scanned.trim().replace(SYMBOLOGY_PREFIX, '');
}

function gtinInElements(content: string): string | undefined {
    const walked = [...content.matchAll(GS1_ELEMENT)].find((element) => element[1])?.[1];
    // iOS may leave the separators out, which hides a GTIN that follows a batch or serial number.
    return walked ?? /^\d{2}.+01(\d{14})$/.exec(content)?.[1];
}

function embeddedGtin(content: string): string | null {
    const digits = DIGITAL_LINK.exec(content)?.[1] ?? BRACKETED_GTIN.exec(content)?.[1] ?? gtinInElements(content);
    return digits && hasCheckDigit(digits) ? digits.padStart(GTIN_LENGTH, '0') : null;
}

/** The 14-digit GTIN of an EAN, UPC-A, ITF-14, GS1 element string or Digital Link; null for any other code. */
export function gtinOf(scanned: string): string | null {
    const content = contentOf(scanned);
    const key = barcodeKey(content);
    return embeddedGtin(content) ?? (GTIN_SHAPE.test(key) && hasCheckDigit(key) ? key : null);
}

/** The GTIN that eight digits stand for when they are a UPC-E, which leaves a run of zeros out. */
function expandUpcE(code: string): string | null {
    if (!/^[01]\d{7}$/.test(code)) return null;
    const mode = Number(code[6]);
    const kept = mode <= 2 ? 3 : Math.min(mode, 5) + 1;
    const head = code.slice(0, kept) + (mode <= 2 ? mode : '');
    const tail = code.slice(kept, 6) + (mode >= 5 ? mode : '');
    const gtin = `00${head.padEnd(11 - tail.length, '0')}${tail}${code[7]}`;
    return hasCheckDigit(gtin) ? gtin : null;
}

function upcEFormsOf(gtin: string): string[] {
    const upc = gtin.slice(2);
    const bodies = [
        upc.slice(0, 3) + upc.slice(8, 11) + upc[3],
        `${upc.slice(0, 4)}${upc.slice(9, 11)}3`,
        `${upc.slice(0, 5)}${upc[10]}4`,
        upc.slice(0, 6) + upc[10]
    ];
    return bodies.map((body) => body + upc[11]).filter((code) => expandUpcE(code) === gtin);
}

/** Every `barcodeKey` under which the catalogue may hold what a scanner read. Eight digits may be an EAN-8 or a UPC-E. */
export function barcodeKeysOf(scanned: string): string[] {
    const content = contentOf(scanned);
    const gtins = [gtinOf(scanned), expandUpcE(searchKey(content))].filter((gtin) => gtin !== null);
    const keys = [content, ...gtins, ...gtins.flatMap(upcEFormsOf)].map(barcodeKey);
    return [...new Set(keys)].filter(Boolean);
}

/**
 * One barcode as the catalogue stores it: as written, or the GTIN when it is wrapped in a GS1 string or link.
 * A wrong check digit is let through, since makers print their own all-digit codes too.
 */
export const storedBarcode = z
    .string()
    .trim()
    .max(MAX_STORED_LENGTH, `A barcode has at most ${MAX_STORED_LENGTH} characters`)
    .refine((code) => searchKey(code) !== '', 'A barcode needs a letter or a digit')
    .refine(
        (code) => !SPREADSHEET_EXPONENT.test(code),
        'A spreadsheet turned this barcode into an exponent. Format the column as text and enter it again'
    )
    .transform((code) => (code.length > GTIN_LENGTH ? (embeddedGtin(contentOf(code)) ?? code) : code));
