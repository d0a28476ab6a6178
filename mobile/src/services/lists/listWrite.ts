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
import intersection from 'lodash/intersection';

import { type QueuedWrite, refusalIn, type StoredWrite, type WriteKind, writesOfKind } from '../writes/write';
import type { WriteContext } from '../writes/writeContext';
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
    item: ListItem | void
): Promise<void> {
    const queryKey = listsKey(accountId);
    const needsSync = queryClient.isFetching({ queryKey }) > 0 || !queryClient.getQueryData(queryKey);
    // A read that began before the edit would undo it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<PartsList[]>(queryKey, (lists = []) =>
        applyEdit(lists, edit, Date.now()).map((list) =>
            item && list.id === item.listId ? withItems(list, withItem(list.items, item)) : list
        )
    );
    if (needsSync) void queryClient.invalidateQueries({ queryKey });
}

/** Lists have a lane each, but share their names: deleting "Van 1" must arrive before making another "Van 1". */
function isNameInUse(write: StoredWrite<ListEdit>, unsent: QueuedWrite<ListEdit>[]): boolean {
    const names = namesTouchedBy(write.payload);
    const stuckLanes = unsent.filter(({ refusal }) => refusal).map(({ lane }) => lane);
    return unsent.some(
        ({ queuedAt, lane, payload }) =>
            queuedAt < write.queuedAt &&
            !stuckLanes.includes(lane) &&
            intersection(names, namesTouchedBy(payload)).length > 0
    );
}

export function listWriteKind(queuedWrites: () => QueuedWrite[]): WriteKind<ListEdit, WriteContext> {
    const kind: WriteKind<ListEdit, WriteContext> = {
        name: 'list edit',
        laneOf: ({ listId }) => listLane(listId),
        async send(write, context) {
            // The queue publishes its writes just after it starts to send.
            await Promise.resolve();
            if (isNameInUse(write, writesOfKind(queuedWrites(), kind)))
                throw new Error('An earlier edit must go first');
            const item = await sendEdit(context, write.payload, write.id).catch((error: unknown) => {
                // A refusal means that the device's copy is behind.
                if (refusalIn(error))
                    void context.queryClient.invalidateQueries({ queryKey: listsKey(context.accountId) });
                throw error;
            });
            if (!context.signal.aborted) await keepEdit(context, write.payload, item);
        }
    };
    return kind;
}
