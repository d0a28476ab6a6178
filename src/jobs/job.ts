import get from 'lodash/get';

import { isDatabaseOutage } from '../database/watchdog';
import type { Runtime } from '../runtime';

export interface JobWork {
    /** One round. Every node runs every job, so work is claimed in the database. */
    run(stopping: AbortSignal): Promise<void>;
    close?(): Promise<void>;
}

export interface Job {
    name: string;
    everyMs: number;
    /** A NOTIFY channel that starts a round at once. */
    wakeOn?: string;
    /** Gives nothing when the job is switched off. */
    start(runtime: Runtime): JobWork | undefined;
}

async function startJob(runtime: Runtime, job: Job, stopping: AbortSignal): Promise<() => Promise<void>> {
    const work = job.start(runtime);
    let rounds = Promise.resolve();
    let isQueued = false;

    // Rounds never overlap, and a wake-up during one earns exactly one more.
    function queueRound(): void {
        if (isQueued) return;
        isQueued = true;
        rounds = rounds
            .then(async () => {
                isQueued = false;
                if (!stopping.aborted) await work?.run(stopping);
            })
            .catch((err: unknown) => {
                if (stopping.aborted && get(err, 'name') === 'AbortError') return;
                // An outage is logged once, by the store.
                if (!isDatabaseOutage(err)) runtime.logger.error({ err, job: job.name }, 'A job failed');
            });
    }

    if (job.wakeOn) await runtime.database.listen(job.wakeOn, queueRound);
    const timer = setInterval(queueRound, job.everyMs);
    queueRound();
    return async () => {
        clearInterval(timer);
        await rounds;
        await work?.close?.();
    };
}

/** Gives the function that stops them, once their current rounds end. */
export async function startJobs(runtime: Runtime, jobs: Job[]): Promise<() => Promise<void>> {
    const stopping = new AbortController();
    const stops = await Promise.all(jobs.map((job) => startJob(runtime, job, stopping.signal)));
    return async () => {
        stopping.abort();
        await Promise.all(stops.map((stop) => stop()));
    };
}
