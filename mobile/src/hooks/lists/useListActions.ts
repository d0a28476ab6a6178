import type { ItemChanges, ListItem } from '@contract/lists.contract';
import type { PartSummary } from '@contract/parts.contract';
import { useEffect, useMemo, useState } from 'react';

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
import { askToConfirm, showFailure, showToast, type ToastContent } from '../../stores/overlays.store';

export interface ItemActions {
    change(item: ListItem, changes: ItemChanges): Promise<void>;
    remove(item: ListItem): Promise<void>;
}

const UNDO_OFFERED_MS = 8_000;

/** None of the actions rejects: a failure is shown as a toast. `undo` is offered for a while after a removal. */
export function useItemActions({ id, name }: ListRef): { actions: ItemActions; undo: ToastContent | undefined } {
    const [removed, setRemoved] = useState<ListItem>();
    useEffect(() => {
        const timer = removed && setTimeout(() => setRemoved(undefined), UNDO_OFFERED_MS);
        return () => clearTimeout(timer);
    }, [removed]);

    const actions = useMemo(
        (): ItemActions => ({
            change: (item, changes) => changeItem({ id, name }, item, changes).catch(showFailure),
            remove: (item) => removeItem({ id, name }, item).then(() => setRemoved(item), showFailure)
        }),
        [id, name]
    );
    if (!removed) return { actions, undo: undefined };

    const onPress = (): void => {
        setRemoved(undefined);
        restoreItem({ id, name }, removed).catch(showFailure);
    };
    const message = lists.removed(removed.part.partNumber);
    return { actions, undo: { tone: 'info', message, action: { label: lists.undo, onPress } } };
}

export function addToList(list: ListRef, part: PartSummary, { namesPart = false } = {}): Promise<void> {
    return addPart(list, part).then((quantity) => {
        haptics.success();
        const added = lists.added(list.name, quantity);
        showToast({ message: namesPart ? `${part.partNumber} ${part.name}. ${added}` : added });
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
