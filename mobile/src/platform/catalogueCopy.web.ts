import sqliteWasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { wrap } from 'comlink';
import { Asset } from 'expo-asset';

import workerSource from '../../generated/catalogueWorker.txt';
import { textOfAsset } from './assetText';
import type * as Native from './catalogueCopy';
import { CopyNotLoaded } from './copyNotLoaded';

type Ask = (...question: unknown[]) => Promise<never>;

/** Only one tab can have the file, and keeps it until it closes. Over plain HTTP there are no locks, and no files. */
function claimFile(): Promise<boolean> {
    return new Promise((resolve) => {
        const held = navigator.locks?.request('catalogue', { ifAvailable: true }, (lock) => {
            resolve(lock !== null);
            return lock && new Promise(() => undefined);
        });
        if (held) held.catch(() => resolve(false));
        else resolve(false);
    });
}

let started: Promise<Ask> | undefined;

async function startWorker(): Promise<Ask> {
    const wasm = fetch(Asset.fromModule(sqliteWasm).uri).then((response) => response.blob());
    const [source, wasmFile] = await Promise.all([textOfAsset(Asset.fromModule(workerSource)), wasm]);
    const name = JSON.stringify({ wasmUrl: URL.createObjectURL(wasmFile), ownsFile: await claimFile() });
    const worker = wrap<Ask>(
        new Worker(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })), { name })
    );
    return (...question) => worker(...question);
}

export const askCopy: typeof Native.askCopy = async (...question) => {
    started ??= startWorker().catch((error: unknown) => {
        // Its files did not arrive, and may next time.
        started = undefined;
        throw new CopyNotLoaded(String(error));
    });
    return (await started)(...question);
};
