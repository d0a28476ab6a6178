import get from 'lodash/get';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { createStore } from 'zustand/vanilla';

import { ALREADY_APPLIED } from '@contract/common.contract';

import {
    type QueuedWrite,
    refusalIn,
    type SendTools,
    type StoredWrite,
    WITHDRAWAL,
    type Withdrawal,
    type WriteKind
} from './write';
import { type KeyValueStorage, WriteJournal } from './writeJournal';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

// So that a long spell offline does not end with every lane sharing one weak signal.
const MAX_LANES_AT_ONCE = 6;

export interface WriteQueueOptions<Context> {
    accountId: string;
    storage: KeyValueStorage;
    kinds: WriteKind<unknown, Context>[];
    /** What it gives must stop using the network once the signal is aborted. */
    contextFor(signal: AbortSignal): Context;
    newId(): string;
}

interface Attempt {
    writeId: string;
    progress?: number;
    abort(): void;
}

/**
 * One account's writes, kept until the server has them. A slow write holds up only its own lane, and a refused one
 * only the writes that depend on it.
 */
export class WriteQueue<Context> {
    readonly store = createStore<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));
    private readonly journal: WriteJournal;
    private isStopped = false;
    private readonly attempts = new Map<string, Attempt>();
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
        if (!this.options.kinds.includes(kind)) throw new Error(`${kind.name} is not among the write kinds`);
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

    /**
     * Discards these writes and any that they hold up. An attempt may be on its way, or may have arrived unanswered, so
     * each gives way to a withdrawal: the server then either refuses the write for good or says that it has it.
     */
    async discard(chosen: StoredWrite[]): Promise<void> {
        const held = this.unsent().filter(({ heldBy }) => chosen.some(({ id }) => id === heldBy));
        // The newest first, so that none starts to send when the one before it goes.
        for (const write of orderBy(uniqBy([...chosen, ...held], 'id'), 'queuedAt', 'desc')) {
            const { id, lane, queuedAt } = write;
            const payload: Withdrawal = { writeId: id, subject: this.kindOf(write)?.describe(write.payload) ?? '' };
            await this.journal.replace(id, { id: this.options.newId(), kind: WITHDRAWAL, lane, queuedAt, payload });
            if (this.attempts.get(lane)?.writeId === id) this.attempts.get(lane)?.abort();
            await this.release(write);
        }
        this.resume();
    }

    /** Sends nothing more. The writes stay in storage for this account's next sign-in. */
    stop(): void {
        this.isStopped = true;
        this.attempts.forEach((attempt) => attempt.abort());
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
        await this.release(write);
    }

    private async release(write: StoredWrite): Promise<void> {
        await this.kindOf(write)?.release?.(write.payload, this.options.contextFor(new AbortController().signal));
    }

    private advance(): void {
        const free = this.unsent().filter(({ refusal, heldBy }) => !refusal && !heldBy);
        for (const head of uniqBy(free, 'lane')) {
            if (this.isStopped || this.attempts.size >= MAX_LANES_AT_ONCE) break;
            // A kind that this version does not know was queued by a newer tab, which will send it.
            const kind = this.kindOf(head);
            if (kind && !this.attempts.has(head.lane) && !this.pauses.has(head.lane)) void this.attempt(head, kind);
        }
        this.publish();
    }

    private async attempt(write: StoredWrite, kind: WriteKind<unknown, Context>): Promise<void> {
        const aborting = new AbortController();
        const { signal } = aborting;
        const attempt: Attempt = { writeId: write.id, abort: () => aborting.abort() };
        this.attempts.set(write.lane, attempt);
        const tools: SendTools<unknown> = {
            signal,
            unsent: () => this.unsent(),
            checkpoint: (payload) => this.journal.amend(write.id, { payload }),
            reportProgress: (fraction) => {
                attempt.progress = fraction;
                this.publish();
            }
        };
        // A socket's acknowledgement cannot be aborted, and the lane must not wait for it.
        const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
        await Promise.race([aborted, this.sendAndSettle(write, kind, tools)]).then(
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
            await kind.send(write, { ...this.options.contextFor(tools.signal), ...tools });
        } catch (error) {
            if (get(error, 'code') === ALREADY_APPLIED) return this.forget(write);
            const refusal = refusalIn(error);
            if (!refusal) throw error;
            return this.journal.amend(write.id, { refusal });
        }
        await this.forget(write);
    }

    private pause(lane: string): void {
        if (this.isStopped) return;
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

    private unsent(): QueuedWrite[] {
        const refused: StoredWrite[] = [];
        return this.journal.writes.map((write): QueuedWrite => {
            if (write.refusal) {
                refused.push(write);
                return { ...write, state: 'refused' };
            }
            const heldBy = refused.find(
                (earlier) => earlier.lane === write.lane && this.kindOf(earlier)?.holdsUp?.(earlier.payload, write)
            )?.id;
            if (heldBy) return { ...write, state: 'held', heldBy };
            const attempt = this.attempts.get(write.lane);
            if (attempt?.writeId === write.id) return { ...write, state: 'sending', progress: attempt.progress };
            return { ...write, state: 'waiting' };
        });
    }

    private publish(): void {
        this.store.setState({ writes: this.unsent() });
    }
}
