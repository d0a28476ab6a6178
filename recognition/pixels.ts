// Cuts a box out of a picture, in the form that the PP-OCR models take.

export interface Pixels {
    /** Row by row, with 1 (grey), 3 (RGB) or 4 (RGBA) bytes a pixel. */
    data: Uint8Array | Uint8ClampedArray;
    width: number;
    height: number;
}

/** A rectangle about its centre. Its width lies along `angle`, which is in radians, clockwise from the right. */
export interface Box {
    x: number;
    y: number;
    width: number;
    height: number;
    angle: number;
}

/** Three planes, blue, green and red, with values from -1 to 1. */
export interface Planes {
    data: Float32Array;
    width: number;
    height: number;
}

/** One of the models, loaded by whichever runtime the platform has. */
export type Model = (input: Planes) => Promise<Float32Array>;

export function wholeOf({ width, height }: Pixels): Box {
    return { x: width / 2, y: height / 2, width, height, angle: 0 };
}

/** The box, turned upright and scaled to the given size. Beyond the picture's edge, the edge repeats. */
export function planesOf(picture: Pixels, box: Box, width: number, height: number): Planes {
    const source = picture.data;
    const channels = source.length / (picture.width * picture.height);
    const rowLength = picture.width * channels;
    const area = width * height;
    const data = new Float32Array(3 * area).fill(-1);
    // Shrinking takes several samples for each pixel, or thin strokes would fall between them.
    const samples = Math.max(1, Math.round(box.height / height));
    const share = 2 / 255 / samples ** 2;
    const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];

    for (let row = 0; row < height * samples; row++) {
        const down = ((row + 0.5) / (height * samples) - 0.5) * box.height;
        for (let column = 0; column < width * samples; column++) {
            const along = ((column + 0.5) / (width * samples) - 0.5) * box.width;
            const x = Math.max(0, Math.min(picture.width - 1, box.x + along * cos - down * sin - 0.5));
            const y = Math.max(0, Math.min(picture.height - 1, box.y + along * sin + down * cos - 0.5));
            const right = x - Math.floor(x);
            const below = y - Math.floor(y);
            const corner = Math.floor(y) * rowLength + Math.floor(x) * channels;
            const target = Math.floor(row / samples) * width + Math.floor(column / samples);
            for (let plane = 0; plane < 3; plane++) {
                const upper = channels === 1 ? corner : corner + 2 - plane;
                const lower = upper + rowLength;
                const top = (source[upper] ?? 0) * (1 - right) + (source[upper + channels] ?? 0) * right;
                const bottom = (source[lower] ?? 0) * (1 - right) + (source[lower + channels] ?? 0) * right;
                const place = plane * area + target;
                data[place] = (data[place] ?? 0) + (top * (1 - below) + bottom * below) * share;
            }
        }
    }
    return { data, width, height };
}

/** Spreads faint print over the whole range from black to white. */
export function withFullContrast(planes: Planes): Planes {
    let [darkest, lightest] = [1, -1];
    for (const value of planes.data) {
        if (value < darkest) darkest = value;
        if (value > lightest) lightest = value;
    }
    const gain = 2 / (lightest - darkest || 2);
    return { ...planes, data: planes.data.map((value) => (value - darkest) * gain - 1) };
}
