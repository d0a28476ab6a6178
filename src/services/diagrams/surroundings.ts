// What is drawn around a number says what it is: a callout has a balloon or a leader, and a dimension lies on a line.
import range from 'lodash/range';

import { centreOf, heightOf, type Point, type Rect, turned, widthOf } from '../recognition/geometry';
import { hasShade, type PagePicture, type Shade } from '../recognition/ink';
import { shareOf } from '../recognition/statistics';

export type Setting = 'balloon' | 'dimension' | 'drawing' | 'alone';

/** Print on a page's picture, in pixels. */
export interface Lettering extends Rect {
    shade: Shade;
    angle: number;
}

const RAYS = 32;
/** A leader may be this much lighter than print. */
const FAINT_LINE = 1.3;
// These are multiples of the print's height.
const MAX_BALLOON_GAP = 1.8;
const MAX_LEADER_GAP = 3;
const DIMENSION_OVERHANG = { from: 1.3, to: 2 };

export function sizeOf(print: Lettering): { length: number; height: number } {
    const isLevel = Math.abs(Math.cos(print.angle)) > 0.5;
    return { length: (isLevel ? widthOf : heightOf)(print), height: (isLevel ? heightOf : widthOf)(print) };
}

/** Whether there is ink at a point given from the print's centre, along it and down. */
function inkNear(picture: PagePicture, print: Lettering): (offset: Point) => boolean {
    const centre = centreOf(print);
    return (offset) => {
        const { x, y } = turned(offset, print.angle);
        return hasShade(picture, print.shade, centre.x + x, centre.y + y);
    };
}

/** The share of a frame around the print that is ink. `gap` is a share of its height. */
export function crowding(picture: PagePicture, print: Lettering, gap: number): number {
    const { length, height } = sizeOf(print);
    const [across, down] = [length / 2 + gap * height, height / 2 + gap * height];
    const sides = [-1, 1].flatMap((side) => [
        ...range(-across, across).map((x) => ({ x, y: side * down })),
        ...range(-down, down).map((y) => ({ x: side * across, y }))
    ]);
    return shareOf(sides, inkNear(picture, print));
}

/** Any outline will do, as long as it is as far from the print on each side as on the opposite one. */
function isInBalloon(picture: PagePicture, print: Lettering): boolean {
    const { length, height } = sizeOf(print);
    const isInk = inkNear(picture, print);
    const distances = range(RAYS).map((ray) => {
        const { x, y } = turned({ x: 1, y: 0 }, (ray * 2 * Math.PI) / RAYS);
        const edge = Math.min(length / 2 / Math.abs(x), height / 2 / Math.abs(y)) + height * 0.1;
        return (
            range(edge, edge + height * MAX_BALLOON_GAP, 0.5).find((far) => isInk({ x: x * far, y: y * far })) ?? NaN
        );
    });
    const isMatched = (far: number, ray: number): boolean =>
        Math.abs(far - (distances.at(ray - RAYS / 2) ?? NaN)) < height * 0.7;
    return shareOf(distances, isMatched) >= 0.7;
}

/** A dimension's line runs past both ends of its figure, under it or through it. A leader comes from one side. */
function isOnDimensionLine(picture: PagePicture, print: Lettering): boolean {
    const { length, height } = sizeOf(print);
    const isInk = inkNear(picture, print);
    const beyond = range(length / 2 + height * DIMENSION_OVERHANG.from, length / 2 + height * DIMENSION_OVERHANG.to);
    return range(-height * 0.2, height * 1.2).some((y) => beyond.every((x) => isInk({ x, y }) && isInk({ x: -x, y })));
}

export function settingOf(picture: PagePicture, print: Lettering): Setting {
    if (isInBalloon(picture, print)) return 'balloon';
    if (isOnDimensionLine(picture, print)) return 'dimension';
    const faint = { ...picture, threshold: picture.threshold * FAINT_LINE };
    return range(0.5, MAX_LEADER_GAP, 0.5).some((gap) => crowding(faint, print, gap) > 0) ? 'drawing' : 'alone';
}

/** A digit that touches a line is lost with it, so "12" would be read as "1". Such a digit leaves ink beside the print. */
export function isCutShort(picture: PagePicture, print: Lettering): boolean {
    const { length, height } = sizeOf(print);
    const isInk = inkNear(picture, print);
    const inkIn = (from: number, to: number): number =>
        shareOf(
            range(from, to).flatMap((x) => range(-height / 2, height / 2).map((y) => ({ x, y }))),
            isInk
        );
    const [near, far] = [length / 2 + height * 0.1, length / 2 + height * 0.7];
    return Math.abs(inkIn(near, far) - inkIn(-far, -near)) * (far - near) > strokeOf(picture, print) * 1.1;
}

/** The thickness of the print's lines: twice its area over the length of its edges. */
export function strokeOf(picture: PagePicture, { left, top, right, bottom, shade }: Lettering): number {
    let [area, edges] = [0, 0];
    for (let y = top - 1; y < bottom; y++) {
        for (let x = left - 1; x < right; x++) {
            const isInk = hasShade(picture, shade, x, y);
            const [across, down] = [hasShade(picture, shade, x + 1, y), hasShade(picture, shade, x, y + 1)];
            area += Number(isInk);
            edges += Math.sqrt(Number(isInk !== across) + Number(isInk !== down));
        }
    }
    return (2 * area) / (edges || 1);
}
