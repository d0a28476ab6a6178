import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../database/schema';
import { type Columns, quoted } from './cells/column';
import type { RefusedRow } from './import.types';
import type { ImportRow } from './reading/rows';

// No cell holds these: control characters are dropped as it is read.
const ROW_SEPARATOR = '\x1e';
const VALUE_SEPARATOR = '\x1f';

/** The temporary table `staged`, which holds a file's rows until they are merged into the catalogue. */
export interface StagingPlan {
    columns: Columns;
    /** The columns that make a row unique, ignoring case. */
    identity: string[];
    /** Finds each row's `part_id` by its part number and this SQL for its maker's name. */
    partMaker?: string;
    /** Takes rows whose part is not in the catalogue yet. */
    addsParts?: boolean;
}

export async function createStaging(db: Db, { columns }: StagingPlan): Promise<void> {
    const definitions = Object.entries(columns).map(([name, { sqlType }]) => `${name} ${sqlType}`);
    await sql`create temporary table staged (line integer, ${sql.raw(definitions.join())}, part_id bigint)
        on commit drop`.execute(db);
}

export function unknownPart(maker: string, partNumber: string): string {
    return `${quoted(maker)} has no part ${quoted(partNumber)}. Import the part first.`;
}

/** Sends each column as one string, which both stores can take and PostgreSQL splits about as fast as COPY. */
function asRelation(rows: ImportRow[], columns: Columns): RawBuilder<unknown> {
    const names = ['line', ...Object.keys(columns)];
    const cellOf = (value: ImportRow[string]): unknown => (Array.isArray(value) ? value.join(VALUE_SEPARATOR) : value);
    const arrays = names.map((name) => {
        const joined = rows.map((row) => cellOf(row[name])).join(ROW_SEPARATOR);
        return sql`string_to_array(${joined}, ${ROW_SEPARATOR}, '')`;
    });
    const values = Object.entries(columns).map(([name, { sqlType }]) =>
        sqlType === 'text[]'
            ? sql`string_to_array(${sql.ref(name)}, ${VALUE_SEPARATOR}) as ${sql.ref(name)}`
            : sql`${sql.ref(name)}::${sql.raw(sqlType)}`
    );
    return sql`(select line::integer, ${sql.join(values)} from unnest(${sql.join(arrays)}) as r (${sql.raw(names.join())}))`;
}

/** Gives the rows that name an unknown part. Parts are looked up here, while the next rows are being read. */
export async function stageRows(db: Db, plan: StagingPlan, rows: ImportRow[]): Promise<RefusedRow[]> {
    const incoming = asRelation(rows, plan.columns);
    if (!plan.partMaker) {
        await sql`insert into staged select * from ${incoming} s`.execute(db);
        return [];
    }
    const maker = sql.raw(plan.partMaker);
    const isTaken = sql.raw(plan.addsParts ? 'true' : 'part_id is not null');
    const unknown = await sql<{ line: number; maker: string; partNumber: string }>`
        with matched as (
            select s.*, (
                select p.id from parts p
                where p.manufacturer_id = m.id and fold_case(p.part_number) = fold_case(s.part_number)
            ) as part_id
            from ${incoming} s left join manufacturers m on fold_case(m.name) = fold_case(${maker})
        ), taken as (
            insert into staged select * from matched where ${isTaken}
        )
        select line, ${maker} as maker, part_number from matched where not (${isTaken})`.execute(db);
    return unknown.rows.map(({ line, maker, partNumber }) => ({
        line,
        reason: unknownPart(maker, partNumber)
    }));
}

/** Leaves one row for each identity: its first spelling, the last value given for each column, and all of each list. */
export async function mergeRepeats(db: Db, { columns, identity }: StagingPlan): Promise<void> {
    const key = sql.raw(identity.map((name) => (name in columns ? `fold_case(${name})` : name)).join());
    const merged = Object.entries(columns).map(([name, { sqlType }]) => {
        if (sqlType === 'text[]') return `list_union(${name} order by line)`;
        return `last_given(${name} order by line ${identity.includes(name) ? 'desc' : 'asc'})`;
    });
    await sql`analyze staged`.execute(db);
    await sql`
        with repeats as (
            delete from staged where (${key}) in (select ${key} from staged group by ${key} having count(*) > 1)
            returning *
        )
        insert into staged select min(line), ${sql.raw(merged.join())}, min(part_id) from repeats group by ${key}
    `.execute(db);
}
