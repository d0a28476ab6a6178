import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';

import { MAX_MISS_LENGTH, type Miss } from '../../../contract/misses.contract';
import type { Db } from '../../database/schema';

export const MAX_KEPT_MISSES = 20_000;
const KEEP_DAYS = 180;

export async function countMisses(system: Db, misses: Miss[]): Promise<void> {
    if (misses.length === 0) return;
    const kinds = misses.map(({ kind }) => kind);
    const texts = misses.map(({ text }) => text.replace(/[\s\p{Cc}]+/gu, ' '));
    // Rows are locked in one order, so that two nodes cannot deadlock.
    await sql`
        insert into misses (kind, text, times)
        select kind, min(text), count(*)
        from unnest(${kinds}::text[], ${texts}::text[]) as sought (kind, whole), btrim(left(whole, ${MAX_MISS_LENGTH})) text
        where text <> '' group by kind, fold_case(text) order by kind, fold_case(text)
        on conflict (kind, fold_case(text)) do update set times = misses.times + excluded.times, last_seen = current_date
    `.execute(system);
}

/** Removes those not seen for a long time, and the rarest when there are too many. */
export async function trimMisses(system: Db): Promise<void> {
    await sql`delete from misses where last_seen < current_date - ${KEEP_DAYS}::integer`.execute(system);
    await sql`
        delete from misses where (kind, text) in (
            select kind, text from misses order by times desc, last_seen desc offset ${MAX_KEPT_MISSES}
        )`.execute(system);
}

/** Commonest first. Anyone may have typed the text, so none of it can become a spreadsheet's formula. */
export async function missesAsCsv(system: Db): Promise<string> {
    const rows = await system
        .selectFrom('misses')
        .selectAll()
        .orderBy('times', 'desc')
        .orderBy('lastSeen', 'desc')
        .orderBy('text')
        .execute();
    return stringify(
        rows.map(({ kind, text, times, firstSeen, lastSeen }) => [text, kind, times, firstSeen, lastSeen]),
        {
            header: true,
            columns: ['text', 'kind', 'count', 'first_seen', 'last_seen'],
            escape_formulas: true,
            // Some spreadsheets split at semicolons. They respect the quotes only because the text begins its line.
            quoted_match: ';'
        }
    );
}
