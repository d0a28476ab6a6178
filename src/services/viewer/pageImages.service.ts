import { existsSync } from 'node:fs';

import { LRUCache } from 'lru-cache';

import { PAGE_IMAGE_WIDTHS, type PageImageSize } from '../../../contract/viewer.contract';
import type { Db } from '../../database/schema';
import { notFound, Refusal } from '../../errors';
import { SharedWork } from '../../work/sharedWork';
import { manualFileOf } from '../manuals/manualFiles';
import { manualById } from '../manuals/manuals.service';
import { renderPdfPage, UnreadablePdf } from '../manuals/pdfEngine';
import { writeWholeFile } from '../media/images.service';
import { pageImageFileOf } from './pageImageFiles';

export interface PageImageWanted {
    id: string;
    sha256: string;
    page: number;
    size: PageImageSize;
}

const UNDRAWABLE = new Refusal(422, 'unreadable_page', 'That page cannot be drawn.');

const drawings = new SharedWork<void>();
// A page that passed a limit would pass it again, at the same cost.
const undrawable = new LRUCache<string, true>({ max: 10_000, ttl: 3_600_000 });

/** The file that holds a page's picture. It is drawn when first asked for, and kept. */
export async function pageImage(
    db: Db,
    publicDir: string,
    wanted: PageImageWanted,
    signal?: AbortSignal
): Promise<string> {
    const { sha256, pages } = await manualById(db, wanted.id);
    const { page, size } = wanted;
    if (wanted.sha256 !== sha256 || page > pages) throw notFound('page');
    const file = pageImageFileOf(publicDir, sha256, page, size);
    if (existsSync(file)) return file;
    if (undrawable.has(file)) throw UNDRAWABLE;

    await drawings.join(file, signal, async (unwanted) => {
        const pdf = manualFileOf(publicDir, sha256);
        const picture = await renderPdfPage(pdf, page, PAGE_IMAGE_WIDTHS[size], unwanted).catch((error: unknown) => {
            if (!(error instanceof UnreadablePdf)) throw error;
            undrawable.set(file, true);
            throw UNDRAWABLE;
        });
        await writeWholeFile(file, picture);
    });
    return file;
}
