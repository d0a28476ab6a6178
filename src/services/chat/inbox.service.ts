import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Collection } from '../../../contract/common.contract';
import type { InboxCounts, InboxEntry, InboxQuery, InboxView } from '../../../contract/inbox.contract';
import type { Db, Schema } from '../../database/schema';
import { notFound } from '../../errors';

const PAGE_SIZE = 50;

type EntryQuery = SelectQueryBuilder<Schema, 'chatChannels', InboxEntry>;

function previewOfMessage(seq: Expression<unknown>): RawBuilder<InboxEntry['preview']> {
    return sql`coalesce(
        (
            select ${jsonBuildObject({ text: sql`chat_preview(m)`, fromTeam: sql`m.sender_id <> m.channel_id` })}
            from chat_messages m where m.channel_id = chat_channels.id and m.seq = ${seq}
        ),
        '{"text": "", "fromTeam": false}'
    )`;
}

function selectEntries(db: Db, preview = previewOfMessage(sql`chat_channels.last_seq`)): EntryQuery {
    return db
        .selectFrom('chatChannels')
        .select(['id', 'lastSeq', 'lastMessageAt', 'teamUnread as unreadCount', 'waitingSince', 'resolvedAt'])
        .select(['snoozedAt', 'snoozedUntil', 'labels'])
        .select((eb) => [
            jsonObjectFrom(
                eb
                    .selectFrom('users')
                    .select(['id', 'displayName', 'companyName', 'phone', 'email', 'contactEmail'])
                    .whereRef('users.id', '=', 'chatChannels.id')
            )
                .$notNull()
                .as('customer'),
            jsonObjectFrom(
                eb.selectFrom('users').select(['id', 'displayName']).whereRef('users.id', '=', 'assigneeId')
            ).as('assignee'),
            sql<boolean>`waiting_since is not null and unanswered_since(id, answered_seq) is null`.as('isFollowUp'),
            preview.as('preview')
        ]);
}

function selectMatches(db: Db, words: string): EntryQuery {
    const hits = sql<{ channelId: string }>`search_chats(${words})`.as('hit');
    const ofNote = jsonBuildObject({ text: sql`left(n.text, 300)`, fromTeam: sql`true`, isNote: sql`true` });
    const preview = sql<InboxEntry['preview']>`coalesce(
        (select ${ofNote} from chat_notes n where n.id = hit.note_id),
        ${previewOfMessage(sql`coalesce(hit.seq, chat_channels.last_seq)`)}
    )`;
    return selectEntries(db, preview).innerJoin(hits, 'hit.channelId', 'chatChannels.id') as EntryQuery;
}

function isInView(view: InboxView, agentId: string): Expression<boolean> {
    return {
        needs_reply: sql<boolean>`waiting_since is not null and snoozed_at is null`,
        mine: sql<boolean>`assignee_id = ${agentId} and resolved_at is null and last_seq > 0`,
        all: sql<boolean>`last_seq > 0`,
        snoozed: sql<boolean>`snoozed_at is not null`,
        resolved: sql<boolean>`resolved_at is not null`
    }[view];
}

export async function pageOfInbox(
    db: Db,
    agentId: string,
    { view, q, holder, label, page }: InboxQuery
): Promise<Collection<InboxEntry>> {
    const isByWait = view === 'needs_reply';
    const sortKey = isByWait ? 'waitingSince' : 'lastMessageAt';
    const direction = isByWait ? 'asc' : 'desc';

    let query = (q ? selectMatches(db, q) : selectEntries(db)).where(isInView(view, agentId));
    if (holder) query = query.where((eb) => eb.and({ assigneeId: holder === 'nobody' ? null : holder }));
    if (label) query = query.where(sql<boolean>`${label} = any (labels)`);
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
            count.where(isInView('needs_reply', agentId)).as('needsReply'),
            count.where(isInView('mine', agentId)).as('mine')
        ])
        .$castTo<InboxCounts>()
        .executeTakeFirstOrThrow();
}

export async function findLabels(db: Db): Promise<string[]> {
    const { rows } = await sql<{ label: string }>`
        select label from chat_channels, unnest(labels) label group by label order by label collate natural_order
    `.execute(db);
    return rows.map(({ label }) => label);
}
