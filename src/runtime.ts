import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import pick from 'lodash/pick';
import { type Logger, pino } from 'pino';

import { mediaDirOf } from './config/paths';
import type { Settings } from './config/settings';
import { type Database, openDatabase } from './database/database';

/** What every command and request works with. */
export interface Runtime {
    settings: Settings;
    database: Database;
    logger: Logger;
    /** Catalogue media. All of it is served to anyone, under /files. */
    publicDir: string;
}

/** An error's other fields can hold a customer's row, or a database client and its secrets. */
function loggedFieldsOf(error: unknown): object {
    return pick(error, 'code', 'message', 'stack');
}

export async function openRuntime(settings: Settings): Promise<Runtime> {
    const logger = pino({ level: settings.LOG_LEVEL, serializers: { err: loggedFieldsOf } });
    const publicDir = path.join(mediaDirOf(settings.DATA_DIR), 'public');
    await mkdir(publicDir, { recursive: true, mode: 0o700 });
    const database = await openDatabase(settings, logger);
    return { settings, database, logger, publicDir };
}
