import type { PartsList } from '@contract/lists.contract';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import { useCallback, useMemo } from 'react';

import { type ListEdit, withUnsentEdits } from '../../services/lists/listEdits';
import { listsOptions } from '../../services/lists/lists.service';
import { listWrite } from '../../services/lists/listWrite';
import { quoteWrite } from '../../services/requests/quoteWrite';
import { useListsStore } from '../../stores/lists.store';
import { byName } from '../../utils/naturalOrder';
import { usePartsById } from '../catalogue/useCurrentPart';
import { type Read, useReadState } from '../useRead';
import { useUser } from '../useUser';
import { type QueuedWrite, useHasRefusal, useQueuedWrites } from '../useWrites';

export type UnsentListEdit = QueuedWrite<ListEdit>;

export interface ListsRead extends Read<PartsList[]> {
    unsent: UnsentListEdit[];
    isSyncing: boolean;
    /** Whether edits to a list are held up on the device. One that goes straight through is not worth a mention. */
    isWaiting(listId: string): boolean;
}

/** Keeps every list on the device from sign-in on, so that none has to be opened before the signal goes. */
export function useListSync(): void {
    useUser();
    useQuery({ ...listsOptions(), notifyOnChangeProps: [] });
}

/** The last synced lists, in name order, with the edits that are still on their way. They are synced on focus. */
export function useLists(openListId?: string): ListsRead {
    const isSignedIn = useUser() !== undefined;
    const query = useQuery({ ...listsOptions(), refetchOnMount: false });
    const { data: synced, refetch } = query;
    const unsent = useQueuedWrites(listWrite);

    useFocusEffect(
        useCallback(() => {
            useListsStore.setState({ openListId });
            if (isSignedIn) void refetch();
        }, [openListId, isSignedIn, refetch])
    );

    const lists = useMemo(() => {
        const edited = [...withUnsentEdits(synced ?? [], unsent)];
        return synced || edited.length > 0 ? edited.sort(byName) : undefined;
    }, [synced, unsent]);
    const read = useReadState(query, lists, undefined);
    function isWaiting(listId: string): boolean {
        const next = unsent.find(({ payload, refusal, heldBy }) => payload.listId === listId && !refusal && !heldBy);
        return next !== undefined && (read.isUnconfirmed || next.state !== 'sending');
    }
    return { ...read, unsent, isSyncing: query.isFetching, isWaiting };
}

export function useList(id: string): { read: ListsRead; list: PartsList | undefined } {
    const read = useLists(id);
    const synced = read.data?.find((each) => each.id === id);
    const parts = usePartsById(synced?.items.map(({ partId }) => partId).sort() ?? []);
    const list = useMemo(() => {
        const byId = keyBy(parts, 'id');
        return (
            synced && {
                ...synced,
                items: synced.items.map((item) => ({ ...item, part: byId[item.partId] ?? item.part }))
            }
        );
    }, [synced, parts]);
    if (list || !read.data || !(read.isSyncing || read.isUnconfirmed)) return { read, list };
    // Only the server can say that a list is gone.
    return { list, read: { ...read, data: undefined, status: read.isUnconfirmed ? 'unavailable' : 'loading' } };
}

export function useRefusedQuoteListIds(): string[] {
    return useQueuedWrites(quoteWrite).flatMap(({ refusal, payload }) => (refusal && payload.listId) || []);
}

/** A refused quote whose list has gone is shown only in My Requests. */
export function useListsNeedAttention(): boolean {
    useUser();
    const listIds = useRefusedQuoteListIds();
    const select = (lists: PartsList[]): boolean => lists.some(({ id }) => listIds.includes(id));
    const { data: hasRefusedQuote = false } = useQuery({ ...listsOptions(), refetchOnMount: false, select });
    return useHasRefusal(listWrite) || hasRefusedQuote;
}
