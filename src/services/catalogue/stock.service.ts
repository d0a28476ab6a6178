import { sql } from 'kysely';

import type { PartStock } from '../../../contract/catalogue.contract';
import type { Db } from '../../database/schema';
import { notFound } from '../../errors';

export async function stockOfParts(db: Db, partIds: string[]): Promise<PartStock[]> {
    const rows = await db
        .selectFrom('partSummaries')
        .select(['id', 'active', 'stock'])
        .where('id', '=', sql<string>`any(${partIds})`)
        .orderBy('id')
        .execute();
    return rows.map(({ id, active, stock }) => ({ partId: id, active, ...stock }));
}

export async function stockOfPart(db: Db, partId: string): Promise<PartStock> {
    const [stock] = await stockOfParts(db, [partId]);
    if (!stock) throw notFound('part');
    return stock;
}
