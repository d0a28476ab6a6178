import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import get from 'lodash/get';
import { Client } from 'pg';

import { OperatorError } from '../../errors';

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

async function isEmptyDatabase(databaseUrl: string): Promise<boolean> {
    const client = new Client(databaseUrl);
    await client.connect();
    const tables = await client.query(`select from pg_tables where schemaname = 'public'`).finally(() => client.end());
    return tables.rowCount === 0;
}

/** Safe while serving. Files are written before their rows, so copying them after the dump misses none that it names. */
export async function backUp({ databaseUrl, mediaDir }: Installation, folder: string): Promise<void> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty. Name a new folder.`);
    if (!existsSync(mediaDir))
        throw new OperatorError(`There is no ${mediaDir}. Set DATA_DIR as it is for the server.`);
    const unfinished = path.join(folder, `${DUMP}.unfinished`);
    await runPostgresTool('pg_dump', databaseUrl, ['--format=custom', `--file=${unfinished}`]);
    await cp(mediaDir, path.join(folder, MEDIA), { recursive: true });
    await rename(unfinished, path.join(folder, DUMP));
}

export async function restore({ databaseUrl, mediaDir }: Installation, folder: string): Promise<void> {
    const dump = path.join(folder, DUMP);
    if (!existsSync(dump)) throw new OperatorError(`${folder} holds no finished backup.`);
    if (!(await isEmptyDatabase(databaseUrl)))
        throw new OperatorError('The database has tables. Restore into an empty one.');
    await cp(path.join(folder, MEDIA), mediaDir, { recursive: true });
    await runPostgresTool('pg_restore', databaseUrl, ['--single-transaction', '--no-owner', '--no-comments', dump]);
    await runPostgresTool('vacuumdb', databaseUrl, ['--analyze', '--quiet']);
}
