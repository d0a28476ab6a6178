// Decides which drawing each parts table belongs to. A section is a table with the pages that draw it.
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { Callout } from './callouts';
import { type Drawing, drawingOf, keyOf, keysOf, type ListedRow, shareAmong } from './drawings';
import type { PageLayout } from './pageLayout';
import type { PartsTable } from './partsTables';

/** A manual, as far as its sections need it. Beyond its last page, a page is empty. */
export interface Pages {
    layoutOf(page: number): Promise<PageLayout>;
    calloutsOn(page: number, keys: string[]): Promise<Callout[]>;
}

export interface Section {
    drawings: Drawing[];
    lastPage: number;
}

interface Match {
    page: number;
    rows: ListedRow[];
    callouts: Callout[];
}

const MAX_TABLE_PAGES = 6;
const MAX_DRAWING_PAGES = 2;
/** The share of a table's items that a page must call out to be its drawing. */
const MIN_COVERAGE = { samePage: 0.2, otherPage: 0.35, pageAfter: 0.6 };
/** The share of a page's callouts that its table must list. */
const MIN_EXPLAINED = { samePage: 0.5, otherPage: 0.7 };
/** Tables or drawings continue each other when they share fewer of their labels than this. */
const MAX_REPEATED = 0.34;

function shareIn(keys: string[], others: string[]): number {
    return sumBy(keys, (key) => Number(others.includes(key))) / (keys.length || 1);
}

const calledOut = (matches: Match[]): string[] =>
    uniq(matches.flatMap(({ callouts }) => callouts.map(({ key }) => key)));
const coverageOf = (match: Match): number => shareIn(keysOf(match.rows), calledOut([match]));
const explainedOf = (match: Match): number => shareIn(calledOut([match]), keysOf(match.rows));

function rowsOf(tables: PartsTable[], page: number): ListedRow[] {
    return tables.flatMap(({ rows }) => rows.map((row) => ({ ...row, page })));
}

/** A page's tables, in runs that each belong to one drawing. Labels that come again belong to another. */
function listsOf({ tables }: PageLayout): PartsTable[][] {
    const lists: PartsTable[][] = [];
    for (const table of tables) {
        const last = lists.at(-1);
        const isMore = last && shareIn(keysOf(table.rows), keysOf(last.flatMap(({ rows }) => rows))) < MAX_REPEATED;
        if (isMore) last.push(table);
        else lists.push([table]);
    }
    return lists;
}

/** The rows of the table that starts on a page, with those of the pages that it runs on to. */
async function rowsFrom(pages: Pages, first: number): Promise<ListedRow[]> {
    const rows: ListedRow[] = [];
    for (let page = first; page < first + MAX_TABLE_PAGES; page++) {
        const lists = listsOf(await pages.layoutOf(page));
        const more = rowsOf(lists[0] ?? [], page);
        if (lists.length !== 1 || shareIn(keysOf(more), keysOf(rows)) >= MAX_REPEATED) break;
        rows.push(...more);
    }
    return rows;
}

async function matchOf(pages: Pages, page: number, rows: ListedRow[]): Promise<Match> {
    return { page, rows, callouts: rows.length > 0 ? await pages.calloutsOn(page, keysOf(rows)) : [] };
}

/** The drawings on a table's own page. */
async function drawnBeside(pages: Pages, page: number, rows: ListedRow[]): Promise<Match[]> {
    const lists = listsOf(await pages.layoutOf(page));
    const own = rowsOf(lists.flat(), page);
    const whole = await matchOf(pages, page, lists.length > 1 ? own : rows);
    if (calledOut([whole]).length < 2 || coverageOf({ ...whole, rows: own }) < MIN_COVERAGE.samePage) return [];
    if (lists.length === 1) return explainedOf(whole) >= MIN_EXPLAINED.samePage ? [whole] : [];
    return shareAmong(lists, whole.callouts)
        .map((callouts, index) => ({ page, rows: rowsOf(lists[index] ?? [], page), callouts }))
        .filter(
            (match) => coverageOf(match) >= MIN_COVERAGE.otherPage && explainedOf(match) >= MIN_EXPLAINED.otherPage
        );
}

/** The drawing on a page without tables, if it calls out items of the table that the `others` do not. */
async function drawnApart(pages: Pages, page: number, rows: ListedRow[], others: Match[]): Promise<Match[]> {
    const missing = rows.filter((row) => !calledOut(others).includes(keyOf(row)));
    if (keysOf(missing).length < Math.max(2, keysOf(rows).length * MIN_COVERAGE.otherPage)) return [];
    const match = await matchOf(pages, page, rows);
    const { keyed } = await pages.layoutOf(page);
    const isItsDrawing =
        coverageOf(match) >= MIN_COVERAGE.otherPage &&
        explainedOf(match) >= MIN_EXPLAINED.otherPage &&
        shareIn(calledOut([match]), calledOut(others)) < MAX_REPEATED &&
        shareIn(calledOut([match]), keyed) < MIN_EXPLAINED.otherPage;
    return isItsDrawing ? [match] : [];
}

/** A few makers print the table first. A drawing between two tables goes to the one that it fits better. */
async function drawnAfter(pages: Pages, page: number, rows: ListedRow[]): Promise<Match[]> {
    if ((await pages.layoutOf(page)).tables.length > 0) return [];
    const [match] = await drawnApart(pages, page, rows, []);
    if (!match || coverageOf(match) < MIN_COVERAGE.pageAfter) return [];
    const rival = { ...match, rows: await rowsFrom(pages, page + 1) };
    return coverageOf(match) * explainedOf(match) >= coverageOf(rival) * explainedOf(rival) ? [match] : [];
}

async function matchesFrom(pages: Pages, first: number): Promise<{ matches: Match[]; lastPage: number }> {
    let tablePage = first;
    while ((await pages.layoutOf(tablePage)).tables.length === 0) {
        if (++tablePage > first + MAX_DRAWING_PAGES) return { matches: [], lastPage: first };
    }
    let rows = await rowsFrom(pages, tablePage);
    // Items may count on through a whole manual. A page that draws its own rows starts a section of its own.
    for (const page of uniq(rows.map((row) => row.page)).slice(1)) {
        if ((await drawnBeside(pages, page, await rowsFrom(pages, page))).length === 0) continue;
        rows = rows.filter((row) => row.page < page);
        break;
    }
    const lastPage = rows.at(-1)?.page ?? tablePage;

    const matches = await drawnBeside(pages, tablePage, rows);
    for (let page = tablePage - 1; page >= first; page--) {
        const before = await drawnApart(pages, page, rows, matches);
        if (before.length === 0) break;
        matches.unshift(...before);
    }
    if (matches.length > 0) return { matches, lastPage };
    const after = await drawnAfter(pages, lastPage + 1, rows);
    return { matches: after, lastPage: lastPage + after.length };
}

/** The section that starts on a page. A page that belongs to no table is a section with no drawings. */
export async function sectionFrom(pages: Pages, first: number): Promise<Section> {
    const { matches, lastPage } = await matchesFrom(pages, first);
    const drawings: Drawing[] = [];
    for (const match of matches) {
        const outside = [(matches[0] ?? match).page - 1, lastPage + 1];
        const neighbours = await Promise.all(outside.map((page) => pages.layoutOf(page)));
        drawings.push(drawingOf(match, await pages.layoutOf(match.page), neighbours));
    }
    return { drawings, lastPage };
}
