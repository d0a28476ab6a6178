import { endedSessions } from '../../services/chat/liveSessions.service';
import { findMessage } from '../../services/chat/messages.service';
import type { ServerContext } from '../route';
import { AGENTS_ROOM, audienceOf, type ChatServer, type ChatSocket, sessionRoom } from './rooms';

/** A check that cannot be made drops the connections: they come back by themselves, through the handshake. */
export async function closeIfEnded({ database, io }: ServerContext, sockets: ChatSocket[]): Promise<void> {
    try {
        const ended = await endedSessions(
            database.system,
            sockets.map((socket) => socket.data.sessionId)
        );
        for (const id of ended) io.local.in(sessionRoom(id)).disconnectSockets(true);
    } catch {
        for (const socket of sockets) socket.conn.close();
    }
}

/** Passes what the database announces, from any node or command, to this node's sockets. */
export async function relayAnnouncements(context: ServerContext, nodeId: string): Promise<void> {
    const { database, logger } = context;
    const io: ChatServer = context.io;

    async function relayMessage(id: string): Promise<void> {
        const message = await findMessage(database.system, id);
        if (message) io.local.to(audienceOf(message.channelId)).emit('message:new', message);
    }

    await database.listen('session_ended', (sessionId) => {
        if (sessionId === null) void closeIfEnded(context, [...io.sockets.sockets.values()]);
        else io.local.in(sessionRoom(sessionId)).disconnectSockets(true);
    });

    await database.listen('chat_message', (payload) => {
        if (payload === null) return void io.local.emit('chat:stale');
        const [origin, id = ''] = payload.split(' ');
        if (origin === nodeId || io.sockets.sockets.size === 0) return;
        relayMessage(id).catch((err: unknown) => {
            logger.warn({ err }, 'A message from another node could not be read');
            io.local.emit('chat:stale');
        });
    });

    await database.listen('account_deleted', (accountId) => {
        if (accountId !== null) io.local.to(AGENTS_ROOM).emit('account:deleted', { accountId });
    });

    await database.listen('inbox_changed', (channelId) => {
        if (channelId === null) io.local.to(AGENTS_ROOM).emit('chat:stale');
        else io.local.to(AGENTS_ROOM).emit('inbox:changed', { channelId });
    });
}
