import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import { runSpares, spawnSpares } from '../support/cli';
import { eventually } from '../support/eventually';

const LOAD_TIMEOUT_MS = 400_000;

const scratch = mkdtempSync(path.join(tmpdir(), 'spares-demo-'));
const folder = path.join(scratch, 'demo');
const realData = path.join(scratch, 'real');
const children: ChildProcess[] = [];

afterAll(() => {
    children.forEach((child) => child.kill('SIGKILL'));
    rmSync(scratch, { recursive: true, force: true, maxRetries: 3 });
});

/** Resolves once the demo has printed the given words. */
async function startDemo(awaited = 'Press Ctrl-C') {
    const child = spawnSpares(['demo', '--folder', folder], {
        PORT: '0',
        DATA_DIR: realData,
        DATABASE_URL: 'unusable'
    });
    children.push(child);
    const exited = once(child, 'exit');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    await eventually(() => expect(output.includes(awaited) || child.exitCode !== null).toBe(true), LOAD_TIMEOUT_MS);
    expect(output).toContain(awaited);
    return {
        output,
        signIns: [...output.matchAll(/(\S+@\S+) +password (\S+)/g)].map(([, email, password]) => ({ email, password })),
        url: /(http\S+)\/app\//.exec(output)?.[1] ?? '',
        async stop(signal: NodeJS.Signals) {
            child.kill(signal);
            return (await exited)[0];
        }
    };
}

test("a folder of somebody's files is refused and left alone", async () => {
    const theirs = mkdtempSync(path.join(scratch, 'theirs-'));
    writeFileSync(path.join(theirs, 'notes.txt'), 'keep');
    const refused = await runSpares(['demo', '--folder', theirs], {});
    expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("not the demo's") });
    expect(readdirSync(theirs)).toEqual(['notes.txt']);
});

test(
    'the demo survives an interrupted load, serves all that it promises, and loads only once',
    async () => {
        await (await startDemo('Drawing the parts')).stop('SIGKILL');
        const first = await startDemo();
        const guest = supertest(first.url);
        const get = async (address: string) => (await guest.get(address).expect(200)).body;

        const [found] = (await get('/parts?barcode=5012345678900')).items;
        const part = await get(`/parts/${found.id}`);
        expect(part).toMatchObject({ partNumber: 'AB-1234', stock: { state: 'in_stock' } });
        expect(part.imageUrls).toHaveLength(3);
        await get(part.thumbnailUrl);
        expect(await get(`/spin-sets/${part.spinSetId}`)).toMatchObject({ frameCount: 36 });
        expect((await get('/search?q=ab0987')).items[0].id).toBe(part.id);
        expect((await get('/manufacturers')).items).toHaveLength(40);
        expect((await get('/manual-pages?q=E42')).items[0].snippet).toContain('E42');
        expect(JSON.stringify(part)).toContain('combi oven parts manual');

        const sessions = await Promise.all(first.signIns.map((signIn) => guest.post('/auth/login').send(signIn)));
        expect(sessions.map(({ body }) => body.user.role)).toEqual(['customer', 'agent']);
        const twice = await runSpares(['demo', '--folder', folder], {});
        expect(twice).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already running') });
        expect(await first.stop('SIGINT')).toBe(0);

        const restartedAt = Date.now();
        const second = await startDemo();
        expect(second.output).not.toContain('Drawing');
        expect(second.signIns).toEqual(first.signIns);
        await eventually(async () => {
            const stock = (await supertest(second.url).get(`/parts/${part.id}/stock`)).body;
            expect(Date.parse(stock.updatedAt)).toBeGreaterThan(restartedAt);
        });
        expect(await second.stop('SIGTERM')).toBe(0);
        expect(existsSync(realData)).toBe(false);
    },
    2 * LOAD_TIMEOUT_MS
);
