import type { Manual } from '@contract/manuals.contract';

import { useDownloadsStore } from '../../stores/downloads.store';
import { pageIn, useReadingStore } from '../../stores/reading.store';

/** Where the reader left off in the revision that would open, if past the first page. */
export function useLastPage(manual: Manual): { page: number; pages: number } | undefined {
    const opening = useDownloadsStore(({ copies }) => copies[manual.id]?.manual) ?? manual;
    const page = useReadingStore(({ lastPages }) => pageIn(opening, lastPages[manual.id]));
    return page ? { page: Math.min(page, opening.pages), pages: opening.pages } : undefined;
}
