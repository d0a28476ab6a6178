import { logout } from '@contract/accounts.contract';
import without from 'lodash/without';

import { tokenVault } from '../platform/token';
import { callApi } from './api.service';
import { RequestFailure } from './apiClient';

const SLOT = 'tokens-to-revoke';

async function waitingTokens(): Promise<string[]> {
    return JSON.parse((await tokenVault.read(SLOT)) ?? '[]') as string[];
}

/** Until the server hears of a sign-out, it keeps pushing to this phone; so one made without signal is told later. */
export async function revokeLater(token: string): Promise<void> {
    await tokenVault.write(SLOT, JSON.stringify([...(await waitingTokens()), token]));
}

export async function revokeWaitingTokens(): Promise<void> {
    for (const token of await waitingTokens()) {
        const failure = await callApi(logout, {}, { token }).catch((error: unknown) => error);
        if (failure instanceof RequestFailure && failure.isTransient) return;
        await tokenVault.write(SLOT, JSON.stringify(without(await waitingTokens(), token)));
    }
}
