import { statfs } from 'node:fs/promises';

import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { EventName } from './monitoring.tables';

/** What metrics and `spares doctor` both read from the database. An age is null for what has never happened. */
export interface Vitals {
    pushesWaiting: number;
    pushesRetrying: number;
    manualsWaiting: number;
    manualsFailed: number;
    recognitionWaiting: number;
    recognitionPagesWaiting: number;
    recognitionFailed: number;
    isRecognising: boolean;
    stockFeedAgeSeconds: number | null;
    untrustedProxyAgeSeconds: number | null;
}

export async function recordEvent(db: Db, name: EventName): Promise<void> {
    await db
        .insertInto('latestEvents')
        .values({ name })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ happenedAt: sql`now()` }))
        .execute();
}

export async function forgetEvent(db: Db, name: EventName): Promise<void> {
    await db.deleteFrom('latestEvents').where('name', '=', name).execute();
}

function secondsSince(name: EventName): RawBuilder<number | null> {
    return sql`(select extract(epoch from now() - happened_at)::float8 from latest_events where name = ${name})`;
}

export async function readVitals(db: Db): Promise<Vitals> {
    const { rows } = await sql<Vitals>`
        with unread as (select * from manual_readings where status in ('waiting', 'reading'))
        select
            (select count(*)::integer from push_outbox) as pushes_waiting,
            (select count(*)::integer from push_outbox where attempts > 1) as pushes_retrying,
            (select count(*)::integer from manuals where status in ('waiting', 'reading')) as manuals_waiting,
            (select count(*)::integer from manuals where status = 'failed') as manuals_failed,
            (select count(*)::integer from unread) as recognition_waiting,
            (select coalesce(sum(pages - pages_read), 0)::integer from unread) as recognition_pages_waiting,
            (select count(*)::integer from manual_readings where status = 'failed') as recognition_failed,
            exists (select from unread where claimed_until > now()) as is_recognising,
            ${secondsSince('stock_import')} as stock_feed_age_seconds,
            ${secondsSince('untrusted_proxy')} as untrusted_proxy_age_seconds`.execute(db);
    return rows[0] as Vitals;
}

export async function freeBytesAt(folder: string): Promise<number> {
    const { bavail, bsize } = await statfs(folder);
    return bavail * bsize;
}
