import { sql } from 'kysely';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';

import type { Message } from '../../../contract/chat.contract';
import type { NamedRef } from '../../../contract/parts.contract';
import type { Db } from '../../database/schema';
import type { MessageRow } from './chat.tables';

const manufacturer = sql<NamedRef>`json_build_object('id', manufacturers.id::text, 'name', manufacturers.name)`.as(
    'manufacturer'
);

async function lookUp<Card extends { id: string }>(
    ids: (string | null)[],
    select: (ids: string[]) => { execute(): Promise<Card[]> }
): Promise<(id: string | null) => Card | null> {
    const wanted = compact(ids);
    const cards = keyBy(wanted.length > 0 ? await select(wanted).execute() : [], 'id');
    return (id) => (id && cards[id]) || null;
}

/** Adds what a message's part, model or manual looks like now. Plain text costs no query. */
export async function withCards(db: Db, rows: MessageRow[]): Promise<Message[]> {
    const part = await lookUp(
        rows.map((row) => row.partId),
        (ids) => db.selectFrom('partSummaries').selectAll().where('id', 'in', ids)
    );
    const model = await lookUp(
        rows.map((row) => row.modelId),
        (ids) =>
            db
                .selectFrom('models')
                .innerJoin('manufacturers', 'manufacturers.id', 'models.manufacturerId')
                .select(['models.id', 'models.name', manufacturer])
                .where('models.id', 'in', ids)
    );
    const manual = await lookUp(
        rows.map((row) => row.manualId),
        (ids) =>
            db
                .selectFrom('manuals')
                .innerJoin('manufacturers', 'manufacturers.id', 'manuals.manufacturerId')
                .select(['manuals.id', 'manuals.title', manufacturer])
                .where('manuals.id', 'in', ids)
                .where('manuals.listed', '=', true)
    );
    return rows.map(({ searchText, ...row }) => ({
        ...row,
        part: part(row.partId),
        model: model(row.modelId),
        manual: manual(row.manualId)
    }));
}
