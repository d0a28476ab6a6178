import type { PDFPageProxy } from 'pdfjs-dist';

import type { Scan } from '@contract/diagrams.contract';
import { joinPageText, type TextRun, type TextSpan } from '@contract/pageText';
import { runsOfScan, SCAN_WIDTH } from '@contract/scanText';

import type { Box } from './layout';

/** The layer is laid out once at this width, and scaled to the page by CSS. */
export const TEXT_LAYER_WIDTH = 1000;

/** As a share of the size of the type. */
const SPACE_WIDTH = 0.28;

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;

/** pdf.js's own `getTextContent` iterates a stream with `for await`, which Safari cannot do. */
async function readTextContent(page: PDFPageProxy): Promise<TextContent> {
    const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
    const content: TextContent = { items: [], styles: {}, lang: null };
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        content.items.push(...chunk.value.items);
        Object.assign(content.styles, chunk.value.styles);
    }
    return content;
}

/** Puts a scan's recognised words before the page's own text, as runs that pdf.js can lay out with it. */
function addScan(content: TextContent, scan: Scan, page: PDFPageProxy): void {
    const viewport = page.getViewport({ scale: SCAN_WIDTH / page.getViewport({ scale: 1 }).width });
    const inPdf = (x: number, y: number): [number, number] => viewport.convertToPdfPoint(x, y) as [number, number];
    const runs = runsOfScan(scan);
    const items = scan.lines.flat().map(([text, x, y, length, size], index) => {
        const run = runs[index] ?? { str: text, hasEOL: true };
        const [startX, startY] = inPdf(x, y);
        const [nextX, nextY] = inPdf(x + size * Math.cos(scan.angle), y + size * Math.sin(scan.angle));
        const [along, up] = [nextX - startX, nextY - startY];
        const height = Math.hypot(along, up);
        const width = height * (length / size + (run.hasEOL ? 0 : SPACE_WIDTH));
        return {
            ...run,
            dir: 'ltr',
            fontName: 'scan',
            width,
            height,
            transform: [along, up, -up, along, startX, startY]
        };
    });
    content.items.unshift(...items);
    content.styles.scan = { fontFamily: 'sans-serif', ascent: 0.8, descent: -0.2, vertical: false };
}

/** A page's text, invisible over its picture: for selecting, for screen readers, and for finding where words lie. */
export class PageText {
    readonly text: string;

    private constructor(
        readonly element: HTMLElement,
        private readonly runs: TextRun[],
        private readonly spans: HTMLElement[]
    ) {
        this.text = joinPageText(runs);
    }

    static async of(page: PDFPageProxy, scan?: Scan): Promise<PageText> {
        const content = await readTextContent(page);
        if (scan) addScan(content, scan, page);
        const viewport = page.getViewport({ scale: TEXT_LAYER_WIDTH / page.getViewport({ scale: 1 }).width });
        const container = document.createElement('div');
        container.style.setProperty('--total-scale-factor', String(viewport.scale * viewport.userUnit));
        const layer = new window.pdfjsLib.TextLayer({ textContentSource: content, container, viewport });
        await layer.render();
        const element = Object.assign(document.createElement('div'), { className: 'text' });
        element.append(container);
        const runs = content.items.filter((item) => 'str' in item);
        return new PageText(element, runs, layer.textDivs);
    }

    /** A box, in shares of the page, for each run that the span touches. The layer must be on its page. */
    boxesOf({ start, end }: TextSpan): Box[] {
        const page = this.element.parentElement?.getBoundingClientRect();
        const boxes: Box[] = [];
        let offset = 0;
        for (const [index, { str, hasEOL }] of this.runs.entries()) {
            if (!page || offset >= end) break;
            const node = this.spans[index]?.firstChild;
            if (node && str.trim() && offset + str.length > start) {
                const range = document.createRange();
                range.setStart(node, Math.max(0, start - offset));
                range.setEnd(node, Math.min(str.length, end - offset));
                const { x, y, width, height } = range.getBoundingClientRect();
                boxes.push({
                    x: (x - page.x) / page.width,
                    y: (y - page.y) / page.height,
                    width: width / page.width,
                    height: height / page.height
                });
            }
            offset += str.length + Number(hasEOL);
        }
        return boxes;
    }
}
