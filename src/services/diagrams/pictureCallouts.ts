// Reads callouts that are part of a picture. A model that is given the whole page misses most of them, so each small
// row of shapes is cut out and read alone.
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {
    centreOf,
    grown,
    heightOf,
    holds,
    QUARTER_TURN,
    type Rect,
    rectAround,
    widthOf
} from '../recognition/geometry';
import { hasShade, type PagePicture, type Shade, type Shape, shapesOf } from '../recognition/ink';
import { median } from '../recognition/statistics';
import { asDigits, readAlone, rowsAlong, SURE } from './shortPrint';
import { crowding, isCutShort, type Lettering, sizeOf, strokeOf } from './surroundings';
import { calloutKeyOf } from './vocabulary';

export interface Sighting extends Lettering {
    key: string;
}

interface Candidate extends Lettering {
    /** Lower is likelier to be a callout. */
    doubt: number;
    /** The height of the balloon that it was found in. */
    balloon?: number;
}

type Reading = Sighting & Candidate;

/** A page has no drawing unless some shape is this large each way, as a share of the page's width. */
const MIN_DRAWING_SHARE = 0.03;
const MAX_CROWDING = 0.3;
/** Callouts of one drawing differ in height by less than this share. */
const HEIGHT_TOLERANCE = 0.14;
const STROKE_TOLERANCE = 0.3;
const READS_TO_LEARN_STYLE = 40;
const LABELS_TO_LEARN_STYLE = 8;
const READS_PER_LABEL = 4;
/** What lies beyond this share of a balloon's radius is its outline. */
const BALLOON_INSIDE = 0.9;

/** The print inside a round hole. It is found this way even where it touches the balloon's outline. */
function printInside(picture: PagePicture, hole: Shape): Rect | undefined {
    const [width, height, centre] = [widthOf(hole), heightOf(hole), centreOf(hole)];
    const fill = hole.area / (width * height);
    if (Math.abs(width / height - 1) > 0.15 || fill < 0.45 || fill > 0.78) return undefined;
    let print = rectAround([]);
    for (let y = hole.top; y < hole.bottom; y++) {
        for (let x = hole.left; x < hole.right; x++) {
            const far = 2 * Math.hypot((x + 0.5 - centre.x) / width, (y + 0.5 - centre.y) / height);
            if (far > BALLOON_INSIDE || !hasShade(picture, 'dark', x, y)) continue;
            print = rectAround([print, { left: x, right: x + 1, top: y, bottom: y + 1 }]);
        }
    }
    const share = heightOf(print) / height;
    return share > 0.25 && share < 0.75 && holds(grown(hole, -0.38 * width), centreOf(print)) ? print : undefined;
}

function candidatesIn(
    picture: PagePicture,
    shapes: Record<Shade, Shape[]>,
    angle: number,
    longest: number
): Candidate[] {
    const largestBalloon = Math.max(picture.width, picture.height) / 15;
    const ballooned = shapes.light.flatMap((hole): Candidate[] => {
        const print = heightOf(hole) > 16 && heightOf(hole) < largestBalloon && printInside(picture, hole);
        return print ? [{ ...print, shade: 'dark', angle, doubt: -1, balloon: heightOf(hole) }] : [];
    });
    const loose = (['dark', 'light'] as const).flatMap((shade) =>
        rowsAlong(shapes[shade], picture, angle).flatMap((row): Candidate[] => {
            const print = { ...row, shade, angle };
            if (row.letters > longest || ballooned.some((each) => holds(each, centreOf(print)))) return [];
            const crowded = crowding(picture, print, 0.15);
            const doubt = crowded - Number(row.letters > 1) * 0.05 - sizeOf(print).height / picture.height;
            return crowded < (shade === 'dark' ? MAX_CROWDING : 0.1) ? [{ ...print, doubt }] : [];
        })
    );
    return sortBy([...ballooned, ...loose], 'doubt');
}

function isAsTall(height: number, print: Lettering): boolean {
    return Math.abs(sizeOf(print).height - height) <= Math.max(1, height * HEIGHT_TOLERANCE);
}

/** Of the groups that share a height, the one that has the most different labels. */
export function commonestStyle<Seen extends Sighting>(
    seen: Seen[],
    countOf: (style: Seen[]) => number = labelCountOf
): Seen[] {
    const styles = seen.map((one) => seen.filter((other) => isAsTall(sizeOf(one).height, other)));
    return maxBy(styles, countOf) ?? [];
}

export function labelCountOf(seen: { key: string }[]): number {
    return new Set(seen.map(({ key }) => key)).size;
}

/**
 * All that is printed in the style of the drawing's callouts, whether `keys` has it or not. The likeliest shapes are
 * read first, to learn that style; round bits of the drawing can read as digits, but seldom share it.
 */
export async function readPictureCallouts(
    picture: PagePicture,
    upright: number,
    keys: Set<string>,
    isOpen: (place: Rect) => boolean
): Promise<Sighting[]> {
    const dark = shapesOf(picture, 'dark').filter(isOpen);
    if (!dark.some((shape) => Math.min(widthOf(shape), heightOf(shape)) > picture.width * MIN_DRAWING_SHARE)) return [];
    const shapes = { dark, light: shapesOf(picture, 'light').filter(isOpen) };
    const longest = Math.max(3, ...[...keys].map(({ length }) => length));

    async function read(print: Candidate): Promise<Reading[]> {
        const { text, confidence } = await readAlone(picture, print);
        const { length, height } = sizeOf(print);
        const readings = [text, asDigits(text)].map(calloutKeyOf);
        const key = readings.find((each) => each && keys.has(each)) ?? (/^[1-9]/.test(text) ? readings[0] : undefined);
        return key && confidence >= SURE && length < height * text.length * 1.1 ? [{ ...print, key }] : [];
    }

    async function sample(angle: number): Promise<{ style: Reading[]; readings: Reading[]; unread: Candidate[] }> {
        const unread = candidatesIn(picture, shapes, angle, longest);
        const readings: Reading[] = [];
        let style: Reading[] = [];
        for (const candidate of unread.slice(0, READS_TO_LEARN_STYLE)) {
            if (labelCountOf(style) >= Math.min(keys.size, LABELS_TO_LEARN_STYLE)) break;
            unread.shift();
            readings.push(...(await read(candidate)));
            style = commonestStyle(readings.filter(({ key }) => keys.has(key)));
        }
        return { style, readings, unread };
    }

    // A wide drawing is often printed sideways. Several digits are still digits upside down, so both ways are tried.
    const samples = [await sample(upright)];
    if (samples.every(({ style }) => labelCountOf(style) < Math.min(keys.size * 0.7, LABELS_TO_LEARN_STYLE))) {
        samples.push(await sample(upright - QUARTER_TURN), await sample(upright + QUARTER_TURN));
    }
    const [{ style = [], readings = [], unread = [] } = {}] = sortBy(
        samples,
        (each) => -labelCountOf(each.style),
        (each) => -each.unread.length
    );
    if (labelCountOf(style) < Math.min(3, Math.max(2, keys.size))) return [];

    const height = median(style.map((print) => sizeOf(print).height));
    const stroke = sumBy(style, (print) => strokeOf(picture, print)) / style.length;
    const isInStyle = (print: Lettering): boolean =>
        style.some(({ shade }) => shade === print.shade) &&
        isAsTall(height, print) &&
        Math.abs(strokeOf(picture, print) / stroke - 1) < STROKE_TOLERANCE;
    // Long labels are often set smaller, to fit their balloons.
    const balloon = median(style.map((print) => print.balloon ?? 0));
    const isBallooned = (print: Candidate): boolean => Math.abs((print.balloon ?? 0) / balloon - 1) < HEIGHT_TOLERANCE;
    const alike = unread.filter((print) => isInStyle(print) || isBallooned(print));
    for (const candidate of alike.slice(0, READS_TO_LEARN_STYLE + READS_PER_LABEL * keys.size)) {
        readings.push(...(await read(candidate)));
    }
    const mayGoOn = ({ key }: Reading): boolean => [...keys].some((other) => other !== key && other.includes(key));
    return readings.filter(
        (reading) =>
            (isInStyle(reading) || (isBallooned(reading) && reading.key.length > 1)) &&
            !(mayGoOn(reading) && isCutShort(picture, reading))
    );
}
