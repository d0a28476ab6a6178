import type { FoundPart, SearchResults } from '@contract/search.contract';
import { isSearchable, MAX_QUERY_LENGTH } from '@contract/searchQuery';

import { STOCK_REFRESH_MS } from '../../services/catalogue/liveStock.service';
import { codeRead, type SearchQuery, searchRead } from '../../services/catalogue/reads';
import { type CatalogueList, useCatalogueList } from '../catalogue/useCatalogueRead';
import { useDebounced } from '../useDebounced';

const DEBOUNCE_MS = 300;

export type SearchFilters = Omit<SearchQuery, 'q'>;

export interface FoundPartsRead extends CatalogueList<FoundPart> {
    /** Says how the query was read. */
    firstPage: Partial<SearchResults> | undefined;
}

export interface PartSearch extends FoundPartsRead {
    /** What the results answer: the text, once typing has paused. Empty while it is too short. */
    query: string;
}

export function usePartSearch(text: string, filters: SearchFilters = {}): PartSearch {
    const settled = useDebounced(text.trim(), DEBOUNCE_MS);
    const query = isSearchable(settled) ? settled : '';
    const read = useCatalogueList(searchRead({ ...filters, q: query.slice(0, MAX_QUERY_LENGTH) }), {
        enabled: query !== '',
        keepPrevious: true,
        // Only the rows in sight are polled, so a hidden part's restock is learned by searching again.
        refetchInterval: filters.inStock ? STOCK_REFRESH_MS : undefined
    });
    return { ...read, query };
}

export const usePartsWithCode = (code: string): FoundPartsRead => useCatalogueList(codeRead(code));
