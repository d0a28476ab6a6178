// Makes a drawing's title and marks from its page and its callouts.
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Mark } from '../../../contract/diagrams.contract';
import {
    centreOf,
    grown,
    heightOf,
    type Rect,
    rectAround,
    type Size,
    turnedRect,
    widthOf
} from '../recognition/geometry';
import type { Print } from '../recognition/words';
import type { Callout } from './callouts';
import type { PageLayout } from './pageLayout';
import type { PartsTable, TableRow } from './partsTables';
import { calloutKeyOf, isWordy } from './vocabulary';

export interface ListedRow extends TableRow {
    page: number;
}

export interface Drawing {
    page: number;
    title: string;
    rows: ListedRow[];
    marks: (Mark & { label: string })[];
    /** The part of the page that its callouts span, in points. */
    area: Rect;
}

const CAPTION = /^(?:fig(?:ure|ura)?|abb(?:ildung)?|section|chapter|table|plate|page|sheet)\.? ?[\d./ -]+:? ?/i;
const CHAPTER_NUMBER = /^\d{1,2}(?:\.\d+)*\.? /;
const MAX_TITLE_LENGTH = 120;
/** A mark is this much larger than its print on each side, as a share of the print's height. */
const MARK_PADDING = 0.35;

export const keyOf = ({ label }: TableRow): string => calloutKeyOf(label) ?? '';
export const keysOf = (rows: TableRow[]): string[] => uniq(rows.map(keyOf)).filter(Boolean);

/**
 * Shares a page's callouts among its several drawings, which stand in the same order as their tables. They are parted
 * at the widest gaps. If that leaves a drawing with most of its labels twice, none gets any.
 */
export function shareAmong(lists: PartsTable[][], callouts: Callout[]): Callout[][] {
    const spread = rectAround(
        lists
            .map((tables) => centreOf(rectAround(tables.map(({ area }) => area))))
            .map(({ x, y }) => ({ left: x, right: x, top: y, bottom: y }))
    );
    const placeOf = (callout: Callout): number => centreOf(callout)[widthOf(spread) > heightOf(spread) ? 'x' : 'y'];
    const sorted = sortBy(callouts, placeOf);
    const gaps = sorted.map((callout, index) => ({
        index,
        width: placeOf(callout) - placeOf(sorted[index - 1] ?? callout)
    }));
    const starts = sortBy([
        0,
        ...orderBy(gaps, 'width', 'desc')
            .slice(0, lists.length - 1)
            .map(({ index }) => index)
    ]);
    const groups = starts.map((start, index) => sorted.slice(start, starts[index + 1]));
    const keysIn = (group: Callout[]): string[] => uniq(group.map(({ key }) => key));
    const isOneDrawing = keysIn(callouts).length === groups.flatMap(keysIn).length;
    return isOneDrawing || groups.some((group) => keysIn(group).length < group.length * 0.6) ? [] : groups;
}

/** The caption, or else the largest heading, leaving out the headers and footers that other pages have too. */
function titleOf(drawn: Rect, layout: PageLayout, neighbours: PageLayout[]): string {
    const area = turnedRect(drawn, -layout.angle);
    const wordsOf = ({ text }: Print): string => text.replace(CAPTION, '').replace(CHAPTER_NUMBER, '');
    const all = [layout, ...neighbours].flatMap(({ texts }) => texts.map(({ text }) => text.toLowerCase()));
    const isRepeated = ({ text }: Print): boolean => all.filter((other) => other === text.toLowerCase()).length > 1;
    const titles = layout.texts.filter((print) => isWordy(wordsOf(print)) && print.text.length <= MAX_TITLE_LENGTH);
    const best = maxBy(titles, (print) => {
        const isCaption = /^(?:fig|abb)/i.test(print.text) && CAPTION.test(print.text);
        const { top, bottom } = turnedRect(print, -layout.angle);
        const distance = Math.max(area.top - bottom, top - area.bottom, 0) / layout.height;
        const weight = (isCaption ? 2 : top > area.bottom ? 0.6 : 1) * (isRepeated(print) ? 0.4 : 1);
        return (print.size * weight) / (1 + distance);
    });
    return best ? wordsOf(best) : '';
}

function markOf(callout: Callout, { width, height }: Size): Mark {
    const padded = grown(callout, Math.min(heightOf(callout), 2 * widthOf(callout)) * MARK_PADDING);
    const [x, y] = [round(Math.max(0, padded.left / width), 4), round(Math.max(0, padded.top / height), 4)];
    return {
        x,
        y,
        width: round(Math.min(1 - x, widthOf(padded) / width), 4),
        height: round(Math.min(1 - y, heightOf(padded) / height), 4)
    };
}

export function drawingOf(
    { page, rows, callouts }: { page: number; rows: ListedRow[]; callouts: Callout[] },
    layout: PageLayout,
    neighbours: PageLayout[]
): Drawing {
    const labels = new Map(rows.map((row) => [keyOf(row), row.label]));
    const listed = callouts.filter(({ key }) => labels.has(key));
    const marks = listed.map((callout) => ({ label: labels.get(callout.key) ?? '', ...markOf(callout, layout) }));
    const area = rectAround(listed);
    return {
        page,
        title: titleOf(area, layout, neighbours),
        rows: rows.map((row) => ({ ...row, label: keyOf(row) && (labels.get(keyOf(row)) ?? '') })),
        marks: marks.filter(({ width, height }) => width > 0 && height > 0),
        area
    };
}
