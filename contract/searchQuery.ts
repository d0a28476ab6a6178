import { searchKey } from './searchKey';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const MIN_FRAGMENT_LENGTH = 4;

export const FILLER_WORDS = new Set(['and', 'for', 'of', 'the', 'with']);

const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const OTHER_ALPHABETS = ['абвгдежзиклмнопрстуфхцчшщъыьэюяіє', 'αβγδεζηθικλνξοπρστυφχψω'];
const DIGITS = '0123456789';

// Each group passes for its first character on a worn label. Cyrillic and Greek letters go by their capitals.
const LOOK_ALIKES = '0oоο 1ilіι 5sѕ 8bвβ aаα cс eеε hнη kкκ mм nν pрρ tтτ xхχ yуυ zζ'.split(' ');
const GROUP_BY_CHARACTER = new Map(LOOK_ALIKES.flatMap((group) => [...group].map((it) => [it, group] as const)));
const PASSES_FOR_ANOTHER = new RegExp(`[${LOOK_ALIKES.map((group) => group.slice(1)).join('')}]`, 'g');

export function isSearchable(query: string): boolean {
    return query.trim().length >= MIN_QUERY_LENGTH && searchKey(query) !== '';
}

/** A search key in which characters that pass for each other on a worn label are equal. */
export function lookAlikeKey(key: string): string {
    return key.replace(PASSES_FOR_ANOTHER, (letter) => lookAlikesOf(letter).charAt(0));
}

/** The character and all that pass for it. */
export function lookAlikesOf(character: string): string {
    return GROUP_BY_CHARACTER.get(character) ?? character;
}

/** Equal for a word and its plural in s. It need not be a word itself. */
export function stemOf(word: string): string {
    return /^[a-z]{3,}s$/.test(word) ? word.replace(/(ch|sh|ss|x)es$|([^s])s$/, '$1$2') : word;
}

/** What the word would be in the singular or plural. Forms that are not words match nothing, so they do no harm. */
export function pluralFormsOf(word: string): string[] {
    if (!/^[a-z]{3,}$/.test(word)) return [];
    const singulars = [/s$/, /es$/].map((ending) => word.replace(ending, ''));
    const irregular = [
        word.replace(/ies$/, 'y'),
        word.replace(/y$/, 'ies'),
        word.replace(/ves$/, 'f'),
        word.replace(/ves$/, 'fe'),
        word.replace(/fe?$/, 'ves'),
        word.replace(/feet$/, 'foot'),
        word.replace(/foot$/, 'feet')
    ];
    const forms = new Set([`${word}s`, `${word}es`, ...singulars, ...irregular]);
    return [...forms].filter((form) => form !== word && form.length >= 3);
}

function alphabetOf(text: string): string {
    return OTHER_ALPHABETS.find((letters) => [...text].some((letter) => letters.includes(letter))) ?? LATIN;
}

/**
 * Everything one slip away: a character missed, added, changed, or swapped with the next. `alphabetAt` gives the
 * characters that may belong at a place, or null if no slip can be there.
 */
export function slipsOf(text: string, alphabetAt: (at: number) => Iterable<string> | null): string[] {
    const slips = new Set<string>();
    for (let at = 0; at <= text.length; at++) {
        const alphabet = alphabetAt(at);
        if (alphabet === null) continue;
        const [before, after, rest] = [text.slice(0, at), text.slice(at), text.slice(at + 1)];
        slips.add(before + rest);
        slips.add(before + after.slice(1, 2) + after.slice(0, 1) + after.slice(2));
        for (const character of alphabet) slips.add(before + character + after).add(before + character + rest);
    }
    slips.delete(text);
    return [...slips];
}

/** What a mistyped word may have been. Short words are left alone: one slip turns them into too many others. */
export function typoFormsOf(word: string): string[] {
    const letters = alphabetOf(word);
    return /^\D{4,24}$/.test(word) ? slipsOf(word, () => letters) : [];
}

/** "icemaker", "oring", "4pole" and "r134a" as two words. Two letters alone are too often a word by chance. */
export function splitFormsOf(word: string): string[][] {
    const code = /^(\d+)([a-z]+)$/.exec(word) ?? /^([a-z]+)(\d+[a-z]?)$/.exec(word);
    if (code) return [code.slice(1)];
    if (!/^[a-z]{4,24}$/.test(word)) return [];
    return Array.from(word.slice(3), (_, at) => [word.slice(0, at + 1), word.slice(at + 1)]).filter(
        ([first, second]) => first?.length !== 2 && first !== second
    );
}

export const canSlip = (key: string): boolean => /^(?=.*\d).{5,20}$/.test(key);

/** The characters that a slip in this number may have hidden. */
export const charactersFor = (key: string): string[] => [...(alphabetOf(key) + DIGITS)];

/** What a part number with one wrong character may have been, as search keys. */
export function nearNumbersOf(key: string): string[] {
    const characters = charactersFor(key);
    return canSlip(key) ? slipsOf(key, () => characters) : [];
}
