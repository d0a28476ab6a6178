import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';

import { createDeviceStore } from './deviceStore';

/** What is typed and not yet sent, by account and then by composer. */
export const useDraftsStore = createDeviceStore<{ accounts: Record<string, Record<string, string>> }>('drafts', {
    accounts: {}
});

export function keepComposerText(accountId: string, composer: string, text: string): void {
    useDraftsStore.setState(({ accounts }) => ({
        accounts: { ...accounts, [accountId]: pickBy({ ...accounts[accountId], [composer]: text }) }
    }));
}

export async function forgetComposerTexts(accountId: string): Promise<void> {
    const accounts = omit(useDraftsStore.getState().accounts, accountId);
    if (isEmpty(accounts)) await useDraftsStore.erase();
    else useDraftsStore.setState({ accounts });
}
