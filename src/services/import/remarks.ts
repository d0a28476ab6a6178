import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { Remark } from './import.types';
import type { ImportRun } from './kinds/kind';

const REMARKS_PER_FETCH = 5000;
const MAX_LINES_NAMED = 6;

/**
 * The temporary table `remarks` gathers what can be said only once the whole file is staged. It also names the part of
 * each row that was refused earlier, with no reason, since that has been reported already.
 */
export async function createRemarks(db: Db): Promise<void> {
    await sql`create temporary table remarks (line integer, part_id bigint, reason text, is_refusal boolean default true)
        on commit drop`.execute(db);
}

/** Refuses the staged rows that `reasons` selects as (line, reason), and gives their number. */
export async function refuseStaged(db: Db, reasons: RawBuilder<unknown>): Promise<number> {
    const { numAffectedRows } = await sql`
        with reasons (line, reason) as materialized (${reasons}), refused as (
            delete from staged s using reasons r where s.line = r.line returning s.line, s.part_id, r.reason
        )
        insert into remarks (line, part_id, reason) table refused`.execute(db);
    return Number(numAffectedRows ?? 0);
}

/** SQL that lists a group's values with their lines: `12 on line 2, 0 on line 3`. */
export function valuesByLine(value: string): RawBuilder<string> {
    const each = `format('%s on line %s', to_json(left(${value}::text, 60)), line)`;
    const all = `array_agg(${each} order by line) filter (where ${value} is not null)`;
    const more = `case when count(${value}) > ${MAX_LINES_NAMED} then ' and more' end`;
    return sql.raw(`concat(array_to_string((${all})[:${MAX_LINES_NAMED}], ', '), ${more})`);
}

/** Reports them a page at a time, and gives the number of rows refused. */
export async function reportRemarks(db: Db, { options, refuse }: ImportRun): Promise<number> {
    await sql`declare unreported cursor for
        select line, reason, is_refusal from remarks where reason is not null order by line`.execute(db);
    const nextPage = sql<Remark & { isRefusal: boolean }>`fetch ${sql.lit(REMARKS_PER_FETCH)} unreported`;
    let refused = 0;
    for (;;) {
        const { rows } = await nextPage.execute(db);
        if (rows.length === 0) return refused;
        for (const { isRefusal, ...remark } of rows) {
            if (isRefusal) refuse([remark]);
            else options.onWarning?.(remark);
            refused += Number(isRefusal);
        }
    }
}
