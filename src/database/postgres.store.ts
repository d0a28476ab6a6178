import { EventEmitter } from 'node:events';

import throttle from 'lodash/throttle';
import { Client, type ClientConfig, escapeIdentifier, Pool, type PoolConfig } from 'pg';
import type { Logger } from 'pino';

import { columnParsers } from './columnParsers';
import type { Store } from './store';
import { Watchdog } from './watchdog';

const REQUEST_TIMEOUT_MS = 9_000;
const RECONNECT_DELAY_MS = 500;
const LOSS_LOGGED_EVERY_MS = 5_000;

function openPool(config: PoolConfig, onLost: (error: Error) => void): Pool {
    // JIT compiling costs more than any query of ours takes.
    const options = '-c timezone=UTC -c jit=off -c random_page_cost=1.1';
    const pool = new Pool({ ...config, options, types: columnParsers, idleTimeoutMillis: 300_000 });
    // Without a handler on both, a dropped connection ends the process.
    pool.on('error', onLost);
    pool.on('connect', (client) => client.on('error', () => undefined));
    return pool;
}

function openListener(config: ClientConfig): Pick<Store, 'listen' | 'close'> {
    const channels = new EventEmitter();
    let connection: Promise<Client> | undefined;
    let retry: NodeJS.Timeout | undefined;
    let lastSubscription = Promise.resolve();
    let closed = false;

    async function connect(): Promise<Client> {
        const client = new Client(config);
        client.on('error', () => undefined);
        client.on('notification', ({ channel, payload }) => channels.emit(channel, payload ?? ''));
        client.once('end', () => {
            if (!closed) retry = setTimeout(() => void reconnect().catch(() => undefined), RECONNECT_DELAY_MS);
        });
        await client.connect();
        return client;
    }

    // A client takes one query at a time.
    function subscribe(channel: string): Promise<void> {
        const subscribed = lastSubscription.then(async () => {
            await (await (connection ??= connect())).query(`listen ${escapeIdentifier(channel)}`);
        });
        lastSubscription = subscribed.catch(() => undefined);
        return subscribed;
    }

    async function reconnect(): Promise<void> {
        connection = undefined;
        for (const channel of channels.eventNames()) {
            await subscribe(String(channel));
            channels.emit(channel, null);
        }
    }

    return {
        listen(channel, handler) {
            channels.on(channel, handler);
            return subscribe(channel);
        },
        async close() {
            closed = true;
            clearTimeout(retry);
            await connection?.then((client) => client.end()).catch(() => undefined);
        }
    };
}

export function openPostgresStore(connectionString: string, logger: Logger): Store {
    const watchdog = new Watchdog(connectionString, logger);
    const config = { connectionString, keepAlive: true, stream: watchdog.openSocket };
    // Connections are lost together, and one line tells of them all.
    const onLost = throttle(
        ({ message }: Error) => logger.warn(`A database connection was lost: ${message}`),
        LOSS_LOGGED_EVERY_MS,
        { trailing: false }
    );
    const ownerPool = openPool({ ...config, max: 10 }, onLost);
    const requestPool = openPool(
        { ...config, max: 20, statement_timeout: REQUEST_TIMEOUT_MS, connectionTimeoutMillis: REQUEST_TIMEOUT_MS },
        onLost
    );
    const listener = openListener(config);
    return {
        ownerPool,
        requestPool,
        listen: listener.listen,
        watch: () => watchdog.start(),
        async close() {
            await Promise.all([listener.close(), ownerPool.end(), requestPool.end()]);
            watchdog.stop();
            onLost.cancel();
        }
    };
}
