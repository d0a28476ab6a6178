import { foldText, searchKey } from './searchKey';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const MIN_FRAGMENT_LENGTH = 4;

const MAX_WORDS = 10;
const FILLER_WORDS = new Set(['and', 'for', 'of', 'the', 'with']);
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const DIGITS = '0123456789';
const LOOK_ALIKES: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', b: '8' };

export function isSearchable(query: string): boolean {
    return query.trim().length >= MIN_QUERY_LENGTH && searchKey(query) !== '';
}

/** The database's `words_of` gives the same, joined by spaces. */
export function wordsOf(text: string): string[] {
    return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** The words that a result must have. "Gasket for Hobart" asks for two. */
export function queryWordsOf(query: string): string[] {
    const words = wordsOf(query);
    const telling = words.filter((word) => !FILLER_WORDS.has(word));
    return (telling.length > 0 ? telling : words).slice(0, MAX_WORDS);
}

/** A search key in which characters that pass for each other on a worn label are equal. Mirrors `look_alike_key`. */
export function lookAlikeKey(key: string): string {
    return key.replace(/[oilsb]/g, (letter) => LOOK_ALIKES[letter] ?? letter);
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

/** Everything one slip away: a character missed, added, changed, or swapped with the next. */
function slipsOf(text: string, alphabet: string): string[] {
    const slips = new Set<string>();
    for (let at = 0; at <= text.length; at++) {
        const [before, after] = [text.slice(0, at), text.slice(at)];
        slips.add(before + after.slice(1));
        slips.add(before + after.slice(1, 2) + after.slice(0, 1) + after.slice(2));
        for (const character of alphabet)
            slips.add(before + character + after).add(before + character + after.slice(1));
    }
    slips.delete(text);
    return [...slips];
}

/** What a mistyped word may have been. Short words are left alone: one slip turns them into too many others. */
export function typoFormsOf(word: string): string[] {
    return /^[a-z]{4,24}$/.test(word) ? slipsOf(word, LETTERS) : [];
}

/** "icemaker", "oring" and "230v" as two words. Two letters alone are too often a word by chance. */
function splitFormsOf(word: string): string[][] {
    const rating = /^(\d+)([a-z]{1,3})$/.exec(word);
    if (rating) return [rating.slice(1)];
    if (!/^[a-z]{4,24}$/.test(word)) return [];
    return Array.from(word.slice(3), (_, at) => [word.slice(0, at + 1), word.slice(at + 1)]).filter(
        ([first, second]) => first?.length !== 2 && first !== second
    );
}

/** How else a name may spell one word of a query: by one word or by two. */
export function spellingsOf(words: string[], place: number, withTypos: boolean): string[][] {
    const [before, word = '', after] = [words[place - 1], words[place], words[place + 1]];
    const joined = [...(before ? [before + word] : []), ...(after ? [word + after] : [])];
    const single = [...pluralFormsOf(word), ...joined].map((form) => [form]);
    return [...single, ...splitFormsOf(word), ...(withTypos ? typoFormsOf(word) : []).map((form) => [form])];
}

/** What a part number with one wrong character may have been, as search keys. */
export function nearNumbersOf(query: string): string[] {
    const key = searchKey(query);
    return /^(?=.*\d).{5,20}$/.test(key) ? slipsOf(key, LETTERS + DIGITS) : [];
}
