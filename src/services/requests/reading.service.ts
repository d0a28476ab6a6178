import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Collection } from '../../../contract/common.contract';
import {
    partIdRequestSchema,
    type QueueFilter,
    quoteRequestSchema,
    type RequestSummary,
    type SupplierRequest
} from '../../../contract/requests.contract';
import { OPEN_STATUSES, type RequestKind } from '../../../contract/requestStatus';
import type { Db, Schema } from '../../database/schema';
import { notFound } from '../../errors';
import type { Caller } from '../accounts/sessions.service';
import { partSummaryOf } from '../catalogue/partSummary';

const PAGE_SIZE = 20;
const SUBJECT_LENGTH = 120;

// Parsing a row by its kind leaves out the other kind's columns.
const SCHEMAS = { part_id: partIdRequestSchema, quote: quoteRequestSchema };

export type RequestOf<Kind extends RequestKind> = Extract<SupplierRequest, { kind: Kind }>;
type RequestsQuery<Row> = SelectQueryBuilder<Schema, 'requests', Row>;
type PageFilter = QueueFilter & { ownerId?: string };

function wholeRequests(db: Db): RequestsQuery<{ kind: RequestKind }> {
    return db
        .selectFrom('requests')
        .selectAll()
        .select((eb) => [
            partSummaryOf(eb.ref('identifiedPartId')).as('identifiedPart'),
            sql<string[]>`to_jsonb(array(
                select line ->> 'partId' from jsonb_array_elements(snapshot) line
                where not coalesce((select active from parts where id = (line ->> 'partId')::bigint), false)
            ))`.as('withdrawnPartIds'),
            jsonObjectFrom(
                eb
                    .selectFrom('users')
                    .select(['displayName', 'companyName', 'users.phone', 'contactEmail'])
                    .whereRef('users.id', '=', 'requests.ownerId')
            ).as('customer')
        ]);
}

async function pageOf<Row>(requests: RequestsQuery<Row>, filter: PageFilter): Promise<Collection<Row>> {
    const { ownerId, kind, status, order, page } = filter;
    let query = requests;
    if (ownerId) query = query.where('ownerId', '=', ownerId);
    if (kind) query = query.where('kind', '=', kind);
    if (status)
        query = status === 'open' ? query.where('status', 'in', OPEN_STATUSES) : query.where('status', '=', status);
    if (page) query = query.where('number', order === 'oldest' ? '>' : '<', page);
    const rows = (await query
        .select('number as cursor')
        .orderBy('number', order === 'oldest' ? 'asc' : 'desc')
        .limit(PAGE_SIZE + 1)
        .execute()) as (Row & { cursor: string })[];
    return {
        items: rows.slice(0, PAGE_SIZE).map(({ cursor, ...row }) => row as Row),
        nextPage: (rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1]?.cursor) || null
    };
}

export function listSummaries(db: Db, filter: PageFilter): Promise<Collection<RequestSummary>> {
    const summaries = db
        .selectFrom('requests')
        .select((eb) => [
            'id',
            'kind',
            'ref',
            'status',
            sql<string>`left(list_name || description, ${SUBJECT_LENGTH})`.as('subject'),
            sql<string>`btrim(manufacturer || ' ' || model)`.as('equipment'),
            'itemCount',
            eb
                .selectFrom('users')
                .select('companyName')
                .whereRef('users.id', '=', 'requests.ownerId')
                .as('companyName'),
            'createdAt'
        ]);
    return pageOf(summaries, filter);
}

export async function listRequests<Kind extends RequestKind>(
    db: Db,
    caller: Caller,
    filter: QueueFilter & { kind: Kind }
): Promise<Collection<RequestOf<Kind>>> {
    // The row policy says the same, but in a form that cannot use the owner's index.
    const ownerId = caller.role === 'agent' ? undefined : caller.id;
    const { items, nextPage } = await pageOf(wholeRequests(db), { ...filter, ownerId });
    return { items: items.map((row) => SCHEMAS[row.kind].parse(row) as RequestOf<Kind>), nextPage };
}

/** Of either kind, unless one is given. */
export async function findRequest<Kind extends RequestKind>(db: Db, id: string, kind?: Kind): Promise<RequestOf<Kind>> {
    const row = await wholeRequests(db).where('id', '=', id).executeTakeFirst();
    if (!row || (kind && row.kind !== kind)) throw notFound('request');
    return SCHEMAS[row.kind].parse(row) as RequestOf<Kind>;
}
