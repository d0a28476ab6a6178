import { storeSpinSet } from '../../src/services/spins/spins.service';
import { seedPart } from '../support/catalogue';
import { centreOf, pinchOut, touchAndMove } from '../support/gestures';
import { expect, test } from '../support/journey';
import { writeSpinFrames } from '../support/spinFrames';

test('Acceptance 11: a swipe advances the frames of a 360° view, and a double-tap zooms in', async ({
    app,
    server
}) => {
    const part = await seedPart(server.db, { partNumber: 'AB-1234' });
    await storeSpinSet(server.runtime, part.id, await writeSpinFrames(server.runtime.settings.DATA_DIR, 24));
    const { page } = app;
    const stage = page.getByTestId('spin');
    const frame = page.getByRole('img', { name: /^The part, turned/ });
    const zoom = () => stage.evaluate((element) => new DOMMatrix(getComputedStyle(element).transform).a);

    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route(/\/2[0-4]\.webp$/, (route) => released.then(() => route.continue()));
    await app.open(`parts/${part.id}`);
    await app.button(/^360° view/).click();
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '79');
    await app.checkScreen('spin-loading');
    release();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await expect(frame).toHaveAttribute('src', /\/1\.webp$/);

    // 24 frames / 360 px × 1.5 is a frame every 10 px, counted from where the drag is recognised.
    const centre = await centreOf(page.getByTestId('spin').locator('..'));
    await (
        await touchAndMove(page, centre, { x: 160 })
    )();
    await expect(frame).toHaveAttribute('src', /\/1[5-7]\.webp$/);
    const swipedTo = Number((await frame.getAttribute('src'))?.match(/(\d+)\.webp/)?.[1]);
    await app.button('Turn left').click();
    await expect(frame).not.toHaveAttribute('src', new RegExp(`/${swipedTo}.webp`));

    expect(await zoom()).toBe(1);
    // A busy machine can stretch a double-tap into two single ones.
    await expect(async () => {
        await page.mouse.dblclick(centre.x, centre.y);
        await expect.poll(zoom, { timeout: 3_000 }).toBeGreaterThan(2);
    }).toPass();

    await pinchOut(page, stage.locator('..'), 12);
    await expect.poll(zoom).toBe(4);
});
