import { expect, test } from '../support/journey';
import { OVEN, seedOvens } from '../support/machines';
import { seedManual } from '../support/manuals';

test('with a machine in hand, search, Part and lists say what fits, and an unlisted part is queried', async ({
    server,
    app
}) => {
    const { model } = await seedOvens(server.db);
    const account = await server.account();
    const { body: van } = await account.api.post('/lists').send({ name: 'Van 1' });
    await app.page.clock.install();
    await app.openAs(account, `models/${model.id}`);
    await expect(app.button(/AB-1234/)).toBeVisible();
    await app.checkScreen('model-offer');
    await app.button('Make Primaplus 100 the machine in hand').click();

    await app.open('search?q=pump');
    await expect(app.button(/AB-1234.*Fits Primaplus 100.*230 V only/)).toBeVisible();
    await app.open('search?q=gasket');
    await expect(app.button(/^GK-/)).toHaveText([
        /GK-2.*Fits Primaplus 100/,
        /GK-1.*Not listed for Primaplus 100.*Listed for it: GK-2/
    ]);
    await app.checkScreen('search-fit');
    await app.button(/^GK-1/).click();
    await expect(app.text('Similar parts listed for Primaplus 100')).toBeVisible();
    await expect(app.button(/^GK-2.*Fits/)).toBeVisible();
    await app.checkScreen('part-not-listed');

    await app.button('Add to list').click();
    await expect(app.text(/does not list GK-1.*Listed for it: GK-2/)).toBeVisible();
    await app.button('Add anyway').click();
    await app.button(/^Van 1/).click();
    await expect(app.text(/Added to Van 1/)).toBeVisible();
    await app.open(`lists/${van.id}`);
    await expect(app.text('Not listed for Primaplus 100')).toBeVisible();
    await app.button('Request quote').click();
    await app.button('Quote anyway').click();
    await expect(app.text(/For Abbotsby Primaplus 100/)).toBeVisible();
    await app.checkScreen('quote-machine');
    // The quote names the machine that was confirmed, although it lapses meanwhile.
    await app.page.clock.fastForward('11:00:00');
    await app.button('Send request').click();
    await expect
        .poll(async () => (await account.api.get('/quote-requests')).body.items)
        .toMatchObject([{ model: OVEN.model }]);
});

test('a model with no fitment gives no verdict, and the machine in hand lapses after a working day', async ({
    server,
    app
}) => {
    const { bare, wrong } = await seedOvens(server.db);
    await app.page.clock.install();
    await app.open(`models/${bare.id}`);
    await app.button('Make Solo 5 the machine in hand').click();
    await app.open(`parts/${wrong.id}`);
    await expect(app.button(/Primaplus 100 E/)).toBeVisible();
    await expect(app.button(/^Machine in hand: Solo 5/)).toBeVisible();
    await expect(app.text(/listed for|Fits Solo/)).toBeHidden();

    await app.page.clock.fastForward('11:00:00');
    await expect(app.button(/^Machine in hand/)).toBeHidden();
});

test('a machine kept offline reaches another device, and its serial reaches the desk', async ({
    server,
    app,
    launchApp
}) => {
    const { model, pump } = await seedOvens(server.db);
    const account = await server.account();
    const sent = async (path: string) => (await account.api.get(path)).body.items;
    await app.openAs(account, `models/${model.id}`);
    await app.button('Make Primaplus 100 the machine in hand').click();
    await app.context.setOffline(true);
    await app.button(/AB-1234/).click();
    await app.button(/^Machine in hand/).click();
    await app.checkScreen('machine-sheet');
    await app.button('Keep in My machines').click();
    await app.field('Name or site').fill('Grand Hotel, pastry');
    await app.field('Serial number').fill(OVEN.serial);
    await app.checkScreen('machine-form');
    await app.button('Save').dblclick();
    await expect(app.text(/In hand · Grand Hotel, pastry/)).toBeVisible();
    await app.context.setOffline(false);
    await expect.poll(() => sent('/machines')).toMatchObject([{ ...OVEN, modelId: model.id }]);

    const other = await launchApp();
    await other.openAs(account);
    await other.button('See all my machines').click();
    await other.field('Name, site, model or serial').fill('bistro');
    await expect(other.text('No machine matches')).toBeVisible();
    await other.field('Name, site, model or serial').fill('pastry 2411');
    await other.checkScreen('machines');
    await other.button(/^Grand Hotel/).click();
    await expect(other.text('Parts and pictures saved')).toBeVisible();
    await other.button('Edit machine').click();
    await other.field('Note').fill('Key at reception');
    await other.button('Save').click();
    await expect.poll(() => sent('/machines')).toMatchObject([{ ...OVEN, note: 'Key at reception' }]);
    await other.checkScreen('machine');
    await other.button('Ask in chat').click();
    await expect.poll(() => sent('/chat/messages')).toMatchObject([{ modelId: model.id, serial: OVEN.serial }]);

    await app.open('parts-id');
    await expect(app.field(/^Serial number/)).toHaveValue(OVEN.serial);
    await app.open(`parts/${pump.id}`);
    await app.button('Quote this part').click();
    await app.button('Send request').click();
    await expect.poll(() => sent('/quote-requests')).toMatchObject([OVEN]);
    await app.open(`parts/${pump.id}`);
    await expect(app.text(/Fits Primaplus 100/).first()).toBeVisible();
    await app.button('Ask in chat').click();
    await expect
        .poll(async () => (await sent('/chat/messages'))[1])
        .toMatchObject({ partId: pump.id, modelId: model.id, serial: OVEN.serial });

    await app.open();
    await app.button(/^Grand Hotel/).scrollIntoViewIfNeeded();
    await app.checkScreen('home-machines');
    await app.button(/^Grand Hotel/).click();
    await app.button('Remove machine').click();
    await app.button('Remove').click();
    await expect.poll(() => sent('/machines')).toEqual([]);
    await expect(app.text(/Grand Hotel/)).toHaveCount(0);
});

test('a kept machine gains a later manual but not a deleted one, and loses its name when removed elsewhere', async ({
    server,
    app
}) => {
    const { model } = await seedOvens(server.db);
    const addManual = (title: string) =>
        seedManual(server.runtime, { title, manufacturer: OVEN.manufacturer, models: [OVEN.model] });
    await addManual('Service manual');
    const account = await server.account();
    await app.openAs(account, `models/${model.id}`);
    await app.button('Make Primaplus 100 the machine in hand').click();
    await app.button(/^Machine in hand/).click();
    await app.button('Keep in My machines').click();
    await app.field('Name or site').fill('Grand Hotel');
    await app.button('Save').click();
    await expect(app.text(/In hand · Grand Hotel/)).toBeVisible();
    await app.open('manuals');
    await app.button('Delete Service manual from this device').click();
    await app.button('Delete').click();
    await expect(app.button('Download Service manual')).toBeVisible();

    await addManual('Gas conversion');
    await app.page.clock.install({ time: Date.now() + 60_000 });
    await app.open('manuals');
    await expect(app.button('Delete Gas conversion from this device')).toBeVisible();
    await expect(app.button('Download Service manual')).toBeVisible();

    const [machine] = (await account.api.get('/machines')).body.items;
    await account.api.delete(`/machines/${machine.id}`);
    await app.page.clock.fastForward(60_000);
    await app.open();
    await expect(app.button(/^Machine in hand: Primaplus 100/)).toBeVisible();
    await expect(app.text(/Grand Hotel/)).toHaveCount(0);
});
