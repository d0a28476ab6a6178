import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import { type Cursor, type LogEntry, ROW_KINDS, type Walk } from './feedCursor';

export const CHANGE_CHANNEL = 'catalogue_changed';

const KEEP_DAYS = 30;
const MAX_KEPT_IDS = 10_000_000;
const MAX_KEPT_ENTRIES = 200_000;

// Each page of a stretch reads all its ids. A record that changed often within one is sent once.
const IDS_PER_STRETCH = 50_000;
const ENTRIES_PER_STRETCH = 2_000;

// A part takes about as many bytes to send as this many stock figures.
const FIGURES_PER_PART = 8;
const ALWAYS_WORTH_SENDING = 20_000;

/** Names the catalogue's present state. Null while a change waits for its position. */
export async function latestMark(db: Db): Promise<string | null> {
    const { rows } = await sql<{ mark: string | null }>`
        select mark from catalogue_changes order by position desc nulls first limit 1`.execute(db);
    return rows[0]?.mark ?? null;
}

export async function hasOnlyStockChangedSince(db: Db, mark: string): Promise<boolean> {
    const { rows } = await sql`
        select from (select position from catalogue_changes where mark = ${mark} order by position desc limit 1) marked
        where not exists (
            select from catalogue_changes
            where (position > marked.position or position is null) and kind not in ('stock', 'confirmation')
        )`.execute(db);
    return rows.length > 0;
}

export function headOfLog(db: Db): Promise<LogEntry> {
    return db
        .selectFrom('catalogueChanges')
        .select(['position', 'mark'])
        .where('position', 'is not', null)
        .orderBy('position', 'desc')
        .limit(1)
        .$castTo<LogEntry>()
        .executeTakeFirstOrThrow();
}

/** False after a restore, when changes that the copy needs are gone, or when a full pass would be less to send. */
export async function canResume(db: Db, { head, position, confirmedPosition }: Cursor): Promise<boolean> {
    const { rows } = await sql`
        select from catalogue_changes
        where position > ${position}
        having exists (select from catalogue_changes where position = ${head.position} and mark = ${head.mark})
            and exists (select from catalogue_changes where position = ${confirmedPosition})
            and count(*) filter (where kind = 'everything') = 0
            and coalesce(sum(id_count / case kind when 'stock' then ${FIGURES_PER_PART} else 1 end), 0) <= greatest(
                ${ALWAYS_WORTH_SENDING},
                (select coalesce(max(id), 0) from parts) + (select coalesce(max(id), 0) from models)
            )`.execute(db);
    return rows.length > 0;
}

/** The walk over the next stretch of the log. It is empty when there is none. */
export async function walkAfter(db: Db, position: string): Promise<Walk> {
    const { rows } = await sql<{ kind: string; through: string }>`
        select kind, max(max(position)) over () as through
        from (
            select position, kind, sum(id_count) over (order by position) as ids_so_far
            from catalogue_changes where position > ${position} order by position limit ${ENTRIES_PER_STRETCH}
        ) entries
        where ids_so_far <= ${IDS_PER_STRETCH} group by kind`.execute(db);
    const kinds = ROW_KINDS.filter((kind) => rows.some((row) => row.kind === kind));
    return { through: rows[0]?.through ?? position, kinds, after: '0' };
}

/** Removes the oldest entries, and never the last. A copy that still needed them starts afresh. */
export async function trimChangeLog(system: Db): Promise<void> {
    await sql`
        delete from catalogue_changes where position < (
            select max(position) from (
                select position, logged_at, sum(id_count) over newest_first as ids, count(*) over newest_first as entries
                from catalogue_changes where position is not null
                window newest_first as (order by position desc)
            ) kept
            where logged_at < now() - make_interval(days => ${KEEP_DAYS})
                or ids > ${MAX_KEPT_IDS} or entries > ${MAX_KEPT_ENTRIES}
        )`.execute(system);
}
