import AsyncStorage from '@react-native-async-storage/async-storage';
import get from 'lodash/get';

import { deviceFiles } from '../../platform/files';
import { push } from '../../platform/push';
import { useRecentlyBrowsedStore } from '../../stores/catalogue.store';
import { forgetComposerTexts } from '../../stores/drafts.store';
import { useOverlaysStore } from '../../stores/overlays.store';
import { useMachinesStore } from '../../stores/machines.store';
import { useReadingStore } from '../../stores/reading.store';
import { useScansStore } from '../../stores/scans.store';
import { useSearchHistoryStore } from '../../stores/searchHistory.store';
import { currentSession } from '../../stores/session.store';
import { photoFolderOf } from '../photos.service';
import { forgetReads } from '../queryCache.service';
import { forgetPartIdDraft } from '../requests/partIdDraft';
import { forgetMisses } from '../search/misses.service';
import { eraseWritesOf } from '../writes/writes.service';

export interface Eraser {
    /** `account`: the data is filed under an account's id. `history`: it is not, and belongs to whoever last signed in. */
    of: 'account' | 'history';
    erase(accountId: string): unknown;
}

const holdsTypedText = (queryKey: unknown): boolean =>
    ['q', 'barcode'].some((name) => get(queryKey, [2, 'query', name]));

/** All that is cleared when an account leaves this device. What stays is listed in publicData.ts. */
export const ERASERS: Eraser[] = [
    { of: 'account', erase: eraseWritesOf },
    { of: 'account', erase: (accountId) => forgetReads(({ queryKey }) => queryKey[0] === accountId) },
    { of: 'account', erase: (accountId) => deviceFiles.remove(photoFolderOf(accountId)) },
    { of: 'account', erase: forgetComposerTexts },
    { of: 'account', erase: forgetPartIdDraft },
    { of: 'history', erase: useSearchHistoryStore.erase },
    { of: 'history', erase: useScansStore.erase },
    { of: 'history', erase: forgetMisses },
    { of: 'history', erase: useRecentlyBrowsedStore.erase },
    { of: 'history', erase: useMachinesStore.erase },
    { of: 'history', erase: useReadingStore.erase },
    { of: 'history', erase: () => forgetReads(({ queryKey }) => holdsTypedText(queryKey)) },
    { of: 'history', erase: () => useOverlaysStore.setState({ announcements: [] }) },
    // Stored by version 1.1.
    { of: 'history', erase: () => AsyncStorage.removeItem('recent-quotes') },
    // The phone's one push token passes to an account that has signed in since.
    { of: 'history', erase: () => currentSession() ?? push.leave() }
];
