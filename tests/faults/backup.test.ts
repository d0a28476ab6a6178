import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import { withRuntime } from '../../src/cli/lifecycle';
import { MIGRATIONS_DIR } from '../../src/config/paths';
import { readSettings } from '../../src/config/settings';
import { storeImage } from '../../src/services/media/images.service';
import { seedPart } from '../support/catalogue';
import { runSpares, spawnServer } from '../support/cli';
import { makeCustomerRecords } from '../support/customerRecords';
import { seedManual } from '../support/manuals';
import { plainImage } from '../support/photos';
import { databaseUrl, postgresProgram, startPostgresCluster, withClient } from '../support/postgresCluster';
import { createAccount, TEST_PASSWORD } from '../support/testServer';

const scratch = mkdtempSync(path.join(tmpdir(), 'spares-backup-'));
const cleanUps: (() => unknown)[] = [() => rmSync(scratch, { recursive: true })];
afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

/** A machine prepared as the deployment manual says. */
async function newInstallation(name: string) {
    const cluster = await startPostgresCluster();
    cleanUps.push(cluster.stop);
    const env = { ...process.env, OWNER_PASSWORD: 'owner', EDITOR_PASSWORD: 'editor' };
    execFileSync(postgresProgram('psql'), [cluster.adminUrl, '-f', path.join(MIGRATIONS_DIR, 'setup.sql')], { env });
    return {
        cluster,
        environment: { DATABASE_URL: databaseUrl(cluster.adminUrl, 'spares'), DATA_DIR: path.join(scratch, name) }
    };
}

async function serve(environment: NodeJS.ProcessEnv) {
    const server = await spawnServer(environment);
    cleanUps.push(() => server.stop('SIGKILL'));
    return server;
}

test('a backup taken while serving restores on another machine, whole and still private', async () => {
    const { environment: live } = await newInstallation('live');
    // Started together on an empty database, the nodes apply each migration once.
    const [server] = await Promise.all([serve(live), serve(live)]);
    const { customer, stranger, part, picture } = await withRuntime(async (runtime) => {
        const db = runtime.database.system;
        const picture = await storeImage(runtime.publicDir, await plainImage().png().toBuffer());
        const part = await seedPart(db, {
            partNumber: 'AB-1234',
            name: 'Türdichtung',
            fits: ['Combi 61'],
            imageUrls: [picture.full]
        });
        await seedManual(runtime, { title: 'Service manual', pages: ['Fault E42: replace AB-1234'] });
        return { customer: await createAccount(db), stranger: await createAccount(db), part, picture };
    }, readSettings(live));
    const apiOf = (url: string, { token } = customer) => supertest.agent(url).auth(token, { type: 'bearer' });
    const records = await makeCustomerRecords(server.url, { ...customer, api: apiOf(server.url) }, part.id, 'kept');
    records.chat.close();

    const { fileUrl } = (await apiOf(server.url).get('/manuals')).body.items[0];
    const paths = [
        ...['/search?q=turdichtung', `/parts/${part.id}`, '/manual-pages?q=E42', fileUrl, picture.full],
        ...['/chat/messages', `/lists/${records.list.id}`, '/requests', records.photos[0]]
    ];
    const readAll = (url: string, session = customer) =>
        Promise.all(paths.map(async (address) => (await apiOf(url, session).get(address).expect(200)).body));
    const before = await readAll(server.url);
    const folder = path.join(scratch, 'backup');
    expect(await runSpares(['backup', folder], live)).toMatchObject({ exitCode: 0, stderr: '' });
    expect(await runSpares(['restore', folder], live)).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining('empty')
    });

    const request = { manufacturer: 'Norvale', description: 'A black door latch', quantity: 1, contactPref: 'email' };
    const lost = await apiOf(server.url).post('/part-id-requests').send(request).expect(201);
    const { cursor } = (await apiOf(server.url).get('/catalogue/feed').expect(200)).body;
    await apiOf(server.url).post('/auth/logout').expect(204);

    const { cluster, environment: spare } = await newInstallation('spare');
    expect(await runSpares(['restore', folder], spare)).toMatchObject({ exitCode: 0, stderr: '' });
    const restored = await serve(spare);
    await apiOf(restored.url).get('/lists').expect(401);
    const signIn = async ({ user: { email } } = customer) =>
        (await supertest(restored.url).post('/auth/login').send({ email, password: TEST_PASSWORD })).body;
    expect(await readAll(restored.url, await signIn(customer))).toEqual(before);
    const strangerApi = apiOf(restored.url, await signIn(stranger));
    await strangerApi.get(`/lists/${records.list.id}`).expect(404);
    expect((await strangerApi.get('/catalogue/feed').query({ cursor })).body.afresh).toBe(true);
    const next = await strangerApi.post('/part-id-requests').send(request).expect(201);
    expect(Number(next.body.ref.slice(3))).toBeGreaterThan(Number(lost.body.ref.slice(3)));

    await withClient(cluster.adminUrl, (admin) => admin.query('alter role spares_app bypassrls'));
    await expect(spawnServer(spare)).rejects.toThrow('can bypass row-level security');
}, 600_000);
