import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import get from 'lodash/get';
import { Client } from 'pg';

import { RESTORE_MARK } from '../../database/restored';
import { OperatorError } from '../../errors';
import { isTemporary } from '../media/temporaryFiles';

export interface Installation {
    databaseUrl: string;
    mediaDir: string;
}

const DUMP = 'database.dump';
const MEDIA = 'media';

async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
    // Anyone on the machine can read a command line, so the password goes by the environment.
    const url = new URL(databaseUrl);
    const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
    url.password = '';
    await promisify(execFile)(tool, [`--dbname=${url.href}`, ...args], { env }).catch((error: Error) => {
        const missing = get(error, 'code') === 'ENOENT';
        throw new OperatorError(
            missing ? `Install PostgreSQL's client tools: ${tool} is not on the PATH.` : error.message
        );
    });
}

async function markEmptyDatabase(databaseUrl: string): Promise<void> {
    const client = new Client(databaseUrl);
    await client.connect();
    try {
        const tables = await client.query(`select from pg_tables where schemaname = 'public' and tablename <> $1`, [
            RESTORE_MARK
        ]);
        if (tables.rowCount) throw new OperatorError('The database has tables. Restore into an empty one.');
        await client.query(`create table if not exists ${RESTORE_MARK} ()`);
    } finally {
        await client.end();
    }
}

/** Throws if pg_dump is missing, or too old for the database. */
export function checkBackupTools(databaseUrl: string): Promise<void> {
    return runPostgresTool('pg_dump', databaseUrl, ['--schema-only', '--table=stock']);
}

/** Imports and clean-up jobs add and remove files all the while, and one that has gone is no longer needed. */
function unlessGone(error: unknown): [] {
    if (get(error, 'code') === 'ENOENT') return [];
    throw error;
}

async function copyMedia(from: string, to: string): Promise<void> {
    await mkdir(to, { recursive: true, mode: 0o700 });
    for (const entry of await readdir(from, { withFileTypes: true }).catch(unlessGone)) {
        const [source, copy] = [path.join(from, entry.name), path.join(to, entry.name)];
        if (isTemporary(source)) continue;
        if (entry.isDirectory()) await copyMedia(source, copy);
        else await cp(source, copy).catch(unlessGone);
    }
}

/** Safe while serving. Files are written before their rows, so copying them after the dump misses none that it names. */
export async function backUp({ databaseUrl, mediaDir }: Installation, folder: string): Promise<void> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty. Name a new folder.`);
    if (!existsSync(mediaDir))
        throw new OperatorError(`There is no ${mediaDir}. Set DATA_DIR as it is for the server.`);
    const unfinished = path.join(folder, `${DUMP}.unfinished`);
    try {
        await runPostgresTool('pg_dump', databaseUrl, ['--format=custom', `--file=${unfinished}`]);
        await copyMedia(mediaDir, path.join(folder, MEDIA));
    } catch (error) {
        for (const part of [unfinished, path.join(folder, MEDIA)]) await rm(part, { recursive: true, force: true });
        throw error;
    }
    await rename(unfinished, path.join(folder, DUMP));
}

/** Old tokens and references are dealt with when the database is next opened. */
export async function restore({ databaseUrl, mediaDir }: Installation, folder: string): Promise<void> {
    const dump = path.join(folder, DUMP);
    const media = path.join(folder, MEDIA);
    if (![dump, media].every(existsSync)) throw new OperatorError(`${folder} holds no finished backup.`);
    await markEmptyDatabase(databaseUrl);
    await copyMedia(media, mediaDir);
    await runPostgresTool('pg_restore', databaseUrl, ['--single-transaction', '--no-owner', '--no-comments', dump]);
}
