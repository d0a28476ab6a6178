import type { Page } from '@playwright/test';

import { startConsole } from '../../src/console/console.server';
import { DESK } from '../support/browserApp';
import { seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';

async function fillCell(page: Page, column: string, text: string) {
    const editor = page.getByRole('dialog').getByRole('textbox');
    // A table that is still loading drops the key press.
    await expect(async () => {
        await page.locator(`td[data-grid-visual-row-index="0"][data-grid-column-id="${column}"]`).click();
        // A click on the cell that is already selected opens it.
        if (!(await editor.isVisible())) await page.keyboard.press('Enter');
        await editor.waitFor({ timeout: 3000 });
    }).toPass();
    await editor.fill(text);
    await editor.press('Enter');
}

async function save(page: Page) {
    const button = page.getByRole('button', { name: /^Save/, includeHidden: true });
    await button.click();
    await page.getByRole('button', { name: /^yes/i }).click();
    await expect(button).toHaveCount(0);
}

test('an editor changes and adds rows in the console, and the API shows them', async ({ server, launchApp }) => {
    const part = await seedPart(server.db, { partNumber: 'AB-1234' });
    const adminConsole = await startConsole(server.runtime);
    const { page } = await launchApp(DESK);
    const shown = async (route: string) => (await server.guest.get(route)).body;
    const openTable = (name: string) => page.getByText(name, { exact: true }).first().click();
    try {
        await page.goto(adminConsole.url);
        await expect(page.getByText('AB-1234').first()).toBeVisible();
        await expect(page.getByText('users', { exact: true })).toHaveCount(0);
        await fillCell(page, 'name', 'Drain pump');
        await save(page);
        await expect.poll(() => shown(`/parts/${part.id}`)).toMatchObject({ name: 'Drain pump' });

        await openTable('stock');
        await fillCell(page, 'quantity', '3');
        await save(page);
        await expect.poll(() => shown(`/parts/${part.id}/stock`)).toMatchObject({ quantity: 3, state: 'low' });

        await openTable('manufacturers');
        await expect(page.getByText('Norvale').first()).toBeVisible();
        await page.getByRole('button', { name: 'Insert row' }).click();
        await expect(page.getByRole('button', { name: /^Save/ })).toBeVisible();
        await fillCell(page, 'name', 'Brill');
        await save(page);
        await expect
            .poll(() => shown('/manufacturers'))
            .toMatchObject({ items: [{ name: 'Brill' }, { name: 'Norvale' }] });

        await openTable('parts');
        await expect(page.getByText('AB-1234').first()).toBeInViewport();
    } finally {
        await adminConsole.stop();
    }
});
