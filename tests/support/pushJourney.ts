import type { BrowserApp } from './browserApp';
import { test as journey } from './journey';
import { type PushServices, startPushServices } from './pushServices';

/** A journey whose server sends its pushes to the fakes. */
export const test = journey.extend<{ pushServices: PushServices }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    pushServices: async ({}, use) => {
        const services = await startPushServices();
        await use(services);
        await services.close();
    },
    serverSettings: ({ pushServices }, use) => use(pushServices.environment)
});

/** Headless Chromium has no tray and no hidden tabs, so this stands in for both. Call it before opening the app. */
export async function installTray({ context, page }: BrowserApp) {
    await context.addInitScript(`
        window.tray = [];
        window.Notification = class {
            static permission = 'default';
            static requestPermission = async () => (Notification.permission = 'granted');
            constructor(title, options) {
                tray.push(Object.assign(this, { title }, options));
            }
            close() {
                window.tray = tray.filter((each) => each !== this);
            }
        };
        window.setHidden = (hidden) => {
            Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
            Object.defineProperty(document, 'visibilityState', { value: hidden ? 'hidden' : 'visible', configurable: true });
            document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
        };`);
    return {
        permission: () => page.evaluate('Notification.permission'),
        shown: () => page.evaluate('tray.map(({ title, body, data }) => ({ title, body, data }))'),
        hideApp: () => page.evaluate('setHidden(true)'),
        /** Taps the latest notification, as though it had come with this data. */
        tapWith: (data: unknown) =>
            page.evaluate(`setHidden(false); Object.assign(tray.at(-1), { data: ${JSON.stringify(data)} }).onclick()`)
    };
}
