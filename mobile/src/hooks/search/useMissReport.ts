import type { Miss } from '@contract/misses.contract';
import { useEffect } from 'react';

import { noteMiss } from '../../services/search/misses.service';
import type { CatalogueList } from '../catalogue/useCatalogueRead';

/** Text that stands this long is what was meant, and not a pause in typing. */
const SETTLED_MS = 2_000;

/** Reports text for which a whole copy found nothing. */
export function useMissReport(
    kind: Miss['kind'],
    text: string,
    read: Pick<CatalogueList<unknown>, 'isFromDevice' | 'isPartial'>,
    isFound: boolean
): void {
    const isMiss = text !== '' && read.isFromDevice && !read.isPartial && !isFound;
    useEffect(() => {
        if (!isMiss) return;
        const timer = setTimeout(() => noteMiss(kind, text), SETTLED_MS);
        return () => clearTimeout(timer);
    }, [kind, text, isMiss]);
}
