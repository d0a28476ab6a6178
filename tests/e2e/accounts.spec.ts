import { expect, test } from '../support/journey';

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
