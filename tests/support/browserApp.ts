import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { type BrowserContext, chromium, expect, type Page } from '@playwright/test';

import type { Session } from '../../contract/accounts.contract';

export type LaunchOptions = NonNullable<Parameters<typeof chromium.launchPersistentContext>[1]>;

export const PHONE = { viewport: { width: 360, height: 740 }, deviceScaleFactor: 2, hasTouch: true };
export const DESK = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1, hasTouch: false };

// Chromium itself logs these when a test takes the network or the server away.
const LOST_CONNECTION = /net::ERR_|WebSocket connection to/;

/** The web app in its own Chromium and profile, at phone size. It keeps a list of everything that went wrong. */
export class BrowserApp {
    page!: Page;
    context!: BrowserContext;
    readonly faults: string[] = [];
    private readonly expectedErrors = [LOST_CONNECTION];
    private readonly profile = mkdtempSync(path.join(tmpdir(), 'spares-browser-'));

    constructor(
        private readonly serverUrl: string,
        private readonly options: LaunchOptions = {}
    ) {}

    async launch() {
        this.context = await chromium.launchPersistentContext(this.profile, {
            ...PHONE,
            executablePath:
                process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
            locale: 'en-GB',
            serviceWorkers: 'block',
            ...this.options,
            args: [
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
                `--blink-settings=defaultFontSize=${16 * Number(process.env.TEXT_SCALE ?? 1)}`,
                ...(this.options.args ?? [])
            ]
        });
        this.context.setDefaultTimeout(30_000);
        this.context.on('weberror', (error) => this.faults.push(`Uncaught: ${error.error().stack}`));
        this.context.on('console', (message) => {
            const line = `${message.text()} ${message.location().url}`;
            if (message.type() === 'error' && !this.expectedErrors.some((known) => known.test(line)))
                this.faults.push(line);
        });
        this.context.on('request', (request) => {
            const { protocol, hostname } = new URL(request.url());
            if (protocol.startsWith('http') && hostname !== '127.0.0.1')
                this.faults.push(`Left loopback: ${request.url()}`);
        });
        this.page = this.context.pages()[0];
        return this;
    }

    /** Closes the browser and starts it again on the same profile: a cold start. */
    async relaunch() {
        await this.context.close();
        await this.launch();
    }

    async close() {
        await this.context.close();
        rmSync(this.profile, { recursive: true, force: true, maxRetries: 3 });
    }

    /** Opens a deep link, such as `parts/12`. */
    async open(link = '') {
        await this.page.goto(`${this.serverUrl}/app/${link}`);
    }

    /** Stores a session as sign-in would, then opens a link. */
    async openAs({ token, user }: Session, link = '') {
        await this.page.goto(`${this.serverUrl}/app/metadata.json`);
        await this.page.evaluate((items) => Object.assign(localStorage, items) && null, {
            token,
            user: JSON.stringify(user)
        });
        await this.open(link);
    }

    /** For the browser's own report of a refusal that the test provokes, such as /status of 409/. */
    expectConsoleError(pattern: RegExp) {
        this.expectedErrors.push(pattern);
    }

    button(name: string | RegExp) {
        return this.page.getByRole('button', { name, exact: true });
    }

    field(name: string | RegExp) {
        return this.page.getByRole('textbox', { name, exact: true });
    }

    /** Screens beneath the top one stay in the page, hidden. */
    text(text: string | RegExp) {
        return this.page.getByText(text).filter({ visible: true });
    }

    /** Fails on a serious accessibility finding. With SCREENSHOTS set to a folder, also saves the screen in both themes. */
    async checkScreen(name: string) {
        for (const colorScheme of process.env.SCREENSHOTS ? (['dark', 'light'] as const) : []) {
            await this.page.emulateMedia({ colorScheme });
            await this.page.waitForTimeout(300);
            await this.page.screenshot({
                path: path.join(process.env.SCREENSHOTS ?? '', `${name}-${colorScheme}.png`)
            });
        }
        // Retried, since a button that is still pressed or fading has less contrast.
        await expect.poll(() => this.seriousFindings(), { message: `Accessibility of ${name}` }).toEqual([]);
    }

    private async seriousFindings() {
        const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
        return violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) =>
                nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`)
            );
    }
}
