import { readSettings } from '../../src/config/settings';
import { openRuntime } from '../../src/runtime';
import { spawnServer } from './cli';
import { freePort, startPostgresCluster } from './postgresCluster';
import { createTestDatabase } from './testDatabase';

/** Server processes over one real PostgreSQL and one media folder, each of which can be killed. */
export async function startNodes(count: number, settings: NodeJS.ProcessEnv = {}) {
    const cluster = await startPostgresCluster();
    const store = await createTestDatabase(cluster.adminUrl);
    const environment = { ...store.environment, ...settings };
    const runtime = await openRuntime(readSettings({ ...environment, LOG_LEVEL: 'silent' }));

    async function startNode() {
        const own = { ...environment, PORT: String(await freePort()) };
        let running = await spawnServer(own);
        return {
            url: running.url,
            pid: () => running.pid,
            kill: () => running.stop('SIGKILL'),
            stop: () => running.stop(),
            log: () => running.log(),
            restart: async () => void (running = await spawnServer(own))
        };
    }

    const nodes = await Promise.all(Array.from({ length: count }, startNode));
    return {
        nodes,
        cluster,
        environment,
        runtime,
        db: runtime.database.system,
        async close() {
            await Promise.all(nodes.map((node) => node.kill()));
            await runtime.database.close();
            await store.remove();
            await cluster.stop();
        }
    };
}

export type Nodes = Awaited<ReturnType<typeof startNodes>>;
