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

const LIGHT_RADIUS = 24;
/** Keeps the grain of a bare surface from being made to look like print. */
const LEAST_SPREAD = 0.06;
const EVEN_SPREAD = 0.55;

/** Each value becomes a mean of those around it, by a running average in each of the four directions. */
function smoothed(values: Float32Array, width: number): Float32Array {
    const means = values.slice();
    function sweep(start: number, step: number, count: number): void {
        let mean = 0;
        for (let seen = 1, place = start; seen <= count; seen++, place += step) {
            means[place] = mean += ((means[place] ?? 0) - mean) / Math.min(seen, LIGHT_RADIUS);
        }
    }
    const height = values.length / width;
    for (let row = 0; row < height; row++) {
        sweep(row * width, 1, width);
        sweep((row + 1) * width - 1, -1, width);
    }
    for (let column = 0; column < width; column++) {
        sweep(column, width, height);
        sweep(values.length - width + column, -width, height);
    }
    return means;
}

/** Gives each neighbourhood the same brightness and contrast, so that print under glare or grease stands out too. */
export function withEvenLight({ data, width, height }: Planes): Planes {
    const area = width * height;
    const [even, squares] = [new Float32Array(data.length), new Float32Array(area)];
    for (let start = 0; start < data.length; start += area) {
        const plane = data.subarray(start, start + area);
        const detail = smoothed(plane, width);
        for (let place = 0; place < area; place++) {
            const difference = (detail[place] = (plane[place] ?? 0) - (detail[place] ?? 0));
            squares[place] = difference * difference;
        }
        const variances = smoothed(squares, width);
        for (let place = 0; place < area; place++) {
            const spread = LEAST_SPREAD + Math.sqrt(variances[place] ?? 0);
            even[start + place] = Math.max(-1, Math.min(1, ((detail[place] ?? 0) * EVEN_SPREAD) / spread));
        }
    }
    return { data: even, width, height };
}
