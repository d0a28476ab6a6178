import { type Expression, sql, type UpdateObject } from 'kysely';

import type { Db, Schema } from '../../database/schema';
import { AWAKE } from './handling.service';
import { pushToAgents } from './team.service';

/** Changes each conversation that is due, and tells whoever then holds it. One that is busy waits for the next round. */
function bringBack(
    system: Db,
    isDue: Expression<boolean>,
    change: UpdateObject<Schema, 'chatChannels'>,
    text: string
): Promise<void> {
    return system.transaction().execute(async (db) => {
        const due = await db
            .selectFrom('chatChannels')
            .innerJoin('users', 'users.id', 'chatChannels.id')
            .select(['users.id', 'displayName'])
            .where(isDue)
            .forNoKeyUpdate()
            .skipLocked()
            .execute();
        for (const { id, displayName } of due) {
            const { assigneeId } = await db
                .updateTable('chatChannels')
                .set(change)
                .where('id', '=', id)
                .returning('assigneeId')
                .executeTakeFirstOrThrow();
            await pushToAgents(db, { agentId: assigneeId, channelId: id, title: displayName, text });
        }
    });
}

/** One that had been answered needs a reply too, since an agent snoozed it in order to follow it up. */
export function endSnoozes(system: Db): Promise<void> {
    const change = {
        ...AWAKE,
        waitingSince: sql<string>`coalesce(waiting_since, now())`,
        assignedAt: sql<string>`now()`
    };
    return bringBack(system, sql`snoozed_at is not null and snoozed_until <= now()`, change, 'The snooze has ended.');
}

/** Gives the team each customer who has waited this long for a holder who has replied to nobody in that time. */
export function releaseFromAbsentAgents(system: Db, absentMinutes: number): Promise<void> {
    const isDue = sql<boolean>`
        assignee_id is not null and waiting_since is not null and snoozed_at is null
        and greatest(waiting_since, assigned_at, (select replied_at from agent_presence where agent_id = assignee_id))
            < now() - make_interval(mins => ${absentMinutes})`;
    return bringBack(system, isDue, { assigneeId: null }, 'Still waiting for a reply, and back with the team.');
}
