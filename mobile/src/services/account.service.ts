import AsyncStorage from '@react-native-async-storage/async-storage';

import {
    type AccountChanges,
    type Credentials,
    deleteAccount,
    getAccount,
    login,
    type PasswordReset,
    register,
    type Registration,
    resetPassword,
    type Session,
    updateAccount,
    type User
} from '@contract/accounts.contract';

import { newId } from '../platform/ids';
import { currentSession } from '../stores/session.store';
import { callApi } from './api.service';
import { eraseFromDevice } from './privacy/leaving.service';
import { revokeLater, revokeWaitingTokens } from './revocation.service';
import { dropSession, keepSession } from './session.service';

const DEVICE_KEY = 'device-key';

async function leaveDevice({ token, user }: Session): Promise<void> {
    await dropSession(token);
    await eraseFromDevice(user.id);
}

async function keepUser(user: User): Promise<void> {
    const session = currentSession();
    if (session?.user.id === user.id) await keepSession({ ...session, user });
}

/** The server remembers the devices that have signed in, so that strangers' wrong guesses cannot lock them out. */
async function fromThisDevice<Body>(body: Body): Promise<{ body: Body & { deviceKey: string } }> {
    const deviceKey = (await AsyncStorage.getItem(DEVICE_KEY)) ?? newId();
    await AsyncStorage.setItem(DEVICE_KEY, deviceKey);
    return { body: { ...body, deviceKey } };
}

export async function signIn(body: Credentials): Promise<void> {
    await keepSession(await callApi(login, await fromThisDevice(body)));
}

export async function signUp(body: Registration): Promise<void> {
    await keepSession(await callApi(register, await fromThisDevice(body)));
}

export async function signInWithResetCode(body: PasswordReset): Promise<void> {
    await keepSession(await callApi(resetPassword, await fromThisDevice(body)));
}

export async function changeAccount(body: AccountChanges): Promise<void> {
    await keepUser(await callApi(updateAccount, { body }));
}

/** Picks up what another device changed, and finds out early if the token has been revoked. */
export async function refreshAccount(): Promise<void> {
    if (currentSession()) await keepUser(await callApi(getAccount, {}));
}

export async function signOut(session: Session): Promise<void> {
    // A keystore that fails must not keep anyone signed in.
    await revokeLater(session.token).finally(() => leaveDevice(session));
    await revokeWaitingTokens();
}

export async function eraseAccount(session: Session): Promise<void> {
    await callApi(deleteAccount, {}, { token: session.token });
    await leaveDevice(session);
}
