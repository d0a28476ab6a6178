import { rmSync } from 'node:fs';
import path from 'node:path';

import supertest from 'supertest';

import { startServer } from '../../src/server';
import { checkAddress } from '../../src/services/monitoring/addressChecks';
import { checkRuntime } from '../../src/services/monitoring/doctor.service';
import type { Finding } from '../../src/services/monitoring/finding';
import { seedPart } from '../support/catalogue';
import { runSpares } from '../support/cli';
import { eventually } from '../support/eventually';
import { importLines } from '../support/imports';
import { seedManual } from '../support/manuals';
import { freePort } from '../support/postgresCluster';
import { serverForFile } from '../support/serverForFile';

const METRICS_TOKEN = 'only-for-prometheus';
const server = serverForFile({ METRICS_TOKEN });
const scrape = async () =>
    (await server.guest.get('/metrics').auth(METRICS_TOKEN, { type: 'bearer' }).expect(200)).text;

async function problemsIn(findings: AsyncIterable<Finding>) {
    const problems = [];
    for await (const { level, text } of findings) if (level === 'problem') problems.push(text);
    return problems;
}

async function forwardRequests(count: number) {
    for (let sent = 0; sent < count; sent++) await server.guest.get('/manuals').set('X-Forwarded-For', '192.0.2.7');
}

test('metrics need their token, and are not served until one is set', async () => {
    await server.guest.get('/metrics').expect(401);
    await (await server.account('agent')).api.get('/metrics').expect(401);
    const settings = { ...server.runtime.settings, METRICS_TOKEN: undefined };
    const plain = await startServer({ ...server.runtime, settings });
    const { status } = await supertest(plain.url).get('/metrics').auth('undefined', { type: 'bearer' });
    await plain.stop();
    expect(status).toBe(404);
});

test('metrics count requests by route, and tell the age of the stock feed once there is one', async () => {
    const part = await seedPart(server.db, { partNumber: 'A1' });
    await server.guest.get(`/parts/${part.id}/stock`).expect(200);
    await server.guest.get('/something-typed').expect(404);
    expect(await scrape()).not.toMatch(/stock_feed_age|something-typed/);
    await importLines(server.runtime, 'stock', ['part_number,quantity', 'A1,3']);
    const text = await scrape();
    expect(text).toContain('_count{method="GET",route="/parts/:id/stock",status="200"} 1');
    for (const figure of ['sockets_connected 0', 'push_outbox_waiting 0', 'manuals_waiting 0', 'database_up 1']) {
        expect(text).toContain(`\nspares_${figure}\n`);
    }
    expect(text).toMatch(/^spares_stock_feed_age_seconds -?\d\d?\b/m);
    expect(text).toMatch(/^spares_catalogue_lag_seconds \d/m);
    expect(text).toMatch(/^spares_disk_free_bytes \d{7}/m);
});

test('the doctor names a proxy that is not trusted, a stalled feed and missing media', async () => {
    const { runtime } = server;
    await forwardRequests(1);
    await seedManual(runtime, { title: 'Service manual', pages: ['Fault E42'] });
    expect(await problemsIn(checkAddress(runtime.settings, new URL(server.url)))).toEqual([]);
    expect(await problemsIn(checkRuntime(runtime))).toEqual([]);

    await server.db.deleteFrom('latestEvents').execute();
    await server.db.insertInto('latestEvents').values({ name: 'stock_import', happenedAt: '2020-01-01' }).execute();
    await forwardRequests(20);
    rmSync(path.join(runtime.publicDir, 'manuals'), { recursive: true });
    const expected = ['TRUSTED_PROXIES is 0', 'out of date', 'same DATA_DIR'].map((text) =>
        expect.stringContaining(text)
    );
    await eventually(async () => expect(await problemsIn(checkRuntime(runtime))).toEqual(expected));

    // A request that came directly shows that the headers were made up.
    await server.guest.get('/manuals');
    await eventually(async () => expect(await problemsIn(checkRuntime(runtime))).toEqual(expected.slice(1)));
});

test('metrics and the doctor count the manuals that wait for recognition', async () => {
    await server.db.deleteFrom('manuals').execute();
    await seedManual(server.runtime, { title: 'Parts list', pages: ['One', 'Two'] });
    expect(await scrape()).toMatch(/^spares_recognition_waiting 1$.*^spares_recognition_pages_waiting 2$/ms);
    const findings = [];
    for await (const finding of checkRuntime(server.runtime)) findings.push(finding);
    expect(findings).toContainEqual({ level: 'warning', text: expect.stringContaining('1. Pages left: 2. No node') });
});

test('the doctor fails, and still makes its other checks, when the database is out of reach', async () => {
    const DATABASE_URL = `postgres://spares_owner@127.0.0.1:${await freePort()}/spares`;
    const environment = { ...server.environment, DATABASE_URL, APNS_KEY_ID: 'K1' };
    const { exitCode, stdout } = await runSpares(['doctor', '--url', server.url], environment);
    expect(exitCode).toBe(1);
    expect(stdout).toMatch(/^ok +The server answers.*\nproblem +The database.*\nproblem +Push is off for iOS/);
});
