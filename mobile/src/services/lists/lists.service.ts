import {
    type ItemChanges,
    LIST_FULL,
    LIST_NAME_TAKEN,
    type ListItem,
    MAX_ITEM_QUANTITY,
    MAX_LIST_ITEMS,
    type PartsList
} from '@contract/lists.contract';
import { type PartSummary, partSummarySchema } from '@contract/parts.contract';
import type { UseQueryOptions } from '@tanstack/react-query';

import { newId } from '../../platform/ids';
import { useListsStore } from '../../stores/lists.store';
import { currentSession } from '../../stores/session.store';
import { callApi } from '../api.service';
import { RequestFailure } from '../apiClient';
import { queryClient } from '../queryCache.service';
import { writesOfKind } from '../writes/write';
import { changeQueue, useWritesStore } from '../writes/writes.service';
import { foldName, itemFor, type ListEdit, withUnsentEdits } from './listEdits';
import { listsKey, syncLists } from './listSync';
import { listWrite, queueListEdit } from './listWrite';

export type ListRef = Pick<PartsList, 'id' | 'name'>;

const queueEdit = (edit: ListEdit): Promise<void> => changeQueue((queue) => queueListEdit(queue, edit));

const about = ({ id, name }: ListRef): { listId: string; listName: string } => ({ listId: id, listName: name });

export function listsOptions(): UseQueryOptions<PartsList[], RequestFailure> {
    const session = currentSession();
    const queryKey = listsKey(session?.user.id ?? 'guest');
    return {
        queryKey,
        queryFn: ({ signal }) =>
            syncLists(
                (endpoint, input) => callApi(endpoint, input, { signal, token: session?.token }),
                queryClient.getQueryData(queryKey),
                useListsStore.getState().openListId
            ),
        enabled: session !== null,
        staleTime: 0,
        meta: { keep: 'pinned' }
    };
}

function listsOnDevice(): PartsList[] {
    const synced = queryClient.getQueryData<PartsList[]>(listsOptions().queryKey) ?? [];
    return withUnsentEdits(synced, writesOfKind(useWritesStore.getState().writes, listWrite));
}

/** Refuses as the server would, so that the form can say so at once, also offline. */
function checkNameIsFree(name: string, ownId?: string): void {
    if (listsOnDevice().some((list) => list.id !== ownId && foldName(list.name) === foldName(name))) {
        throw new RequestFailure(409, 'name_taken', LIST_NAME_TAKEN, { name: LIST_NAME_TAKEN });
    }
}

export async function makeList(name: string): Promise<ListRef> {
    checkNameIsFree(name);
    const list = { id: newId(), name };
    await queueEdit({ ...about(list), type: 'create', ownerId: currentSession()?.user.id ?? '' });
    return list;
}

export async function giveListName(list: ListRef, name: string): Promise<void> {
    checkNameIsFree(name, list.id);
    if (name !== list.name) await queueEdit({ ...about(list), type: 'rename', name });
}

export async function dropList(list: ListRef): Promise<void> {
    await queueEdit({ ...about(list), type: 'delete' });
}

/** Gives the quantity that the list then holds. */
export async function addPart(ref: ListRef, part: PartSummary): Promise<number> {
    const list = listsOnDevice().find(({ id }) => id === ref.id);
    const item = list && itemFor(list, part.id);
    if (!item && list?.itemCount === MAX_LIST_ITEMS) throw new Error(LIST_FULL);
    const quantityAfter = Math.min((item?.quantity ?? 0) + 1, MAX_ITEM_QUANTITY);
    // A part's own page knows much more of it than a list needs to store.
    const summary = partSummarySchema.parse(part);
    await queueEdit({ ...about(ref), type: 'add', itemId: newId(), part: summary, quantityAfter });
    return quantityAfter;
}

export async function changeItem(list: ListRef, { partId, part }: ListItem, changes: ItemChanges): Promise<void> {
    await queueEdit({ ...about(list), type: 'change', partId, partNumber: part.partNumber, changes });
}

export async function removeItem(list: ListRef, { partId }: ListItem): Promise<void> {
    await queueEdit({ ...about(list), type: 'remove', partId });
}

export async function restoreItem(list: ListRef, item: ListItem): Promise<void> {
    const { part, quantity, note, position } = item;
    await addPart(list, part);
    await changeItem(list, item, { quantity, note, position });
}
