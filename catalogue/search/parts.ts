import { contentOf } from '../../contract/barcode';
import {
    type FoundParts,
    MAX_SEARCH_PAGES,
    type ModelPartMatches,
    SEARCH_PAGE_SIZE,
    type SearchRequest,
    type SearchResults
} from '../../contract/search.contract';
import { foldText, searchKey } from '../../contract/searchKey';
import { isSearchable } from '../../contract/searchQuery';
import { anyOf, type CatalogueDb, sql } from '../database';
import { listedModel, pinnedModel } from '../read/model';
import { type Hit, HitList } from './hitList';
import { addBarcodes, addExact, holdersOf } from './numberSteps';
import { withoutLabels } from './query';
import { addExactNumbers, type Question, rankParts, readQuestion } from './ranking';
import { resultsOf } from './results';

// One more than the pages hold shows whether another follows.
const hitsUpTo = (page: number): number => page * SEARCH_PAGE_SIZE + 1;

async function pageOf({ db, hits, filters }: HitList, page: number): Promise<SearchResults> {
    const shown = hits.slice((page - 1) * SEARCH_PAGE_SIZE, page * SEARCH_PAGE_SIZE);
    const hasMore = hits.length === hitsUpTo(page) && page < MAX_SEARCH_PAGES;
    return { ...(await resultsOf(db, shown, filters.modelId)), nextPage: hasMore ? page + 1 : null };
}

/** The exact matches that the filters leave out. */
async function hiddenFrom(list: HitList, question: Question): Promise<Hit[]> {
    if (!list.filters.manufacturerId && !list.filters.inStock) return [];
    const exact = new HitList(list.db, {}, SEARCH_PAGE_SIZE);
    await addExactNumbers(exact, question);
    await addBarcodes(exact, question.holders);
    if (exact.isEmpty) return [];
    const passing = await sql`
        select p.id from parts p where p.id in ${anyOf(exact.hits.map(({ id }) => id))} and ${list.passesFilters}`.ids(
        list.db
    );
    return exact.hits.filter(({ id }) => !passing.includes(id));
}

/** Answers `GET /search`. */
export async function findParts(
    db: CatalogueDb,
    { q, page = 1, ...filters }: Omit<SearchRequest, 'page'> & { page?: number }
): Promise<SearchResults> {
    const list = new HitList(db, filters, hitsUpTo(page));
    if (!isSearchable(q)) return pageOf(list, page);
    const question = await readQuestion(list, q.trim());
    const ignoredWords = await rankParts(list, question);
    const hidden = await hiddenFrom(list, question);
    return {
        ...(await pageOf(list, page)),
        ...(ignoredWords.length > 0 && { ignoredWords }),
        ...(hidden.length > 0 && { hiddenByFilters: (await resultsOf(db, hidden, filters.modelId)).items })
    };
}

/** Answers `GET /parts?barcode=`: parts with that barcode or, failing that, that number, old number or stock code. */
export async function findByCode(db: CatalogueDb, scanned: string, page = 1): Promise<FoundParts> {
    const list = new HitList(db, {}, hitsUpTo(page));
    const texts = [foldText(contentOf(scanned)), withoutLabels(contentOf(scanned))].filter(searchKey);
    const holders = await holdersOf(list, texts.map(searchKey), scanned);
    await addBarcodes(list, holders);
    for (const text of texts) if (list.isEmpty) await addExact(list, holders, searchKey(text), text);
    const { items, nextPage } = await pageOf(list, page);
    return { items, nextPage };
}

/**
 * Answers `GET /models/:id/search`. Text too short to search for matches every part. Null if the copy lacks the
 * model.
 */
export async function findInModel(db: CatalogueDb, modelId: string, q: string): Promise<ModelPartMatches | null> {
    const model = (await listedModel(db, modelId)) ?? (await pinnedModel(db, modelId));
    if (!model) return null;
    const partIds = model.fits.map(([id]) => id);
    if (!isSearchable(q)) return { partIds: partIds.map(String), correctedQuery: null };
    const list = new HitList(db, { partIds }, partIds.length);
    const ignoredWords = await rankParts(list, await readQuestion(list, q.trim()));
    const { correctedQuery } = await resultsOf(db, list.hits.slice(0, 1));
    return {
        partIds: list.hits.map(({ id }) => String(id)),
        correctedQuery,
        ...(ignoredWords.length > 0 && { ignoredWords })
    };
}
