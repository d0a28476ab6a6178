// Finds the columns of a page's tables from how its text lines up. Rules and shading are never needed.
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { centreOf, type Rect, rectAround } from '../recognition/geometry';
import { median, shareOf } from '../recognition/statistics';
import { onOneLine, type Phrase, type Print } from '../recognition/words';
import { isPartNumber, ITEM_HEADING, labelKeyOf, NUMBER_HEADING, QUANTITY_HEADING } from './vocabulary';

export interface Column extends Rect {
    /** From the top down. */
    cells: Print[];
    size: number;
}

// These are multiples of the size of the type.
const MAX_MISALIGNMENT = 0.6;
const MAX_TOP_OFFSET = 0.2;
const MAX_ROW_GAP = 10;
const MAX_HEADING_GAP = 6;

const MIN_LONE_NUMBER_DIGITS = 5;
const MAX_STRAYS = 2;
const MIN_RISING_SHARE = 0.75;

export function columnOf(cells: Print[]): Column {
    return { ...rectAround(cells), cells, size: median(cells.map(({ size }) => size)) };
}

export function overlapsAcross(one: Rect, other: Rect): boolean {
    return one.left < other.right && other.left < one.right;
}

export function inReadingOrder(one: Print, other: Print): number {
    return onOneLine(one, other) ? one.left - other.left : one.bottom - other.bottom;
}

/** The share of a column's cells that are level with one of the other cells. */
export function levelShare({ cells }: Column, others: Print[]): number {
    return shareOf(cells, (cell) => others.some((other) => onOneLine(cell, other)));
}

function joined(words: Print[]): Print[] {
    const text = words.map((word) => word.text).join(' ');
    return words[0] ? [{ ...rectAround(words), text, size: words[0].size }] : [];
}

function isLoneNumber(word: Print | undefined): boolean {
    return !!word && isPartNumber(word.text) && word.text.replace(/\D/g, '').length >= MIN_LONE_NUMBER_DIGITS;
}

/** In a tight table only a space parts two cells, so a label or a number at either end of a phrase is cut off it. */
export function cellsOf({ words, text }: Phrase): Print[] {
    const startsWithLabel = /^\d/.test(labelKeyOf(words[0]?.text ?? '') ?? '') && !text.startsWith('0');
    if (isPartNumber(text) && !(startsWithLabel && isLoneNumber(words[1]))) return joined(words);
    const rest = [...words];
    const label = rest.splice(0, Number(startsWithLabel));
    const first = rest.splice(0, Number(isLoneNumber(rest[0])));
    const last = isLoneNumber(rest.at(-1)) ? rest.splice(-1) : [];
    return [label, first, rest, last].flatMap(joined);
}

function misalignment(one: Print, other: Print): number {
    const offsets = [one.left - other.left, one.right - other.right, centreOf(one).x - centreOf(other).x];
    return Math.min(...offsets.map(Math.abs));
}

/** Runs of cells that stand one under another, flush left, flush right or centred. */
export function alignedColumns(cells: Print[]): Column[] {
    const stacks: Print[][] = [];
    for (const cell of cells) {
        const isUnder = (above: Print): boolean =>
            cell.bottom - above.bottom <= MAX_ROW_GAP * cell.size &&
            misalignment(cell, above) <= MAX_MISALIGNMENT * cell.size;
        const stack = stacks.findLast((each) => each.slice(-2).some(isUnder));
        if (stack) stack.push(cell);
        else stacks.push([cell]);
    }
    return stacks.map(columnOf);
}

/** Cells grouped by the clear strips between them, from left to right. */
export function raggedColumns(cells: Print[]): Column[] {
    const groups: Print[][] = [];
    let right = -Infinity;
    for (const cell of cells.toSorted((one, other) => one.left - other.left)) {
        if (cell.left > right + cell.size / 2) groups.push([]);
        groups.at(-1)?.push(cell);
        right = Math.max(right, cell.right);
    }
    return groups.map((group) => columnOf(group.sort(inReadingOrder)));
}

/** The one or two lines of text just above a column. */
export function headingOf(column: Column, cells: Print[]): Print | undefined {
    const above = cells.filter(
        (cell) =>
            cell.bottom <= column.top &&
            column.top - cell.bottom < MAX_HEADING_GAP * column.size &&
            overlapsAcross(cell, column)
    );
    const last = above.at(-1);
    return last && joined(above.filter(({ bottom }) => last.bottom - bottom < 1.5 * last.size))[0];
}

/** Leaves out a callout or two that happen to stand in line with a column, above its heading. */
export function belowHeading(column: Column, cells: Print[]): Column {
    const lowest = (column.cells[MAX_STRAYS] ?? column.cells.at(-1) ?? column).top;
    const heading = cells.find(
        (cell) =>
            cell.top > column.top - MAX_HEADING_GAP * column.size &&
            cell.bottom < lowest &&
            overlapsAcross(cell, column) &&
            (ITEM_HEADING.test(cell.text) || NUMBER_HEADING.test(cell.text))
    );
    return heading ? columnOf(column.cells.filter(({ top }) => top > heading.bottom)) : column;
}

/** Items count up, which quantities do not. A heading settles the matter when there is one. */
export function isItemColumn(column: Column, heading = ''): boolean {
    if (QUANTITY_HEADING.test(heading)) return false;
    if (ITEM_HEADING.test(heading)) return true;
    const keys = column.cells.map(({ text }) => labelKeyOf(text) ?? '');
    const steps = keys
        .slice(1)
        .map((key, index) => key.localeCompare(keys[index] ?? '', 'en', { numeric: true }))
        .filter((step) => step !== 0);
    return steps.length >= 2 && shareOf(steps, (step) => step > 0) >= MIN_RISING_SHARE;
}

/**
 * Shares lines out among the cells beside them, as an item's numbers are. A cell stands either at the top of its
 * lines or in their middle. Where both are possible, `belongsBelow` judges the first line in doubt.
 */
export function linesOfEach<Line extends Rect>(
    owners: Print[],
    lines: Line[],
    belongsBelow: (line: Line, above: Line, below: Line) => boolean
): Line[][] {
    const left = [...lines];
    const shared = owners.toReversed().map((owner, fromEnd) => {
        const previous = owners.at(-fromEnd - 2);
        const level = left.findLastIndex(({ bottom }) => bottom < centreOf(owner).y) + 1;
        const free = left.findLastIndex(({ top }) => previous && top < previous.bottom) + 1;
        const offCentre = (start: number): number =>
            start < left.length ? Math.abs(centreOf(rectAround(left.slice(start))).y - centreOf(owner).y) : owner.size;
        const centred = minBy(range(level, Math.min(free, level) - 1), offCentre) ?? level;

        const [before, doubtful, after] = [left[centred - 1], left[centred], left[centred + 1]];
        const mayBeAtTop = Math.abs((left[level]?.top ?? Infinity) - owner.top) < MAX_TOP_OFFSET * owner.size;
        const isCentred =
            !mayBeAtTop ||
            (offCentre(centred) < MAX_MISALIGNMENT * owner.size &&
                (!before || (doubtful && after && belongsBelow(doubtful, before, after))));
        return left.splice(isCentred ? centred : level);
    });
    return shared.reverse();
}
