import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';

import type { ModelCopy, PartDetail, PartRecord } from '../../contract/catalogue.contract';
import type { PartSummary } from '../../contract/parts.contract';
import { sortKey } from '../../contract/searchKey';
import { anyOf, type CatalogueDb, sql } from '../database';
import { CODE } from '../schema';
import { oldNumbersOf, type StoredPart, storedParts } from '../storedPart';
import { readModel } from './model';
import { readCompatibleModels } from './modelLists';
import { readParts } from './parts';
import { successorsOf } from './successors';

/** `isSummary` marks a part known only from a collection, whose details are therefore empty. */
export type CopiedPart = Omit<PartDetail, 'manualMentions'> & { isSummary?: true };

function recordOf(summary: PartSummary, part: StoredPart, replacedBy: PartSummary[]): PartRecord {
    return {
        ...summary,
        manufacturerId: summary.manufacturer.id,
        description: part.description ?? '',
        barcodes: part.barcodes,
        imageUrls: part.images,
        replaces: sortBy(oldNumbersOf(part), sortKey),
        replacedBy
    };
}

async function readSuccessors(db: CatalogueDb, id: string): Promise<PartSummary[]> {
    return readParts(db, map(await successorsOf(db, id), 'id'));
}

export async function readPart(db: CatalogueDb, id: string): Promise<CopiedPart | null> {
    const [[summary], [part], models, successors] = await Promise.all([
        readParts(db, [id]),
        storedParts(db, [Number(id)]),
        readCompatibleModels(db, id, {}),
        readSuccessors(db, id)
    ]);
    if (!summary || !part) return null;
    return {
        ...recordOf(summary, part, successors),
        ...(part.description === null ? { isSummary: true } : {}),
        modelCount: Math.max(part.modelCount ?? 0, part.models.length),
        models: models.items
    };
}

/** A model with the details of every part. */
export async function readModelCopy(db: CatalogueDb, id: string): Promise<ModelCopy | null> {
    const model = await readModel(db, id);
    if (!model) return null;
    const ids = model.parts.map((part) => Number(part.id));
    const stored = keyBy(await storedParts(db, ids), 'id');
    const replaced = new Set(
        await sql`
            select id from parts p where id in ${anyOf(ids)}
                and exists (select 1 from codes c where kind = ${CODE.oldNumber} and c.key = p.key)`.ids(db)
    );
    const parts: ModelCopy['parts'] = [];
    for (const fitted of model.parts) {
        const part = stored[fitted.id];
        if (!part) continue;
        const successors = replaced.has(part.id) ? await readSuccessors(db, fitted.id) : [];
        parts.push({ ...recordOf(fitted, part, successors), note: fitted.note });
    }
    return { ...model, parts };
}
