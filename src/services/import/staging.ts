import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { Columns } from './cells/column';
import type { Remark } from './import.types';
import { type MakerColumn, type NamedPart, whyNotOnePart, withNamedParts } from './namedParts';
import type { ImportRow } from './reading/rows';

// No cell holds these: control characters are dropped as it is read.
const ROW_SEPARATOR = '\x1e';
const VALUE_SEPARATOR = '\x1f';

/** The temporary table `staged`, which holds a file's rows until they are merged into the catalogue. */
export interface StagingPlan {
    columns: Columns;
    /** Given for the kinds whose rows each name a part, which is then found as `part_id`. */
    makerColumn?: MakerColumn;
    /** Takes rows whose part is not in the catalogue yet. A stock code is then a value to store, and names no part. */
    addsParts?: boolean;
    /** Whether a refused row may be more of the part on the line above. */
    mayContinue?(row: ImportRow): boolean;
}

export async function createStaging(db: Db, { columns }: StagingPlan): Promise<void> {
    const definitions = Object.entries(columns).map(([name, { sqlType }]) => `${name} ${sqlType}`);
    await sql`create temporary table staged (line integer, ${sql.raw(definitions.join())}, part_id bigint)
        on commit drop`.execute(db);
}

/** Sends each column as one string, which both stores can take and PostgreSQL splits about as fast as COPY. */
function asRelation(rows: ImportRow[], columns: Columns, given: Set<string>): RawBuilder<unknown> {
    const names = ['line', ...given];
    const cellOf = (value: ImportRow[string]): unknown => (Array.isArray(value) ? value.join(VALUE_SEPARATOR) : value);
    const arrays = names.map((name) => {
        const joined = rows.map((row) => cellOf(row[name])).join(ROW_SEPARATOR);
        return sql`string_to_array(${joined}, ${ROW_SEPARATOR}, '')`;
    });
    const values = Object.entries(columns).map(([name, { sqlType }]) => {
        const cell = given.has(name) ? sql.ref(name) : sql`null`;
        const value = sqlType === 'text[]' ? sql`string_to_array(${cell}, ${VALUE_SEPARATOR})` : cell;
        return sql`${value}::${sql.raw(sqlType)} as ${sql.ref(name)}`;
    });
    return sql`(select line::integer, ${sql.join(values)} from unnest(${sql.join(arrays)}) as r (${sql.raw(names.join())}))`;
}

/** Selects the rows, each with the parts that it could mean. */
export function partsNamedBy(rows: ImportRow[], plan: StagingPlan, given: Set<string>): RawBuilder<NamedPart> {
    const { columns, makerColumn = 'manufacturer', addsParts } = plan;
    return withNamedParts(asRelation(rows, columns, given), makerColumn, given.has('stock_code') && !addsParts);
}

/** Gives the rows that do not name one part. Parts are looked up here, while the next rows are being read. */
export async function stageRows(db: Db, plan: StagingPlan, given: Set<string>, rows: ImportRow[]): Promise<Remark[]> {
    if (!plan.makerColumn) {
        await sql`insert into staged select * from ${asRelation(rows, plan.columns, given)} s`.execute(db);
        return [];
    }
    const isTaken = sql.raw(plan.addsParts ? 'true' : 'cardinality(part_ids) = 1');
    const unclear = await sql<NamedPart>`
        with matched as (${partsNamedBy(rows, plan, given)}), taken as (
            insert into staged
            select line, ${sql.raw(Object.keys(plan.columns).join())}, part_ids[1] from matched where ${isTaken}
        ), unclear as (
            select line, maker, part_number, stock_code, part_ids from matched where not (${isTaken})
        ), noted as (
            insert into remarks (line, part_id) select line, unnest(part_ids) from unclear
        )
        table unclear`.execute(db);
    return unclear.rows.map((row) => ({ line: row.line, reason: whyNotOnePart(row) }));
}

/** A part whose row was refused has not been left out of the file. */
export async function noteRefusedParts(
    db: Db,
    plan: StagingPlan,
    given: Set<string>,
    rows: ImportRow[]
): Promise<void> {
    if (!plan.makerColumn || rows.length === 0) return;
    await sql`insert into remarks (line, part_id)
        select line, unnest(part_ids) from (${partsNamedBy(rows, plan, given)}) named`.execute(db);
    const above = rows.filter((row) => plan.mayContinue?.(row)).map(({ line }) => line - 1);
    if (above.length === 0) return;
    await sql`insert into remarks (line, part_id)
        select line + 1, part_id from staged join unnest(${above}::integer[]) line using (line)`.execute(db);
}
