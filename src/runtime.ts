import path from 'node:path';

import { type Logger, pino } from 'pino';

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

export async function openRuntime(settings: Settings): Promise<Runtime> {
    const logger = pino({ level: settings.LOG_LEVEL });
    const database = await openDatabase(settings, logger);
    return { settings, database, logger, publicDir: path.join(settings.DATA_DIR, 'media', 'public') };
}
