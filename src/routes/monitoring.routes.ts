import { createHash, timingSafeEqual } from 'node:crypto';

import type { Express, RequestHandler } from 'express';
import noop from 'lodash/noop';

import { Refusal } from '../errors';
import { createMetrics, type Metrics } from '../services/monitoring/metrics.service';
import { forgetEvent, recordEvent } from '../services/monitoring/vitals.service';
import type { ServerContext } from './route';

const PROXY_NOTE_EVERY_MS = 60_000;
const FORWARDED_RUN_OF_A_PROXY = 20;
// Load balancers and Prometheus go round any proxy.
const ASKED_DIRECTLY = ['/health', '/metrics'];
const STATIC_AREA = /^\/(app|docs|files)(?=\/|$)/;

const digestOf = (text: string): Buffer => createHash('sha256').update(text).digest();

/**
 * Tells `spares doctor` of a proxy that the settings do not know of. Anyone can send the header, but only behind a
 * proxy does everyone, so it takes a run of such requests, and one without it takes the note back.
 */
function noteUntrustedProxy({ database }: ServerContext): RequestHandler {
    let forwardedInARow = 0;
    let notedAt = 0;
    let isNoted = false;
    return (request, _response, next) => {
        if (ASKED_DIRECTLY.includes(request.path)) return next();
        forwardedInARow = request.headers['x-forwarded-for'] ? forwardedInARow + 1 : 0;
        if (forwardedInARow >= FORWARDED_RUN_OF_A_PROXY && Date.now() - notedAt > PROXY_NOTE_EVERY_MS) {
            [notedAt, isNoted] = [Date.now(), true];
            recordEvent(database.system, 'untrusted_proxy').catch(noop);
        } else if (forwardedInARow === 0 && isNoted) {
            isNoted = false;
            forgetEvent(database.system, 'untrusted_proxy').catch(noop);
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

/** On the app itself, since leaving a router of their own would cost every request a turn of the event loop. */
export function addMonitoring(app: Express, context: ServerContext): void {
    const { TRUSTED_PROXIES, METRICS_TOKEN } = context.settings;
    if (TRUSTED_PROXIES === 0) app.use(noteUntrustedProxy(context));
    if (!METRICS_TOKEN) return;

    const metrics = createMetrics(context);
    app.use(timeRequests(metrics)).get('/metrics', async (request, response) => {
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
