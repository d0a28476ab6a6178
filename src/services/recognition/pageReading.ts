// What the recognition worker does with one page of a PDF.
import sumBy from 'lodash/sumBy';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs' with { 'resolution-mode': 'import' };

import type { Scan } from '../../../contract/diagrams.contract';
import { joinPageText, type TextRun } from '../../../contract/pageText';
import { runsOfScan, SCAN_WIDTH } from '../../../contract/scanText';
import { layoutOf, type PageLayout } from '../diagrams/pageLayout';
import { withMissedCells } from '../diagrams/scannedTables';
import { cleaned } from './cleaning';
import { scaled } from './geometry';
import type { PagePicture } from './ink';
import { recognise } from './scans';
import { phrasesOf, rectOfWord, type Word, wordsOfRun } from './words';

export interface PageReading {
    layout: PageLayout;
    /** For a scanned page: its words, and all of its text with them. */
    scan?: Scan & { text: string };
}

/** Headers, footers and stamps lie within this share of the page's edge. */
const MARGIN = 0.12;
/** A watermark across a scan, or a title over one, is no more than this. */
const MAX_STAMP = { phrases: 2, letters: 60 };
/** Text at more of a slant than this, in radians, is a watermark or a dimension. */
const MAX_SLANT = 0.15;
const MAX_UNREADABLE_SHARE = 0.3;

async function ownTextOf(page: PDFPageProxy): Promise<{ runs: TextRun[]; placed: Word[] }> {
    const viewport = page.getViewport({ scale: 1 });
    const runs = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const placed = runs.map(({ str, width, transform }): Word => {
        const [along = 1, up = 0, ...rest] = transform as number[];
        const [leanX = 0, leanY = 1, startX = 0, startY = 0] = rest;
        const [x = 0, y = 0] = viewport.convertToViewportPoint(startX, startY) as number[];
        const [nextX = 0, nextY = 0] = viewport.convertToViewportPoint(startX + along, startY + up) as number[];
        const size = Math.hypot(leanX, leanY) * page.userUnit;
        return { text: str, x, y, width: width * page.userUnit, size, angle: Math.atan2(nextY - y, nextX - x) };
    });
    // A font that does not say what its characters are gives only codes, so its page must be read like a scan.
    const text = runs.map(({ str }) => str).join('');
    const isReadable = (text.match(/[\p{Cc}\p{Co}\ufffd]/gu)?.length ?? 0) <= text.length * MAX_UNREADABLE_SHARE;
    return { runs, placed: isReadable ? placed.filter((run) => run.text.trim() && run.size > 0) : [] };
}

function hasRealText(words: Word[], { width, height }: { width: number; height: number }): boolean {
    const isInside = (place: number, side: number): boolean => place > side * MARGIN && place < side * (1 - MARGIN);
    const body = words.filter(({ x, y, angle }) =>
        Math.abs(Math.sin(angle)) < 0.5 ? isInside(y, height) : isInside(x, width)
    );
    const phrases = phrasesOf(body, body[0]?.angle ?? 0);
    return phrases.length > MAX_STAMP.phrases || sumBy(body, ({ text }) => text.length) > MAX_STAMP.letters;
}

export async function readPage(page: PDFPageProxy, pictureOf: () => Promise<PagePicture>): Promise<PageReading> {
    const size = page.getViewport({ scale: 1 });
    const { runs, placed } = await ownTextOf(page);
    const straight = placed.filter(({ angle }) => Math.abs(Math.sin(2 * angle)) < 2 * MAX_SLANT);
    const words = straight.flatMap(wordsOfRun);
    if (hasRealText(words, size)) return { layout: layoutOf(words, size) };

    const whole = await pictureOf();
    const picture = cleaned(
        whole,
        straight.map((run) => scaled(rectOfWord(run), whole.pixelsPerPoint))
    );
    const found = await withMissedCells(await recognise(picture), picture);
    // A lone digit is too often misread for a scan's callouts to be taken from its text.
    const layout = { ...layoutOf([...words, ...found.flat()], size), labels: layoutOf(words, size).labels };
    const angle = found[0]?.[0]?.angle;
    if (angle === undefined) return { layout };

    const placeOf = (points: number): number => Math.round((points * SCAN_WIDTH) / size.width);
    const lines: Scan['lines'] = found.map((line) =>
        line.map((word) => [word.text, placeOf(word.x), placeOf(word.y), placeOf(word.width), placeOf(word.size) || 1])
    );
    const text = joinPageText([...runsOfScan({ lines }), ...runs]);
    return { layout, scan: { page: page.pageNumber, angle, lines, text } };
}
