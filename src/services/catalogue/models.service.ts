import { type RawBuilder, sql } from 'kysely';

import type { FittedPart, ModelCopy, ModelDetail } from '../../../contract/catalogue.contract';
import type { Db } from '../../database/schema';
import { notFound } from '../../errors';
import { manualsOfModel } from '../manuals/manuals.service';
import { findManufacturer } from './manufacturers.service';
import { modelSummaries } from './modelSummary';
import { partRecordColumns } from './partRecord';

async function modelWithParts<Part extends FittedPart>(
    db: Db,
    id: string,
    partColumns: RawBuilder<unknown>
): Promise<Omit<ModelDetail, 'parts'> & { parts: Part[] }> {
    const [[model], manuals, parts] = await Promise.all([
        modelSummaries(db, sql`select * from models where id = ${id}`),
        manualsOfModel(db, id),
        sql<Part>`
            select ${partColumns}, fit.note
            from part_models fit join part_summaries ps on ps.id = fit.part_id left join parts p on p.id = fit.part_id
            where fit.model_id = ${id}
            order by ps.category = 'Other', ps.category collate natural_order, ps.active desc,
                ps.name collate natural_order, ps.id`.execute(db)
    ]);
    if (!model) throw notFound('model');
    return { ...model, manufacturer: await findManufacturer(db, model.manufacturerId), manuals, parts: parts.rows };
}

export function findModel(db: Db, id: string): Promise<ModelDetail> {
    return modelWithParts(db, id, sql`ps.*`);
}

export function copyModel(db: Db, id: string): Promise<ModelCopy> {
    return modelWithParts(db, id, partRecordColumns);
}
