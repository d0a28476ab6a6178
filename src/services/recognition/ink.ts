// Finds the separate shapes on a page's picture, and the rows of them that could be print.
import isEqual from 'lodash/isEqual';

import type { Pixels } from '../../../recognition/pixels';
import { heightOf, type Rect, rectAround, widthOf } from './geometry';

/** A page in grey, with one byte a pixel. */
export interface PagePicture extends Pixels {
    data: Uint8Array;
    pixelsPerPoint: number;
    /** Anything darker is ink. */
    threshold: number;
}

/** Pixels of one shade that touch each other. */
export interface Shape extends Rect {
    area: number;
}

/** Shapes side by side, as the letters of a word are. */
export interface Row extends Rect {
    shapes: Shape[];
}

export type Shade = 'dark' | 'light';

const INK_SHARE_OF_PAPER = 0.68;
const DARKEST_PAPER = 140;
const MIN_SHAPE_PIXELS = 7;
/** The largest letter, as a share of the page's longer side. */
const MAX_LETTER_SHARE = 1 / 30;
/** Two or three letters may have run together. */
const MAX_LETTER_ASPECT = 2.4;

/** Old scans have grey paper, so the page's commonest light shade is taken for white. */
export function thresholdOf(grey: Uint8Array): number {
    const counts = new Uint32Array(256);
    for (let place = 0; place < grey.length; place += 97) {
        const shade = grey[place] ?? 0;
        counts[shade] = (counts[shade] ?? 0) + 1;
    }
    const light = counts.subarray(DARKEST_PAPER);
    return (DARKEST_PAPER + light.lastIndexOf(Math.max(...light))) * INK_SHARE_OF_PAPER;
}

export function hasShade({ data, width, threshold }: PagePicture, shade: Shade, x: number, y: number): boolean {
    const grey = x < 0 || x >= width ? undefined : data[Math.floor(y) * width + Math.floor(x)];
    return grey !== undefined && grey < threshold === (shade === 'dark');
}

/** The share of a rectangle that has the shade. */
export function shareShaded(picture: PagePicture, shade: Shade, { left, top, right, bottom }: Rect): number {
    let [shaded, all] = [0, 0];
    for (let y = Math.round(top); y < Math.round(bottom); y++) {
        for (let x = Math.round(left); x < Math.round(right); x++, all++) {
            shaded += Number(hasShade(picture, shade, x, y));
        }
    }
    return shaded / (all || 1);
}

/** Moves each edge of a rectangle outwards, a step at a time, until it cuts through nothing that is drawn. */
export function grownClearOfInk(picture: PagePicture, rect: Rect, step: number): Rect {
    const { left, top, right, bottom } = rect;
    const stepOver = (edge: Partial<Rect>): number =>
        shareShaded(picture, 'dark', { ...rect, ...edge }) > 0 ? step : 0;
    const wider = {
        left: left - stepOver({ right: left + 1 }),
        top: top - stepOver({ bottom: top + 1 }),
        right: right + stepOver({ left: right - 1 }),
        bottom: bottom + stepOver({ top: bottom - 1 })
    };
    return isEqual(wider, rect) ? rect : grownClearOfInk(picture, wider, step);
}

interface Growing extends Shape {
    joinedTo?: Growing;
}

interface Run {
    start: number;
    end: number;
    shape: Growing;
}

function wholeOf(run: Run): Growing {
    while (run.shape.joinedTo) run.shape = run.shape.joinedTo;
    return run.shape;
}

function absorb(shape: Growing, part: Growing): void {
    if (shape === part) return;
    shape.left = Math.min(shape.left, part.left);
    shape.top = Math.min(shape.top, part.top);
    shape.right = Math.max(shape.right, part.right);
    shape.bottom = Math.max(shape.bottom, part.bottom);
    shape.area += part.area;
    part.joinedTo = shape;
}

function endOfInk(line: Uint8Array, place: number, threshold: number): number {
    while (place < line.length && (line[place] as number) < threshold) place++;
    return place;
}

function endOfPaper(line: Uint8Array, place: number, threshold: number): number {
    while (place < line.length && (line[place] as number) >= threshold) place++;
    return place;
}

/** Joins each line's runs of pixels to those above. Specks are dropped as they end, so a photograph costs no memory. */
export function shapesOf({ data, width, height, threshold }: PagePicture, shade: Shade): Shape[] {
    const shapes = new Set<Shape>();
    const isDark = shade === 'dark';
    // Ink joins at corners, so paper must not, or it would leak through a thin line.
    const reach = Number(isDark);
    const [skipOwn, skipOthers] = isDark ? [endOfInk, endOfPaper] : [endOfPaper, endOfInk];
    const limit = Math.ceil(threshold);
    let above: Run[] = [];
    for (let y = 0; y <= height; y++) {
        const line = data.subarray(y * width, (y + 1) * width);
        const runs: Run[] = [];
        for (let end = 0, first = 0; ;) {
            const start = skipOthers(line, end, limit);
            end = skipOwn(line, start, limit);
            if (start === end) break;
            const run = { start, end, shape: { left: start, right: end, top: y, bottom: y + 1, area: end - start } };
            while ((above[first]?.end ?? Infinity) + reach <= start) first++;
            for (let next = first, over = above[next]; over && over.start < end + reach; over = above[++next]) {
                absorb(wholeOf(over), wholeOf(run));
            }
            runs.push(run);
        }
        for (const shape of above.map(wholeOf)) {
            if (shape.bottom === y && Math.max(widthOf(shape), heightOf(shape)) >= MIN_SHAPE_PIXELS) shapes.add(shape);
        }
        above = runs;
    }
    return [...shapes];
}

/** Swaps across and down, so that print running up or down the page can be treated as level. */
export function transposed<Item extends Rect>(item: Item): Item {
    return { ...item, left: item.top, top: item.left, right: item.bottom, bottom: item.right };
}

/** The shapes that have the size and build of a letter. */
export function lettersAmong(shapes: Shape[], picture: PagePicture): Shape[] {
    const tallest = Math.max(picture.width, picture.height) * MAX_LETTER_SHARE;
    return shapes.filter((shape) => {
        const [width, height] = [widthOf(shape), heightOf(shape)];
        const isSized = height >= MIN_SHAPE_PIXELS && height <= tallest && width <= height * MAX_LETTER_ASPECT;
        return isSized && shape.area > width * height * 0.14;
    });
}

/** `maxGap` is a share of the letters' height. */
export function rowsOf(letters: Shape[], maxGap: number): Row[] {
    const rows: Row[] = [];
    let open: Row[] = [];
    for (const letter of letters.toSorted((one, other) => one.left - other.left)) {
        open = open.filter((row) => letter.left - row.right <= maxGap * heightOf(row));
        const row = open.find((each) => {
            const [low, high] = [
                Math.min(heightOf(each), heightOf(letter)),
                Math.max(heightOf(each), heightOf(letter))
            ];
            const overlap = Math.min(each.bottom, letter.bottom) - Math.max(each.top, letter.top);
            return low > high * 0.55 && overlap > low * 0.7 && letter.left > each.right - low * 0.3;
        });
        if (row) Object.assign(row, rectAround([row, letter])).shapes.push(letter);
        else {
            const started = { ...rectAround([letter]), shapes: [letter] };
            rows.push(started);
            open.push(started);
        }
    }
    return rows;
}
