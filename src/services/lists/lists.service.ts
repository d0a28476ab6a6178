import { type SelectQueryBuilder, sql } from 'kysely';
import get from 'lodash/get';

import type { Collection } from '../../../contract/common.contract';
import { LIST_NAME_TAKEN, type ListItem, type ListSummary, type PartsList } from '../../../contract/lists.contract';
import type { Db, Schema } from '../../database/schema';
import { notFound, Refusal } from '../../errors';
import { partSummaryOf } from '../catalogue/partSummary';

const PAGE_SIZE = 200;

function selectSummaries(db: Db): SelectQueryBuilder<Schema, 'lists', ListSummary> {
    return db
        .selectFrom('lists')
        .selectAll()
        .select(sql<number>`(select count(*)::integer from list_items where list_id = lists.id)`.as('itemCount'));
}

export function selectItems(db: Db, listId: string): SelectQueryBuilder<Schema, 'listItems', ListItem> {
    return db
        .selectFrom('listItems')
        .selectAll()
        .select((eb) => partSummaryOf(eb.ref('listItems.partId')).$notNull().as('part'))
        .where('listId', '=', listId);
}

/** Puts a broken constraint of the list tables into words. */
export function refuseBrokenRule(error: unknown): never {
    switch (get(error, 'constraint') as string | undefined) {
        case 'lists_name':
            throw new Refusal(409, 'name_taken', LIST_NAME_TAKEN, { name: LIST_NAME_TAKEN });
        case 'lists_pkey':
        case 'list_items_pkey':
            throw new Refusal(409, 'id_taken', 'That id is already in use.');
        case 'list_items_part_id_fkey':
            throw notFound('part');
        default:
            throw error;
    }
}

export async function findLists(db: Db, afterId?: string): Promise<Collection<ListSummary>> {
    const all = selectSummaries(db)
        .orderBy('id')
        .limit(PAGE_SIZE + 1);
    const rows = await (afterId ? all.where('id', '>', afterId) : all).execute();
    const items = rows.slice(0, PAGE_SIZE);
    return { items, nextPage: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}

export async function findList(db: Db, id: string): Promise<PartsList> {
    const list = await db
        .selectFrom('lists')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('list'));
    const items = await selectItems(db, id).orderBy('position').execute();
    return { ...list, itemCount: items.length, items };
}

export async function insertList(db: Db, list: { id?: string; name: string }): Promise<PartsList> {
    const row = await db
        .insertInto('lists')
        .values(list)
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(refuseBrokenRule);
    return { ...row, itemCount: 0, items: [] };
}

/** Dates an edit, and holds the list against other edits until the transaction ends. */
export async function touchList(db: Db, id: string, name?: string): Promise<void> {
    // Devices tell from this date whether their copy is current, so no two edits may share one.
    const updatedAt = sql<string>`greatest(now(), updated_at + interval '1 millisecond')`;
    await db
        .updateTable('lists')
        .set({ name, updatedAt })
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('list'))
        .catch(refuseBrokenRule);
}

export async function setListName(db: Db, id: string, name: string): Promise<PartsList> {
    await touchList(db, id, name);
    return findList(db, id);
}

export async function eraseList(db: Db, id: string): Promise<void> {
    await db
        .deleteFrom('lists')
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('list'));
}
