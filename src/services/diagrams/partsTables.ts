// Reads a page's parts tables: rows of item, number and description, in any order of columns.
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';

import { centreOf, grown, holds, type Rect, rectAround } from '../recognition/geometry';
import { shareOf } from '../recognition/statistics';
import { onOneLine, type Phrase, type Print } from '../recognition/words';
import {
    alignedColumns,
    belowHeading,
    cellsOf,
    type Column,
    columnOf,
    headingOf,
    inReadingOrder,
    isItemColumn,
    levelShare,
    linesOfEach,
    overlapsAcross,
    raggedColumns
} from './columns';
import { FORMER_HEADING, isPartNumber, isWordy, labelKeyOf, NUMBER_HEADING, unadorned } from './vocabulary';

export interface TableRow {
    /** The item as printed; the number itself in a table without items; empty for a part that is not drawn. */
    label: string;
    printedNumber: string;
    description: string;
}

export interface PartsTable {
    rows: TableRow[];
    area: Rect;
}

/** The columns that make a table one of parts. */
interface Core {
    items?: Column;
    numbers: Column;
}

/** Where a number and its description lie. */
interface Described extends Rect {
    number: Print;
    description: string;
}

const MIN_LEVEL_SHARE = 0.5;
const MIN_ROWS_WITHOUT_HEADING = 3;
/** A cell's lines are at most this far apart, as a multiple of the size of the type. */
const MAX_LEADING = 1.7;
const MAX_DESCRIPTION_LENGTH = 300;
const NOT_DRAWN = /^(?:[-‐-―−*•]+|N[./]?[SIA]\.?|not .*)$/i;

function areaOf({ items, numbers }: Core): Rect {
    return rectAround(items ? [items, numbers] : [numbers]);
}

function holdsAcross(outer: Rect, inner: Rect): boolean {
    return inner.left >= outer.left && inner.right <= outer.right;
}

function isBeside(one: Rect, other: Rect): boolean {
    return one.top < other.bottom && other.top < one.bottom && !overlapsAcross(one, other);
}

/** Pairs each column of items with its part numbers. Tables side by side are taken to order their columns alike. */
function coresOf(cells: Print[]): Core[] {
    const heading = (column: Column): string => headingOf(column, cells)?.text ?? '';
    const columnsOf = (isWanted: (text: string) => unknown): Column[] =>
        alignedColumns(cells.filter(({ text }) => isWanted(text))).map((column) => belowHeading(column, cells));
    const numberColumns = columnsOf(isPartNumber).filter(
        (column) =>
            (column.cells.length >= MIN_ROWS_WITHOUT_HEADING || NUMBER_HEADING.test(heading(column))) &&
            !FORMER_HEADING.test(heading(column))
    );
    if (numberColumns.length === 0) return [];
    const numbersBeside = (items: Column): Column[] =>
        numberColumns.filter((numbers) => isBeside(numbers, items) && levelShare(items, numbers.cells) >= 0.3);
    const itemColumns = columnsOf(labelKeyOf).filter(
        (column) => numbersBeside(column).length > 0 && isItemColumn(column, heading(column))
    );

    const cores = itemColumns.flatMap((items): Core[] => {
        const beside = numbersBeside(items);
        const reach = { ...rectAround(beside), left: items.left, right: items.right };
        const neighbours = itemColumns.filter((other) => isBeside(other, reach)).map(({ left }) => left);
        const from = Math.max(...neighbours.filter((left) => left < items.left));
        const to = Math.min(...neighbours.filter((left) => left > items.left));
        const numbersLead = beside.some(({ left }) => left < Math.min(items.left, ...neighbours));
        const own = beside.filter(
            ({ left }) => neighbours.length === 0 || (left > from && left < to && left < items.left === numbersLead)
        );
        const numbers = maxBy(
            own.sort((one, other) => one.left - other.left),
            (column) => levelShare(items, column.cells) + Number(NUMBER_HEADING.test(heading(column)))
        );
        return numbers ? [{ items, numbers }] : [];
    });
    const unlabelled = numberColumns.filter(
        (numbers) =>
            NUMBER_HEADING.test(heading(numbers)) &&
            cores.every((core) => areaOf(core).bottom < numbers.top || areaOf(core).top > numbers.bottom)
    );
    return [...uniqBy(cores, 'numbers'), ...unlabelled.map((numbers) => ({ numbers }))];
}

/** The table's other columns. They end where the text stops keeping to its rows, as a drawing's callouts do. */
function otherColumnsOf(core: Core, cores: Core[], cells: Print[]): Column[] {
    const area = areaOf(core);
    const anchors = [...core.numbers.cells, ...(core.items?.cells ?? [])];
    const inRows = cells.filter((cell) => cell.bottom > core.numbers.top && cell.top < core.numbers.bottom);
    const level = inRows.filter((cell) => !anchors.includes(cell) && anchors.some((each) => onOneLine(each, cell)));
    const columns = raggedColumns(level);
    const keepsToRows = (column: Column): boolean => {
        const all = inRows.filter((cell) => overlapsAcross(cell, column));
        const isFull = column.cells.length >= core.numbers.cells.length * MIN_LEVEL_SHARE;
        const hasWords = column.cells.some(({ text }) => isWordy(text));
        const share = column.cells.length / all.length;
        return hasWords ? isFull || share >= MIN_LEVEL_SHARE : isFull && share > 0.8;
    };

    const row = [area, ...cores.map(areaOf).filter((other) => isBeside(other, area))];
    const from = Math.max(...row.map(({ right }) => right).filter((right) => right <= area.left));
    const to = Math.min(...row.map(({ left }) => left).filter((left) => left >= area.right));
    const between = (start: number, end: number): Column[] =>
        columns.filter((column) => centreOf(column).x > start && centreOf(column).x < end);
    // What lies between two tables is the end of the first, unless the first itself begins with such a column.
    const leadingCount = takeWhile(between(-Infinity, rectAround(row).left).reverse(), keepsToRows).length;
    const after = between(area.right, to);
    return [
        ...between(from, area.left).reverse().slice(0, leadingCount).reverse(),
        ...between(area.left, area.right),
        ...takeWhile(to === Infinity ? after : after.slice(0, after.length - leadingCount), keepsToRows)
    ];
}

/** Each number's text in a column, with the lines that it wraps onto. */
function textsIn(column: Column, { items, numbers }: Core, cells: Print[]): Print[][] {
    // Words where an item or a number should be are a heading or a note, and so is the rest of their line.
    const notes = cells.filter(
        (cell) =>
            isWordy(cell.text) && [numbers, items].some((each) => each && holdsAcross(grown(each, cell.size * 2), cell))
    );
    const lines = cells.filter(
        (cell) =>
            column.cells.includes(cell) ||
            (overlapsAcross(cell, column) &&
                cell.left > column.left - cell.size &&
                cell.bottom > numbers.top - cell.size &&
                cell.top < numbers.bottom + 4 * cell.size &&
                !notes.some((note) => note !== cell && onOneLine(note, cell)) &&
                !numbers.cells.includes(cell) &&
                !items?.cells.includes(cell))
    );
    const isNearerBelow = (line: Print, above: Print, below: Print): boolean =>
        below.bottom - line.bottom < (line.bottom - above.bottom) * 0.95;
    return linesOfEach(numbers.cells, lines.sort(inReadingOrder), isNearerBelow).map((own) =>
        takeWhile(own, (line, index) => line.bottom - (own[index - 1] ?? line).bottom <= MAX_LEADING * line.size)
    );
}

/** One item's parts tend to have descriptions that start alike. */
function likeness(one: Described, other: Described): number {
    return takeWhile([...one.description], (letter, index) => letter === other.description[index]).length;
}

function labelsOf({ items, numbers }: Core, rows: Described[], cells: Print[]): string[] {
    if (!items) return numbers.cells.map(({ text }) => unadorned(text));
    const owners = cells.filter(
        (cell) =>
            cell.bottom > numbers.top - cell.size &&
            cell.top < numbers.bottom + cell.size &&
            overlapsAcross(cell, items) &&
            (labelKeyOf(cell.text) || numbers.cells.some((number) => onOneLine(number, cell)))
    );
    const shared = linesOfEach(owners, rows, (row, above, below) => likeness(row, below) > likeness(row, above));
    return rows.map((row) => {
        const text = owners[shared.findIndex((own) => own.includes(row))]?.text ?? '';
        return NOT_DRAWN.test(text) ? '' : unadorned(text.normalize('NFKC'));
    });
}

const joinNotes = (notes: string[]): string => notes.filter(Boolean).join(' · ').slice(0, MAX_DESCRIPTION_LENGTH);
const patternOf = ({ text }: Print): string => text.replace(/\d/g, '0').replace(/[a-z]/gi, 'A');

function tableOf(core: Core, cores: Core[], cells: Print[]): (TableRow & { area: Rect })[] {
    const numbers = core.numbers.cells;
    const others = otherColumnsOf(core, cores, cells);
    const heading = (column: Column): string => headingOf({ ...column, top: core.numbers.top }, cells)?.text ?? '';
    const wordy = others.filter((column) => shareOf(column.cells, ({ text }) => isWordy(text)) >= 0.4);
    if (!wordy.some((column) => levelShare(core.numbers, column.cells) >= MIN_LEVEL_SHARE)) return [];
    const texts = wordy.map((column) => textsIn(column, core, cells));
    const rows = numbers.map((number, index): Described => {
        const own = texts.map((column) => column[index] ?? []);
        const description = joinNotes(own.map((lines) => lines.map(({ text }) => text).join(' ')));
        return { ...rectAround([number, ...own.flat()]), number, description };
    });
    const labels = labelsOf(core, rows, cells);

    // Some tables have a column of numbers for each model or voltage.
    const patterns = new Set(numbers.map(patternOf));
    const variants = others.filter(
        (column) =>
            core.items &&
            shareOf(column.cells, (cell) => patterns.has(patternOf(cell))) >= MIN_LEVEL_SHARE &&
            !FORMER_HEADING.test(heading(column))
    );
    const across = rectAround([areaOf(core), ...others]);
    return rows.flatMap(({ number, top, bottom, ...row }, index) => {
        return [core.numbers, ...variants].flatMap((column) => {
            const cell = column.cells.find((each) => onOneLine(each, number) && isPartNumber(each.text));
            if (!cell) return [];
            const description = joinNotes([row.description, variants.length > 0 ? heading(column) : '']);
            const area = { ...across, top, bottom };
            return [{ label: labels[index] ?? '', printedNumber: unadorned(cell.text), description, area }];
        });
    });
}

/** A cell that is out of line, or that has few digits, is still a number if an item is level with it. */
function withStrayNumbers({ items, numbers }: Core, cells: Print[]): Core {
    const isStray = (cell: Print): boolean =>
        holds({ ...numbers, top: -Infinity, bottom: Infinity }, centreOf(cell)) &&
        (isPartNumber(cell.text) || /^(?=.*\d)[A-Z\d./-]{3,}$/.test(cell.text)) &&
        !numbers.cells.some((number) => onOneLine(number, cell)) &&
        !!items?.cells.some((item) => onOneLine(item, cell));
    return { items, numbers: columnOf(cells.filter((cell) => numbers.cells.includes(cell) || isStray(cell))) };
}

/** The tables in reading order. Where the items start again, so does a table. */
export function partsTablesIn(phrases: Phrase[]): PartsTable[] {
    const cells = phrases.flatMap(cellsOf);
    const cores = coresOf(cells).map((core) => withStrayNumbers(core, cells));
    const tables: PartsTable[] = [];
    for (const core of cores) {
        let table: PartsTable | undefined;
        for (const { area, ...row } of tableOf(core, cores, cells)) {
            const startsAgain = row.label === table?.rows[0]?.label && row.label !== table.rows.at(-1)?.label;
            if (!table || (row.label && startsAgain)) tables.push((table = { rows: [], area }));
            table.rows.push(row);
            table.area = rectAround([table.area, area]);
        }
    }
    return tables.sort(({ area: one }, { area: other }) =>
        isBeside(one, other) ? one.left - other.left : one.top - other.top
    );
}

/** The labels that a key explains, as in "1 Control switch". A figure with such a key needs no parts table. */
export function keyedLabelsIn(phrases: Phrase[]): Print[] {
    const cells = phrases.flatMap(cellsOf);
    const isExplained = (label: Print): boolean => {
        const next = minBy(
            cells.filter((cell) => cell.left >= label.right && onOneLine(cell, label)),
            'left'
        );
        return !!next && isWordy(next.text);
    };
    return alignedColumns(cells.filter(({ text }) => labelKeyOf(text)))
        .filter((column) => isItemColumn(column) && shareOf(column.cells, isExplained) > 0.8)
        .flatMap((column) => column.cells);
}
