import { randomUUID } from 'node:crypto';

import type { Logger } from 'pino';

import {
    type EventProblem,
    readEventSchema,
    sendEventSchema,
    typingEventSchema
} from '../../../contract/chat.contract';
import { parseOrRefuse, Refusal } from '../../errors';
import { describeProblem } from '../../middleware/problems.middleware';
import { conversationOf, markRead, storeMessage } from '../../services/chat/messages.service';
import type { ServerContext } from '../route';
import { allowancePerMinute } from './allowance';
import { audienceOf, type ChatServer, type ChatSocket } from './rooms';

const MESSAGES_PER_MINUTE = 120;
const SIGNALS_PER_MINUTE = 600;

interface EventHandler {
    spend(accountId: string): void;
    handle(socket: ChatSocket, event: unknown): Promise<object>;
}

export function eventProblem(failure: unknown, logger: Logger): EventProblem {
    const { status, error } = describeProblem(failure, randomUUID(), logger);
    return { ...error, status };
}

function eventHandlers({ database, settings, ...context }: ServerContext, nodeId: string): Map<unknown, EventHandler> {
    const io: ChatServer = context.io;
    const allowance = (limit: number): EventHandler['spend'] =>
        allowancePerMinute(limit * settings.RATE_LIMIT_FACTOR, 'You are sending too quickly. Wait a minute.');

    async function send(socket: ChatSocket, event: unknown): Promise<object> {
        const draft = parseOrRefuse(sendEventSchema, event);
        const { message, isNew } = await storeMessage(database, socket.data, draft, nodeId);
        // The other nodes hear of it from the database.
        if (isNew) io.local.to(audienceOf(message.channelId)).emit('message:new', message);
        return { message };
    }

    async function read({ data: member }: ChatSocket, event: unknown): Promise<object> {
        const { seq, ...named } = parseOrRefuse(readEventSchema, event);
        const channelId = conversationOf(member, named.channelId);
        const status = await database.asCaller(member.id, (db) => markRead(db, member, channelId, seq));
        if (status) io.to(audienceOf(channelId)).emit('message:status', status);
        return {};
    }

    async function announceTyping(socket: ChatSocket, event: unknown): Promise<object> {
        const channelId = conversationOf(socket.data, parseOrRefuse(typingEventSchema, event).channelId);
        socket.to(audienceOf(channelId)).emit('typing', { channelId, userId: socket.data.id, name: socket.data.name });
        return {};
    }

    return new Map([
        ['message:send', { spend: allowance(MESSAGES_PER_MINUTE), handle: send }],
        ['message:read', { spend: allowance(SIGNALS_PER_MINUTE), handle: read }],
        ['typing', { spend: allowance(SIGNALS_PER_MINUTE), handle: announceTyping }]
    ]);
}

/** Gives the function that answers one socket's events, each with an acknowledgement or a clear error. */
export function answerEvents(context: ServerContext, nodeId: string): (socket: ChatSocket) => void {
    const handlers = eventHandlers(context, nodeId);

    return (socket) => {
        // One at a time, so that messages sent without waiting keep their order, and a flood holds one connection.
        let previous: Promise<unknown> = Promise.resolve();

        async function answer(name: unknown, event: unknown): Promise<object> {
            const handler = handlers.get(name);
            if (!handler) throw new Refusal(404, 'unknown_event', 'There is no such event.');
            handler.spend(socket.data.id);
            const turn = previous.then(() => handler.handle(socket, event));
            previous = turn.catch(() => undefined);
            return turn;
        }

        socket.onAny((name: unknown, ...args: unknown[]) => {
            const last = args.at(-1);
            const acknowledge = typeof last === 'function' ? last : undefined;
            answer(name, args[0]).then(
                (result) => acknowledge?.(result),
                (failure: unknown) => {
                    const error = eventProblem(failure, context.logger);
                    if (acknowledge) acknowledge({ error });
                    else socket.emit('chat:error', error);
                }
            );
        });
    };
}
