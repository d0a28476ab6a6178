import { test as base, expect } from '@playwright/test';

import { TYPESCRIPT_LOADER } from '../../src/config/paths';
import { BrowserApp, type LaunchOptions } from './browserApp';
import { startTestServer, type TestServer } from './testServer';

// The server's workers are TypeScript here, and inherit this.
process.execArgv.push('--require', TYPESCRIPT_LOADER);

interface Fixtures {
    /** Set with `test.use`. */
    serverSettings: NodeJS.ProcessEnv;
    /** The test's own server and empty database. */
    server: TestServer;
    /** A phone. */
    app: BrowserApp;
    /** Another browser, or one with other options. */
    launchApp: (options?: LaunchOptions) => Promise<BrowserApp>;
}

export const test = base.extend<Fixtures>({
    serverSettings: [{}, { option: true }],
    server: async ({ serverSettings }, use) => {
        const server = await startTestServer(serverSettings);
        await use(server);
        await server.close();
    },
    launchApp: async ({ server }, use, testInfo) => {
        const apps: BrowserApp[] = [];
        await use(async (options) => {
            apps.push(await new BrowserApp(server.url, options).launch());
            return apps[apps.length - 1];
        });
        for (const [index, app] of apps.entries()) {
            const path = testInfo.outputPath(`browser-${index}.png`);
            if (testInfo.status !== 'passed') await app.page.screenshot({ path }).catch(() => undefined);
            await app.close();
        }
        expect(apps.flatMap((app) => app.faults)).toEqual([]);
    },
    app: async ({ launchApp }, use) => use(await launchApp())
});

export { expect };
