import get from 'lodash/get';

/** Why the server will not take a write. */
export interface WriteRefusal {
    status: number;
    message: string;
}

/** What survives a restart. */
export interface StoredWrite<Payload = unknown> {
    /** Also its Idempotency-Key. */
    id: string;
    kind: string;
    lane: string;
    /** When it was queued, in milliseconds. It rises even when the clock is put back. */
    queuedAt: number;
    payload: Payload;
    refusal?: WriteRefusal;
}

export interface QueuedWrite<Payload = unknown> extends StoredWrite<Payload> {
    /** `held`: it depends on a refused write, whose id is `heldBy`. */
    state: 'waiting' | 'sending' | 'refused' | 'held';
    heldBy?: string;
    /** From 0 to 1, while a kind that reports it is sending. */
    progress?: number;
}

export interface SendTools<Payload> {
    /** Saves a step that need not be repeated, such as the address of an uploaded photo. */
    checkpoint(payload: Payload): Promise<void>;
    reportProgress(fraction: number): void;
    /** All of the account's unsent writes, this one included. */
    unsent(): QueuedWrite[];
    /** Aborted when the write is discarded, or the account's session ends. */
    signal: AbortSignal;
}

/** One sort of write. `Context` is what it needs in order to send, bound to the account that queued it. */
export interface WriteKind<Payload, Context = unknown> {
    /** Stored with each write, so it must never change. */
    name: string;
    /** Writes in one lane are sent one at a time, in order. */
    laneOf(payload: Payload): string;
    /** Names the write at the start of a sentence, such as "Your photo". */
    describe(payload: Payload): string;
    /** Whether a later write in the lane must wait while this one is refused. Left out, none does. */
    holdsUp?(payload: Payload, later: StoredWrite): boolean;
    /**
     * May run more than once for one write, so it must send `write.id` as the key. It puts the answer in the cache
     * before it resolves, since the write then leaves the queue. An error's numeric `status` says whether to try again.
     */
    send(write: StoredWrite<Payload>, tools: SendTools<Payload> & Context): Promise<void>;
    /** Frees what the write kept on the device, once it is sent or discarded. */
    release?(payload: Payload, context: Context): Promise<void>;
}

/** The kind of write that takes a discarded one's place. */
export const WITHDRAWAL = 'withdrawal';

export interface Withdrawal {
    writeId: string;
    /** How its kind described the discarded write. */
    subject: string;
}

// A 401 waits for the same account to sign in again.
const WORTH_ANOTHER_TRY = [401, 408, 429];

export function refusalIn(error: unknown): WriteRefusal | undefined {
    const status = Number(get(error, 'status'));
    if (!(status >= 400 && status < 500) || WORTH_ANOTHER_TRY.includes(status)) return undefined;
    return { status, message: String(get(error, 'message')) };
}

export function writesOfKind<Payload, Context>(
    writes: QueuedWrite[],
    kind: WriteKind<Payload, Context>
): QueuedWrite<Payload>[] {
    return writes.filter((write): write is QueuedWrite<Payload> => write.kind === kind.name);
}
