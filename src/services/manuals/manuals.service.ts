import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Collection } from '../../../contract/common.contract';
import type { ParsedInputOf, ResponseOf } from '../../../contract/endpoint';
import {
    type getManualChecksums,
    type listManuals,
    type Manual,
    MANUALS_PER_PAGE,
    type ManualType
} from '../../../contract/manuals.contract';
import { namePatternsOf } from '../../../contract/manualQuery';
import type { Db } from '../../database/schema';
import { notFound } from '../../errors';
import { JsonText } from '../../work/jsonText';

export interface ManualFilter {
    type?: ManualType;
    manufacturerId?: string;
}

/** Over `manuals m`. */
export function isListedAs({ type, manufacturerId }: ManualFilter): RawBuilder<SqlBool> {
    const conditions: Expression<unknown>[] = [sql`m.listed`];
    if (type) conditions.push(sql`m.type = ${type}`);
    if (manufacturerId) conditions.push(sql`m.manufacturer_id = ${manufacturerId}`);
    return sql`${sql.join(conditions, sql` and `)}`;
}

/** Asks for one row more than a page holds, which shows whether another page follows. */
export function rowsOfPage(page: number): RawBuilder<unknown> {
    return sql`limit ${MANUALS_PER_PAGE + 1} offset ${(page - 1) * MANUALS_PER_PAGE}`;
}

export function pageOf<Item>(rows: Item[], page: number): Collection<Item> {
    return { items: rows.slice(0, MANUALS_PER_PAGE), nextPage: rows.length > MANUALS_PER_PAGE ? page + 1 : null };
}

export async function findManuals(
    db: Db,
    { q, sort, page, ...filter }: ParsedInputOf<typeof listManuals>['query']
): Promise<Collection<Manual>> {
    const order =
        sort === 'newest' ? sql`m.id desc` : sql`maker.name collate natural_order, m.title collate natural_order, m.id`;
    const { rows } = await sql<Manual>`
        select summary.* from unnest(array(
            select m.id from manuals m
            join manufacturers maker on maker.id = m.manufacturer_id
            join manual_names n on n.manual_id = m.id
            where ${isListedAs(filter)} and n.names ~ all(${namePatternsOf(q)}::text[])
            order by ${order} ${rowsOfPage(page)}
        )) with ordinality found(id, position)
        join manual_summaries summary using (id)
        order by position`.execute(db);
    return pageOf(rows, page);
}

export function manualsWithIds(db: Db, ids: string[]): Promise<Manual[]> {
    return db
        .selectFrom('manualSummaries')
        .selectAll()
        .where('id', '=', sql<string>`any(${ids})`)
        .execute();
}

export function manualById(db: Db, id: string): Promise<Manual> {
    return db
        .selectFrom('manualSummaries')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('manual'));
}

export function manualsOfModel(db: Db, modelId: string): Promise<Manual[]> {
    return db
        .selectFrom('manualModels')
        .innerJoin('manualSummaries as summary', 'summary.id', 'manualModels.manualId')
        .selectAll('summary')
        .where('modelId', '=', modelId)
        .orderBy(sql`title collate natural_order`)
        .orderBy('id')
        .execute();
}

/** Read in one statement with the file's hash, so that the two are of the same revision. */
export async function withRevision<Fields>(
    db: Db,
    id: string,
    fields: RawBuilder<unknown>
): Promise<Fields & { sha256: string }> {
    const { rows } = await sql<Fields & { sha256: string }>`
        select m.sha256, ${fields} from manuals m where m.id = ${id} and m.listed`.execute(db);
    if (!rows[0]) throw notFound('manual');
    return rows[0];
}

/** The same for an answer that can run to megabytes, which the database writes as JSON. */
export async function jsonWithRevision(
    db: Db,
    id: string,
    name: string,
    value: RawBuilder<unknown>
): Promise<JsonText> {
    const whole = sql`json_build_object('sha256', m.sha256, ${sql.lit(name)}, ${value})::text as json`;
    return new JsonText((await withRevision<{ json: string }>(db, id, whole)).json);
}

/** Changes whenever the manual's text, numbers or drawings do. */
export function versionOfManual(db: Db, id: string): Promise<object> {
    return withRevision(db, id, sql`m.content_version, m.index_version`);
}

export function textOfManual(db: Db, id: string): Promise<JsonText> {
    return jsonWithRevision(
        db,
        id,
        'pages',
        sql`(select json_agg(text order by page) from manual_pages where manual_id = m.id)`
    );
}

export function checksumsOfManual(db: Db, id: string): Promise<ResponseOf<typeof getManualChecksums>> {
    return withRevision(db, id, sql`m.block_hashes as blocks`);
}
