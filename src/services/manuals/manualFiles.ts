import { createHash } from 'node:crypto';
import { chmod, copyFile, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { CHECKSUM_BLOCK_BYTES } from '../../../contract/manuals.contract';
import { PAGE_IMAGE_WIDTHS } from '../../../contract/viewer.contract';
import { OperatorError } from '../../errors';
import { storeImage, writeWholeFile } from '../media/images.service';
import { temporaryPathIn } from '../media/temporaryFiles';
import { pageImageFileOf } from '../viewer/pageImageFiles';
import { readPdfText, renderPdfCover, UnreadablePdf } from './pdfEngine';

const MAX_MEGABYTES = 500;

/** A file that cannot become a manual. The message names the file and says why. */
export class ManualRefused extends OperatorError {
    constructor(file: string, reason: string) {
        super(`${path.basename(file)}: ${reason}`);
    }
}

export interface Checksums {
    sha256: string;
    blockHashes: string[];
    sizeBytes: number;
}

export interface StoredPdf extends Checksums {
    coverUrl: string;
    texts: string[];
}

/** Named by its content, so a range or a resumed download never mixes two revisions. */
export function manualFileOf(publicDir: string, sha256: string): string {
    return path.join(publicDir, 'manuals', `${sha256}.pdf`);
}

export async function checksumsOf(file: string): Promise<Checksums> {
    const found = await stat(file).catch(() => undefined);
    if (!found?.isFile()) throw new ManualRefused(file, 'there is no such file');
    if (found.size > MAX_MEGABYTES * 1e6) throw new ManualRefused(file, `the file is over ${MAX_MEGABYTES} MB`);
    const whole = createHash('sha256');
    const blockHashes: string[] = [];
    const handle = await open(file).catch(() => Promise.reject(new ManualRefused(file, 'the file cannot be opened')));
    const buffer = Buffer.allocUnsafe(CHECKSUM_BLOCK_BYTES);
    try {
        for (let position = 0; position < found.size; position += CHECKSUM_BLOCK_BYTES) {
            const block = buffer.subarray(0, (await handle.read({ buffer, position })).bytesRead);
            whole.update(block);
            blockHashes.push(createHash('sha256').update(block).digest('hex'));
        }
    } finally {
        await handle.close();
    }
    return { sha256: whole.digest('hex'), blockHashes, sizeBytes: found.size };
}

function refusing(source: string): (error: unknown) => never {
    return (error) => {
        throw error instanceof UnreadablePdf ? new ManualRefused(source, error.message) : error;
    };
}

/** Everything is derived from a copy, since the source may change while it is read. */
export async function storePdf(publicDir: string, source: string, stopping?: AbortSignal): Promise<StoredPdf> {
    const copy = temporaryPathIn(path.join(publicDir, 'manuals'));
    await mkdir(path.dirname(copy), { recursive: true });
    try {
        await copyFile(source, copy);
        await chmod(copy, 0o644);
        const checksums = await checksumsOf(copy);
        const texts = await readPdfText(copy, stopping).catch(refusing(source));
        const firstPage = await renderPdfCover(copy, PAGE_IMAGE_WIDTHS.small, stopping).catch(refusing(source));
        const cover = await storeImage(publicDir, firstPage);
        // Kept for the viewer too, so that the first reader does not wait for it.
        await writeWholeFile(pageImageFileOf(publicDir, checksums.sha256, 1, 'small'), firstPage);
        await rename(copy, manualFileOf(publicDir, checksums.sha256));
        return { ...checksums, texts, coverUrl: cover.thumb };
    } finally {
        await rm(copy, { force: true });
    }
}

/** For a dry run: refuses what `addManual` would, and stores nothing. */
export async function checkManualFile(source: string): Promise<void> {
    await checksumsOf(source);
    await readPdfText(source).catch(refusing(source));
}
