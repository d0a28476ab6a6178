import { getChatHours, listMessages } from '../../contract/chat.contract';
import type { Collection } from '../../contract/common.contract';
import {
    addNote,
    addSavedReply,
    changeInboxEntry,
    deleteSavedReply,
    getInboxCounts,
    getInboxEntry,
    listAgents,
    listInbox,
    listNotes,
    listSavedReplies
} from '../../contract/inbox.contract';
import { upcomingHours } from '../services/chat/hours.service';
import {
    changeConversation,
    countInbox,
    findAgents,
    findInboxEntry,
    pageOfInbox
} from '../services/chat/inbox.service';
import { pageOfMessages } from '../services/chat/messages.service';
import { createNote, findNote, findNotes } from '../services/chat/notes.service';
import {
    createSavedReply,
    findSavedReplies,
    findSavedReply,
    removeSavedReply
} from '../services/chat/savedReplies.service';
import { route, type Route } from './route';

function onePage<Item>(items: Item[]): Collection<Item> {
    return { items, nextPage: null };
}

export const chatRoutes: Route[] = [
    route(listMessages, ({ db, caller, query }) => pageOfMessages(db, caller, query)),
    route(getChatHours, async ({ context }) => upcomingHours(context.settings, new Date())),

    route(listInbox, ({ db, caller, query }) => pageOfInbox(db, caller.id, query)),
    route(getInboxCounts, ({ db, caller }) => countInbox(db, caller.id)),
    route(getInboxEntry, ({ db, params }) => findInboxEntry(db, params.id)),
    route(changeInboxEntry, ({ db, params, body }) => changeConversation(db, params.id, body), {
        replay: ({ db }, id) => findInboxEntry(db, id)
    }),
    route(listAgents, ({ db }) => findAgents(db).then(onePage)),

    route(listNotes, ({ db, params }) => findNotes(db, params.id).then(onePage)),
    route(addNote, ({ db, caller, params, body }) => createNote(db, caller.id, params.id, body), {
        replay: ({ db }, id) => findNote(db, id)
    }),

    route(listSavedReplies, ({ db }) => findSavedReplies(db).then(onePage)),
    route(addSavedReply, ({ db, body }) => createSavedReply(db, body), {
        replay: ({ db }, id) => findSavedReply(db, id)
    }),
    route(deleteSavedReply, ({ db, params }) => removeSavedReply(db, params.id))
];
