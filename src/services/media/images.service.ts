import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { temporaryPathIn } from './temporaryFiles';

const LONG_SIDE = { thumb: 192, full: 1200 };
export type ImageSize = keyof typeof LONG_SIDE;

const MAX_SOURCE_PIXELS = 100_000_000;

/** Writes under a temporary name first, so that a reader never meets half a file. */
export async function writeWholeFile(file: string, content: Uint8Array): Promise<void> {
    await mkdir(path.dirname(file), { recursive: true });
    const partial = temporaryPathIn(path.dirname(file));
    try {
        await writeFile(partial, content);
        await rename(partial, file);
    } catch (error) {
        await rm(partial, { force: true });
        throw error;
    }
}

/**
 * Stores a catalogue picture at each size and gives the URL of each. Files are named by their source's hash, so
 * storing one again costs nothing and a URL never changes its content.
 */
export async function storeImage(publicDir: string, source: Buffer): Promise<Record<ImageSize, string>> {
    const hash = createHash('sha256').update(source).digest('hex').slice(0, 20);

    async function storeAt(size: ImageSize): Promise<string> {
        const name = `images/${hash.slice(0, 2)}/${hash.slice(2)}.${size}.webp`;
        const file = path.join(publicDir, name);
        if (!existsSync(file)) {
            const resized = sharp(source, { limitInputPixels: MAX_SOURCE_PIXELS })
                .autoOrient()
                .resize(LONG_SIDE[size], LONG_SIDE[size], { fit: 'inside', withoutEnlargement: true });
            await writeWholeFile(file, await resized.webp({ effort: 2 }).toBuffer());
        }
        return `/files/${name}`;
    }

    const [thumb, full] = await Promise.all([storeAt('thumb'), storeAt('full')]);
    return { thumb, full };
}
