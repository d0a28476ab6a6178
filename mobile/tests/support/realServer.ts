import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';

import { API_URL } from '../../src/config/server';
import type { Network } from './nativeFetch';

const NodeWebSocket = require('ws');

/** The server, in a process of its own, and the ways by which the app's calls reach it. */
export async function startRealServer() {
    const script = path.join(__dirname, '../../../tests/support/furnishedServer.ts');
    const child = fork(script, { execArgv: ['--require', require.resolve('../../../scripts/load-typescript.js')] });
    const exited = once(child, 'exit');
    const [furnished] = await Promise.race([once(child, 'message'), exited]);
    if (!furnished?.url) throw new Error('The server did not start');
    const redirected = (url: string) => url.replace(API_URL.replace('http:', ''), furnished.url.replace('http:', ''));

    const network: Network = (url, { method, headers, body, signal }) =>
        new Promise((resolve, reject) => {
            const call = request(redirected(url), { method, headers }, (response) =>
                resolve({ status: response.statusCode!, headers: response.headers as any, body: response })
            );
            signal.addEventListener('abort', () => call.destroy());
            call.on('error', reject).end(body && Buffer.from(body));
        });

    return {
        sessions: furnished.sessions as Record<string, any>,
        ids: furnished.ids as Record<string, string>,
        network,
        WebSocket: class extends NodeWebSocket {
            constructor(url: string) {
                super(redirected(url));
            }
        },
        async stop() {
            child.disconnect();
            await exited;
        }
    };
}
