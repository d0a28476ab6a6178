import clamp from 'lodash/clamp';

/** A picture as pdf.js has decoded it. A stencil has no `kind`. */
export interface DecodedImage {
    width: number;
    height: number;
    data: Uint8Array | Uint8ClampedArray;
    kind?: number;
}

// pdf.js's ImageKind.
const ONE_BIT = 1;
const RGB = 2;
export const RGBA = 3;

/** An A4 scan at 300 dpi is below this, and is left alone. */
const MIN_HUGE_PIXELS = 10_000_000;
const MAX_FACTOR = 64;

/** How many pixels of each square are inked. In both kinds of one-bit picture, ink is a clear bit. */
function inkCounts({ data, width, height }: DecodedImage, factor: number, columns: number, rows: number): Uint16Array {
    const counts = new Uint16Array(columns * rows);
    const rowBytes = Math.ceil(width / 8);
    for (let y = 0; y < height; y++) {
        const rowStart = Math.floor(y / factor) * columns;
        for (let byte = 0; byte < rowBytes; byte++) {
            const bits = data[y * rowBytes + byte] ?? 0xff;
            for (let x = byte * 8; bits !== 0xff && x < Math.min(width, byte * 8 + 8); x++) {
                const square = rowStart + Math.floor(x / factor);
                if (!(bits & (0x80 >> (x % 8)))) counts[square] = (counts[square] ?? 0) + 1;
            }
        }
    }
    return counts;
}

function greysOf(counts: Uint16Array, factor: number): Uint8ClampedArray {
    const data = new Uint8ClampedArray(counts.length * 3);
    counts.forEach((ink, at) => (data[at * 3] = data[at * 3 + 1] = data[at * 3 + 2] = 255 - (255 * ink) / factor ** 2));
    return data;
}

/** A square is inked if a line one pixel thick could cross it, so thin lines survive and specks do not. */
function stencilOf(counts: Uint16Array, factor: number, columns: number): Uint8Array {
    const rowBytes = Math.ceil(columns / 8);
    const data = new Uint8Array((rowBytes * counts.length) / columns).fill(0xff);
    counts.forEach((ink, at) => {
        const x = at % columns;
        const byte = Math.floor(at / columns) * rowBytes + (x >> 3);
        if (ink >= factor) data[byte] = (data[byte] ?? 0) & ~(0x80 >> (x % 8));
    });
    return data;
}

function averagesOf(image: DecodedImage, factor: number, columns: number, rows: number): Uint8ClampedArray {
    const channels = image.kind === RGB ? 3 : 4;
    return new Uint8ClampedArray(columns * rows * channels).map((_, at) => {
        const square = Math.floor(at / channels);
        const [left, top] = [(square % columns) * factor, Math.floor(square / columns) * factor];
        const [right, bottom] = [Math.min(left + factor, image.width), Math.min(top + factor, image.height)];
        let sum = 0;
        for (let y = top; y < bottom; y++) {
            for (let x = left; x < right; x++)
                sum += image.data[(y * image.width + x) * channels + (at % channels)] ?? 0;
        }
        return sum / ((right - left) * (bottom - top));
    });
}

/** How many times smaller a picture can be on a page of so many pixels, and its sides then. */
export function shrinkingOf(
    { width, height }: Pick<DecodedImage, 'width' | 'height'>,
    pagePixels: number
): { factor: number; width: number; height: number } {
    const surplus = width * height > MIN_HUGE_PIXELS ? (width * height) / pagePixels : 1;
    const factor = clamp(Math.floor(Math.sqrt(surplus)), 1, MAX_FACTOR);
    return { factor, width: Math.ceil(width / factor), height: Math.ceil(height / factor) };
}

/** Shrinks a picture that has many times the pixels of the page being drawn. Anything else is given back as it is. */
export function shrinkIfHuge(value: unknown, pagePixels: number): unknown {
    const image = value as DecodedImage | null;
    if (!image?.data) return value;
    const { factor, width, height } = shrinkingOf(image, pagePixels);
    if (factor === 1) return value;

    const smaller = { ...image, width, height };
    if (image.kind && image.kind !== ONE_BIT) return { ...smaller, data: averagesOf(image, factor, width, height) };
    const counts = inkCounts(image, factor, width, height);
    return image.kind
        ? { ...smaller, kind: RGB, data: greysOf(counts, factor) }
        : { ...smaller, data: stencilOf(counts, factor, width) };
}
