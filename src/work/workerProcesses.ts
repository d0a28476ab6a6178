import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';

import { lowerPriority, useOnlySpareTime } from './lowPriority';
import type { TaskOutcome } from './serveTasks';
import { type Asker, type QueueLimits, WorkQueue } from './workQueue';

const IDLE_MS = 30_000;

export interface ProcessLimits extends QueueLimits {
    /** For one task. */
    timeLimitMs: number;
    /** For one process. */
    maxMegabytes: number;
    /** How long a process waits for another task. */
    idleMs?: number;
    /** Nobody waits for its tasks. */
    isUnhurried?: boolean;
}

/** The task itself failed. `name` is that of the worker's error, or `OverLimit` when it was stopped at a limit. */
export class TaskFailed extends Error {
    constructor(
        override readonly name: string,
        message: string
    ) {
        super(message);
    }
}

const living = new Set<ChildProcess>();
process.on('exit', () => living.forEach((child) => child.kill('SIGKILL')));

/**
 * A queue whose tasks run in child processes, for work that is slow or meets files from anywhere. The worker's file
 * calls `serveTasks`. A process starts when needed and ends when idle, which gives its memory back.
 */
export class WorkerProcesses<Task extends object> {
    private readonly queue: WorkQueue;
    private readonly idle = new Map<ChildProcess, { lastOwner: string; timer: NodeJS.Timeout }>();

    constructor(
        private readonly workerFile: string,
        private readonly limits: ProcessLimits
    ) {
        this.queue = new WorkQueue(limits);
    }

    /** The asker's signal drops a task that is still waiting. `interrupt` also stops one that has begun. */
    run<Value>(asker: Asker, task: Task, interrupt?: AbortSignal): Promise<Value> {
        return this.queue.run({ signal: interrupt, ...asker }, async () => {
            const child = this.takeIdle(asker.owner) ?? this.start();
            const outcome = await this.perform(child, task, interrupt).catch((error: unknown) => {
                child.kill('SIGKILL');
                throw error;
            });
            const timer = setTimeout(() => child.kill('SIGKILL'), this.limits.idleMs ?? IDLE_MS).unref();
            this.idle.set(child, { lastOwner: asker.owner, timer });
            if ('failure' in outcome) throw new TaskFailed(outcome.failure.name, outcome.failure.message);
            return outcome.value as Value;
        });
    }

    /** Prefers the process that last worked for this owner, which may still have its file open. */
    private takeIdle(owner: string): ChildProcess | undefined {
        const usable = [...this.idle].filter(([child]) => child.connected && !child.killed);
        const [child, rest] = usable.find(([, { lastOwner }]) => lastOwner === owner) ?? usable.at(-1) ?? [];
        clearTimeout(rest?.timer);
        if (child) this.idle.delete(child);
        return child;
    }

    private start(): ChildProcess {
        const child = fork(this.workerFile, [String(this.limits.maxMegabytes)], {
            // Otherwise glibc keeps the large blocks that a page's picture has freed.
            env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '2000000' },
            serialization: 'advanced',
            stdio: ['ignore', 'ignore', 'inherit', 'ipc']
        });
        if (child.pid) lowerPriority(child.pid);
        if (child.pid && this.limits.isUnhurried) useOnlySpareTime(child.pid);
        living.add(child);
        child.once('exit', () => {
            living.delete(child);
            this.idle.delete(child);
        });
        // While a task runs, its deadline keeps this process alive. An idle child must not.
        child.unref();
        child.channel?.unref();
        return child;
    }

    private async perform(child: ChildProcess, task: Task, interrupt?: AbortSignal): Promise<TaskOutcome> {
        const finished = new AbortController();
        const deadline = setTimeout(() => child.kill('SIGKILL'), this.limits.timeLimitMs);
        const giveUp = (): void => finished.abort();
        interrupt?.addEventListener('abort', giveUp);
        try {
            interrupt?.throwIfAborted();
            child.send(task);
            return await Promise.race([
                once(child, 'message', finished).then(([message]) => message as TaskOutcome),
                once(child, 'exit', finished).then(([, signal]) => {
                    // A stop signal from outside says nothing about the task.
                    if (signal === 'SIGINT' || signal === 'SIGTERM') throw new Error('A worker process was stopped');
                    throw new TaskFailed('OverLimit', 'it took too much time or memory to read');
                })
            ]);
        } finally {
            finished.abort();
            clearTimeout(deadline);
            interrupt?.removeEventListener('abort', giveUp);
        }
    }
}
