import { getList, getLists, type ListSummary, type PartsList } from '@contract/lists.contract';
import type { QueryKey } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import get from 'lodash/get';
import keyBy from 'lodash/keyBy';

import type { WriteContext } from '../writes/writeContext';

type Call = WriteContext['call'];

const FETCHED_AT_ONCE = 6;

/** One read holds all of an account's lists with their items, so that any of them opens offline. */
export function listsKey(accountId: string): QueryKey {
    return [accountId, 'lists with items'];
}

export function ignoreNotFound(error: unknown): undefined {
    if (get(error, 'status') !== 404) throw error;
    return undefined;
}

async function fetchSummaries(call: Call, page?: string): Promise<ListSummary[]> {
    const { items, nextPage } = await call(getLists, { query: { page } });
    return nextPage === null ? items : [...items, ...(await fetchSummaries(call, String(nextPage)))];
}

/** Fetches only the lists that have changed, and the one that is open, whose parts may have. */
export async function syncLists(call: Call, known: PartsList[] = [], openId?: string): Promise<PartsList[]> {
    const copies = keyBy(known, 'id');
    async function current({ id, updatedAt }: ListSummary): Promise<PartsList | undefined> {
        if (copies[id]?.updatedAt === updatedAt && id !== openId) return copies[id];
        return call(getList, { params: { id } }).catch(ignoreNotFound);
    }
    const lists: (PartsList | undefined)[] = [];
    for (const some of chunk(await fetchSummaries(call), FETCHED_AT_ONCE)) {
        lists.push(...(await Promise.all(some.map(current))));
    }
    return lists.filter((list) => list !== undefined);
}
