import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { MIGRATIONS_DIR } from '../../src/config/paths';
import { familyOf } from './processes';

export async function freePort() {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address() as AddressInfo;
    await once(probe.close(), 'close');
    return port;
}

export async function withClient<T>(url: string, work: (client: Client) => Promise<T>) {
    const client = new Client(url);
    await client.connect();
    try {
        return await work(client);
    } finally {
        await client.end();
    }
}

/** The address of one database in the cluster that `adminUrl` names, as an ordinary role. */
export function databaseUrl(adminUrl: string, database: string, role = 'spares_owner') {
    return Object.assign(new URL(adminUrl), { username: role, pathname: database }).href;
}

export function postgresProgram(name: string) {
    return path.join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

// PostgreSQL will not run as root.
function unprivilegedUser() {
    if (process.getuid?.() !== 0) return undefined;
    const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
    return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL server on loopback, with the roles that an administrator would make. */
export async function startPostgresCluster(settings: Record<string, string> = {}) {
    const folder = mkdtempSync(path.join(tmpdir(), 'spares-postgres-'));
    const user = unprivilegedUser();
    if (user) chownSync(folder, user.uid, user.gid);
    const options = { ...user, cwd: folder, stdio: 'ignore' } as const;
    const initFlags = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'];
    execFileSync(postgresProgram('initdb'), initFlags, options);

    const port = await freePort();
    const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
    const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', max_connections: 300, ...settings };
    const flags = Object.entries(all).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

    async function launch() {
        const child = spawn(postgresProgram('postgres'), ['-D', folder, ...flags], options);
        const answers = () => withClient(adminUrl, async () => true).catch(() => false);
        while (!(await answers())) {
            if (child.exitCode !== null) throw new Error('PostgreSQL did not start');
            await sleep(50);
        }
        // SIGQUIT stops it without a checkpoint, as a crash would.
        return () => (child.kill('SIGQUIT'), once(child, 'exit'));
    }

    let crash = await launch();
    await withClient(adminUrl, (admin) => admin.query(readFileSync(path.join(MIGRATIONS_DIR, 'roles.sql'), 'utf8')));
    const signalAll = (signal: NodeJS.Signals) => {
        const postmaster = parseInt(readFileSync(path.join(folder, 'postmaster.pid'), 'utf8'));
        // While it is stopped, none of its children can come or go.
        process.kill(postmaster, 'SIGSTOP');
        for (const pid of familyOf(postmaster).reverse()) process.kill(pid, signal);
    };
    return {
        adminUrl,
        /** Its connections stay open, and nothing answers on them. */
        freeze: () => signalAll('SIGSTOP'),
        thaw: () => signalAll('SIGCONT'),
        async crashAndRestart() {
            await crash();
            crash = await launch();
        },
        async stop() {
            await crash();
            rmSync(folder, { recursive: true });
        }
    };
}
