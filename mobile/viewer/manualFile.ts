import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import type { OutlineEntry } from '@contract/viewerMessages';

import { tellApp } from './app';
import { type OpenPdf, openPdf } from './engine';

const HELD_BYTES_LIMIT = 4 * 1024 * 1024;
const MAX_OUTLINE_ENTRIES = 2_000;

/** A named place in the PDF, or an explicit one whose first element is its page. */
export type Destination = string | unknown[] | null;

type OutlineNode = { title: string; dest: Destination; items: OutlineNode[] };

function flatten(nodes: OutlineNode[], depth = 0): (OutlineNode & { depth: number })[] {
    return nodes.flatMap((node) => [{ ...node, depth }, ...flatten(node.items, depth + 1)]);
}

async function pageOfDestination(pdf: PDFDocumentProxy, destination: Destination): Promise<number | null> {
    try {
        const [target] = (typeof destination === 'string' ? await pdf.getDestination(destination) : destination) ?? [];
        const index = typeof target === 'number' ? target : await pdf.getPageIndex(target as never);
        return Number.isInteger(index) && index >= 0 && index < pdf.numPages ? index + 1 : null;
    } catch {
        // Manuals cut from longer ones often point at pages that are gone.
        return null;
    }
}

/**
 * The PDF. pdf.js never lets go of bytes that it has read, so once it holds too many the file is opened afresh and
 * the old worker is ended. That keeps memory level through a manual of any size.
 */
export class ManualFile {
    isOpen = false;
    private current?: Promise<OpenPdf>;
    private byteLimit = Infinity;
    private lookups = 0;

    constructor(
        private readonly sizeBytes: number,
        /** Pages taken before this call are no longer usable. */
        private readonly onReopened: () => void
    ) {}

    async page(number: number): Promise<PDFPageProxy> {
        const opened = await this.opened();
        if (opened.bytesHeld() > this.byteLimit) void this.reopen(opened);
        return opened.pdf.getPage(number);
    }

    pageOf(destination: Destination): Promise<number | null> {
        return this.lookUp((pdf) => pageOfDestination(pdf, destination));
    }

    outline(): Promise<OutlineEntry[]> {
        return this.lookUp(async (pdf) => {
            const nodes = flatten((await pdf.getOutline()) ?? []).slice(0, MAX_OUTLINE_ENTRIES);
            const pages = await Promise.all(nodes.map(({ dest }) => pageOfDestination(pdf, dest)));
            return nodes.flatMap(({ title, depth }, index) => {
                const page = pages[index];
                return page && title.trim() ? [{ title: title.trim(), depth, page }] : [];
            });
        });
    }

    private async lookUp<Result>(work: (pdf: PDFDocumentProxy) => Promise<Result>): Promise<Result> {
        this.lookups++;
        try {
            return await work((await this.opened()).pdf);
        } finally {
            this.lookups--;
        }
    }

    private opened(): Promise<OpenPdf> {
        return (this.current ??= this.open());
    }

    private async open(): Promise<OpenPdf> {
        const opened = await openPdf(this.sizeBytes).catch((error: unknown) => {
            tellApp({ type: 'unreadable' });
            throw error;
        });
        // Some files can be opened only by reading much of them, and reopening must stay a small share of the work.
        this.byteLimit = HELD_BYTES_LIMIT + 5 * opened.bytesHeld();
        this.isOpen = true;
        return opened;
    }

    private async reopen(old: OpenPdf): Promise<void> {
        this.byteLimit = Infinity;
        const fresh = await this.open();
        if (this.lookups > 0) return fresh.close();
        this.current = Promise.resolve(fresh);
        this.onReopened();
        await old.close();
    }
}
