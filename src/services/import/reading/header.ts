import maxBy from 'lodash/maxBy';

import { OperatorError, UsageError } from '../../../errors';
import { type Columns, quoted } from '../cells/column';
import type { ImportOptions } from '../import.types';
import { headingKey, matchHeadings, type Places } from './headings';
import type { Sheet, SheetRow } from './sheet';

const LAST_HEADER_LINE = 50;

export interface Header extends SheetRow {
    sheet: Sheet;
    places: Places;
}

/** A row that might be the header. */
interface Candidate extends Header {
    missing: string[];
}

async function likeliestHeader(sheet: Sheet, columns: Columns, options: ImportOptions): Promise<Candidate | undefined> {
    const top: SheetRow[] = [];
    for await (const { rows } of sheet.read()) {
        top.push(...rows.filter(({ line, cells }) => line <= LAST_HEADER_LINE && cells.some(Boolean)));
        if (rows.some(({ line }) => line >= LAST_HEADER_LINE)) break;
    }
    const candidates = top.map((row) => {
        const places = matchHeadings(row.cells, columns, options);
        const missing = Object.entries(columns).flatMap(([name, { required, unless = name }]) =>
            required && !places.has(name) && !places.has(unless) ? name : []
        );
        return { ...row, sheet, places, missing };
    });
    return maxBy(candidates, likelihood);
}

function likelihood({ places, missing }: Candidate): number {
    return places.size - missing.length;
}

function accept({ missing, ...row }: Candidate, columns: Columns, { map = {} }: ImportOptions): Header {
    const headings = (places = [...row.cells.keys()]): string =>
        places.flatMap((place) => (row.cells[place] ? quoted(row.cells[place]) : [])).join(', ');
    const absent = Object.keys(map).find((theirs) => !row.cells.map(headingKey).includes(headingKey(theirs)));
    if (absent) throw new UsageError(`--map names ${quoted(absent)}, but line ${row.line} has only ${headings()}.`);
    if (missing.length > 0) {
        throw new OperatorError(
            `No column was found for ${missing.join(', ')}. Line ${row.line} has ${headings()}. ` +
                `Name the column with --map THEIRS=${missing[0]}, or give every row a value with --set ${missing[0]}=VALUE.`
        );
    }
    for (const [name, found] of row.places) {
        if (found.length > 1 && !columns[name]?.joinsColumns) {
            throw new OperatorError(
                `On line ${row.line}, each of ${headings(found)} could be ${name}. ` +
                    `Keep one, or choose with --map THEIRS=${name}.`
            );
        }
    }
    return row;
}

export function checkColumnNames(option: string, names: string[], columns: Columns): void {
    const unknown = names.find((name) => !Object.hasOwn(columns, name));
    if (unknown !== undefined) {
        throw new UsageError(`${option} names ${quoted(unknown)}. The columns are ${Object.keys(columns).join(', ')}.`);
    }
}

/** Finds the sheet or separator, and the row below any titles, that names our columns. */
export async function findHeader(sheets: Sheet[], columns: Columns, options: ImportOptions): Promise<Header> {
    checkColumnNames('--map', Object.values(options.map ?? {}), columns);
    const attempts = await Promise.allSettled(sheets.map((sheet) => likeliestHeader(sheet, columns, options)));
    const candidates = attempts.flatMap((attempt) => (attempt.status === 'fulfilled' && attempt.value) || []);
    const complete = candidates.filter(({ missing }) => missing.length === 0);

    // Text split at the wrong separator may fail to parse, which matters only if no other way works.
    const failure = attempts.find((attempt) => attempt.status === 'rejected');
    if (failure && complete.length === 0) throw failure.reason;
    const names = complete.flatMap(({ sheet }) => (sheet.name ? quoted(sheet.name) : []));
    if (names.length > 1) throw new OperatorError(`The sheets ${names.join(', ')} all fit. Choose one with --sheet.`);

    const best = maxBy(complete.length > 0 ? complete : candidates, likelihood);
    if (!best) throw new OperatorError(`The file has nothing in its first ${LAST_HEADER_LINE} lines.`);
    return accept(best, columns, options);
}
