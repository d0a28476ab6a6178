import { sql } from 'kysely';

import type { Manufacturer } from '../../../contract/catalogue.contract';
import type { Db } from '../../database/schema';
import { notFound } from '../../errors';

export const MANUFACTURER_COLUMNS = ['id', 'name', 'logoUrl', 'sector', 'modelCount', 'manualCount'] as const;

export function allManufacturers(db: Db): Promise<Manufacturer[]> {
    return db
        .selectFrom('manufacturers')
        .select(MANUFACTURER_COLUMNS)
        .orderBy(sql`name collate natural_order`)
        .execute();
}

export function findManufacturer(db: Db, id: string): Promise<Manufacturer> {
    return db
        .selectFrom('manufacturers')
        .select(MANUFACTURER_COLUMNS)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('manufacturer'));
}
