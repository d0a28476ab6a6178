// Draws the app's icons from a supplier's logo: `node scripts/draw-brand.mjs LOGO FOLDER`. mobile/app.config.ts runs it.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const SIDE = 1024;
const [logo, folder] = process.argv.slice(2);

/** Sized by its diagonal, so that a round mask cuts no corner off a logo of any shape. */
async function drawCentred(name, diagonalShare, background) {
    const { width, height } = (await sharp(logo).metadata()).autoOrient;
    const fittedWidth = Math.round((SIDE * diagonalShare * width) / Math.hypot(width, height));
    const input = await sharp(logo).autoOrient().resize(fittedWidth).png().toBuffer();
    await sharp({ create: { width: SIDE, height: SIDE, channels: 4, background } })
        .composite([{ input }])
        .toFile(path.join(folder, name));
}

mkdirSync(folder, { recursive: true });
await drawCentred('icon.png', 0.9, 'white');
// Android shows only the middle 61% of an adaptive icon for certain.
await drawCentred('mark.png', 0.6, 'transparent');
await sharp(logo).autoOrient().resize(480, 216, { fit: 'inside' }).toFile(path.join(folder, 'logo.webp'));
