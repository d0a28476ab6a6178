// One thread's connection to the node's copy of the catalogue. It is given one task at a time.
import { parentPort, workerData } from 'node:worker_threads';

import * as copy from '../../../catalogue';
import type { FeedPage } from '../../../contract/feed.contract';
import { openSqlite, type SqliteFile } from '../../database/sqlite';

type Reads = Pick<typeof copy, Extract<keyof typeof copy, `read${string}` | `find${string}`>>;
export type ReadName = keyof Reads;
export type ReadInput<Name extends ReadName> =
    Parameters<Reads[Name]> extends [unknown, ...infer Input] ? Input : never;
export type ReadResult<Name extends ReadName> = Awaited<ReturnType<Reads[Name]>>;

let connection: SqliteFile | undefined;
const db = (): SqliteFile => (connection ??= openSqlite(workerData as string));

const tasks = {
    /** Gives the stored cursor, or null if the copy is empty or of another version. */
    async prepare(): Promise<string | null> {
        // Only the writer prepares, and only writing gains from a large cache.
        await db().query('pragma cache_size = -32000', []);
        return (await copy.prepareCopy(db())) ? (await copy.copyState(db())).cursor : null;
    },

    apply: (page: string[]): Promise<void> => copy.applyPage(db(), JSON.parse(page.join('')) as FeedPage),

    /** Gives JSON text, which crosses between threads far faster than objects do. */
    async read(name: ReadName, input: unknown[]): Promise<string> {
        const read = copy[name] as (db: SqliteFile, ...input: unknown[]) => Promise<unknown>;
        // A read takes several statements, and the writer may commit between them.
        await db().query('begin', []);
        try {
            return JSON.stringify(await read(db(), ...input));
        } finally {
            await db().query('rollback', []);
        }
    },

    close: async (): Promise<void> => connection?.close()
};

export type CopyTasks = typeof tasks;
export type Outcome = { value: unknown } | { failure: { message: string; code?: string; stack?: string } };

parentPort?.on('message', ([name, input]: [keyof CopyTasks, unknown[]]) => {
    const answer = (outcome: Outcome): void => parentPort?.postMessage(outcome);
    (tasks[name] as (...input: unknown[]) => Promise<unknown>)(...input).then(
        (value) => answer({ value }),
        ({ message, code, stack }: NodeJS.ErrnoException) => answer({ failure: { message, code, stack } })
    );
});
