import { sql } from 'kysely';

import type { DeviceRegistration } from '../../../contract/push.contract';
import type { Db } from '../../database/schema';

export interface PushNews {
    recipientIds: string[];
    /** The customer whom it concerns, whoever receives it. */
    customerId: string;
    title: string;
    body: string;
    /** The path in the app that a tap opens. */
    link: string;
    /** The number for the app's icon. Left out, the icon stays as it is. */
    badge?: number;
}

export async function saveDevice(db: Db, sessionId: string, { token, platform }: DeviceRegistration): Promise<void> {
    await sql`select register_device(${token}, ${platform}, ${sessionId})`.execute(db);
}

/** Call in the transaction of the news itself, so that both happen or neither does. */
export async function enqueuePush(db: Db, news: PushNews): Promise<void> {
    const { recipientIds, customerId, title, body, link, badge = null } = news;
    await sql`select enqueue_push(${recipientIds}, ${customerId}, ${title}, ${body}, ${link}, ${badge})`.execute(db);
}
