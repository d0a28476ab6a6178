import { sql } from 'kysely';

import type { FittedModel, PartDetail, PartRecord } from '../../../contract/catalogue.contract';
import type { Collection } from '../../../contract/common.contract';
import { searchKey } from '../../../contract/searchKey';
import type { Db } from '../../database/schema';
import { notFound } from '../../errors';
import { manualMentionsOf } from '../manuals/partLinks.service';
import { modelContains, modelOrder, MODELS_PER_PAGE, modelSummaryColumns } from './modelSummary';
import { partRecordColumns } from './partRecord';

/** The filter also takes a maker's name, since the list spans makers. */
export async function compatibleModels(
    db: Db,
    partId: string,
    { q, page }: { q: string; page: number }
): Promise<Collection<FittedModel>> {
    const key = searchKey(q);
    const makerContains = key === '' ? sql`false` : sql`maker.name_key like ${`%${key}%`}`;
    const { rows } = await sql<FittedModel>`
        select ${modelSummaryColumns}, mo.note
        from (
            select mo.*, fit.note, maker.name collate natural_order as maker_name
            from part_models fit
            join models mo on mo.id = fit.model_id
            join manufacturers maker on maker.id = mo.manufacturer_id
            where fit.part_id = ${partId} and (${modelContains(q)} or ${makerContains})
            order by maker_name, ${modelOrder}
            limit ${MODELS_PER_PAGE + 1} offset ${(page - 1) * MODELS_PER_PAGE}
        ) mo
        order by maker_name, ${modelOrder}`.execute(db);
    return { items: rows.slice(0, MODELS_PER_PAGE), nextPage: rows.length > MODELS_PER_PAGE ? page + 1 : null };
}

export async function findPart(db: Db, id: string): Promise<PartDetail> {
    const [{ rows }, models, manualMentions] = await Promise.all([
        sql<PartRecord & { modelCount: number }>`
            select ${partRecordColumns}, (select count(*)::int from part_models where part_id = p.id) as model_count
            from part_summaries ps join parts p on p.id = ps.id
            where ps.id = ${id}`.execute(db),
        compatibleModels(db, id, { q: '', page: 1 }),
        manualMentionsOf(db, id)
    ]);
    if (!rows[0]) throw notFound('part');
    return { ...rows[0], models: models.items, manualMentions };
}
