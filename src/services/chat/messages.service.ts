import { sql } from 'kysely';
import get from 'lodash/get';

import {
    type Channel,
    type Message,
    type MessagePage,
    type MessageQuery,
    MESSAGES_PER_PAGE,
    type ReadStatus,
    type SendEvent
} from '../../../contract/chat.contract';
import type { Database } from '../../database/database';
import type { Db } from '../../database/schema';
import { invalidField, notFound, Refusal, SIGNED_OUT } from '../../errors';
import { type Caller, hashToken } from '../accounts/sessions.service';
import { withCards } from './cards.service';
import type { MessageRow } from './chat.tables';

const gone = (thing: string): Refusal => new Refusal(422, 'not_in_catalogue', `That ${thing} is not in the catalogue.`);

// By the constraint that failed, or the exception that a chat function raised.
const REFUSALS: Record<string, Refusal> = {
    signed_out: SIGNED_OUT,
    no_conversation: notFound('conversation'),
    withdrawn: new Refusal(409, 'withdrawn', 'That message was withdrawn.'),
    not_own_upload: new Refusal(422, 'not_own_upload', 'A message can carry only a photo that you uploaded.'),
    no_page: new Refusal(422, 'no_page', 'That manual page is not in the library.'),
    chat_messages_part_id_fkey: gone('part'),
    chat_messages_model_id_fkey: gone('model'),
    chat_messages_manual_id_fkey: gone('manual')
};

// Half of a surrogate pair is not valid in PostgreSQL's JSON.
const wellFormed = (text: string): string => Buffer.from(text).toString();

function refuse(error: Error): never {
    throw REFUSALS[get(error, 'constraint') ?? error.message] ?? error;
}

/** Customers may leave the id out. Another customer's conversation is not found. */
export function conversationOf(caller: Caller, channelId: string | null | undefined): string {
    if (caller.role === 'agent') {
        if (channelId) return channelId;
        throw invalidField('channelId', 'Name the conversation');
    }
    if (channelId && channelId !== caller.id) throw notFound('conversation');
    return caller.id;
}

export async function findMessage(db: Db, id: string): Promise<Message | undefined> {
    const rows = await db.selectFrom('chatMessages').selectAll().where('id', '=', id).execute();
    return (await withCards(db, rows))[0];
}

export interface Sender extends Caller {
    token: string;
}

/** Stores a message once, however often it is sent. `nodeId` lets this node skip its own announcement of it. */
export async function storeMessage(
    database: Database,
    sender: Sender,
    event: SendEvent,
    nodeId: string
): Promise<{ message: Message; isNew: boolean }> {
    const channelId = conversationOf(sender, event.channelId);
    const draft = JSON.stringify({
        id: event.id,
        channel_id: channelId,
        text: wellFormed(event.text),
        image_url: event.imageUrl,
        part_id: event.partId,
        model_id: event.modelId,
        serial: event.serial ? wellFormed(event.serial) : null,
        manual_id: event.manualId,
        manual_sha256: event.manualSha256,
        page: event.page
    });
    const { rows } = await sql<MessageRow>`
        select * from send_chat_message(
            ${hashToken(sender.token)}, json_populate_record(null::chat_messages, ${draft}),
            ${nodeId}, ${event.seenSeq ?? null}
        )`
        .execute(database.guest)
        .catch(refuse);
    const [message] = await withCards(database.guest, rows);
    if (message) return { message, isNew: true };

    const first = await database.asCaller(sender.id, (db) => findMessage(db, event.id));
    if (first?.senderId === sender.id && first.channelId === channelId) return { message: first, isNew: false };
    throw new Refusal(409, 'id_taken', 'Another message has that id.');
}

/** Gives nothing when the caller's side had already read that far. */
export async function markRead(
    db: Db,
    caller: Caller,
    channelId: string,
    seq: number
): Promise<ReadStatus | undefined> {
    const { rows } = await sql<Pick<ReadStatus, 'seq' | 'readAt'>>`select * from mark_chat_read(${channelId}, ${seq})`
        .execute(db)
        .catch(refuse);
    return rows[0] && { ...rows[0], channelId, reader: caller.role === 'agent' ? 'team' : 'customer' };
}

async function findChannel(db: Db, caller: Caller, id: string): Promise<Channel> {
    const row = await db.selectFrom('chatChannels').selectAll().where('id', '=', id).executeTakeFirst();
    if (!row && caller.role === 'agent') throw notFound('conversation');
    return {
        id,
        customerId: id,
        lastSeq: row?.lastSeq ?? 0,
        lastMessageAt: row?.lastMessageAt ?? null,
        unreadCount: (caller.role === 'agent' ? row?.teamUnread : row?.customerUnread) ?? 0,
        readSeq: { customer: row?.customerReadSeq ?? 0, team: row?.teamReadSeq ?? 0 }
    };
}

export async function pageOfMessages(db: Db, caller: Caller, query: MessageQuery): Promise<MessagePage> {
    const channel = await findChannel(db, caller, conversationOf(caller, query.channelId));
    const isForward = query.after !== undefined;
    // Since seq has no gaps, a page is a range of it.
    const lowest = ((isForward ? query.page : undefined) ?? query.after ?? 0) + 1;
    const highest = Math.min(channel.lastSeq, ((isForward ? undefined : query.page) ?? query.before ?? Infinity) - 1);
    if (lowest > highest) return { items: [], nextPage: null, channel };
    const from = isForward ? lowest : Math.max(lowest, highest - MESSAGES_PER_PAGE + 1);
    const to = Math.min(highest, from + MESSAGES_PER_PAGE - 1);

    const rows = await db
        .selectFrom('chatMessages')
        .selectAll()
        .where('channelId', '=', channel.id)
        .where((eb) => eb.between('seq', from, to))
        .orderBy('seq')
        .execute();
    const nextPage = to < highest ? to : from > lowest ? from : null;
    return { items: await withCards(db, rows), nextPage, channel };
}
