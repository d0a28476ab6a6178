import { sql, type UpdateObject } from 'kysely';
import compact from 'lodash/compact';
import union from 'lodash/union';
import without from 'lodash/without';

import { type InboxChange, type InboxEntry, MAX_LABELS } from '../../../contract/inbox.contract';
import type { Db, Schema } from '../../database/schema';
import { invalidField, Refusal } from '../../errors';
import { findInboxEntry, findLabels } from './inbox.service';
import { findTeam, pushToAgents, removeNotice } from './team.service';

export const AWAKE = { snoozedAt: null, snoozedUntil: null };

// Reopening puts a customer who was not answered back in the queue, where their unanswered messages began.
const REOPENED = { resolvedAt: null, waitingSince: sql<string | null>`unanswered_since(id, answered_seq)` };

async function update(db: Db, { id }: InboxEntry, columns: UpdateObject<Schema, 'chatChannels'>): Promise<void> {
    await db.updateTable('chatChannels').set(columns).where('id', '=', id).execute();
}

/** Tells the agents who gain and lose the conversation, unless they did it themselves. */
async function assign(db: Db, actorId: string, entry: InboxEntry, assigneeId: string | null): Promise<void> {
    const formerId = entry.assignee?.id ?? null;
    if (assigneeId === formerId) return;
    const team = await findTeam(db);
    const [actor, holder] = [actorId, assigneeId].map((agentId) => team.find(({ id }) => id === agentId));
    if (assigneeId && !holder) throw new Refusal(422, 'not_an_agent', 'That person is not on the team.');
    if (holder?.isAway) {
        const message = holder === actor ? 'You are away. Come back first.' : `${holder.displayName} is away.`;
        throw new Refusal(409, 'agent_away', message);
    }
    await update(db, entry, { assigneeId, assignedAt: sql`now()` });

    const customer = entry.customer.displayName;
    for (const agentId of compact([formerId, assigneeId])) {
        await removeNotice(db, agentId, entry.id);
        if (agentId === actorId) continue;
        const recipient = agentId === assigneeId ? 'you' : (holder?.displayName ?? 'the team');
        const deed = holder === actor ? `took ${customer} from you` : `handed ${customer} to ${recipient}`;
        const notice = { agentId, channelId: entry.id, text: `${actor?.displayName} ${deed}` };
        await db.insertInto('inboxNotices').values(notice).execute();
        await pushToAgents(db, { ...notice, title: customer });
    }
}

async function resolve(db: Db, entry: InboxEntry, isResolved: boolean): Promise<void> {
    if (isResolved === (entry.resolvedAt !== null)) return;
    await update(db, entry, isResolved ? { ...AWAKE, resolvedAt: sql`now()`, waitingSince: null } : REOPENED);
}

async function snooze(db: Db, entry: InboxEntry, until: string | null): Promise<void> {
    if (until === null) return update(db, entry, AWAKE);
    const snoozedUntil = until === 'next_message' ? null : until;
    if (snoozedUntil && Date.parse(snoozedUntil) <= Date.now())
        throw invalidField('snoozeUntil', 'That time has passed.');
    await update(db, entry, { ...(entry.resolvedAt && REOPENED), snoozedAt: sql`now()`, snoozedUntil });
}

/** A label that the team already uses keeps its spelling, whatever its case this time. */
async function relabel(db: Db, entry: InboxEntry, { addLabel, removeLabel = '' }: InboxChange): Promise<void> {
    const known = (await findLabels(db)).find((label) => label.toLowerCase() === addLabel?.toLowerCase());
    const labels = union(without(entry.labels, removeLabel), compact([known ?? addLabel]));
    if (labels.length > MAX_LABELS) {
        throw new Refusal(422, 'too_many', `A conversation can have ${MAX_LABELS} labels. Take one off first.`);
    }
    await update(db, entry, { labels });
}

export async function changeConversation(
    db: Db,
    agentId: string,
    id: string,
    change: InboxChange
): Promise<InboxEntry> {
    const { assigneeId, resolved, snoozeUntil, ifAssigneeId, ifLastSeq } = change;
    await db.selectFrom('chatChannels').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    const entry = await findInboxEntry(db, id);
    if (ifAssigneeId !== undefined && ifAssigneeId !== (entry.assignee?.id ?? null)) {
        throw new Refusal(409, 'holder_changed', 'A colleague has just changed who holds this conversation.');
    }
    if (ifLastSeq !== undefined && ifLastSeq !== entry.lastSeq) {
        throw new Refusal(409, 'new_message', 'There is a newer message. Read it first.');
    }

    if (assigneeId !== undefined) await assign(db, agentId, entry, assigneeId?.toLowerCase() ?? null);
    if (snoozeUntil !== undefined && !resolved) await snooze(db, entry, snoozeUntil);
    if (resolved !== undefined) await resolve(db, entry, resolved);
    if (change.addLabel ?? change.removeLabel) await relabel(db, entry, change);
    return findInboxEntry(db, id);
}

/** So that the team can write first, as about a request. */
export async function openConversation(db: Db, customerId: string): Promise<InboxEntry> {
    await db
        .insertInto('chatChannels')
        .columns(['id'])
        .expression(db.selectFrom('users').select('id').where('id', '=', customerId).where('role', '=', 'customer'))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return findInboxEntry(db, customerId);
}
