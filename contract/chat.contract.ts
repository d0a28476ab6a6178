import { z } from 'zod';

import { catalogueId, collectionOf, type Problem, recordId, text, timestamp } from './common.contract';
import { defineEndpoint } from './endpoint';
import { MAX_SERIAL_LENGTH } from './machines.contract';
import { namedRefSchema, partSummarySchema } from './parts.contract';
import { uploadUrl } from './uploads.contract';

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGES_PER_PAGE = 50;

/** A customer has one conversation, which takes their account's id. Lower case, since it also names a socket room. */
export const channelId = recordId.toLowerCase();
export const seq = z.int32().min(0);

export type Side = 'customer' | 'team';

export const modelCardSchema = z.object({ id: catalogueId, name: z.string(), manufacturer: namedRefSchema });
export type ModelCard = z.infer<typeof modelCardSchema>;

export const manualCardSchema = z.object({ id: catalogueId, title: z.string(), manufacturer: namedRefSchema });
export type ManualCard = z.infer<typeof manualCardSchema>;

export const messageSchema = z
    .object({
        id: recordId,
        channelId: recordId,
        seq: z.int().describe('Counts from 1 within the conversation, without gaps'),
        senderId: recordId,
        senderName: z.string(),
        text: z.string(),
        imageUrl: z.string().nullable(),
        partId: catalogueId.nullable(),
        part: partSummarySchema.nullable(),
        modelId: catalogueId.nullable(),
        model: modelCardSchema.nullable(),
        serial: z.string().nullable().describe("Of the customer's own machine of that model"),
        manualId: catalogueId.nullable(),
        manual: manualCardSchema.nullable(),
        page: z.int().nullable().describe('Of the manual'),
        manualSha256: z.string().nullable().describe('The revision of the manual that the page is in'),
        createdAt: timestamp,
        readAt: timestamp.nullable()
    })
    .meta({ id: 'ChatMessage' });
export type Message = z.infer<typeof messageSchema>;

export function sideOf(message: Pick<Message, 'senderId' | 'channelId'>): Side {
    return message.senderId === message.channelId ? 'customer' : 'team';
}

export const channelSchema = z
    .object({
        id: recordId,
        customerId: recordId,
        lastSeq: z.int(),
        lastMessageAt: timestamp.nullable(),
        unreadCount: z.int().describe("For the caller's side"),
        readSeq: z.object({ customer: z.int(), team: z.int() }).describe('How far each side has read')
    })
    .meta({ id: 'ChatChannel' });
export type Channel = z.infer<typeof channelSchema>;

export const sendEventSchema = z
    .object({
        id: recordId,
        channelId: channelId.nullish(),
        text: text(MAX_MESSAGE_LENGTH).default(''),
        imageUrl: uploadUrl.nullish(),
        partId: catalogueId.nullish(),
        modelId: catalogueId.nullish(),
        serial: text(MAX_SERIAL_LENGTH).nullish(),
        manualId: catalogueId.nullish(),
        manualSha256: z.hash('sha256').nullish(),
        page: z.int32().min(1).nullish(),
        // The last message that an agent had seen. Their reply answers none after it; without this, it answers all.
        seenSeq: seq.nullish()
    })
    .refine((event) => event.text || event.imageUrl || event.partId || event.modelId || event.manualId, {
        path: ['text'],
        message: 'Write a message or attach something'
    })
    .refine((event) => !event.page || event.manualId, { path: ['page'], message: 'A page needs a manualId' });
export type SendEvent = z.output<typeof sendEventSchema>;

export const readEventSchema = z.object({ channelId: channelId.nullish(), seq });
export const typingEventSchema = z.object({ channelId: channelId.nullish() });

/** One side has read up to `seq`. */
export interface ReadStatus {
    channelId: string;
    seq: number;
    reader: Side;
    readAt: string;
}

export interface Typist {
    channelId: string;
    userId: string;
    name: string;
}

/** An acknowledgement's error is the HTTP one, with the status that HTTP would give. */
export interface EventProblem extends Problem {
    status: number;
}
export type Acknowledgement<Result> = Result | { error: EventProblem };
type Acknowledge<Result> = (answer: Acknowledgement<Result>) => void;

export interface ClientEvents {
    'message:send'(event: z.input<typeof sendEventSchema>, acknowledge: Acknowledge<{ message: Message }>): void;
    'message:read'(event: z.input<typeof readEventSchema>, acknowledge: Acknowledge<object>): void;
    typing(event: z.input<typeof typingEventSchema>): void;
}

export interface ServerEvents {
    'message:new'(message: Message): void;
    'message:status'(status: ReadStatus): void;
    typing(typist: Typist): void;
    /** Events may have been missed while the socket stayed open. */
    'chat:stale'(): void;
    /** Answers a refused event that asked for no acknowledgement. */
    'chat:error'(error: EventProblem): void;
    /** Another of the account's devices has changed a list. */
    'lists:changed'(): void;
    /** For agents only: a customer has deleted their account. */
    'account:deleted'(deletion: { accountId: string }): void;
    /** For agents only: a conversation's holder, state or notes changed. */
    'inbox:changed'(change: { channelId: string }): void;
}

const seqParameter = z.coerce.number().pipe(seq);

export const listMessages = defineEndpoint({
    method: 'get',
    path: '/chat/messages',
    summary: 'Messages in seq order: the first that follow `after`, or else the last that precede `before`',
    access: 'account',
    query: z.object({
        channelId: channelId.optional().describe('For agents'),
        after: seqParameter.optional(),
        before: seqParameter.optional(),
        page: seqParameter.optional().describe('Carries on in the same direction')
    }),
    response: collectionOf(messageSchema).extend({ channel: channelSchema })
});
export type MessageQuery = z.output<typeof listMessages.query>;
export type MessagePage = z.infer<typeof listMessages.response>;

export const getChatHours = defineEndpoint({
    method: 'get',
    path: '/chat/hours',
    summary: "The team's next spells at the desk, starting with the current one if it is open",
    access: 'public',
    response: z.object({
        timeZone: z.string(),
        openings: z.array(z.object({ opensAt: timestamp, closesAt: timestamp }))
    })
});
export type ChatHours = z.infer<typeof getChatHours.response>;
