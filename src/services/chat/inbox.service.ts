import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Collection } from '../../../contract/common.contract';
import type { Agent, InboxChange, InboxCounts, InboxEntry, InboxQuery } from '../../../contract/inbox.contract';
import type { Db, Schema } from '../../database/schema';
import { notFound, Refusal } from '../../errors';

const PAGE_SIZE = 50;

type EntryQuery = SelectQueryBuilder<Schema, 'chatChannels', InboxEntry>;

function selectEntries(db: Db, previewSeq = sql`chat_channels.last_seq`): EntryQuery {
    return db
        .selectFrom('chatChannels')
        .select(['id', 'lastSeq', 'lastMessageAt', 'teamUnread as unreadCount', 'waitingSince', 'resolvedAt'])
        .select((eb) => [
            jsonObjectFrom(
                eb
                    .selectFrom('users')
                    .select(['id', 'displayName', 'companyName', 'phone', 'contactEmail'])
                    .whereRef('users.id', '=', 'chatChannels.id')
            )
                .$notNull()
                .as('customer'),
            jsonObjectFrom(
                eb.selectFrom('users').select(['id', 'displayName']).whereRef('users.id', '=', 'assigneeId')
            ).as('assignee'),
            sql<InboxEntry['preview']>`(
                select ${jsonBuildObject({ text: sql`chat_preview(m)`, fromTeam: sql`m.sender_id <> m.channel_id` })}
                from chat_messages m where m.channel_id = chat_channels.id and m.seq = ${previewSeq}
            )`.as('preview')
        ]);
}

function selectMatches(db: Db, words: string): EntryQuery {
    const hits = sql<{ channelId: string; seq: number | null }>`search_chats(${words})`.as('hit');
    return selectEntries(db, sql`coalesce(hit.seq, chat_channels.last_seq)`).innerJoin(
        hits,
        'hit.channelId',
        'chatChannels.id'
    ) as EntryQuery;
}

export async function pageOfInbox(
    db: Db,
    agentId: string,
    { view, q, page }: InboxQuery
): Promise<Collection<InboxEntry>> {
    const isByWait = view === 'needs_reply';
    const sortKey = isByWait ? 'waitingSince' : 'lastMessageAt';
    const direction = isByWait ? 'asc' : 'desc';

    let query = q ? selectMatches(db, q) : selectEntries(db);
    if (isByWait) query = query.where('waitingSince', 'is not', null);
    if (view === 'mine') query = query.where('assigneeId', '=', agentId).where('resolvedAt', 'is', null);
    if (view === 'resolved') query = query.where('resolvedAt', 'is not', null);
    if (page) {
        const [time, id] = page.split('_');
        const last = sql`(to_timestamp(${time}::numeric / 1000), ${id}::uuid)`;
        query = query.where(sql`(${sql.ref(sortKey)}, id)`, isByWait ? '>' : '<', last);
    }

    const rows = await query
        .orderBy(sortKey, direction)
        .orderBy('id', direction)
        .limit(PAGE_SIZE + 1)
        .execute();
    const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
    return { items: rows.slice(0, PAGE_SIZE), nextPage: last ? `${Date.parse(last[sortKey] ?? '')}_${last.id}` : null };
}

export function findInboxEntry(db: Db, id: string): Promise<InboxEntry> {
    return selectEntries(db)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('conversation'));
}

export function countInbox(db: Db, agentId: string): Promise<InboxCounts> {
    const count = db.selectFrom('chatChannels').select(sql<number>`count(*)::integer`.as('count'));
    return db
        .selectNoFrom([
            count.where('waitingSince', 'is not', null).as('needsReply'),
            count.where('assigneeId', '=', agentId).where('resolvedAt', 'is', null).as('mine')
        ])
        .$castTo<InboxCounts>()
        .executeTakeFirstOrThrow();
}

export function findAgents(db: Db): Promise<Agent[]> {
    return db
        .selectFrom('users')
        .select(['id', 'displayName'])
        .where('role', '=', 'agent')
        .where('removedAt', 'is', null)
        .orderBy(sql`display_name collate natural_order`)
        .execute();
}

// Reopening puts a customer who had the last word back in the queue, where their unanswered messages began.
const unansweredSince = sql<string | null>`(
    select min(created_at) from chat_messages m
    where m.channel_id = chat_channels.id and m.seq > coalesce(
        (select max(seq) from chat_messages where channel_id = chat_channels.id and sender_id <> channel_id), 0
    )
)`;

export async function changeConversation(db: Db, id: string, change: InboxChange): Promise<InboxEntry> {
    const { assigneeId, resolved, ifAssigneeId, ifLastSeq } = change;
    const current = await db
        .selectFrom('chatChannels')
        .select(['assigneeId', 'lastSeq', 'resolvedAt'])
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => notFound('conversation'));
    if (ifAssigneeId !== undefined && ifAssigneeId !== current.assigneeId) {
        throw new Refusal(409, 'holder_changed', 'A colleague has just changed who holds this conversation.');
    }
    if (ifLastSeq !== undefined && ifLastSeq !== current.lastSeq) {
        throw new Refusal(409, 'new_message', 'A new message has just come. Read it first.');
    }
    if (assigneeId && !(await findAgents(db)).some((agent) => agent.id === assigneeId.toLowerCase())) {
        throw new Refusal(422, 'not_an_agent', 'That person is not on the team.');
    }

    const update = db.updateTable('chatChannels').where('id', '=', id);
    if (assigneeId !== undefined) await update.set({ assigneeId }).execute();
    if (resolved && !current.resolvedAt) await update.set({ resolvedAt: sql`now()`, waitingSince: null }).execute();
    if (resolved === false && current.resolvedAt) {
        await update.set({ resolvedAt: null, waitingSince: unansweredSince }).execute();
    }
    return findInboxEntry(db, id);
}
