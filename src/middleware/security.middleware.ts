import { createHash } from 'node:crypto';

import type { RequestHandler } from 'express';
import helmet from 'helmet';

import { VIEWER_LOADER } from '../../contract/viewer.contract';

// The manual viewer's frame inherits the app's policy.
const VIEWER_LOADER_HASH = `'sha256-${createHash('sha256').update(VIEWER_LOADER).digest('base64')}'`;

/** For pages: the web app and /docs. Nothing may load from another host. */
export function pageHeaders(connectAlso: string[] = []): RequestHandler {
    return helmet({
        contentSecurityPolicy: {
            directives: {
                scriptSrc: ["'self'", "'wasm-unsafe-eval'", 'blob:', VIEWER_LOADER_HASH],
                workerSrc: ["'self'", 'blob:'],
                frameSrc: ["'self'", 'blob:'],
                imgSrc: ["'self'", 'data:', 'blob:'],
                fontSrc: ["'self'", 'data:', 'blob:'],
                styleSrc: ["'self'", "'unsafe-inline'"],
                connectSrc: ["'self'", 'data:', 'blob:', ...connectAlso],
                // The demo is served over plain HTTP on the local network.
                upgradeInsecureRequests: null
            }
        }
    });
}

/** For data and files. Headers that only mean something to a page are left out, as every byte counts on one bar. */
export function dataHeaders(): RequestHandler {
    return helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] }
        },
        crossOriginOpenerPolicy: false,
        originAgentCluster: false,
        referrerPolicy: false,
        xDnsPrefetchControl: false,
        xDownloadOptions: false,
        xFrameOptions: false,
        xPermittedCrossDomainPolicies: false,
        xXssProtection: false
    });
}
