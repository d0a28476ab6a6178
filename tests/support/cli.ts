import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { PACKAGE_ROOT, TYPESCRIPT_LOADER } from '../../src/config/paths';

const ENTRY_POINTS = { source: 'src/cli/main.ts', built: 'dist/src/cli/main.js' };
type Form = keyof typeof ENTRY_POINTS;

/** `spares` in its own process, with only the given settings. Its start and memory are measured on the built form. */
export function spawnSpares(
    args: string[],
    environment: NodeJS.ProcessEnv,
    preload: string[] = [],
    form: Form = 'source'
) {
    const main = path.join(PACKAGE_ROOT, ENTRY_POINTS[form]);
    const env = { PATH: process.env.PATH, ...environment };
    const loaders = [...(form === 'source' ? [TYPESCRIPT_LOADER] : []), ...preload].flatMap((module) => [
        '--require',
        module
    ]);
    return spawn(process.execPath, [...loaders, main, ...args], { cwd: PACKAGE_ROOT, env });
}

export async function runSpares(args: string[], environment: NodeJS.ProcessEnv, input = '') {
    const child = spawnSpares(args, environment);
    child.stdin.end(input);
    const [stdout, stderr, [exitCode]] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'exit')
    ]);
    return { stdout, stderr, exitCode };
}

/** `spares serve` in its own process, to kill or measure. A preloaded module can add a baseline to `allRoutes`. */
export async function spawnServer(environment: NodeJS.ProcessEnv, preload: string[] = [], form?: Form) {
    const args = environment.DATABASE_URL ? ['serve'] : ['serve', '--embedded'];
    const child = spawnSpares(args, { PORT: '0', ...environment }, preload, form);
    const exited = once(child, 'exit');
    const errors = text(child.stderr);
    const logged: Buffer[] = [];
    child.stdout.on('data', (chunk) => logged.push(chunk));
    const url = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', function findUrl(chunk) {
            const found = /"url":"(.+?)"/.exec(String(chunk));
            if (!found) return;
            child.stdout.off('data', findUrl);
            resolve(found[1]);
        });
        void exited.then(async () => reject(new Error(`The server stopped: ${await errors}`)));
    });
    // A node answers 503 until it has its copy of the catalogue.
    while ((await fetch(`${url}/health`)).status === 503) await sleep(50);
    return {
        url,
        pid: child.pid as number,
        log: () => Buffer.concat(logged).toString(),
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            return (await exited)[0] as number | null;
        }
    };
}
