import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { isDatabaseOutage } from '../../database/watchdog';
import { OperatorError, Refusal } from '../../errors';
import type { Runtime } from '../../runtime';
import { storePictureFile } from '../import/pictures';
import { storeSpinSet } from '../spins/spins.service';
import { dropFolderOf, findInDropFolder } from './dropFolder';

const ROWS_A_TURN = 20;

/** A column in which an editor names something in the drop folder. It is emptied once that has been dealt with. */
interface DropColumn {
    table: 'manufacturers' | 'parts';
    column: string;
    ingest(runtime: Runtime, id: string, name: string, stopping: AbortSignal): Promise<unknown>;
}

async function storeDroppedPicture({ settings, publicDir }: Runtime, name: string): Promise<string> {
    return storePictureFile(publicDir, await findInDropFolder(settings, name), name);
}

async function setLogo(runtime: Runtime, id: string, name: string): Promise<void> {
    const logoUrl = await storeDroppedPicture(runtime, name);
    await runtime.database.system.updateTable('manufacturers').set({ logoUrl }).where('id', '=', id).execute();
}

async function addImages(runtime: Runtime, id: string, names: string, stopping: AbortSignal): Promise<void> {
    const urls = new Set<string>();
    for (const name of names.split('|')) {
        stopping.throwIfAborted();
        urls.add(await storeDroppedPicture(runtime, name.trim()));
    }
    await sql`update parts set image_urls = append_new(image_urls, ${[...urls]}) where id = ${id}`.execute(
        runtime.database.system
    );
}

async function setSpinSet(runtime: Runtime, id: string, name: string, stopping: AbortSignal): Promise<void> {
    const folder = await findInDropFolder(runtime.settings, name);
    const entries = await readdir(folder, { withFileTypes: true }).catch(() => []);
    const links = entries.filter((entry) => entry.isSymbolicLink());
    for (const link of links) await findInDropFolder(runtime.settings, path.join(name, link.name));
    await storeSpinSet(runtime, id, folder, stopping);
}

const DROP_COLUMNS: DropColumn[] = [
    { table: 'manufacturers', column: 'drop_logo', ingest: setLogo },
    { table: 'parts', column: 'drop_images', ingest: addImages },
    { table: 'parts', column: 'drop_spin_folder', ingest: setSpinSet }
];

function describeFailure({ settings, logger }: Runtime, name: string, error: unknown): string {
    if (error instanceof OperatorError || error instanceof Refusal) {
        return error.message.replaceAll(dropFolderOf(settings) + path.sep, '');
    }
    logger.error({ err: error }, 'A dropped file could not be ingested');
    return `${name} could not be stored. The server's log says why.`;
}

/** Gives the number of rows dealt with. */
async function ingestColumn(
    runtime: Runtime,
    { table, column, ingest }: DropColumn,
    stopping: AbortSignal
): Promise<number> {
    const { system } = runtime.database;
    const { rows } = await sql<{ id: string; name: string }>`
        select id, ${sql.ref(column)} as name from ${sql.table(table)}
        where ${sql.ref(column)} is not null limit ${ROWS_A_TURN}`.execute(system);
    for (const { id, name } of rows) {
        stopping.throwIfAborted();
        const problem = await ingest(runtime, id, name, stopping).then(
            () => null,
            (error: unknown) => {
                // Neither is the file's fault, so its row is left for the next round.
                if (stopping.aborted || isDatabaseOutage(error)) throw error;
                return describeFailure(runtime, name, error);
            }
        );
        await sql`
            update ${sql.table(table)}
            set ${sql.ref(column)} = null, drop_problem = nullif(concat_ws(' ', drop_problem, ${problem}::text), '')
            where id = ${id} and ${sql.ref(column)} = ${name}`.execute(system);
    }
    return rows.length;
}

/** Media is stored under its hash, so two nodes that take the same row at once arrive at the same result. */
export async function ingestDroppedMedia(runtime: Runtime, stopping: AbortSignal): Promise<void> {
    for (const column of DROP_COLUMNS) {
        while (!stopping.aborted && (await ingestColumn(runtime, column, stopping)) === ROWS_A_TURN);
    }
}
