import { type Insertable, sql } from 'kysely';
import uniq from 'lodash/uniq';

import {
    type NewPartIdRequest,
    type NewQuoteRequest,
    type PartIdRequest,
    QUOTE_INTERVAL_SECONDS,
    type QuoteLine,
    type QuoteRequest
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

function linesOf(db: Db, listId: string): Promise<QuoteLine[]> {
    return db
        .selectFrom('listItems')
        .innerJoin('parts', 'parts.id', 'listItems.partId')
        .innerJoin('manufacturers', 'manufacturers.id', 'parts.manufacturerId')
        .select(['partId', 'partNumber', 'parts.name', 'manufacturers.name as manufacturer', 'quantity', 'note'])
        .where('listId', '=', listId)
        .orderBy('position')
        .execute();
}

export async function submitQuoteRequest(db: Db, { id, listId }: NewQuoteRequest): Promise<QuoteRequest> {
    // The lock makes a simultaneous tap wait, and then find this request.
    const list = await db.selectFrom('lists').select('name').where('id', '=', listId).forUpdate().executeTakeFirst();
    if (!list) throw notFound('list');

    const recent = await db
        .selectFrom('requests')
        .select('ref')
        .where('listId', '=', listId)
        .where('createdAt', '>', sql<string>`now() - make_interval(secs => ${QUOTE_INTERVAL_SECONDS})`)
        .executeTakeFirst();
    // Not a 429: the app would send that again by itself, and so complete the double tap.
    if (recent) {
        const message = `This list has just been sent, as ${recent.ref}. Wait a minute before sending it again.`;
        throw new Refusal(409, 'quoted_recently', message);
    }

    const lines = await linesOf(db, listId);
    if (lines.length === 0) throw new Refusal(422, 'empty_list', 'Add a part to the list before asking for a quote.');
    const quote = { id, listId, listName: list.name, snapshot: JSON.stringify(lines) };
    return findRequest(db, await insertRequest(db, { ...quote, kind: 'quote' }), 'quote');
}
