import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Plate } from '../../contract/plates';
import { MIN_QUERY_LENGTH, nearNumbersOf } from '../../contract/searchQuery';
import type { KeySpan } from '../../contract/textFilter';
import { anyOf, type CatalogueDb, sql } from '../database';
import { plateShapeOf } from '../modelKeys';
import { MIN_SHARED_LENGTH, MIN_UNAIDED_LENGTH, type ModelKey, type Sighting } from './plateScore';

// Finds every model that some stretch of a plate might stand for.

const MAX_NEIGHBOURS = 10;
// A longer name is looked for only where the plate points to it, by a label or its maker's name.
const MAX_LOOSE_KEY_LENGTH = 40;
const MAX_TOUCHING_KEY_LENGTH = 20;
const MAX_KEY_LENGTH = 200;
const MAX_SLIPPED_WORDS = 3;

const KEY_COLUMNS = sql`mk.shape, mk.key, mk.model_id as id, mk.maker_id as makerId, mk.is_alias as isAlias`;

/** Whole words may be a model's key. Where the plate points, the key may also end inside a word. */
export function likelySpans({ key, wordEdges }: Plate, pointers: number[]): KeySpan[] {
    const edges = [...wordEdges];
    return uniq([...pointers, ...edges]).flatMap((start) => {
        const ends = pointers.includes(start)
            ? range(start + 1, Math.min(key.length, start + MAX_KEY_LENGTH) + 1)
            : edges.filter((end) => end > start && end <= start + MAX_LOOSE_KEY_LENGTH);
        return ends.map((end) => ({ start, end }));
    });
}

/** A key starts inside a word when it touches a label that was misread: "MOOEL10-0062". */
export function touchingSpans({ valueEdges, wordEdges }: Plate): KeySpan[] {
    return [...valueEdges]
        .flatMap((end) =>
            range(MIN_UNAIDED_LENGTH, MAX_TOUCHING_KEY_LENGTH + 1).map((length) => ({ start: end - length, end }))
        )
        .filter(({ start }) => start > 0 && !wordEdges.has(start));
}

function keysShaped(db: CatalogueDb, shapes: string[], makerId: string | undefined): Promise<ModelKey[]> {
    const ofMaker = makerId ? sql`mk.maker_id = ${makerId}` : sql`true`;
    return sql`
        select ${KEY_COLUMNS} from json_each(${shapes}) asked cross join model_keys mk on mk.shape = asked.value
        where ${ofMaker}`.all(db);
}

export async function sightingsAt(
    db: CatalogueDb,
    plate: Plate,
    spans: KeySpan[],
    makerId?: string
): Promise<Sighting[]> {
    const shape = plateShapeOf(plate.key);
    const byShape = groupBy(spans, ({ start, end }) => shape.slice(start, end));
    return (await keysShaped(db, Object.keys(byShape), makerId)).flatMap((model) =>
        (byShape[model.shape] ?? []).map((span): Sighting => ({
            model,
            ...span,
            match: plate.key.startsWith(model.key, span.start) ? 'exact' : 'look_alike'
        }))
    );
}

/** The keys filed on either side of a value, which begin as it does. */
function keysAround(db: CatalogueDb, value: string, makerIds: number[]): Promise<ModelKey[]> {
    const stem = value.slice(0, MIN_SHARED_LENGTH);
    const [shape, stemShape] = [plateShapeOf(value), plateShapeOf(stem)];
    const ofMaker = makerIds.length > 0 ? sql`+mk.maker_id in ${anyOf(makerIds)}` : sql`true`;
    const keys = sql`select ${KEY_COLUMNS} from model_keys mk where ${ofMaker} and instr(mk.key, ${stem}) = 1`;
    return sql`
        select * from (${keys} and shape >= ${stemShape} and shape < ${shape}
            order by shape desc limit ${MAX_NEIGHBOURS})
        union all
        select * from (${keys} and shape >= ${shape} and shape < ${`${stemShape}\uffff`}
            order by shape limit ${MAX_NEIGHBOURS})`.all(db);
}

/** The models that are nearly what the plate says from one place onwards. */
export async function sightingsNear(
    db: CatalogueDb,
    plate: Plate,
    start: number,
    makerIds: number[]
): Promise<Sighting[]> {
    const stops = [...plate.lineEnds, ...plate.asides.map((aside) => aside.start)];
    const end = Math.min(...stops.filter((stop) => stop > start));
    const value = plate.key.slice(start, end);
    if (value.length < MIN_QUERY_LENGTH) return [];
    return (await keysAround(db, value, makerIds)).map((model) => {
        let shared = 0;
        while (shared < value.length && value[shared] === model.key[shared]) shared++;
        return { model, start, end: start + shared, match: shared === value.length ? 'beginning' : 'partial' };
    });
}

export async function sightingsOfSlips(
    db: CatalogueDb,
    plate: Plate,
    start: number,
    makerId?: string
): Promise<Sighting[]> {
    const ends = sortBy([...plate.valueEdges].filter((end) => end > start)).slice(0, MAX_SLIPPED_WORDS);
    const sightings: Sighting[] = [];
    for (const end of ends) {
        const value = plate.key.slice(start, end);
        const shapes = /\d/.test(value) ? nearNumbersOf(plateShapeOf(value)) : [];
        if (shapes.length === 0) continue;
        // With look-alikes as well as a slip, "2 door" would pass for 2000.
        const isMostlyRead = ({ key }: ModelKey): boolean =>
            2 * [...key].filter((it) => value.includes(it)).length > key.length;
        for (const model of (await keysShaped(db, shapes, makerId)).filter(isMostlyRead))
            sightings.push({ model, start, end, match: 'slip' });
    }
    return sightings;
}
