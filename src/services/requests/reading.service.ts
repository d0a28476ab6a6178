import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Collection } from '../../../contract/common.contract';
import type { Agent } from '../../../contract/inbox.contract';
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

// Until the request is identified, a linked part is only the team's guess.
const shownPartId = sql<string | null>`
    case when requests.outcome = 'identified' or (select caller_is_agent()) then requests.identified_part_id end`;

// The policy on users leaves this null for a customer.
const assignee = sql<Agent | null>`(
    select json_build_object('id', id, 'displayName', display_name) from users where users.id = requests.assignee_id
)`.as('assignee');

function wholeRequests(db: Db): RequestsQuery<{ kind: RequestKind }> {
    return db
        .selectFrom('requests')
        .select([
            'id',
            'kind',
            'ref',
            'status',
            'outcome',
            'revision',
            'ownerId',
            'agentNote',
            'createdAt',
            'updatedAt'
        ])
        .select(['manufacturer', 'model', 'serial', 'description', 'quantity', 'contactPref', 'phone', 'photoUrls'])
        .select(['listId', 'listName', 'snapshot', assignee, shownPartId.as('identifiedPartId')])
        .select((eb) => [
            partSummaryOf(shownPartId).as('identifiedPart'),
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

/** Each word must be in the request, its customer's details or its identified part. */
async function holdsWords(db: Db, words: string): Promise<Expression<boolean>> {
    const { rows } = await sql<{ pattern: string }>`select unnest(loose_patterns(${words})) as pattern`.execute(db);
    const tests = rows.map(
        ({ pattern }) => sql`(
            search_text like ${pattern}
            or lower(replace(ref, '-', '')) like ${pattern}
            or owner_id in (
                select id from users
                where loose_text(concat(display_name, company_name, email, contact_email, users.phone)) like ${pattern}
            )
            or identified_part_id is not null
                and (select loose_text(part_number || name) from parts where id = ${shownPartId}) like ${pattern}
        )`
    );
    return tests.length > 0 ? sql`${sql.join(tests, sql` and `)}` : sql`false`;
}

async function pageOf<Row>(db: Db, requests: RequestsQuery<Row>, filter: QueueFilter): Promise<Collection<Row>> {
    const { ownerId, kind, status, q, order, page } = filter;
    let query = q ? requests.where(await holdsWords(db, q)) : requests;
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

export function listSummaries(db: Db, filter: QueueFilter): Promise<Collection<RequestSummary>> {
    const summaries = db
        .selectFrom('requests')
        .select((eb) => [
            'id',
            'kind',
            'ref',
            'status',
            'outcome',
            'ownerId',
            assignee,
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
    return pageOf(db, summaries, filter);
}

export async function listRequests<Kind extends RequestKind>(
    db: Db,
    caller: Caller,
    filter: QueueFilter & { kind: Kind }
): Promise<Collection<RequestOf<Kind>>> {
    // The row policy says the same, but in a form that cannot use the owner's index.
    const ownerId = caller.role === 'agent' ? undefined : caller.id;
    const { items, nextPage } = await pageOf(db, wholeRequests(db), { ...filter, ownerId });
    return { items: items.map((row) => SCHEMAS[row.kind].parse(row) as RequestOf<Kind>), nextPage };
}

/** Of either kind, unless one is given. */
export async function findRequest<Kind extends RequestKind>(db: Db, id: string, kind?: Kind): Promise<RequestOf<Kind>> {
    const row = await wholeRequests(db).where('id', '=', id).executeTakeFirst();
    if (!row || (kind && row.kind !== kind)) throw notFound('request');
    return SCHEMAS[row.kind].parse(row) as RequestOf<Kind>;
}
