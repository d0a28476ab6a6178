import { sql } from 'kysely';

import type { Db } from '../../../database/schema';
import { refuseStaged, valuesByLine } from '../remarks';

const sharedInFile = sql`
    select unnest(array_agg(line)), format('stock_code %s is given to several parts: %s. Give each its own.',
        to_json(min(stock_code)), ${valuesByLine('part_number')})
    from staged where stock_code is not null group by fold_case(stock_code) having count(*) > 1`;

const keptByAnotherPart = sql`
    select s.line, format('stock_code %s belongs to the part %s. Take it from that part first.',
        to_json(s.stock_code), to_json(p.part_number))
    from staged s join parts p on fold_case(p.stock_code) = fold_case(s.stock_code) and p.stock_code is not null
    where not exists (select from staged where part_id = p.id)`;

/**
 * A stock code names one part. This refuses the rows that would share one. It then takes their old codes from the
 * parts whose code changes, so that two may swap, and lists those parts in the temporary table `recoded`.
 */
export async function freeStockCodes(db: Db): Promise<void> {
    await refuseStaged(db, sharedInFile);
    // A refused row's part keeps its code, which another row may have counted on.
    while (await refuseStaged(db, keptByAnotherPart));
    await sql`
        create temporary table recoded on commit drop as
        with freed as (
            update parts p set stock_code = null from staged s
            where p.id = s.part_id and p.stock_code <> coalesce(s.stock_code, '')
            returning p.id
        )
        table freed`.execute(db);
}
