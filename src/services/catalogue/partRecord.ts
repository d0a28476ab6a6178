import { sql } from 'kysely';

import { partSummaryOf } from './partSummary';

/** The supplied parts at the end of the chain. Where its end is not supplied, or it loops, the supplied ones along it. */
const replacedBy = sql`(
    select coalesce(json_agg(${partSummaryOf(sql`ranked.id`)} order by ranked.number_key), '[]')
    from (
        select later.id, later.number_key, rank() over (order by chain.is_current desc) as place
        from successors_of(p.number_key, p.manufacturer_id) chain join parts later on later.id = chain.part_id
        where later.active and later.id <> p.id
    ) ranked
    where ranked.place = 1
)`;

/** The contract's PartRecord, from `part_summaries ps` joined to `parts p`. */
export const partRecordColumns = sql`
    ps.*, p.manufacturer_id, p.description, p.barcodes, p.image_urls,
    array(
        select old_number from part_replacements
        where part_id = p.id and fold_case(old_number) <> fold_case(p.part_number)
        order by old_number collate natural_order
    ) as replaces,
    case when exists (select from part_replacements where old_key = p.number_key) then ${replacedBy} else '[]' end
        as replaced_by`;
