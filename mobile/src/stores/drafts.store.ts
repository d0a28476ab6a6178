import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';

import { createDeviceStore } from './deviceStore';

/** What is typed and not yet sent, by account and then by composer. */
export const useDraftsStore = createDeviceStore<{ accounts: Record<string, Record<string, string>> }>('drafts', {
    accounts: {}
});

export function keepDraft(accountId: string, composer: string, text: string): void {
    useDraftsStore.setState(({ accounts }) => ({
        accounts: { ...accounts, [accountId]: pickBy({ ...accounts[accountId], [composer]: text }) }
    }));
}

export function forgetDrafts(accountId: string): void {
    useDraftsStore.setState(({ accounts }) => ({ accounts: omit(accounts, accountId) }));
}
