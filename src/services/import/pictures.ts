import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';

import { OperatorError } from '../../errors';
import { storeImage } from '../media/images.service';
import { quoted } from './cells/column';
import type { ImportBatch, ImportRow } from './reading/rows';

const MAX_PICTURE_MEGABYTES = 50;
const ROWS_AT_ONCE = 4;

/** Paths written on Windows have backslashes. */
export function resolveGivenPath(folder: string, given: string): string {
    return path.resolve(folder, given.replaceAll('\\', '/'));
}

/** Resizes and stores a picture, and gives its URL. `name` is what a refusal calls it. */
export async function storePictureFile(publicDir: string, file: string, name: string): Promise<string> {
    const refusal = (problem: string): Error => new OperatorError(`The picture ${quoted(name)} ${problem}.`);
    if (/^https?:/i.test(name)) throw refusal('is a web address. Download it and give its path');
    const found = await stat(file).catch(() => undefined);
    if (!found?.isFile()) throw refusal('was not found');
    if (found.size > MAX_PICTURE_MEGABYTES * 2 ** 20) throw refusal(`is over ${MAX_PICTURE_MEGABYTES} MB`);
    const source = await readFile(file).catch(() => Promise.reject(refusal('cannot be opened')));
    try {
        return (await storeImage(publicDir, source)).full;
    } catch (error) {
        // A full disk is no fault of the picture's.
        if ((error as NodeJS.ErrnoException).syscall) throw error;
        throw refusal(`cannot be read: ${(error as Error).message.split('\n')[0]}`);
    }
}

/** Replaces the paths in one column by the URLs of the stored pictures, and refuses rows whose pictures fail. */
export async function storePictures(
    batch: ImportBatch,
    column: string,
    { folder, publicDir }: { folder: string; publicDir: string }
): Promise<ImportBatch> {
    const refusals = [...batch.refusals];
    const store = memoize((given: string) => storePictureFile(publicDir, resolveGivenPath(folder, given), given));

    async function storeRow(row: ImportRow): Promise<void> {
        const given = row[column] as string | string[];
        const urls = new Set<string>();
        try {
            for (const file of [given].flat()) urls.add(await store(file));
            row[column] = Array.isArray(given) ? [...urls] : [...urls][0];
        } catch (error) {
            if (!(error instanceof OperatorError)) throw error;
            refusals.push({ line: row.line, reason: error.message });
        }
    }

    const pictured = batch.rows.filter((row) => row[column]);
    for (const rows of chunk(pictured, ROWS_AT_ONCE)) await Promise.all(rows.map(storeRow));
    const refused = new Set(refusals.map(({ line }) => line));
    return { ...batch, refusals, rows: batch.rows.filter(({ line }) => !refused.has(line)) };
}
