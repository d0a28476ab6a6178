// A page number means something only in one revision. The server knows each revision's text, and says where a page went.
import { getManualPageMoves, type Manual, MAX_FOLLOWED_PAGES } from '@contract/manuals.contract';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { useConnectionStore } from '../../stores/connection.store';
import {
    changePlaces,
    lastSeen,
    pageIn,
    type Place,
    UNKNOWN_REVISION,
    useReadingStore
} from '../../stores/reading.store';
import { callApi } from '../api.service';
import { readRecords } from '../downloads/manualFolder';

/** A reader is waiting for the manual to open. */
const FOLLOW_TIMEOUT_MS = 4_000;

/** Empty when the server could not be asked, so that it is asked again another time. */
async function movesOf({ id, sha256: to }: Manual, from: string, pages: number[]): Promise<(number | null)[]> {
    if (from === to || from === UNKNOWN_REVISION) return pages;
    if (!useConnectionStore.getState().isOnline) return [];
    const input = { params: { id }, query: { from, to, pages: pages.join() } };
    return callApi(getManualPageMoves, input, { timeoutMs: FOLLOW_TIMEOUT_MS }).then(
        (moves) => moves.pages,
        () => []
    );
}

/** The number in this manual of a page of any of its revisions. */
export async function followLinkedPage(manual: Manual, revision: string, page: number): Promise<number | undefined> {
    return (await movesOf(manual, revision, [page]))[0] ?? undefined;
}

/** Looks in this revision for the reading place and the bookmarks that were made in others. */
export async function followPlaces(manual: Manual): Promise<void> {
    const { lastPages, bookmarks } = useReadingStore.getState();
    const places = [lastPages[manual.id] ?? [], bookmarks[manual.id] ?? []].flat();
    // One that was not found is looked for again, since a scan's text comes later than its file.
    const unfollowed = places.filter((place) => !place[manual.sha256]);
    for (const [from, group] of Object.entries(groupBy(unfollowed, (place) => lastSeen(place).sha256))) {
        for (const some of chunk(group, MAX_FOLLOWED_PAGES)) {
            const pages = await movesOf(
                manual,
                from,
                some.map((place) => lastSeen(place).page)
            );
            changePlaces((place) => {
                const page = pages[some.indexOf(place)];
                return page === undefined ? place : { ...(from !== UNKNOWN_REVISION && place), [manual.sha256]: page };
            });
        }
    }
}

/** Where the reader left off. `lostPage` is its number in an earlier revision, when it was not found in this one. */
export async function readingPlaceIn(manual: Manual): Promise<{ page: number; lostPage?: number }> {
    const placeNow = (): Place | undefined => useReadingStore.getState().lastPages[manual.id];
    const following = followPlaces(manual);
    if (placeNow() && pageIn(manual, placeNow()) === undefined) await following;
    const place = placeNow();
    const page = pageIn(manual, place);
    return page ? { page } : { page: 1, lostPage: place && lastSeen(place).page };
}

/** Format 1 kept bare page numbers. They are of the downloaded copy if there is one, or else of the revision last read. */
export async function upgradePlaces(): Promise<void> {
    const { recent, lastPages, bookmarks } = useReadingStore.getState();
    if (Object.keys({ ...lastPages, ...bookmarks }).length === 0) return;
    const copies = (await readRecords().catch(() => [])).filter(({ state }) => state === 'done');
    const known = [...copies.map(({ manual }) => manual), ...recent];
    changePlaces((place: Place | number, manualId) => {
        const sha256 = known.find(({ id }) => id === manualId)?.sha256 ?? UNKNOWN_REVISION;
        return typeof place === 'number' ? { [sha256]: place } : place;
    });
}
