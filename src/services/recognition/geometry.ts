// Places on a page as it is shown, from its top left. Angles are in radians, clockwise from the right.

export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export interface Rect {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export const QUARTER_TURN = Math.PI / 2;

export const widthOf = ({ left, right }: Rect): number => right - left;
export const heightOf = ({ top, bottom }: Rect): number => bottom - top;

export function centreOf({ left, top, right, bottom }: Rect): Point {
    return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function rectAround(rects: Rect[]): Rect {
    const around = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
    for (const { left, top, right, bottom } of rects) {
        around.left = Math.min(around.left, left);
        around.top = Math.min(around.top, top);
        around.right = Math.max(around.right, right);
        around.bottom = Math.max(around.bottom, bottom);
    }
    return around;
}

export function grown({ left, top, right, bottom }: Rect, across: number, down = across): Rect {
    return { left: left - across, top: top - down, right: right + across, bottom: bottom + down };
}

export function scaled({ left, top, right, bottom }: Rect, factor: number): Rect {
    return { left: left * factor, top: top * factor, right: right * factor, bottom: bottom * factor };
}

export function holds({ left, top, right, bottom }: Rect, { x, y }: Point): boolean {
    return x >= left && x <= right && y >= top && y <= bottom;
}

export function turned({ x, y }: Point, angle: number): Point {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The upright rectangle around one that is turned about the origin. */
export function turnedRect({ left, top, right, bottom }: Rect, angle: number): Rect {
    const corners = [left, right].flatMap((x) => [top, bottom].map((y) => turned({ x, y }, angle)));
    return rectAround(corners.map(({ x, y }) => ({ left: x, right: x, top: y, bottom: y })));
}

export function nearestQuarter(angle: number): number {
    return (Math.round(angle / QUARTER_TURN) & 3) * QUARTER_TURN;
}
