import type { Manual } from '@contract/manuals.contract';
import omit from 'lodash/omit';
import xor from 'lodash/xor';

import { createDeviceStore } from './deviceStore';

const MAX_RECENT_MANUALS = 10;

interface ReadingState {
    /** The latest first. */
    recent: Manual[];
    /** By manual id. */
    lastPages: Record<string, number>;
    bookmarks: Record<string, number[]>;
}

export const useReadingStore = createDeviceStore<ReadingState>('reading', { recent: [], lastPages: {}, bookmarks: {} });

export function noteOpened(manual: Manual): void {
    useReadingStore.setState(({ recent }) => ({
        recent: [manual, ...recent.filter(({ id }) => id !== manual.id)].slice(0, MAX_RECENT_MANUALS)
    }));
}

/** For a manual that the supplier has withdrawn. Its bookmarks stay, in case it returns. */
export function forgetRecent(manualId: string): void {
    useReadingStore.setState(({ recent }) => ({ recent: recent.filter(({ id }) => id !== manualId) }));
}

export function notePage(manualId: string, page: number): void {
    useReadingStore.setState(({ lastPages }) => ({
        lastPages: page === 1 ? omit(lastPages, manualId) : { ...lastPages, [manualId]: page }
    }));
}

export function toggleBookmark(manualId: string, page: number): void {
    useReadingStore.setState(({ bookmarks }) => ({
        bookmarks: { ...bookmarks, [manualId]: xor(bookmarks[manualId], [page]).sort((a, b) => a - b) }
    }));
}
