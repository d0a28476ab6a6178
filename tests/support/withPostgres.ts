import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPostgresCluster } from './postgresCluster';

// Runs an npm script with TEST_POSTGRES_URL naming a throwaway PostgreSQL server.
async function main() {
    const cluster = await startPostgresCluster({ fsync: 'off' });
    const env = { ...process.env, TEST_POSTGRES_URL: cluster.adminUrl };
    const [exitCode] = await once(
        spawn('npm', ['run', '-s', ...process.argv.slice(2)], { env, stdio: 'inherit' }),
        'exit'
    );
    await cluster.stop();
    process.exitCode = exitCode ?? 1;
}

void main();
