import { seedPicture } from '../support/browsing';
import { seedPart } from '../support/catalogue';
import { centreOf, touchAndMove } from '../support/gestures';
import { expect, test } from '../support/journey';

test('a swipe moves one picture, however fast it is, and so does a slow drag', async ({ server, app }) => {
    const pictures = await Promise.all([10, 90, 170, 250].map((hue) => seedPicture(server.runtime, hue)));
    const { id } = await seedPart(server.db, { partNumber: 'AB-1234', imageUrls: pictures.map(({ full }) => full) });
    const picture = (position: number) =>
        app.page.getByRole('img', { name: `Door gasket, picture ${position} of 4` }).last();
    async function expectAtRest(position: number) {
        await expect(picture(position)).toBeInViewport({ ratio: 0.98 });
        expect((await centreOf(picture(position))).x).toBeCloseTo(180, -1);
    }
    await app.open(`parts/${id}`);
    const from = { x: 280, y: (await centreOf(picture(1))).y + 50 };

    // The events carry their own times, so that a busy machine does not slow the swipe.
    const screen = await app.context.newCDPSession(app.page);
    const start = Date.now() / 1000;
    for (const [step, type] of ['touchStart', ...Array(8).fill('touchMove'), 'touchEnd'].entries()) {
        await screen.send('Input.dispatchTouchEvent', {
            type,
            timestamp: start + step * 0.016,
            touchPoints: type === 'touchEnd' ? [] : [{ ...from, x: from.x - step * 28 }]
        });
    }
    await expectAtRest(2);

    const lift = await touchAndMove(app.page, from, { x: -240 });
    await app.page.waitForTimeout(300);
    await lift();
    await expectAtRest(3);
});
