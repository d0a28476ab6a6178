import { type Insertable, sql } from 'kysely';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';

import {
    type NewPartIdRequest,
    type NewQuoteRequest,
    type PartIdRequest,
    QUOTE_INTERVAL_SECONDS,
    type QuoteLine,
    type QuoteRequest,
    type RequestedLine
} from '../../../contract/requests.contract';
import type { Db, Schema } from '../../database/schema';
import { notFound, Refusal } from '../../errors';
import { attachUpload } from '../uploads/uploads.service';
import { findRequest } from './reading.service';

async function insertRequest(db: Db, request: Insertable<Schema['requests']>): Promise<string> {
    const inserted = await db
        .insertInto('requests')
        .values(request)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
    if (!inserted) throw new Refusal(409, 'id_taken', 'A request with that id already exists.');
    return inserted.id;
}

export async function submitPartIdRequest(db: Db, ownerId: string, request: NewPartIdRequest): Promise<PartIdRequest> {
    const photoUrls = uniq(request.photoUrls);
    for (const url of photoUrls) await attachUpload(db, url, ownerId);
    const optionals = { serial: request.serial || null, phone: request.phone || null };
    const id = await insertRequest(db, { ...request, ...optionals, kind: 'part_id', photoUrls });
    return findRequest(db, id, 'part_id');
}

/** Names each line's part as the catalogue has it now. A withdrawn part may be quoted, since the team may know another. */
async function describeLines(db: Db, lines: RequestedLine[]): Promise<QuoteLine[]> {
    const found = await db
        .selectFrom('parts')
        .innerJoin('manufacturers', 'manufacturers.id', 'parts.manufacturerId')
        .select(['parts.id as partId', 'partNumber', 'parts.name', 'manufacturers.name as manufacturer'])
        .where('parts.id', '=', sql<string>`any (${lines.map(({ partId }) => partId)}::bigint[])`)
        .execute();
    const parts = keyBy(found, 'partId');
    return lines.map((line, index) => {
        const part = parts[line.partId];
        if (!part) throw new Refusal(422, 'not_in_catalogue', `The part on line ${index + 1} is not in the catalogue.`);
        return { ...part, ...line };
    });
}

async function refuseRepeat(db: Db, ownerId: string, listId: string): Promise<void> {
    // The lock makes a simultaneous tap wait, and then find this request. The list may have no row left to lock.
    await sql`select pg_advisory_xact_lock(hashtextextended(${ownerId + listId.toLowerCase()}, 0))`.execute(db);
    const recent = await db
        .selectFrom('requests')
        .select('ref')
        .where((eb) => eb.and({ ownerId, listId }))
        .where('createdAt', '>', sql<string>`now() - make_interval(secs => ${QUOTE_INTERVAL_SECONDS})`)
        .executeTakeFirst();
    // Not a 429: the app would send that again by itself, and so complete the double tap.
    if (recent) {
        const message = `This list has just been sent, as ${recent.ref}. Wait a minute before sending it again.`;
        throw new Refusal(409, 'quoted_recently', message);
    }
}

export async function submitQuoteRequest(db: Db, ownerId: string, request: NewQuoteRequest): Promise<QuoteRequest> {
    const { lines: confirmed, ...quote } = request;
    if (quote.listId) await refuseRepeat(db, ownerId, quote.listId);
    const list = await db
        .selectFrom('lists')
        .select(['id', 'name'])
        .where('id', '=', quote.listId ?? null)
        .executeTakeFirst();
    const items = db.selectFrom('listItems').select(['partId', 'quantity', 'note']).orderBy('position');
    const lines = confirmed ?? (list && (await items.where('listId', '=', list.id).execute()));
    if (!lines) throw notFound('list');

    const snapshot = await describeLines(db, lines);
    if (!snapshot[0]) throw new Refusal(422, 'empty_list', 'Add a part to the list before asking for a quote.');
    const listName = quote.listName || (list?.name ?? snapshot[0].partNumber);
    const id = await insertRequest(db, { ...quote, kind: 'quote', listName, snapshot: JSON.stringify(snapshot) });
    return findRequest(db, id, 'quote');
}
