// A fake of expo-sqlite's native module over real SQLite, following SQLiteModule.swift. iOS is the stricter phone: it
// binds every number as a real, as libsql does too.
import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';
import Database from 'libsql';

/** By the name that each database's file holds in the phone's fake file system, so that deleting the file loses it. */
export const databases = new Map<string, { connection: Database.Database; isDamaged?: boolean }>();

class NativeStatement {
    prepared!: Database.Statement;
    private rows: unknown[][] = [];
    private failure?: Error;

    async runAsync(database: NativeDatabase, values: Record<string, unknown>) {
        try {
            const rows = database.use(() => this.prepared.all(Object.values(values))) as object[];
            this.rows = rows.map(Object.values);
        } catch (error) {
            throw (this.failure = error as Error);
        }
        return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
    }

    getColumnNamesAsync = async () => this.prepared.columns().map(({ name }) => name);
    getAllAsync = async () => this.rows.splice(0);

    // SQLite reports a failed step again when its statement is finalised, and the module throws that too.
    async finalizeAsync() {
        if (this.failure) throw this.failure;
    }
}

class NativeDatabase {
    private readonly name: string;
    private isClosed = false;

    constructor(path: string) {
        const file = new File(path);
        if (!file.exists) {
            file.create();
            file.write(randomUUID());
            databases.set(file.textSync(), { connection: new Database(':memory:') });
        }
        this.name = file.textSync();
    }

    use<Result>(work: (connection: Database.Database) => Result) {
        const { connection, isDamaged } = databases.get(this.name)!;
        if (this.isClosed) throw new Error('Access to closed resource');
        if (isDamaged) throw new Error('Error code 11: database disk image is malformed');
        return work(connection);
    }

    initAsync = async () => undefined;
    closeAsync = async () => void (this.isClosed = true);

    async prepareAsync(statement: NativeStatement, source: string) {
        statement.prepared = this.use((connection) => connection.prepare(source));
    }
}

export default { NativeDatabase, NativeStatement, ensureDatabasePathExistsAsync: async () => undefined };
