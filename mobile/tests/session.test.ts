import AsyncStorage from '@react-native-async-storage/async-storage';

import { dropSession, expireSession, keepSession, restoreSession } from '../src/services/session.service';
import { currentSession, useSessionStore } from '../src/stores/session.store';
import { keychain } from './support/nativeKeychain';

const session = { token: 'first', user: { id: 'engineer' } } as any;

async function restart() {
    useSessionStore.setState({ session: null, hasExpired: false });
    await restoreSession();
}

test('the token lives in the keychain alone, and survives a restart', async () => {
    await keepSession(session);
    await restart();
    expect(currentSession()).toEqual(session);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('first');
});

test('a reinstall, which keeps the iOS keychain, starts as a guest', async () => {
    await keepSession(session);
    await AsyncStorage.clear();
    await restart();
    expect(currentSession()).toBeNull();
    expect(keychain.items.size).toBe(0);
});

test('a late refusal of an old token leaves the new session alone', async () => {
    await keepSession({ ...session, token: 'second' });
    await expireSession('first');
    await restart();
    expect(currentSession()?.token).toBe('second');
});

describe('while the keystore is failing', () => {
    async function whileFailing(work: () => Promise<unknown>) {
        await keepSession(session);
        keychain.isFailing = true;
        await work().finally(() => (keychain.isFailing = false));
        await restart();
    }

    test('signing out still removes the token', async () => {
        await whileFailing(() => dropSession(session.token));
        expect([currentSession(), keychain.items.size]).toEqual([null, 0]);
    });

    test("a sign-in that cannot be kept does not inherit the last user's token", async () => {
        await whileFailing(async () => {
            await expect(restart()).rejects.toThrow();
            await expect(keepSession({ token: 'other', user: { id: 'colleague' } } as any)).rejects.toThrow();
        });
        expect(currentSession()).toBeNull();
    });
});
