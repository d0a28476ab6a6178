import { randomUUID } from 'node:crypto';

import bcrypt from 'bcrypt';
import supertest from 'supertest';

import type { Role } from '../../contract/accounts.contract';
import { readSettings } from '../../src/config/settings';
import type { Db } from '../../src/database/schema';
import { openRuntime } from '../../src/runtime';
import { startServer } from '../../src/server';
import { USER_COLUMNS } from '../../src/services/accounts/accounts.service';
import { startSession } from '../../src/services/accounts/sessions.service';
import { createTestDatabase } from './testDatabase';

export const TEST_PASSWORD = 'combi-oven-61';
const passwordHash = bcrypt.hashSync(TEST_PASSWORD, 4);

/** A signed-in account, made without the cost of a real password hash. */
export async function createAccount(system: Db, role: Role = 'customer', details = {}) {
    const email = `${role}-${randomUUID().slice(0, 8)}@example.com`;
    const user = await system
        .insertInto('users')
        .values({ role, email, contactEmail: email, displayName: `Test ${role}`, companyName: 'Test Co', ...details })
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow();
    await system.insertInto('credentials').values({ userId: user.id, passwordHash }).execute();
    return { user, token: await startSession(system, user.id) };
}

/** The real server on a free loopback port, over an empty database unless it is given one. */
export async function startTestServer(
    overrides: NodeJS.ProcessEnv = {},
    existing?: Awaited<ReturnType<typeof createTestDatabase>>
) {
    const store = existing ?? (await createTestDatabase());
    const environment = { PORT: '0', LOG_LEVEL: 'error', RATE_LIMIT_FACTOR: '100', ...store.environment, ...overrides };
    const runtime = await openRuntime(readSettings(environment));
    const first = await startServer(runtime);
    const { url } = first;
    let running: typeof first | undefined = first;

    async function stop() {
        await running?.stop();
        running = undefined;
    }

    return {
        url,
        runtime,
        environment,
        /** As the owner, past row-level security. */
        db: runtime.database.system,
        guest: supertest(url),
        async account(role: Role = 'customer', details = {}) {
            const session = await createAccount(runtime.database.system, role, details);
            return { ...session, api: supertest.agent(url).auth(session.token, { type: 'bearer' }) };
        },
        /** The same account, signed in on another device. */
        async otherDeviceOf({ user }: Awaited<ReturnType<typeof createAccount>>) {
            const token = await startSession(runtime.database.system, user.id);
            return { user, token, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
        },
        /** Stops answering; the data stays. */
        stop,
        /** Answers again on the same port. */
        async resume() {
            running = await startServer({
                ...runtime,
                settings: { ...runtime.settings, PORT: Number(new URL(url).port) }
            });
        },
        async close() {
            await stop();
            await runtime.database.close();
            await store.remove();
        }
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['account']>>;
