// Takes off a scan what would mislead its reading.
import { grown, heightOf, type Rect, widthOf } from './geometry';
import type { PagePicture } from './ink';

// These are shares of the page's longer side. A page smaller than A4 counts as A4, since its print is no smaller.
const MIN_RULE_LENGTH = 1 / 36;
const MAX_RULE_THICKNESS = 1 / 520;
const A4_POINTS = 842;

/** The blurred edge of a rule is this much lighter than print. */
const RULE_EDGE = 1.15;

/** Paints over text that the PDF already has, such as a stamp. `places` are in pixels. */
function blankOut({ data, width, height }: PagePicture, places: Rect[]): void {
    for (const place of places) {
        const { left, top, right, bottom } = grown(place, Math.min(widthOf(place), heightOf(place)) / 2);
        for (let y = Math.max(0, Math.round(top)); y < Math.min(height, bottom); y++) {
            data.subarray(y * width, (y + 1) * width).fill(255, Math.max(0, left), Math.max(0, right));
        }
    }
}

/** A table's rules read as letters, and hide the words beside them. A letter that crosses a rule keeps its stroke. */
function eraseRules({ data, width, height, threshold, pixelsPerPoint }: PagePicture): void {
    const side = Math.max(width, height, A4_POINTS * pixelsPerPoint);
    const [shortest, reach] = [MIN_RULE_LENGTH * side, Math.ceil(MAX_RULE_THICKNESS * side)];
    const paper = threshold * RULE_EDGE;
    const isInk = (place: number): boolean => (data[place] ?? 255) < paper;

    const rules: { start: number; end: number; along: number; across: number }[] = [];
    /** Looks along one line of pixels. No rule is short enough to lie between two of the places that are tried. */
    function findRules(first: number, length: number, along: number, across: number): void {
        for (let tried = 0; tried < length; tried += Math.ceil(shortest)) {
            if (!isInk(first + tried * along)) continue;
            let from = tried;
            while (from > 0 && isInk(first + (from - 1) * along)) from--;
            while (tried < length && isInk(first + tried * along)) tried++;
            if (tried - from < shortest || tried === length) continue;
            const rule = { start: first + from * along, end: first + tried * along, along, across };
            // On a crooked scan, a rule goes on in the next line of pixels.
            for (let step = 0; step < shortest; step++) {
                if (isInk(rule.start - across) || isInk(rule.start + across)) rule.start -= along;
                if (isInk(rule.end - across) || isInk(rule.end + across)) rule.end += along;
            }
            rules.push(rule);
        }
    }
    for (let y = 0; y < height; y++) findRules(y * width, width, 1, width);
    for (let x = 0; x < width; x++) findRules(x, height, width, 1);

    for (const { start, end, along, across } of rules) {
        for (let place = start; place < end; place += along) {
            const beside = Math.min(data[place - reach * across] ?? 255, data[place + reach * across] ?? 255);
            for (let step = -reach; step <= reach && beside >= paper; step++) data[place + step * across] = beside;
        }
    }
}

/** A copy of the picture without its rules, or the text at `stamps`. */
export function cleaned(picture: PagePicture, stamps: Rect[]): PagePicture {
    const copy = { ...picture, data: new Uint8Array(picture.data) };
    eraseRules(copy);
    blankOut(copy, stamps);
    return copy;
}
