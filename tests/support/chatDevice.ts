import { randomUUID } from 'node:crypto';

import type { Session } from '../../contract/accounts.contract';
import { listMessages } from '../../contract/chat.contract';
import { sendRequest } from '../../mobile/src/services/apiClient';
import { ChatClient } from '../../mobile/src/services/chat/chatClient';
import { messageWriteKind, type OutgoingMessage } from '../../mobile/src/services/chat/messageWrite';
import { type Transcript, unreadBy } from '../../mobile/src/services/chat/transcript';
import { WriteQueue } from '../../mobile/src/services/writes/writeQueue';
import { memoryStorage } from './memoryStorage';

export interface ChatDeviceOptions {
    /** The conversations that an agent has open. */
    watching?: string[];
    uploadPhoto?(photo: string): Promise<string>;
    acknowledgementTimeoutMs?: number;
}

/** A phone in Node: the app's own write queue and chat client, over storage that outlives a restart. */
export class ChatDevice {
    chat!: ChatClient;
    queue!: WriteQueue<{ chat: ChatClient }>;
    isSignedOut = false;
    private readonly storage = memoryStorage();
    private readonly transcripts = new Map<string, Transcript>();
    private readonly kind;

    constructor(
        /** Read at each start, so that a restart can move the device to another node. */
        public url: string,
        readonly session: Session,
        private readonly options: ChatDeviceOptions = {}
    ) {
        this.kind = messageWriteKind<string, { chat: ChatClient }>({
            chatOf: ({ chat }) => chat,
            uploadPhoto: options.uploadPhoto ?? (() => Promise.reject(new Error('This device has no camera'))),
            discardPhoto: async () => undefined
        });
        this.start();
    }

    start() {
        const { url, session, storage, transcripts } = this;
        const { token, user } = session;
        const chat = new ChatClient({
            url,
            token,
            user,
            acknowledgementTimeoutMs: this.options.acknowledgementTimeoutMs,
            socketOptions: { reconnectionDelay: 50, reconnectionDelayMax: 500 },
            fetchMessages: (query) => sendRequest(url, listMessages, { query }, { token }),
            transcripts: { read: (id) => transcripts.get(id), write: (id, kept) => void transcripts.set(id, kept) },
            onRejoined: () => this.queue.resume(),
            onSignedOut: () => void (this.isSignedOut = true)
        });
        this.chat = chat;
        this.queue = new WriteQueue({
            accountId: user.id,
            storage,
            kinds: [this.kind],
            context: { chat },
            newId: randomUUID
        });
        void this.queue.load();
        this.options.watching?.forEach((channelId) => chat.watch(channelId));
    }

    /** As when the app is killed: only storage is left. */
    stop() {
        this.queue.stop();
        this.chat.close();
    }

    restart() {
        this.stop();
        this.start();
    }

    /** Gives the message's id once it is queued. */
    write(message: Partial<OutgoingMessage<string>>) {
        return this.queue.enqueue(this.kind, { channelId: this.session.user.id, text: '', ...message });
    }

    get unsent() {
        return this.queue.store.getState().writes;
    }

    state(channelId = this.session.user.id) {
        return this.chat.conversation(channelId).store.getState();
    }

    texts(channelId?: string) {
        return this.state(channelId).messages.map(({ text }) => text);
    }

    unread(channelId?: string) {
        return unreadBy(this.chat.side, this.state(channelId)).length;
    }

    /** Scrolls up to the first message, and gives them all. */
    async wholeHistory(channelId = this.session.user.id) {
        while (this.state(channelId).messages[0]?.seq > 1) await this.chat.conversation(channelId).loadOlder();
        return this.state(channelId).messages;
    }
}
