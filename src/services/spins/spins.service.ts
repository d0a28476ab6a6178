import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MAX_SPIN_FRAMES, MIN_SPIN_FRAMES, type SpinSet } from '../../../contract/spins.contract';
import type { Db } from '../../database/schema';
import { notFound, Refusal } from '../../errors';
import type { Runtime } from '../../runtime';
import { WorkQueue } from '../../work/workQueue';
import { writeWholeFile } from '../media/images.service';

const FRAME_LONG_SIDE = 1000;
const PICTURE_NAME = /^[^.].*\.(jpe?g|png|webp|avif|tiff?|gif|svg)$/i;

// sharp shares its threads with files and compression, which a whole set at once would hold up.
const frameWork = new WorkQueue({ atOnce: 3, atOncePerOwner: 3 });

function refuse(message: string): never {
    throw new Refusal(400, 'invalid_spin_set', message);
}

function refuseFrame(file: string): never {
    return refuse(`${path.basename(file)} is not a picture that can be read.`);
}

/** The pictures of a folder in the order of their names, 2 before 10. Refuses a folder that cannot be a set. */
export async function findSpinFrames(folder: string): Promise<string[]> {
    const names = await readdir(folder).catch(() => refuse(`The folder ${folder} cannot be read.`));
    const files = names
        .filter((name) => PICTURE_NAME.test(name))
        .sort(new Intl.Collator('en', { numeric: true }).compare)
        .map((name) => path.join(folder, name));
    if (files.length < MIN_SPIN_FRAMES || files.length > MAX_SPIN_FRAMES) {
        refuse(`A 360° set needs ${MIN_SPIN_FRAMES} to ${MAX_SPIN_FRAMES} pictures; ${folder} has ${files.length}.`);
    }
    for (const file of files) {
        await sharp(file)
            .metadata()
            .catch(() => refuseFrame(file));
    }
    return files;
}

/** Frames are kept under the hash of them all, so storing a set again costs nothing and a URL never changes. */
export async function storeFrames(publicDir: string, files: string[], signal?: AbortSignal): Promise<string> {
    const hash = createHash('sha256');
    for (const file of files) hash.update(await readFile(file));
    const folder = `spins/${hash.digest('hex').slice(0, 20)}`;

    async function storeFrame(file: string, index: number): Promise<void> {
        const stored = path.join(publicDir, folder, `${index + 1}.webp`);
        if (existsSync(stored)) return;
        const frame = sharp(await readFile(file))
            .autoOrient()
            .resize(FRAME_LONG_SIDE, FRAME_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
            // The viewer lays one frame over another, so none may be transparent.
            .flatten({ background: 'white' })
            .webp({ effort: 2 });
        await writeWholeFile(stored, await frame.toBuffer().catch(() => refuseFrame(file)));
    }

    await Promise.all(
        files.map((file, index) => frameWork.run({ owner: folder, signal }, () => storeFrame(file, index)))
    );
    return `/files/${folder}/{frame}.webp`;
}

/** Makes a folder's pictures the part's 360° view, in place of any that it had. Call it outside a transaction. */
export async function storeSpinSet(
    { database, publicDir }: Runtime,
    partId: string,
    folder: string,
    stopping?: AbortSignal
): Promise<void> {
    const files = await findSpinFrames(folder);
    const frameUrlPattern = await storeFrames(publicDir, files, stopping);
    await database.system.transaction().execute(async (db) => {
        const sameFrames = await db
            .selectFrom('spinSets')
            .select('id')
            .where('frameUrlPattern', '=', frameUrlPattern)
            .executeTakeFirst();
        const added = db.insertInto('spinSets').values({ frameCount: files.length, frameUrlPattern }).returning('id');
        const { id } = sameFrames ?? (await added.executeTakeFirstOrThrow());
        // The set that it had stays, since devices may still hold its id.
        await db
            .updateTable('parts')
            .set({ spinSetId: id })
            .where('id', '=', partId)
            .returning('id')
            .executeTakeFirstOrThrow(() => notFound('part'));
    });
}

export function findSpinSet(db: Db, id: string): Promise<SpinSet> {
    return db
        .selectFrom('spinSets')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('360° view'));
}
