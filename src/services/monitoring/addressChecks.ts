import { randomBytes } from 'node:crypto';
import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';

import type { Settings } from '../../config/settings';
import { type Finding, ok, problem, UNTRUSTED_PROXY, warning } from './finding';

const ANSWER_WITHIN_MS = 5_000;
const LOOPBACK = /^(localhost|127\.[\d.]+|\[::1\])$/;

/** The head of the answer. `fetch` cannot ask for a WebSocket. */
function ask(url: URL, headers: OutgoingHttpHeaders = {}): Promise<IncomingMessage | Error> {
    return new Promise((resolve) => {
        function answered(response: IncomingMessage): void {
            resolve(response);
            response.socket.destroy();
        }
        const options = { headers, agent: false, signal: AbortSignal.timeout(ANSWER_WITHIN_MS) };
        (url.protocol === 'https:' ? https : http)
            .get(url, options, answered)
            .on('upgrade', answered)
            .on('error', resolve);
    });
}

async function passesWebSockets(base: URL): Promise<boolean> {
    const answer = await ask(new URL('/socket.io/?EIO=4&transport=websocket', base), {
        Connection: 'Upgrade',
        Upgrade: 'websocket',
        'Sec-WebSocket-Version': 13,
        'Sec-WebSocket-Key': randomBytes(16).toString('base64')
    });
    return !(answer instanceof Error) && answer.statusCode === 101;
}

/** Tries the address that users reach, or this machine's own node when none is given. */
export async function* checkAddress({ HOST, PORT, TRUSTED_PROXIES }: Settings, given?: URL): AsyncGenerator<Finding> {
    const base = given ?? new URL(`http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`);
    const health = await ask(new URL('/health', base));
    if (health instanceof Error) {
        // The doctor may be run before the server is started.
        return yield (given ? problem : warning)(`No server answers at ${base.origin} (${health.message}).`);
    }
    if (health.statusCode !== 204) return yield problem(`${base.origin}/health answers ${health.statusCode}, not 204.`);
    yield ok(`The server answers at ${base.origin}.`);
    if (!(await passesWebSockets(base))) {
        yield problem(`${base.origin} does not pass WebSockets, so chat cannot work. Have the proxy pass upgrades.`);
    }
    // The server itself speaks only HTTP and sends neither header.
    const isSecure = base.protocol === 'https:';
    if (TRUSTED_PROXIES === 0 && (isSecure || health.headers.via || health.headers.server)) {
        yield problem(`A proxy answers at ${base.origin} ${UNTRUSTED_PROXY}`);
    }
    if (given && !isSecure && !LOOPBACK.test(base.hostname)) {
        yield problem(`${base.origin} is not HTTPS, so passwords cross the network unprotected.`);
    }
}
