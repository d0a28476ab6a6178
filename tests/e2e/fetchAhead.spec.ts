import type { BrowserApp } from '../support/browserApp';
import { holdCalls, recordCalls, rowOf, scrollAround, seedManyParts } from '../support/browsing';
import { seedModel, seedPart } from '../support/catalogue';
import { expect, test } from '../support/journey';
import type { TestServer } from '../support/testServer';

const MODEL_CALL = /^\/models\/\d+$/;
// Longer than a list takes to count as being at rest.
const A_LOOK_MS = 1_000;

async function seedOvens({ db }: TestServer, count: number) {
    const ovens = [];
    for (let oven = 1; oven <= count; oven++) ovens.push(await seedModel(db, 'Norvale', `Oven ${oven}`));
    return ovens;
}

const answerTo = (app: BrowserApp, path: string) =>
    app.page.waitForEvent('requestfinished', (request) => new URL(request.url()).pathname === path);

const storedModels = (app: BrowserApp) =>
    app.page.evaluate(() =>
        JSON.parse(localStorage.reads ?? '{}')
            .clientState?.queries.filter((read: any) => read.queryKey[1].startsWith('/models/'))
            .map((read: any) => read.state.data.name)
    );

test('rows at rest in view are fetched ahead, open without signal, and are stored only once opened', async ({
    server,
    app
}) => {
    const ovens = await seedOvens(server, 60);
    await seedPart(server.db, { partNumber: 'AB-1234', fits: ['Oven 3'] });
    await seedManyParts(server.db, ovens[1], 501);
    const calls = recordCalls(app, MODEL_CALL);

    await Promise.all([answerTo(app, '/manufacturers/1/models'), app.open('manufacturers')]);
    await Promise.all([answerTo(app, `/models/${ovens[2].id}`), rowOf(app, 'Norvale').click()]);
    await app.page.waitForTimeout(A_LOOK_MS);
    expect(calls).not.toContain(`/models/${ovens[1].id}`);
    expect(calls.length).toBeLessThan(10);

    await scrollAround(rowOf(app, 'Oven 1'), 3_000);
    await expect.poll(() => calls.length).toBeGreaterThan(10);
    expect(calls).not.toContain(`/models/${ovens[14].id}`);

    await server.stop();
    await scrollAround(app.button(/^Oven/).first(), -3_000);
    await rowOf(app, 'Oven 3').click();
    await expect(rowOf(app, 'AB-1234')).toBeVisible();
    await expect.poll(() => storedModels(app)).toEqual(['Oven 3']);
});

test('a touch cancels the other guesses, and takes over its own', async ({ server, app }) => {
    const ovens = await seedOvens(server, 8);
    await seedPart(server.db, { partNumber: 'AB-1234', fits: ['Oven 2'] });
    const calls = recordCalls(app, MODEL_CALL);
    const cancelled: string[] = [];
    app.page.on('requestfailed', (request) => cancelled.push(new URL(request.url()).pathname));
    const release = await holdCalls(app, MODEL_CALL);

    await app.open('manufacturers/1');
    await expect.poll(() => calls.length).toBe(4);
    await rowOf(app, 'Oven 2').click();
    await expect
        .poll(() => cancelled.filter((path) => MODEL_CALL.test(path)).sort())
        .toEqual([0, 2, 3].map((index) => `/models/${ovens[index].id}`));
    release();
    await expect(rowOf(app, 'AB-1234')).toBeVisible();
    expect(calls).toHaveLength(4);
});

test('guessing stops on a slow link', async ({ server, app }) => {
    await seedOvens(server, 30);
    const calls = recordCalls(app, MODEL_CALL);
    const release = await holdCalls(app, MODEL_CALL);

    await app.open('manufacturers/1');
    await expect.poll(() => calls.length).toBe(4);
    await app.page.waitForTimeout(2_000);
    release();
    await scrollAround(rowOf(app, 'Oven 1'), 1_000);
    await app.page.waitForTimeout(A_LOOK_MS);
    expect(calls).toHaveLength(4);
});

test('a browser that saves data fetches only what is touched', async ({ server, app }) => {
    const ovens = await seedOvens(server, 8);
    const calls = recordCalls(app, MODEL_CALL);
    const devtools = await app.context.newCDPSession(app.page);
    await devtools.send('Emulation.setDataSaverOverride', { dataSaverEnabled: true });

    await app.open('manufacturers/1');
    await rowOf(app, 'Oven 2').waitFor();
    await app.page.waitForTimeout(A_LOOK_MS);
    await rowOf(app, 'Oven 2').click();
    await expect.poll(() => calls).toEqual([`/models/${ovens[1].id}`]);
});
