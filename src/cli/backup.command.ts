import type { Command } from 'commander';
import { sql } from 'kysely';

import { mediaDirOf } from '../config/paths';
import { readSettings } from '../config/settings';
import { UsageError } from '../errors';
import { backUp, type Installation, restore } from '../services/backup/backup.service';
import { withRuntime } from './lifecycle';

function configuredInstallation(): Installation {
    const { DATABASE_URL, DATA_DIR } = readSettings(process.env);
    if (!DATABASE_URL)
        throw new UsageError('Set DATABASE_URL. For the embedded database, stop the server and copy DATA_DIR.');
    return { databaseUrl: DATABASE_URL, mediaDir: mediaDirOf(DATA_DIR) };
}

export function addBackupCommands(program: Command): void {
    program
        .command('backup <folder>')
        .description('copy the database and the media into a new folder; the server may keep running')
        .action(async (folder: string) => {
            await backUp(configuredInstallation(), folder);
            console.log(`Backed up to ${folder}.`);
        });
    program
        .command('restore <folder>')
        .description('load a backup into an empty database and DATA_DIR')
        .action(async (folder: string) => {
            await restore(configuredInstallation(), folder);
            await withRuntime(({ database }) => sql`vacuum (analyze)`.execute(database.system));
            console.log(
                `Restored from ${folder}. Everyone has been signed out. ` +
                    'Accounts deleted and agents removed since the backup are back, so remove them again.'
            );
        });
}
