import sortBy from 'lodash/sortBy';

import type { Plate } from '../../contract/plates';
import { anyOf, type CatalogueDb, sql } from '../database';
import { plateShapeOf } from '../modelKeys';

const MIN_LIKENESS = { model: 0.55, maker: 0.65 };
const MIN_VALUE_LENGTH = 3;
/** A larger range would keep a phone busy, so it is matched only by the index. */
const MAX_MODELS_COMPARED = 3_000;

/** `keys` are separated by spaces. */
interface Keyed {
    id: number;
    keys: string;
}

/** Each pair of neighbouring characters, counting the two ends. */
function pairsIn(key: string): Set<string> {
    const padded = ` ${plateShapeOf(key)} `;
    return new Set(Array.from({ length: padded.length - 1 }, (_, place) => padded.slice(place, place + 2)));
}

function likenessOf(one: Set<string>, other: Set<string>): number {
    let shared = 0;
    for (const pair of one) if (other.has(pair)) shared++;
    return (2 * shared) / (one.size + other.size);
}

/** Those that are much like a line of the plate, or a label's value. The most alike come first. */
function mostAlike(records: Keyed[], plate: Plate, least: number): number[] {
    const values = [0, ...plate.lineEnds, ...plate.labelled]
        .map((start) =>
            plate.key.slice(
                start,
                plate.lineEnds.find((end) => end > start)
            )
        )
        .filter((value) => value.length >= MIN_VALUE_LENGTH)
        .map(pairsIn);
    const compared = records.map(({ id, keys }) => {
        const own = keys.split(' ').map(pairsIn);
        return { id, likeness: Math.max(...own.flatMap((pairs) => values.map((value) => likenessOf(pairs, value)))) };
    });
    const alike = compared.filter(({ likeness }) => likeness >= least);
    return sortBy(alike, [({ likeness }) => -likeness, 'id']).map(({ id }) => id);
}

/** A logo is the line that a camera most often misreads. */
export async function makersLike(db: CatalogueDb, plate: Plate): Promise<number[]> {
    return mostAlike(await sql`select id, key as keys from makers`.all<Keyed>(db), plate, MIN_LIKENESS.maker);
}

/** A camera can lose several characters, or turn a model into its neighbour, so these matter even beside an exact match. */
export async function modelsLike(db: CatalogueDb, plate: Plate, makerIds: number[]): Promise<number[]> {
    const models = await sql`
        select m.id, m.keys from makers k cross join models m on m.maker_id = k.id
        where k.id in ${anyOf(makerIds)} and k.model_count <= ${MAX_MODELS_COMPARED}`.all<Keyed>(db);
    return mostAlike(models, plate, MIN_LIKENESS.model);
}
