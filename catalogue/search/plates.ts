import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { FoundModel, ModelMatch, NameMatches } from '../../contract/catalogue.contract';
import { type Plate, readPlate } from '../../contract/plates';
import { MIN_QUERY_LENGTH, nearNumbersOf } from '../../contract/searchQuery';
import { type MakerMention, makerWordsOf, mentionOf } from '../../contract/textFilter';
import { anyOf, type CatalogueDb, sql } from '../database';
import { plateShapeOf } from '../modelKeys';
import { makersWhere } from '../read/makers';
import { readModelSummaries } from '../read/modelSummaries';
import { type ModelKey, MIN_SHARED_LENGTH, scoreOf, type Sighting } from './plateScore';

const MAX_MANUFACTURERS = 3;
const MAX_MODELS = 5;
const MAX_NEIGHBOURS = 10;
// A longer name is looked for only where the plate points to it, by a label or its maker's name.
const MAX_LOOSE_KEY_LENGTH = 40;
const MAX_KEY_LENGTH = 200;
const MAX_POINTERS = 6;

export interface PlateMatch {
    id: number;
    makerId: number;
    match: ModelMatch;
    score: number;
}

const KEY_COLUMNS = sql`mk.shape, mk.key, mk.model_id as id, mk.maker_id as makerId, mk.is_alias as isAlias`;

async function makersOn(db: CatalogueDb, plate: Plate): Promise<Map<number, MakerMention>> {
    const makers = await sql`select id, name from makers where instr(${plate.key}, first_word)`.all<{
        id: number;
        name: string;
    }>(db);
    const mentions = makers.flatMap(({ id, name }) => {
        const mention = mentionOf(name, plate.words);
        return mention ? [[id, mention] as const] : [];
    });
    // "American Range" does not name American Panel.
    return new Map(
        mentions.filter(
            ([, own]) =>
                own.isWhole || !mentions.some(([, other]) => other.start === own.start && other.length > own.length)
        )
    );
}

/** The stretches that may be a model's whole key, by their shape. Where the plate points, one may end inside a word. */
function stretchesOf(plate: Plate, pointers: number[]): Map<string, number[]> {
    const shape = plateShapeOf(plate.key);
    const edges = [...plate.wordEdges];
    const starts = new Map<string, number[]>();
    for (const start of uniq([...pointers, ...edges])) {
        const ends = pointers.includes(start)
            ? range(start + 1, Math.min(shape.length, start + MAX_KEY_LENGTH) + 1)
            : edges.filter((end) => end > start && end <= start + MAX_LOOSE_KEY_LENGTH);
        for (const stretch of ends.map((end) => shape.slice(start, end)))
            starts.set(stretch, [...(starts.get(stretch) ?? []), start]);
    }
    return starts;
}

function keysShaped(db: CatalogueDb, shapes: string[], makerId: string | undefined): Promise<ModelKey[]> {
    const ofMaker = makerId ? sql`mk.maker_id = ${makerId}` : sql`true`;
    return sql`
        select ${KEY_COLUMNS} from json_each(${shapes}) asked cross join model_keys mk on mk.shape = asked.value
        where ${ofMaker}`.all(db);
}

/** The keys filed on either side of a value, which begin as it does. */
function keysAround(db: CatalogueDb, value: string, makerIds: number[]): Promise<ModelKey[]> {
    const stem = value.slice(0, MIN_SHARED_LENGTH);
    const [shape, stemShape] = [plateShapeOf(value), plateShapeOf(stem)];
    const ofMaker = makerIds.length > 0 ? sql`+mk.maker_id in ${anyOf(makerIds)}` : sql`true`;
    const keys = sql`select ${KEY_COLUMNS} from model_keys mk where ${ofMaker} and instr(mk.key, ${stem}) = 1`;
    return sql`
        select * from (${keys} and shape >= ${stemShape} and shape < ${shape} order by shape desc limit ${MAX_NEIGHBOURS})
        union all
        select * from (${keys} and shape >= ${shape} and shape < ${`${stemShape}\uffff`} order by shape limit ${MAX_NEIGHBOURS})`.all(
        db
    );
}

/** The models that are nearly what the plate says from one place onwards. */
async function sightingsNear(db: CatalogueDb, plate: Plate, start: number, makerIds: number[]): Promise<Sighting[]> {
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

async function sightingsOfSlips(db: CatalogueDb, plate: Plate, start: number, makerId?: string): Promise<Sighting[]> {
    const ends = sortBy([...plate.valueEdges].filter((end) => end > start)).slice(0, 3);
    const sightings: Sighting[] = [];
    for (const end of ends) {
        const shapes = uniq(nearNumbersOf(plate.key.slice(start, end)).map(plateShapeOf));
        if (shapes.length === 0) continue;
        for (const model of await keysShaped(db, shapes, makerId)) sightings.push({ model, start, end, match: 'slip' });
    }
    return sightings;
}

/** The makers and models that a text names, which may be anything from a name's beginning to a whole rating plate. */
export async function matchPlate(
    db: CatalogueDb,
    text: string,
    makerId?: string
): Promise<{ makers: Map<number, MakerMention>; models: PlateMatch[] }> {
    const plate = readPlate(text);
    const makers = await makersOn(db, plate);
    if (makerId && !makers.has(Number(makerId)))
        makers.set(Number(makerId), { start: 0, end: 0, length: 0, isWhole: true });
    const afterMakers = [...makers.values()].map(({ end }) => end);
    const pointers = uniq([...plate.labelled, ...afterMakers, 0])
        .filter((start) => start < plate.key.length)
        .slice(0, MAX_POINTERS);

    const stretches = stretchesOf(plate, pointers);
    const sightings = (await keysShaped(db, [...stretches.keys()], makerId)).flatMap((model) =>
        (stretches.get(model.shape) ?? []).map((start): Sighting => {
            const match = plate.key.startsWith(model.key, start) ? 'exact' : 'look_alike';
            return { model, start, end: start + model.key.length, match };
        })
    );
    for (const start of pointers) {
        const isAnyMaker = start === 0 && !plate.labelled.has(start);
        const makerIds = makerId ? [Number(makerId)] : isAnyMaker ? [] : [...makers.keys()];
        sightings.push(...(await sightingsNear(db, plate, start, makerIds)));
    }

    function ranked(): PlateMatch[] {
        const scored = sightings.flatMap((sighting) => {
            const verdict = scoreOf(sighting, plate, makers.get(sighting.model.makerId));
            return verdict ? [{ ...sighting.model, ...verdict }] : [];
        });
        const best = uniqBy(sortBy(scored, [({ score }) => -score, ({ key }) => key.length, 'key', 'id']), 'id');
        return best[0] && makers.has(best[0].makerId) ? best.filter((model) => makers.has(model.makerId)) : best;
    }
    const asRead = ranked();
    if (asRead[0]?.match === 'exact' && plate.labelled.size === 0) return { makers, models: asRead };
    for (const start of pointers.slice(0, 2)) sightings.push(...(await sightingsOfSlips(db, plate, start, makerId)));
    const withSlips = ranked();
    return { makers, models: withSlips[0]?.match === 'slip' ? withSlips : asRead };
}

export async function foundModels(db: CatalogueDb, matches: PlateMatch[]): Promise<FoundModel[]> {
    const kinds = new Map(matches.map(({ id, match }) => [String(id), match]));
    return (await readModelSummaries(db, [...kinds.keys()])).map((model) => ({ ...model, match: kinds.get(model.id) }));
}

/** The few makers and models that best answer to a text. A maker is not listed beside a model that it leads to. */
export async function findNames(db: CatalogueDb, text: string): Promise<NameMatches> {
    const key = makerWordsOf(text).join('');
    if (key.length < MIN_QUERY_LENGTH) return { manufacturers: [], models: [] };
    const { makers, models } = await matchPlate(db, text);
    const shown = models.slice(0, MAX_MODELS);
    const mentioned = [...makers.keys()].filter((id) => !shown.some(({ makerId }) => makerId === id));
    const begun = sql`select maker_id from maker_words where word >= ${key} and word < ${`${key}\uffff`}`;
    const found = await makersWhere(db, sql`k.id in (${begun} union select value from json_each(${mentioned}))`);
    const manufacturers = sortBy(found, [
        ({ id }) => -(makers.get(Number(id))?.length ?? 0),
        ({ name }) => !makerWordsOf(name).join('').startsWith(key)
    ]);
    return { manufacturers: manufacturers.slice(0, MAX_MANUFACTURERS), models: await foundModels(db, shown) };
}
