import AsyncStorage from '@react-native-async-storage/async-storage';

import { expireSession, keepSession, restoreSession } from '../src/services/session.service';
import { currentSession, useSessionStore } from '../src/stores/session.store';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
    deleteItemAsync: async (key: string) => void mockKeychain.delete(key)
}));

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
    expect(mockKeychain.size).toBe(0);
});

test('a late refusal of an old token leaves the new session alone', async () => {
    await keepSession({ ...session, token: 'second' });
    await expireSession('first');
    await restart();
    expect(currentSession()?.token).toBe('second');
});
