// Characters that Unicode does not decompose into a plain one and an accent. People type "u" for the micro sign.
const SPELLED_OUT: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ł: 'l',
    ı: 'i',
    μ: 'u',
    ς: 'σ',
    '⁄': '/'
};
const SPELLED_OUT_CHARACTER = new RegExp(`[${Object.keys(SPELLED_OUT).join('')}]`, 'g');
const BEYOND_ASCII = /[\u0080-\uffff]/;
const FRACTION_SIGN = /[\u00bc-\u00be\u2150-\u215e]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
// Accents, Hebrew and Arabic vowel marks, the soft hyphen and characters of no width.
const UNREAD_MARK = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** The letters and digits of folded text, for a character class. Ranges, because \p{L} is slow on phones. */
export const WORD_CHARACTERS =
    'a-z0-9\\u00df-\\u00f6\\u00f8-\\u02af\\u0370-\\u0588\\u05d0-\\u05f2\\u0620-\\u0669\\u066e-\\u06d3' +
    '\\u06d5-\\u0963\\u0966-\\u1fff\\u2c00-\\u2dff\\ua500-\\ud7ff';

// Chinese and Japanese have no spaces, so each of their characters is a word.
const IDEOGRAPH = '[\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff]|[\\ud840-\\ud8bf][\\udc00-\\udfff]';

/** The source of a pattern for one word of folded text. */
export const WORD_PATTERN = `[${WORD_CHARACTERS}]+|${IDEOGRAPH}`;
const WORD = new RegExp(WORD_PATTERN, 'g');

/** Lower case without accents, in any alphabet. Each character folds alike wherever it stands. */
export function foldText(text: string): string {
    if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
    // Without the space, 1½ would become 11/2.
    return text
        .replace(FRACTION_SIGN, ' $&')
        .normalize('NFKD')
        .toLowerCase()
        .replace(UNREAD_MARK, '')
        .replace(DASH, '-')
        .replace(SPELLED_OUT_CHARACTER, (character) => SPELLED_OUT[character] ?? character);
}

/** The runs of letters and digits, folded. */
export function wordsOf(text: string): string[] {
    return foldText(text).match(WORD) ?? [];
}

/** What is left of a number or name without case, accents, spaces or punctuation. */
export function searchKey(text: string): string {
    return wordsOf(text).join('');
}

/** Text whose plain order is the natural one: "SCC 61" before "SCC 101". Each number goes behind its length. */
export function sortKey(text: string): string {
    return foldText(text).replace(
        /0*(\d+)/g,
        (_, digits: string) => `0${String.fromCharCode(48 + digits.length)}${digits}`
    );
}
