import { createHash, randomBytes } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { withRuntime } from '../../src/cli/lifecycle';
import { MIGRATIONS_DIR, PACKAGE_ROOT } from '../../src/config/paths';
import { readSettings } from '../../src/config/settings';
import { openEmbeddedStore } from '../../src/database/embedded.store';
import { databaseUrl, withClient } from './postgresCluster';

export const schemaVersion = createHash('sha256')
    .update(
        readdirSync(MIGRATIONS_DIR, { recursive: true, encoding: 'utf8' })
            .filter((file) => file.endsWith('.sql'))
            .map((file) => readFileSync(path.join(MIGRATIONS_DIR, file)))
            .join()
    )
    .digest('hex')
    .slice(0, 16);

/** The embedded database is slow, so a long property test takes only the first third of its runs there. */
export const runsOutOf = (runs: number) => (process.env.TEST_POSTGRES_URL ? runs : Math.ceil(runs / 3));

const migrateAt = (environment: NodeJS.ProcessEnv) => withRuntime(async () => undefined, readSettings(environment));

async function copyEmbeddedTemplate(dataDir: string) {
    const cache = path.join(PACKAGE_ROOT, 'node_modules', '.cache', 'spares');
    const template = path.join(cache, `database-${schemaVersion}`);
    if (!existsSync(template)) {
        mkdirSync(cache, { recursive: true });
        const draft = mkdtempSync(`${template}-`);
        await migrateAt({ DATA_DIR: draft });
        // Another worker may have got there first.
        await rename(draft, template).catch(() => rm(draft, { recursive: true }));
    }
    cpSync(template, dataDir, { recursive: true });
}

function copyPostgresTemplate(adminUrl: string, name: string) {
    const template = `template_${schemaVersion}`;
    return withClient(adminUrl, async (admin) => {
        await admin.query('select pg_advisory_lock(hashtext($1))', [template]);
        if (!(await admin.query('select from pg_database where datname = $1', [template])).rowCount) {
            await admin.query(`create database ${name} owner spares_owner`);
            await migrateAt({ DATABASE_URL: databaseUrl(adminUrl, name) });
            await admin.query(`alter database ${name} rename to ${template}`);
        }
        await admin.query(`create database ${name} owner spares_owner template ${template}`);
    });
}

async function loadDump(dump: string, dataDir: string, name: string, adminUrl?: string) {
    if (adminUrl) {
        await withClient(adminUrl, (admin) => admin.query(`create database ${name} owner spares_owner`));
        await withClient(databaseUrl(adminUrl, name), (owner) => owner.query(dump));
    } else {
        const store = await openEmbeddedStore(dataDir);
        await store.ownerPool.query(dump).finally(store.close);
    }
}

/**
 * A database and a data folder: on PostgreSQL when given an administrator's URL, else embedded. It is empty and
 * migrated, or holds exactly the given dump.
 */
export async function createTestDatabase(adminUrl = process.env.TEST_POSTGRES_URL, dump?: string) {
    const dataDir = mkdtempSync(path.join(tmpdir(), 'spares-test-'));
    const name = `test_${randomBytes(8).toString('hex')}`;
    if (dump) await loadDump(dump, dataDir, name, adminUrl);
    else await (adminUrl ? copyPostgresTemplate(adminUrl, name) : copyEmbeddedTemplate(dataDir));
    return {
        /** Settings that point a server or a command at it. Recognition is costly, so only its own tests switch it on. */
        environment: {
            DATA_DIR: dataDir,
            DATABASE_URL: adminUrl ? databaseUrl(adminUrl, name) : '',
            RECOGNITION: 'off'
        },
        async remove() {
            if (adminUrl) await withClient(adminUrl, (admin) => admin.query(`drop database ${name} with (force)`));
            await rm(dataDir, { recursive: true, force: true });
        }
    };
}
