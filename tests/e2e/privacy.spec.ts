import { PUBLIC_FOLDERS, PUBLIC_KEYS } from '../../mobile/src/services/privacy/publicData';
import { type BrowserApp, DESK } from '../support/browserApp';
import { seedPart } from '../support/catalogue';
import { filter, inLog, sendPhoto, writeAs } from '../support/chatJourney';
import { expect, test } from '../support/journey';
import { listOf, submitPartId } from '../support/requests';
import deviceOfVersion1 from '../fixtures/device-1.1.0.json';

const stored = ({ page }: BrowserApp) => page.evaluate(() => JSON.stringify(localStorage));

async function undeclared({ page }: BrowserApp) {
    const keys = await page.evaluate(() => Object.keys(localStorage));
    const folders: string[] = await page.evaluate(`(async () => {
        const filled = [];
        for await (const [name, entry] of await navigator.storage.getDirectory()) {
            if (entry.kind === 'file' || !(await entry.keys().next()).done) filled.push(name);
        }
        return filled;
    })()`);
    return [
        ...keys.filter((key) => !PUBLIC_KEYS.includes(key.split('.')[0])),
        ...folders.filter((name) => !PUBLIC_FOLDERS.includes(name))
    ];
}

test('signing out leaves only what is declared public, in this tab and another', async ({ server, app }) => {
    const customer = await server.account();
    await seedPart(server.db, { partNumber: 'AB-1234', name: 'Door gasket' });
    await app.openAs(customer, 'chat');
    await sendPhoto(app);
    await expect(inLog(app, 'Sent')).toBeVisible();
    await app.field('Message').fill('Half a secret');
    const { scans, reading, 'recently-browsed': browsed } = deviceOfVersion1.storage;
    await app.page.evaluate((items) => Object.assign(localStorage, items) && null, {
        scans,
        reading,
        'recently-browsed': browsed,
        format: '1'
    });
    await app.open('search?q=gasket%20door');
    await app.button(/AB-1234/).click();
    await expect.poll(() => stored(app)).toContain('gasket door');

    const firstTab = app.page;
    app.expectConsoleError(/status of 40[14]/);
    app.page = await app.context.newPage();
    await app.open('account');
    await app.button('Sign out').click();
    await expect.poll(() => undeclared(app)).toEqual([]);
    await firstTab.reload();
    await expect.poll(() => stored(app)).not.toMatch(new RegExp(`secret|gasket door|${customer.user.id}`));
});

test("a deleted account is erased from a device that lost the answer, its other device and an agent's", async ({
    server,
    app,
    launchApp
}) => {
    const customer = await server.account('customer', { displayName: 'Secret engineer' });
    await listOf(customer, [], 'Secret van');
    await submitPartId(customer, { description: 'A secret door latch' });
    await writeAs(server, customer, [{ text: 'A secret question' }]);
    const [tablet, desk] = [await launchApp(), await launchApp(DESK)];
    await tablet.openAs(await server.otherDeviceOf(customer), 'chat');
    await tablet.field('Message').fill('A secret draft');
    await desk.openAs(await server.account('agent'), 'chat');
    await desk.button(/Secret engineer/).click();
    await filter(desk, 'Private note').click();
    await desk.field('Private note').fill('A secret note');
    await app.openAs(customer, 'account');
    for (const each of [app, tablet, desk]) {
        each.expectConsoleError(/status of 40[14]/);
        await expect.poll(() => stored(each)).toContain('A secret question');
    }
    for (const closed of [tablet, desk]) await closed.page.goto('about:blank');

    let loseAnswer = () => {};
    await app.context.route('**/account', async (route) => {
        if (route.request().method() !== 'DELETE') return route.fallback();
        await new Promise<void>((resolve) => (loseAnswer = resolve));
        await route.fetch();
        await route.abort();
    });
    await app.button('Delete account').click();
    await app.button('Delete my account').click();
    await expect(app.button('Deleting your account')).toBeDisabled();
    await app.checkScreen('account-deleting');
    loseAnswer();
    await expect(app.text(/Your account has been deleted, so/)).toBeVisible();
    await tablet.open();
    await expect(tablet.text(/Your account has been deleted, so/)).toBeVisible();
    await tablet.checkScreen('account-erased');
    await desk.open();
    await expect(desk.text(/A customer deleted their account/)).toBeVisible();
    for (const each of [app, tablet, desk]) {
        await expect.poll(() => stored(each)).not.toMatch(new RegExp(`secret|${customer.user.id}`, 'i'));
    }
});

test('a profile sends only the fields that were changed, and an agent needs no company', async ({
    server,
    app,
    launchApp
}) => {
    const agent = await server.account('agent', { companyName: '' });
    const tablet = await launchApp();
    await app.openAs(agent, 'account');
    await tablet.openAs(await server.otherDeviceOf(agent), 'account');
    for (const each of [app, tablet]) await each.button(/^Test agent/).click();
    await tablet.field('Phone (optional)').fill('020 7946 0018 ext. 204');
    await tablet.button('Save').click();
    await expect(tablet.text('Details saved')).toBeVisible();
    await app.field('Company').fill('Stores');
    await app.button('Save').click();
    await expect(app.button(/Stores.*020 7946 0018 ext. 204/)).toBeVisible();
});
