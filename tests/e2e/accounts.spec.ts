import { issueResetCode } from '../../src/services/accounts/passwords.service';
import type { BrowserApp } from '../support/browserApp';
import { expect, test } from '../support/journey';
import { TEST_PASSWORD } from '../support/testServer';

test('a guest registers, stays signed in after a restart, and signs out', async ({ app }) => {
    await app.open();
    await expect(app.button('Scan')).toBeVisible();
    await app.checkScreen('home');
    await app.button('Sign in').click();
    await app.checkScreen('sign-in');
    await app.button('Create an account').click();
    await app.field('Your name').fill('Night engineer');
    await app.button('Create an account').click();
    await expect(app.text('Enter your company name')).toBeVisible();
    await app.checkScreen('register');

    await app.field('Company').fill('Cold Rooms Ltd');
    await app.field('E-mail').fill('night@example.com');
    await app.field('Password').fill('a long password');
    await app.button('Create an account').click();
    await expect(app.text('Night engineer')).toBeVisible();

    await app.relaunch();
    await app.open('account');
    await expect(app.text('night@example.com').first()).toBeVisible();
    await app.checkScreen('account');
    await app.button('Sign out').click();
    await expect(app.button('Sign in')).toBeVisible();
});

test('the offline strip comes and goes with the signal', async ({ app }) => {
    const strip = app.text('Offline. Showing what is on this device.');
    await app.open();
    await expect(app.button('Scan')).toBeVisible();
    await app.context.setOffline(true);
    await expect(strip).toBeVisible();
    await app.checkScreen('home-offline');
    await app.context.setOffline(false);
    await expect(strip).toBeHidden();
});

async function signIn(app: BrowserApp, email: string, password = TEST_PASSWORD) {
    await app.field('E-mail').fill(email);
    await app.field('Password').fill(password);
    await app.button('Sign in').click();
}

test('a gated action carries on after sign-in, and a revoked token returns to sign-in', async ({ app, server }) => {
    const { user } = await server.account();
    app.expectConsoleError(/status of 401/);
    await app.open();
    await app.button(/^Parts ID/).click();
    await signIn(app, user.email, 'not my password');
    await expect(app.text('The e-mail address or password is wrong.')).toBeVisible();
    await signIn(app, user.email.toUpperCase());
    await expect(app.page.getByRole('heading', { name: 'Parts ID' })).toBeVisible();

    await app.button('Back').click();
    await server.db.deleteFrom('sessions').execute();
    await expect(app.text('You have been signed out. Sign in to carry on.')).toBeVisible();
    expect(await app.page.evaluate(() => localStorage.token)).toBeUndefined();
    await app.button('Back').click();
    await app.button(/^Browse manufacturers/).click();
    await expect(app.page.getByRole('heading', { name: 'Manufacturers' })).toBeVisible();
});

test('signing out without signal warns of unsent writes, clears the device, and tells the server later', async ({
    app,
    server
}) => {
    const account = await server.account();
    await app.openAs(account, 'chat');
    await expect(app.field('Message')).toBeVisible();
    await server.stop();
    await app.field('Message').fill('A private word');
    await app.button('Send').click();
    await app.page.getByRole('tab', { name: 'Home' }).click();
    await app.button('Account').click();
    await app.button('Sign out').click();
    await expect(app.text('1 change not sent yet')).toBeVisible();
    await app.checkScreen('sign-out-warning');
    await app.button('Discard and sign out').click();

    const stored = () => app.page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).not.toMatch(new RegExp(`private word|${account.user.id}|${account.user.email}`));
    await expect(app.text(/^Offline\./)).toBeVisible();
    await server.resume();
    await expect.poll(() => server.db.selectFrom('sessions').select('id').execute()).toEqual([]);
});

test.describe('with the supplier named', () => {
    test.use({ serverSettings: { SUPPLIER_NAME: 'Test Spares', SUPPLIER_PHONE: '020 7946 0018' } });

    test('a forgotten password is reset, details change, and the account is deleted', async ({ app, server }) => {
        const { user } = await server.account();
        await app.open();
        await app.text('Engineer training').scrollIntoViewIfNeeded();
        await expect(app.text('About Test Spares')).toBeVisible();
        await app.checkScreen('about');

        await app.button('Sign in').click();
        await app.button('Forgot password').click();
        await expect(app.button('020 7946 0018')).toBeVisible();
        await app.field('E-mail').fill(user.email);
        await app.field('Reset code').fill(await issueResetCode(server.db, user.email));
        await app.field('New password').fill('my second password');
        await app.checkScreen('reset-password');
        await app.button('Set password and sign in').click();

        await app.button('Account').click();
        await app.button(/^Test customer/).click();
        await app.field('Company').fill('Hot Plates Ltd');
        await app.checkScreen('account-details');
        await app.button('Close').click();
        await app.button('Keep editing').click();
        await app.button('Save').click();
        await expect(app.text('Hot Plates Ltd')).toBeVisible();

        await app.button('Change password').click();
        await app.field('Current password').fill('my second password');
        await app.field('New password').fill('my third password');
        await app.button('Save').click();
        await expect(app.text(/^Password changed/)).toBeVisible();
        const { body } = await server.guest
            .post('/auth/login')
            .send({ email: user.email, password: 'my third password' });
        expect(body.user.companyName).toBe('Hot Plates Ltd');

        await app.button('Delete account').click();
        await app.button('Delete my account').click();
        await expect(app.button('Sign in')).toBeVisible();
        expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);
    });
});
