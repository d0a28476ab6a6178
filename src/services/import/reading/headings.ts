import { searchKey } from '../../../../contract/searchKey';
import type { Columns } from '../cells/column';
import type { ImportOptions } from '../import.types';

/** For each of our columns, the places in a row whose headings could mean it. */
export type Places = Map<string, number[]>;

/** "Part No.", "PART_NUMBER" and "Part #" are one heading. */
export function headingKey(heading: string): string {
    return searchKey(heading.replace('#', 'no')).replace(/(number|num|nr)(s?)$/, 'no$2');
}

/**
 * Suppliers put either the maker's number or their own under "SKU" or "Stock code". When that is a file's only number,
 * it is the part number of a parts file, and a feed looks it up as both.
 */
function settleLoneNumber(places: Places, cells: string[], columns: Columns, chosen: string[]): void {
    const [only, other] = ['part_number', 'stock_code'].filter((name) => places.has(name));
    if (!only || other || chosen.includes(only)) return;
    const found = places.get(only) ?? [];
    const heading = cells[found[0] ?? -1] ?? '';
    const { looseHeadings = [], unless } = columns.part_number ?? {};
    const isOurOwnLayout = heading === 'stock_code' && !places.has('manufacturer');
    if (isOurOwnLayout || !looseHeadings.map(headingKey).includes(headingKey(heading))) return;
    places.set('part_number', found);
    if (unless) places.set('stock_code', found);
    else places.delete('stock_code');
}

/** A column whose value is set for every row has no place. */
export function matchHeadings(cells: string[], columns: Columns, { map = {}, set = {} }: ImportOptions): Places {
    const unclaimed = new Map(cells.map(headingKey).entries());
    const places: Places = new Map(Object.keys(set).map((name) => [name, []]));

    function claim(name: string, spellings: string[], most = Infinity): void {
        const keys = spellings.map(headingKey);
        const found = [...unclaimed].filter(([, key]) => key && keys.includes(key)).map(([place]) => place);
        if (places.has(name) || found.length === 0 || found.length > most) return;
        places.set(name, found);
        found.forEach((place) => unclaimed.delete(place));
    }

    const entries = Object.entries(columns);
    for (const [theirs, ours] of Object.entries(map)) claim(ours, [theirs]);
    for (const [name, { joinsColumns, headings }] of entries) claim(name, joinsColumns ? [name, ...headings] : [name]);
    for (const [name, { headings }] of entries) claim(name, headings);
    // A column that is not needed is left out, rather than guessed at or made a reason to refuse the file.
    for (const [name, { looseHeadings = [], required }] of entries) claim(name, looseHeadings, required ? Infinity : 1);
    settleLoneNumber(places, cells, columns, Object.values(map));
    return places;
}
