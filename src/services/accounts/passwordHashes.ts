import { availableParallelism } from 'node:os';

import { WorkerProcesses } from '../../work/workerProcesses';
import { WorkQueue } from '../../work/workQueue';
import type { PasswordTask } from './passwordWorker';

const MAX_AT_ONCE = 2;
const atOnce = Math.min(MAX_AT_ONCE, Math.ceil(availableParallelism() / 2));

/** A request hashes only in its turn here. */
export const passwordWork = new WorkQueue({ atOnce, maxQueued: 500, maxQueuedPerOwner: 50 });

const hashers = new WorkerProcesses<PasswordTask>(require.resolve('./passwordWorker'), {
    atOnce,
    atOncePerOwner: atOnce,
    timeLimitMs: 60_000,
    maxMegabytes: 300
});
const IN_TURN = { owner: 'passwords' };

export function hashPassword(password: string): Promise<string> {
    return hashers.run(IN_TURN, { kind: 'hash', password });
}

export function isPasswordOf(password: string, hash?: string): Promise<boolean> {
    return hashers.run(IN_TURN, { kind: 'check', password, hash });
}
