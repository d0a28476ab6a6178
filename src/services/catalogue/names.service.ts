import { sql } from 'kysely';

import type { NameMatches } from '../../../contract/catalogue.contract';
import { searchKey } from '../../../contract/searchKey';
import type { Db } from '../../database/schema';
import { MANUFACTURER_COLUMNS } from './manufacturers.service';
import { modelSummaries } from './modelSummary';

const MAX_MANUFACTURERS = 3;
const MAX_MODELS = 5;
const MIN_KEY_LENGTH = 2;

/** Makers and models whose name or code begins with the query. A model may follow its maker: "rational scc 61". */
export async function matchNames(db: Db, query: string): Promise<NameMatches> {
    const key = searchKey(query);
    if (key.length < MIN_KEY_LENGTH) return { manufacturers: [], models: [] };

    const byOwnKey = ['name_key', 'code_key'].map(sql.ref).map(
        (column) => sql`(
            select * from models where ${column} <> '' and ${column} >= ${key} and ${column} < ${`${key}~`}
            order by ${column} limit ${MAX_MODELS}
        )`
    );
    const afterMaker = sql`(
        select named.* from manufacturers maker, substr(${key}, length(maker.name_key) + 1) rest, lateral (
            select * from models
            where manufacturer_id = maker.id and name_key >= rest and name_key < rest || '~'
            order by name_key limit ${MAX_MODELS}
        ) named
        where starts_with(${key}, maker.name_key) and maker.name_key not in ('', ${key})
    )`;
    const candidates = sql.join([...byOwnKey, afterMaker], sql` union `);

    const [manufacturers, models] = await Promise.all([
        db
            .selectFrom('manufacturers')
            .select(MANUFACTURER_COLUMNS)
            .where('nameKey', 'like', `${key}%`)
            .orderBy('nameKey')
            .limit(MAX_MANUFACTURERS)
            .execute(),
        modelSummaries(db, sql`select * from (${candidates}) found order by length(name_key), id limit ${MAX_MODELS}`)
    ]);
    return { manufacturers, models };
}
