import range from 'lodash/range';

import { holdCalls, recordCalls, rowOf, seedManyParts, seedPicture } from '../support/browsing';
import { seedModel, seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';

test('a withdrawn part leads to its replacement, and that to its models and maker', async ({ server, launchApp }) => {
    const pictures = [await seedPicture(server.runtime, 10), await seedPicture(server.runtime, 90)];
    const old = await seedPart(server.db, { partNumber: 'OLD-1', active: false });
    const part = await seedPart(server.db, {
        partNumber: 'NEW-3',
        description: 'Silicone, 640 × 480 mm. Warm it before fitting.',
        category: 'Seals',
        barcodes: ['5012345678900'],
        imageUrls: pictures.map(({ full }) => full),
        replaces: ['OLD-1', 'MID-2'],
        fits: range(1, 71).map((size) => `Range ${size}`)
    });
    const rebadged = await seedModel(server.db, 'Acme', 'Chef 5');
    await server.db
        .insertInto('partModels')
        .values({ partId: part.id, modelId: rebadged.id, note: 'From serial 4100' })
        .execute();

    const app = await launchApp({ permissions: ['clipboard-read', 'clipboard-write'] });
    await app.open(`parts/${old.id}`);
    await expect(app.text('No longer supplied')).toBeVisible();
    await app.checkScreen('part-withdrawn');
    await rowOf(app, 'NEW-3').click();
    await expect(app.text('Updated just now')).toBeVisible();
    await expect(app.text('Warm it before fitting')).toBeVisible();
    await expect(app.text('MID-2')).toBeVisible();
    await app.checkScreen('part');

    const picture = (position: number) =>
        app.page.getByRole('img', { name: `Door gasket, picture ${position} of 2` }).last();
    await expect(picture(1)).toBeInViewport({ ratio: 0.9 });
    await app.page.mouse.move(270, 210);
    await app.page.mouse.down();
    await app.page.mouse.move(20, 210, { steps: 16 });
    await app.page.mouse.up();
    await expect(app.button('Previous picture')).toBeVisible();
    await expect(picture(2)).toBeInViewport({ ratio: 0.9 });
    await app.button('Enlarge picture').click();
    await app.checkScreen('part-enlarged');
    await app.button('Close').click();

    await app.button('Share part number').click();
    await expect(app.text('Part number copied')).toBeVisible();
    expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('NEW-3 (Norvale, Door gasket)');

    await expect(app.page.getByRole('heading', { level: 3 })).toHaveText(['Acme', 'Norvale']);
    await expect(rowOf(app, 'Chef 5')).toContainText('From serial 4100');
    await app.button('Show more models').scrollIntoViewIfNeeded();
    await app.checkScreen('part-models');
    for (const last of ['Range 30', 'Range 55', 'Range 70']) {
        await app.button('Show more models').click();
        await expect(rowOf(app, last)).toBeVisible();
    }
    await expect(app.button('Show more models')).toBeHidden();
    await app.field('Does it fit your model?').fill('range-99');
    await expect(app.text('It is not listed for “range-99”')).toBeVisible();
    await app.field('Does it fit your model?').fill('range-68');
    await rowOf(app, 'Range 68').click();
    await expect(app.page.getByRole('heading', { name: 'Range 68' })).toBeVisible();
    await app.button('Back').click();
    await expect(app.field('Does it fit your model?')).toHaveValue('range-68');
    await expect(rowOf(app, 'Range 68')).toBeInViewport();

    await app.button('Browse Norvale models').click();
    await expect(app.text('70 models')).toBeVisible();
    await app.button('Back').click();
    await app.button('Back').click();
    await expect(app.text('No longer supplied')).toBeVisible();
});

test('stock on screen is refreshed in one call, every 30 s, on focus and on demand', async ({ server, app }) => {
    const model = await seedModel(server.db, 'Norvale', 'Combi 61');
    await seedManyParts(server.db, model, 200);
    const setStock = (quantity: number) => server.db.updateTable('stock').set({ quantity }).execute();
    const calls = recordCalls(app, /^\/stock$/);
    await app.page.clock.install();

    await setStock(20);
    await app.open(`models/${model.id}`);
    await expect(rowOf(app, 'P-5')).toContainText('20 in stock');
    await expect.poll(() => calls.length).toBeGreaterThan(0);

    await setStock(2);
    await app.page.clock.fastForward(30_000);
    await expect(rowOf(app, 'P-5')).toContainText('Only 2 left');
    await expect(rowOf(app, 'P-10')).toContainText('Only 2 left');
    const asked = calls.at(-1)!.split(',').length;
    expect(asked).toBeGreaterThan(2);
    expect(asked).toBeLessThan(30);

    await setStock(7);
    await rowOf(app, 'P-5').click();
    await expect(app.text('About this part')).toBeVisible();
    await expect(app.text('7 in stock')).toBeVisible();
    await setStock(0);
    await app.button('Refresh').click();
    await expect(app.text('Out of stock')).toBeVisible();

    await setStock(9);
    await app.button('Back').click();
    await expect(rowOf(app, 'P-10')).toContainText('9 in stock');
    await expect(rowOf(app, 'P-10')).not.toContainText('may be out of date');

    await app.page.clock.fastForward(16 * 60_000);
    await expect(rowOf(app, 'P-10')).toContainText('may be out of date');
    await rowOf(app, 'P-10').click();
    await expect(app.text(/^Updated \d+ min ago, may be out of date$/)).toBeVisible();
    await app.checkScreen('part-stale');
});

test('on a weak signal a screen is fetched on touch-down, draws at once, and falls back on its copy', async ({
    server,
    app
}) => {
    const picture = await seedPicture(server.runtime, 40);
    const part = await seedPart(server.db, { partNumber: 'AB-1234', imageUrls: [picture.full], fits: ['Combi 61'] });
    const calls = recordCalls(app, /^\/(parts|models|manufacturers)\//);
    await app.open('manufacturers');
    await rowOf(app, 'Norvale').click();
    await rowOf(app, 'Combi 61').click();
    await expect(rowOf(app, 'AB-1234').locator('img')).toHaveAttribute('src', /\.thumb\.webp$/);

    const release = await holdCalls(app, /^\/parts\//);
    await rowOf(app, 'AB-1234').hover();
    await app.page.mouse.down();
    await expect.poll(() => calls).toContain(`/parts/${part.id}`);
    await app.page.mouse.up();
    await expect(app.page.getByRole('heading', { name: 'AB-1234' })).toBeVisible();
    await expect(app.text('12 in stock')).toBeVisible();
    await expect(app.text('About this part')).toBeHidden();
    release();
    await expect(app.text('About this part')).toBeVisible();
    expect(calls).toEqual(['/manufacturers/1/models', '/models/1', `/parts/${part.id}`]);

    await server.db.updateTable('parts').set({ name: 'Door seal' }).execute();
    const releaseAgain = await holdCalls(app, /^\/parts\//);
    await app.button('Refresh').click();
    await expect(app.text('Offline copy')).toBeVisible();
    await expect(app.text('Door gasket')).toBeVisible();
    releaseAgain();
    await expect(app.text('Door seal')).toBeVisible();
    await expect(app.text('Offline copy')).toBeHidden();
});
