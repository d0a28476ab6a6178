import type { ItemChanges, ListItem } from '@contract/lists.contract';
import type { PartSummary } from '@contract/parts.contract';
import { useMemo } from 'react';

import { lists } from '../../i18n/lists';
import { haptics } from '../../platform/haptics';
import {
    addPart,
    changeItem,
    dropList,
    type ListRef,
    removeItem,
    restoreItem
} from '../../services/lists/lists.service';
import { askToConfirm, showToast } from '../../stores/overlays.store';

function showFailure({ message }: Error): void {
    showToast({ tone: 'danger', message });
}

export interface ItemActions {
    change(item: ListItem, changes: ItemChanges): Promise<void>;
    remove(item: ListItem): Promise<void>;
}

/** None of these rejects: a failure is shown as a toast. */
export function useItemActions({ id, name }: ListRef): ItemActions {
    return useMemo(() => {
        const list = { id, name };
        function offerUndo(item: ListItem): void {
            const action = { label: lists.undo, onPress: () => void restoreItem(list, item).catch(showFailure) };
            showToast({ tone: 'info', message: lists.removed(item.part.partNumber), action });
        }
        return {
            change: (item, changes) => changeItem(list, item, changes).catch(showFailure),
            remove: (item) => removeItem(list, item).then(() => offerUndo(item), showFailure)
        };
    }, [id, name]);
}

export function addToList(list: ListRef, part: PartSummary): Promise<void> {
    return addPart(list, part).then((quantity) => {
        haptics.success();
        showToast({ message: lists.added(list.name, quantity) });
    }, showFailure);
}

/** Gives whether the list went. */
export async function deleteAfterAsking(list: ListRef): Promise<boolean> {
    const question = {
        title: lists.deleteTitle(list.name),
        message: lists.deleteHint,
        confirmLabel: lists.deleteConfirm
    };
    if (!(await askToConfirm({ ...question, destructive: true }))) return false;
    try {
        await dropList(list);
        showToast({ message: lists.deleted(list.name) });
        return true;
    } catch (error) {
        showFailure(error as Error);
        return false;
    }
}
