import { type RawBuilder, sql } from 'kysely';
import omit from 'lodash/omit';

import type { Db } from '../../database/schema';
import type { RowKind } from './feedCursor';

type Sql = RawBuilder<unknown>;

/** Some records of one kind. Each text is a stretch of a JSON list, or null if that would be empty. */
export interface FeedBatch {
    count: number;
    lastId: string;
    bytes: number;
    sent: string | null;
    /** The stock rows of the parts that are sent. */
    stock: string | null;
    deleted: string | null;
    /** The ids of parts that are not the chosen makers'. */
    outside: string | null;
}

/** The ids of the parts that those makers make, or that fit their models. */
function partsOfMakers(makers: string[] | undefined): Sql {
    if (!makers) return sql`select id from parts`;
    return sql`
        select id from parts where manufacturer_id = any(${makers})
        union
        select part_id from part_models join models on id = model_id where manufacturer_id = any(${makers})`;
}

export function everyId(kind: RowKind, makers: string[] | undefined): Sql {
    if (kind === 'parts' || kind === 'stock') return partsOfMakers(makers);
    if (kind === 'manuals') return sql`select id from manuals where listed`;
    return sql`select id from ${sql.table(kind === 'makers' ? 'manufacturers' : kind)}`;
}

export function changedIds(kind: RowKind, from: string, through: string): Sql {
    return sql`
        select distinct unnest(ids) as id from catalogue_changes
        where position > ${from} and position <= ${through} and kind = ${kind}`;
}

export async function idsAfter(db: Db, ids: Sql, after: string, limit: number): Promise<string[]> {
    const { rows } = await sql<{ list: string | null }>`
        select string_agg(id::text, ',' order by id) as list
        from (select id from (${ids}) ids where id > ${after} order by id limit ${limit}) next`.execute(db);
    return rows[0]?.list?.split(',') ?? [];
}

// A subquery for each id keeps to the indexes, whatever the planner believes of a table that an import has just filled.
function tupleFrom(table: string, columns: Sql): Sql {
    return sql`(select json_build_array(${columns})::text from ${sql.table(table)} t where t.id = wanted.id)`;
}

const stockTuple = sql`coalesce(
    (
        select json_build_array(part_id, quantity, expected_date, (extract(epoch from updated_at) * 1000)::bigint)
        from stock where part_id = wanted.id
    ),
    (select json_build_array(id, 0, null, null) from parts where id = wanted.id)
)::text`;

const TUPLES = {
    makers: tupleFrom('manufacturers', sql`id, name, sector, logo_url, model_count, manual_count`),
    synonyms: tupleFrom('synonyms', sql`id, terms`),
    models: tupleFrom('models', sql`id, manufacturer_id, name, code, equipment_type, part_count, manual_count`),
    parts: tupleFrom(
        'parts',
        sql`id, manufacturer_id, part_number, name, description, category, barcodes, image_urls, spin_set_id, active,
            array(select old_number from part_replacements where part_id = t.id order by old_number),
            array(select model_id from part_models where part_id = t.id order by model_id),
            (select jsonb_object_agg(model_id, note) from part_models where part_id = t.id and note is not null),
            stock_code`
    ),
    stock: stockTuple
};

async function manualTexts(db: Db, ids: string[]): Promise<Sql> {
    const listed = await db
        .selectFrom('manualSummaries')
        .selectAll()
        .where('id', '=', sql<string>`any(${ids})`)
        .execute();
    const texts = listed.map((manual) => [manual.id, JSON.stringify(omit(manual, 'manufacturer', 'models'))]);
    return sql`${JSON.stringify(Object.fromEntries(texts))}::jsonb ->> wanted.id::text`;
}

/** The present state of the records, in order of id, until they have filled `room` bytes. */
export async function feedBatch(
    db: Db,
    kind: RowKind,
    ids: string[],
    room: number,
    makers?: string[]
): Promise<FeedBatch> {
    const isChosen =
        makers && (kind === 'parts' || kind === 'stock')
            ? sql`(select id from (${partsOfMakers(makers)}) chosen where id = wanted.id) is not null`
            : sql`true`;
    const { rows } = await sql<FeedBatch>`
        with records as materialized (
            select id, ${kind === 'manuals' ? await manualTexts(db, ids) : TUPLES[kind]} as tuple,
                ${kind === 'parts' ? stockTuple : sql`null::text`} as stock, ${isChosen} as is_chosen
            from unnest(${`{${ids.join()}}`}::bigint[]) as wanted (id) order by id
        ), measured as (
            select *, sum(size) over (order by id) - size as start
            from records, lateral (select octet_length(concat(tuple, stock)) as size) sized
        )
        select count(*)::integer, max(id) as last_id, sum(size)::integer as bytes,
            string_agg(tuple, ',') filter (where is_chosen) as sent,
            string_agg(stock, ',') filter (where is_chosen) as stock,
            string_agg(id::text, ',') filter (where tuple is null) as deleted,
            string_agg(id::text, ',') filter (where tuple is not null and not is_chosen) as outside
        from measured where start < ${room}`.execute(db);
    return rows[0] as FeedBatch;
}
