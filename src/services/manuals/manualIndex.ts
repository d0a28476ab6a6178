import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';
import chunk from 'lodash/chunk';
import max from 'lodash/max';

import { printedNumbersIn } from '../../../contract/printedNumbers';
import { INDEX_VERSION, type IndexEntry, wordIndexOf } from '../../../contract/wordIndex';
import type { Db } from '../../database/schema';

const PAGES_PER_INSERT = 100;
const KEYS_PER_INSERT = 2_000;

interface NumberEntry {
    key: string;
    unless: string[];
    pages: number[];
}

export interface ManualIndex {
    texts: string[];
    terms: IndexEntry[];
    numbers: NumberEntry[];
}

async function numberIndexOf(texts: string[], pause: () => Promise<void>): Promise<NumberEntry[]> {
    const entries = new Map<string, NumberEntry>();
    for (const [offset, text] of texts.entries()) {
        for (const { key, unless } of printedNumbersIn(text, offset + 1)) {
            const reading = [key, ...unless].join();
            const entry = entries.get(reading) ?? { key, unless, pages: [] };
            if (entry.pages.at(-1) !== offset + 1) entry.pages.push(offset + 1);
            entries.set(reading, entry);
        }
        await pause();
    }
    return [...entries.values()];
}

/** Requests get a turn between pages. */
export async function indexOf(texts: string[], stopping?: AbortSignal): Promise<ManualIndex> {
    const pause = (): Promise<void> => setImmediate().then(() => stopping?.throwIfAborted());
    return { texts, terms: await wordIndexOf(texts, pause), numbers: await numberIndexOf(texts, pause) };
}

async function replaceRows(
    db: Db,
    table: 'manual_terms' | 'manual_numbers',
    manualId: string,
    entries: object[]
): Promise<void> {
    await sql`delete from ${sql.table(table)} where manual_id = ${manualId}`.execute(db);
    for (const some of chunk(entries, KEYS_PER_INSERT)) {
        const rows = JSON.stringify(some.map((entry) => ({ ...entry, manual_id: manualId })));
        await sql`insert into ${sql.table(table)} select * from json_populate_recordset(null::${sql.table(table)}, ${rows})`.execute(
            db
        );
    }
}

export async function replaceIndex(db: Db, manualId: string, { texts, terms, numbers }: ManualIndex): Promise<void> {
    await sql`update manuals set index_version = ${INDEX_VERSION}, content_version = content_version + 1 where id = ${manualId}`.execute(
        db
    );
    await db.deleteFrom('manualPages').where('manualId', '=', manualId).execute();
    const pages = texts.map((text, offset) => ({ manualId, page: offset + 1, text }));
    for (const rows of chunk(pages, PAGES_PER_INSERT)) await db.insertInto('manualPages').values(rows).execute();
    const weighed = terms.map((entry) => ({ ...entry, best: max(entry.weights) }));
    await replaceRows(db, 'manual_terms', manualId, weighed);
    await replaceRows(db, 'manual_numbers', manualId, numbers);
}

/** False when no manual is left. The slow part is outside the transaction, which the embedded database has one of. */
async function reindexOne(db: Db, stopping: AbortSignal): Promise<boolean> {
    // At random, so that several nodes seldom take the same one.
    const { rows } = await sql<{ id: string; contentVersion: number; texts: string[] }>`
        select id, content_version, array(select text from manual_pages where manual_id = id order by page) as texts
        from (
            select id, content_version from manuals where index_version < ${INDEX_VERSION} and sha256 is not null
            order by random() limit 1
        ) outdated`.execute(db);
    if (!rows[0]) return false;
    const { id, contentVersion, texts } = rows[0];
    const index = await indexOf(texts, stopping);
    await db.transaction().execute(async (writer) => {
        const unchanged =
            await sql`select from manuals where id = ${id} and content_version = ${contentVersion} for no key update`.execute(
                writer
            );
        if (unchanged.rows.length === 0) return;
        await replaceIndex(writer, id, index);
        await sql`select refresh_manual_names(${[id]})`.execute(writer);
    });
    return true;
}

/** Indexes again the manuals that an earlier release indexed. Each is searched by its old index until its turn. */
export async function reindexOutdatedManuals(db: Db, stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted && (await reindexOne(db, stopping)));
}
