import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { access } from 'node:fs/promises';

import type { PdfFault, PdfOutcome, PdfTask } from './pdfWorker';

const IDLE_MS = 30_000;

export class UnreadablePdf extends Error {
    constructor(
        readonly fault: PdfFault,
        detail: string
    ) {
        super(fault === 'locked' ? 'the PDF is locked with a password' : `the PDF is broken (${detail})`);
    }
}

/** One child process, which takes tasks in turn. It starts when needed and ends when idle, giving its memory back. */
class PdfLane {
    private child?: ChildProcess;
    private idleTimer?: NodeJS.Timeout;
    private lastTask: Promise<unknown> = Promise.resolve();

    constructor(private readonly timeLimitMs: number) {}

    run<Value>(task: PdfTask): Promise<Value> {
        const result = this.lastTask.then(() => this.perform(task));
        this.lastTask = result.catch(() => undefined);
        return result as Promise<Value>;
    }

    private start(): ChildProcess {
        const child = fork(require.resolve('./pdfWorker'), {
            serialization: 'advanced',
            stdio: ['ignore', 'ignore', 'inherit', 'ipc']
        });
        // While a task runs, its deadline keeps this process alive. An idle child must not.
        child.unref();
        child.channel?.unref();
        return child;
    }

    private stop(): void {
        this.child?.kill('SIGKILL');
        this.child = undefined;
    }

    private async perform(task: PdfTask): Promise<unknown> {
        // A missing file is not the fault of a PDF, so it is thrown as it is.
        await access(task.file);
        clearTimeout(this.idleTimer);
        const child = this.child?.connected ? this.child : (this.child = this.start());
        const finished = new AbortController();
        const deadline = setTimeout(() => this.stop(), this.timeLimitMs);
        try {
            child.send(task);
            const outcome = await Promise.race([
                once(child, 'message', finished).then(([message]) => message as PdfOutcome),
                once(child, 'exit', finished).then(([, signal]): PdfOutcome => {
                    // A stop signal from outside says nothing about the file.
                    if (signal === 'SIGINT' || signal === 'SIGTERM') throw new Error('The PDF reader was stopped');
                    return { fault: 'broken', detail: 'it took too much time or memory to read' };
                })
            ]);
            if ('fault' in outcome) throw new UnreadablePdf(outcome.fault, outcome.detail);
            return outcome.value;
        } finally {
            finished.abort();
            clearTimeout(deadline);
            this.idleTimer = setTimeout(() => this.stop(), IDLE_MS).unref();
        }
    }
}

// Apart, so that a reader's page never waits behind the import of a long manual.
const textLane = new PdfLane(10 * 60_000);
const imageLane = new PdfLane(60_000);

/** The text of each page, with `\n` between lines. A scanned page has none. */
export function readPdfText(file: string): Promise<string[]> {
    return textLane.run({ kind: 'text', file });
}

/** A page, counted from 1, as WebP of the given width in pixels. The file must be one that never changes. */
export async function renderPdfPage(file: string, page: number, width: number): Promise<Buffer> {
    return Buffer.from(await imageLane.run<Uint8Array>({ kind: 'image', file, page, width }));
}
