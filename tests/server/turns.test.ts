import { sql } from 'kysely';
import range from 'lodash/range';

import { removeLapsedSessions } from '../../src/services/accounts/sessions.service';
import { dropExpiredPushes } from '../../src/services/push/outbox.service';
import { removeDeadUploads } from '../../src/services/uploads/uploads.service';
import { connectChat } from '../support/chatSockets';
import { eventually } from '../support/eventually';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
// The embedded database has one connection, so nothing can be held up beside it.
const testOnPostgres = process.env.TEST_POSTGRES_URL ? test : test.skip;

testOnPostgres.each([
    ['/manual-pages?q=pump', 'manual_terms'],
    ['/models/1/drawings', 'diagrams']
])("a guest's 60 slow calls to %s leave the database to everyone else", async (address, table) => {
    const { api, token } = await server.account();
    const chat = await connectChat(server.url, token);
    let answered = 0;
    const { calls } = await server.db.transaction().execute(async (db) => {
        await sql`lock table ${sql.table(table)}`.execute(db);
        const calls = range(60).map(() =>
            server.guest
                .get(address)
                .expect(200)
                .then(() => answered++)
        );
        const waiters = sql`select from pg_locks where relation = ${table}::regclass and not granted
            and pg_backend_pid() = any (pg_blocking_pids(pid))`;
        await eventually(async () => expect((await waiters.execute(db)).rows).toHaveLength(6));
        expect(await chat.send({ text: 'Still there?' })).toHaveProperty('message');
        await api.get('/search?q=pump').expect(200);
        await server.guest.get('/health').expect(204);
        expect(answered).toBe(0);
        return { calls };
    });
    await Promise.all(calls);
    chat.close();
});

testOnPostgres("pruning waits for an account's deletion, and holds none of its rows meanwhile", async () => {
    const { user } = await server.account();
    const { jobs } = await server.db.transaction().execute(async (db) => {
        await sql`select delete_account(${user.id})`.execute(db);
        const jobs = [removeLapsedSessions(server.db), dropExpiredPushes(server.db), removeDeadUploads(server.runtime)];
        const waiters = sql`select from pg_locks where locktype = 'advisory' and not granted
            and pg_backend_pid() = any (pg_blocking_pids(pid))`;
        await eventually(async () => expect((await waiters.execute(db)).rows).toHaveLength(jobs.length));
        return { jobs };
    });
    await Promise.all(jobs);
});
