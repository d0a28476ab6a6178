import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { FoundModel, ModelMatch, NameMatches } from '../../contract/catalogue.contract';
import { type Plate, readPlate } from '../../contract/plates';
import { MIN_QUERY_LENGTH } from '../../contract/searchQuery';
import { type MakerMention, makerWordsOf, mentionOf } from '../../contract/textFilter';
import { type CatalogueDb, sql } from '../database';
import { makersWhere } from '../read/makers';
import { readModelSummaries } from '../read/modelSummaries';
import { makersLike, modelsLike } from './plateLikeness';
import { scoreOf } from './plateScore';
import { likelySpans, sightingsAt, sightingsNear, sightingsOfSlips, touchingSpans } from './plateSightings';

const MAX_MANUFACTURERS = 3;
const MAX_MODELS = 5;
const MAX_OF_OTHER_MAKERS = 2;
const MAX_POINTERS = 6;
const MAX_SLIPPED_POINTERS = 2;

export interface PlateMatch {
    id: number;
    makerId: number;
    /** The name or code that was found. */
    key: string;
    match: ModelMatch;
    score: number;
    /** Where on the plate it was found. */
    start: number;
}

type Offer = Pick<PlateMatch, 'id' | 'match'>;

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
    const isInsideLonger = (own: MakerMention): boolean =>
        mentions.some(([, other]) => other.start <= own.start && own.end <= other.end && other.length > own.length);
    return new Map(
        mentions
            .filter(([, own]) => own.isWhole || !isInsideLonger(own))
            .map(([id, own]) => [id, { ...own, isWhole: own.isWhole && !isInsideLonger(own) }])
    );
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

    const sightings = await sightingsAt(db, plate, likelySpans(plate, pointers), makerId);
    for (const start of pointers) {
        const isAnyMaker = start === 0 && !plate.labelled.has(start);
        // With no label, what follows a maker's name can begin only that maker's models.
        const pointing = [...makers].filter(([, { end }]) => end === start || plate.labelled.has(start));
        const makerIds = makerId ? [Number(makerId)] : isAnyMaker ? [] : pointing.map(([id]) => id);
        sightings.push(...(await sightingsNear(db, plate, start, makerIds)));
    }

    function ranked(): PlateMatch[] {
        const scored = sightings.flatMap((sighting) => {
            const verdict = scoreOf(sighting, plate, makers);
            return verdict ? [{ ...sighting.model, ...verdict, start: sighting.start }] : [];
        });
        const best = uniqBy(sortBy(scored, [({ score }) => -score, ({ key }) => key.length, 'key', 'id']), 'id');
        return best[0] && makers.has(best[0].makerId) ? best.filter((model) => makers.has(model.makerId)) : best;
    }
    const asRead = ranked();
    const [first] = asRead;
    const isSure =
        (first?.match === 'exact' || first?.match === 'beginning') &&
        (plate.labelled.size === 0 || plate.labelled.has(first.start));
    if (isSure) return { makers, models: asRead.filter(({ match }) => match !== 'partial') };

    for (const start of pointers.slice(0, MAX_SLIPPED_POINTERS))
        sightings.push(...(await sightingsOfSlips(db, plate, start, makerId)));
    const touching = makers.size > 0 ? await sightingsAt(db, plate, touchingSpans(plate), makerId) : [];
    sightings.push(...touching.filter(({ model }) => makers.has(model.makerId)));
    return { makers, models: ranked() };
}

export async function foundModels(db: CatalogueDb, matches: Offer[]): Promise<FoundModel[]> {
    const kinds = new Map(matches.map(({ id, match }) => [String(id), match]));
    return (await readModelSummaries(db, [...kinds.keys()])).map((model) => ({ ...model, match: kinds.get(model.id) }));
}

/** Text in several lines comes from a camera. Its like models go behind the firm matches, and before the loose ones. */
async function withLikeModels(db: CatalogueDb, text: string, matches: PlateMatch[], named: number[]): Promise<Offer[]> {
    const plate = readPlate(text);
    const makerIds = [...named, ...(await makersLike(db, plate))];
    const [firm, loose] = partition(matches, ({ match }) => match !== 'partial');
    const [ofMakers, ofOthers] = partition(firm, ({ makerId }) => makerIds.includes(makerId));
    const like = await modelsLike(db, plate, makerIds);
    // The maker on a plate may be only its dealer or its owner, so another's best matches keep their places.
    const others = ofOthers.slice(0, MAX_OF_OTHER_MAKERS);
    return uniqBy(
        [...ofMakers, ...others, ...like.map((id): Offer => ({ id, match: 'partial' })), ...firm, ...loose],
        'id'
    );
}

/** The few makers and models that best answer to a text. A maker is not listed beside a model that it leads to. */
export async function findNames(db: CatalogueDb, text: string): Promise<NameMatches> {
    const key = makerWordsOf(text).join('');
    if (key.length < MIN_QUERY_LENGTH) return { manufacturers: [], models: [] };
    const { makers, models } = await matchPlate(db, text);
    const offers = text.includes('\n') ? await withLikeModels(db, text, models, [...makers.keys()]) : models;
    const shown = await foundModels(db, offers.slice(0, MAX_MODELS));
    const mentioned = [...makers.keys()].filter(
        (id) => !shown.some(({ manufacturerId }) => manufacturerId === String(id))
    );
    const begun = sql`select maker_id from maker_words where word >= ${key} and word < ${`${key}\uffff`}`;
    const found = await makersWhere(db, sql`k.id in (${begun} union select value from json_each(${mentioned}))`);
    const manufacturers = sortBy(found, [
        ({ id }) => -(makers.get(Number(id))?.length ?? 0),
        ({ name }) => !makerWordsOf(name).join('').startsWith(key)
    ]);
    return { manufacturers: manufacturers.slice(0, MAX_MANUFACTURERS), models: shown };
}
