import type { Session, User } from '@contract/accounts.contract';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenVault } from '../platform/token';
import { currentSession, useSessionStore } from '../stores/session.store';

const USER_KEY = 'user';

export async function restoreSession(): Promise<void> {
    const [user, token] = await Promise.all([AsyncStorage.getItem(USER_KEY), tokenVault.read('token')]);
    // The iOS keychain outlives a reinstall, and AsyncStorage does not.
    if (!user) return tokenVault.clear('token');
    if (token) useSessionStore.setState({ session: { token, user: JSON.parse(user) as User } });
}

export async function keepSession(session: Session): Promise<void> {
    // A token that could not be read at the start is still there, and must never be taken for this user's.
    if (currentSession()?.user.id !== session.user.id) await tokenVault.clear('token');
    await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
    await tokenVault.write('token', session.token);
    useSessionStore.setState({ session, hasExpired: false });
}

export async function dropSession(token: string, { hasExpired = false } = {}): Promise<void> {
    // A late answer to an old token, or another browser tab's, must not end a newer session.
    if (currentSession()?.token === token) useSessionStore.setState({ session: null, hasExpired });
    // Android's keystore can fail a read, and the token must go even then.
    if ((await tokenVault.read('token').catch(() => token)) !== token) return;
    await tokenVault.clear('token');
    await AsyncStorage.removeItem(USER_KEY);
}

/** The server refused this token. The account's unsent writes stay, and go when it signs in again. */
export function expireSession(token: string): Promise<void> {
    return dropSession(token, { hasExpired: true });
}
