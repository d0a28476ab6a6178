import uniqBy from 'lodash/uniqBy';
import { createStore } from 'zustand/vanilla';

import { type QueuedWrite, refusalIn, type SendTools, type StoredWrite, type WriteKind } from './write';
import { type KeyValueStorage, WriteJournal } from './writeJournal';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

// So that a long spell offline does not end with every lane sharing one weak signal.
const MAX_LANES_AT_ONCE = 6;

export interface WriteQueueOptions<Context> {
    accountId: string;
    storage: KeyValueStorage;
    kinds: WriteKind<unknown, Context>[];
    context: Context;
    newId(): string;
}

/** One account's writes, kept until the server has them. A slow or refused write holds up only its own lane. */
export class WriteQueue<Context> {
    readonly store = createStore<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));
    private readonly journal: WriteJournal;
    private readonly stopping = new AbortController();
    private readonly attempts = new Map<string, { writeId: string; progress?: number }>();
    private readonly pauses = new Map<string, ReturnType<typeof setTimeout>>();
    private readonly failures = new Map<string, number>();

    constructor(private readonly options: WriteQueueOptions<Context>) {
        this.journal = new WriteJournal(options.storage, options.accountId, () => this.advance());
    }

    /** Reads storage and starts sending. Call it first, and again when another tab has changed storage. */
    load(): Promise<void> {
        return this.journal.load();
    }

    /** Resolves with the write's id once it is safe on the device, and rejects when it could not be stored. */
    async enqueue<Payload>(kind: WriteKind<Payload, Context>, payload: Payload): Promise<string> {
        const id = this.options.newId();
        await this.journal.append({ id, kind: kind.name, lane: kind.laneOf(payload), payload });
        return id;
    }

    /** Tries every waiting lane now, for when the connection is back. */
    resume(): void {
        this.endPauses();
        this.advance();
    }

    retry(id: string): Promise<void> {
        this.endPauses();
        return this.journal.amend(id, { refusal: undefined });
    }

    /** A write that is being sent cannot be called back. */
    async discard(id: string): Promise<void> {
        const write = this.store.getState().writes.find((each) => each.id === id);
        if (write && write.state !== 'sending') await this.forget(write);
    }

    /** Sends nothing more. The writes stay in storage for this account's next sign-in. */
    stop(): void {
        this.stopping.abort();
        this.endPauses();
    }

    /** Stops, and removes this account's writes from the device. */
    async erase(): Promise<void> {
        this.stop();
        await this.journal.load();
        await Promise.all(this.journal.writes.map((write) => this.forget(write)));
    }

    private endPauses(): void {
        this.pauses.forEach((timer) => clearTimeout(timer));
        this.pauses.clear();
        this.failures.clear();
    }

    private kindOf(write: StoredWrite): WriteKind<unknown, Context> | undefined {
        return this.options.kinds.find((kind) => kind.name === write.kind);
    }

    private async forget(write: StoredWrite): Promise<void> {
        await this.journal.remove(write.id);
        await this.kindOf(write)?.release?.(write.payload);
    }

    private advance(): void {
        for (const head of uniqBy(this.journal.writes, 'lane')) {
            if (this.stopping.signal.aborted || this.attempts.size >= MAX_LANES_AT_ONCE) break;
            const isHeld = head.refusal || this.attempts.has(head.lane) || this.pauses.has(head.lane);
            // A kind that this version does not know was queued by a newer tab, which will send it.
            const kind = this.kindOf(head);
            if (kind && !isHeld) void this.attempt(head, kind);
        }
        this.publish();
    }

    private async attempt(write: StoredWrite, kind: WriteKind<unknown, Context>): Promise<void> {
        const attempt: { writeId: string; progress?: number } = { writeId: write.id };
        this.attempts.set(write.lane, attempt);
        const tools: SendTools<unknown> = {
            signal: this.stopping.signal,
            checkpoint: (payload) => this.journal.amend(write.id, { payload }),
            reportProgress: (fraction) => {
                attempt.progress = fraction;
                this.publish();
            }
        };
        await this.sendAndSettle(write, kind, tools).then(
            () => this.failures.delete(write.lane),
            () => this.pause(write.lane)
        );
        this.attempts.delete(write.lane);
        this.advance();
    }

    private async sendAndSettle(
        write: StoredWrite,
        kind: WriteKind<unknown, Context>,
        tools: SendTools<unknown>
    ): Promise<void> {
        try {
            await kind.send(write, { ...this.options.context, ...tools });
        } catch (error) {
            const refusal = refusalIn(error);
            if (!refusal) throw error;
            return this.journal.amend(write.id, { refusal });
        }
        await this.forget(write);
    }

    private pause(lane: string): void {
        if (this.stopping.signal.aborted) return;
        const failures = this.failures.get(lane) ?? 0;
        this.failures.set(lane, failures + 1);
        // The jitter spreads out the phones that lost the server together.
        const delay = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
        const timer = setTimeout(() => {
            this.pauses.delete(lane);
            this.advance();
        }, delay);
        this.pauses.set(lane, timer);
    }

    private publish(): void {
        const writes = this.journal.writes.map((write): QueuedWrite => {
            const attempt = this.attempts.get(write.lane);
            if (write.refusal) return { ...write, state: 'refused' };
            if (attempt?.writeId === write.id) return { ...write, state: 'sending', progress: attempt.progress };
            return { ...write, state: 'waiting' };
        });
        this.store.setState({ writes });
    }
}
