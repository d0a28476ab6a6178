import { sql } from 'kysely';

import type { InboxNotice, TeamMember } from '../../../contract/inbox.contract';
import type { Db } from '../../database/schema';

export function findTeam(db: Db): Promise<TeamMember[]> {
    return db
        .selectFrom('users')
        .leftJoin('agentPresence', 'agentId', 'id')
        .select(['id', 'displayName', sql<boolean>`is_away is true`.as('isAway')])
        .where('role', '=', 'agent')
        .where('removedAt', 'is', null)
        .orderBy(sql`display_name collate natural_order`)
        .execute();
}

/** Going away also gives up resolved conversations, since the customer's next message would go only to their holder. */
export async function setAway(db: Db, agentId: string, isAway: boolean): Promise<void> {
    // Conversations are locked before presence, as when a reply is sent.
    if (isAway)
        await db.updateTable('chatChannels').set({ assigneeId: null }).where('assigneeId', '=', agentId).execute();
    await db
        .insertInto('agentPresence')
        .values({ agentId, isAway })
        .onConflict((conflict) => conflict.column('agentId').doUpdateSet({ isAway }))
        .execute();
}

export interface ConversationNews {
    channelId: string;
    /** Null tells the team. */
    agentId: string | null;
    title: string;
    text: string;
}

export async function pushToAgents(db: Db, { agentId, channelId, title, text }: ConversationNews): Promise<void> {
    await sql`select push_to_agents(${agentId}, ${channelId}, ${title}, ${text})`.execute(db);
}

export function findNotices(db: Db, agentId: string): Promise<InboxNotice[]> {
    return db
        .selectFrom('inboxNotices')
        .select(['channelId', 'text', 'createdAt'])
        .where('agentId', '=', agentId)
        .orderBy('createdAt', 'desc')
        .execute();
}

export async function removeNotice(db: Db, agentId: string, channelId: string): Promise<void> {
    await db
        .deleteFrom('inboxNotices')
        .where((eb) => eb.and({ agentId, channelId }))
        .execute();
}
