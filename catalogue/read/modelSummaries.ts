import type { ModelSummary } from '../../contract/catalogue.contract';
import { type CatalogueDb, sql } from '../database';

/** In the order of the ids. Those that the copy lacks are left out. */
export async function readModelSummaries(db: CatalogueDb, ids: (string | number)[]): Promise<ModelSummary[]> {
    if (ids.length === 0) return [];
    return sql`
        select json_group_array(json_object(
            'id', cast(m.id as text), 'manufacturerId', cast(m.maker_id as text),
            'manufacturer', json_object('id', cast(m.maker_id as text), 'name', coalesce(k.name, '')),
            'name', m.name, 'code', m.code, 'equipmentType', m.equipment_type, 'partCount', m.part_count,
            'manualCount', m.manual_count
        )) as json
        from json_each(${ids.map(Number)}) asked
        cross join models m on m.id = asked.value
        left join makers k on k.id = m.maker_id`.json(db);
}
