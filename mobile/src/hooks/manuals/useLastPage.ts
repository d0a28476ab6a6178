import type { Manual } from '@contract/manuals.contract';

import { useReadingStore } from '../../stores/reading.store';

/** Where the reader left off, if past the first page. */
export function useLastPage({ id, pages }: Manual): number | undefined {
    const page = useReadingStore(({ lastPages }) => lastPages[id]);
    return page && Math.min(page, pages);
}
