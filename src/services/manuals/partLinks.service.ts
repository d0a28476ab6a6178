import { sql } from 'kysely';

import type { Manual, ManualMention } from '../../../contract/manuals.contract';
import type { Db } from '../../database/schema';
import type { JsonText } from '../../work/jsonText';
import { partSummaryOf } from '../catalogue/partSummary';
import { jsonWithRevision } from './manuals.service';

const MAX_MENTIONS = 20;

/** Over `manual_numbers n`: the catalogue has no better reading of the same print. */
const IS_BEST_READING = sql`not exists (select from unnest(n.unless) rival, parts_printed_as(n.manual_id, rival))`;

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
                where ${IS_BEST_READING}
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
            join manual_numbers n on n.key = any(array[replace(grouped_key(number), ' ', ''), grouped_key(number)])
            where exists (select from parts_printed_as(n.manual_id, n.key) where part_id = ${partId})
                and ${IS_BEST_READING}
        ), places as (
            select distinct on (manual_id, page) manual_id, page, number
            from printed, unnest(pages) page
            order by manual_id, page, number <> (select part_number from parts where id = ${partId}), number
        ), mentions as (
            select manual_id, array_agg(page order by page) as printed_on, array_agg(number order by page) as printed_numbers
            from places group by manual_id
        )
        select summary.*, printed_on, printed_numbers
        from mentions join manual_summaries summary on summary.id = manual_id
        order by manual_id desc limit ${MAX_MENTIONS}`.execute(db);
    return rows.map(({ printedOn, printedNumbers, ...manual }) => ({
        manual,
        pages: printedOn,
        printedNumber: printedNumbers[0] ?? '',
        printedNumbers
    }));
}
