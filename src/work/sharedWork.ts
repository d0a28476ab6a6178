interface Shared<Result> {
    result: Promise<Result>;
    unwanted: AbortController;
    askers: number;
}

/** Lets all who want the same thing at the same time share one piece of work. */
export class SharedWork<Result> {
    private readonly underWay = new Map<string, Shared<Result>>();

    /** The work's own signal is aborted once every asker's has been. */
    async join(
        key: string,
        signal: AbortSignal | undefined,
        work: (signal: AbortSignal) => Promise<Result>
    ): Promise<Result> {
        signal?.throwIfAborted();
        const shared = this.underWay.get(key) ?? this.begin(key, work);
        const leave = (): void => {
            signal?.removeEventListener('abort', leave);
            if (--shared.askers > 0) return;
            this.underWay.delete(key);
            shared.unwanted.abort(signal?.reason);
        };
        shared.askers++;
        signal?.addEventListener('abort', leave);
        try {
            return await shared.result;
        } finally {
            if (!signal?.aborted) leave();
        }
    }

    private begin(key: string, work: (signal: AbortSignal) => Promise<Result>): Shared<Result> {
        const unwanted = new AbortController();
        const shared = { result: work(unwanted.signal), unwanted, askers: 0 };
        this.underWay.set(key, shared);
        return shared;
    }
}
