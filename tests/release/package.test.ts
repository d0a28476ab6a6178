import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import { PACKAGE_ROOT } from '../../src/config/paths';
import { eventually } from '../support/eventually';
import { freePort } from '../support/postgresCluster';

const project = mkdtempSync(path.join(tmpdir(), 'spares-package-'));
const installed = path.join(project, 'node_modules', 'spare-parts-catalog');
let bin: string;

// Installed by hand, since tests stay off the network: the packed files, beside only the dependencies that they declare.
beforeAll(() => {
    execFileSync('npm', ['pack', '--silent', '--pack-destination', project], {
        cwd: PACKAGE_ROOT,
        env: { ...process.env, NODE_ENV: undefined }
    });
    mkdirSync(installed, { recursive: true });
    const { name, version } = JSON.parse(readFileSync(path.join(PACKAGE_ROOT, 'package.json'), 'utf8'));
    execFileSync('tar', [
        '-xzf',
        path.join(project, `${name}-${version}.tgz`),
        '--strip-components=1',
        '-C',
        installed
    ]);
    const manifest = JSON.parse(readFileSync(path.join(installed, 'package.json'), 'utf8'));
    for (const dependency of Object.keys(manifest.dependencies)) {
        const link = path.join(project, 'node_modules', dependency);
        mkdirSync(path.dirname(link), { recursive: true });
        symlinkSync(path.join(PACKAGE_ROOT, 'node_modules', dependency), link);
    }
    bin = path.join(installed, manifest.bin.spares);
}, 600_000);
afterAll(() => rmSync(project, { recursive: true }));

async function whileRunning(args: string[], check: (api: ReturnType<typeof supertest>) => Promise<void>) {
    const port = await freePort();
    const env = { PATH: process.env.PATH, PORT: String(port), CONSOLE_PORT: '0' };
    const child = spawn(process.execPath, [bin, ...args], {
        cwd: project,
        env,
        stdio: ['ignore', 'ignore', 'inherit']
    });
    const exited = once(child, 'exit');
    const api = supertest(`http://127.0.0.1:${port}`);
    await eventually(() => api.get('/health').expect(204), 400_000)
        .then(() => check(api))
        .finally(() => child.kill());
    expect(await exited).toEqual([0, null]);
}

test(
    '`spares serve` serves the API and the app, with no demo data',
    () =>
        whileRunning(['serve', '--embedded'], async (api) => {
            expect((await api.get('/manufacturers')).body.items).toEqual([]);
            const [, script] = /<script src="([^"]+)"/.exec((await api.get('/app/parts/1').expect(200)).text) ?? [];
            await api.get(script).expect('Content-Type', /javascript/);
        }),
    600_000
);

test(
    '`spares demo` serves the demo',
    () =>
        whileRunning(['demo'], async (api) => {
            const [part] = (await api.get('/search?q=ab1234')).body.items;
            expect(part.partNumber).toBe('AB-1234');
            await api.get(part.thumbnailUrl).expect(200);
            expect((await api.get('/parts?barcode=5012345678900')).body.items[0].id).toBe(part.id);
            await eventually(
                async () => expect((await api.get('/manual-pages?q=E42')).body.items).not.toEqual([]),
                120_000
            );
        }),
    600_000
);
