import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { ModelSummary } from '../../../contract/catalogue.contract';
import { searchKey } from '../../../contract/searchKey';
import type { Db } from '../../database/schema';

// These fragments all read a model as `mo`.

export const MODELS_PER_PAGE = 50;

export const modelOrder = sql`mo.name collate natural_order`;

export const modelSummaryColumns = sql`
    mo.id, mo.manufacturer_id, mo.name, mo.code, mo.equipment_type, mo.part_count, mo.manual_count,
    (select json_build_object('id', id::text, 'name', name) from manufacturers where id = mo.manufacturer_id)
        as manufacturer`;

/** As `matchesFilter` in the contract. A key holds only letters and digits, so it needs no escaping. */
export function modelContains(filter: string): RawBuilder<SqlBool> {
    if (filter === '') return sql`true`;
    const key = searchKey(filter);
    return key === '' ? sql`false` : sql`(mo.name_key || ' ' || mo.code_key) like ${`%${key}%`}`;
}

/** The summaries of the rows of `models` that a query picks, in natural order. */
export async function modelSummaries(db: Db, picked: RawBuilder<unknown>): Promise<ModelSummary[]> {
    const query = sql<ModelSummary>`select ${modelSummaryColumns} from (${picked}) mo order by ${modelOrder}`;
    return (await query.execute(db)).rows;
}
