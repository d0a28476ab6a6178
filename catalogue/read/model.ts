import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import type { ModelDetail } from '../../contract/catalogue.contract';
import { sortKey } from '../../contract/searchKey';
import { anyOf, type CatalogueDb, sql } from '../database';
import { readManufacturer } from './makers';
import { manualsWhere } from './manuals';
import { readModelSummaries } from './modelSummaries';
import { readParts } from './parts';

const LAST_CATEGORY = 'Other';

export type Fit = [partId: number, note: string | null];

interface FittedModelRecord {
    model: Omit<ModelDetail, 'parts' | 'manuals'>;
    fits: Fit[];
}

/** The parts listed for a model, or those of the given parts that are. */
export function readFits(db: CatalogueDb, modelId: string | number, partIds?: string[]): Promise<Fit[]> {
    const isAsked = partIds ? sql`part_id in ${anyOf(partIds.map(Number))}` : sql`true`;
    return sql`
        select json_group_array(json_array(p.id, p.notes->>${`$."${modelId}"`})) as json
        from fitment cross join parts p on p.id = part_id
        where model_id = ${modelId} and ${isAsked}`.json(db);
}

export async function listedModel(db: CatalogueDb, id: string | number): Promise<FittedModelRecord | null> {
    const [model] = await readModelSummaries(db, [id]);
    const manufacturer = model && (await readManufacturer(db, model.manufacturerId));
    return model && manufacturer ? { model: { ...model, manufacturer }, fits: await readFits(db, id) } : null;
}

export async function pinnedModel(db: CatalogueDb, id: string): Promise<FittedModelRecord | null> {
    const pin = await sql`select model, fits from pins where model_id = ${id}`.first<{ model: string; fits: string }>(
        db
    );
    return pin
        ? { model: JSON.parse(pin.model) as FittedModelRecord['model'], fits: JSON.parse(pin.fits) as Fit[] }
        : null;
}

/**
 * A model with its parts by category. The copy has them all when there are `partCount` of them. `isUnlisted` marks a
 * pinned model that the catalogue no longer has.
 */
export async function readModel(db: CatalogueDb, id: string): Promise<(ModelDetail & { isUnlisted?: true }) | null> {
    const listed = await listedModel(db, id);
    const record = listed ?? (await pinnedModel(db, id));
    if (!record) return null;
    const notes = new Map(record.fits);
    const parts = (await readParts(db, [...notes.keys()])).map((part) => ({
        ...part,
        note: notes.get(Number(part.id)) ?? null
    }));
    const keyOf = memoize(sortKey);
    return {
        ...record.model,
        ...(listed ? {} : { isUnlisted: true }),
        parts: sortBy(parts, [
            ({ category }) => category === LAST_CATEGORY,
            ({ category }) => keyOf(category),
            ({ active }) => !active,
            ({ name }) => keyOf(name)
        ]),
        manuals: await manualsWhere(db, sql`id in (select manual_id from manual_models where model_id = ${id})`)
    };
}
