// The worker process of manualPages.ts.
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { LRUCache } from 'lru-cache';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs' with { 'resolution-mode': 'import' };
import sharp from 'sharp';

import { serveTasks } from '../../work/serveTasks';
import { calloutsOn } from '../diagrams/callouts';
import type { PageLayout } from '../diagrams/pageLayout';
import { openPdf, renderPixels } from '../manuals/pdfPages';
import { unloadProseReader } from './engines';
import { grown, type Rect, scaled } from './geometry';
import { grownClearOfInk, type PagePicture, thresholdOf } from './ink';
import { readPage } from './pageReading';

export type PageWork =
    | { kind: 'page' }
    | { kind: 'callouts'; layout: PageLayout; keys: string[] }
    | { kind: 'thumbnail'; area: Rect; angle: number };
export type RecognitionTask = PageWork & { file: string; page: number };

const PIXELS_PER_POINT = 300 / 72;
/** An A4 page at that resolution. A larger page is drawn more coarsely, so that memory stays bounded. */
const MAX_PIXELS = 9_000_000;
/** With both models loaded, there may be too little of the worker's memory left to draw in. */
const MAX_BYTES_BEFORE_DRAWING = 470_000_000;
/** Thin lines fade as a drawing shrinks, so they are darkened. */
const THUMBNAIL = { side: 320, marginShare: 0.04, stepShare: 0.015, contrast: 1.6 };

let opened: { file: string; pdf: PDFDocumentProxy } | undefined;
/** A page is looked at again once the table after it has been read. */
const pictures = new LRUCache<number, PagePicture>({ max: 4 });

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc') as () => void;

/** Each pixel has its red in the lowest byte, then its green and its blue. */
function greysOf(pixels: Int32Array): Uint8Array {
    const greys = new Uint8Array(pixels.length);
    for (let place = 0; place < pixels.length; place++) {
        const pixel = pixels[place] as number;
        greys[place] = (3 * (pixel & 255) + 4 * ((pixel >> 8) & 255) + ((pixel >> 16) & 255)) >> 3;
    }
    return greys;
}

async function drawInGrey(pdf: PDFDocumentProxy, number: number): Promise<PagePicture> {
    const page = await pdf.getPage(number);
    const size = page.getViewport({ scale: 1 });
    const pixelsPerPoint = Math.min(PIXELS_PER_POINT, Math.sqrt(MAX_PIXELS / (size.width * size.height)));
    const { data: colours, width, height } = await renderPixels(pdf, page, pixelsPerPoint);
    const data = greysOf(new Int32Array(colours.buffer, colours.byteOffset, width * height));
    return { data, width, height, pixelsPerPoint, threshold: thresholdOf(data) };
}

async function pictureOf(pdf: PDFDocumentProxy, number: number): Promise<PagePicture> {
    const kept = pictures.get(number);
    if (kept) return kept;
    if (process.memoryUsage.rss() > MAX_BYTES_BEFORE_DRAWING) await unloadProseReader();
    const picture = await drawInGrey(pdf, number);
    pictures.set(number, picture);
    // Drawing leaves some 200 MB in canvases, which the collector does not count and would leave to pile up.
    await setImmediate();
    collectGarbage();
    await setImmediate();
    return picture;
}

/** `area` spans the callouts, and the drawing may reach beyond them. */
function thumbnailOf(picture: PagePicture, area: Rect, angle: number): Promise<Buffer> {
    const { data, width, height, pixelsPerPoint } = picture;
    const spanned = grown(scaled(area, pixelsPerPoint), width * THUMBNAIL.marginShare);
    const wanted = grownClearOfInk(picture, spanned, Math.max(width, height) * THUMBNAIL.stepShare);
    const [left, top] = [Math.max(0, Math.floor(wanted.left)), Math.max(0, Math.floor(wanted.top))];
    const [right, bottom] = [Math.min(width, Math.ceil(wanted.right)), Math.min(height, Math.ceil(wanted.bottom))];
    return sharp(data, { raw: { width, height, channels: 1 } })
        .extract({ left, top, width: right - left, height: bottom - top })
        .resize(THUMBNAIL.side, THUMBNAIL.side, { fit: 'inside' })
        .rotate(Math.round((-angle * 180) / Math.PI))
        .linear(THUMBNAIL.contrast, 255 * (1 - THUMBNAIL.contrast))
        .webp({ quality: 50 })
        .toBuffer();
}

async function perform(task: RecognitionTask): Promise<unknown> {
    if (opened?.file !== task.file) {
        await opened?.pdf.destroy();
        opened = undefined;
        pictures.clear();
    }
    const { pdf } = (opened ??= { file: task.file, pdf: await openPdf(task.file) });
    const picture = (): Promise<PagePicture> => pictureOf(pdf, task.page);
    switch (task.kind) {
        case 'page':
            return readPage(await pdf.getPage(task.page), picture);
        case 'callouts':
            return calloutsOn(task.layout, await picture(), new Set(task.keys));
        case 'thumbnail':
            return thumbnailOf(await picture(), task.area, task.angle);
    }
}

sharp.cache(false);
sharp.concurrency(1);
serveTasks(perform);
