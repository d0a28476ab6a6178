import supertest from 'supertest';

import { startSession } from '../../src/services/accounts/sessions.service';
import { connectChat } from '../support/chatSockets';
import { expect } from '../support/journey';
import { installTray, test } from '../support/pushJourney';
import { registerPhone } from '../support/pushServices';

test("Acceptance 12: an agent's reply is pushed to an app in the background, and a tap opens Chat with it", async ({
    app,
    server,
    pushServices: { fcm, apns }
}) => {
    const [customer, agent] = [await server.account(), await server.account('agent')];
    const secondSession = await startSession(server.db, customer.user.id);
    const android = await registerPhone(customer, 'android');
    const ios = await registerPhone(
        { api: supertest.agent(server.url).auth(secondSession, { type: 'bearer' }) },
        'ios'
    );

    const tray = await installTray(app);
    await app.openAs(customer, 'chat');
    await app.field('Message').fill('Is the latch in stock?');
    expect(await tray.permission()).toBe('default');
    await app.button('Send').click();
    await expect.poll(tray.permission).toBe('granted');
    await expect.poll(async () => (await customer.api.get('/chat/messages')).body.items).toHaveLength(1);

    const desk = await connectChat(server.url, agent.token);
    const payloads = [
        {
            reply: 'Yes, we have four',
            read: () => fcm.sentTo(android).map(({ data }) => [data.message, JSON.parse(data.body)])
        },
        {
            reply: 'It can go out today',
            read: () => apns.sentTo(ios).map(({ payload }) => [payload.aps.alert.body, payload.body])
        }
    ];
    for (const { reply, read } of payloads) {
        await app.page.getByRole('tab', { name: 'Home' }).click();
        await tray.hideApp();
        await desk.send({ channelId: customer.user.id, text: reply });
        await expect.poll(() => read().at(-1)?.[0]).toBe(reply);
        await expect.poll(tray.shown).toMatchObject([{ body: reply, data: { link: 'chat' } }]);

        await tray.tapWith(read().at(-1)?.[1]);
        await expect(app.page).toHaveURL(/\/app\/chat$/);
        await expect(app.text(reply)).toBeVisible();
    }
    desk.close();
});

test('the notification toggle is saved to the account, and moves back when it cannot be', async ({ app, server }) => {
    const customer = await server.account();
    const tray = await installTray(app);
    const toggle = app.page.getByRole('switch', { name: 'Notifications' });
    await app.openAs(customer, 'account');
    await app.button('Allow on this device').click();
    await expect.poll(tray.permission).toBe('granted');

    await toggle.click();
    await expect.poll(async () => (await customer.api.get('/account')).body.pushEnabled).toBe(false);
    await expect(toggle).toBeEnabled();
    await app.context.setOffline(true);
    await toggle.click();
    await expect(app.text('No connection. Check your signal and try again.')).toBeVisible();
    await expect(toggle).not.toBeChecked();
});
