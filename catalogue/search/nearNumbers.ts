import { canSlip, nearNumbersOf } from '../../contract/searchQuery';
import { type Sql, sql } from '../database';
import { CODE } from '../schema';
import { holdingFragment } from '../terms';
import type { HitList } from './hitList';
import { ANY_PART, CODED_PARTS } from './numberSteps';

// Pairs that are often misread, likeliest first, though too unlike to count as the same character.
const EASY_SLIPS = ['g9', 'g6', 'q9', 'q0', 'd0', 'z2', 't7', 'a4', 'b6', 'uv'];

// Nearly any character may stand this early in a number, so these places give most of the slips.
const HEAD_LENGTH = 3;

/** For each beginning of a key, the first and last code that goes on from it. */
type Ends = [first: string | null, last: string | null][];

function easySlipsOf(key: string): string[] {
    return key
        .split('')
        .flatMap((character, at) =>
            EASY_SLIPS.filter((pair) => pair.includes(character)).map(
                (pair) => key.slice(0, at) + pair.replace(character, '') + key.slice(at + 1)
            )
        );
}

/** The slips that a number might be, and those that an old number might. The indexes rule out most of them unseen. */
async function possibleSlipsOf({ db }: HitList, key: string): Promise<string[][]> {
    const beginnings = Array.from({ length: key.length + 1 }, (_, length) => key.slice(0, length));
    function endsOf(kind: number): Sql {
        const begun = sql`codes c where c.kind = ${kind} and c.key > b.value and c.key < b.value || ${'\uffff'}`;
        return sql`json((
            select json_group_array(json_array((select min(c.key) from ${begun}), (select max(c.key) from ${begun})))
            from json_each(${beginnings}) b
        ))`;
    }
    // A slip in the head leaves the rest whole, so some number must hold that.
    const rest = holdingFragment(key.slice(HEAD_LENGTH));
    const found = await sql`
        select json_array(${endsOf(CODE.number)}, ${endsOf(CODE.oldNumber)}) as ends,
            ${rest ? sql`exists (select 1 from part_fragments(${rest}))` : 1} as mayBeInHead`.first<{
        ends: string;
        mayBeInHead: number;
    }>(db);
    const earliest = found?.mayBeInHead ? 0 : HEAD_LENGTH;
    return (JSON.parse(found?.ends ?? '[]') as Ends[]).map((ends) =>
        nearNumbersOf(key, (at, character) => {
            const [first, last] = ends[at] ?? [];
            return at >= earliest && !!first && !!last && first.charAt(at) <= character && character <= last.charAt(at);
        })
    );
}

/** Numbers and old numbers that are one slip away. */
export async function addNearNumbers(list: HitList, key: string, also = ANY_PART): Promise<void> {
    if (!canSlip(key) || list.room === 0) return;
    // A list's place is its kind of code.
    const slips = await possibleSlipsOf(list, key);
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
