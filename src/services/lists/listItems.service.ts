import { sql } from 'kysely';

import { catalogueId } from '../../../contract/common.contract';
import {
    type ItemChanges,
    LIST_FULL,
    type ListItem,
    MAX_ITEM_QUANTITY,
    MAX_LIST_ITEMS
} from '../../../contract/lists.contract';
import type { Db } from '../../database/schema';
import { Refusal } from '../../errors';
import { refuseBrokenRule, selectItems, touchList } from './lists.service';

/** An item is named by its own id or by its part's. */
function columnFor(itemKey: string): 'id' | 'partId' {
    return catalogueId.safeParse(itemKey).success ? 'partId' : 'id';
}

async function countItems(db: Db, listId: string): Promise<number> {
    const { count } = await db
        .selectFrom('listItems')
        .select(sql<number>`count(*)::integer`.as('count'))
        .where('listId', '=', listId)
        .executeTakeFirstOrThrow();
    return count;
}

/** Moves whatever is at `from` to `to`, and those between them one place to make room. */
async function movePosition(db: Db, listId: string, from: number, to: number): Promise<void> {
    await db
        .updateTable('listItems')
        .set({ position: sql`case position when ${from} then ${to} else position + ${Math.sign(from - to)} end` })
        .where('listId', '=', listId)
        .where((eb) => eb.between('position', Math.min(from, to), Math.max(from, to)))
        .execute();
}

export function findItem(db: Db, listId: string, itemKey: string): Promise<ListItem> {
    return selectItems(db, listId)
        .where(columnFor(itemKey), '=', itemKey)
        .executeTakeFirstOrThrow(() => new Refusal(404, 'not_found', 'That part is no longer in the list.'));
}

export async function addItem(db: Db, listId: string, item: { id?: string; partId: string }): Promise<ListItem> {
    await touchList(db, listId);
    const { position } = await db
        .insertInto('listItems')
        .values({ ...item, listId, position: await countItems(db, listId) })
        .onConflict((conflict) =>
            conflict
                .columns(['listId', 'partId'])
                .doUpdateSet({ quantity: sql`least(list_items.quantity + 1, ${MAX_ITEM_QUANTITY})` })
        )
        .returning('position')
        .executeTakeFirstOrThrow()
        .catch(refuseBrokenRule);
    if (position >= MAX_LIST_ITEMS) throw new Refusal(409, 'list_full', LIST_FULL);
    return findItem(db, listId, item.partId);
}

export async function changeItem(db: Db, listId: string, itemKey: string, changes: ItemChanges): Promise<ListItem> {
    await touchList(db, listId);
    const item = await findItem(db, listId, itemKey);
    const { quantity = item.quantity, note = item.note, position: wanted = item.position } = changes;
    const position = Math.min(wanted, (await countItems(db, listId)) - 1);
    if (position !== item.position) await movePosition(db, listId, item.position, position);
    await db.updateTable('listItems').set({ quantity, note }).where('id', '=', item.id).execute();
    return { ...item, quantity, note, position };
}

export async function removeItem(db: Db, listId: string, itemKey: string): Promise<void> {
    await touchList(db, listId);
    const removed = await db
        .deleteFrom('listItems')
        .where('listId', '=', listId)
        .where(columnFor(itemKey), '=', itemKey)
        .returning('position')
        .executeTakeFirst();
    if (removed) await movePosition(db, listId, removed.position, MAX_LIST_ITEMS);
}
