import { type Box, type Model, type Pixels, planesOf, withEvenLight } from './pixels';

/** The model takes sides that are multiples of this. */
const GRID = 32;
const TEXT_LIKELIHOOD = 0.3;
const MIN_MEAN_LIKELIHOOD = 0.5;
const MIN_CORE_PIXELS = 12;
/** The model marks only the core of a line. This is how far PP-OCR grows it again, by its area over its perimeter. */
const GROWTH = 1.6;
/** A core shorter than this, for its thickness, does not show which way its text runs. */
const MIN_TELLING_LENGTH = 3;

type Point = [x: number, y: number];

/** Each connected patch that the model takes for text. It clears the map as it goes. */
function coresIn(map: Float32Array, width: number): Point[][] {
    const cores: Point[][] = [];
    for (let start = 0; start < map.length; start++) {
        if ((map[start] ?? 0) < TEXT_LIKELIHOOD) continue;
        const core: Point[] = [];
        const waiting = [start];
        let sum = 0;
        for (let place = waiting.pop(); place !== undefined; place = waiting.pop()) {
            const likelihood = map[place] ?? 0;
            if (likelihood < TEXT_LIKELIHOOD) continue;
            const x = place % width;
            map[place] = 0;
            sum += likelihood;
            core.push([x, (place - x) / width]);
            waiting.push(place - width, place + width);
            if (x > 0) waiting.push(place - 1);
            if (x < width - 1) waiting.push(place + 1);
        }
        if (core.length >= MIN_CORE_PIXELS && sum / core.length >= MIN_MEAN_LIKELIHOOD) cores.push(core);
    }
    return cores;
}

/** The direction in which the cores are longest, each about its own centre. */
function directionOf(cores: Point[][]): number {
    let [difference, product] = [0, 0];
    for (const core of cores) {
        const centreX = core.reduce((sum, [x]) => sum + x, 0) / core.length;
        const centreY = core.reduce((sum, [, y]) => sum + y, 0) / core.length;
        for (const [x, y] of core) {
            difference += ((x - centreX) ** 2 - (y - centreY) ** 2) / core.length;
            product += ((x - centreX) * (y - centreY)) / core.length;
        }
    }
    return Math.atan2(2 * product, difference) / 2;
}

function boxAround(core: Point[], angle: number): Box {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
    for (const [x, y] of core) {
        left = Math.min(left, x * cos + y * sin);
        right = Math.max(right, x * cos + y * sin);
        top = Math.min(top, y * cos - x * sin);
        bottom = Math.max(bottom, y * cos - x * sin);
    }
    const [along, down] = [(left + right) / 2, (top + bottom) / 2];
    const centre = { x: along * cos - down * sin, y: along * sin + down * cos };
    return { ...centre, width: right - left, height: bottom - top, angle };
}

/**
 * A box around each line of text in an upright region, at any slant. One of the model's pixels stands for `scale` of
 * the picture's, each way. The boxes all point much the same way, which may be upside down.
 */
export async function findLines(model: Model, picture: Pixels, region: Box, scale: number): Promise<Box[]> {
    const sideOf = (side: number): number => Math.max(1, Math.round(side / scale / GRID)) * GRID;
    const [width, height] = [sideOf(region.width), sideOf(region.height)];
    const map = await model(withEvenLight(planesOf(picture, region, width, height)));
    const inPicture = ([x, y]: Point): Point => [
        region.x + ((x + 0.5) / width - 0.5) * region.width,
        region.y + ((y + 0.5) / height - 0.5) * region.height
    ];
    const cores = coresIn(map, width).map((core) => core.map(inPicture));

    const prevailing = directionOf(cores);
    return cores.map((core) => {
        const angle = directionOf([core]);
        const own = boxAround(core, Math.cos(angle - prevailing) < 0 ? angle + Math.PI : angle);
        const box = own.width >= own.height * MIN_TELLING_LENGTH ? own : boxAround(core, prevailing);
        const [length, thickness] = [box.width + scale, box.height + scale];
        const margins = (GROWTH * length * thickness) / (length + thickness);
        return { ...box, width: length + margins, height: thickness + margins };
    });
}
