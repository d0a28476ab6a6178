import type { Manual } from '@contract/manuals.contract';
import uniq from 'lodash/uniq';

import { lastSeen, pageIn, removeBookmark, toggleBookmark, useReadingStore } from '../../stores/reading.store';

/** One that was made in another revision, and has no page in this one. */
export interface StrayBookmark {
    formerPage: number;
    /** False when there has been no signal to look for it. */
    wasLookedFor: boolean;
    remove(): void;
}

export interface Bookmarks {
    bookmarks: number[];
    strayBookmarks: StrayBookmark[];
    toggleBookmark(page: number): void;
}

export function useBookmarks(manual: Manual): Bookmarks {
    const places = useReadingStore((state) => state.bookmarks[manual.id]) ?? [];
    const pages = places.map((place) => pageIn(manual, place));
    const isHere = (page: number | null | undefined): page is number =>
        typeof page === 'number' && page <= manual.pages;
    return {
        bookmarks: uniq(pages.filter(isHere)).sort((a, b) => a - b),
        strayBookmarks: places.flatMap((place, index) => {
            const remove = (): void => removeBookmark(manual.id, place);
            return isHere(pages[index])
                ? []
                : { formerPage: lastSeen(place).page, wasLookedFor: pages[index] !== undefined, remove };
        }),
        toggleBookmark: (page) => toggleBookmark(manual, page)
    };
}
