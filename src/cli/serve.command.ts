import type { Command } from 'commander';

import { readSettings } from '../config/settings';
import { UsageError } from '../errors';
import { startServer } from '../server';
import { stopRequested, withRuntime } from './lifecycle';

async function serve({ embedded }: { embedded?: boolean }): Promise<void> {
    const settings = readSettings(process.env);
    if (!settings.DATABASE_URL && !embedded) {
        throw new UsageError(
            'Set DATABASE_URL to a PostgreSQL database. For a trial, pass --embedded: ' +
                'the embedded database can lose recent writes in a power cut.'
        );
    }
    if (settings.DATABASE_URL && embedded) throw new UsageError('Use DATABASE_URL or --embedded, not both.');

    await withRuntime(async (runtime) => {
        const stopped = stopRequested();
        const server = await startServer(runtime);
        runtime.logger.info({ url: server.url }, `Serving the API at ${server.url} and the app at ${server.url}/app/`);
        await stopped;
        await server.stop();
    }, settings);
    // A worker may still be drawing a page for a caller who has gone.
    process.exit();
}

export function addServeCommand(program: Command): void {
    program
        .command('serve')
        .description('migrate the database, then serve the API and the app')
        .option('--embedded', 'use the embedded database under DATA_DIR in place of DATABASE_URL')
        .action(serve);
}
