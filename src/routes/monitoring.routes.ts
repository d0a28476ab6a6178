import { createHash, timingSafeEqual } from 'node:crypto';

import { type RequestHandler, Router } from 'express';

import { Refusal } from '../errors';
import { createMetrics, type Metrics } from '../services/monitoring/metrics.service';
import { recordEvent } from '../services/monitoring/vitals.service';
import type { ServerContext } from './route';

const PROXY_NOTE_EVERY_MS = 60_000;
const STATIC_AREA = /^\/(app|docs|files)(?=\/|$)/;

const digestOf = (text: string): Buffer => createHash('sha256').update(text).digest();

/** Tells `spares doctor` of a proxy that the settings do not know of. */
function noteUntrustedProxy({ database }: ServerContext): RequestHandler {
    let notedAt = 0;
    return (request, _response, next) => {
        if (request.headers['x-forwarded-for'] && Date.now() - notedAt > PROXY_NOTE_EVERY_MS) {
            notedAt = Date.now();
            void recordEvent(database.system, 'untrusted_proxy').catch(() => undefined);
        }
        next();
    };
}

function timeRequests({ requests }: Metrics): RequestHandler {
    return (request, response, next) => {
        const { method, path } = request;
        const stop = requests.startTimer();
        response.on('finish', () => {
            // A route's pattern and never its path, so that no id becomes a label.
            const route: string = STATIC_AREA.exec(path)?.[0] ?? request.route?.path ?? 'other';
            stop({ method, route, status: response.statusCode });
        });
        next();
    };
}

export function monitoringRouter(context: ServerContext): Router {
    const { TRUSTED_PROXIES, METRICS_TOKEN } = context.settings;
    const router = Router();
    if (TRUSTED_PROXIES === 0) router.use(noteUntrustedProxy(context));
    if (!METRICS_TOKEN) return router;

    const metrics = createMetrics(context);
    return router.use(timeRequests(metrics)).get('/metrics', async (request, response) => {
        if (!timingSafeEqual(digestOf(request.headers.authorization ?? ''), digestOf(`Bearer ${METRICS_TOKEN}`))) {
            throw new Refusal(401, 'wrong_token', 'Send METRICS_TOKEN as the bearer token.');
        }
        const { contentType, text } = await metrics.scrape({
            sockets: context.io.sockets.sockets.size,
            catalogueLagSeconds: context.catalogue.lagSeconds()
        });
        response.set({ 'Content-Type': contentType, 'Cache-Control': 'no-store' }).end(text);
    });
}
