// The browser's copy of the catalogue. SQLite can reach the origin's private files only from a worker.
import startSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import once from 'lodash/once';

import { type AskCopy, serveCopy } from '../src/platform/copyOperations';
import { bindingOf } from './binding';

const FILE = '/catalogue.db';
const OPEN_ATTEMPTS = 30;
const OPEN_PAUSE_MS = 100;

// The page names the worker with what it needs in order to start.
const { wasmUrl, ownsFile } = JSON.parse(self.name) as { wasmUrl: string; ownsFile: boolean };

// The other stores need headers that we do not send. A failure reaches us as an exception, and need not be logged too.
Object.assign(globalThis, {
    sqlite3ApiConfig: { disable: { vfs: { opfs: true, 'opfs-wl': true, kvvfs: true } }, error() {} }
});
const sqlite = (startSqlite as (options: object) => ReturnType<typeof startSqlite>)({ locateFile: () => wasmUrl });

/** After a reload, the last page's worker may hold the files a moment longer. */
const openPool = once(async (): Promise<SAHPoolUtil | undefined> => {
    const options = { directory: 'catalogue', preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
    for (let attempt = 1; ownsFile && attempt <= OPEN_ATTEMPTS; attempt++) {
        try {
            return await (await sqlite).installOpfsSAHPoolVfs(options);
        } catch (error) {
            if (!(error instanceof DOMException && error.name === 'NoModificationAllowedError')) break;
            await new Promise((resolve) => setTimeout(resolve, OPEN_PAUSE_MS));
        }
    }
    return undefined;
});

const askCopy: AskCopy = serveCopy(async () => {
    const pool = await openPool();
    const database = pool ? new pool.OpfsSAHPoolDb(FILE) : new (await sqlite).oo1.DB();
    return {
        db: bindingOf(database),
        isDurable: pool !== undefined,
        async erase() {
            database.close();
            await pool?.wipeFiles();
        }
    };
});

expose(askCopy);
