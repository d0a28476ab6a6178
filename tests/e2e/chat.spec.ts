import range from 'lodash/range';

import { DESK } from '../support/browserApp';
import { seedModel, seedPart } from '../support/catalogue';
import { chatTab, ENGINEER, filter, inLog, log, say, sendPhoto, writeAs } from '../support/chatJourney';
import { connectChat } from '../support/chatSockets';
import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';

test.describe('with the team at its desk', () => {
    test.use({ serverSettings: { CHAT_HOURS: 'Mon-Sun 00:00-24:00' } });

    test('a customer and an agent hold a conversation in two browsers', async ({ server, app, launchApp }) => {
        const customer = await server.account('customer', ENGINEER);
        await seedPart(server.db, { partNumber: 'AB-1234', name: 'Door gasket' });
        const manual = await seedManual(server.runtime, { title: 'CX 61 service manual', pages: ['Cover', 'Door'] });
        const desk = await launchApp(DESK);
        await desk.openAs(await server.account('agent', { displayName: 'Parts desk' }), 'chat');
        await expect(desk.text('All answered')).toBeVisible();

        await app.openAs(customer, 'chat');
        await expect(app.text('Team usually replies during business hours')).toBeVisible();
        await expect(app.text('Ask the parts team')).toBeVisible();
        await app.checkScreen('chat-empty');
        await app.button('I need help finding a part').click();
        await expect(app.field('Message')).toHaveValue('I need help finding a part');
        await app.button('Send').click();
        await expect(inLog(app, 'Sent')).toBeVisible();

        // Opening it is not answering it.
        await desk.button(/Night engineer/).click();
        await expect(inLog(app, 'Read')).toBeVisible();
        await expect(desk.button(/Night engineer.*Asked/)).toBeVisible();
        await expect(chatTab(desk)).toHaveAccessibleName('Chat, 1 unread');

        await filter(desk, 'Private note').click();
        await desk.field('Private note').fill('Has a trade account');
        await desk.field('Private note').press('Enter');
        await expect(inLog(desk, 'Private note by Parts desk')).toBeVisible();
        await filter(desk, 'Private note').click();

        await desk.field('Message').fill('Send a photo, or see www.example.com/plates.');
        await expect(app.text('Parts desk is typing…')).toBeVisible();
        await desk.field('Message').press('Enter');
        await expect(log(app).getByRole('link', { name: 'www.example.com/plates', exact: true })).toBeVisible();
        await expect(inLog(app, 'Parts desk')).toBeVisible();
        await expect(desk.text('All answered')).toBeVisible();

        await sendPhoto(app);
        await desk.button('Open photo').click();
        await expect(desk.page.getByRole('dialog').getByRole('img', { name: 'Photo' })).toBeVisible();
        await desk.button('Close').click();

        await app.page.getByRole('tab', { name: 'Home' }).click();
        await desk.button('Share a part').click();
        await desk.page.getByRole('dialog').getByRole('textbox').fill('ab1234');
        await desk.button(/AB-1234/).click();
        await desk.button('Share a manual').click();
        await desk.button(/CX 61 service manual/).click();
        await desk.field(/Open at page/).fill('2');
        await desk.checkScreen('desk-manual');
        await desk.button('Send manual').click();
        await expect(chatTab(app)).toHaveAccessibleName('Chat, 2 unread');
        await filter(desk, /Mine/).click();
        await desk.checkScreen('desk');

        await chatTab(app).click();
        await expect(inLog(app, 'New messages')).toBeVisible();
        await expect(app.button(/AB-1234.*12 in stock/)).toBeVisible();
        await expect(chatTab(app)).toHaveAccessibleName('Chat');
        await expect(app.text('Has a trade account')).toHaveCount(0);
        await app.checkScreen('chat');

        await desk.button('Resolve').click();
        await expect(desk.button('Reopen')).toBeVisible();
        await say(app, 'One more thing');
        await expect(desk.button('Resolve')).toBeVisible();

        await app.button(/CX 61 service manual/).click();
        await expect(app.page).toHaveURL(new RegExp(`/${manual.id}\\?page=2`));
        await app.button('Ask in chat').click();
        await expect(log(desk).getByRole('button', { name: /CX 61 service manual.*page 2/ })).toHaveCount(2);
    });
});

test.describe('with the team away', () => {
    const today = new Date().toISOString().slice(0, 10);
    const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
    test.use({ serverSettings: { CHAT_TIME_ZONE: 'UTC', CHAT_CLOSED_DATES: `${today},${tomorrow}` } });

    test('without signal, history reads, and messages and a draft outlive a restart', async ({ server, app }) => {
        const [customer, agent] = [await server.account(), await server.account('agent')];
        const part = await seedPart(server.db, { partNumber: 'AB-1234' });
        await writeAs(server, customer, [{ text: 'Before the basement' }]);
        await app.context.clock.install({ time: Date.now() - 600_000 });
        await app.openAs(customer, `parts/${part.id}`);
        await app.button('Ask in chat').click();
        await expect(log(app).getByRole('button', { name: /AB-1234/ })).toBeVisible();
        await expect(inLog(app, 'Sent')).toHaveCount(2);
        await expect(app.text(/Closed now\. Back .* at \d\d:\d\d/)).toBeVisible();
        await expect.poll(() => app.page.evaluate('localStorage.reads')).toContain('Before the basement');

        // The page itself still loads, as an installed app would.
        let hasSignal = false;
        await app.context.route(
            (url) => !url.pathname.startsWith('/app/'),
            (route) => (hasSignal ? route.continue() : route.abort())
        );
        await app.context.routeWebSocket(/socket\.io/, (socket) =>
            hasSignal ? socket.connectToServer() : socket.close()
        );
        await app.open('chat');
        await say(app, 'From the basement');
        await app.field('Message').fill('Half a thought');
        await expect(inLog(app, 'Waiting to send')).toBeVisible();
        await app.open('chat');
        await expect(inLog(app, 'Before the basement')).toBeVisible();
        await expect(inLog(app, 'Waiting to send')).toBeVisible();
        await expect(app.field('Message')).toHaveValue('Half a thought');
        await app.checkScreen('chat-offline');

        await writeAs(server, agent, [{ channelId: customer.user.id, text: 'Reply while you were away' }]);
        hasSignal = true;
        await expect(inLog(app, 'Reply while you were away')).toBeVisible();
        await expect(inLog(app, 'Waiting to send')).toBeHidden();
        // The phone's clock is slow, and the order is still the server's.
        const top = async (text: string) => Number((await inLog(app, text).boundingBox())?.y);
        await expect
            .poll(async () => (await top('From the basement')) - (await top('Reply while you were away')))
            .toBeGreaterThan(0);
        expect((await customer.api.get('/chat/messages')).body.items).toHaveLength(4);
    });
});

test('history pages upward without moving, and a refused message can be retried', async ({ server, app }) => {
    const [customer, agent] = [await server.account(), await server.account('agent')];
    const part = await seedPart(server.db, { partNumber: 'AB-1234' });
    await writeAs(
        server,
        customer,
        range(1, 121).map((n) => ({ text: `Line ${n}${' and more words'.repeat(n % 4)}` }))
    );
    let releaseOlder = () => {};
    const olderReleased = new Promise<void>((resolve) => (releaseOlder = resolve));
    await app.page.route(/before=/, (route) => olderReleased.then(() => route.continue()));
    await app.context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.openAs(customer, 'chat');
    await expect(inLog(app, 'Line 120')).toBeInViewport();
    await inLog(app, 'Line 120').click({ delay: 1_000 });
    await expect.poll(() => app.page.evaluate('navigator.clipboard.readText()')).toBe('Line 120');

    await log(app).hover();
    await expect(async () => {
        await app.page.mouse.wheel(0, -1_500);
        expect(await log(app).evaluate((list) => list.scrollTop)).toBe(0);
    }).toPass();
    const anchor = inLog(app, 'Line 72');
    await anchor.hover();
    const before = Number((await anchor.boundingBox())?.y);
    releaseOlder();
    await expect(app.page.getByRole('progressbar', { name: 'Loading earlier messages' })).toBeHidden();
    await expect(log(app).getByText(/^Line 70 /)).toBeVisible();
    await expect.poll(async () => Math.abs(Number((await anchor.boundingBox())?.y) - before)).toBeLessThan(2);

    // A reply does not pull the reader down, and stays unread until they go to it.
    await writeAs(server, agent, [{ channelId: customer.user.id, text: 'Still there?' }]);
    await expect(app.button('Jump to latest, 1 new message')).toBeVisible();
    await expect(anchor).toBeInViewport();
    await app.page.getByRole('tab', { name: 'Home' }).click();
    await chatTab(app).click();
    await expect(anchor).toBeInViewport();
    await app.checkScreen('chat-history');
    await app.button('Jump to latest, 1 new message').click();
    await expect(inLog(app, 'Still there?')).toBeInViewport();
    await expect(chatTab(app)).toHaveAccessibleName('Chat');

    // After a long run of replies, reading starts at the first of them.
    await app.page.getByRole('tab', { name: 'Home' }).click();
    await writeAs(
        server,
        agent,
        range(1, 21).map((n) => ({ channelId: customer.user.id, text: `Step ${n}` }))
    );
    await expect(chatTab(app)).toHaveAccessibleName('Chat, 20 unread');
    await chatTab(app).click();
    await expect(inLog(app, 'New messages')).toBeInViewport();
    await app.button(/^Jump to latest/).click();
    await expect(inLog(app, 'Step 20')).toBeInViewport();

    await app.field('Message').fill('x'.repeat(4_002));
    await expect(app.text('Too long by 2 characters')).toBeVisible();
    await expect(app.button('Send')).toBeDisabled();
    await app.field('Message').fill('');

    await app.button('Share a part').click();
    await app.page.getByRole('dialog').getByRole('textbox').fill('ab1234');
    await expect(app.button(/AB-1234/)).toBeVisible();
    app.expectConsoleError(/status of 404/);
    await server.db.deleteFrom('parts').where('id', '=', part.id).execute();
    await app.button(/AB-1234/).click();
    await expect(app.text('Not sent. That part is not in the catalogue.')).toBeVisible();
    await say(app, 'Behind it');
    await expect.poll(async () => (await customer.api.get('/chat/messages?after=141')).body.items).toHaveLength(1);
    await expect(chatTab(app)).toHaveAccessibleName('Chat, something was not sent');
    await app.checkScreen('chat-refused');
    await seedPart(server.db, { partNumber: 'AB-1234', ...{ id: part.id } });
    await app.button('Retry').click();
    await expect
        .poll(async () => (await customer.api.get('/chat/messages?after=141')).body.items)
        .toMatchObject([{ text: 'Behind it' }, { partId: part.id }]);
});

test('a failed photo holds its place across two tabs, and a hidden tab is told of the reply', async ({
    server,
    app
}) => {
    const [customer, agent] = [await server.account(), await server.account('agent', { displayName: 'Parts desk' })];
    const model = await seedModel(server.db, 'Norvale', 'CX 61');
    await app.context.addInitScript(`
        window.notices = [];
        window.Notification = class {
            static permission = 'granted';
            static async requestPermission() {}
            constructor(title, { body }) { notices.push(title + ': ' + body); }
            close() {}
        };`);
    await app.openAs(customer, `models/${model.id}`);
    await app.button('Ask in chat').click();
    await expect(log(app).getByRole('button', { name: /CX 61.*Norvale model/ })).toBeVisible();

    let uploadsWork = false;
    await app.context.route('**/uploads', (route) => (uploadsWork ? route.continue() : route.abort()));
    await sendPhoto(app);
    await expect(app.button('Retry')).toBeVisible();
    await say(app, 'From the first tab');
    const secondTab = await app.context.newPage();
    await secondTab.goto(`${server.url}/app/chat`);
    await secondTab.getByRole('textbox', { name: 'Message' }).fill('From the second tab');
    await secondTab.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(inLog(app, 'From the second tab')).toBeVisible();
    await secondTab.close();
    await app.checkScreen('chat-photo-waiting');

    uploadsWork = true;
    await app.page.reload();
    await expect(inLog(app, 'Sent')).toHaveCount(4);
    expect((await customer.api.get('/chat/messages')).body.items).toMatchObject([
        { modelId: model.id },
        { imageUrl: expect.any(String) },
        { text: 'From the first tab' },
        { text: 'From the second tab' }
    ]);

    await app.page.evaluate(`
        Object.defineProperties(document, { hidden: { value: true }, visibilityState: { value: 'hidden' } });
        document.dispatchEvent(new Event('visibilitychange'));`);
    await writeAs(server, agent, [{ channelId: customer.user.id, text: 'That is the door switch' }]);
    await expect.poll(() => app.page.evaluate('notices')).toEqual(['Parts desk: That is the door switch']);
    await expect(inLog(app, 'That is the door switch')).toBeVisible();
    expect((await customer.api.get('/chat/messages')).body.channel.unreadCount).toBe(1);
});

test('an agent on a phone searches, claims, uses a saved reply and hands over', async ({ server, app }) => {
    const agent = await server.account('agent', { displayName: 'Parts desk' });
    const colleague = await server.account('agent', { displayName: 'Technical desk' });
    const engineer = await server.account('customer', ENGINEER);
    const baker = await server.account('customer', { displayName: 'Bakery engineer', companyName: 'Oven Care' });
    await writeAs(server, engineer, [{ text: 'The thermostat on the walk-in keeps tripping' }]);
    await writeAs(server, baker, [{ text: 'Have you a fan motor?' }]);
    await app.openAs(agent, 'chat');
    await expect(app.text('2 customers are waiting')).toBeVisible();
    await app.checkScreen('inbox');

    await app.field('Search customers and messages').fill('thermostat');
    await expect(app.button(/Bakery engineer/)).toBeHidden();
    await app.button(/Night engineer/).click();
    await app.button('Claim').click();
    await expect(app.text('With you').last()).toBeVisible();

    const other = await connectChat(server.url, colleague.token);
    await expect(async () => {
        other.socket.emit('typing', { channelId: engineer.user.id });
        await expect(app.text('Technical desk is typing…')).toBeVisible({ timeout: 2_000 });
    }).toPass();
    other.close();

    await app.button('Saved replies').click();
    await app.button('New saved reply').click();
    await app.field('Title').fill('Serial number');
    await app.field('Reply').fill('What is the serial number?');
    await app.button('Save').click();
    await expect(app.field('Title')).toBeHidden();
    await app.checkScreen('saved-replies');
    await app.button(/^Serial number/).click();
    await app.button('Send').click();
    await expect(inLog(app, 'Sent')).toBeVisible();
    await app.checkScreen('agent-conversation');

    await app.button('Customer details').click();
    await expect(app.button(/020 7946 0018/)).toBeVisible();
    await app.checkScreen('customer-details');
    await app.button('Close').click();
    await app.button('Hand over').click();
    await app.button('Technical desk').click();
    await expect(app.text('With Technical desk').last()).toBeVisible();

    // Ending the session elsewhere reaches this screen by the socket alone.
    app.expectConsoleError(/status of 401/);
    await server.db.deleteFrom('sessions').where('userId', '=', agent.user.id).execute();
    await expect(app.field('Password')).toBeVisible();
});
