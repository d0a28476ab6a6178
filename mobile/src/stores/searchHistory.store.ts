import { searchKey } from '@contract/searchKey';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { createDeviceStore } from './deviceStore';

const MAX_QUERIES = 5;
const MAX_PARTS = 8;

export const useSearchHistoryStore = createDeviceStore('search-history', {
    queries: [] as string[],
    partIds: [] as string[]
});

export function rememberQuery(query: string): void {
    useSearchHistoryStore.setState(({ queries }) => ({
        queries: uniqBy([query, ...queries], searchKey).slice(0, MAX_QUERIES)
    }));
}

export function rememberPart({ id }: { id: string }): void {
    useSearchHistoryStore.setState(({ partIds }) => ({ partIds: uniq([id, ...partIds]).slice(0, MAX_PARTS) }));
}
