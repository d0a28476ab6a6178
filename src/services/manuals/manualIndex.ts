import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';
import chunk from 'lodash/chunk';

import { termsIn } from '../../../contract/manualSearch';
import { printedNumbersIn } from '../../../contract/printedNumbers';
import type { Db } from '../../database/schema';

const PAGES_PER_INSERT = 100;
const KEYS_PER_INSERT = 2_000;

type PagesByKey = Map<string, number[]>;

export interface ManualIndex {
    texts: string[];
    terms: PagesByKey;
    numbers: PagesByKey;
}

function note(index: PagesByKey, key: string, page: number): void {
    const pages = index.get(key);
    if (!pages) index.set(key, [page]);
    else if (pages.at(-1) !== page) pages.push(page);
}

/** Requests get a turn between pages. */
export async function indexOf(texts: string[]): Promise<ManualIndex> {
    const index: ManualIndex = { texts, terms: new Map(), numbers: new Map() };
    for (const [offset, text] of texts.entries()) {
        for (const { term } of termsIn(text)) note(index.terms, term, offset + 1);
        for (const { key } of printedNumbersIn(text, offset + 1)) note(index.numbers, key, offset + 1);
        await setImmediate();
    }
    return index;
}

async function insertKeys(db: Db, table: string, column: string, manualId: string, index: PagesByKey): Promise<void> {
    for (const entries of chunk([...index], KEYS_PER_INSERT)) {
        await sql`
            insert into ${sql.table(table)} (manual_id, ${sql.ref(column)}, pages)
            select ${manualId}, key, pages::smallint[]
            from unnest(
                ${entries.map(([key]) => key)}::text[], ${entries.map(([, pages]) => `{${pages.join()}}`)}::text[]
            ) entry(key, pages)`.execute(db);
    }
}

export async function replaceIndex(db: Db, manualId: string, { texts, terms, numbers }: ManualIndex): Promise<void> {
    for (const table of ['manualPages', 'manualTerms', 'manualNumbers'] as const) {
        await db.deleteFrom(table).where('manualId', '=', manualId).execute();
    }
    const pages = texts.map((text, offset) => ({ manualId, page: offset + 1, text }));
    for (const rows of chunk(pages, PAGES_PER_INSERT)) await db.insertInto('manualPages').values(rows).execute();
    await insertKeys(db, 'manualTerms', 'term', manualId, terms);
    await insertKeys(db, 'manualNumbers', 'key', manualId, numbers);
}
