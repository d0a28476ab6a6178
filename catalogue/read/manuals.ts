import type { Manual } from '../../contract/manuals.contract';
import { type CatalogueDb, type Sql, sql } from '../database';

/** By title. The condition is over `manuals`, whose `record` is the feed's manual as JSON. */
export async function manualsWhere(db: CatalogueDb, condition: Sql): Promise<Manual[]> {
    const rows = await sql`
        select record, (select name from makers where id = record->>'manufacturerId') as maker, (
            select json_group_array(json_object('id', cast(m.id as text), 'name', m.name, 'code', m.code)
                order by m.sort_key, m.id)
            from manual_models cross join models m on m.id = model_id where manual_id = manuals.id
        ) as models
        from manuals where ${condition} order by sort_key, id`.all<{
        record: string;
        maker: string | null;
        models: string;
    }>(db);
    return rows.map(({ record, maker, models }) => {
        // One that came in an API answer names its own models, which the copy may lack.
        const stored = JSON.parse(record) as Omit<Manual, 'manufacturer' | 'models'>;
        const manual = {
            manufacturer: { id: stored.manufacturerId, name: maker ?? '' },
            models: JSON.parse(models) as Manual['models'],
            ...stored
        };
        // Renaming a model reorders them, and the feed does not send the manual again for that.
        return { ...manual, modelIds: manual.models.map(({ id }) => id) };
    });
}
