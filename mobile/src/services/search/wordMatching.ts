import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { MATCH_KINDS, type MatchKind } from '../../../../contract/search.contract';
import { MIN_FRAGMENT_LENGTH, queryWordsOf, spellingsOf } from '../../../../contract/searchQuery';
import type { IndexedPart, PartIndex } from './partIndex';

export type Matcher = (entry: IndexedPart) => MatchKind | undefined;

export const RANKS = Object.fromEntries(MATCH_KINDS.map((kind, rank) => [kind, rank])) as Record<MatchKind, number>;

/** One word of a query. */
export interface Term {
    word: string;
    mayBeUnfinished: boolean;
    /** Other spellings that some part on the device has. */
    spellings: string[][];
}

export function mayBeNumber(key: string): boolean {
    return key.length >= MIN_FRAGMENT_LENGTH && /\d/.test(key);
}

export function termsOf({ byWord }: PartIndex, query: string, mistyped: string[] = []): Term[] {
    return queryWordsOf(query).map((word, place, words) => ({
        word,
        mayBeUnfinished: place === words.length - 1 && word.length > 1,
        spellings: spellingsOf(words, place, mistyped.includes(word)).filter((form) =>
            form.every((piece) => byWord.has(piece))
        )
    }));
}

function termMatcher({ word, mayBeUnfinished, spellings }: Term): Matcher {
    const whole = ` ${word} `;
    const begun = mayBeUnfinished ? ` ${word}` : whole;
    const respelled = spellings.map((form) => form.map((piece) => ` ${piece} `));
    const isFragment = mayBeNumber(word);
    return ({ key, nameWords, makerWords, modelWords }) => {
        if (nameWords.includes(begun)) return nameWords.includes(whole) ? 'name' : 'name_prefix';
        if (makerWords.includes(begun)) return 'maker';
        if (modelWords.includes(begun)) return 'model';
        if (isFragment && key.includes(word)) return 'fragment';
        const isIn = (text: string): boolean => respelled.some((form) => form.every((piece) => text.includes(piece)));
        return isIn(nameWords) || isIn(makerWords) ? 'spelling' : undefined;
    };
}

/** A part matches as loosely as its loosest word does. */
export function wordsMatcher(terms: Term[]): Matcher {
    const matchers = terms.map(termMatcher);
    return (entry) => {
        let loosest: MatchKind = 'name';
        for (const matcher of matchers) {
            const kind = matcher(entry);
            if (!kind) return undefined;
            if (RANKS[kind] > RANKS[loosest]) loosest = kind;
        }
        return loosest;
    };
}

function partsWith({ byWord, entries }: PartIndex, { word, mayBeUnfinished, spellings }: Term): IndexedPart[][] {
    const completions = mayBeUnfinished ? [...byWord.keys()].filter((known) => known.startsWith(word)) : [word];
    const byFragment = mayBeNumber(word) ? entries.filter(({ key }) => key.includes(word)) : [];
    return [
        byFragment,
        ...[...completions, ...spellings.flatMap((form) => form.slice(-1))].map((known) => byWord.get(known) ?? [])
    ];
}

/** The terms with their typos: those of the words that no part has or, when parts have them all, of every word. */
export function correctedTermsOf(index: PartIndex, query: string): Term[] {
    const terms = termsOf(index, query);
    const unknown = terms.filter((term) => partsWith(index, term).every((parts) => parts.length === 0));
    const mistyped = (unknown.length > 0 ? unknown : terms).map(({ word }) => word);
    return termsOf(index, query, mistyped);
}

/** The parts that have the rarest term, which are the only ones worth matching. */
export function candidatesFor(index: PartIndex, terms: Term[]): IndexedPart[] {
    const listsOfTerms = terms.map((term) => partsWith(index, term));
    return [...new Set(minBy(listsOfTerms, (lists) => sumBy(lists, 'length'))?.flat())];
}
