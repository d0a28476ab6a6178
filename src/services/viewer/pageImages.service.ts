import { existsSync } from 'node:fs';

import { PAGE_IMAGE_WIDTHS, type PageImageSize } from '../../../contract/viewer.contract';
import type { Db } from '../../database/schema';
import { notFound, Refusal } from '../../errors';
import { manualFileOf } from '../manuals/manualFiles';
import { manualById } from '../manuals/manuals.service';
import { renderPdfPage, UnreadablePdf } from '../manuals/pdfEngine';
import { writeWholeFile } from '../media/images.service';
import { pageImageFileOf } from './pageImageFiles';

/** Past this a picture would arrive later than the PDF's own page, so it is refused at once. */
export const MAX_PAGES_WAITING = 16;

export interface PageImageWanted {
    id: string;
    sha256: string;
    page: number;
    size: PageImageSize;
}

const rendering = new Map<string, Promise<void>>();

async function render(publicDir: string, { sha256, page, size }: PageImageWanted, file: string): Promise<void> {
    try {
        await writeWholeFile(file, await renderPdfPage(manualFileOf(publicDir, sha256), page, PAGE_IMAGE_WIDTHS[size]));
    } catch (error) {
        throw error instanceof UnreadablePdf
            ? new Refusal(422, 'unreadable_page', 'That page cannot be drawn.')
            : error;
    } finally {
        rendering.delete(file);
    }
}

/** The file that holds a page's picture. It is drawn when first asked for, and kept. */
export async function pageImage(db: Db, publicDir: string, wanted: PageImageWanted): Promise<string> {
    const { sha256, pages } = await manualById(db, wanted.id);
    if (wanted.sha256 !== sha256 || wanted.page > pages) throw notFound('page');
    const file = pageImageFileOf(publicDir, sha256, wanted.page, wanted.size);
    if (existsSync(file)) return file;

    if (!rendering.has(file)) {
        if (rendering.size >= MAX_PAGES_WAITING) {
            throw new Refusal(429, 'too_many_requests', 'Too many pages are being drawn. Try again shortly.');
        }
        rendering.set(file, render(publicDir, wanted, file));
    }
    await rendering.get(file);
    return file;
}
