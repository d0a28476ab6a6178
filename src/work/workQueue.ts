import PQueue from 'p-queue';

import { TooManyRequests } from '../errors';

const RETRY_AFTER_SECONDS = 2;

/** Whom a piece of work is for. */
export interface Asker {
    /** An account, an address or a file. Owners take turns, so that one with much to do holds up nobody else. */
    owner: string;
    /** Aborted when the work is no longer wanted. */
    signal?: AbortSignal;
}

export interface QueueLimits {
    atOnce: number;
    /** One by default. */
    atOncePerOwner?: number;
    /** Past either of these, work is refused at once. Work under way counts. */
    maxQueued?: number;
    maxQueuedPerOwner?: number;
}

/** All heavy work waits in one of these: a few at a time, owners in turn, and dropped if abandoned meanwhile. */
export class WorkQueue {
    private readonly shared: PQueue;
    private readonly byOwner = new Map<string, PQueue>();
    private queued = 0;

    constructor(private readonly limits: QueueLimits) {
        this.shared = new PQueue({ concurrency: limits.atOnce });
    }

    async run<Result>({ owner, signal }: Asker, work: () => Promise<Result>): Promise<Result> {
        signal?.throwIfAborted();
        const { atOncePerOwner = 1, maxQueued = Infinity, maxQueuedPerOwner = Infinity } = this.limits;
        const own =
            this.byOwner.get(owner) ??
            new PQueue({ concurrency: atOncePerOwner }).on('idle', () => this.byOwner.delete(owner));
        if (this.queued >= maxQueued || own.size + own.pending >= maxQueuedPerOwner) {
            throw new TooManyRequests(RETRY_AFTER_SECONDS, 'The server is busy. Try again shortly.');
        }
        const workIfWanted = (): Promise<Result> => {
            signal?.throwIfAborted();
            return work();
        };
        this.byOwner.set(owner, own);
        this.queued++;
        try {
            return await own.add(() => this.shared.add(workIfWanted));
        } finally {
            this.queued--;
        }
    }
}
