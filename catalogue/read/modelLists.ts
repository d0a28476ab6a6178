import maxBy from 'lodash/maxBy';

import type { FittedModel, ModelPage } from '../../contract/catalogue.contract';
import type { Collection } from '../../contract/common.contract';
import { searchKey, sortKey } from '../../contract/searchKey';
import { filterPiecesOf } from '../../contract/textFilter';
import { anyOf, type CatalogueDb, type Sql, sql } from '../database';
import { foundModels, matchPlate } from '../search/plates';
import { holdingFragment, idOf } from '../terms';
import { readManufacturer } from './makers';
import { readModelSummaries } from './modelSummaries';

export const MODELS_PER_PAGE = 50;
const MAX_NEAREST_MODELS = 10;
const CURSOR_PREFIX = 'after-';

export interface ModelQuery {
    q?: string;
    equipmentType?: string;
    page?: string;
}

/** A maker's model names are unique, so the last one shown marks the place. */
export function cursorAfter({ name }: { name: string }): string {
    return CURSOR_PREFIX + name.replace(/[^]/g, (unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
}

function pastCursor(page: string): Sql {
    if (!page.startsWith(CURSOR_PREFIX)) return sql`true`;
    const name = page
        .slice(CURSOR_PREFIX.length)
        .replace(/[0-9a-f]{4}/g, (unit) => String.fromCharCode(parseInt(unit, 16)));
    return sql`m.sort_key >= ${sortKey(name)} and (m.sort_key, m.name) > (${sortKey(name)}, ${name})`;
}

/** The contract's `matchesFilter`, over keys joined by spaces and words that each follow a space. */
function passesFilter(filter: string, keys: Sql, words: Sql): Sql {
    if (filter.trim() === '') return sql`true`;
    const key = searchKey(filter);
    if (key === '') return sql`false`;
    const [first = '', ...others] = filterPiecesOf(filter).map((piece) => ` ${piece}`);
    return sql`(instr(${keys}, ${key}) or (
        instr(${words}, ${first}) and not exists (select 1 from json_each(${others}) where not instr(${words}, value))
    ))`;
}

/** Hops from each type to the next in the index, where DISTINCT would read every model. */
async function equipmentTypesOf(db: CatalogueDb, makerId: string): Promise<string[]> {
    const firstType = sql`select min(equipment_type) from models where maker_id = ${makerId}`;
    const rows = await sql`
        with recursive types (name) as (
            select (${firstType} and equipment_type is not null)
            union all
            select (${firstType} and equipment_type > types.name) from types where types.name is not null
        )
        select name from types where name is not null order by name collate nocase`.all<{ name: string }>(db);
    return rows.map(({ name }) => name);
}

/** A page of a maker's models in natural order. Null if the copy lacks the maker. */
export async function readModels(
    db: CatalogueDb,
    makerId: string,
    { q = '', equipmentType, page = '1' }: ModelQuery
): Promise<ModelPage | null> {
    const manufacturer = await readManufacturer(db, makerId);
    if (!manufacturer) return null;
    const isOpeningPage = q === '' && !equipmentType && page === '1';
    const heading = isOpeningPage ? { manufacturer, equipmentTypes: await equipmentTypesOf(db, makerId) } : {};

    const ofType = equipmentType ? sql`m.equipment_type = ${equipmentType}` : sql`true`;
    const fragment = holdingFragment(maxBy(filterPiecesOf(q), 'length') ?? '');
    const source = fragment
        ? sql`model_words(${fragment}) w cross join models m on m.id = ${idOf(sql`w.rowid`)}`
        : sql`models m`;
    const ids = await sql`
        select m.id from ${source}
        where m.maker_id = ${makerId} and ${ofType} and ${pastCursor(page)}
            and ${passesFilter(q, sql`m.keys`, sql`m.words`)}
        order by m.sort_key, m.name limit ${MODELS_PER_PAGE + 1}`.ids(db);
    if (ids.length > 0) {
        const items = await readModelSummaries(db, ids.slice(0, MODELS_PER_PAGE));
        const lastShown = ids.length > MODELS_PER_PAGE ? items.at(-1) : undefined;
        return { ...heading, items, nearest: false, nextPage: lastShown ? cursorAfter(lastShown) : null };
    }

    const near = page === '1' ? await foundModels(db, (await matchPlate(db, q, makerId)).models) : [];
    const items = near
        .filter((model) => !equipmentType || model.equipmentType === equipmentType)
        .slice(0, MAX_NEAREST_MODELS);
    return { manufacturer, ...heading, items, nearest: items.length > 0, nextPage: null };
}

/**
 * The models that a part fits, by maker. The filter also takes a maker's name or a whole plate. A plate gives only the
 * model that it names, never a neighbour, since that would be read as a fit.
 */
export async function readCompatibleModels(
    db: CatalogueDb,
    partId: string,
    { q = '', page = 1 }: { q?: string; page?: number }
): Promise<Collection<FittedModel>> {
    const fittedWhere = (condition: Sql): Promise<{ id: number; note: string | null }[]> =>
        sql`
            select m.id, p.notes->>('$."' || m.id || '"') as note
            from parts p cross join json_each(p.models) fit cross join models m on m.id = fit.value
            cross join makers k on k.id = m.maker_id
            where p.id = ${partId} and ${condition} order by k.sort_key, m.sort_key, m.name
            limit ${MODELS_PER_PAGE + 1} offset ${(page - 1) * MODELS_PER_PAGE}`.all(db);

    const containing = await fittedWhere(
        passesFilter(q, sql`k.key || m.keys`, sql`' ' || k.key || m.words || ' ' || m.keys`)
    );
    const onPlate = containing.length === 0 && q ? (await matchPlate(db, q)).models : [];
    const named = onPlate.filter(({ match, score }) =>
        match === 'beginning'
            ? onPlate[0]?.match === match
            : score === onPlate[0]?.score && (match === 'exact' || match === 'look_alike')
    );
    const rows = named.length > 0 ? await fittedWhere(sql`m.id in ${anyOf(named.map(({ id }) => id))}`) : containing;

    const notes = new Map(rows.slice(0, MODELS_PER_PAGE).map(({ id, note }) => [String(id), note]));
    const models = await readModelSummaries(db, [...notes.keys()]);
    return {
        items: models.map((model) => ({
            ...model,
            ...(named[0] && { match: named[0].match }),
            note: notes.get(model.id) ?? null
        })),
        nextPage: rows.length > MODELS_PER_PAGE ? page + 1 : null
    };
}
