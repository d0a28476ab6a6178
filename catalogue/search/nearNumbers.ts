import range from 'lodash/range';

import { canSlip, charactersFor, MIN_FRAGMENT_LENGTH, slipsOf } from '../../contract/searchQuery';
import { type CatalogueDb, sql } from '../database';
import { CODE } from '../schema';
import { holdingFragment } from '../terms';
import type { HitList } from './hitList';
import { ANY_PART, CODED_PARTS } from './numberSteps';

// Pairs that are often misread, likeliest first, though too unlike to count as the same character.
const EASY_SLIPS = ['g9', 'g6', 'q9', 'q0', 'd0', 'z2', 't7', 'a4', 'b6', 'uv'];

// Nearly any character may stand this early in a number, so these places give most of the slips.
const HEAD_LENGTH = 3;

function easySlipsOf(key: string): string[] {
    return key
        .split('')
        .flatMap((character, at) =>
            EASY_SLIPS.filter((pair) => pair.includes(character)).map(
                (pair) => key.slice(0, at) + pair.replace(character, '') + key.slice(at + 1)
            )
        );
}

/** How much of a key is as it was meant. A slip leaves the rest whole, so it lies within any end that no number holds. */
async function soundLengthOf(db: CatalogueDb, key: string): Promise<number> {
    for (const start of new Set([key.length - MIN_FRAGMENT_LENGTH, ...range(HEAD_LENGTH, 0)])) {
        const end = holdingFragment(key.slice(start));
        if (end && !(await sql`select 1 from part_fragments(${end}) limit 1`.first(db))) return start;
    }
    return 0;
}

/** The slips that a code of one kind might be. The index rules out most of them unseen. */
async function possibleSlipsOf(db: CatalogueDb, kind: number, key: string, soundLength: number): Promise<string[]> {
    // The last sound character may still have been swapped with the next.
    const earliest = Math.max(soundLength - 1, 0);
    const beginnings = range(earliest, key.length + 1).map((length) => key.slice(0, length));
    const begun = sql`codes c where c.kind = ${kind} and c.key >= b.value and c.key < b.value || char(65535)`;
    // For as long as some code begins as the key does: the first and the last that do.
    const ranges = await sql`
        select json_group_array(json_array((select min(c.key) from ${begun}), (select max(c.key) from ${begun}))) as json
        from json_each(${beginnings}) b`.json<[first: string | null, last: string | null][]>(db);
    const characters = charactersFor(key);
    return slipsOf(key, (at) => {
        const [first, last] = ranges[at - earliest] ?? [];
        if (!first || !last) return null;
        return at < soundLength ? [] : characters.filter((it) => first.charAt(at) <= it && it <= last.charAt(at));
    });
}

/** Numbers and old numbers that are one slip away. */
export async function addNearNumbers(list: HitList, key: string, also = ANY_PART): Promise<void> {
    if (!canSlip(key) || list.room === 0) return;
    // A list's place is its kind of code.
    const slips: string[][] = [];
    const soundLength = await soundLengthOf(list.db, key);
    for (const kind of [CODE.number, CODE.oldNumber])
        slips.push(await possibleSlipsOf(list.db, kind, key, soundLength));
    await list.take(
        sql`
            select p.id from json_each(${slips}) kind cross join json_each(kind.value) slip cross join ${CODED_PARTS}
            where c.kind = kind.key and c.key = slip.value and ${list.isCandidate} and ${also}
            group by p.id
            order by min(nullif(instr(${easySlipsOf(key)}, json_quote(c.key)), 0)) nulls last,
                min(c.kind), not ${list.fits}, min(c.key), p.id`,
        { kind: 'near_number', isKey: (other) => slips.some((some) => some.includes(other)) }
    );
}
