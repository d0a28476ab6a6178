import { setTimeout } from 'node:timers/promises';

import once from 'lodash/once';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Runtime } from '../../runtime';
import { freeBytesAt, readVitals } from './vitals.service';

// A scrape must still be answered when the database hangs, since that is when it matters most.
const DATABASE_WAIT_MS = 3_000;

export interface Metrics {
    requests: Histogram<'method' | 'route' | 'status'>;
    scrape(node: NodeFigures): Promise<{ contentType: string; text: string }>;
}

export interface NodeFigures {
    sockets: number;
    catalogueLagSeconds: number;
}

const processMetrics = once(() => {
    const register = new Registry();
    collectDefaultMetrics({ register });
    return register;
});

export function createMetrics({ database, publicDir }: Runtime): Metrics {
    const requests = new Histogram({
        name: 'spares_http_request_duration_seconds',
        help: 'Requests that this node has answered, and how long each took',
        labelNames: ['method', 'route', 'status'],
        registers: []
    });

    async function scrape({ sockets, catalogueLagSeconds }: NodeFigures): ReturnType<Metrics['scrape']> {
        const vitals = await Promise.race([
            readVitals(database.system).catch(() => undefined),
            setTimeout(DATABASE_WAIT_MS, undefined, { ref: false })
        ]);
        const gauges: [name: string, help: string, value?: number | null][] = [
            ['database_up', 'Whether the database answered this scrape', vitals ? 1 : 0],
            ['sockets_connected', 'Chat sockets open on this node', sockets],
            [
                'catalogue_lag_seconds',
                "How long this node's copy of the catalogue has been behind",
                catalogueLagSeconds
            ],
            ['push_outbox_waiting', 'Pushes not yet delivered', vitals?.pushesWaiting],
            ['push_outbox_retrying', 'Pushes that have been tried more than once', vitals?.pushesRetrying],
            ['stock_feed_age_seconds', 'Time since a stock import last took a row', vitals?.stockFeedAgeSeconds],
            ['manuals_waiting', 'Manuals whose PDF is still to be read', vitals?.manualsWaiting],
            ['manuals_failed', 'Manuals whose PDF could not be read', vitals?.manualsFailed],
            ['recognition_waiting', 'Manuals still to be read for drawings and scans', vitals?.recognitionWaiting],
            ['recognition_pages_waiting', 'Pages that those manuals have left', vitals?.recognitionPagesWaiting],
            ['recognition_failed', 'Manuals whose drawings and scans could not be read', vitals?.recognitionFailed],
            ['disk_free_bytes', 'Free space on the media volume', await freeBytesAt(publicDir).catch(() => null)]
        ];
        // Made afresh, so that a figure that is unknown just now is absent and never stale.
        const registry = Registry.merge([processMetrics()]);
        registry.registerMetric(requests);
        for (const [name, help, value] of gauges) {
            if (typeof value === 'number')
                new Gauge({ name: `spares_${name}`, help, registers: [registry] }).set(value);
        }
        return { contentType: registry.contentType, text: await registry.metrics() };
    }

    return { requests, scrape };
}
