import type { PDFPageProxy } from 'pdfjs-dist';

import type { Scan } from '@contract/diagrams.contract';
import type { LitParts, MatchPlace, PageCallout } from '@contract/viewerMessages';

import { askApp } from './app';
import { calloutMarks, light, linkMarks, matchMarks, partMarks } from './marks';
import { PageText } from './textLayer';

/** What the app wants marked, on whichever pages are shown. */
export interface Marking {
    partKeys: Set<string>;
    callouts: PageCallout[];
    scannedPages: Set<number>;
    lit: LitParts | null;
    query: string;
    current: MatchPlace | null;
    /** Told of the current match and of a lit part, once it is on its page. */
    onShown(page: number, mark: Element): void;
}

/** All that lies over one page's picture: its text, links, matches, part numbers and callouts. */
export class MarkLayers {
    private readonly matches = document.createElement('div');
    private readonly links = document.createElement('div');
    private readonly parts = document.createElement('div');
    private text?: PageText;
    private hasAskedForScan = false;

    constructor(
        private readonly sheet: HTMLElement,
        private readonly page: number,
        private readonly marking: Marking
    ) {}

    /** Callouts need no text, so they can be pressed as soon as there is a picture under them. */
    show(): void {
        if (this.parts.isConnected) return;
        this.sheet.append(this.matches, this.links, this.parts);
        this.markParts();
    }

    /** Reads the page's text, and reads it again if the page has since turned out to be a scan. */
    async readText(page: PDFPageProxy, pageLabel: string, signal: AbortSignal): Promise<void> {
        const isScan = this.marking.scannedPages.has(this.page);
        if (this.text && (this.hasAskedForScan || !isScan)) return;
        const scan = isScan && (await askApp({ kind: 'scan', page: this.page }));
        const reading = PageText.of(page, scan ? (JSON.parse(scan) as Scan) : undefined);
        const [text, links] = await Promise.all([reading, linkMarks(page, pageLabel)]);
        signal.throwIfAborted();
        this.text?.element.remove();
        [this.text, this.hasAskedForScan] = [text, isScan];
        this.matches.before(text.element);
        this.links.replaceChildren(...links);
        this.markParts();
        this.markMatches();
    }

    markParts(): void {
        if (!this.parts.isConnected) return;
        const { partKeys, callouts, lit, onShown } = this.marking;
        const marks = [
            ...calloutMarks(callouts.filter(({ page }) => page === this.page)),
            ...(this.text ? partMarks(this.text, this.page, partKeys) : [])
        ];
        this.parts.replaceChildren(...marks);
        const first = lit?.page === this.page && light(marks, lit.keys);
        if (first) onShown(this.page, first);
    }

    markMatches(): void {
        if (!this.text) return;
        const { query, current, onShown } = this.marking;
        const currentIndex = current?.page === this.page ? current.index : undefined;
        this.matches.replaceChildren(...matchMarks(this.text, query, currentIndex));
        const mark = this.matches.querySelector('.current');
        if (mark) onShown(this.page, mark);
    }
}
