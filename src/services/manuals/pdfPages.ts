// For worker processes only: pdf.js is slow and meets files from anywhere, so it never runs beside the API.
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs' with {
    'resolution-mode': 'import'
};

import { shrinkIfHuge } from './hugeImages';
import { decodeJpeg, ImageDecoder, isPassedJpeg } from './nativeJpegs';

/** The part of pdf.js's own canvas factory that its types leave out. */
interface CanvasFactory {
    create(width: number, height: number): { canvas: { data(): Buffer; width: number; height: number } };
}

export interface PagePixels {
    /** Red, green, blue and alpha. */
    data: Buffer;
    width: number;
    height: number;
}

const PDFJS_DIR = path.dirname(require.resolve('pdfjs-dist/package.json'));
const READ_BYTES = 1024 * 1024;

/** Reads only the parts of the file that are asked for. */
export async function openPdf(file: string): Promise<PDFDocumentProxy> {
    Object.assign(globalThis, { ImageDecoder });
    const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
    return getDocument({
        url: pathToFileURL(file),
        disableStream: true,
        disableAutoFetch: true,
        rangeChunkSize: READ_BYTES,
        // Without the decoders in wasm/, a scanned page renders blank and reports success.
        wasmUrl: `${PDFJS_DIR}/wasm/`,
        standardFontDataUrl: `${PDFJS_DIR}/standard_fonts/`,
        cMapUrl: `${PDFJS_DIR}/cmaps/`,
        iccUrl: `${PDFJS_DIR}/iccs/`,
        isEvalSupported: false,
        isImageDecoderSupported: true,
        verbosity: VerbosityLevel.ERRORS
    }).promise;
}

/** In Node, pdf.js gives each picture a canvas of its full size: 560 MB for an A0 scan, and then copies of that. */
function preparePictures(objects: PDFPageProxy['objs'], pagePixels: number): void {
    const { resolve } = Object.getPrototypeOf(objects) as typeof objects;
    objects.resolve = (id, value: unknown) => {
        const give = (picture: unknown): void => resolve.call(objects, id, picture);
        // pdf.js draws the page without a picture that is null.
        if (isPassedJpeg(value)) decodeJpeg(value, pagePixels).then(give, () => give(null));
        else give(shrinkIfHuge(value, pagePixels));
    };
}

/** The upright page, at `scale` pixels to the point. */
export async function renderPixels(pdf: PDFDocumentProxy, page: PDFPageProxy, scale: number): Promise<PagePixels> {
    const viewport = page.getViewport({ scale });
    const width = Math.max(1, Math.round(viewport.width));
    const height = Math.max(1, Math.round(viewport.height));
    const { canvas } = (pdf.canvasFactory as CanvasFactory).create(width, height);

    preparePictures(page.objs, width * height);
    // These are kept for other pages, which may be drawn larger.
    preparePictures(page.commonObjs, Infinity);

    await page.render({ canvas: canvas as never, viewport }).promise;
    page.cleanup();
    // The pixels are copied, and the canvas's own are freed now instead of when it is collected.
    const data = Buffer.from(canvas.data());
    canvas.width = canvas.height = 1;
    return { data, width, height };
}
