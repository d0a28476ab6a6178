import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';

import type { Db } from '../../database/schema';
import { OperatorError } from '../../errors';
import { storeImage } from '../media/images.service';
import { quoted } from './cells/column';
import type { ImportRun } from './kinds/kind';
import type { ImportRow } from './reading/rows';

const MAX_PICTURE_MEGABYTES = 50;
const ROWS_AT_ONCE = 4;

/** Is staged in place of a refused picture's URL, so that the pictures already stored are not cleared for it. */
export const REFUSED_PICTURE = 'refused';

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
        if (/\.hei[cf]$/i.test(name)) throw refusal('is a HEIC photo, which cannot be read. Save it as JPEG or PNG');
        throw refusal('cannot be read. Save it again as a JPEG, PNG or WebP of under 100 megapixels');
    }
}

/** Replaces the paths in one column by the URLs of the stored pictures. A row is taken even if its picture is not. */
export async function storePictures(db: Db, rows: ImportRow[], column: string, run: ImportRun): Promise<void> {
    const { runtime, folder, options, tally } = run;
    const store = memoize((given: string) =>
        storePictureFile(runtime.publicDir, resolveGivenPath(folder, given), given)
    );

    async function urlOf(given: string, line: number): Promise<string> {
        try {
            return await store(given);
        } catch (error) {
            if (!(error instanceof OperatorError)) throw error;
            options.onWarning?.({ line, reason: `${error.message} The row was taken without it.` });
            tally('refusedPicture');
            return REFUSED_PICTURE;
        }
    }

    async function storeRow(row: ImportRow): Promise<void> {
        const given = row[column] as string | string[];
        const urls = new Set<string>();
        for (const file of [given].flat()) urls.add(await urlOf(file, row.line));
        row[column] = Array.isArray(given) ? [...urls] : [...urls][0];
    }

    const pictured = rows.filter((row) => row[column]);
    for (const some of chunk(pictured, ROWS_AT_ONCE)) {
        await Promise.all(some.map(storeRow));
        // The database would take a long silence for a suspended import.
        await sql`select`.execute(db);
    }
}
