import { type Expression, type RawBuilder, sql } from 'kysely';

import type { PartSummary } from '../../../contract/parts.contract';

/** A part nested in another row. Ids are cast because JSON would make numbers of them. */
export function partSummaryOf(partId: Expression<string | null>): RawBuilder<PartSummary | null> {
    return sql`(
        select to_json(summary) from (
            select ps.id::text, ps.part_number as "partNumber", ps.name, ps.category, ps.manufacturer,
                ps.thumbnail_url as "thumbnailUrl", ps.spin_set_id::text as "spinSetId", ps.active, ps.stock
            from part_summaries ps where ps.id = ${partId}
        ) summary
    )`;
}
