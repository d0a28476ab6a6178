import type { User } from '@contract/accounts.contract';
import type { Message, MessagePage, MessageQuery, SendEvent, Side, Typist } from '@contract/chat.contract';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';

import { ChatLink, type ChatLinkOptions } from './chatLink';
import { Conversation } from './conversation';
import { type Transcript, transcriptToKeep } from './transcript';

const CATCH_UP_RETRY_MS = 3_000;
const TYPING_REPORTED_EVERY_MS = 2_500;
const TYPING_SHOWN_FOR_MS = 5_000;

export interface ChatClientOptions extends ChatLinkOptions {
    user: Pick<User, 'id' | 'role'>;
    fetchMessages(query: MessageQuery): Promise<MessagePage>;
    transcripts: {
        read(channelId: string): Transcript | undefined;
        write(channelId: string, transcript: Transcript): void;
    };
    /** The socket is open again, or the server says that events were missed. */
    onRejoined(): void;
}

export interface ChatStatus {
    isConnected: boolean;
    typists: Typist[];
}

/** One account's chat: the socket, and the conversations that it keeps up to date. */
export class ChatClient {
    readonly link: ChatLink;
    readonly side: Side;
    readonly store = createStore<ChatStatus>(() => ({ isConnected: false, typists: [] }));
    private readonly conversations = new Map<string, Conversation>();
    private readonly watchers = new Set<{ channelId: string }>();
    private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
    private isClosed = false;

    constructor(private readonly options: ChatClientOptions) {
        this.side = options.user.role === 'agent' ? 'team' : 'customer';
        this.link = new ChatLink(options);
        this.link.socket
            .on('connect', () => {
                this.store.setState({ isConnected: true });
                this.rejoin();
            })
            .on('disconnect', () => this.store.setState({ isConnected: false, typists: [] }))
            .on('chat:stale', () => this.rejoin())
            .on('message:new', (message) => this.receive(message))
            .on('message:status', (status) => this.conversations.get(status.channelId)?.noteRead(status))
            .on('typing', (typist) => this.showTypist(typist));
        // A customer's badge follows their conversation whatever is on screen.
        if (this.side === 'customer') this.watchers.add({ channelId: options.user.id });
    }

    conversation(channelId: string): Conversation {
        const known = this.conversations.get(channelId);
        if (known) return known;
        const { transcripts, fetchMessages } = this.options;
        const conversation = new Conversation({
            side: this.side,
            stored: transcripts.read(channelId),
            fetchMessages: (range) => fetchMessages({ channelId, ...range }),
            reportRead: (seq) => void this.link.reportRead(channelId, seq).catch(() => this.catchUpLater(channelId))
        });
        conversation.store.subscribe((state, previous) => {
            const hasChanged = state.messages !== previous.messages || state.readSeq !== previous.readSeq;
            if (hasChanged && !this.isClosed && state.source !== 'gone')
                transcripts.write(channelId, transcriptToKeep(state));
        });
        this.conversations.set(channelId, conversation);
        return conversation;
    }

    /** Keeps a conversation caught up until the given function is called. */
    watch(channelId: string): () => void {
        const watcher = { channelId };
        this.watchers.add(watcher);
        this.catchUp(channelId);
        return () => void this.watchers.delete(watcher);
    }

    /** For when the app comes to the foreground, or the signal comes back. */
    wake(): void {
        this.link.connectNow();
        this.catchUpAll();
    }

    /** Resolves once the message is stored on the server and has its place in the conversation here. */
    async send(event: SendEvent): Promise<void> {
        const message = await this.link.send(event);
        this.clearTimer(`typed ${message.channelId}`);
        const conversation = this.conversation(message.channelId);
        if (!conversation.place(message)) await conversation.catchUp();
    }

    reportTyping(channelId: string): void {
        if (!this.link.socket.connected || this.timers.has(`typed ${channelId}`)) return;
        this.setTimer(`typed ${channelId}`, TYPING_REPORTED_EVERY_MS, noop);
        this.link.socket.emit('typing', { channelId });
    }

    close(): void {
        this.isClosed = true;
        this.timers.forEach((timer) => clearTimeout(timer));
        this.link.close();
    }

    private rejoin(): void {
        this.catchUpAll();
        this.options.onRejoined();
    }

    private receive(message: Message): void {
        const { channelId, senderId } = message;
        this.hideTypist({ channelId, userId: senderId });
        const isWatched = [...this.watchers].some((watcher) => watcher.channelId === channelId);
        if (isWatched && !this.conversation(channelId).place(message)) this.catchUp(channelId);
    }

    private catchUpAll(): void {
        this.watchers.forEach(({ channelId }) => this.catchUp(channelId));
    }

    private catchUp(channelId: string): void {
        const conversation = this.conversation(channelId);
        conversation.catchUp().catch(() => {
            if (conversation.store.getState().source !== 'gone') this.catchUpLater(channelId);
        });
    }

    // Without a socket there is no need, since the next one starts with a catch-up.
    private catchUpLater(channelId: string): void {
        if (!this.link.socket.connected) return;
        this.setTimer(`catch up ${channelId}`, CATCH_UP_RETRY_MS, () => this.catchUp(channelId));
    }

    private showTypist(typist: Typist): void {
        if (typist.userId === this.options.user.id) return;
        const { typists } = this.store.getState();
        if (!typists.some((other) => isSameTypist(other, typist)))
            this.store.setState({ typists: [...typists, typist] });
        this.setTimer(`typing ${typist.channelId} ${typist.userId}`, TYPING_SHOWN_FOR_MS, () =>
            this.hideTypist(typist)
        );
    }

    private hideTypist(typist: Omit<Typist, 'name'>): void {
        const { typists } = this.store.getState();
        const others = typists.filter((other) => !isSameTypist(other, typist));
        if (others.length < typists.length) this.store.setState({ typists: others });
    }

    private setTimer(name: string, delayMs: number, work: () => void): void {
        this.clearTimer(name);
        if (this.isClosed) return;
        const timer = setTimeout(() => {
            this.timers.delete(name);
            work();
        }, delayMs);
        this.timers.set(name, timer);
    }

    private clearTimer(name: string): void {
        clearTimeout(this.timers.get(name));
        this.timers.delete(name);
    }
}

function isSameTypist(one: Omit<Typist, 'name'>, other: Omit<Typist, 'name'>): boolean {
    return one.channelId === other.channelId && one.userId === other.userId;
}
