import range from 'lodash/range';

import type { PartsList } from '../../contract/lists.contract';
import type { BrowserApp } from '../support/browserApp';
import { seedPart } from '../support/catalogue';
import { centreOf, touchAndMove } from '../support/gestures';
import { expect, test } from '../support/journey';
import { listOf } from '../support/requests';
import { TEST_PASSWORD, type TestAccount } from '../support/testServer';

const handleOf = (app: BrowserApp, partNumber: string) => app.page.getByTestId(`handle ${partNumber}`).first();

/** From top to bottom. Rows are recycled, so their order in the page says nothing. */
function shownOrder({ page }: BrowserApp) {
    return page.getByTestId(/^handle /).evaluateAll((handles) =>
        handles
            .filter((handle) => !handle.closest('[aria-hidden=true]'))
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((handle) => handle.getAttribute('data-testid')?.replace('handle ', ''))
    );
}

async function storedItems({ api }: TestAccount) {
    const [{ id }] = (await api.get('/lists')).body.items;
    const { items }: PartsList = (await api.get(`/lists/${id}`)).body;
    return items.map(({ part, quantity, note }) => `${part.partNumber} ×${quantity} ${note}`.trim());
}

async function addToVan(app: BrowserApp, toast: string) {
    await app.button('Add to list').click();
    await app.button(/^Van 1/).click();
    await expect(app.text(toast)).toBeVisible();
}

test('Acceptance 7: a new list takes a part twice, and its order survives a restart', async ({ app, server }) => {
    const gasket = await seedPart(server.db, { partNumber: 'AB-1234' });
    const pump = await seedPart(server.db, { partNumber: 'CD-77', name: 'Drain pump 45 W 230 V', quantity: 3 });
    const engineer = await server.account();
    await app.openAs(engineer, 'lists');
    await expect(app.text('No lists yet')).toBeVisible();
    await app.checkScreen('lists-empty');
    await app.button('New list').click();
    await app.field('List name').fill('Van 1');
    await app.button('Create list').click();
    await expect(app.text(/^0 items/)).toBeVisible();

    await app.open(`parts/${gasket.id}`);
    await addToVan(app, 'Added to Van 1');
    await addToVan(app, 'Van 1 now has 2');
    await app.open(`parts/${pump.id}`);
    await addToVan(app, 'Added to Van 1');

    await app.open('lists');
    await app.button(/^Van 1/).click();
    await expect.poll(() => shownOrder(app)).toEqual(['AB-1234', 'CD-77']);
    const lift = await touchAndMove(app.page, await centreOf(handleOf(app, 'CD-77')), { y: -140 });
    await expect.poll(() => shownOrder(app)).toEqual(['CD-77', 'AB-1234']);
    await app.checkScreen('list-dragging');
    await lift();
    await expect.poll(() => storedItems(engineer)).toEqual(['CD-77 ×1', 'AB-1234 ×2']);

    await app.relaunch();
    await app.open('lists');
    await app.button(/^Van 1/).click();
    await expect(app.button('Quantity of AB-1234: 2')).toBeVisible();
    await expect.poll(() => shownOrder(app)).toEqual(['CD-77', 'AB-1234']);
});

test('a list that was never opened can be edited offline, by touch or by buttons, and syncs later', async ({
    app,
    server
}) => {
    const parts = [
        await seedPart(server.db, { partNumber: 'AB-1234' }),
        await seedPart(server.db, { partNumber: '40.00.091P', name: 'Control thermostat 50–270 °C', active: false }),
        await seedPart(server.db, { partNumber: 'CD-77', name: 'Drain pump', quantity: 0 })
    ];
    const engineer = await server.account();
    await listOf(
        engineer,
        parts.map(({ id }) => id)
    );
    await app.openAs(engineer, 'lists');
    await expect(app.text(/^3 items/)).toBeVisible();
    await app.context.setOffline(true);
    await app.button(/^Van 1/).click();
    await expect(app.text('No longer supplied')).toBeVisible();

    await expect(app.button('One fewer AB-1234')).toBeDisabled();
    await app.button('One more AB-1234').click();
    await app.button('Quantity of AB-1234: 2').click();
    await app.field('Quantity').fill('1000');
    await app.field('Note').fill('For the Grand Hotel');
    await app.button('Save').click();
    await expect(app.text('Enter a quantity from 1 to 999')).toBeVisible();
    await app.checkScreen('list-item');
    await app.field('Quantity').fill('24');
    await app.button('Move down').click();
    await expect(app.text('Position 2 of 3')).toBeVisible();
    await app.button('Close').click();
    await expect(app.button('Quantity of AB-1234: 24')).toBeVisible();
    await expect(app.text('3 items · Waiting to send')).toBeVisible();
    await app.checkScreen('list-offline');

    const swipeAway = async (name: string) =>
        (await touchAndMove(app.page, await centreOf(app.text(name)), { x: -170 }))();
    await swipeAway('Door gasket');
    await expect.poll(() => shownOrder(app)).toEqual(['40.00.091P', 'CD-77']);
    await app.button('Undo').click();
    await expect.poll(() => shownOrder(app)).toEqual(['40.00.091P', 'AB-1234', 'CD-77']);
    await app.button('Add note, move or remove 40.00.091P').click();
    await app.button('Remove from list').click();
    await expect.poll(() => shownOrder(app)).toEqual(['AB-1234', 'CD-77']);
    expect(await storedItems(engineer)).toEqual(['AB-1234 ×1', '40.00.091P ×1', 'CD-77 ×1']);

    await app.relaunch();
    await app.open('lists');
    await expect.poll(() => storedItems(engineer)).toEqual(['AB-1234 ×24 For the Grand Hotel', 'CD-77 ×1']);
});

test('a guest adds a part to a new list after signing in, then renames and deletes it', async ({ app, server }) => {
    const part = await seedPart(server.db, { partNumber: 'AB-1234' });
    const engineer = await server.account();
    await listOf(engineer, [], 'Van 1');
    await app.open(`parts/${part.id}`);
    await app.button('Add to list').click();
    await app.field('E-mail').fill(engineer.user.email);
    await app.field('Password').fill(TEST_PASSWORD);
    await app.button('Sign in').click();
    await expect(app.button(/^Van 1/)).toBeVisible();
    await app.checkScreen('list-picker');
    await app.button('New list').click();
    await app.field('List name').fill('van 1');
    await app.button('Create and add').click();
    await expect(app.text('You already have a list with that name.')).toBeVisible();
    await app.field('List name').fill('Site kit');
    await app.button('Create and add').click();
    await expect(app.text('Added to Site kit')).toBeVisible();

    await app.open('lists');
    await app.button('Options for Site kit').click();
    await app.checkScreen('list-options');
    await app.button('Rename list').click();
    await app.field('List name').fill('Grand Hotel, basement kitchen and both bars');
    await app.button('Save').click();
    await expect(app.button(/^Grand Hotel.*1 item/)).toBeVisible();
    await app.checkScreen('lists');
    await app.button(/^Grand Hotel/).click();
    await app.button(/^Options for Grand Hotel/).click();
    await app.button('Delete list').click();
    await app.button('Delete').click();
    await expect(app.button(/^Van 1/)).toBeVisible();
    await expect(app.button(/^Grand Hotel/)).toBeHidden();
    await expect.poll(async () => (await engineer.api.get('/lists')).body.items).toMatchObject([{ name: 'Van 1' }]);
    await app.button(/^Van 1/).click();
    await expect(app.text('Nothing in this list yet')).toBeVisible();
    await app.checkScreen('list-empty');
});

test('a long list scrolls while an item is held at its edge, and a refused edit is shown', async ({ app, server }) => {
    const partIds = [];
    for (const index of range(12)) partIds.push((await seedPart(server.db, { partNumber: `P-${index}` })).id);
    const engineer = await server.account();
    const { id } = await listOf(engineer, partIds);
    await app.openAs(engineer, `lists/${id}`);
    const lift = await touchAndMove(app.page, await centreOf(handleOf(app, 'P-0')), { y: 540 });
    await expect.poll(async () => (await shownOrder(app)).slice(-2)).toEqual(['P-11', 'P-0']);
    await lift();
    await expect.poll(async () => (await storedItems(engineer)).at(-1)).toBe('P-0 ×1');

    app.expectConsoleError(/status of 404/);
    await engineer.api.delete(`/lists/${id}/items/${partIds[0]}`).expect(204);
    await app.button('One more P-0').click();
    await expect(app.text('Not sent. That part is no longer in the list.')).toBeInViewport();
    await app.checkScreen('list-refused');
    await app.button('Discard').click();
    await expect(app.text('Discard this?')).toBeVisible();
    await app.button('Discard').last().click();
    await expect(app.text('11 items')).toBeVisible();
});
