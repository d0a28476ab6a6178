import maxBy from 'lodash/maxBy';

import { searchKey } from '../../../../contract/searchKey';
import { OperatorError, UsageError } from '../../../errors';
import { type Columns, quoted } from '../cells/column';
import type { ImportOptions } from '../import.types';
import type { Sheet, SheetRow } from './sheet';

const LAST_HEADER_LINE = 50;

export interface Header extends SheetRow {
    sheet: Sheet;
    /** For each of our columns in the file, its place in a row. */
    places: Map<string, number>;
}

/** A row that might be the header, with every place that each of our columns could have in it. */
interface Candidate extends SheetRow {
    sheet: Sheet;
    matches: Map<string, number[]>;
    missing: string[];
}

type HeadingMap = NonNullable<ImportOptions['map']>;

/** "Part No.", "PART_NUMBER" and "Part #" are one heading. */
function headingKey(heading: string): string {
    return searchKey(heading.replace('#', 'no')).replace(/(number|num|nr)(s?)$/, 'no$2');
}

function matchColumns(cells: string[], columns: Columns, map: HeadingMap): Map<string, number[]> {
    const unclaimed = new Map(cells.map(headingKey).entries());
    const matches = new Map<string, number[]>();

    function claim(name: string, spellings: string[]): void {
        const keys = spellings.map(headingKey);
        const places = [...unclaimed].filter(([, key]) => key && keys.includes(key)).map(([place]) => place);
        if (matches.has(name) || places.length === 0) return;
        matches.set(name, places);
        places.forEach((place) => unclaimed.delete(place));
    }

    for (const [theirs, ours] of Object.entries(map)) claim(ours, [theirs]);
    for (const name of Object.keys(columns)) claim(name, [name]);
    for (const [name, { headings }] of Object.entries(columns)) claim(name, headings);
    for (const [name, { looseHeadings = [] }] of Object.entries(columns)) claim(name, looseHeadings);
    return matches;
}

async function likeliestHeader(sheet: Sheet, columns: Columns, map: HeadingMap): Promise<Candidate | undefined> {
    const top: SheetRow[] = [];
    for await (const { rows } of sheet.read()) {
        top.push(...rows.filter(({ line, cells }) => line <= LAST_HEADER_LINE && cells.some(Boolean)));
        if (rows.some(({ line }) => line >= LAST_HEADER_LINE)) break;
    }
    const candidates = top.map((row) => {
        const matches = matchColumns(row.cells, columns, map);
        const missing = Object.keys(columns).filter((name) => columns[name]?.required && !matches.has(name));
        return { ...row, sheet, matches, missing };
    });
    return maxBy(candidates, likelihood);
}

function likelihood({ matches, missing }: Candidate): number {
    return matches.size - missing.length;
}

function accept({ matches, missing, ...row }: Candidate, map: HeadingMap): Header {
    const headings = (places = [...row.cells.keys()]): string =>
        places.flatMap((place) => (row.cells[place] ? quoted(row.cells[place]) : [])).join(', ');
    const absent = Object.keys(map).find((theirs) => !row.cells.map(headingKey).includes(headingKey(theirs)));
    if (absent) throw new UsageError(`--map names ${quoted(absent)}, but line ${row.line} has only ${headings()}.`);
    if (missing.length > 0) {
        throw new OperatorError(
            `No column was found for ${missing.join(', ')}. Line ${row.line} has ${headings()}. ` +
                `Add a heading, or name the column with --map THEIRS=${missing[0]}.`
        );
    }
    const places = new Map<string, number>();
    for (const [name, [place = 0, ...others]] of matches) {
        if (others.length > 0) {
            throw new OperatorError(
                `On line ${row.line}, each of ${headings([place, ...others])} could be ${name}. ` +
                    `Keep one, or choose with --map THEIRS=${name}.`
            );
        }
        places.set(name, place);
    }
    return { ...row, places };
}

/** Finds the sheet or separator, and the row below any titles, that names our columns. */
export async function findHeader(sheets: Sheet[], columns: Columns, map: HeadingMap = {}): Promise<Header> {
    const unknown = Object.values(map).find((ours) => !Object.hasOwn(columns, ours));
    if (unknown !== undefined) {
        throw new UsageError(`--map names ${quoted(unknown)}. The columns are ${Object.keys(columns).join(', ')}.`);
    }
    const attempts = await Promise.allSettled(sheets.map((sheet) => likeliestHeader(sheet, columns, map)));
    const candidates = attempts.flatMap((attempt) => (attempt.status === 'fulfilled' && attempt.value) || []);
    const complete = candidates.filter(({ missing }) => missing.length === 0);

    // Text split at the wrong separator may fail to parse, which matters only if no other way works.
    const failure = attempts.find((attempt) => attempt.status === 'rejected');
    if (failure && complete.length === 0) throw failure.reason;
    const names = complete.flatMap(({ sheet }) => (sheet.name ? quoted(sheet.name) : []));
    if (names.length > 1) throw new OperatorError(`The sheets ${names.join(', ')} all fit. Choose one with --sheet.`);

    const best = maxBy(complete.length > 0 ? complete : candidates, likelihood);
    if (!best) throw new OperatorError(`The file has nothing in its first ${LAST_HEADER_LINE} lines.`);
    return accept(best, map);
}
