import { randomUUID } from 'node:crypto';

import type { Session } from '../../contract/accounts.contract';
import { listMessages } from '../../contract/chat.contract';
import type { Endpoint, InputOf } from '../../contract/endpoint';
import { type SendOptions, sendRequest } from '../../mobile/src/services/apiClient';
import { ChatClient } from '../../mobile/src/services/chat/chatClient';
import { messageWrite, type OutgoingMessage } from '../../mobile/src/services/chat/messageWrite';
import { type Transcript, unreadBy } from '../../mobile/src/services/chat/transcript';
import type { WriteContext } from '../../mobile/src/services/writes/writeContext';
import { WRITE_KINDS } from '../../mobile/src/services/writes/writeKinds';
import { WriteQueue } from '../../mobile/src/services/writes/writeQueue';
import { PACKAGE_ROOT } from '../../src/config/paths';
import { memoryStorage } from './memoryStorage';

// The app's own copy, which is installed in its workspace.
const { QueryClient } = jest.requireActual(
    require.resolve('@tanstack/react-query', { paths: [`${PACKAGE_ROOT}/mobile`] })
);

export interface ChatDeviceOptions {
    /** The conversations that an agent has open. */
    watching?: string[];
    uploadPhoto?: WriteContext['uploadPhoto'];
    acknowledgementTimeoutMs?: number;
}

/** A phone in Node: the app's own write queue and chat client, over storage that outlives a restart. */
export class ChatDevice {
    chat!: ChatClient;
    queue!: WriteQueue<WriteContext>;
    isSignedOut = false;
    /** What its user has been told. */
    readonly announcements: string[] = [];
    readonly queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    readonly storage = memoryStorage();
    private readonly transcripts = new Map<string, Transcript>();

    constructor(
        /** Read at each start, so that a restart can move the device to another node. */
        public url: string,
        readonly session: Session,
        private readonly options: ChatDeviceOptions = {}
    ) {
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
            kinds: WRITE_KINDS,
            contextFor: (signal): WriteContext => ({
                accountId: user.id,
                queryClient: this.queryClient,
                call: (endpoint, input, idempotencyKey) =>
                    this.transmit(() => this.call(endpoint, input, { idempotencyKey }), signal),
                sendMessage: (event) => this.transmit(() => this.chat.send(event), signal),
                uploadPhoto: this.options.uploadPhoto ?? (() => Promise.reject(new Error('This device has no camera'))),
                discardPhoto: async () => undefined,
                announce: (message) => this.announcements.push(message)
            }),
            newId: randomUUID
        });
        void this.queue.load();
        this.options.watching?.forEach((channelId) => chat.watch(channelId));
    }

    call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options: SendOptions = {}) {
        return sendRequest(this.url, endpoint, input, { ...options, token: this.session.token });
    }

    /** Every write passes through here, so that a subclass can be the network. */
    protected transmit<Answer>(deliver: () => Promise<Answer>, _signal: AbortSignal) {
        return deliver();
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
    write(message: Partial<OutgoingMessage>) {
        return this.queue.enqueue(messageWrite, { channelId: this.session.user.id, text: '', ...message });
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
