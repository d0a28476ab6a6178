import type { Acknowledgement, ClientEvents, Message, SendEvent, ServerEvents } from '@contract/chat.contract';
import get from 'lodash/get';
import { io, type ManagerOptions, type Socket } from 'socket.io-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REJOIN_DELAY_MS = 2_000;

export interface ChatLinkOptions {
    url: string;
    token: string;
    /** The server refused the token. */
    onSignedOut(): void;
    acknowledgementTimeoutMs?: number;
    socketOptions?: Partial<ManagerOptions>;
}

/** The app's one socket. It keeps trying for as long as the session lasts. */
export class ChatLink {
    readonly socket: Socket<ServerEvents, ClientEvents>;
    private rejoinTimer: ReturnType<typeof setTimeout> | undefined;
    private isClosed = false;

    constructor(private readonly options: ChatLinkOptions) {
        this.socket = io(options.url, {
            auth: { token: options.token },
            // Polling would need every request to reach the same node.
            transports: ['websocket'],
            forceNew: true,
            reconnectionDelayMax: 10_000,
            ...options.socketOptions
        });
        this.watchAttempt();
        // The event comes just before its attempt begins.
        this.socket.io.on('reconnect_attempt', () => queueMicrotask(() => this.watchAttempt()));
        this.socket.on('disconnect', () => this.rejoinIfAbandoned());
        this.socket.on('connect_error', (error) => {
            if (get(error, 'data.code') === 'signed_out') options.onSignedOut();
            else this.rejoinIfAbandoned();
        });
    }

    /** Skips what is left of the wait between attempts. */
    connectNow(): void {
        if (!this.socket.connected && !this.isClosed) this.connectAfresh();
    }

    async send(event: SendEvent): Promise<Message> {
        return (await this.ask<{ message: Message }>((socket) => socket.emitWithAck('message:send', event))).message;
    }

    async reportRead(channelId: string, seq: number): Promise<void> {
        await this.ask<object>((socket) => socket.emitWithAck('message:read', { channelId, seq }));
    }

    close(): void {
        this.isClosed = true;
        clearTimeout(this.rejoinTimer);
        this.socket.disconnect();
    }

    private async ask<Result extends object>(
        emit: (socket: ReturnType<ChatLink['socket']['timeout']>) => Promise<Acknowledgement<Result>>
    ): Promise<Result> {
        // Socket.IO would hold the event in memory and send it later, behind the write queue's back.
        if (!this.socket.connected) throw new Error('Not connected');
        const connection = this.socket.id;
        const timeoutMs = this.options.acknowledgementTimeoutMs ?? ACKNOWLEDGEMENT_TIMEOUT_MS;
        const answer = await emit(this.socket.timeout(timeoutMs)).catch((error: unknown) => {
            // A dead connection looks open for most of a minute. Silence is the first sign of one.
            if (this.socket.connected && this.socket.id === connection) this.connectAfresh();
            throw error;
        });
        if ('error' in answer) throw Object.assign(new Error(answer.error.message), { status: answer.error.status });
        return answer;
    }

    private connectAfresh(): void {
        this.socket.disconnect().connect();
        this.watchAttempt();
    }

    // A proxy may accept the connection and then hang up. Socket.IO misses that, and would wait out its 20 s timeout.
    private watchAttempt(): void {
        const { engine } = this.socket.io;
        const onClose = (reason: string): void => {
            if (reason !== 'transport close') return;
            this.socket.disconnect();
            this.rejoinIfAbandoned();
        };
        engine.once('close', onClose).once('open', () => engine.off('close', onClose));
    }

    // Socket.IO gives up by itself when it is the server that refused or closed the connection.
    private rejoinIfAbandoned(): void {
        clearTimeout(this.rejoinTimer);
        if (this.socket.active || this.isClosed) return;
        this.rejoinTimer = setTimeout(() => this.connectNow(), REJOIN_DELAY_MS * (1 + Math.random()));
    }
}
