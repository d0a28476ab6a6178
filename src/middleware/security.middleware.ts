import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** For pages: the web app and /docs. Nothing may load from another host. */
export function pageHeaders(connectAlso: string[] = []): RequestHandler {
    return helmet({
        contentSecurityPolicy: {
            directives: {
                scriptSrc: ["'self'", "'wasm-unsafe-eval'", 'blob:'],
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
