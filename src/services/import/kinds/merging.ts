import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../../database/schema';

/** Joins `staged s` to its manufacturer, `m`. */
export const STAGED_WITH_MAKER = sql`staged s join manufacturers m on fold_case(m.name) = fold_case(s.manufacturer)`;

export async function rowsAffected(db: Db, statement: RawBuilder<unknown>): Promise<number> {
    return Number((await statement.execute(db)).numAffectedRows ?? 0);
}

export interface Update {
    /** Is `t` in the SQL below. */
    table: string;
    from: RawBuilder<unknown>;
    match: string;
    /** SQL for each column's new value. Columns that the file leaves out are false. */
    values: Record<string, string | false>;
    returning?: string;
}

/** Writes only the rows that would change, so that running an import again costs little and wakes no trigger. */
export function updateWhereDifferent({ table, from, match, values, returning = 'true' }: Update): RawBuilder<unknown> {
    const given = Object.entries(values).filter(([, value]) => value);
    if (given.length === 0) return sql`select where false`;
    const names = given.map(([name]) => name);
    const wanted = sql.raw(given.map(([, value]) => value).join());
    return sql`
        update ${sql.raw(table)} t set (${sql.raw(names.join())}) = row(${wanted}) from ${from}
        where ${sql.raw(match)} and (${sql.raw(names.map((name) => `t.${name}`).join())}) is distinct from (${wanted})
        returning ${sql.raw(returning)}`;
}

/** The app groups by these labels, so "seals" among many "Seals" takes the file's commonest spelling. */
export async function unifySpellings(db: Db, column: string): Promise<void> {
    const label = sql.ref(column);
    await sql`
        with spellings as materialized (
            select ${label} as given,
                first_value(${label}) over (partition by fold_case(${label}) order by count(*) desc, min(line)) as usual
            from staged where ${label} is not null group by ${label}
        )
        update staged set ${label} = usual from spellings where ${label} = given and given <> usual`.execute(db);
}

export async function addUnknownManufacturers(db: Db, ofRows: RawBuilder<unknown> = sql`true`): Promise<void> {
    await sql`
        insert into manufacturers (name)
        select manufacturer
        from (select manufacturer, min(line) as line from staged where ${ofRows} group by manufacturer) s
        where not exists (select from manufacturers m where fold_case(m.name) = fold_case(s.manufacturer))
        order by line
        on conflict do nothing`.execute(db);
}
