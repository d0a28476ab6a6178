import type { PartsList } from '@contract/lists.contract';
import groupBy from 'lodash/groupBy';

import { lists as copy } from '../../i18n/lists';
import type { QueuedWrite } from '../writes/write';
import type { ListEdit } from './listEdits';

export interface ListRefusal {
    title: string;
    writes: QueuedWrite<ListEdit>[];
}

function titleOf(edit: ListEdit, lists: PartsList[]): string {
    if (edit.type === 'create') return copy.newListNamed(edit.listName);
    const partNumber = edit.type === 'add' ? edit.part.partNumber : edit.type === 'change' && edit.partNumber;
    const isListThere = lists.some(({ id }) => id === edit.listId);
    return partNumber && isListThere ? copy.changeToPart(partNumber, edit.listName) : copy.changeTo(edit.listName);
}

/** Refused edits as the user thinks of them: all those of one part together, and all those of a list that has gone. */
export function refusalsOfLists(lists: PartsList[], unsent: QueuedWrite<ListEdit>[]): ListRefusal[] {
    const refused = unsent.filter(({ refusal }) => refusal);
    return Object.entries(groupBy(refused, ({ payload }) => titleOf(payload, lists))).map(([title, writes]) => ({
        title,
        writes
    }));
}
