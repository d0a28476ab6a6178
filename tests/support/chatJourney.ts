import type { Request } from '@playwright/test';

import type { BrowserApp } from './browserApp';
import { connectChat } from './chatSockets';
import { expect } from './journey';
import { plainImage } from './photos';
import type { TestAccount, TestServer } from './testServer';

export const ENGINEER = { displayName: 'Night engineer', companyName: 'Cold Rooms Ltd', phone: '020 7946 0018' };

export const log = (app: BrowserApp) => app.page.getByRole('log', { name: 'Conversation' });
export const inLog = (app: BrowserApp, text: string | RegExp) => log(app).getByText(text, { exact: true });
export const filter = (app: BrowserApp, name: string | RegExp) => app.page.getByRole('checkbox', { name });
export const chatTab = (app: BrowserApp) => app.page.getByRole('tab', { name: /^Chat/ });
export const inDialog = (app: BrowserApp, name: string | RegExp) =>
    app.page.getByRole('dialog').last().getByRole('button', { name, exact: true });

export async function say(app: BrowserApp, text: string) {
    await app.field('Message').fill(text);
    await app.button('Send').click();
}

/** Picks files, by name, from the gallery. By default, one plain photo. */
export async function sendPhoto(app: BrowserApp, files?: Record<string, Buffer>, button = 'Add a photo') {
    await app.button(button).click();
    const chooser = app.page.waitForEvent('filechooser');
    await app.button(/Choose from gallery/).click();
    const chosen = Object.entries(files ?? { 'plate.jpg': await plainImage().jpeg().toBuffer() });
    await (
        await chooser
    ).setFiles(
        chosen.map(([name, buffer]) => ({ name, buffer, mimeType: name.endsWith('png') ? 'image/png' : 'image/jpeg' }))
    );
}

/** Writes as someone who has no browser in the test. */
export async function writeAs(server: TestServer, { token }: TestAccount, events: object[]) {
    const connection = await connectChat(server.url, token);
    for (const event of events) expect(await connection.send(event)).toHaveProperty('message');
    connection.close();
}

export async function discard(app: BrowserApp) {
    await app.button('Discard').first().click();
    await inDialog(app, 'Discard').click();
}

/** Swallows the app's posts to a path without an answer. `deliver` hands the first to the server, and gives its status. */
export async function hangPosts(app: BrowserApp, path: string) {
    const held: Request[] = [];
    await app.context.route(`**${path}`, (route) =>
        route.request().method() === 'POST' ? void held.push(route.request()) : route.fallback()
    );
    const isHeld = () => expect.poll(() => held.length).toBeGreaterThan(0);
    return {
        isHeld,
        async deliver() {
            await isHeld();
            const [request] = held.splice(0);
            return (
                await fetch(request.url(), { method: 'POST', headers: request.headers(), body: request.postData() })
            ).status;
        }
    };
}

/** Two touches on the same spot, as quickly as a finger makes them, whatever is there by the second. */
export async function doubleTap(app: BrowserApp, name: string | RegExp) {
    await app.button(name).scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await app.button(name).boundingBox())!;
    const [left, top] = [x + width - 20, y + height / 2];
    // The page's clock is stopped, so that a busy test machine cannot stretch the gap between them.
    await app.page.evaluate('performance.now = ((now) => () => now)(performance.now()); null');
    await app.page.touchscreen.tap(left, top);
    await expect(app.button(name)).toBeHidden();
    await app.page.touchscreen.tap(left + 3, top - 2);
    await app.page.evaluate('delete performance.now');
}
