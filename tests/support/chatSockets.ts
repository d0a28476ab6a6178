import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

/** A bare Socket.IO client, as an outside program would write it. It rejects when the handshake is refused. */
export async function connectChat(url: string, token?: unknown) {
    const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
    const events: { name: string; payload: any }[] = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise<void>((resolve, reject) => {
        socket.once('connect', resolve).once('connect_error', (error) => {
            socket.close();
            reject(error);
        });
    });
    return {
        socket,
        /** Gives the acknowledgement. */
        send: (event: object) => socket.emitWithAck('message:send', { id: randomUUID(), ...event }),
        read: (event: object) => socket.emitWithAck('message:read', event),
        /** The payloads received so far under one name. */
        heard: (name: string) => events.filter((event) => event.name === name).map(({ payload }) => payload),
        events,
        close: () => void socket.close()
    };
}

export type ChatConnection = Awaited<ReturnType<typeof connectChat>>;
