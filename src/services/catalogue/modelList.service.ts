import { type RawBuilder, sql } from 'kysely';
import range from 'lodash/range';

import type { listModels, ModelPage, ModelSummary } from '../../../contract/catalogue.contract';
import type { ParsedInputOf } from '../../../contract/endpoint';
import { MAX_NEAREST_MODELS, MIN_SHARED_LENGTH, nearestModels, plateEndings } from '../../../contract/modelMatching';
import { searchKey } from '../../../contract/searchKey';
import type { Db } from '../../database/schema';
import { findManufacturer } from './manufacturers.service';
import { modelContains, modelOrder, MODELS_PER_PAGE, modelSummaries } from './modelSummary';

type ModelQuery = ParsedInputOf<typeof listModels>['query'];
type Condition = RawBuilder<unknown>;

const CURSOR_PREFIX = 'after-';
const TRIGRAM_LENGTH = 3;
const ROWS_WORTH_WALKING = 1_000;
const MAX_PLATE_WORDS = 8;

// One row more than a page tells whether another follows.
const pageAndOne = sql`order by ${modelOrder} limit ${MODELS_PER_PAGE + 1}`;

/** A maker's model names are unique, so the last one shown marks the place. */
function cursorAfter({ name }: ModelSummary): string {
    return CURSOR_PREFIX + Buffer.from(name).toString('base64url');
}

function pastCursor(page: string): Condition {
    if (!page.startsWith(CURSOR_PREFIX)) return sql`true`;
    const name = Buffer.from(page.slice(CURSOR_PREFIX.length), 'base64url').toString().replaceAll('\0', '');
    return sql`${modelOrder} > ${name}`;
}

/**
 * A common fragment fills a page after a short walk in order; a rare one needs the trigram index. The planner cannot
 * tell which it has, and a wrong guess reads every model, so a bounded walk finds out.
 */
async function matchingModels(db: Db, scope: Condition, filter: string, modelCount: number): Promise<ModelSummary[]> {
    const contains = modelContains(filter);
    const inScope = sql`select * from models mo where ${scope}`;
    if (searchKey(filter).length < TRIGRAM_LENGTH) {
        return modelSummaries(db, sql`${inScope} and ${contains} ${pageAndOne}`);
    }

    const next = sql`${inScope} order by ${modelOrder} limit ${ROWS_WORTH_WALKING}`;
    const walked = await modelSummaries(db, sql`select * from (${next}) mo where ${contains} ${pageAndOne}`);
    if (walked.length > MODELS_PER_PAGE || modelCount <= ROWS_WORTH_WALKING) return walked;

    return modelSummaries(
        db,
        sql`with matches as materialized (${inScope} and ${contains}) select * from matches mo ${pageAndOne}`
    );
}

/** The models whose key the plate spells out, and those filed on either side of it, for the contract to rank. */
async function modelsNear(db: Db, scope: Condition, plate: string): Promise<ModelSummary[]> {
    const key = searchKey(plate);
    if (key.length < MIN_SHARED_LENGTH) return [];
    const stem = key.slice(0, MIN_SHARED_LENGTH);
    const spelledOut = plateEndings(plate)
        .slice(0, MAX_PLATE_WORDS)
        .flatMap((ending) => range(2, ending.length + 1).map((length) => ending.slice(0, length)));

    const candidates = ['mo.name_key', 'mo.code_key'].map(sql.ref).flatMap((column) => {
        const keyed = sql`select * from models mo where ${scope} and ${column} <> ''`;
        const few = sql`limit ${MAX_NEAREST_MODELS}`;
        return [
            sql`(${keyed} and ${column} = any(${spelledOut}))`,
            sql`(${keyed} and ${column} >= ${stem} and ${column} < ${key} order by ${column} desc ${few})`,
            sql`(${keyed} and ${column} > ${key} and ${column} < ${`${stem}~`} order by ${column} ${few})`
        ];
    });
    return nearestModels(plate, await modelSummaries(db, sql.join(candidates, sql` union `)));
}

/** Hops from each type to the next in the index, where DISTINCT would read every model. */
async function equipmentTypesOf(db: Db, manufacturerId: string): Promise<string[]> {
    const firstType = sql`select min(equipment_type) from models where manufacturer_id = ${manufacturerId}`;
    const { rows } = await sql<{ name: string }>`
        with recursive types (name) as (
            (${firstType})
            union all
            select (${firstType} and equipment_type > types.name) from types where types.name is not null
        )
        select name from types where name is not null order by name collate natural_order`.execute(db);
    return rows.map(({ name }) => name);
}

export async function pageOfModels(db: Db, manufacturerId: string, query: ModelQuery): Promise<ModelPage> {
    const { q, equipmentType, page } = query;
    const [manufacturer, equipmentTypes] = await Promise.all([
        findManufacturer(db, manufacturerId),
        equipmentTypesOf(db, manufacturerId)
    ]);
    const ofType = equipmentType ? sql`mo.equipment_type = ${equipmentType}` : sql`true`;
    const scope = sql`mo.manufacturer_id = ${manufacturerId} and ${ofType}`;

    const found = await matchingModels(db, sql`${scope} and ${pastCursor(page)}`, q, manufacturer.modelCount);
    const nearest = found.length === 0 && page === '1' ? await modelsNear(db, scope, q) : [];
    const lastShown = found.length > MODELS_PER_PAGE ? found[MODELS_PER_PAGE - 1] : undefined;
    return {
        manufacturer,
        equipmentTypes,
        nearest: nearest.length > 0,
        items: nearest.length > 0 ? nearest : found.slice(0, MODELS_PER_PAGE),
        nextPage: lastShown ? cursorAfter(lastShown) : null
    };
}
