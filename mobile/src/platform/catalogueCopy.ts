import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { type AskCopy, serveCopy } from './copyOperations';
import { deviceFiles } from './files';

const FOLDER = 'catalogue';
// Parts are indexed on the thread that takes touches, so only a few at a time.
const BATCH_SIZE = 100;

export const askCopy: AskCopy = serveCopy(async () => {
    const folder = new Directory(Paths.document, FOLDER);
    folder.create({ idempotent: true });
    // At closing, the library would otherwise free FTS5's own statements, which SQLite then frees again.
    const options = { finalizeUnusedStatementsBeforeClosing: false };
    const database = await openDatabaseAsync('catalogue.db', options, folder.uri);
    return {
        db: { batchSize: BATCH_SIZE, query: (statement, parameters) => database.getAllAsync(statement, parameters) },
        isDurable: true,
        async erase() {
            await database.closeAsync();
            // The library's own delete would leave the write-ahead log behind.
            await deviceFiles.remove(FOLDER);
        }
    };
});
