import { Socket } from 'node:net';

import get from 'lodash/get';
import noop from 'lodash/noop';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { DATABASE_DOWN } from '../errors';

const PROBE_EVERY_MS = 1_000;
// Counted in probes and not by the clock, so that a pause of this process is not blamed on the database.
const SILENT_PROBES_UNTIL_DOWN = 6;

// A refused or cut connection, a server that is stopping, starting or full, and a statement that ran out of time.
const OUTAGE_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|0800\d|53300|57...)$/;
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function isDatabaseOutage(error: unknown): boolean {
    const [code, message] = [String(get(error, 'code')), String(get(error, 'message'))];
    return error === DATABASE_DOWN || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

/**
 * A frozen database keeps its connections open and applies none of its own timeouts. This asks it something every
 * second. While it is silent, every query fails at once with `DATABASE_DOWN`, those under way included.
 */
export class Watchdog {
    private readonly sockets = new Set<Socket>();
    private readonly probes: Pool;
    private probeSocket?: Socket;
    private timer?: NodeJS.Timeout;
    private silentProbes = 0;

    constructor(
        connectionString: string,
        private readonly logger: Logger
    ) {
        const patience = PROBE_EVERY_MS * SILENT_PROBES_UNTIL_DOWN;
        this.probes = new Pool({
            connectionString,
            max: 1,
            query_timeout: patience,
            connectionTimeoutMillis: patience,
            stream: () => (this.probeSocket = new Socket())
        });
        this.probes.on('error', noop).on('connect', (client) => client.on('error', noop));
    }

    /** For pg's `stream` option. */
    readonly openSocket = (): Socket => {
        const socket = new Socket().once('close', () => this.sockets.delete(socket));
        this.sockets.add(socket);
        if (this.isDown) setImmediate(() => socket.destroy(DATABASE_DOWN));
        return socket;
    };

    start(): void {
        this.timer ??= setInterval(() => this.probe(), PROBE_EVERY_MS).unref();
    }

    stop(): void {
        clearInterval(this.timer);
        void this.probes.end();
        this.probeSocket?.destroy();
    }

    private get isDown(): boolean {
        return this.silentProbes >= SILENT_PROBES_UNTIL_DOWN;
    }

    private probe(): void {
        if (++this.silentProbes === SILENT_PROBES_UNTIL_DOWN) {
            this.logger.error('The database has stopped answering');
            for (const socket of this.sockets) socket.destroy(DATABASE_DOWN);
        }
        if (this.probes.totalCount > this.probes.idleCount) return;
        // A refusal, such as "too many connections", has a severity, and shows that the database is awake.
        this.probes.query('select').then(
            () => this.heardBack(),
            (error: unknown) => get(error, 'severity') && this.heardBack()
        );
    }

    private heardBack(): void {
        if (this.isDown) this.logger.info('The database is answering again');
        this.silentProbes = 0;
    }
}
