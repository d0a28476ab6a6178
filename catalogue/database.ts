export type SqlValue = string | number | null;

/**
 * All that the catalogue asks of SQLite, which must have FTS5 and JSON. A binding may bind any number as a real, and
 * may keep every statement prepared: values are always parameters.
 */
export interface CatalogueDb {
    /** Runs one statement, and gives its rows by column name. */
    query<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
    /** How many records are indexed between two statements. JavaScript does nothing else meanwhile. */
    batchSize: number;
}

export class Sql {
    constructor(
        readonly text: string,
        readonly parameters: SqlValue[] = []
    ) {}

    all<Row>(db: CatalogueDb): Promise<Row[]> {
        return db.query<Row>(this.text, this.parameters);
    }

    async first<Row>(db: CatalogueDb): Promise<Row | undefined> {
        return (await this.all<Row>(db))[0];
    }

    /** For a statement that selects one JSON value, as `json`. That crosses from SQLite much faster than rows do. */
    async json<Value>(db: CatalogueDb): Promise<Value> {
        return JSON.parse((await this.all<{ json: string }>(db))[0]?.json ?? 'null') as Value;
    }

    /** For a statement that selects `id`. */
    async ids(db: CatalogueDb): Promise<number[]> {
        return (await this.all<{ id: number }>(db)).map(({ id }) => id);
    }

    async run(db: CatalogueDb): Promise<void> {
        await this.all(db);
    }
}

/** A statement or a piece of one. Values become parameters, arrays and objects as JSON. */
export function sql(pieces: TemplateStringsArray, ...values: (Sql | SqlValue | object)[]): Sql {
    let text = pieces[0] ?? '';
    const parameters: SqlValue[] = [];
    values.forEach((value, place) => {
        if (value instanceof Sql) parameters.push(...value.parameters);
        else parameters.push(typeof value === 'object' && value !== null ? JSON.stringify(value) : value);
        // The plus hides a value from the planner, which would else prepare a LIMIT or GLOB anew for each one.
        text += (value instanceof Sql ? value.text : '+?') + pieces[place + 1];
    });
    return new Sql(text, parameters);
}

/** The right side of `in`. */
export function anyOf(values: SqlValue[]): Sql {
    return sql`(select value from json_each(${values}))`;
}

/** Selects rows that travel as one parameter, since each call into SQLite is costly on a phone. */
export function selectRows(rows: unknown[][]): Sql {
    const columns = new Sql((rows[0] ?? []).map((_, place) => `row->>'$[${place}]' as c${place}`).join(', '));
    // The offset keeps SQLite from merging the two selects, which would parse a row again for each column.
    return sql`select ${columns} from (select jsonb(value) as row from json_each(${rows}) limit -1 offset 0)`;
}

/** Selects `key` and `value`, four times as fast as rows. Keys may repeat, and must need no escaping in JSON. */
export function selectPairs(pairs: [key: string, value: number | bigint][]): Sql {
    const members = pairs.map((pair) => `"${pair[0]}":${pair[1]}`);
    return sql`select key, value from json_each(${`{${members.join()}}`})`;
}

/** Each row has a value for every column of the table, in order. */
export async function replaceRows(db: CatalogueDb, table: string, rows: unknown[][]): Promise<void> {
    if (rows.length > 0) await sql`insert or replace into ${new Sql(table)} ${selectRows(rows)}`.run(db);
}

/** By SQLite's own words, since the bindings have no code in common. */
export function isDamage(error: unknown): boolean {
    return /disk image is malformed|file is not a database|malformed database schema|fts5: corrupt/.test(String(error));
}

const lastWrites = new WeakMap<CatalogueDb, Promise<unknown>>();

/** Writers share one connection, so they take turns. */
export function inTransaction<Result>(db: CatalogueDb, write: () => Promise<Result>): Promise<Result> {
    async function attempt(): Promise<Result> {
        await sql`begin immediate`.run(db);
        try {
            const result = await write();
            await sql`commit`.run(db);
            return result;
        } catch (error) {
            // SQLite has already rolled back if the disk is full.
            await sql`rollback`.run(db).catch(() => undefined);
            throw error;
        }
    }
    const turn = (lastWrites.get(db) ?? Promise.resolve()).then(attempt, attempt);
    lastWrites.set(db, turn);
    return turn;
}
