import type { Database } from '@sqlite.org/sqlite-wasm';
import memoize from 'lodash/memoize';

import type { CatalogueDb, SqlValue } from '../../catalogue';

const BATCH_SIZE = 2_000;

export function bindingOf(database: Database): CatalogueDb {
    const prepared = memoize((text: string) => database.prepare(text));
    return {
        batchSize: BATCH_SIZE,
        async query<Row>(text: string, parameters: SqlValue[]) {
            const statement = prepared(text);
            const rows: Row[] = [];
            try {
                if (parameters.length > 0) statement.bind(parameters);
                while (statement.step()) rows.push(statement.get({}) as Row);
            } finally {
                statement.reset(true);
            }
            return rows;
        }
    };
}
