// pdf.js decodes JPEGs in JavaScript, unless it finds a browser's ImageDecoder. This stands in for one, so that sharp
// decodes them, many times faster. pdf.js offers it only RGB pictures that have no mask.
import sharp, { type Sharp } from 'sharp';

import { type DecodedImage, RGBA, shrinkingOf } from './hugeImages';

/** What pdf.js makes of the decoder's answer. The sides are those that the PDF states. */
interface PassedJpeg {
    bitmap: ArrayBuffer;
    width: number;
    height: number;
}

// In a PDF, a JPEG's own colour profile does not count.
const pixelsOf = (jpeg: Uint8Array | ArrayBuffer, width: number, height: number): Sharp =>
    sharp(jpeg, { ignoreIcc: true }).resize(width, height, { fit: 'fill' }).ensureAlpha().raw();

/** Passes the file on as it is, since only the page that draws it knows what size it needs. */
export class ImageDecoder {
    constructor(private readonly file: { data: Uint8Array }) {}

    static isTypeSupported(type: string): Promise<boolean> {
        return Promise.resolve(type === 'image/jpeg');
    }

    async decode(): Promise<{ image: ArrayBuffer }> {
        // A damaged file fails this quick trial, and is left to pdf.js, which forgives more.
        await pixelsOf(this.file.data, 8, 8).toBuffer();
        return { image: new Uint8Array(this.file.data).buffer };
    }

    close(): void {}
}

export function isPassedJpeg(value: unknown): value is PassedJpeg {
    return (value as Partial<PassedJpeg> | null)?.bitmap instanceof ArrayBuffer;
}

export async function decodeJpeg({ bitmap, ...image }: PassedJpeg, pagePixels: number): Promise<DecodedImage> {
    const { width, height } = shrinkingOf(image, pagePixels);
    return { ...image, width, height, kind: RGBA, data: await pixelsOf(bitmap, width, height).toBuffer() };
}
