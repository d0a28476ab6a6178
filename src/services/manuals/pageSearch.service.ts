import { type RawBuilder, sql } from 'kysely';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';

import type { Collection } from '../../../contract/common.contract';
import type { ParsedInputOf } from '../../../contract/endpoint';
import {
    isFaultWord,
    type SoughtWord,
    soughtWordsOf,
    wholeNamePatternOf,
    wordsNeededIn
} from '../../../contract/manualQuery';
import { type ManualPageHit, MANUALS_PER_PAGE, type searchManualPages } from '../../../contract/manuals.contract';
import { byRank, excerptOf, SAME_LINE_SCORE, type ScoredPage, scorePages } from '../../../contract/manualSearch';
import type { IndexEntry } from '../../../contract/wordIndex';
import type { Db } from '../../database/schema';
import { isListedAs, type ManualFilter, manualsWithIds, pageOf } from './manuals.service';

const FIRST_BATCH_MANUALS = 12;
const MAX_BATCH_MANUALS = 200;
const LAST_CHARACTER = '\u{10FFFF}';

type FoundPage = ScoredPage & { words: SoughtWord[] };

/** Over `manual_terms`. */
function isTermOf({ terms, isPrefix }: SoughtWord): RawBuilder<unknown> {
    const ranges = terms.map((term) => sql`term between ${term} and ${term + LAST_CHARACTER}`);
    return isPrefix ? sql.join(ranges, sql` or `) : sql`term = any(${terms})`;
}

/** The manuals that may have every word, each as the best page that it could possibly hold, the best first. */
async function candidatesFor(db: Db, words: SoughtWord[]): Promise<ScoredPage[]> {
    const printing = words.map(
        (word, position) => sql`
            select manual_id, ${sql.lit(position)} as position, max(best) as best
            from manual_terms where ${isTermOf(word)} group by manual_id`
    );
    const printsOrIsNamedBy = words.map((word, position) =>
        isFaultWord(word) || words.length === 1
            ? sql`true`
            : sql`(bool_or(position = ${sql.lit(position)})
                or manual_id in (select manual_id from manual_names where names ~ ${wholeNamePatternOf(word)}))`
    );
    const { rows } = await sql<ScoredPage>`
        select manual_id, 0 as page, sum(best)::integer + ${sql.lit(words.length > 1 ? SAME_LINE_SCORE : 0)} as score
        from (${sql.join(printing, sql` union all `)}) printing
        group by manual_id having ${sql.join(printsOrIsNamedBy, sql` and `)}`.execute(db);
    return rows.sort(byRank);
}

async function pagesIn(db: Db, manualIds: string[], words: SoughtWord[], filter: ManualFilter): Promise<FoundPage[]> {
    const entries = words.map(
        (word) =>
            sql`select term, pages, weights, lines from manual_terms where manual_id = m.id and (${isTermOf(word)})`
    );
    const { rows } = await sql<{ id: string; names: string; entries: IndexEntry[] | null }>`
        select m.id, n.names, (select json_agg(entry) from (${sql.join(entries, sql` union all `)}) entry) as entries
        from manuals m join manual_names n on n.manual_id = m.id
        where m.id = any(${manualIds}) and ${isListedAs(filter)}`.execute(db);
    return rows.flatMap(({ id, names, entries }) => {
        const needed = wordsNeededIn(names, words);
        return scorePages(id, needed, entries ?? []).map((page) => ({ ...page, words: needed }));
    });
}

/** Reads the likeliest manuals first, and stops once no other could have a page among the best `count`. */
async function bestPages(db: Db, words: SoughtWord[], filter: ManualFilter, count: number): Promise<FoundPage[]> {
    const unread = await candidatesFor(db, words);
    let best: FoundPage[] = [];
    for (let size = FIRST_BATCH_MANUALS; ; size = Math.min(size * 3, MAX_BATCH_MANUALS)) {
        const [next, last] = [unread[0], best[count - 1]];
        if (!next || (last && byRank(last, next) < 0)) return best;
        const manualIds = unread.splice(0, size).map(({ manualId }) => manualId);
        best = [...best, ...(await pagesIn(db, manualIds, words, filter))].sort(byRank).slice(0, count);
    }
}

async function hitsOf(db: Db, found: FoundPage[]): Promise<ManualPageHit[]> {
    if (found.length === 0) return [];
    const manualIds = found.map(({ manualId }) => manualId);
    const manuals = keyBy(await manualsWithIds(db, uniq(manualIds)), 'id');
    const { rows } = await sql<{ text: string | null }>`
        select (select text from manual_pages p where p.manual_id = hit.manual_id and p.page = hit.page)
        from unnest(${manualIds}::bigint[], ${found.map(({ page }) => page)}::integer[])
            with ordinality hit(manual_id, page, position)
        order by position`.execute(db);
    return found.flatMap(({ manualId, page, words }, index) => {
        const [manual, text] = [manuals[manualId], rows[index]?.text];
        return manual && text ? [{ manual, page, ...excerptOf(text, words) }] : [];
    });
}

export async function findInManuals(
    db: Db,
    { q, page, ...filter }: ParsedInputOf<typeof searchManualPages>['query']
): Promise<Collection<ManualPageHit>> {
    const words = soughtWordsOf(q);
    const best = words.length > 0 ? await bestPages(db, words, filter, page * MANUALS_PER_PAGE + 1) : [];
    const { items, nextPage } = pageOf(best.slice((page - 1) * MANUALS_PER_PAGE), page);
    return { items: await hitsOf(db, items), nextPage };
}
