import {
    addListItem,
    changeListItem,
    createList,
    deleteList,
    type ListItem,
    type PartsList,
    removeListItem,
    renameList
} from '@contract/lists.contract';
import findLast from 'lodash/findLast';
import get from 'lodash/get';
import intersection from 'lodash/intersection';

import { lists } from '../../i18n/lists';
import { type QueuedWrite, refusalIn, type StoredWrite, type WriteKind, writesOfKind } from '../writes/write';
import type { WriteContext } from '../writes/writeContext';
import type { WriteQueue } from '../writes/writeQueue';
import { applyEdit, type ListEdit, namesTouchedBy, withItem, withItems } from './listEdits';
import { ignoreNotFound, listsKey } from './listSync';

export function listLane(listId: string): string {
    return `list:${listId}`;
}

/** Gives the item as the server now has it, when the edit leaves one. */
async function sendEdit({ call }: WriteContext, edit: ListEdit, key: string): Promise<ListItem | void> {
    const params = { id: edit.listId };
    switch (edit.type) {
        case 'create':
            return void (await call(createList, { body: { ...params, name: edit.listName } }, key));
        case 'rename':
            return void (await call(renameList, { params, body: { name: edit.name } }, key));
        case 'delete':
            return call(deleteList, { params }, key).catch(ignoreNotFound);
        case 'add':
            return call(addListItem, { params, body: { id: edit.itemId, partId: edit.part.id } }, key);
        case 'change':
            return call(changeListItem, { params: { ...params, itemId: edit.partId }, body: edit.changes }, key);
        case 'remove':
            return call(removeListItem, { params: { ...params, itemId: edit.partId } }, key).catch(ignoreNotFound);
    }
}

async function keepEdit(
    { queryClient, accountId }: WriteContext,
    edit: ListEdit,
    item: ListItem | void,
    listsBefore: unknown
): Promise<void> {
    const queryKey = listsKey(accountId);
    // A copy that came while the edit was on its way may be newer than the edit's answer.
    const needsSync =
        queryClient.isFetching({ queryKey }) > 0 || !listsBefore || queryClient.getQueryData(queryKey) !== listsBefore;
    // A read that began before the edit would undo it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<PartsList[]>(queryKey, (known = []) =>
        applyEdit(known, edit, Date.now()).map((list) =>
            item && list.id === item.listId ? withItems(list, withItem(list.items, item)) : list
        )
    );
    if (needsSync) void queryClient.invalidateQueries({ queryKey });
}

/** Lists have a lane each, but share their names: deleting "Van 1" must arrive before making another "Van 1". */
function isNameInUse(write: StoredWrite<ListEdit>, unsent: QueuedWrite<ListEdit>[]): boolean {
    const names = namesTouchedBy(write.payload);
    return unsent.some(
        ({ queuedAt, refusal, heldBy, payload }) =>
            queuedAt < write.queuedAt && !refusal && !heldBy && intersection(names, namesTouchedBy(payload)).length > 0
    );
}

/** A new list's own edit, under the last name that the user has given it since. */
function underLatestName(edit: ListEdit, unsent: QueuedWrite<ListEdit>[]): ListEdit | undefined {
    const latest = findLast(
        unsent,
        ({ payload }) => payload.listId === edit.listId && payload.type === 'rename'
    )?.payload;
    return edit.type === 'create' && latest?.type === 'rename' ? { ...edit, listName: latest.name } : undefined;
}

export const listWrite: WriteKind<ListEdit, WriteContext> = {
    name: 'list edit',
    laneOf: ({ listId }) => listLane(listId),
    describe: ({ listName }) => lists.changeTo(listName),
    // Edits of an item are each tried, since the server may take one although it refused another.
    holdsUp: ({ type }, later) => type === 'create' && later.kind === listWrite.name,
    async send(write, context) {
        const { queryClient, accountId, checkpoint } = context;
        const unsent = (): QueuedWrite<ListEdit>[] => writesOfKind(context.unsent(), listWrite);
        if (isNameInUse(write, unsent())) throw new Error('An earlier edit must go first');
        const queryKey = listsKey(accountId);
        const listsBefore = queryClient.getQueryData(queryKey);
        try {
            await keepEdit(context, write.payload, await sendEdit(context, write.payload, write.id), listsBefore);
        } catch (error) {
            if (!refusalIn(error)) throw error;
            // A refusal means that the device's copy is behind.
            void queryClient.invalidateQueries({ queryKey });
            const renamed = get(error, 'code') === 'name_taken' && underLatestName(write.payload, unsent());
            if (!renamed || renamed.listName === write.payload.listName) throw error;
            await checkpoint(renamed);
            await listWrite.send({ ...write, payload: renamed }, context);
        }
    }
};

/** Queues an edit, and settles the list's refused edits that it cures or makes pointless. */
export async function queueListEdit(queue: WriteQueue<WriteContext>, edit: ListEdit): Promise<void> {
    const refused = writesOfKind(queue.store.getState().writes, listWrite).filter(
        ({ payload, refusal }) => refusal && payload.listId === edit.listId
    );
    if (edit.type === 'delete') await queue.discard(refused);
    await queue.enqueue(listWrite, edit);
    if (edit.type !== 'rename') return;
    await queue.discard(refused.filter(({ payload }) => payload.type === 'rename'));
    for (const { id, payload } of refused) if (payload.type === 'create') await queue.retry(id);
}
