import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { BundleName } from '@contract/viewerMessages';

import { askApp, bytesOf } from './app';

export interface OpenPdf {
    pdf: PDFDocumentProxy;
    /** How much of the file pdf.js has been given, all of which it keeps. */
    bytesHeld(): number;
    close(): Promise<void>;
}

const RANGE_CHUNK_BYTES = 32 * 1024;

/** A WebView takes only text, so a longer range is asked for in pieces. */
const MAX_RANGE_BYTES = 512 * 1024;

const CLOSE_WAIT_MS = 1_000;
const BUNDLE_OF_KIND = { wasmUrl: 'decoders', standardFontDataUrl: 'fonts', cMapUrl: 'cmaps' } as const;

async function readBundle(name: BundleName): Promise<Record<string, string>> {
    return JSON.parse((await askApp({ kind: 'bundle', name })) ?? '') as Record<string, string>;
}

const bundles: Partial<Record<BundleName, Promise<Record<string, string>>>> = {};

/** Gives pdf.js the files that it would otherwise fetch. */
class BundledData {
    async fetch({ kind, filename }: { kind: keyof typeof BUNDLE_OF_KIND; filename: string }): Promise<Uint8Array> {
        const name = BUNDLE_OF_KIND[kind];
        const file = (await (bundles[name] ??= readBundle(name)))[filename];
        if (!file) throw new Error(`${filename} is not bundled`);
        return bytesOf(file);
    }
}

function scriptUrl(source = ''): string {
    return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

/** Runs pdf.js, and gives the address of its worker's script. */
async function loadEngine(): Promise<string> {
    const { library, worker } = await readBundle('engine');
    await new Promise((onload, onerror) => {
        const script = Object.assign(document.createElement('script'), { src: scriptUrl(library), onload, onerror });
        document.head.append(script);
    });
    return scriptUrl(worker);
}

async function readRange(begin: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - begin);
    for (let from = begin; from < end; from += MAX_RANGE_BYTES) {
        const piece = await askApp({ kind: 'range', begin: from, end: Math.min(end, from + MAX_RANGE_BYTES) });
        bytes.set(bytesOf(piece), from - begin);
    }
    return bytes;
}

let workerUrl: Promise<string> | undefined;

/** Opens the manual in a worker of its own. Nothing here runs a PDF's scripts or forms. */
export async function openPdf(sizeBytes: number): Promise<OpenPdf> {
    const thread = new Worker(await (workerUrl ??= loadEngine()));
    const { getDocument, PDFDataRangeTransport, PDFWorker, VerbosityLevel } = window.pdfjsLib;
    let bytesHeld = 0;
    let isClosed = false;

    const range = new PDFDataRangeTransport(sizeBytes, null);
    range.requestDataRange = async (begin, end) => {
        const bytes = await readRange(begin, end);
        bytesHeld += bytes.length;
        if (!isClosed) range.onDataRange(begin, bytes);
    };
    const verbosity = VerbosityLevel.ERRORS;
    const pdf = await getDocument({
        range,
        worker: PDFWorker.create({ port: thread, verbosity }),
        rangeChunkSize: RANGE_CHUNK_BYTES,
        disableAutoFetch: true,
        disableStream: true,
        BinaryDataFactory: BundledData,
        // A phone's own fonts have other widths, which would break up a table.
        useSystemFonts: false,
        isEvalSupported: false,
        enableXfa: false,
        verbosity
    }).promise;

    return {
        pdf,
        bytesHeld: () => bytesHeld,
        async close() {
            isClosed = true;
            // A worker that was part-way through a page may never answer.
            await Promise.race([pdf.destroy(), new Promise((resolve) => setTimeout(resolve, CLOSE_WAIT_MS))]);
            thread.terminate();
        }
    };
}
