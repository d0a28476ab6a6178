import type { Manufacturer } from '../../contract/catalogue.contract';
import { type CatalogueDb, type Sql, sql } from '../database';

/** By name. A maker that the copy knows only as a part's or model's is left out. */
export function makersWhere(db: CatalogueDb, condition: Sql): Promise<Manufacturer[]> {
    return sql`
        select json_group_array(json_object(
            'id', cast(id as text), 'name', name, 'logoUrl', logo_url, 'sector', sector, 'modelCount', model_count,
            'manualCount', manual_count
        )) as json
        from (
            select * from makers k where model_count is not null and ${condition} order by sort_key, name
        )`.json(db);
}

export function readManufacturers(db: CatalogueDb): Promise<Manufacturer[]> {
    return makersWhere(db, sql`true`);
}

export async function readManufacturer(db: CatalogueDb, id: string): Promise<Manufacturer | null> {
    return (await makersWhere(db, sql`k.id = ${id}`))[0] ?? null;
}
