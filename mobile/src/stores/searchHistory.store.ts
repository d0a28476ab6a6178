import { type PartSummary, partSummarySchema } from '@contract/parts.contract';
import { searchKey } from '@contract/searchKey';
import uniqBy from 'lodash/uniqBy';

import { createDeviceStore } from './deviceStore';

const MAX_QUERIES = 5;
const MAX_PARTS = 8;

export const useSearchHistoryStore = createDeviceStore('search-history', {
    queries: [] as string[],
    parts: [] as PartSummary[]
});

export function rememberQuery(query: string): void {
    useSearchHistoryStore.setState(({ queries }) => ({
        queries: uniqBy([query, ...queries], searchKey).slice(0, MAX_QUERIES)
    }));
}

export function rememberPart(part: PartSummary): void {
    useSearchHistoryStore.setState(({ parts }) => ({
        parts: uniqBy([partSummarySchema.parse(part), ...parts], 'id').slice(0, MAX_PARTS)
    }));
}
