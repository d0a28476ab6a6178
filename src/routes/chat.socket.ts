import { randomUUID } from 'node:crypto';

import { createAdapter } from '@socket.io/postgres-adapter';
import type { ServerOptions } from 'socket.io';

import { findUser } from '../services/accounts/accounts.service';
import { identifyCaller } from '../services/accounts/sessions.service';
import { findAdapterSecret } from '../services/chat/adapterSecret.service';
import { allowancePerMinute } from './chat/allowance';
import { closeIfEnded, relayAnnouncements } from './chat/announcements';
import { answerEvents, eventProblem } from './chat/events';
import { type ChatServer, type Member, roomsOf } from './chat/rooms';
import type { ServerContext } from './route';

const CONNECTIONS_PER_MINUTE = 60;

export const socketOptions: Partial<ServerOptions> = { serveClient: false, connectTimeout: 20_000 };

export async function serveChat(context: ServerContext): Promise<void> {
    const { database, logger, settings } = context;
    const io: ChatServer = context.io;
    const nodeId = randomUUID();
    const answer = answerEvents(context, nodeId);
    const spendConnection = allowancePerMinute(
        CONNECTIONS_PER_MINUTE * settings.RATE_LIMIT_FACTOR,
        'Too many connections. Wait a minute.'
    );

    async function admit(token: unknown): Promise<Member> {
        const caller = await identifyCaller(database.guest, token);
        spendConnection(caller.id);
        const { displayName } = await findUser(database.system, caller.id);
        return { ...caller, token: String(token), name: displayName };
    }

    // Typing and read marks cross nodes by the adapter. Messages are announced by their own transaction.
    if (database.pool) {
        const errorHandler = (err: Error): void => logger.warn({ err }, 'An event did not reach the other nodes');
        const channelPrefix = await findAdapterSecret(database.system);
        io.adapter(createAdapter(database.pool, { channelPrefix, errorHandler }));
    }
    await relayAnnouncements(context, nodeId);

    io.use((socket, next) => {
        admit(socket.handshake.auth.token).then(
            (member) => {
                socket.data = member;
                next();
            },
            (failure: unknown) => {
                const problem = eventProblem(failure, logger);
                next(Object.assign(new Error(problem.message), { data: problem }));
            }
        );
    });

    io.on('connection', (socket) => {
        void socket.join(roomsOf(socket.data));
        answer(socket);
        // The session may have ended during the handshake, when there was no room to close.
        void closeIfEnded(context, [socket]);
    });
}
