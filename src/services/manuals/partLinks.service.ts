import { sql } from 'kysely';

import type { ResponseOf } from '../../../contract/endpoint';
import type { getManualLinks, Manual, ManualMention } from '../../../contract/manuals.contract';
import type { Db } from '../../database/schema';
import { partSummaryOf } from '../catalogue/partSummary';
import { withRevision } from './manuals.service';

const MAX_MENTIONS = 20;

export function linksOfManual(db: Db, id: string): Promise<ResponseOf<typeof getManualLinks>> {
    return withRevision(
        db,
        id,
        sql`(
            select coalesce(json_agg(link order by link.key), '[]') from (
                select n.key, n.pages, json_agg(
                    json_build_object('part', ${partSummaryOf(sql.ref('meant.part_id'))}, 'replaces', meant.replaces)
                    order by meant.replaces nulls first, meant.part_id
                ) as parts
                from manual_numbers n, parts_printed_as(n.manual_id, n.key) meant
                where n.manual_id = m.id and (
                    exists (select from parts where number_key = replace(n.key, ' ', ''))
                    or exists (select from part_replacements where old_key = replace(n.key, ' ', ''))
                )
                group by n.key, n.pages
            ) link
        ) as items`
    );
}

/** The manuals that print a part's number or one that it replaces, the newest first. */
export async function manualMentionsOf(db: Db, partId: string): Promise<ManualMention[]> {
    const { rows } = await sql<Manual & { printedOn: number[]; printedNumber: string }>`
        with recursive known_as as (
            select part_number as number, number_key as key, manufacturer_id from parts where id = ${partId}
            union
            select r.old_number, r.old_key, p.manufacturer_id
            from known_as later
            join parts p on p.number_key = later.key and p.manufacturer_id = later.manufacturer_id
            join part_replacements r on r.part_id = p.id
        ), printed as (
            select n.manual_id, n.pages, known_as.number
            from known_as
            join manual_numbers n on n.key = any(array[known_as.key, grouped_key(known_as.number)])
            where exists (select from parts_printed_as(n.manual_id, n.key) where part_id = ${partId})
        ), mentions as (
            select manual_id, array_agg(distinct page order by page) as printed_on,
                (array_agg(number order by page))[1] as printed_number
            from printed, unnest(pages) page
            group by manual_id
        )
        select summary.*, printed_on, printed_number
        from mentions join manual_summaries summary on summary.id = manual_id
        order by manual_id desc limit ${MAX_MENTIONS}`.execute(db);
    return rows.map(({ printedOn, printedNumber, ...manual }) => ({ manual, pages: printedOn, printedNumber }));
}
