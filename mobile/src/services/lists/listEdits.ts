import type { ItemChanges, ListItem, PartsList } from '@contract/lists.contract';
import type { PartSummary } from '@contract/parts.contract';
import uniq from 'lodash/uniq';

import type { StoredWrite } from '../writes/write';

/** `listName` is what the list was called when the edit was made. */
export type ListEdit = { listId: string; listName: string } & (
    | { type: 'create'; ownerId: string }
    | { type: 'rename'; name: string }
    | { type: 'delete' }
    | { type: 'add'; itemId: string; part: PartSummary; quantityAfter: number }
    | { type: 'change'; partId: string; partNumber?: string; changes: ItemChanges }
    | { type: 'remove'; partId: string }
);

export function foldName(name: string): string {
    return name.toLowerCase();
}

/** The names that an edit takes or frees. */
export function namesTouchedBy(edit: ListEdit): string[] {
    if (edit.type === 'rename') return uniq([edit.listName, edit.name].map(foldName));
    return edit.type === 'create' || edit.type === 'delete' ? [foldName(edit.listName)] : [];
}

export function itemFor(list: PartsList, partId: string): ListItem | undefined {
    return list.items.find((item) => item.partId === partId);
}

/** Puts the item at its position, in place of any other for the same part. */
export function withItem(items: ListItem[], item: ListItem): ListItem[] {
    const others = items.filter(({ partId }) => partId !== item.partId);
    return [...others.slice(0, item.position), item, ...others.slice(item.position)];
}

function editedItems(list: PartsList, edit: ListEdit): ListItem[] {
    const { id: listId, items } = list;
    if (edit.type === 'remove') return items.filter(({ partId }) => partId !== edit.partId);
    if (edit.type === 'change') {
        const item = itemFor(list, edit.partId);
        return item ? withItem(items, { ...item, ...edit.changes }) : items;
    }
    if (edit.type !== 'add') return items;
    const { itemId: id, part, quantityAfter } = edit;
    const added = { id, listId, partId: part.id, part, quantity: 1, note: '', position: items.length };
    const item = itemFor(list, part.id) ?? added;
    return withItem(items, { ...item, quantity: Math.max(item.quantity, quantityAfter) });
}

export function withItems(list: PartsList, items: ListItem[]): PartsList {
    const numbered = items.map((item, position) => (item.position === position ? item : { ...item, position }));
    return { ...list, items: numbered, itemCount: items.length };
}

/**
 * The lists as they will be once the server has the edit. Applying it twice is the same as once, since the server's
 * copy may already hold an edit whose acknowledgement was lost.
 */
export function applyEdit(lists: PartsList[], edit: ListEdit, time: number): PartsList[] {
    const { listId: id } = edit;
    const updatedAt = new Date(time).toISOString();
    if (edit.type === 'delete') return lists.filter((list) => list.id !== id);
    if (edit.type === 'create' && !lists.some((list) => list.id === id)) {
        const { listName: name, ownerId } = edit;
        return [...lists, { id, ownerId, name, createdAt: updatedAt, updatedAt, itemCount: 0, items: [] }];
    }
    return lists.map((list) => {
        if (list.id !== id) return list;
        const name = edit.type === 'rename' ? edit.name : list.name;
        return withItems({ ...list, name, updatedAt }, editedItems(list, edit));
    });
}

/** A refused edit is not shown as made. A refused new list is, so that it keeps its parts and can be renamed. */
export function withUnsentEdits(lists: PartsList[], unsent: StoredWrite<ListEdit>[]): PartsList[] {
    return unsent
        .filter(({ refusal, payload }) => !refusal || payload.type === 'create')
        .reduce((edited, { payload, queuedAt }) => applyEdit(edited, payload, queuedAt), lists);
}
