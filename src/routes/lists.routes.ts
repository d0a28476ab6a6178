import {
    addListItem,
    changeListItem,
    createList,
    deleteList,
    getList,
    getLists,
    removeListItem,
    renameList
} from '../../contract/lists.contract';
import { addItem, changeItem, findItem, removeItem } from '../services/lists/listItems.service';
import { eraseList, findList, findLists, insertList, setListName } from '../services/lists/lists.service';
import { route, type Route } from './route';

export const listsRoutes: Route[] = [
    route(getLists, ({ db, query }) => findLists(db, query.page)),
    route(createList, ({ db, body }) => insertList(db, body), { replay: ({ db }, id) => findList(db, id) }),
    route(getList, ({ db, params }) => findList(db, params.id)),
    route(renameList, ({ db, params, body }) => setListName(db, params.id, body.name), {
        replay: ({ db }, id) => findList(db, id)
    }),
    route(deleteList, ({ db, params }) => eraseList(db, params.id)),
    route(addListItem, ({ db, params, body }) => addItem(db, params.id, body), {
        replay: ({ db, params, body }) => findItem(db, params.id, body.partId)
    }),
    route(changeListItem, ({ db, params, body }) => changeItem(db, params.id, params.itemId, body), {
        replay: ({ db, params }) => findItem(db, params.id, params.itemId)
    }),
    route(removeListItem, ({ db, params }) => removeItem(db, params.id, params.itemId))
];
