import { DatabaseSync } from '@photostructure/sqlite';

import type { CatalogueDb, SqlValue } from '../../catalogue';
import { remembering } from '../../contract/remembering';

// Nothing else waits on the thread that writes, so a whole page of the feed is indexed at once.
const BATCH_SIZE = 10_000;

export interface SqliteFile extends CatalogueDb {
    close(): void;
}

/** A connection for a catalogue copy. Every call blocks its thread, so a server makes them in a worker. */
export function openSqlite(file: string): SqliteFile {
    const connection = new DatabaseSync(file);
    // Readers do not wait for the writer. A power cut may lose the last pages, which the feed then sends again.
    connection.exec(
        'pragma busy_timeout = 10000; pragma journal_mode = wal; pragma synchronous = normal; pragma cache_size = -8000'
    );
    // Each page of a build touches the same index pages, so checkpoints come every 40 MB instead of every 4.
    connection.exec('pragma wal_autocheckpoint = 10000');
    const prepared = remembering((statement) => connection.prepare(statement));
    return {
        batchSize: BATCH_SIZE,
        query: async <Row>(statement: string, parameters: SqlValue[]) =>
            prepared(statement).all(...parameters) as Row[],
        close: () => void connection.close()
    };
}
