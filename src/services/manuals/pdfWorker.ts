// A worker process of pdfEngine.ts.
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs' with { 'resolution-mode': 'import' };
import sharp from 'sharp';

import { joinPageText } from '../../../contract/pageText';
import { serveTasks } from '../../work/serveTasks';
import { openPdf, renderPixels } from './pdfPages';

export type PdfTask = { kind: 'text'; file: string } | { kind: 'image'; file: string; page: number; width: number };

const MAX_PAGES = 10_000;
const MAX_HEIGHT_IN_WIDTHS = 4;

class TooManyPages extends Error {
    override readonly name = 'TooManyPages';
}

async function readText(pdf: PDFDocumentProxy): Promise<string[]> {
    if (pdf.numPages > MAX_PAGES) throw new TooManyPages(`the PDF has over ${MAX_PAGES} pages`);
    const texts: string[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
        const page = await pdf.getPage(number);
        const { items } = await page.getTextContent();
        texts.push(joinPageText(items.filter((item) => 'str' in item)));
        page.cleanup();
    }
    return texts;
}

async function renderImage(pdf: PDFDocumentProxy, number: number, wantedWidth: number): Promise<Buffer> {
    const page = await pdf.getPage(number);
    const size = page.getViewport({ scale: 1 });
    const scale = wantedWidth / Math.max(size.width, size.height / MAX_HEIGHT_IN_WIDTHS);
    const { data, width, height } = await renderPixels(pdf, page, scale);
    return sharp(data, { raw: { width, height, channels: 4 } })
        .removeAlpha()
        .webp({ quality: 55, effort: 2 })
        .toBuffer();
}

// A reader asks for one page after another, so the last file stays open. Stored files never change.
let lastOpened: { file: string; pdf: PDFDocumentProxy } | undefined;

async function perform(task: PdfTask): Promise<string[] | Buffer> {
    if (task.kind === 'text' || lastOpened?.file !== task.file) {
        await lastOpened?.pdf.destroy();
        lastOpened = undefined;
    }
    lastOpened ??= { file: task.file, pdf: await openPdf(task.file) };
    return task.kind === 'text' ? readText(lastOpened.pdf) : renderImage(lastOpened.pdf, task.page, task.width);
}

sharp.cache(false);
serveTasks(perform);
