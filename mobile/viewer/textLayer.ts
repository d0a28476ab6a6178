import type { PDFPageProxy } from 'pdfjs-dist';

import { joinPageText, type TextRun, type TextSpan } from '@contract/pageText';

import type { Box } from './layout';

/** The layer is laid out once at this width, and scaled to the page by CSS. */
export const TEXT_LAYER_WIDTH = 1000;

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

    static async of(page: PDFPageProxy): Promise<PageText> {
        const content = await readTextContent(page);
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
