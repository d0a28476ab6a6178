import sharp from 'sharp';

import { PHOTO_LONG_SIDE, PHOTO_MAX_BYTES, PHOTO_QUALITIES } from '../../../contract/uploads.contract';
import { Refusal } from '../../errors';

const MAX_MEGAPIXELS = 25;

// Checked before the image library sees the file, since it would also open SVG, TIFF and more.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

function refuseUnreadable(): never {
    throw new Refusal(415, 'not_a_photo', 'That file could not be read as a JPEG, PNG or WebP photo.');
}

/** An upright JPEG within the photo limits, with nothing of the original but its pixels. */
export async function reencodePhoto(source: Buffer): Promise<Buffer> {
    if (!JPEG_PNG_OR_WEBP.test(source.toString('latin1', 0, 12))) refuseUnreadable();
    const image = sharp(source, { limitInputPixels: false, failOn: 'error' });

    // Only the header is read so far: a small file can claim enormous dimensions.
    const { width, height } = await image.metadata().catch(refuseUnreadable);
    if (width * height > MAX_MEGAPIXELS * 1_000_000) {
        throw new Refusal(413, 'photo_too_large', `Send a photo of ${MAX_MEGAPIXELS} megapixels or fewer.`);
    }

    image
        .autoOrient()
        .resize(PHOTO_LONG_SIDE, PHOTO_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' });
    for (const quality of PHOTO_QUALITIES) {
        const jpeg = await image.jpeg({ quality }).toBuffer().catch(refuseUnreadable);
        if (jpeg.length <= PHOTO_MAX_BYTES) return jpeg;
    }
    throw new Refusal(413, 'photo_too_large', 'That photo could not be made small enough.');
}
