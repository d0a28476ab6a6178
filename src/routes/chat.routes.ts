import { getChatHours, listMessages } from '../../contract/chat.contract';
import type { Collection } from '../../contract/common.contract';
import {
    addNote,
    addSavedReply,
    changeInboxEntry,
    deleteSavedReply,
    dismissInboxNotice,
    getInboxCounts,
    getInboxEntry,
    listAgents,
    listInbox,
    listInboxNotices,
    listLabels,
    listNotes,
    listSavedReplies,
    setPresence,
    startConversation
} from '../../contract/inbox.contract';
import { changeConversation, openConversation } from '../services/chat/handling.service';
import { upcomingHours } from '../services/chat/hours.service';
import { countInbox, findInboxEntry, findLabels, pageOfInbox } from '../services/chat/inbox.service';
import { pageOfMessages } from '../services/chat/messages.service';
import { createNote, findNote, findNotes } from '../services/chat/notes.service';
import {
    createSavedReply,
    findSavedReplies,
    findSavedReply,
    removeSavedReply
} from '../services/chat/savedReplies.service';
import { findNotices, findTeam, removeNotice, setAway } from '../services/chat/team.service';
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
    route(changeInboxEntry, ({ db, caller, params, body }) => changeConversation(db, caller.id, params.id, body), {
        replay: ({ db }, id) => findInboxEntry(db, id)
    }),
    route(startConversation, ({ db, params }) => openConversation(db, params.id), {
        replay: ({ db }, id) => findInboxEntry(db, id)
    }),
    route(listLabels, ({ db }) => findLabels(db).then(onePage)),

    route(listAgents, ({ db }) => findTeam(db).then(onePage)),
    route(setPresence, ({ db, caller, body }) => setAway(db, caller.id, body.isAway)),
    route(listInboxNotices, ({ db, caller }) => findNotices(db, caller.id).then(onePage)),
    route(dismissInboxNotice, ({ db, caller, params }) => removeNotice(db, caller.id, params.id)),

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
