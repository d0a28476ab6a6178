import { sql } from 'kysely';

import type { Manual, ManualMention } from '../../../contract/manuals.contract';
import type { Db } from '../../database/schema';
import type { JsonText } from '../../work/jsonText';
import { partSummaryOf } from '../catalogue/partSummary';
import { jsonWithRevision } from './manuals.service';

const MAX_MENTIONS = 20;

export function linksOfManual(db: Db, id: string): Promise<JsonText> {
    return jsonWithRevision(
        db,
        id,
        'items',
        sql`(
            with catalogued as materialized (
                select * from manual_numbers n
                where n.manual_id = m.id and (
                    exists (select from parts where number_key = search_key(n.key))
                    or exists (select from part_replacements where old_key = search_key(n.key))
                )
            ), printed as (
                select n.key, array_agg(distinct page order by page) as pages
                from catalogued n, unnest(n.pages) page
                where not exists (select from rival_readings(n.manual_id, n.unless))
                group by n.key
            )
            select coalesce(json_agg(link order by link.key), '[]') from (
                select key, pages, json_agg(
                    json_build_object('part', ${partSummaryOf(sql.ref('meant.part_id'))}, 'replaces', meant.replaces)
                    order by meant.replaces nulls first, meant.part_id
                ) as parts
                from printed, parts_printed_as(m.id, key) meant
                group by key, pages
            ) link
        )`
    );
}

/** The manuals that print a part's number or one that it replaces, the newest first. */
export async function manualMentionsOf(db: Db, partId: string): Promise<ManualMention[]> {
    const { rows } = await sql<Manual & { printedOn: number[]; printedNumbers: string[] }>`
        select summary.*, printed_on, printed_numbers
        from mentions_of_part(${partId}) join manual_summaries summary on summary.id = manual_id
        order by manual_id desc limit ${MAX_MENTIONS}`.execute(db);
    return rows.map(({ printedOn, printedNumbers, ...manual }) => ({
        manual,
        pages: printedOn,
        printedNumber: printedNumbers[0] ?? '',
        printedNumbers
    }));
}
