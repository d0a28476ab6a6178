// A child process of pdfEngine.ts. pdf.js is slow and meets files from anywhere, so it never runs beside the API.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs' with { 'resolution-mode': 'import' };
import sharp from 'sharp';

import { joinPageText } from '../../../contract/pageText';

export type PdfTask = { kind: 'text'; file: string } | { kind: 'image'; file: string; page: number; width: number };
export type PdfFault = 'locked' | 'broken';
export type PdfOutcome = { value: string[] | Uint8Array } | { fault: PdfFault; detail: string };

/** The part of pdf.js's own canvas factory that its types leave out. */
interface CanvasFactory {
    create(width: number, height: number): { canvas: { data(): Buffer } };
}

const PDFJS_DIR = path.dirname(require.resolve('pdfjs-dist/package.json'));
const MAX_HEIGHT_IN_WIDTHS = 4;

async function openPdf(file: string): Promise<PDFDocumentProxy> {
    const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
    const { buffer, byteOffset, length } = await readFile(file);
    return getDocument({
        data: new Uint8Array(buffer, byteOffset, length),
        // Without the decoders in wasm/, a scanned page renders blank and reports success.
        wasmUrl: `${PDFJS_DIR}/wasm/`,
        standardFontDataUrl: `${PDFJS_DIR}/standard_fonts/`,
        cMapUrl: `${PDFJS_DIR}/cmaps/`,
        iccUrl: `${PDFJS_DIR}/iccs/`,
        isEvalSupported: false,
        verbosity: VerbosityLevel.ERRORS
    }).promise;
}

async function readText(pdf: PDFDocumentProxy): Promise<string[]> {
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
    const viewport = page.getViewport({
        scale: wantedWidth / Math.max(size.width, size.height / MAX_HEIGHT_IN_WIDTHS)
    });
    const width = Math.max(1, Math.round(viewport.width));
    const height = Math.max(1, Math.round(viewport.height));
    const { canvas } = (pdf.canvasFactory as CanvasFactory).create(width, height);
    await page.render({ canvas: canvas as never, viewport }).promise;
    page.cleanup();
    // A copy: the canvas frees this memory when collected, which may be before sharp has read it.
    return sharp(Buffer.from(canvas.data()), { raw: { width, height, channels: 4 } })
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

function answer(outcome: PdfOutcome): void {
    process.send?.(outcome);
}

process.on('message', (task: PdfTask) => {
    perform(task).then(
        (value) => answer({ value }),
        (error: Error) =>
            answer({ fault: error.name === 'PasswordException' ? 'locked' : 'broken', detail: error.message })
    );
});
process.on('disconnect', () => process.exit());
