import type { Manual } from '@contract/manuals.contract';
import findLast from 'lodash/findLast';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { createDeviceStore } from './deviceStore';

const MAX_RECENT_MANUALS = 10;

/** For a place that an earlier release kept without its revision. It is taken to be of the first one opened. */
export const UNKNOWN_REVISION = 'unknown';

/** One page's number in each revision where it has been looked for, by SHA-256. Null where it was not found. */
export type Place = Record<string, number | null>;

interface ReadingState {
    /** The latest first. */
    recent: Manual[];
    /** By manual id. */
    lastPages: Record<string, Place>;
    bookmarks: Record<string, Place[]>;
}

export const useReadingStore = createDeviceStore<ReadingState>('reading', { recent: [], lastPages: {}, bookmarks: {} });

/** Undefined until the place has been looked for in this revision. */
export function pageIn({ sha256 }: Manual, place: Place | undefined): number | null | undefined {
    return place?.[UNKNOWN_REVISION] ?? place?.[sha256];
}

/** The last revision in which the place was found. */
export function lastSeen(place: Place): { sha256: string; page: number } {
    const [sha256 = UNKNOWN_REVISION, page] = findLast(Object.entries(place), ([, number]) => number !== null) ?? [];
    return { sha256, page: page ?? 1 };
}

export function noteOpened(manual: Manual): void {
    useReadingStore.setState(({ recent }) => ({
        recent: [manual, ...recent.filter(({ id }) => id !== manual.id)].slice(0, MAX_RECENT_MANUALS)
    }));
}

/** For a manual that the supplier has withdrawn. Its bookmarks stay, in case it returns. */
export function forgetRecent(manualId: string): void {
    useReadingStore.setState(({ recent }) => ({ recent: recent.filter(({ id }) => id !== manualId) }));
}

export function notePage(manualId: string, sha256: string, page: number): void {
    useReadingStore.setState(({ lastPages }) => ({
        lastPages: page === 1 ? omit(lastPages, manualId) : { ...lastPages, [manualId]: { [sha256]: page } }
    }));
}

function changeBookmarks(manualId: string, change: (places: Place[]) => Place[]): void {
    useReadingStore.setState(({ bookmarks }) => ({
        bookmarks: { ...bookmarks, [manualId]: change(bookmarks[manualId] ?? []) }
    }));
}

export function toggleBookmark(manual: Manual, page: number): void {
    changeBookmarks(manual.id, (places) => {
        const others = places.filter((place) => pageIn(manual, place) !== page);
        return others.length < places.length ? others : [...places, { [manual.sha256]: page }];
    });
}

export function removeBookmark(manualId: string, place: Place): void {
    changeBookmarks(manualId, (places) => places.filter((other) => other !== place));
}

/** Changes the reading place and the bookmarks of every manual. */
export function changePlaces(change: (place: Place, manualId: string) => Place): void {
    useReadingStore.setState(({ lastPages, bookmarks }) => ({
        lastPages: mapValues(lastPages, change),
        bookmarks: mapValues(bookmarks, (places, manualId) => places.map((place) => change(place, manualId)))
    }));
}
