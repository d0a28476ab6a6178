import { sql } from 'kysely';

import { barcodeKeysOf, contentOf } from '../../../contract/barcode';
import {
    type FoundPart,
    type FoundParts,
    MAX_SEARCH_PAGES,
    SEARCH_PAGE_SIZE,
    type SearchRequest,
    type SearchResults
} from '../../../contract/search.contract';
import { searchKey } from '../../../contract/searchKey';
import { isSearchable, nearNumbersOf, queryWordsOf, spellingsOf } from '../../../contract/searchQuery';
import { withSpellings } from '../../../contract/searchSpelling';
import type { Db } from '../../database/schema';

interface Attempt {
    items: FoundPart[];
    /** On this page and those before it. */
    listed: number;
    unknownWords: string[];
}

/** What to try for a query that found nothing as it was typed. */
interface Guesses {
    mistypedWords: string[];
    nearNumbers: string[];
}

const NO_GUESSES: Guesses = { mistypedWords: [], nearNumbers: [] };
// One more than a page shows whether another follows, with nothing counted.
const FETCHED = SEARCH_PAGE_SIZE + 1;

function skippedBefore(page: number): number {
    return (page - 1) * SEARCH_PAGE_SIZE;
}

function pageOf(items: FoundPart[], page: number): FoundParts {
    const hasMore = items.length > SEARCH_PAGE_SIZE && page < MAX_SEARCH_PAGES;
    return { items: items.slice(0, SEARCH_PAGE_SIZE), nextPage: hasMore ? page + 1 : null };
}

async function attempt(db: Db, request: SearchRequest, { mistypedWords, nearNumbers }: Guesses): Promise<Attempt> {
    const { q, page, manufacturerId = null, inStock = false } = request;
    const words = queryWordsOf(q);
    const spellings = words.map((word, place) =>
        spellingsOf(words, place, mistypedWords.includes(word))
            .map((form) => form.join('&'))
            .join(' ')
    );
    const results = sql<Attempt>`search_parts(
        ${q}, ${barcodeKeysOf(q)}, ${words}, ${spellings}, ${nearNumbers},
        ${manufacturerId}, ${inStock}, ${skippedBefore(page)}, ${FETCHED}
    )`;
    return db.selectFrom(results.as('results')).selectAll().executeTakeFirstOrThrow();
}

async function bestAttempt(db: Db, request: SearchRequest): Promise<Attempt> {
    const asTyped = await attempt(db, request, NO_GUESSES);
    if (asTyped.listed > 0) return asTyped;
    const mistypedWords = asTyped.unknownWords.length > 0 ? asTyped.unknownWords : queryWordsOf(request.q);
    return attempt(db, request, { mistypedWords, nearNumbers: nearNumbersOf(request.q) });
}

export async function searchCatalogue(db: Db, request: SearchRequest): Promise<SearchResults> {
    const items = isSearchable(request.q) ? (await bestAttempt(db, request)).items : [];
    return withSpellings(pageOf(items, request.page), request.q);
}

export async function lookUpCode(db: Db, scanned: string, page: number): Promise<FoundParts> {
    if (!searchKey(contentOf(scanned))) return pageOf([], page);
    const found = sql<FoundPart[]>`find_parts_by_code(
        ${contentOf(scanned)}, ${barcodeKeysOf(scanned)}, ${skippedBefore(page)}, ${FETCHED}
    )`;
    const { items } = await db.selectNoFrom(found.as('items')).executeTakeFirstOrThrow();
    return pageOf(items, page);
}
