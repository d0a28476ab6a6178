import once from 'lodash/once';

import { reportCrash } from '../../platform/crashReports';
import { onOtherTabStorage } from '../../platform/otherTabs';
import { createDeviceStore } from '../../stores/deviceStore';
import { currentSession, useSessionStore } from '../../stores/session.store';
import { type Eraser, ERASERS } from './erasers';

const HISTORY_OWNER_KEY = 'history-owner';

/** Whose searches, scans and bookmarks the device holds. It outlasts a session that the server ended. */
export const historyOwner = createDeviceStore<{ accountId?: string }>(HISTORY_OWNER_KEY, {});

// One that fails must not leave the rest undone.
async function runErasers(of: Eraser['of'], accountId: string): Promise<void> {
    for (const { erase } of ERASERS.filter((eraser) => eraser.of === of)) {
        await Promise.resolve(accountId).then(erase).catch(reportCrash);
    }
}

/** Clears all that an account did from this device. Its session must already have ended. */
export async function eraseFromDevice(accountId: string): Promise<void> {
    if (historyOwner.getState().accountId === accountId) {
        await runErasers('history', accountId);
        await historyOwner.erase();
    }
    await runErasers('account', accountId);
}

function handOverHistory(): void {
    const accountId = currentSession()?.user.id;
    const former = historyOwner.getState().accountId;
    if (!accountId || accountId === former) return;
    historyOwner.setState({ accountId });
    if (former) void runErasers('history', former);
}

export const watchHistoryOwner = once(() => {
    handOverHistory();
    useSessionStore.subscribe(handOverHistory);
    // Another tab has signed out. This one would otherwise store again what it has in memory.
    onOtherTabStorage(({ key, isRemoved }) => {
        const { accountId } = historyOwner.getState();
        if (key !== HISTORY_OWNER_KEY || !isRemoved || !accountId) return;
        useSessionStore.setState({ session: null });
        void eraseFromDevice(accountId);
    });
});
