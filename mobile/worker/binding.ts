import type { Database } from '@sqlite.org/sqlite-wasm';
import memoize from 'lodash/memoize';
import zipObject from 'lodash/zipObject';

import type { CatalogueDb, SqlValue } from '../../catalogue';

const BATCH_SIZE = 2_000;

export function bindingOf(database: Database): CatalogueDb {
    // Asked for a row as an object, the library would decode the columns' names again for each one.
    const prepared = memoize((text: string) => {
        const statement = database.prepare(text);
        return { statement, columns: statement.columnCount > 0 ? statement.getColumnNames() : [] };
    });
    return {
        batchSize: BATCH_SIZE,
        async query<Row>(text: string, parameters: SqlValue[]) {
            const { statement, columns } = prepared(text);
            const rows: Row[] = [];
            try {
                if (parameters.length > 0) statement.bind(parameters);
                while (statement.step()) rows.push(zipObject(columns, statement.get([])) as Row);
            } finally {
                statement.reset(true);
            }
            return rows;
        }
    };
}
