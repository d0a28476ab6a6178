import sortBy from 'lodash/sortBy';

import type { PartDetail } from '../../contract/catalogue.contract';
import { sortKey } from '../../contract/searchKey';
import type { CatalogueDb } from '../database';
import { oldNumbersOf, storedParts } from '../storedPart';
import { readCompatibleModels } from './modelLists';
import { readParts } from './parts';
import { successorsOf } from './successors';

/** `isSummary` marks a part known only from a collection, whose details are therefore empty. */
export type CopiedPart = Omit<PartDetail, 'manualMentions'> & { isSummary?: true };

export async function readPart(db: CatalogueDb, id: string): Promise<CopiedPart | null> {
    const [[summary], [part], models, successors] = await Promise.all([
        readParts(db, [id]),
        storedParts(db, [Number(id)]),
        readCompatibleModels(db, id, {}),
        successorsOf(db, id)
    ]);
    if (!summary || !part) return null;
    return {
        ...summary,
        ...(part.description === null ? { isSummary: true } : {}),
        manufacturerId: summary.manufacturer.id,
        description: part.description ?? '',
        barcodes: part.barcodes,
        imageUrls: part.images,
        replaces: sortBy(oldNumbersOf(part), sortKey),
        replacedBy: await readParts(
            db,
            successors.map((successor) => successor.id)
        ),
        modelCount: Math.max(part.modelCount ?? 0, part.models.length),
        models: models.items
    };
}
