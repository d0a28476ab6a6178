import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { barcodeKeysOf, contentOf } from '../../../../contract/barcode';
import {
    type FoundPart,
    type MatchKind,
    type SearchRequest,
    type SearchResults
} from '../../../../contract/search.contract';
import { searchKey } from '../../../../contract/searchKey';
import {
    isSearchable,
    lookAlikeKey,
    MIN_FRAGMENT_LENGTH,
    nearNumbersOf,
    queryWordsOf
} from '../../../../contract/searchQuery';
import { withSpellings } from '../../../../contract/searchSpelling';
import { type IndexedPart, type PartIndex, successorsOf } from './partIndex';
import {
    candidatesFor,
    correctedTermsOf,
    type Matcher,
    mayBeNumber,
    RANKS,
    type Term,
    termsOf,
    wordsMatcher
} from './wordMatching';

interface Hit {
    entry: IndexedPart;
    kind: MatchKind;
    detail?: string;
}

export const MAX_OFFLINE_RESULTS = 200;

const withdrawnLast = [({ part }: IndexedPart) => !part.active, ({ part }: IndexedPart) => Number(part.id)];

function exactNumberHits(index: PartIndex, typed: string): Hit[] {
    const key = searchKey(typed);
    const isLoose = ({ part }: IndexedPart): boolean => part.partNumber.toLowerCase() !== typed.toLowerCase();
    const detail = index.byOldNumber.get(key)?.[0]?.oldNumber;
    return [
        ...sortBy(index.byNumber.get(key), isLoose, ...withdrawnLast).map((entry): Hit => ({ entry, kind: 'number' })),
        ...successorsOf(index, key).map((entry): Hit => ({ entry, kind: 'old_number', detail }))
    ];
}

function barcodeHits(index: PartIndex, scanned: string): Hit[] {
    const entries = barcodeKeysOf(scanned).flatMap((key) => index.byBarcode.get(key) ?? []);
    return sortBy(entries, withdrawnLast).map((entry) => ({ entry, kind: 'barcode' }));
}

function numberMatcher(query: string): Matcher {
    const key = searchKey(query);
    const shape = lookAlikeKey(key);
    const hasDigit = /\d/.test(key);
    return (entry) => {
        if (key.length < 2 || !entry.shape.includes(shape)) return undefined;
        if (entry.key.startsWith(key)) return 'number_prefix';
        if (key.length < MIN_FRAGMENT_LENGTH) return undefined;
        if (entry.key.includes(key)) return 'fragment';
        return hasDigit || entry.key.length === key.length ? 'look_alike' : undefined;
    };
}

function hitsAmong(entries: IndexedPart[], matcher: Matcher): Hit[] {
    const hits: Hit[] = [];
    for (const entry of entries) {
        const kind = matcher(entry);
        if (kind && entry.part.active) hits.push({ entry, kind });
    }
    return hits;
}

function wordHits(index: PartIndex, terms: Term[]): Hit[] {
    return hitsAmong(candidatesFor(index, terms), wordsMatcher(terms)).sort(
        (a, b) => a.entry.nameWords.length - b.entry.nameWords.length
    );
}

/** A number among other words, as in "hobart 00-917676". */
function describedNumberHits(index: PartIndex, query: string): Hit[] {
    const words = queryWordsOf(query);
    const runs = words.flatMap((_, start) => range(start + 1, words.length + 1).map((end) => ({ start, end })));
    return runs.flatMap(({ start, end }) => {
        const key = words.slice(start, end).join('');
        const rest = [...words.slice(0, start), ...words.slice(end)].join(' ');
        if (!rest || !mayBeNumber(key)) return [];
        const matcher = wordsMatcher(termsOf(index, rest));
        return exactNumberHits(index, key).filter(({ entry }) => matcher(entry));
    });
}

function hitsAsTyped(index: PartIndex, query: string): Hit[] {
    const byNumber = hitsAmong(index.entries, numberMatcher(query)).sort((a, b) =>
        a.entry.key < b.entry.key ? -1 : 1
    );
    const byWords = wordHits(index, termsOf(index, query));
    const whole = exactNumberHits(index, query);
    const exact = whole.length > 0 ? whole : describedNumberHits(index, query);
    return [...exact, ...byNumber, ...barcodeHits(index, query), ...byWords];
}

function guessedHits(index: PartIndex, query: string): Hit[] {
    const nearNumbers = nearNumbersOf(query)
        .flatMap((key) => index.byNumber.get(key) ?? [])
        .filter(({ part }) => part.active)
        .map((entry): Hit => ({ entry, kind: 'near_number' }));
    return [...wordHits(index, correctedTermsOf(index, query)), ...nearNumbers];
}

function modelNamedIn(query: string, { part }: IndexedPart): string | undefined {
    const words = queryWordsOf(query);
    return sortBy(part.modelNames, (name) => -words.filter((word) => searchKey(name).includes(word)).length)[0];
}

function foundParts(index: PartIndex, hits: Hit[], query: string, limit: number): FoundPart[] {
    const ranked = hits.sort((a, b) => RANKS[a.kind] - RANKS[b.kind]);
    return uniqBy(ranked, 'entry')
        .slice(0, limit)
        .map(({ entry, kind, detail }) => ({
            ...entry.part,
            match: { kind, detail: (kind === 'model' ? modelNamedIn(query, entry) : detail) ?? null },
            replacedBy: entry.part.active
                ? []
                : successorsOf(index, entry.key, entry.part.manufacturer.id).map(({ part }) => part)
        }));
}

/** The server's search, over the parts on the device. The best matches come all at once. */
export function searchOffline(index: PartIndex, request: Omit<SearchRequest, 'page'>): SearchResults {
    const { manufacturerId, inStock } = request;
    const query = request.q.trim();
    const isWanted = ({ entry: { part } }: Hit): boolean =>
        (!manufacturerId || part.manufacturer.id === manufacturerId) && (!inStock || part.stock.quantity > 0);
    if (!isSearchable(query)) return { items: [], nextPage: null, correctedQuery: null };

    const asTyped = hitsAsTyped(index, query).filter(isWanted);
    const hits = asTyped.length > 0 ? asTyped : guessedHits(index, query).filter(isWanted);
    const items = foundParts(index, hits, query, MAX_OFFLINE_RESULTS);
    return withSpellings({ items, nextPage: null }, query);
}

export function lookUpCodeOffline(index: PartIndex, scanned: string): FoundPart[] {
    const content = contentOf(scanned);
    if (!searchKey(content)) return [];
    const byBarcode = barcodeHits(index, scanned);
    return foundParts(index, byBarcode.length > 0 ? byBarcode : exactNumberHits(index, content), content, Infinity);
}
