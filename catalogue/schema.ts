import { type CatalogueDb, inTransaction, Sql, sql } from './database';

/** Raise it when the tables change, or the terms that any text is indexed under. */
export const COPY_VERSION = 4;

/** What a row of `codes` is to its part. */
export const CODE = { number: 0, oldNumber: 1, stockCode: 2, barcode: 3 } as const;

// A text index holds no text, only which rows have each term. Terms are made in JavaScript and joined by spaces.
const TEXT_INDEX = `fts5(terms, content = '', detail = none, columnsize = 0, tokenize = "ascii tokenchars ':./+?'")`;
export const TEXT_INDEXES = ['part_words', 'part_fragments', 'model_words'] as const;

// There are no foreign keys, since the feed may name a record before it sends it. `pass` is the full pass during
// which the feed last sent a record; it is null for one that the feed does not keep fresh.
const TABLES = [
    `copy (
        cursor text, pass integer not null, progress real, holds text, as_of text, applied_at integer not null
    )`,
    `makers (
        id integer primary key, name text not null, sector text not null, logo_url text, model_count integer,
        manual_count integer, key text not null, first_word text not null, sort_key text not null, pass integer
    )`,
    'maker_words (word text, maker_id integer, primary key (word, maker_id)) without rowid',
    `models (
        id integer primary key, maker_id integer not null, name text not null, code text, equipment_type text,
        part_count integer, manual_count integer, keys text not null, words text not null, sort_key text not null,
        pass integer
    )`,
    `model_keys (
        shape text, key text, model_id integer, maker_id integer, is_alias integer, primary key (shape, key, model_id)
    ) without rowid`,
    `parts (
        id integer primary key, maker_id integer not null, active integer not null, rank integer not null,
        key text not null, old_keys text, number text not null, name text not null, category text not null,
        spin_set_id integer, stock_code text, images text, models text, notes text, model_count integer,
        replaces text, barcodes text, description text
    )`,
    // Apart from `parts` and narrow, because every stock import touches each row. Every part has one.
    `stock (
        part_id integer primary key, quantity integer not null, expected_date text, updated_at integer, pass integer,
        seen_at integer
    )`,
    'codes (kind integer, key text, part_id integer, primary key (kind, key, part_id)) without rowid',
    'fitment (model_id integer, part_id integer, primary key (model_id, part_id)) without rowid',
    // How many parts have each word in each field. It completes and corrects words.
    'vocabulary (word text primary key, names integer, heads integer, details integer) without rowid',
    'synonyms (key text, id integer, terms text not null, pass integer, primary key (key, id)) without rowid',
    'manuals (id integer primary key, sort_key text not null, record text not null, pass integer)',
    'manual_models (model_id integer, manual_id integer, primary key (model_id, manual_id)) without rowid',
    'pins (model_id integer primary key, model text not null, fits text not null)'
];

const SCHEMA = [
    ...TABLES.map((table) => `create table ${table}`),
    ...TEXT_INDEXES.map((name) => `create virtual table ${name} using ${TEXT_INDEX}`),
    // Merging eight segments at a time, and not four, rewrites each entry fewer times during a build.
    ...TEXT_INDEXES.map((name) => `insert into ${name} (${name}, rank) values ('automerge', 8)`),
    // Small pages let a search for a rare word and a common one skip most of the common one's entries.
    `insert into part_words (part_words, rank) values ('pgsz', 500)`,
    'create index models_in_order on models (maker_id, sort_key)',
    'create index models_by_type on models (maker_id, equipment_type, sort_key) where equipment_type is not null',
    'create index models_of_manual on manual_models (manual_id)',
    'insert into copy (pass, applied_at) values (0, 0)',
    `pragma user_version = ${COPY_VERSION}`
];

/** Makes the tables in an empty database. False if it holds a copy of another version, which cannot be used. */
export async function prepareCopy(db: CatalogueDb): Promise<boolean> {
    const version = (await sql`pragma user_version`.first<{ user_version: number }>(db))?.user_version;
    if (version) return version === COPY_VERSION;
    // The file then shrinks when rows go. The setting takes hold at a vacuum.
    await sql`pragma auto_vacuum = full`.run(db);
    await sql`vacuum`.run(db);
    await inTransaction(db, async () => {
        for (const statement of SCHEMA) await new Sql(statement).run(db);
    });
    return true;
}
