import { searchKey, wordsOf } from './searchKey';
import { FILLER_WORDS, stemOf, typoFormsOf } from './searchQuery';

// What a plate adds to a maker's name.
const COMPANY_WORDS = 'ab ag bv co company corp corporation gmbh inc kg limited llc ltd mfg plc sa sas spa srl'.split(
    ' '
);
// One or two letters of a longer name are found by chance.
const MIN_NAMED_LENGTH = 2;

/** What was typed between spaces, as keys without a plural s. */
export function filterPiecesOf(filter: string): string[] {
    return filter.split(/\s+/).map(searchKey).filter(Boolean).map(stemOf);
}

/**
 * Whether one of the texts contains the filter, or each piece of the filter begins one of their words. Case, accents,
 * spaces and punctuation are ignored.
 */
export function matchesFilter(filter: string, texts: (string | null)[]): boolean {
    if (filter.trim() === '') return true;
    const key = searchKey(filter);
    if (key === '') return false;
    if (texts.some((text) => text !== null && searchKey(text).includes(key))) return true;
    const words = wordsOf(texts.join(' '));
    return filterPiecesOf(filter).every((piece) => words.some((word) => word.startsWith(piece)));
}

/** The words that tell one maker from another: "T and S Brass Inc" has t, s and brass. */
export function makerWordsOf(name: string): string[] {
    return wordsOf(name).filter(
        (word, place) => place === 0 || !(FILLER_WORDS.has(word) || COMPANY_WORDS.includes(word))
    );
}

/** A stretch of a text's search key. */
export interface KeySpan {
    start: number;
    end: number;
}

export interface MakerMention extends KeySpan {
    /** How many characters of the name are there. */
    length: number;
    isWhole: boolean;
}

/** Where words give most of a maker's name, from its beginning: "Vulcan" and "VULCANHART CORP" name Vulcan Hart. */
export function mentionOf(makerName: string, words: string[]): MakerMention | null {
    const own = makerWordsOf(makerName);
    const key = own.join('');
    const beginnings = own.map((_, place) => own.slice(0, place + 1).join(''));
    const mentions: MakerMention[] = [];
    let start = 0;
    words.forEach((first, place) => {
        let [said, end] = ['', start];
        for (let next = place; next < words.length && key.startsWith(said); next++) {
            const word = words[next] ?? '';
            end += word.length;
            if (next > place && FILLER_WORDS.has(word)) continue;
            said += word;
            const isWhole = said.startsWith(key) && ['', ...COMPANY_WORDS].includes(said.slice(key.length));
            if (isWhole || (beginnings.includes(said) && said.length >= MIN_NAMED_LENGTH)) {
                mentions.push({ start, end, length: Math.min(said.length, key.length), isWhole });
            }
        }
        start += first.length;
    });
    return mentions.sort((a, b) => b.length - a.length)[0] ?? null;
}

/**
 * The makers that a filter asks for, in their order: by a piece of the name or, failing that, as a plate names
 * them, or with one slip.
 */
export function filterMakers<Maker extends { name: string }>(makers: Maker[], filter: string): Maker[] {
    const telling = makerWordsOf(filter).join('');
    const containing = makers.filter(
        ({ name }) =>
            matchesFilter(filter, [name]) || (telling !== '' && makerWordsOf(name).join('').startsWith(telling))
    );
    if (containing.length > 0) return containing;
    const words = wordsOf(filter);
    const lengths = makers.map(({ name }) => mentionOf(name, words)?.length ?? 0);
    const longest = Math.max(1, ...lengths);
    const named = makers.filter(({ name }, place) => lengths[place] === longest || mentionOf(name, words)?.isWhole);
    if (named.length > 0) return named;
    const meant = new Set(typoFormsOf(telling));
    return makers.filter(({ name }) => {
        const own = makerWordsOf(name);
        return meant.has(own.join('')) || meant.has(own[0] ?? '');
    });
}
