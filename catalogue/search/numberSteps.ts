import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { barcodeKeysOf } from '../../contract/barcode';
import { foldText, searchKey } from '../../contract/searchKey';
import { lookAlikeKey, lookAlikesOf, MIN_FRAGMENT_LENGTH, MIN_QUERY_LENGTH } from '../../contract/searchQuery';
import { selectPairs, type Sql, sql } from '../database';
import { type ChainLink, chainFrom, LINK_COLUMNS } from '../read/successors';
import { CODE } from '../schema';
import { holdingFragment } from '../terms';
import type { HitList, Reason } from './hitList';

// The steps that find parts by a number. `also` is a further condition over `parts p`.

export const ANY_PART = sql`true`;
export const CODED_PARTS = sql`codes c cross join parts p on p.id = c.part_id`;

const hasDigit = (key: string): boolean => /\d/.test(key);

/** A part that has a key as one of its codes. */
export interface Holder extends ChainLink {
    kind: number;
    heldKey: string;
    replaces: string;
}

/** The parts that have one of the keys as a number, old number or stock code, or what was scanned as a barcode. */
export function holdersOf({ db }: HitList, keys: string[], scanned: string): Promise<Holder[]> {
    const wanted = barcodeKeysOf(scanned).map((key): [string, number] => [key, CODE.barcode]);
    for (const key of new Set(keys)) wanted.push([key, CODE.number], [key, CODE.oldNumber], [key, CODE.stockCode]);
    return sql`
        select ${LINK_COLUMNS}, c.kind, c.key as heldKey, p.replaces
        from (${selectPairs(wanted)}) wanted cross join ${CODED_PARTS}
        where c.kind = wanted.value and c.key = wanted.key`.all(db);
}

/** Adds the parts that pass, by their standing and then with those that fit first. */
async function addByStanding<Part extends ChainLink>(
    list: HitList,
    parts: Part[],
    standingOf: (part: Part) => number,
    reason: Reason,
    also: Sql
): Promise<void> {
    if (parts.length === 0) return;
    const standings = uniqBy(parts, 'id').map((part) => [part.id, standingOf(part)]);
    await list.take(
        sql`
            select p.id from json_each(${standings}) ranked cross join parts p on p.id = ranked.value->>0
            where ${list.passesFilters} and ${also} order by ranked.value->>1, not ${list.fits}, p.id`,
        reason
    );
}

const suppliedFirst = ({ active }: ChainLink): number => (active ? 0 : 1);

/** Parts with that number, the literal spelling first; then those that replace it; then those with that stock code. */
export async function addExact(
    list: HitList,
    holders: Holder[],
    key: string,
    typed: string,
    also = ANY_PART
): Promise<void> {
    const holding = (kind: number): Holder[] => holders.filter((it) => it.kind === kind && it.heldKey === key);
    const literalFirst = (part: Holder): number =>
        (` ${typed} `.includes(` ${foldText(part.number)} `) ? 0 : 2) + suppliedFirst(part);
    await addByStanding(list, holding(CODE.number), literalFirst, { kind: 'number' }, also);
    const replacing = holding(CODE.oldNumber);
    if (replacing.length > 0) {
        const spellings = replacing.flatMap(({ replaces }) => JSON.parse(replaces) as string[]);
        const [oldNumber] = sortBy(spellings.filter((old) => searchKey(old) === key));
        const chain = (await chainFrom(list.db, replacing)).filter(({ active }) => active || list.filters.partIds);
        await addByStanding(
            list,
            chain,
            ({ isCurrent }) => (isCurrent ? 0 : 1),
            { kind: 'old_number', oldNumber },
            also
        );
    }
    await addByStanding(list, holding(CODE.stockCode), suppliedFirst, { kind: 'stock_code' }, also);
}

export function addBarcodes(list: HitList, holders: Holder[]): Promise<void> {
    const barcoded = holders.filter(({ kind }) => kind === CODE.barcode);
    return addByStanding(list, barcoded, suppliedFirst, { kind: 'barcode' }, ANY_PART);
}

/** Codes of one kind that begin with the key. For any but a part's own number, a few letters would be chance. */
export async function addBeginnings(list: HitList, key: string, kind: number): Promise<void> {
    const isTelling =
        kind === CODE.number ? key.length >= MIN_QUERY_LENGTH : key.length >= MIN_FRAGMENT_LENGTH && hasDigit(key);
    if (!isTelling) return;
    for (const also of list.filters.modelId ? [list.fits, ANY_PART] : [ANY_PART]) {
        await list.take(
            sql`
                select distinct p.id from ${CODED_PARTS}
                where c.kind = ${kind} and c.key > ${key} and c.key < ${`${key}\uffff`}
                    and ${list.isCandidate} and ${also}
                order by c.key, c.part_id`,
            { kind: kind === CODE.stockCode ? 'stock_code' : 'number_prefix', isKey: (other) => other.startsWith(key) }
        );
    }
}

/**
 * Adds the numbers that hold the key: a part's own before its old ones, and those that end with it first. The same
 * reading finds those that only look as if they do, which rank much lower, so it gives a step that adds them.
 */
export async function addFragments(list: HitList, key: string, also = ANY_PART): Promise<() => void> {
    const fragment = holdingFragment(key);
    // Among one model's parts, even two digits are worth looking for.
    const few = hasDigit(key) && list.filters.partIds;
    const candidates = fragment
        ? sql`select rowid as id from part_fragments(${fragment})`
        : few && sql`select value as id from json_each(${few})`;
    if (!candidates || list.room === 0) return () => undefined;
    const shape = [...key].map((character) => `[${lookAlikesOf(character)}]`).join('');
    // A word must look like the whole of a number, since "boil" looks like a piece of too many.
    const looksAlike = hasDigit(key) ? sql`p.key || ' ' || p.old_keys glob ${`*${shape}*`}` : sql`p.key glob ${shape}`;
    const found = await sql`
        select p.id, instr(p.key || ' ' || p.old_keys, ${key}) > 0 as isLiteral
        from (${candidates}) f cross join parts p on p.id = f.id
        where (isLiteral or ${looksAlike}) and ${list.isCandidate} and ${also}
        order by not isLiteral, p.key not glob ${`*${shape}*`}, p.key not glob ${`*${shape}`}, not ${list.fits},
            length(p.key), p.key, p.id
        limit ${list.room}`.all<{ id: number; isLiteral: number }>(list.db);
    const idsWhere = (isLiteral: number): number[] =>
        found.filter((row) => row.isLiteral === isLiteral).map(({ id }) => id);
    list.add(idsWhere(1), { kind: 'fragment', isKey: (other) => other.includes(key) });
    return () =>
        list.add(idsWhere(0), {
            kind: 'look_alike',
            isKey: (other) => lookAlikeKey(other).includes(lookAlikeKey(key))
        });
}
