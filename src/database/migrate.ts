import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';

import { MIGRATIONS_DIR } from '../config/paths';
import type { Db } from './schema';

async function getMigrations(): Promise<Record<string, Migration>> {
    const files = (await readdir(MIGRATIONS_DIR)).filter((file) => /^\d+_.+\.sql$/.test(file));
    const toMigration = (file: string): Migration => ({
        up: async (db) => void (await sql.raw(await readFile(path.join(MIGRATIONS_DIR, file), 'utf8')).execute(db))
    });
    return Object.fromEntries(files.map((file) => [path.basename(file, '.sql'), toMigration(file)]));
}

/** Runs in one transaction under a lock, so nodes that start together apply each migration once. */
export async function migrate(db: Db): Promise<void> {
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error;
}
