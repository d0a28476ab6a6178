import groupBy from 'lodash/groupBy';

import type { Manufacturer } from '@contract/catalogue.contract';
import type { Sector } from '@contract/parts.contract';
import { searchKey } from '@contract/searchKey';
import { filterMakers } from '@contract/textFilter';

export const RECENT_SECTION = 'recent';
const NOT_A_LETTER = '#';

export type ManufacturerListRow =
    | { kind: 'heading'; key: string; section: string }
    | { kind: 'manufacturer'; key: string; manufacturer: Manufacturer };

export interface ManufacturerFilter {
    text: string;
    sector?: Sector;
}

function letterOf({ name }: Manufacturer): string {
    return /^[a-z]/.exec(searchKey(name))?.[0].toUpperCase() ?? NOT_A_LETTER;
}

function sectionRows(section: string, manufacturers: Manufacturer[]): ManufacturerListRow[] {
    if (manufacturers.length === 0) return [];
    return [
        { kind: 'heading', key: section, section },
        ...manufacturers.map(
            (manufacturer) => ({ kind: 'manufacturer', key: `${section} ${manufacturer.id}`, manufacturer }) as const
        )
    ];
}

/** Recent makers, then all of them under their letters. Typing leaves the recent ones out, so that none shows twice. */
export function manufacturerRows(
    manufacturers: Manufacturer[],
    recentIds: string[],
    { text, sector }: ManufacturerFilter
): ManufacturerListRow[] {
    const shown = filterMakers(manufacturers, text).filter((maker) => !sector || maker.sector === sector);
    const recent = text.trim() ? [] : recentIds.flatMap((id) => shown.filter((maker) => maker.id === id));
    const byLetter = groupBy(shown, letterOf);
    return [
        ...sectionRows(RECENT_SECTION, recent),
        ...Object.keys(byLetter)
            .sort()
            .flatMap((letter) => sectionRows(letter, byLetter[letter] ?? []))
    ];
}

/** One or two letters to stand in for a logo. */
export function monogramOf(name: string): string {
    const words = name.split(/[\s&/.,()'-]+/).filter(Boolean);
    const letters = words.length > 1 ? words.map(([initial]) => initial) : [...(words[0] ?? name)];
    return letters.slice(0, 2).join('').toUpperCase();
}
