// WebKitGTK, the nearest thing to an iPhone's WKWebView that runs on Linux. It needs `webkit2gtk-driver` and `xvfb`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { eventually } from './eventually';
import { freePort } from './postgresCluster';

const SCRIPT_TIMEOUT_MS = 150_000;

export interface WebKit {
    open(url: string): Promise<void>;
    /** Runs a function's body in the page. It reads `arguments`, and may return a promise. */
    run<Result = any>(script: string, ...args: unknown[]): Promise<Result>;
    /** A PNG of the page. */
    screenshot(): Promise<Buffer>;
    close(): Promise<void>;
}

export async function launchWebKit(): Promise<WebKit> {
    const screen = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], { stdio: ['ignore', 'pipe', 'ignore'] });
    const [display] = await once(screen.stdout, 'data');
    const port = await freePort();
    // There is no graphics card to composite on.
    const env = { ...process.env, DISPLAY: `:${Number(String(display))}`, WEBKIT_DISABLE_COMPOSITING_MODE: '1' };
    const driver = spawn('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' });
    const stop = () => [driver, screen].forEach((child) => child.kill());

    async function command(method: string, path: string, body?: object) {
        const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
        const { value } = (await response.json()) as { value: any };
        if (!response.ok) throw new Error(`WebKit: ${value.error}: ${value.message}`);
        return value;
    }

    try {
        await eventually(() => command('GET', '/status'));
        const capabilities = { alwaysMatch: { timeouts: { script: SCRIPT_TIMEOUT_MS } } };
        const session = `/session/${(await command('POST', '/session', { capabilities })).sessionId}`;
        return {
            open: (url) => command('POST', `${session}/url`, { url }),
            run: (script, ...args) => command('POST', `${session}/execute/sync`, { script, args }),
            screenshot: async () => Buffer.from(await command('GET', `${session}/screenshot`), 'base64'),
            close: () => command('DELETE', session).finally(stop)
        };
    } catch (error) {
        stop();
        throw error;
    }
}
