import { CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';

import type { Settings } from '../../config/settings';
import { columnParsers } from '../../database/columnParsers';
import type { Db } from '../../database/schema';
import { OperatorError } from '../../errors';

const EDITOR_ROLE = 'catalogue_editor';
const STATEMENT_TIMEOUT_MS = 120_000;
const MAX_RESULT_ROWS = 10_000;

export interface Statement {
    sql: string;
    parameters: unknown[];
}

/** Runs the console's SQL as the catalogue editor. */
export interface EditorSql {
    /** One transaction. Gives each statement's rows. */
    run(statements: Statement[]): Promise<unknown[][]>;
    close(): Promise<void>;
}

async function runAll(db: Db, statements: Statement[]): Promise<unknown[][]> {
    const results: unknown[][] = [];
    for (const statement of statements) {
        const { rows } = await db.executeQuery(CompiledQuery.raw(statement.sql, statement.parameters));
        if (rows.length > MAX_RESULT_ROWS) throw new Error(`That gives over ${MAX_RESULT_ROWS} rows. Add a LIMIT.`);
        results.push(rows);
    }
    return results;
}

/** The embedded database has no logins, so the role guards against slips only: SQL can set it aside. */
export function embeddedEditor(system: Db): EditorSql {
    async function runAsEditor(connection: Db, statements: Statement[]): Promise<unknown[][]> {
        try {
            await sql`set role ${sql.id(EDITOR_ROLE)}`.execute(connection);
            return await connection.transaction().execute((db) => runAll(db, statements));
        } finally {
            // The API shares this session.
            await sql`reset session authorization; set role none; reset all; set time zone 'UTC'`.execute(connection);
        }
    }
    return {
        run: (statements) =>
            system
                .withoutPlugins()
                .connection()
                .execute((connection) => runAsEditor(connection, statements)),
        close: async () => undefined
    };
}

/** Absent when the database is embedded. */
export function editorUrlOf({ CONSOLE_DATABASE_URL, DATABASE_URL }: Settings): string | undefined {
    if (CONSOLE_DATABASE_URL || !DATABASE_URL) return CONSOLE_DATABASE_URL;
    const url = new URL(DATABASE_URL);
    url.password = '';
    url.searchParams.delete('password');
    url.searchParams.set('user', EDITOR_ROLE);
    return url.href;
}

async function checkLogin(db: Db): Promise<void> {
    const { rows } = await sql`
        select from pg_roles
        where pg_has_role(oid, 'member') and has_any_column_privilege(oid, 'users', 'select')`
        .execute(db)
        .catch((error: Error) => {
            throw new OperatorError(
                `The console cannot use the database: ${error.message}. ` +
                    `Start the server once, and set CONSOLE_DATABASE_URL to the ${EDITOR_ROLE} login.`
            );
        });
    if (rows.length > 0) {
        throw new OperatorError(`The console's login can read customers' data. Sign it in as ${EDITOR_ROLE}.`);
    }
}

/** A login of its own, since SQL can undo SET ROLE. */
export async function postgresEditor(connectionString: string): Promise<EditorSql> {
    // A connection is used once, so nothing that a statement sets can linger.
    const limits = { max: 4, maxUses: 1, statement_timeout: STATEMENT_TIMEOUT_MS };
    const pool = new Pool({ connectionString, ...limits, types: columnParsers });
    pool.on('connect', (client) => client.on('error', () => undefined));
    const editor: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    await checkLogin(editor);
    return {
        run: (statements) => editor.transaction().execute((db) => runAll(db, statements)),
        close: () => editor.destroy()
    };
}
