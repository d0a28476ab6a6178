import { sql } from 'kysely';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import omit from 'lodash/omit';

import type { PartStock } from '../../../contract/catalogue.contract';
import type { PartSummary } from '../../../contract/parts.contract';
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

/** Gives every part in an answer its present stock, for when the copy that answered is behind. */
export async function withCurrentStock(db: Db, json: string): Promise<string> {
    const parts: PartSummary[] = [];
    const answer: unknown = JSON.parse(json, function (this: PartSummary, key, value: unknown) {
        if (key === 'stock') parts.push(this);
        return value;
    });
    if (parts.length === 0) return json;
    const current = keyBy(await stockOfParts(db, map(parts, 'id')), 'partId');
    for (const part of parts) {
        const figure = current[part.id];
        part.active = figure?.active ?? false;
        if (figure) part.stock = omit(figure, 'partId', 'active');
    }
    return JSON.stringify(answer);
}
