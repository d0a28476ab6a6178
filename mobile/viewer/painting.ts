import type { PDFPageProxy } from 'pdfjs-dist';

import type { Box } from './layout';

const MAX_CANVAS_PIXELS = 6_000_000;

/** Small print and hairlines read better drawn at twice a plain screen's resolution and scaled down. */
const MIN_PIXEL_RATIO = 2;

export const WHOLE_PAGE: Box = { x: 0, y: 0, width: 1, height: 1 };

/** Lays an element over part of its page. The box is in shares of the page, so it holds at any zoom. */
export function placeOnPage(element: HTMLElement, { x, y, width, height }: Box): void {
    const [left, top, wide, high] = [x, y, width, height].map((share) => `${share * 100}%`);
    Object.assign(element.style, { left, top, width: wide, height: high });
}

/** Safari frees a canvas's memory promptly only when it is shrunk. */
export function discardCanvas(canvas?: HTMLCanvasElement): void {
    if (!canvas) return;
    canvas.remove();
    canvas.width = canvas.height = 0;
}

/** On a canvas, since a browser would go on holding the pixels of an image that has been removed. */
export async function paintPicture(bytes: Uint8Array<ArrayBuffer>): Promise<HTMLCanvasElement> {
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const { width, height } = bitmap;
    const canvas = Object.assign(document.createElement('canvas'), { width, height, className: 'picture' });
    canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0);
    bitmap.close();
    placeOnPage(canvas, WHOLE_PAGE);
    return canvas;
}

/** Draws a region of a page that is shown `shownWidth` CSS pixels wide, at the screen's resolution or better. */
export async function paint(
    page: PDFPageProxy,
    region: Box,
    shownWidth: number,
    signal: AbortSignal
): Promise<HTMLCanvasElement> {
    signal.throwIfAborted();
    const size = page.getViewport({ scale: 1 });
    const largestScale = Math.sqrt(MAX_CANVAS_PIXELS / (size.width * region.width * size.height * region.height));
    const scale = Math.min((shownWidth * Math.max(devicePixelRatio, MIN_PIXEL_RATIO)) / size.width, largestScale);
    const [pageWidth, pageHeight] = [size.width * scale, size.height * scale];
    const [left, top] = [Math.round(region.x * pageWidth), Math.round(region.y * pageHeight)];

    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(region.width * pageWidth));
    canvas.height = Math.max(1, Math.round(region.height * pageHeight));
    placeOnPage(canvas, {
        x: left / pageWidth,
        y: top / pageHeight,
        width: canvas.width / pageWidth,
        height: canvas.height / pageHeight
    });

    const task = page.render({ canvas, viewport: page.getViewport({ scale }), transform: [1, 0, 0, 1, -left, -top] });
    const cancel = (): void => task.cancel();
    signal.addEventListener('abort', cancel);
    try {
        await task.promise;
        signal.throwIfAborted();
        return canvas;
    } catch (error) {
        discardCanvas(canvas);
        throw error;
    } finally {
        signal.removeEventListener('abort', cancel);
    }
}
