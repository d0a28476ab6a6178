import {
    type Credentials,
    login,
    logout,
    register,
    type Registration,
    type Session
} from '@contract/accounts.contract';

import { callApi } from './api.service';
import { forgetReadsOf } from './queryCache.service';
import { dropSession, keepSession } from './session.service';

type AccountEraser = (userId: string) => Promise<unknown> | void;

const erasers: AccountEraser[] = [forgetReadsOf];

/** Registers how a feature clears an account's private data from this device, at sign-out and at deletion. */
export function onAccountLeaving(erase: AccountEraser): void {
    erasers.push(erase);
}

async function leaveDevice({ token, user }: Session): Promise<void> {
    await dropSession(token);
    await Promise.all(erasers.map((erase) => erase(user.id)));
}

export async function signIn(body: Credentials): Promise<void> {
    await keepSession(await callApi(login, { body }));
}

export async function signUp(body: Registration): Promise<void> {
    await keepSession(await callApi(register, { body }));
}

export async function signOut(session: Session): Promise<void> {
    await leaveDevice(session);
    await callApi(logout, {}, { token: session.token }).catch(() => undefined);
}
