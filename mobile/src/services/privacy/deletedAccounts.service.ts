import { findDeletedAccounts, MAX_ACCOUNTS_CHECKED } from '@contract/accounts.contract';
import { recordId } from '@contract/common.contract';
import type { Query } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import get from 'lodash/get';
import noop from 'lodash/noop';
import union from 'lodash/union';

import { accounts } from '../../i18n/accounts';
import { useChatStore } from '../../stores/chat.store';
import { keepComposerText, useDraftsStore } from '../../stores/drafts.store';
import { announce } from '../../stores/overlays.store';
import { currentSession } from '../../stores/session.store';
import { callApi } from '../api.service';
import { forgetReads, queryClient } from '../queryCache.service';
import { forgetSeenPhotos } from '../seenPhotos.service';
import { accountsWithWrites, discardWrites, useWritesStore } from '../writes/writes.service';
import { eraseFromDevice, historyOwner } from './leaving.service';

/** The customers whom a read or a write is about. */
function customersIn(data: unknown): string[] {
    const ids: string[] = [];
    JSON.stringify(data, (name, value: unknown) => {
        const id: unknown =
            name === 'customer' ? get(value, 'id') : (name === 'channelId' || name === 'ownerId') && value;
        if (typeof id === 'string') ids.push(id);
        return value;
    });
    return ids;
}

/** Each ends with its conversation's id. */
const composersOf = (agentId: string): string[] => Object.keys(useDraftsStore.getState().accounts[agentId] ?? {});

function customersHeldBy(agentId: string): string[] {
    const reads = queryClient.getQueriesData({ queryKey: [agentId] });
    const draftedTo = composersOf(agentId).flatMap((name) => name.split(' '));
    return [...customersIn([reads, useWritesStore.getState().writes]), ...draftedTo];
}

/** Those that have been signed in here and did not sign out, as when the server ended their session. */
async function accountsOnDevice(): Promise<unknown[]> {
    return [
        historyOwner.getState().accountId,
        ...queryClient
            .getQueryCache()
            .getAll()
            .map(({ queryKey }) => queryKey[0]),
        ...Object.keys(useDraftsStore.getState().accounts),
        ...(await accountsWithWrites())
    ];
}

async function eraseCustomer(agentId: string, customerId: string): Promise<void> {
    const isAbout = (data: unknown): boolean => JSON.stringify(data).includes(customerId);
    const composers = composersOf(agentId).filter(isAbout);
    const unsent = useWritesStore.getState().writes.filter(({ payload }) => isAbout(payload));
    const wasOpened = queryClient.getQueryData([agentId, 'transcript', customerId]) !== undefined;

    useChatStore.getState().client?.conversation(customerId).erase();
    for (const name of composers) keepComposerText(agentId, name, '');
    await discardWrites(unsent);
    // Nothing records whose a photo is, so all go. The others' are fetched again when they are next shown.
    await forgetSeenPhotos(agentId);
    const stale = queryClient.getQueryCache().findAll({
        predicate: ({ queryKey, state }) => queryKey[1] === 'photo' || isAbout([queryKey, state.data])
    });
    const predicate = (read: Query): boolean => stale.includes(read);
    // A read that is on screen must be reset, since removing it would leave its answer there.
    void queryClient.resetQueries({ predicate });
    await forgetReads((read) => predicate(read) && !read.isActive());
    if (wasOpened || composers.length + unsent.length > 0) announce(accounts.customerErased);
}

async function findAndErase(): Promise<void> {
    const { user } = currentSession() ?? {};
    const customers = user?.role === 'agent' ? customersHeldBy(user.id) : [];
    const own = await accountsOnDevice();
    const known = union(own, customers).filter((id): id is string => id !== user?.id && recordId.safeParse(id).success);
    for (const ids of chunk(known, MAX_ACCOUNTS_CHECKED)) {
        for (const id of (await callApi(findDeletedAccounts, { body: { ids } })).ids) {
            if (user && customers.includes(id)) await eraseCustomer(user.id, id);
            if (!own.includes(id)) continue;
            await eraseFromDevice(id);
            // Somebody who has signed in since has no business with it.
            if (!user) announce(accounts.erasedHere);
        }
    }
}

/** Erases what the device holds of any account that has been deleted, and says why. A failure waits for the next call. */
export function eraseDeletedAccounts(): Promise<void> {
    return findAndErase().catch(noop);
}
