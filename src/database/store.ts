import type { Pool } from 'pg';

/** Null means that the connection was lost for a while, so notifications may have been missed. */
export type NotificationHandler = (payload: string | null) => void;

/** Where the data lives: the embedded database or a PostgreSQL server. */
export interface Store {
    ownerPool: Pool;
    requestPool: Pool;
    listen(channel: string, handler: NotificationHandler): Promise<void>;
    /** From now on, queries fail instead of waiting while the database is silent. */
    watch?(): void;
    close(): Promise<void>;
}
