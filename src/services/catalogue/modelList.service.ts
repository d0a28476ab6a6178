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
const ROWS_PER_TRY = 1_000;
const MAX_PLATE_WORDS = 8;

// One row more than a page tells whether another follows.
const pageAndOne = sql`order by ${modelOrder} limit ${MODELS_PER_PAGE + 1}`;

/** A maker's model names are unique, so the last one shown marks the place. */
export function cursorAfter({ name }: Pick<ModelSummary, 'name'>): string {
    return CURSOR_PREFIX + Buffer.from(name).toString('base64url');
}

function pastCursor(page: string): Condition {
    if (!page.startsWith(CURSOR_PREFIX)) return sql`true`;
    const name = Buffer.from(page.slice(CURSOR_PREFIX.length), 'base64url').toString().replaceAll('\0', '');
    return sql`${modelOrder} > ${name}`;
}

/**
 * A rare fragment is best found by the trigram index and then sorted; a common one fills a page after a short walk in
 * order. The planner cannot tell which it has, and a wrong guess reads every model, so each way gets a bounded try.
 */
async function matchingModels(db: Db, scope: Condition, filter: string): Promise<ModelSummary[]> {
    const contains = modelContains(filter);
    const inScope = sql`select * from models mo where ${scope}`;
    const pageFrom = (rows: RawBuilder<unknown>): Promise<ModelSummary[]> =>
        modelSummaries(db, sql`${rows} ${pageAndOne}`);
    if (searchKey(filter).length < TRIGRAM_LENGTH) return pageFrom(sql`${inScope} and ${contains}`);

    const matches = sql`with matches as materialized (${inScope} and ${contains}) select * from matches mo`;
    const areFew = sql`not exists (select from matches offset ${ROWS_PER_TRY})`;
    const few = await pageFrom(sql`${matches} where ${areFew}`);
    if (few.length > 0) return few;

    const next = sql`${inScope} order by ${modelOrder} limit ${ROWS_PER_TRY}`;
    const walked = await pageFrom(sql`select * from (${next}) mo where ${contains}`);
    return walked.length > MODELS_PER_PAGE ? walked : pageFrom(matches);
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

async function headingOf(db: Db, id: string): Promise<Pick<ModelPage, 'manufacturer' | 'equipmentTypes'>> {
    const [manufacturer, equipmentTypes] = await Promise.all([findManufacturer(db, id), equipmentTypesOf(db, id)]);
    return { manufacturer, equipmentTypes };
}

export async function pageOfModels(db: Db, manufacturerId: string, query: ModelQuery): Promise<ModelPage> {
    const { q, equipmentType, page } = query;
    const ofType = equipmentType ? sql`mo.equipment_type = ${equipmentType}` : sql`true`;
    const scope = sql`mo.manufacturer_id = ${manufacturerId} and ${ofType}`;
    const isOpeningPage = q === '' && !equipmentType && page === '1';
    const [found, heading] = await Promise.all([
        matchingModels(db, sql`${scope} and ${pastCursor(page)}`, q),
        isOpeningPage ? headingOf(db, manufacturerId) : undefined
    ]);
    if (found.length === 0) {
        const manufacturer = await findManufacturer(db, manufacturerId);
        const items = page === '1' ? await modelsNear(db, scope, q) : [];
        return { manufacturer, ...heading, items, nearest: items.length > 0, nextPage: null };
    }
    const items = found.slice(0, MODELS_PER_PAGE);
    const lastShown = found.length > items.length ? items.at(-1) : undefined;
    return { ...heading, items, nearest: false, nextPage: lastShown ? cursorAfter(lastShown) : null };
}
