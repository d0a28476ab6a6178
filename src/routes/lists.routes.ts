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
import type { Caller } from '../services/accounts/sessions.service';
import { addItem, changeItem, findItem, removeItem } from '../services/lists/listItems.service';
import { eraseList, findList, findLists, insertList, setListName } from '../services/lists/lists.service';
import { accountRoom, type ChatServer, sessionRoom } from './chat/rooms';
import { route, type Route } from './route';

/** A route that also tells the account's other devices, so that a list open on one of them follows. */
const editRoute: typeof route = (endpoint, handle, options) =>
    route(
        endpoint,
        (call) => {
            const io: ChatServer = call.context.io;
            const { id, sessionId } = call.caller as Caller;
            call.afterCommit(() => io.to(accountRoom(id)).except(sessionRoom(sessionId)).emit('lists:changed'));
            return handle(call);
        },
        options
    );

export const listsRoutes: Route[] = [
    route(getLists, ({ db, query }) => findLists(db, query.page)),
    editRoute(createList, ({ db, body }) => insertList(db, body), { replay: ({ db }, id) => findList(db, id) }),
    route(getList, ({ db, params }) => findList(db, params.id)),
    editRoute(renameList, ({ db, params, body }) => setListName(db, params.id, body.name), {
        replay: ({ db }, id) => findList(db, id)
    }),
    editRoute(deleteList, ({ db, params }) => eraseList(db, params.id)),
    editRoute(addListItem, ({ db, params, body }) => addItem(db, params.id, body), {
        replay: ({ db, params, body }) => findItem(db, params.id, body.partId)
    }),
    editRoute(changeListItem, ({ db, params, body }) => changeItem(db, params.id, params.itemId, body), {
        replay: ({ db, params }) => findItem(db, params.id, params.itemId)
    }),
    editRoute(removeListItem, ({ db, params }) => removeItem(db, params.id, params.itemId))
];
