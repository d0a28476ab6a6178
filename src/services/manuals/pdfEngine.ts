import { access } from 'node:fs/promises';

import { TaskFailed, WorkerProcesses } from '../../work/workerProcesses';
import type { PdfTask } from './pdfWorker';

/** Past this a picture would arrive later than the PDF's own page, so it is refused at once. */
export const MAX_PAGES_WAITING = 16;

/** The message says why, to follow the file's name. */
export class UnreadablePdf extends Error {}

const workerFile = require.resolve('./pdfWorker');

// Apart, so that a reader's page never waits behind the import of a long manual.
const forImports = new WorkerProcesses<PdfTask>(workerFile, {
    atOnce: 1,
    timeLimitMs: 10 * 60_000,
    maxMegabytes: 3000,
    // It may hold a great deal, and no reader waits for it to start again.
    idleMs: 5_000
});
const forReaders = new WorkerProcesses<PdfTask>(workerFile, {
    atOnce: 2,
    maxQueued: 4 * MAX_PAGES_WAITING,
    maxQueuedPerOwner: MAX_PAGES_WAITING,
    timeLimitMs: 30_000,
    maxMegabytes: 700
});

function explain(error: unknown): never {
    if (!(error instanceof TaskFailed)) throw error;
    if (error.name === 'PasswordException') throw new UnreadablePdf('the PDF is locked with a password');
    throw new UnreadablePdf(error.name === 'TooManyPages' ? error.message : `the PDF is broken (${error.message})`);
}

async function runForImport<Value>(task: PdfTask, stopping?: AbortSignal): Promise<Value> {
    // A missing file is not the fault of a PDF, so it is thrown as it is.
    await access(task.file);
    return forImports.run<Value>({ owner: task.file }, task, stopping).catch(explain);
}

/** The text of each page, with `\n` between lines. A scanned page has none. */
export function readPdfText(file: string, stopping?: AbortSignal): Promise<string[]> {
    return runForImport({ kind: 'text', file }, stopping);
}

/** The first page of a file whose text has just been read, as WebP of the given width in pixels. */
export function renderPdfCover(file: string, width: number, stopping?: AbortSignal): Promise<Buffer> {
    return runForImport({ kind: 'image', file, page: 1, width }, stopping);
}

/** A page, counted from 1, as WebP of the given width in pixels. The file must be one that never changes. */
export async function renderPdfPage(file: string, page: number, width: number, signal?: AbortSignal): Promise<Buffer> {
    await access(file);
    return forReaders.run<Buffer>({ owner: file, signal }, { kind: 'image', file, page, width }).catch(explain);
}
