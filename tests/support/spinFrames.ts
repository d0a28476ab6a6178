import { mkdtempSync } from 'node:fs';
import path from 'node:path';

import range from 'lodash/range';
import sharp from 'sharp';

/** A new folder of frames, where frame n is a grey of level 3n, so that a test can tell which one it sees. */
export async function writeSpinFrames(parent: string, count: number, width = 60) {
    const folder = mkdtempSync(path.join(parent, 'frames-'));
    for (const frame of range(1, count + 1)) {
        const background = { r: frame * 3, g: frame * 3, b: frame * 3 };
        await sharp({ create: { width, height: 60, channels: 3, background } }).toFile(
            path.join(folder, `turn ${frame}.png`)
        );
    }
    return folder;
}
