import { type CatalogueDb, selectPairs, Sql, sql } from '../database';
import type { TEXT_INDEXES } from '../schema';
import { entryNumberOf } from '../terms';

/** Whether records are entering the indexes or leaving them. They leave under the terms that they entered with. */
export type Change = 'add' | 'remove';

export type IndexEntry = [id: number, rank: number, terms: string];

export async function changeTextIndex(
    db: CatalogueDb,
    index: (typeof TEXT_INDEXES)[number],
    change: Change,
    entries: IndexEntry[]
): Promise<void> {
    if (entries.length === 0) return;
    const table = new Sql(index);
    // FTS5 writes a new segment whenever a row comes out of order.
    entries.sort((a, b) => a[1] - b[1] || a[0] - b[0]);
    const pairs = entries.map(([id, rank, terms]): [string, number | bigint] => [terms, entryNumberOf(rank, id)]);
    await sql`
        insert into ${table} (${table}, rowid, terms)
        select ${change === 'remove' ? 'delete' : null}, value, key
        from (${selectPairs(pairs)})`.run(db);
}

/** For a table that is itself an index. `columns` are all of its columns. */
export async function changeRows(
    db: CatalogueDb,
    table: string,
    columns: string,
    change: Change,
    rows: Sql
): Promise<void> {
    const statement =
        change === 'add'
            ? sql`insert or ignore into ${new Sql(table)} (${new Sql(columns)}) ${rows}`
            : sql`delete from ${new Sql(table)} where (${new Sql(columns)}) in (${rows})`;
    await statement.run(db);
}
