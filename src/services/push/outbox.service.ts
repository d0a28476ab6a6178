import { sql } from 'kysely';

import type { PushPlatform } from '../../../contract/push.contract';
import type { Db } from '../../database/schema';
import type { Runtime } from '../../runtime';
import { withAccountsHeld } from '../accounts/holdAccounts';
import type { OutgoingPush, PushSender } from './pushSender';

const BATCH_SIZE = 100;
const FIRST_WAIT_SECONDS = 10;
const LONGEST_WAIT_SECONDS = 3_600;

interface ClaimedPush extends OutgoingPush {
    id: string;
    deviceId: string;
    attempts: number;
}

/**
 * Takes each phone's oldest push, so that they arrive in order. Moving `due_at` hides a push from other nodes for
 * longer than a send can take, and gives it back if this node dies.
 */
async function claimDuePushes(system: Db, platform: PushPlatform): Promise<ClaimedPush[]> {
    const { rows } = await sql<ClaimedPush>`
        with due as materialized (
            select o.id, d.token
            from push_outbox o join devices d on d.id = o.device_id
            where d.platform = ${platform} and o.due_at <= now() and o.expires_at > now()
                and not exists (
                    select from push_outbox earlier
                    where earlier.device_id = o.device_id and earlier.id < o.id and earlier.expires_at > now()
                )
            order by o.due_at
            limit ${BATCH_SIZE}
            for update of o skip locked
        )
        update push_outbox o set due_at = now() + interval '2 minutes', attempts = attempts + 1
        from due where due.id = o.id
        returning o.id, o.device_id, due.token, title, body, link, badge, attempts, expires_at`.execute(system);
    return rows;
}

/** Doubles each time, with jitter so that a recovering service is not met by all at once. */
function backOffSeconds(attempts: number): number {
    return Math.min(LONGEST_WAIT_SECONDS, FIRST_WAIT_SECONDS * 2 ** (attempts - 1)) * (1 + Math.random() / 4);
}

async function deliver({ database, logger }: Runtime, sender: PushSender, push: ClaimedPush): Promise<void> {
    const { system } = database;
    const outcome = await sender.send(push);
    if ('reason' in outcome) logger.warn({ ...outcome, attempts: push.attempts }, 'A push was not delivered');

    if (outcome.result === 'try_later') {
        const seconds = Math.max(backOffSeconds(push.attempts), outcome.notBeforeSeconds ?? 0);
        await system
            .updateTable('pushOutbox')
            .set({ dueAt: sql`now() + make_interval(secs => ${seconds})` })
            .where('id', '=', push.id)
            .execute();
    } else if (outcome.result === 'dead_token') {
        await withAccountsHeld(system, (db) => db.deleteFrom('devices').where('id', '=', push.deviceId).execute());
    } else {
        await system.deleteFrom('pushOutbox').where('id', '=', push.id).execute();
    }
}

export async function sendDuePushes(
    runtime: Runtime,
    platform: PushPlatform,
    sender: PushSender,
    stopping: AbortSignal
): Promise<void> {
    while (!stopping.aborted) {
        const pushes = await claimDuePushes(runtime.database.system, platform);
        if (pushes.length === 0) return;
        await Promise.all(pushes.map((push) => deliver(runtime, sender, push)));
    }
}

export async function dropExpiredPushes(system: Db): Promise<void> {
    await withAccountsHeld(system, (db) => sql`delete from push_outbox where expires_at <= now()`.execute(db));
}
