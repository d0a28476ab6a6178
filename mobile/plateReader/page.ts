// The page only passes messages on. All the work is in its worker, since a browser's frame may share the app's thread.
import type { ReaderMessage } from '@contract/plateReader.contract';

import { onTextFromApp, postToApp } from '../viewer/app';

/** Put in by scripts/build-plate-reader.mjs. */
declare const WORKER_SCRIPT: string;

function tellApp(message: ReaderMessage): void {
    postToApp(JSON.stringify(message));
}

const worker = new Worker(URL.createObjectURL(new Blob([WORKER_SCRIPT], { type: 'text/javascript' })));
worker.onmessage = ({ data }: MessageEvent<ReaderMessage>) => tellApp(data);
worker.onerror = ({ message }) => tellApp({ type: 'failed', reason: String(message) });
onTextFromApp((text) => worker.postMessage(text));
tellApp({ type: 'ready' });
