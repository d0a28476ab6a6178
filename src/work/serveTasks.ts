import { Worker } from 'node:worker_threads';

export type TaskOutcome = { value: unknown } | { failure: { name: string; message: string } };

// On a thread of its own, since a task can hold the main one for as long as it takes to fill the memory.
const MEMORY_GUARD = `
    const { workerData: maxBytes } = require('node:worker_threads');
    setInterval(() => process.memoryUsage.rss() > maxBytes && process.kill(process.pid, 'SIGKILL'), 50);`;

/** Makes this process one of a `WorkerProcesses`. It ends at its memory limit. */
export function serveTasks<Task>(perform: (task: Task) => Promise<unknown>): void {
    // No stack leaves this process, and the source maps of pdf.js alone would take much of its memory.
    process.setSourceMapsEnabled(false);
    new Worker(MEMORY_GUARD, { eval: true, execArgv: [], workerData: Number(process.argv[2]) * 1e6 }).unref();

    const answer = (outcome: TaskOutcome): unknown => process.send?.(outcome);
    process.on('message', (task: Task) => {
        perform(task).then(
            (value) => answer({ value }),
            ({ name, message }: Error) => answer({ failure: { name, message } })
        );
    });
    process.on('disconnect', () => process.exit());
}
