import type { Locator } from '@playwright/test';

import { rowOf, scrollAround, seedManyParts, seedPicture } from '../support/browsing';
import { seedManufacturer, seedModel } from '../support/catalogue';
import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';
import { seedManyModels } from '../support/manyModels';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Recycled rows are not in the page in the order that they are shown. */
function namesDownTheScreen(rows: Locator) {
    return rows.evaluateAll((elements) =>
        elements
            .filter((element) => element.checkVisibility())
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((element) => (element as HTMLElement).innerText.split('\n')[0])
    );
}

test('manufacturers are found by letter, filter and sector, and recent ones come first', async ({ server, app }) => {
    const names = LETTERS.flatMap((letter) => ['aro', 'elco', 'inox', 'umat'].map((ending) => letter + ending));
    await server.db
        .insertInto('manufacturers')
        .values(names.map((name) => ({ name })))
        .execute();
    await seedManufacturer(server.db, '3Star', { logoUrl: (await seedPicture(server.runtime, 80)).thumb });
    await seedManufacturer(server.db, 'Café-Crème & Co.', { sector: 'coffee' });
    await seedModel(server.db, 'Café-Crème & Co.', 'Duo');

    await app.open();
    await app.button(/Browse manufacturers/i).click();
    const stuck = app.page.getByTestId('stuck-heading');
    await expect(stuck).toHaveText('#');
    await expect(rowOf(app, '3Star').locator('img')).toBeVisible();
    await app.checkScreen('manufacturers');

    const rail = (await app.page.getByRole('slider', { name: 'Jump to letter' }).boundingBox())!;
    const over = (letter: string) =>
        [rail.x + rail.width / 2, rail.y + ((LETTERS.indexOf(letter) + 1.5) * rail.height) / 27] as const;
    await app.page.mouse.move(...over('D'));
    await app.page.mouse.down();
    await expect(stuck).toHaveText('D');
    await app.page.mouse.move(...over('R'), { steps: 8 });
    await expect(app.page.getByTestId('letter-bubble')).toHaveText('R');
    await expect(stuck).toHaveText('R');
    await expect(rowOf(app, 'Raro')).toBeInViewport({ ratio: 1 });
    await app.checkScreen('manufacturers-rail');
    await app.page.mouse.up();
    await expect(app.page.getByTestId('letter-bubble')).toBeHidden();

    await app.field('Filter manufacturers').fill('CAFE creme');
    await expect(rowOf(app, 'Café-Crème & Co.')).toContainText('1 model');
    await expect(rowOf(app, 'Raro')).toBeHidden();
    await app.field('Filter manufacturers').fill('nobody');
    await expect(app.text('No manufacturer matches')).toBeVisible();
    await app.checkScreen('manufacturers-none');

    await app.button('Clear').click();
    await app.page.getByRole('checkbox', { name: 'Coffee' }).click();
    await expect(rowOf(app, '3Star')).toBeHidden();
    await rowOf(app, 'Café-Crème & Co.').click();
    await expect(rowOf(app, 'Duo')).toBeVisible();

    await app.open('manufacturers');
    await expect(stuck).toHaveText('Recent');
    await expect(rowOf(app, 'Café-Crème & Co.')).toBeInViewport();
});

test('models are in natural order, and a plate leads to the nearest or to help', async ({ server, app }) => {
    const combi = { equipmentType: 'Combi oven' };
    for (const name of ['SCC 201', 'SCC 61', 'SCC 101', 'SCC 61 E']) await seedModel(server.db, 'Ovenco', name, combi);
    const griddle = await seedModel(server.db, 'Ovenco', 'Plancha', { code: 'PL-40/X', equipmentType: 'Griddle' });
    await seedManyParts(server.db, griddle, 3);
    const shown = () => namesDownTheScreen(app.page.getByTestId('model-row'));
    const filter = app.field('Model name or code');

    await app.open(`manufacturers/${griddle.manufacturerId}`);
    await expect.poll(shown).toEqual(['Plancha', 'SCC 61', 'SCC 61 E', 'SCC 101', 'SCC 201']);
    await expect(rowOf(app, 'Plancha')).toContainText('3 parts');
    await app.checkScreen('models');

    await app.page.getByRole('checkbox', { name: 'Griddle' }).click();
    await expect.poll(shown).toEqual(['Plancha']);
    await app.page.getByRole('checkbox', { name: 'Griddle' }).click();
    await filter.fill('40x');
    await expect.poll(shown).toEqual(['Plancha']);
    await filter.fill('SCC61E-400V/3N');
    await expect.poll(async () => (await shown())[0]).toBe('SCC 61 E');
    await expect(app.text('No exact match')).toBeHidden();
    await filter.fill('Plancja');
    await expect(app.text('These are the nearest models')).toBeVisible();
    await app.checkScreen('models-nearest');

    await filter.fill('ZX 9');
    await expect(app.text('No model matches')).toBeVisible();
    await app.checkScreen('models-none');
    await app.button('Search Ovenco parts').click();
    await expect(app.page).toHaveURL(new RegExp(`/search\\?manufacturerId=${griddle.manufacturerId}`));

    await app.openAs(await server.account(), `manufacturers/${griddle.manufacturerId}`);
    await filter.fill('ZX 9');
    await app.button('Ask us to identify it').click();
    await expect(app.field(/^Manufacturer/)).toHaveValue('Ovenco');
    await expect(app.field(/^Model/)).toHaveValue('ZX 9');
});

test('a long list of models is paged and filtered by the server, and Back returns to it as it was', async ({
    server,
    app
}) => {
    const makerId = await seedManyModels(server.db, 'Large', 2_000);
    const rows = app.page.getByTestId('model-row');
    await app.open(`manufacturers/${makerId}`);
    await expect(app.text('2,000 models')).toBeVisible();

    await app.field('Model name or code').fill('ja');
    await expect.poll(async () => (await namesDownTheScreen(rows))[0]).toMatch(/^JA/);
    // Well past the first two pages of fifty.
    await expect.poll(() => scrollAround(rows.first(), 3_000), { intervals: [100] }).toBeGreaterThan(11_000);
    expect(await rows.count()).toBeLessThan(100);

    const nameInTheMiddle = () =>
        app.page.evaluate(() => {
            const row = document.elementFromPoint(100, 450)?.closest<HTMLElement>('[data-testid=model-row]');
            return (
                row ?? document.elementFromPoint(100, 480)?.closest<HTMLElement>('[data-testid=model-row]')
            )?.innerText.split('\n')[0];
        });
    await expect.poll(nameInTheMiddle).toMatch(/^JA/);
    const name = (await nameInTheMiddle())!;
    const position = await scrollAround(rowOf(app, name));
    await rowOf(app, name).click();
    await expect(app.page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(app.text('No parts listed yet')).toBeVisible();
    await app.checkScreen('model-empty');

    await app.button('Back').click();
    await expect(app.field('Model name or code')).toHaveValue('ja');
    await expect.poll(nameInTheMiddle).toBe(name);
    expect(await scrollAround(rowOf(app, name))).toBe(position);
});

test('a model with 3,000 parts has categories to jump to, collapse and filter', async ({ server, app }) => {
    const model = await seedModel(server.db, 'Norvale', 'Combi 61', { code: 'C61-UK', equipmentType: 'Combi oven' });
    await seedManyParts(server.db, model, 3_000);
    const hinge = server.db.selectFrom('parts').select('id').where('partNumber', '=', 'P-5');
    await server.db.updateTable('partModels').set({ note: '230 V only' }).where('partId', 'in', hinge).execute();
    await seedManual(server.runtime, { title: 'Combi service manual', models: ['Combi 61'] });

    await app.open(`models/${model.id}`);
    await expect(app.text('Norvale · Code C61-UK')).toBeVisible();
    await expect(rowOf(app, 'P-5')).toContainText('230 V only');
    await expect(app.text('Combi service manual')).toBeInViewport();
    await app.checkScreen('model');

    await app.button('Doors, 600 parts').first().click();
    await expect(rowOf(app, 'P-5')).toBeHidden();
    await expect(rowOf(app, 'P-1')).toBeVisible();

    await app.button('Jump to Seals').click();
    await expect(rowOf(app, 'P-4')).toBeInViewport({ ratio: 1 });
    expect(await app.button(/^P-\d/).count()).toBeLessThan(100);
    await app.checkScreen('model-jumped');

    await app.field('Filter this model’s parts').fill('2995 hinges');
    await expect(app.button('Doors, 1 part').first()).toBeVisible();
    await app.field('Filter this model’s parts').fill('p-298');
    await expect(rowOf(app, 'P-2985')).toContainText('Out of stock');
    await app.page.getByRole('checkbox', { name: 'In stock only' }).click();
    await expect(rowOf(app, 'P-2985')).toBeHidden();
    await expect(rowOf(app, 'P-2980')).toContainText('Only 4 left');

    await app.field('Filter this model’s parts').fill('flux capacitor');
    await expect(app.text('No part matches')).toBeVisible();
    await app.checkScreen('model-none');
});
