import { expect } from '@playwright/test';

import type { BrowserApp } from './browserApp';
import { inkShareOf } from './ink';

/** Drives the Manual screen. */
export class ViewerPage {
    constructor(private readonly app: BrowserApp) {}

    get frame() {
        return this.app.page.locator('iframe').filter({ visible: true }).contentFrame();
    }

    sheet(page: number) {
        return this.frame.locator(`section[aria-label="Page ${page}"]`);
    }

    /** The text is the last of a page's layers. */
    async drawn(page: number) {
        await this.sheet(page).locator('.text').waitFor({ state: 'attached' });
    }

    async expectPage(page: number) {
        await expect(this.app.button(new RegExp(`^Page ${page} of`))).toBeVisible();
        await expect(this.sheet(page)).toBeInViewport();
    }

    async jumpTo(page: number) {
        await this.app.button(/Go to page$/).click();
        await this.app.field('Page number').fill(String(page));
        await this.app.button('Go').click();
        await this.expectPage(page);
    }

    async inkShare(page: number) {
        return inkShareOf(await this.app.page.screenshot({ clip: (await this.sheet(page).boundingBox())! }));
    }

    async pageWidth(page: number) {
        return this.sheet(page).evaluate((sheet) => sheet.clientWidth);
    }

    /** How many of its own pixels the page's topmost canvas has for each CSS pixel. */
    pixelRatio(page: number) {
        return this.sheet(page)
            .locator('canvas')
            .last()
            .evaluate((canvas: HTMLCanvasElement) => canvas.width / canvas.clientWidth);
    }
}
