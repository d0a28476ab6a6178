import type { Message, MessagePage, MessageQuery, ReadStatus, Side } from '@contract/chat.contract';
import findLast from 'lodash/findLast';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { refusalIn } from '../writes/write';
import {
    EMPTY_TRANSCRIPT,
    firstSeqOf,
    joinMessages,
    lastSeqOf,
    MESSAGES_KEPT,
    type Transcript,
    unreadBy,
    withReadMark
} from './transcript';

export interface ConversationState extends Transcript {
    /** `stored`: only the device's copy so far. `gone`: the server no longer has it. */
    source: 'none' | 'stored' | 'server' | 'gone';
    /** The last attempt to catch up failed. */
    isBehind: boolean;
    /** Counts the catch-ups that succeeded. */
    catchUps: number;
    older: 'idle' | 'loading' | 'failed';
}

export interface ConversationPorts {
    side: Side;
    stored: Transcript | undefined;
    fetchMessages(range: Pick<MessageQuery, 'after' | 'before'>): Promise<MessagePage>;
    /** May be lost. It is reported again at the next catch-up. */
    reportRead(seq: number): void;
}

export function startingState(stored: Transcript | undefined): ConversationState {
    return {
        ...(stored ?? EMPTY_TRANSCRIPT),
        source: stored ? 'stored' : 'none',
        isBehind: false,
        catchUps: 0,
        older: 'idle'
    };
}

/** Keeps one conversation whole, although live events can be lost, repeated or out of order. */
export class Conversation {
    readonly store: StoreApi<ConversationState>;
    /** The last message shown on this device. The team's read mark cannot say so, since any colleague moves it. */
    seenSeq = 0;
    private running: Promise<void> = Promise.resolve();
    private queued: Promise<void> | undefined;

    constructor(private readonly ports: ConversationPorts) {
        this.store = createStore(() => startingState(ports.stored));
    }

    /** False when messages before this one are missing, so that only a catch-up can place it. */
    place(message: Message): boolean {
        const { messages, source } = this.store.getState();
        const next = lastSeqOf(messages) + 1;
        if (message.seq < next) return (messages[message.seq - firstSeqOf(messages)] ?? message).id === message.id;
        if (message.seq > next) return false;
        this.store.setState({ messages: [...messages, message], source: source === 'none' ? 'stored' : source });
        return true;
    }

    noteRead(status: Pick<ReadStatus, 'reader' | 'seq'>): void {
        this.store.setState(({ readSeq }) => ({ readSeq: withReadMark(readSeq, status) }));
    }

    /** Messages up to this one have been on screen. By default, all that are held. */
    markRead(through = lastSeqOf(this.store.getState().messages)): void {
        const { side, reportRead } = this.ports;
        this.seenSeq = Math.max(this.seenSeq, through);
        const lastUnread = findLast(unreadBy(side, this.store.getState()), ({ seq }) => seq <= through);
        if (!lastUnread) return;
        this.noteRead({ reader: side, seq: lastUnread.seq });
        reportRead(lastUnread.seq);
    }

    /** Resolves once the device holds all that the server had at the time of the call. Callers share fetches. */
    catchUp(): Promise<void> {
        return (this.queued ??= this.running.then(() => {
            this.queued = undefined;
            const round = this.fetchMissed();
            this.running = round.catch((error: unknown) => this.noteFailure(error));
            return round;
        }));
    }

    async loadOlder(): Promise<void> {
        const { messages, older } = this.store.getState();
        const before = firstSeqOf(messages);
        if (before === 1 || older === 'loading') return;
        this.store.setState({ older: 'loading' });
        try {
            const { items } = await this.ports.fetchMessages({ before });
            this.store.setState((state) => ({
                older: 'idle',
                messages: firstSeqOf(state.messages) === before ? [...items, ...state.messages] : state.messages
            }));
        } catch {
            this.store.setState({ older: 'failed' });
        }
    }

    /** For when the server no longer has the conversation. */
    erase(): void {
        this.store.setState({ ...EMPTY_TRANSCRIPT, source: 'gone', isBehind: false });
    }

    private noteFailure(error: unknown): void {
        if (refusalIn(error)?.status === 404) this.erase();
        else this.store.setState({ isBehind: true });
    }

    private async fetchMissed(): Promise<void> {
        const { side, fetchMessages, reportRead } = this.ports;
        const last = this.store.getState().messages.at(-1);
        // Starting at the last message held shows whether the server still has it.
        let page = await fetchMessages(last ? { after: last.seq - 1 } : {});
        if (last && page.items[0]?.id !== last.id) {
            // The server was restored from a backup, so the device's copy is of another history.
            this.store.setState(EMPTY_TRANSCRIPT);
            this.seenSeq = 0;
            return this.fetchMissed();
        }

        let run = page.items;
        while (lastSeqOf(run) < page.channel.lastSeq) {
            page = await fetchMessages({ after: lastSeqOf(run) });
            run = [...run, ...page.items];
        }
        const { readSeq, unreadCount } = page.channel;
        // Badges count the unread messages that are held, so a first load reaches back to them.
        const lacksUnread = (): boolean => unreadBy(side, { messages: run, readSeq }).length < unreadCount;
        while (!last && firstSeqOf(run) > 1 && run.length < MESSAGES_KEPT && lacksUnread()) {
            run = [...(await fetchMessages({ before: firstSeqOf(run) })).items, ...run];
        }

        this.store.setState((state) => ({
            messages: joinMessages(lastSeqOf(state.messages) + 1 < firstSeqOf(run) ? [] : state.messages, run),
            readSeq: {
                customer: Math.max(state.readSeq.customer, readSeq.customer),
                team: Math.max(state.readSeq.team, readSeq.team)
            },
            source: 'server',
            isBehind: false,
            catchUps: state.catchUps + 1,
            older: state.older === 'failed' ? 'idle' : state.older
        }));
        const readHere = this.store.getState().readSeq[side];
        if (readHere > readSeq[side]) reportRead(readHere);
    }
}
