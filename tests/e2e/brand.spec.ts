import path from 'node:path';

import { expect, test } from '../support/journey';

const NAME = 'Hob & Chill Catering Spares';
test.use({ serverSettings: { SUPPLIER_NAME: NAME, SUPPLIER_LOGO: path.join(__dirname, '../fixtures/logo.svg') } });

test("Home, Sign in and the tab carry the supplier's name and logo", async ({ app }) => {
    const logo = app.page.locator('img[src*="/files/images/"]');
    await app.open();
    await expect(app.page.getByRole('heading', { name: NAME, level: 1 })).toBeVisible();
    await expect(logo).toBeVisible();
    await expect(app.page).toHaveTitle(`Home · ${NAME}`);
    await expect(app.page.locator('link[rel~="icon"]')).toHaveAttribute('href', /\/files\/images\//);
    await app.checkScreen('brand-home');

    await app.button('Sign in').click();
    await expect(app.text(NAME)).toBeVisible();
    await expect(logo.last()).toBeVisible();
    await app.checkScreen('brand-sign-in');
});
