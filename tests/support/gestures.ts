import type { Locator, Page } from '@playwright/test';

export async function centreOf(target: Locator) {
    await target.hover({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down and moves it, as real touch events. Gives the function that lifts it. */
export async function touchAndMove(page: Page, from: { x: number; y: number }, by: { x?: number; y?: number }) {
    const screen = await page.context().newCDPSession(page);
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
    const steps = 10;
    for (let step = 1; step <= steps; step++) {
        const point = { x: from.x + ((by.x ?? 0) * step) / steps, y: from.y + ((by.y ?? 0) * step) / steps };
        await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    return async () => {
        await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await screen.detach();
    };
}

/** Spreads two fingers to so many times their first gap. */
export async function pinchOut(page: Page, around: Locator, times: number) {
    const box = (await around.boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    const fingers = (gap: number) => [-gap, gap].map((offset, id) => ({ x: x + offset, y, id }));
    const screen = await page.context().newCDPSession(page);
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(12) });
    for (const share of [0.25, 0.5, 0.75, 1]) {
        await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(12 * times * share) });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await screen.detach();
}
