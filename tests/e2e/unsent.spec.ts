import sharp from 'sharp';

import type { BrowserApp } from '../support/browserApp';
import { seedModel, seedPart } from '../support/catalogue';
import { chatTab, discard, doubleTap, hangPosts, inLog, log, say, sendPhoto, writeAs } from '../support/chatJourney';
import { expect, test } from '../support/journey';
import { seedManual } from '../support/manuals';
import { plainImage, uploadPhoto } from '../support/photos';
import { listOf, submitQuote } from '../support/requests';
import type { TestAccount, TestServer } from '../support/testServer';

const PARTS_ID = 'parts-id?manufacturer=Norvale&description=Black%20door%20latch';

const itemsAt = async ({ api }: TestAccount, path: string) => (await api.get(path)).body.items;
const listsTab = (app: BrowserApp) => app.page.getByRole('tab', { name: /^Lists/ });
const linesOf = (lines: any[]) =>
    lines.map(({ part, partNumber, quantity }) => `${quantity} ${partNumber ?? part.partNumber}`);
const quotesOf = async (customer: TestAccount) =>
    (await itemsAt(customer, '/quote-requests')).map(({ snapshot }: any) => linesOf(snapshot));

async function customerWithList(server: TestServer) {
    const customer = await server.account();
    const ids = [];
    for (const partNumber of ['AB-1', 'CD-2', 'EF-3']) ids.push((await seedPart(server.db, { partNumber })).id);
    return {
        customer,
        other: await server.otherDeviceOf(customer),
        ids,
        list: await listOf(customer, ids.slice(0, 2))
    };
}

async function requestQuote(app: BrowserApp) {
    await app.button('Request quote').click();
    await app.button('Send request').click();
}

test('what is discarded on a hanging or failing link never arrives, or the app says that it had', async ({
    server,
    app
}) => {
    const { customer, list } = await customerWithList(server);
    app.expectConsoleError(/status of (404|500)/);
    const uploads = await hangPosts(app, '/uploads');
    await app.openAs(customer, 'chat');
    await sendPhoto(app);
    await uploads.isHeld();
    await expect(app.button('Discard')).toBeVisible();
    await app.checkScreen('chat-photo-hanging');
    await discard(app);
    await say(app, 'Never mind the photo');
    await expect.poll(() => itemsAt(customer, '/chat/messages')).toMatchObject([{ text: 'Never mind the photo' }]);

    await app.context.route('**/uploads', (route) => route.fulfill({ status: 500 }));
    await app.open(PARTS_ID);
    await sendPhoto(app, undefined, 'Add photo');
    await app.button('Submit request').click();
    await expect(app.text('Upload failed')).toBeVisible();
    await discard(app);
    await expect(app.text('Request discarded')).toBeVisible();

    const requests = await hangPosts(app, '/part-id-requests');
    await app.open(PARTS_ID);
    await app.button('Submit request').click();
    await requests.isHeld();
    await Promise.all([app.page.waitForResponse('**/withdrawals'), discard(app)]);
    expect(await requests.deliver()).toBe(422);
    expect(await itemsAt(customer, '/requests')).toEqual([]);

    const quotes = await hangPosts(app, '/quote-requests');
    await app.open(`lists/${list.id}`);
    await requestQuote(app);
    expect(await quotes.deliver()).toBe(201);
    await app.checkScreen('quote-waiting');
    await discard(app);
    await expect(app.text('Your quote request for Van 1 had already arrived')).toBeVisible();
    await app.checkScreen('already-arrived');
});

test('edits of a part that another device removed get one notice, and the rest goes', async ({
    server,
    app,
    launchApp
}) => {
    const { customer, other, list } = await customerWithList(server);
    app.expectConsoleError(/status of 404/);
    await app.openAs(customer, `lists/${list.id}`);
    await expect(app.button('One more AB-1')).toBeVisible();
    await app.context.setOffline(true);
    for (const part of ['AB-1', 'AB-1', 'AB-1', 'CD-2']) await app.button(`One more ${part}`).click();
    await requestQuote(app);

    const tablet = await launchApp();
    await tablet.openAs(other, `lists/${list.id}`);
    await tablet.button(/move or remove AB-1/).click();
    await tablet.button('Remove from list').click();
    const [undo, item] = [
        await tablet.button('Undo').boundingBox(),
        await tablet.button('One more CD-2').boundingBox()
    ];
    expect(undo!.y).toBeGreaterThan(item!.y + item!.height);
    await tablet.checkScreen('list-undo');

    await app.context.setOffline(false);
    await expect.poll(() => quotesOf(customer)).toEqual([['4 AB-1', '2 CD-2']]);
    await expect(tablet.button('Quantity of CD-2: 2')).toBeVisible();
    await expect(app.text('A change to AB-1 in Van 1')).toHaveCount(1);
    await app.checkScreen('list-refused');
    await discard(app);
    await expect(app.text(/Not sent|Waiting to send/)).toHaveCount(0);
});

test('a quote is what was confirmed, and one that is refused holds up nothing and marks its tab', async ({
    server,
    app
}) => {
    const { customer, other, ids, list } = await customerWithList(server);
    app.expectConsoleError(/status of (404|409)/);
    await app.openAs(customer, `lists/${list.id}`);
    await app.button('Request quote').click();
    await other.api.post(`/lists/${list.id}/items`).send({ partId: ids[2] }).expect(201);
    await expect(app.text('EF-3')).toBeVisible();
    await app.checkScreen('quote-confirm');
    await app.button('Send request').click();
    await expect.poll(() => quotesOf(customer)).toEqual([['1 AB-1', '1 CD-2']]);

    const site = await listOf(other, [ids[2]], 'Site');
    await submitQuote(other, site.id);
    await app.open(`lists/${site.id}`);
    await requestQuote(app);
    await expect(app.text(/This list has just been sent/)).toBeVisible();
    await app.button('One more EF-3').click();
    await expect.poll(async () => linesOf(await itemsAt(customer, `/lists/${site.id}`))).toEqual(['2 EF-3']);
    await app.open('lists');
    await expect(listsTab(app)).toHaveAccessibleName('Lists, something was not sent');
    await expect(app.button(/^Site.*Quote not sent/)).toBeVisible();
    await app.checkScreen('lists-attention');

    const doomed = await listOf(other, [ids[0]], 'Old job');
    await app.button(/^Old job/).click();
    await app.button('Request quote').click();
    await other.api.delete(`/lists/${doomed.id}`).expect(204);
    await expect(app.text('This list is no longer here')).toBeVisible();
    await app.button('Send request').click();
    await expect
        .poll(async () => (await itemsAt(customer, '/quote-requests'))[0])
        .toMatchObject({ listName: 'Old job', snapshot: [{ partNumber: 'AB-1' }] });
});

test('renaming cures a new list whose name another device took, and its parts go with it', async ({ server, app }) => {
    const { customer, other, ids } = await customerWithList(server);
    app.expectConsoleError(/status of 409/);
    await app.openAs(customer, `parts/${ids[2]}`);
    await app.button('Add to list').click();
    await app.button('New list').click();
    await app.context.setOffline(true);
    await app.field('List name').fill('Hotel');
    await app.button('Create and add').click();
    await listOf(other, [], 'hotel');
    await app.context.setOffline(false);
    await app.open('lists');
    await expect(app.text(/You already have a list with that name/)).toBeVisible();
    await app.checkScreen('list-name-taken');

    await app.button('Options for Hotel').click();
    await app.button('Rename list').click();
    await app.field('List name').fill('Hotel kitchen');
    await app.button('Save').click();
    await expect
        .poll(() => itemsAt(customer, '/lists'))
        .toContainEqual(expect.objectContaining({ name: 'Hotel kitchen', itemCount: 1 }));
    await expect(listsTab(app)).toHaveAccessibleName('Lists');
});

test('a transparent picture gets white behind it, those left out are named, and a failed one reloads', async ({
    server,
    app
}) => {
    const [customer, agent] = [await server.account(), await server.account('agent')];
    const clear = await plainImage().ensureAlpha(0).png().toBuffer();
    const plain = await plainImage().jpeg().toBuffer();
    const rest = Object.fromEntries([3, 4, 5, 6, 7].map((n) => [`${n}.jpg`, plain]));
    await app.openAs(customer, 'chat');
    await app.field('Message').fill('Half typed');
    await expect(app.button('Share a part')).toBeVisible();
    await sendPhoto(app, { '1.png': clear, '2.jpg': Buffer.from('not a picture'), ...rest });
    await expect(app.text('Could not read 2.jpg. There was room for only 5. Left out: 7.jpg.')).toBeVisible();
    await expect.poll(() => itemsAt(customer, '/chat/messages')).toHaveLength(5);
    const { body } = await customer.api.get((await itemsAt(customer, '/chat/messages'))[0].imageUrl);
    expect((await sharp(body).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);

    const imageUrl = await uploadPhoto(agent);
    app.expectConsoleError(/status of 500/);
    await app.context.route(`**${imageUrl}`, (route) => route.fulfill({ status: 500 }));
    await writeAs(server, agent, [{ channelId: customer.user.id, imageUrl }]);
    const missing = log(app).getByRole('img', { name: 'Photo not available' });
    await expect(missing).toBeVisible();
    await Promise.all([
        app.page.waitForResponse((answer) => answer.url().endsWith(imageUrl) && answer.ok()),
        app.context.unrouteAll()
    ]);
    await expect(missing).toBeHidden();
});

test("a card for a withdrawn manual holds up none of the customer's later messages", async ({ server, app }) => {
    const manual = await seedManual(server.runtime, { title: 'CX 61 service manual' });
    app.expectConsoleError(/status of 404/);
    await app.openAs(await server.account(), `manuals/${manual.id}`);
    await expect(app.button('Ask in chat')).toBeVisible();
    await server.db.deleteFrom('manuals').execute();
    await app.button('Ask in chat').click();
    await expect(log(app).getByText(/^Not sent/)).toBeVisible();
    await say(app, 'Where has it gone?');
    await expect(inLog(app, 'Sent')).toBeVisible();
    await app.open();
    await expect(chatTab(app)).toHaveAccessibleName('Chat, something was not sent');
});

test('the second half of a double tap does not press what took the place of the first', async ({ server, app }) => {
    const [customer, agent] = [await server.account(), await server.account('agent')];
    const model = await seedModel(server.db, 'Norvale', 'CX 61');
    await seedPart(server.db, { partNumber: 'AB-1', fits: ['CX 61'] });
    await seedManual(server.runtime, { title: 'CX 61 service manual' });
    await app.openAs(customer, PARTS_ID);
    await app.field('Quantity').fill('1.5');
    await app.button('Submit request').click();
    await expect(app.text('Enter a quantity from 1 to 99')).toBeVisible();
    await app.field('Quantity').fill('2');
    await doubleTap(app, 'Submit request');
    await expect(app.text('Your reference')).toBeVisible();

    await app.context.route('**/files/manuals/*.pdf', () => undefined);
    await app.open('manuals');
    await doubleTap(app, 'Download CX 61 service manual');
    await app.button('Pause CX 61 service manual').click();

    await app.open(`models/${model.id}`);
    await expect(app.text('AB-1')).toBeVisible();
    await app.context.route(`**/models/${model.id}*`, () => undefined);
    await doubleTap(app, 'Save for offline');
    await expect(app.button('Save for offline')).toBeHidden();

    await writeAs(server, customer, [{ text: 'Hello' }]);
    await app.openAs(agent, `inbox/${customer.user.id}`);
    await expect(inLog(app, 'Hello')).toBeVisible();
    await doubleTap(app, 'Resolve');
    await expect(app.button('Reopen')).toBeEnabled();
    expect((await agent.api.get(`/chat/channels/${customer.user.id}`)).body.resolvedAt).not.toBeNull();
});

test('one part is quoted from its own screen, and a list and a quote are shared as text', async ({ server, app }) => {
    const { customer, ids, list } = await customerWithList(server);
    const clipboard = () => app.page.evaluate('navigator.clipboard.readText()');
    await app.context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.openAs(customer, `parts/${ids[2]}`);
    await expect(app.button('Quote this part')).toBeVisible();
    await app.checkScreen('part-quote-button');
    await app.button('Quote this part').click();
    await app.field('Quantity').fill('3');
    await app.field('Note').fill('By Friday');
    await app.checkScreen('quote-part');
    await app.button('Send request').click();
    await app.button(/QR-10001/).click();
    await app.button('Share quote as text').click();
    await expect.poll(clipboard).toBe('Quote QR-10001: EF-3\n3 × EF-3, Door gasket, Norvale\n    By Friday');

    await app.open(`lists/${list.id}`);
    await app.button('Options for Van 1').click();
    await app.button('Share as text').click();
    await expect.poll(clipboard).toBe('Van 1\n1 × AB-1, Door gasket, Norvale\n1 × CD-2, Door gasket, Norvale');
});
