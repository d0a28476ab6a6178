import range from 'lodash/range';

import { type BrowserApp, DESK, type LaunchOptions, PHONE } from '../support/browserApp';
import { seedPart } from '../support/catalogue';
import { chatTab, ENGINEER, filter, inDialog, inLog, log, say, writeAs } from '../support/chatJourney';
import { expect } from '../support/journey';
import { installTray, test } from '../support/pushJourney';
import { registerPhone } from '../support/pushServices';
import { listOf, submitPartId, submitQuote } from '../support/requests';
import type { TestServer } from '../support/testServer';

const radio = (app: BrowserApp, name: string) => app.page.getByRole('radio', { name });
const heading = (app: BrowserApp, name: string) => app.page.getByRole('heading', { name, level: 1 });

async function team(server: TestServer, launchApp: (options: LaunchOptions) => Promise<BrowserApp>) {
    return {
        agent: await server.account('agent', { displayName: 'Parts desk' }),
        colleague: await server.account('agent', { displayName: 'Technical desk' }),
        engineer: await server.account('customer', ENGINEER),
        baker: await server.account('customer', { displayName: 'Bakery engineer' }),
        desk: await launchApp(DESK)
    };
}

test('a long unread run opens at its start, and a queued reply answers only what had been seen', async ({
    server,
    app,
    launchApp
}) => {
    const { agent, engineer, desk } = await team(server, launchApp);
    const entry = async () => (await agent.api.get(`/chat/channels/${engineer.user.id}`)).body;
    await writeAs(
        server,
        engineer,
        range(1, 13).map((n) => ({ text: `Question ${n}` }))
    );
    let hasSignal = true;
    const sockets: { close(): unknown }[] = [];
    await desk.context.routeWebSocket(/socket\.io/, (socket) =>
        hasSignal ? void sockets.push(socket.connectToServer()) : socket.close()
    );
    await desk.openAs(agent, 'chat');
    await desk.button(/Night engineer/).click();
    await expect(desk.button(/^Jump to latest, \d new/)).toBeVisible();
    await expect(inLog(desk, 'New messages')).toBeInViewport();
    await expect.poll(async () => (await entry()).unreadCount).toBeLessThan(12);
    const lastRead = 12 - (await entry()).unreadCount;
    await expect(inLog(desk, `Question ${lastRead}`)).toBeInViewport();
    await expect(inLog(desk, 'Question 12')).not.toBeInViewport();
    await desk.checkScreen('desk-unread');
    await desk.button(/^Jump to latest/).click();
    await expect.poll(async () => (await entry()).unreadCount).toBe(0);

    hasSignal = false;
    sockets.forEach((socket) => socket.close());
    await say(desk, 'All twelve are in stock');
    await expect(inLog(desk, 'Waiting to send')).toBeVisible();
    await app.openAs(engineer, 'chat');
    await say(app, 'And one more');
    await expect.poll(async () => (await entry()).lastSeq).toBe(13);
    hasSignal = true;
    await expect(inLog(app, 'All twelve are in stock')).toBeVisible();
    await expect(desk.button(/Night engineer.*All twelve.*Asked/)).toBeVisible();
    await expect.poll(async () => (await entry()).unreadCount).toBe(0);
    await say(desk, 'That too');
    await expect(desk.text('All answered')).toBeVisible();
});

test('older messages that end in a tall one load without moving the chat', async ({ server, app }) => {
    const customer = await server.account();
    const textOf = (n: number) => `Line ${n}${n > 66 && n <= 70 ? '\nof a long fault report'.repeat(40) : ''}`;
    await writeAs(
        server,
        customer,
        range(1, 121).map((n) => ({ text: textOf(n) }))
    );
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await app.page.route(/before=/, (route) => released.then(() => route.continue()));
    await app.openAs(customer, 'chat');
    await expect(inLog(app, 'Line 120')).toBeInViewport();
    await log(app).hover();
    await expect(async () => {
        await app.page.mouse.wheel(0, -1_500);
        expect(await log(app).evaluate((list) => list.scrollTop)).toBe(0);
    }).toPass();
    await inLog(app, 'Line 72').hover();
    const top = async () => Math.round(Number((await inLog(app, 'Line 72').boundingBox())?.y));
    const before = await top();
    release();
    await expect(log(app).getByText(/^Line 70/)).toBeVisible();
    await app.checkScreen('chat-older');
    await expect.poll(top).toBe(before);
});

test('agents are told of hand-overs, and go away, snooze, label and filter', async ({
    server,
    app,
    launchApp,
    pushServices: { fcm }
}) => {
    const { agent, colleague, engineer, baker, desk } = await team(server, launchApp);
    const phone = await registerPhone(colleague);
    const lastPush = () => fcm.sentTo(phone).at(-1)?.data.message;
    await writeAs(server, engineer, [{ text: 'The walk-in is warm' }]);
    await writeAs(server, baker, [{ text: 'Have you a fan motor?' }]);
    await desk.openAs(agent, 'chat');
    await app.openAs(colleague, 'chat');

    await desk.button(/Night engineer/).click();
    await desk.button('Hand over').click();
    await inDialog(desk, 'Technical desk').click();
    await expect.poll(lastPush).toBe('Parts desk handed Night engineer to you');
    await expect(chatTab(app)).toHaveAccessibleName('Chat, 3 unread');
    await app.checkScreen('inbox-notice');
    await desk.button('Claim').click();
    await expect(desk.text('Take this from Technical desk?')).toBeVisible();
    await desk.button('Take it').click();
    await expect.poll(lastPush).toBe('Parts desk took Night engineer from you');
    await app.button('Parts desk took Night engineer from you').click();
    await app.button('Back').click();
    await expect(chatTab(app)).toHaveAccessibleName('Chat, 2 unread');

    await app.button('Any holder').click();
    await inDialog(app, 'With Parts desk').click();
    await expect(app.button(/Bakery engineer/)).toBeHidden();
    await expect(app.button(/Night engineer/)).toBeVisible();
    await desk.button('Set away').click();
    await desk.button('I am away').click();
    await expect(app.text('No conversation here')).toBeVisible();
    await filter(app, 'With Parts desk').click();
    await expect(inDialog(app, 'With Parts desk Away')).toBeVisible();
    await inDialog(app, 'Any holder').click();

    await desk.button('Labels').click();
    await desk.field('New label').fill('Warranty');
    await desk.button('Add').click();
    await expect(filter(desk, 'Warranty')).toBeChecked();
    await desk.button('Close').click();
    await app.button('Any label').click();
    await inDialog(app, 'Warranty').click();
    await expect(app.button(/Bakery engineer/)).toBeHidden();

    await desk.button('Snooze').click();
    await desk.checkScreen('desk-snooze');
    await desk.button(/^In three hours/).click();
    await expect(app.text('1 customer is waiting')).toBeVisible();
    await filter(desk, 'Snoozed').click();
    await expect(desk.button(/Night engineer.*Snoozed until/)).toBeVisible();
    await desk.checkScreen('desk-away');
    await writeAs(server, engineer, [{ text: 'It is getting worse' }]);
    await expect(app.button(/Night engineer.*Asked.*Unclaimed.*Warranty/)).toBeVisible();
    await desk.button('I am back').click();
    await expect(desk.button('Set away')).toBeVisible();
});

test('a half-written note stays a note and is found by search, and a notification opens its own conversation', async ({
    server,
    launchApp
}) => {
    const { agent, engineer, baker, desk } = await team(server, launchApp);
    await writeAs(server, engineer, [{ text: 'Hello' }]);
    await writeAs(server, baker, [{ text: 'Morning' }]);
    const tray = await installTray(desk);
    await desk.openAs(agent, 'chat');
    await desk.button(/Night engineer/).click();
    await filter(desk, 'Private note').click();
    await desk.field('Private note').fill('Pays late');
    await desk.button(/Bakery engineer/).click();
    await desk.button(/Night engineer/).click();
    await desk.page.keyboard.press('End');
    await desk.page.keyboard.type(', so no credit');
    await desk.page.keyboard.press('Enter');
    await expect(inLog(desk, 'Private note by Parts desk')).toBeVisible();
    expect((await engineer.api.get('/chat/messages')).body.items).toHaveLength(1);
    await desk.field('Search customers and messages').fill('credit late 02079460018');
    await expect(desk.button(/Night engineer.*Note: Pays late/)).toBeVisible();
    await desk.page.setViewportSize(PHONE.viewport);
    await expect(desk.button('Back')).toBeVisible();
    await expect(heading(desk, 'Night engineer')).toBeVisible();

    await desk.page.setViewportSize(DESK.viewport);
    await desk.button(/Bakery engineer/).click();
    await expect(heading(desk, 'Bakery engineer')).toBeVisible();
    await desk.page.evaluate('Notification.requestPermission()');
    await tray.hideApp();
    await writeAs(server, engineer, [{ text: 'Still there?' }]);
    await expect.poll(tray.shown).toHaveLength(1);
    await tray.tapWith({ link: `inbox/${engineer.user.id}` });
    await expect(heading(desk, 'Night engineer')).toBeVisible();
});

test('of two agents who save one request the second is told, and the customer sees only the answer', async ({
    server,
    app,
    launchApp
}) => {
    const { agent, colleague, engineer, desk } = await team(server, launchApp);
    await seedPart(server.db, { partNumber: 'AB-1234', name: 'Door latch', fits: ['Combi 61'] });
    const { id } = await submitPartId(engineer);
    await desk.openAs(agent, `queue/${id}`);
    await radio(desk, 'In progress').click();
    await desk.button('Link a part').click();
    await expect(inDialog(desk, /AB-1234/)).toBeVisible();
    await desk.checkScreen('desk-picker');
    await inDialog(desk, /AB-1234/).click();
    await desk.button('Save').click();
    await expect(desk.text('With you')).toBeVisible();
    await app.openAs(engineer, `requests/${id}`);
    await expect(app.text('Our team is working on it.')).toBeVisible();
    await expect(app.text('AB-1234')).toHaveCount(0);

    await desk.field('Note for the customer').fill('It is AB-1234');
    await app.openAs(colleague, `queue/${id}`);
    await radio(app, 'Not found').click();
    await app.field('Note for the customer').fill('Obsolete');
    await app.button('Save').click();
    await expect(app.text('Request updated')).toBeVisible();
    desk.expectConsoleError(/status of 409/);
    await desk.button('Save').click();
    await expect(desk.text(/A colleague saved this request.*Not found.*Obsolete/)).toBeVisible();
    await expect(desk.field('Note for the customer')).toHaveValue('It is AB-1234');
    await desk.checkScreen('desk-overtaken');
    expect((await engineer.api.get(`/requests/${id}`)).body.agentNote).toBe('Obsolete');

    await desk.field('Note for the customer').fill('Sorry');
    await radio(desk, 'Closed').click();
    await desk.button('Save').click();
    await expect(radio(desk, 'Not found')).toBeHidden();
    await app.openAs(engineer, `requests/${id}`);
    await expect(app.text('We could not identify this part. This request is closed.')).toBeVisible();
    await app.checkScreen('request-closed');
});

test('from a request an agent messages the customer, and sees their requests and machines beside the chat', async ({
    server,
    app,
    launchApp
}) => {
    const { agent, engineer, baker, desk } = await team(server, launchApp);
    const part = await seedPart(server.db, { partNumber: 'HN-2040' });
    await engineer.api
        .patch('/account')
        .send({ companyName: 'Cold Rooms '.repeat(10) })
        .expect(200);
    await engineer.api
        .post('/machines')
        .send({ manufacturer: 'Norvale', model: 'Fry 20', name: 'Hotel', serial: 'F20-77' })
        .expect(201);
    const quote = await submitQuote(engineer, (await listOf(engineer, [part.id], 'W'.repeat(60))).id);
    await submitPartId(baker);
    await server.db.updateTable('parts').set({ active: false }).execute();
    await app.openAs(engineer, `requests/${quote.id}`);
    await expect(app.text('No longer supplied')).toBeVisible();
    await expect(app.text('1 part')).toBeInViewport({ ratio: 1 });
    await app.checkScreen('quote-withdrawn');
    await app.open('chat');

    await desk.page.setViewportSize(PHONE.viewport);
    await desk.openAs(agent, 'queue');
    await filter(desk, 'Closed').click();
    await filter(desk, 'Quote').first().click();
    await expect(filter(desk, 'Closed')).toBeInViewport({ ratio: 1 });
    await desk.field(/^Search reference/).fill('hn2040 night');
    await expect(filter(desk, 'Any status')).toBeInViewport({ ratio: 1 });
    await expect(desk.button(/Black door latch/)).toBeHidden();
    await expect(desk.text(/^1 part$/)).toBeInViewport({ ratio: 1 });
    await desk.checkScreen('queue-search');
    await desk.page.setViewportSize(DESK.viewport);
    await desk.button(new RegExp(`${quote.ref}.*Unclaimed`)).click();
    await expect(desk.text('No longer supplied')).toBeVisible();
    await desk.button('Take this request').click();
    await expect(desk.text('With you')).toBeVisible();

    await desk.button('Message customer').click();
    await say(desk, 'That hinge has been replaced');
    await expect(inLog(app, 'That hinge has been replaced')).toBeVisible();
    const panel = desk.page.getByRole('complementary', { name: 'Customer details' });
    await expect(panel).toContainText(new RegExp(`${quote.ref}.*With you.*Norvale Fry 20.*F20-77`, 's'));
    await desk.checkScreen('desk-customer');
});

test("an agent issues a customer's reset code but not a colleague's, and it is recorded", async ({
    server,
    app,
    launchApp
}) => {
    const { agent, colleague, engineer, desk } = await team(server, launchApp);
    await app.open('sign-in');
    await app.field('E-mail').fill(engineer.user.email);
    await app.button('Forgot password').click();
    await expect(app.text(/Use the phone number or e-mail address that you order parts with/)).toBeVisible();
    await expect(app.field('E-mail')).toHaveValue(engineer.user.email);
    await app.checkScreen('forgot-password');

    desk.expectConsoleError(/status of 403/);
    await desk.openAs(agent, 'account');
    await desk.button(/^Issue a reset code/).click();
    await desk.field(/they sign in with/).fill(colleague.user.email);
    await desk.button('Issue code').click();
    await expect(desk.text("That is an agent's account.")).toBeVisible();
    await desk.field(/they sign in with/).fill(engineer.user.email);
    await desk.button('Issue code').click();
    await expect(desk.text(/^By Parts desk, /)).toHaveCount(1);
    await desk.checkScreen('desk-reset-code');

    await app.field('Reset code').fill(await desk.text(/^\w{4}-\w{4}-\w{4}$/).innerText());
    await app.field('New password').fill('a new password');
    await app.button('Set password and sign in').click();
    await expect.poll(() => app.page.evaluate('localStorage.user')).toContain(engineer.user.id);
});
