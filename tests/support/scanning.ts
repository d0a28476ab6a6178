import type { BrowserApp } from './browserApp';
import { fakeCamera } from './fakeCamera';
import { test as journey } from './journey';

export const test = journey.extend<{ camera: ReturnType<typeof fakeCamera> }>({
    // eslint-disable-next-line no-empty-pattern
    camera: async ({}, use) => {
        const camera = fakeCamera();
        await use(camera);
        camera.remove();
    }
});

/** For an expectation that waits for a plate to be read, which takes a busy machine far longer than a phone. */
export const WHILE_READING = { timeout: 60_000 };

export const NO_CAMERA = { args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'] };

export async function scanPicture(app: BrowserApp, buffer: Buffer, choosingMs = 0) {
    const chooser = app.page.waitForEvent('filechooser');
    await app.button('Scan a picture').click();
    await app.page.waitForTimeout(choosingMs);
    await (await chooser).setFiles({ name: 'label.png', mimeType: 'image/png', buffer });
}
