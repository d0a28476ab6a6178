import { type RawBuilder, sql } from 'kysely';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';

import type { Collection } from '../../../contract/common.contract';
import type { ParsedInputOf } from '../../../contract/endpoint';
import type { ManualPageHit, searchManualPages } from '../../../contract/manuals.contract';
import { excerptOf, type QueryWord, queryWordsOf, wholeNamePatternOf } from '../../../contract/manualSearch';
import type { Db } from '../../database/schema';
import { isListedAs, manualsWithIds, pageOf, rowsOfPage } from './manuals.service';

const MAX_COMPLETIONS = 16;
const LAST_CHARACTER = '\u{10FFFF}';

interface SoughtWord extends QueryWord {
    /** The indexed words that it stands for. */
    terms: string[];
}

async function withCompletions(db: Db, word: QueryWord): Promise<SoughtWord> {
    if (!word.isPrefix) return { ...word, terms: [word.term] };
    const end = word.term + LAST_CHARACTER;
    // Hops from each word to the next, without reading the rows of every manual between.
    const { rows } = await sql<{ term: string }>`
        with recursive completions as (
            select min(term) as term from manual_terms where term >= ${word.term} and term < ${end}
            union all
            select (select min(term) from manual_terms where term > previous.term and term < ${end})
            from completions previous where previous.term is not null
        )
        select term from completions where term is not null limit ${MAX_COMPLETIONS}`.execute(db);
    return { ...word, terms: rows.map(({ term }) => term) };
}

function manualsPrinting(terms: string[]): RawBuilder<unknown> {
    return sql`select distinct manual_id from manual_terms where term = any(${terms})`;
}

/** Manuals that print one of the words at least, and print or are named by each. */
function manualsWithAll(words: SoughtWord[]): RawBuilder<unknown> {
    const withEach = words.map(
        (word) => sql`(
            ${manualsPrinting(word.terms)}
            union select manual_id from manual_names where names ~ ${wholeNamePatternOf(word)}
        )`
    );
    const withAny = manualsPrinting(words.flatMap(({ terms }) => terms));
    return words.length > 1 ? sql.join([withAny, ...withEach], sql` intersect `) : withAny;
}

// A word that names the manual need not be on the page, so "Norvale E42" finds E42 in Norvale's manuals.
function pagesWithAll(words: SoughtWord[]): RawBuilder<unknown> {
    const sought = words.map(
        (word, index) => sql`(${sql.lit(index)}, ${word.terms}::text[], n.names ~ ${wholeNamePatternOf(word)})`
    );
    return sql`
        with sought (position, terms, is_name) as (values ${sql.join(sought)}),
        needed as (select * from sought where not is_name or (select bool_and(is_name) from sought))
        select page from needed
        join manual_terms t on t.term = any(needed.terms) and t.manual_id = m.id, unnest(t.pages) page
        group by page having count(distinct position) = (select count(*) from needed)
        order by page`;
}

/** The newest manuals come first, and each one's pages in order. */
export async function findInManuals(
    db: Db,
    { q, page, ...filter }: ParsedInputOf<typeof searchManualPages>['query']
): Promise<Collection<ManualPageHit>> {
    const words = await Promise.all(queryWordsOf(q).map((word) => withCompletions(db, word)));
    if (words.length === 0) return pageOf([], page);

    const { rows } = await sql<{ manualId: string; page: number; text: string }>`
        select hit.*, (select text from manual_pages p where p.manual_id = hit.manual_id and p.page = hit.page)
        from (
            select candidate.manual_id, found.page
            from (${manualsWithAll(words)} order by manual_id desc) candidate,
            lateral (
                select page from manuals m
                join manual_names n on n.manual_id = m.id, lateral (${pagesWithAll(words)}) pages
                where m.id = candidate.manual_id and ${isListedAs(filter)}
                offset 0 -- Keeps this a loop over manuals, which stops at a full page of results.
            ) found
            order by candidate.manual_id desc, found.page ${rowsOfPage(page)}
        ) hit`.execute(db);

    const { items, nextPage } = pageOf(rows, page);
    const manuals = keyBy(await manualsWithIds(db, uniq(items.map(({ manualId }) => manualId))), 'id');
    const hits = items.flatMap(({ manualId, page, text }) => {
        const manual = manuals[manualId];
        return manual ? [{ manual, page, ...excerptOf(text, words) }] : [];
    });
    return { items: hits, nextPage };
}
