import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { Columns } from './cells/column';
import { PART_NAMING_COLUMNS } from './namedParts';
import { valuesByLine } from './remarks';

export interface RepeatsPlan {
    columns: Columns;
    /** The columns that make a row unique, ignoring case. */
    identity: string[];
    /** Repeated rows that disagree on this column are refused together, with this advice. */
    mustAgree?: { column: string; advice: string };
}

/** Selects (identity, last_line, reason) for each group of repeats that gives the column several values. */
function disagreementsOn(column: string, advice: string): RawBuilder<unknown> {
    const value = sql.ref(column);
    return sql`
        select identity, max(line) filter (where ${value} is not null) as last_line,
            format('Repeated rows disagree on %s: %s. %s', ${column}::text, ${valuesByLine(column)}, ${advice}::text) as reason
        from repeats group by identity having count(distinct ${value}) > 1`;
}

/**
 * Leaves one staged row for each identity: its first spelling, the last value given for each column, and all of each
 * list. Any value that is lost is reported. Gives the number of rows merged into others.
 */
export async function mergeRepeats(db: Db, plan: RepeatsPlan, given: Set<string>): Promise<number> {
    const { columns, identity, mustAgree } = plan;
    const keyParts = identity.flatMap((name) => {
        if (!(name in columns)) return name;
        return given.has(name) ? `fold_case(coalesce(${name}, ''))` : [];
    });
    const key = sql.raw(keyParts.join());
    await sql`analyze staged`.execute(db);
    await sql`create temporary table repeats (like staged, identity bigint) on commit drop`.execute(db);
    const { numAffectedRows: repeated } = await sql`
        with repeated as (
            delete from staged where (${key}) in (select ${key} from staged group by ${key} having count(*) > 1)
            returning *
        )
        insert into repeats select *, dense_rank() over (order by ${key}) from repeated`.execute(db);
    if (!repeated) return 0;

    await sql`analyze repeats`.execute(db);
    if (mustAgree) {
        await sql`
            with refused as (
                delete from repeats r using (${disagreementsOn(mustAgree.column, mustAgree.advice)}) d
                where r.identity = d.identity returning line, part_id, reason
            )
            insert into remarks (line, part_id, reason) table refused`.execute(db);
    }
    for (const name of given) {
        if (identity.includes(name) || name === mustAgree?.column || columns[name]?.sqlType === 'text[]') continue;
        // Rows may name one part in different ways.
        if (identity.includes('part_id') && PART_NAMING_COLUMNS.includes(name)) continue;
        await sql`
            insert into remarks (line, reason, is_refusal)
            select last_line, reason, false from (${disagreementsOn(name, 'The last was taken.')}) d`.execute(db);
    }
    const merged = Object.entries(columns).map(([name, { sqlType }]) => {
        if (sqlType === 'text[]') return `list_union(${name} order by line)`;
        return `last_given(${name} order by line ${identity.includes(name) ? 'desc' : 'asc'})`;
    });
    const { rows } = await sql<{ count: number }>`
        with kept as (
            insert into staged select min(line), ${sql.raw(merged.join())}, min(part_id) from repeats group by identity
        )
        select (count(*) - count(distinct identity))::integer as count from repeats`.execute(db);
    return rows[0]?.count ?? 0;
}
