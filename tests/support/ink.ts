import sharp from 'sharp';

/** The share of a picture's pixels that are dark. A blank page has none. */
export async function inkShareOf(picture: Buffer) {
    const pixels = await sharp(picture).flatten({ background: 'white' }).greyscale().raw().toBuffer();
    return pixels.filter((shade) => shade < 128).length / pixels.length;
}
