import { once } from 'node:events';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { tryLock } from 'fs-native-extensions';
import times from 'lodash/times';
import PQueue from 'p-queue';

import { TYPESCRIPT_LOADER } from '../../config/paths';
import type { CopyTasks, Outcome, ReadName } from './copyWorker';

// One more than the heavy answers that are made at once, so that a search never waits behind them.
const READER_THREADS = 3;
// Left alone, each thread's heap grows as if it had the machine to itself.
const THREAD_MEMORY = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 };
const THREAD_FILE = require.resolve('./copyWorker');
// Tests run the source, and Node 20 does not hand a process's loader on to its threads.
const THREAD_FLAGS = THREAD_FILE.endsWith('.ts') ? ['--require', TYPESCRIPT_LOADER] : [];

/** A thread that starts when it is first needed, and again if it dies. */
class CopyThread {
    private worker?: Worker;

    constructor(private readonly file: string) {}

    async run<Name extends keyof CopyTasks>(
        name: Name,
        ...input: Parameters<CopyTasks[Name]>
    ): Promise<Awaited<ReturnType<CopyTasks[Name]>>> {
        const options = { workerData: this.file, resourceLimits: THREAD_MEMORY, execArgv: THREAD_FLAGS };
        this.worker ??= new Worker(THREAD_FILE, options).on('error', () => delete this.worker);
        this.worker.postMessage([name, input]);
        const [outcome] = (await once(this.worker, 'message')) as [Outcome];
        if ('failure' in outcome) throw Object.assign(new Error(), outcome.failure);
        return outcome.value as Awaited<ReturnType<CopyTasks[Name]>>;
    }

    async stop(): Promise<void> {
        if (this.worker) await this.run('close');
        await this.worker?.terminate();
        delete this.worker;
    }
}

/** The SQLite file that holds a node's copy of the catalogue, and the threads that work on it. */
export class CopyFile {
    /** Takes one task at a time. */
    readonly writer: CopyThread;
    private readonly idleReaders: CopyThread[];
    private readonly reads = new PQueue({ concurrency: READER_THREADS });
    private readonly file: string;
    private readonly lock: number;

    /** Nodes may share the folder, so each takes the first copy that no other holds. */
    constructor(folder: string) {
        mkdirSync(folder, { recursive: true, mode: 0o700 });
        for (let slot = 1; ; slot++) {
            this.file = path.join(folder, `${slot}.sqlite`);
            this.lock = openSync(path.join(folder, `${slot}.lock`), 'a');
            if (tryLock(this.lock)) break;
            closeSync(this.lock);
        }
        this.writer = new CopyThread(this.file);
        this.idleReaders = times(READER_THREADS, () => new CopyThread(this.file));
    }

    /** The thread used last goes first, so the others start only under load. */
    read(name: ReadName, input: unknown[]): Promise<string> {
        return this.reads.add(() => {
            const reader = this.idleReaders.pop() as CopyThread;
            return reader.run('read', name, input).finally(() => this.idleReaders.push(reader));
        });
    }

    exists(): boolean {
        return existsSync(this.file);
    }

    async empty(): Promise<void> {
        await this.stopThreads();
        mkdirSync(path.dirname(this.file), { recursive: true, mode: 0o700 });
        for (const ending of ['-wal', '-shm', '']) await rm(this.file + ending, { force: true });
        await this.writer.run('prepare');
    }

    async close(): Promise<void> {
        await this.stopThreads();
        closeSync(this.lock);
    }

    private async stopThreads(): Promise<void> {
        await this.reads.onIdle();
        await Promise.all(this.idleReaders.map((reader) => reader.stop()));
        await this.writer.stop();
    }
}
