import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../config/settings';
import { OperatorError, SIGNED_OUT } from '../errors';
import { openEmbeddedStore } from './embedded.store';
import { migrate } from './migrate';
import { openPostgresStore } from './postgres.store';
import type { Db } from './schema';
import type { Store } from './store';

const REQUEST_ROLE = 'spares_app';

/**
 * The embedded database has one connection. Work inside a transaction must use the `Db` it was given:
 * a query on `system` or `guest` would wait for that transaction for ever.
 */
export interface Database extends Pick<Store, 'listen' | 'watch' | 'close'> {
    /** The owner, whom row-level security does not bind. For sign-in, imports and jobs. */
    system: Db;
    /** The request role with no caller: it sees the catalogue and nobody's records. */
    guest: Db;
    /** One transaction under row-level security. The account cannot be deleted during it. */
    asCaller<T>(userId: string, work: (db: Db) => Promise<T>): Promise<T>;
    /** The owner's connections, for COPY and for libraries that want a pool. Absent when embedded. */
    pool?: Pool;
}

const currentRoles = new WeakMap<PoolClient, string>();

function connectAs(pool: Pool, role: string): Db {
    async function connect(): Promise<PoolClient> {
        const client = await pool.connect();
        if (currentRoles.get(client) === role) return client;
        await client.query(`set role ${role}`).catch((error: Error) => {
            client.release(error);
            throw error;
        });
        currentRoles.set(client, role);
        return client;
    }
    return new Kysely({
        dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
        plugins: [new CamelCasePlugin()]
    });
}

async function checkRequestRole(system: Db): Promise<void> {
    const { rows } = await sql<{ bypasses: boolean }>`
        select rolsuper or rolbypassrls or pg_has_role(oid, current_user, 'usage') as bypasses
        from pg_roles where rolname = ${REQUEST_ROLE}`.execute(system);
    if (!rows[0]) {
        throw new OperatorError(`The role ${REQUEST_ROLE} is missing. Run migrations/roles.sql as an administrator.`);
    }
    if (rows[0].bypasses) {
        throw new OperatorError(`The role ${REQUEST_ROLE} can bypass row-level security. Take that right from it.`);
    }
}

/** Opens the configured database and brings its schema up to date. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, logger: Logger): Promise<Database> {
    const store = DATABASE_URL ? openPostgresStore(DATABASE_URL, logger) : await openEmbeddedStore(DATA_DIR);
    const system = connectAs(store.ownerPool, 'none');
    const guest = connectAs(store.requestPool, REQUEST_ROLE);
    try {
        await checkRequestRole(system);
        await migrate(system);
    } catch (error) {
        await store.close();
        throw error;
    }
    return {
        system,
        guest,
        asCaller: (userId, work) =>
            guest.transaction().execute(async (db) => {
                const { rows } = await sql<{ exists: boolean }>`
                    select set_config('spares.caller_id', ${userId}, true), hold_account(${userId}) as exists`.execute(
                    db
                );
                if (!rows[0]?.exists) throw SIGNED_OUT;
                return work(db);
            }),
        pool: DATABASE_URL ? store.ownerPool : undefined,
        listen: store.listen,
        watch: store.watch,
        close: store.close
    };
}
