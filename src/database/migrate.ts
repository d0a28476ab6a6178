import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import difference from 'lodash/difference';
import map from 'lodash/map';

import { MIGRATIONS_DIR } from '../config/paths';
import { OperatorError } from '../errors';
import { settleIfRestored } from './restored';
import type { Db } from './schema';

const NUMBERED_FILE = /^\d+_.+\.sql$/;
const DEFINITION_FILE = /^(functions|views)\b.+\.sql$/;

// Temporary tables are searched first unless placed last. An editor could otherwise put a table of their own in the
// way of a function that runs with the owner's rights.
const pinSearchPaths = sql`
    do $$
    declare
        privileged regprocedure;
    begin
        for privileged in select oid from pg_proc where prosecdef and pronamespace = 'public'::regnamespace loop
            execute format('alter function %s set search_path = public, pg_temp', privileged);
        end loop;
    end $$`;

async function filesLike(pattern: RegExp): Promise<string[]> {
    return (await readdir(MIGRATIONS_DIR, { recursive: true })).filter((file) => pattern.test(file)).sort();
}

function readSql(file: string): Promise<string> {
    return readFile(path.join(MIGRATIONS_DIR, file), 'utf8');
}

/** Gives whether any was new. Kysely's migrator began this table, but cannot share its transaction with other work. */
async function applyNumberedFiles(db: Db): Promise<boolean> {
    await sql`create table if not exists kysely_migration (name text primary key, timestamp text not null)`.execute(db);
    const applied = map((await sql<{ name: string }>`select name from kysely_migration`.execute(db)).rows, 'name');
    const known = (await filesLike(NUMBERED_FILE)).map((file) => path.basename(file, '.sql'));
    if (difference(applied, known).length > 0) {
        throw new OperatorError('A newer version of the server has upgraded this database. Run that version.');
    }
    const pending = difference(known, applied);
    for (const name of pending) {
        await sql.raw(await readSql(`${name}.sql`)).execute(db);
        await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(db);
    }
    return pending.length > 0;
}

/** Functions and views hold no data, so each has one current file. migrations/README.md has the rules. */
async function applyDefinitions(db: Db, haveTablesChanged: boolean): Promise<void> {
    const definitions = (await Promise.all((await filesLike(DEFINITION_FILE)).map(readSql))).join('\n');
    const checksum = createHash('sha256').update(definitions).digest('hex');
    const applied = await sql`select from applied_definitions where checksum = ${checksum}`.execute(db);
    if (applied.rows.length > 0 && !haveTablesChanged) return;

    // A function may call one whose file comes later.
    await sql`set local check_function_bodies = off`.execute(db);
    await sql.raw(definitions).execute(db);
    await pinSearchPaths.execute(db);
    await sql`delete from applied_definitions`.execute(db);
    await sql`insert into applied_definitions values (${checksum})`.execute(db);
}

/** Runs in one transaction under a lock, so nodes that start together apply each migration once. */
export function migrate(system: Db): Promise<void> {
    return system.transaction().execute(async (db) => {
        await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(db);
        await applyDefinitions(db, await applyNumberedFiles(db));
        await settleIfRestored(db);
    });
}
