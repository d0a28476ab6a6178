import { z } from 'zod';

import { userSchema } from './accounts.contract';
import { channelId, MAX_MESSAGE_LENGTH, seq } from './chat.contract';
import { collectionOf, recordId, recordIdParams, text, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';

export const INBOX_VIEWS = ['needs_reply', 'mine', 'all', 'snoozed', 'resolved'] as const;
export type InboxView = (typeof INBOX_VIEWS)[number];

export const MAX_SAVED_REPLIES = 200;
export const MAX_LABELS = 10;
export const MAX_LABEL_LENGTH = 30;

export const labelField = text(MAX_LABEL_LENGTH).min(1, 'Enter a label');

const channelParams = z.object({ id: channelId });

export const agentSchema = userSchema.pick({ id: true, displayName: true });
export type Agent = z.infer<typeof agentSchema>;

const teamMemberSchema = agentSchema.extend({ isAway: z.boolean() });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const inboxEntrySchema = z
    .object({
        id: recordId,
        customer: userSchema.pick({
            id: true,
            displayName: true,
            companyName: true,
            phone: true,
            email: true,
            contactEmail: true
        }),
        assignee: agentSchema.nullable(),
        lastSeq: z.int(),
        lastMessageAt: timestamp,
        unreadCount: z.int(),
        waitingSince: timestamp.nullable().describe('The oldest message that no agent has answered'),
        isFollowUp: z.boolean().describe('It waits because its snooze ran out, with every message answered'),
        resolvedAt: timestamp.nullable(),
        snoozedAt: timestamp.nullable(),
        snoozedUntil: timestamp.nullable().describe("Null for a snooze that only the customer's next message ends"),
        labels: z.array(z.string()),
        preview: z
            .object({ text: z.string(), fromTeam: z.boolean(), isNote: z.boolean().optional() })
            .describe('The last message, or in a search the message or note that matches best')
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
        q: text(100)
            .optional()
            .describe("Words, in any order, from a customer's details, messages, cards, notes or labels"),
        holder: z
            .union([recordId, z.literal('nobody')])
            .optional()
            .describe("An agent's id, or `nobody`"),
        label: labelField.optional(),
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

export const startConversation = defineEndpoint({
    method: 'put',
    path: '/chat/channels/:id',
    summary:
        'Open a conversation with a customer, whether or not they have written. The inbox lists it once it has a message',
    access: 'agent',
    params: channelParams,
    response: inboxEntrySchema
});

export const changeInboxEntry = defineEndpoint({
    method: 'patch',
    path: '/chat/channels/:id',
    summary: 'Claim, hand over, release, snooze, label, resolve or reopen a conversation',
    access: 'agent',
    params: channelParams,
    body: z
        .object({
            assigneeId: recordId.nullable(),
            resolved: z.boolean(),
            snoozeUntil: z
                .union([timestamp, z.literal('next_message')])
                .nullable()
                .describe("The customer's next message ends any snooze. Null ends it now"),
            addLabel: labelField,
            removeLabel: labelField,
            ifAssigneeId: recordId.toLowerCase().nullable().describe('409 if someone else holds it by now'),
            ifLastSeq: seq.describe('409 if a later message has come')
        })
        .partial()
        .refine(({ ifAssigneeId, ifLastSeq, ...change }) => Object.keys(change).length > 0, 'Give something to change'),
    response: inboxEntrySchema
});
export type InboxChange = z.infer<typeof changeInboxEntry.body>;

export const listAgents = defineEndpoint({
    method: 'get',
    path: '/chat/agents',
    summary: 'The team, and who is away',
    access: 'agent',
    response: collectionOf(teamMemberSchema)
});

export const setPresence = defineEndpoint({
    method: 'put',
    path: '/chat/presence',
    summary: "Go away, which returns the caller's conversations to the team, or come back",
    access: 'agent',
    body: z.object({ isAway: z.boolean() })
});

export const listLabels = defineEndpoint({
    method: 'get',
    path: '/chat/labels',
    summary: 'The labels that are in use',
    access: 'agent',
    response: collectionOf(z.string())
});

const inboxNoticeSchema = z.object({ channelId: recordId, text: z.string(), createdAt: timestamp });
export type InboxNotice = z.infer<typeof inboxNoticeSchema>;

export const listInboxNotices = defineEndpoint({
    method: 'get',
    path: '/chat/notices',
    summary: 'The conversations that colleagues have handed to the caller or taken from them, newest first',
    access: 'agent',
    response: collectionOf(inboxNoticeSchema)
});

export const dismissInboxNotice = defineEndpoint({
    method: 'delete',
    path: '/chat/notices/:id',
    summary: "Dismiss the caller's notice about a conversation",
    access: 'agent',
    params: channelParams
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
