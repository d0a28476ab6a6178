import { z } from 'zod';

import { catalogueId, collectionOf, recordId, recordIdParams, text, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';
import { partSummarySchema } from './parts.contract';

export const MAX_ITEM_QUANTITY = 999;
export const MAX_LIST_ITEMS = 1000;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_ITEM_NOTE_LENGTH = 200;
export const LIST_NAME_TAKEN = 'You already have a list with that name.';
export const LIST_FULL = `A list holds at most ${MAX_LIST_ITEMS} parts. Start another list.`;

const QUANTITY_RULE = `Enter a quantity from 1 to ${MAX_ITEM_QUANTITY}`;

export const listNameField = text(MAX_LIST_NAME_LENGTH).min(1, 'Enter a name for the list');
export const itemQuantityField = z.int(QUANTITY_RULE).min(1, QUANTITY_RULE).max(MAX_ITEM_QUANTITY, QUANTITY_RULE);
export const itemNoteField = text(MAX_ITEM_NOTE_LENGTH);

export const listItemSchema = z
    .object({
        id: recordId,
        listId: recordId,
        partId: catalogueId,
        quantity: z.int(),
        note: z.string(),
        position: z.int().describe('From 0, without gaps'),
        part: partSummarySchema
    })
    .meta({ id: 'ListItem' });
export type ListItem = z.infer<typeof listItemSchema>;

export const listSummarySchema = z
    .object({
        id: recordId,
        ownerId: recordId,
        name: z.string(),
        itemCount: z.int(),
        createdAt: timestamp,
        updatedAt: timestamp
    })
    .meta({ id: 'ListSummary' });
export type ListSummary = z.infer<typeof listSummarySchema>;

export const partsListSchema = listSummarySchema.extend({ items: z.array(listItemSchema) }).meta({ id: 'PartsList' });
export type PartsList = z.infer<typeof partsListSchema>;

export const getLists = defineEndpoint({
    method: 'get',
    path: '/lists',
    summary: "The caller's lists, in the order of their ids, 200 a page",
    access: 'account',
    query: z.object({ page: recordId.optional() }),
    response: collectionOf(listSummarySchema)
});

export const createList = defineEndpoint({
    method: 'post',
    path: '/lists',
    summary: "Make a list. A user's list names differ in more than case",
    access: 'account',
    body: z.object({ id: recordId.optional(), name: listNameField }),
    response: partsListSchema,
    status: 201
});

export const getList = defineEndpoint({
    method: 'get',
    path: '/lists/:id',
    summary: 'One list, with its items in order and their stock',
    access: 'account',
    params: recordIdParams,
    response: partsListSchema
});

export const renameList = defineEndpoint({
    method: 'patch',
    path: '/lists/:id',
    summary: 'Rename a list',
    access: 'account',
    params: recordIdParams,
    body: z.object({ name: listNameField }),
    response: partsListSchema
});

export const deleteList = defineEndpoint({
    method: 'delete',
    path: '/lists/:id',
    summary: 'Delete a list. Its past quote requests stay',
    access: 'account',
    params: recordIdParams
});

export const addListItem = defineEndpoint({
    method: 'post',
    path: '/lists/:id/items',
    summary: `Add one of a part: a new item at the end, or one more of the item that holds it, up to ${MAX_ITEM_QUANTITY}`,
    access: 'account',
    params: recordIdParams,
    body: z.object({ id: recordId.optional(), partId: catalogueId }),
    response: listItemSchema,
    status: 201
});

// Two devices may each add a part while offline. The part's id names the one item that results, for both of them.
const itemParams = recordIdParams.extend({
    itemId: z.union([recordId, catalogueId]).describe("The item's id, or its part's id")
});

export const changeListItem = defineEndpoint({
    method: 'patch',
    path: '/lists/:id/items/:itemId',
    summary: 'Set the quantity or note of an item, or move it to a position; the others make room',
    access: 'account',
    params: itemParams,
    body: z
        .object({ quantity: itemQuantityField, note: itemNoteField, position: z.int32().min(0) })
        .partial()
        .refine((changes) => Object.keys(changes).length > 0, 'Give a quantity, a note or a position'),
    response: listItemSchema
});
export type ItemChanges = z.infer<typeof changeListItem.body>;

export const removeListItem = defineEndpoint({
    method: 'delete',
    path: '/lists/:id/items/:itemId',
    summary: 'Take an item out of a list, if it is still there',
    access: 'account',
    params: itemParams
});
