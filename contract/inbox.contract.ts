import { z } from 'zod';

import { userSchema } from './accounts.contract';
import { channelId, MAX_MESSAGE_LENGTH, seq } from './chat.contract';
import { collectionOf, recordId, recordIdParams, text, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';

export const INBOX_VIEWS = ['needs_reply', 'mine', 'all', 'resolved'] as const;
export type InboxView = (typeof INBOX_VIEWS)[number];

export const MAX_SAVED_REPLIES = 200;

const channelParams = z.object({ id: channelId });

export const agentSchema = userSchema.pick({ id: true, displayName: true });
export type Agent = z.infer<typeof agentSchema>;

export const inboxEntrySchema = z
    .object({
        id: recordId,
        customer: userSchema.pick({ id: true, displayName: true, companyName: true, phone: true, contactEmail: true }),
        assignee: agentSchema.nullable(),
        lastSeq: z.int(),
        lastMessageAt: timestamp,
        unreadCount: z.int(),
        waitingSince: timestamp.nullable().describe('The oldest message that no agent has answered'),
        resolvedAt: timestamp.nullable(),
        preview: z
            .object({ text: z.string(), fromTeam: z.boolean() })
            .describe('The last message, or in a search the last that matches')
    })
    .meta({ id: 'InboxEntry' });
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const listInbox = defineEndpoint({
    method: 'get',
    path: '/chat/channels',
    summary: 'Conversations: the longest wait first in needs_reply, else the latest first',
    access: 'agent',
    query: z.object({
        view: z.enum(INBOX_VIEWS).default('all'),
        q: text(100).optional().describe("Part of a customer's details, a message or a shared part's number"),
        page: z
            .string()
            .regex(/^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Give a nextPage value')
            .optional()
    }),
    response: collectionOf(inboxEntrySchema)
});
export type InboxQuery = z.output<typeof listInbox.query>;

export const getInboxCounts = defineEndpoint({
    method: 'get',
    path: '/chat/counts',
    summary: 'How many conversations need a reply, and how many open ones the caller holds',
    access: 'agent',
    response: z.object({ needsReply: z.int(), mine: z.int() })
});
export type InboxCounts = z.infer<typeof getInboxCounts.response>;

export const getInboxEntry = defineEndpoint({
    method: 'get',
    path: '/chat/channels/:id',
    summary: "One conversation, with its customer's details",
    access: 'agent',
    params: channelParams,
    response: inboxEntrySchema
});

export const changeInboxEntry = defineEndpoint({
    method: 'patch',
    path: '/chat/channels/:id',
    summary: 'Claim, hand over, release, resolve or reopen a conversation',
    access: 'agent',
    params: channelParams,
    body: z
        .object({
            assigneeId: recordId.nullable(),
            resolved: z.boolean(),
            ifAssigneeId: recordId.toLowerCase().nullable().describe('409 if someone else holds it by now'),
            ifLastSeq: seq.describe('409 if a later message has come')
        })
        .partial()
        .refine((change) => 'assigneeId' in change || 'resolved' in change, 'Give assigneeId or resolved'),
    response: inboxEntrySchema
});
export type InboxChange = z.infer<typeof changeInboxEntry.body>;

export const listAgents = defineEndpoint({
    method: 'get',
    path: '/chat/agents',
    summary: 'Whom a conversation can be handed to',
    access: 'agent',
    response: collectionOf(agentSchema)
});

export const noteSchema = z
    .object({
        id: recordId,
        afterSeq: z.int().describe('The message that it follows; a note takes no seq of its own'),
        authorName: z.string(),
        text: z.string(),
        createdAt: timestamp
    })
    .meta({ id: 'ChatNote' });
export type Note = z.infer<typeof noteSchema>;

export const listNotes = defineEndpoint({
    method: 'get',
    path: '/chat/channels/:id/notes',
    summary: "The team's private notes on a conversation, oldest first",
    access: 'agent',
    params: channelParams,
    response: collectionOf(noteSchema)
});

export const addNote = defineEndpoint({
    method: 'post',
    path: '/chat/channels/:id/notes',
    summary: 'Add a note that the customer never sees',
    access: 'agent',
    params: channelParams,
    body: z.object({ id: recordId.optional(), text: text(MAX_MESSAGE_LENGTH).min(1, 'Write a note') }),
    response: noteSchema,
    status: 201
});
export type NewNote = z.infer<typeof addNote.body>;

const savedReplyFields = z.object({
    title: text(60).min(1, 'Give it a title'),
    text: text(MAX_MESSAGE_LENGTH).min(1, 'Write the reply')
});
export type NewSavedReply = z.infer<typeof savedReplyFields>;

export const savedReplySchema = savedReplyFields.extend({ id: recordId }).meta({ id: 'SavedReply' });
export type SavedReply = z.infer<typeof savedReplySchema>;

export const listSavedReplies = defineEndpoint({
    method: 'get',
    path: '/chat/saved-replies',
    summary: 'The replies that the whole team shares',
    access: 'agent',
    response: collectionOf(savedReplySchema)
});

export const addSavedReply = defineEndpoint({
    method: 'post',
    path: '/chat/saved-replies',
    summary: 'Save a reply',
    access: 'agent',
    body: savedReplyFields,
    response: savedReplySchema,
    status: 201
});

export const deleteSavedReply = defineEndpoint({
    method: 'delete',
    path: '/chat/saved-replies/:id',
    summary: 'Delete a saved reply',
    access: 'agent',
    params: recordIdParams
});
