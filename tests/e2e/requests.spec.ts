import { DESK } from '../support/browserApp';
import { seedPart } from '../support/catalogue';
import { expect } from '../support/journey';
import { uploadPhoto } from '../support/photos';
import { test } from '../support/pushJourney';
import { registerPhone } from '../support/pushServices';
import { listOf, submitPartId, submitQuote } from '../support/requests';

test('Acceptance 6: a Parts ID request is submitted, identified by an agent, pushed, and links its part', async ({
    app,
    launchApp,
    server,
    pushServices
}) => {
    await seedPart(server.db, { partNumber: 'AB-1234', name: 'Door latch' });
    const customer = await server.account('customer', { phone: '020 7946 0018' });
    const token = await registerPhone(customer);
    await app.openAs(customer, 'requests');
    await expect(app.text('No requests yet')).toBeVisible();
    await app.checkScreen('my-requests-empty');
    await app.button('Identify a part').last().click();
    await app.field('Manufacturer').fill('Norvale');
    await app.field('Part description').fill('Black door latch with a spring');
    await app.button('Submit request').click();
    await expect(app.text('Request sent')).toBeVisible();
    await expect(app.text('ID-10001')).toBeVisible();
    await app.checkScreen('parts-id-sent');
    await app.button('My Requests').click();
    await expect(app.button(/ID-10001.*Submitted/)).toBeVisible();

    const desk = await launchApp(DESK);
    desk.expectConsoleError(/status of 422/);
    const moveTo = async (name: string) => {
        await desk.page.getByRole('radio', { name }).click();
        await desk.button('Save').click();
    };
    await desk.openAs(await server.account('agent'), 'queue');
    await desk.button(/ID-10001/).click();
    await expect(desk.button('020 7946 0018')).toBeVisible();
    await expect(desk.page.getByRole('radio')).toHaveText([/Submitted/, /In progress/]);
    await moveTo('In progress');
    await moveTo('Identified');
    await expect(desk.text('Link the part before marking this request identified.')).toBeVisible();
    await desk.button('Link a part').click();
    await desk.page.getByRole('dialog').locator('input').fill('ab1234');
    await desk.button(/AB-1234/).click();
    await desk.field('Note for the customer').fill('It is the later latch, with the longer spring.');
    await desk.checkScreen('handling-desk');
    await desk.button('Save').click();

    const sent = () => pushServices.fcm.sentTo(token).map(({ data }) => data);
    await expect.poll(sent).toMatchObject([{}, { message: 'We have identified your part.' }]);
    await app.open(JSON.parse(sent()[1].body).link);
    await expect(app.text('It is the later latch, with the longer spring.')).toBeVisible();
    await app.checkScreen('request-identified');
    await app.button(/AB-1234/).click();
    await expect(app.page).toHaveURL(/\/app\/parts\/\d+/);
});

test('Acceptance 8: a quote has the edits queued before it, and none made after', async ({ app, server }) => {
    const partIds: string[] = [];
    for (const partNumber of ['AB-1', 'AB-2', 'AB-3']) partIds.push((await seedPart(server.db, { partNumber })).id);
    const customer = await server.account();
    const van = await listOf(customer, partIds);
    await app.openAs(customer, `lists/${van.id}`);
    await expect(app.button('Request quote')).toBeEnabled();
    await app.context.setOffline(true);
    await app.button('One more AB-1').click();
    await app.button('Request quote').click();
    await app.checkScreen('quote-confirm');
    await app.button('Send request').click();
    await expect(app.text('Quote request waiting to send')).toBeVisible();
    await app.button('One more AB-2').click();
    await app.context.setOffline(false);

    const quantities = async () =>
        (await customer.api.get(`/lists/${van.id}`)).body.items.map((item: any) => item.quantity);
    await expect.poll(quantities).toEqual([2, 2, 1]);
    await customer.api.delete(`/lists/${van.id}/items/${van.items[2].id}`).expect(204);
    await app.checkScreen('quote-sent');
    await app.button('Quote requested: QR-10001').click();
    await expect(app.button(/^AB-\d.*×/)).toHaveText([/AB-1.*× 2/s, /AB-2.*× 1/s, /AB-3.*× 1/s]);
    await app.checkScreen('request-quote');
});

test('Acceptance 9: Request quote is disabled for an empty list', async ({ app, server }) => {
    const customer = await server.account();
    await app.openAs(customer, `lists/${(await listOf(customer, [])).id}`);
    await expect(app.button('Request quote')).toBeDisabled();
});

test('an agent filters the queue, sees the photos, and is told when a colleague got there first', async ({
    app,
    server
}) => {
    app.expectConsoleError(/status of 409/);
    const [customer, leaver, agent] = [await server.account(), await server.account(), await server.account('agent')];
    const { id } = await submitPartId(customer, {
        photoUrls: [await uploadPhoto(customer), await uploadPhoto(customer)]
    });
    await submitQuote(customer, (await listOf(customer, [(await seedPart(server.db, { partNumber: 'AB-1' })).id])).id);
    await submitPartId(leaver);
    await server.db.deleteFrom('users').where('id', '=', leaver.user.id).execute();
    const move = (status: string) => agent.api.patch(`/part-id-requests/${id}`).send({ status }).expect(200);
    await move('in_progress');

    const filter = (name: string) => app.page.getByRole('checkbox', { name, exact: true }).click();
    const cards = app.button(/(ID|QR)-\d+/);
    await app.openAs(agent, 'queue');
    await expect(cards).toHaveText([/ID-10001/, /QR-10002/]);
    await filter('Any status');
    await expect(cards).toHaveText([/ID-10003.*Deleted account.*Closed/, /QR-10002/, /ID-10001/]);
    await app.checkScreen('queue');
    await filter('Quote');
    await expect(cards).toHaveText([/QR-10002/]);
    await filter('In progress');
    await expect(app.text('No requests here')).toBeVisible();
    await filter('Parts ID');
    await cards.click();

    await expect(app.page.getByRole('img', { name: 'Photo', exact: true })).toHaveCount(2);
    await app.checkScreen('handling');
    await app.field('Note for the customer').fill('No such latch');
    await app.page.getByRole('radio', { name: 'Not found' }).click();
    await app.context.route('**/part-id-requests/*', async (route) => {
        await move('not_found');
        await move('closed');
        await route.continue();
    });
    await app.button('Save').click();
    await expect(app.text(/A colleague saved this request.*It is now Closed/)).toBeVisible();
    await expect(app.page.getByRole('radio')).toHaveText([/Closed/]);
    await expect(app.field('Note for the customer')).toHaveValue('No such latch');
    await app.checkScreen('handling-conflict');
});

test('an agent who takes, releases or saves again after a lost answer is not told that a colleague saved first', async ({
    server,
    app
}) => {
    const { id } = await submitPartId(await server.account());
    await app.openAs(await server.account('agent'), `queue/${id}`);
    let saves = 0;
    app.expectConsoleError(/ERR_FAILED|status of 409/);
    await app.page.route(new RegExp(`requests/${id}`), async (route) => {
        const isSave = route.request().method() === 'PATCH';
        if (isSave) saves++;
        if (saves !== 1) return route.continue();
        if (isSave) await route.fetch();
        return route.abort();
    });
    for (const action of ['Take this request', 'Give it back to the team', 'Save']) {
        saves = 0;
        if (action === 'Save') await app.field('Note for the customer').fill('We are looking ');
        await Promise.all([app.page.waitForEvent('requestfailed'), app.button(action).click()]);
        await expect(async () => {
            if (saves === 1) await app.button(action).click();
            expect(saves).toBe(2);
        }).toPass();
        await expect(app.text('Request updated')).toBeVisible();
        await expect(app.text(/A colleague saved/)).toBeHidden();
    }
});
