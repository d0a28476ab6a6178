import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';

import { pathOf } from '../../../contract/endpoint';
import { getUpload, type Upload } from '../../../contract/uploads.contract';
import { mediaDirOf } from '../../config/paths';
import type { Db } from '../../database/schema';
import { notFound, Refusal } from '../../errors';
import type { Runtime } from '../../runtime';
import { TaskFailed, WorkerProcesses } from '../../work/workerProcesses';
import type { Asker } from '../../work/workQueue';
import { withAccountsHeld } from '../accounts/holdAccounts';
import { writeWholeFile } from '../media/images.service';
import type { PhotoOutcome } from './photoWorker';

/** A photo on disk that is nobody's upload yet. */
export interface StagedPhoto {
    id: string;
    sha256: string;
}

const photoWorker = new WorkerProcesses<{ file: string }>(require.resolve('./photoWorker'), {
    atOnce: 1,
    timeLimitMs: 120_000,
    maxMegabytes: 700
});
const TOO_COSTLY = new Refusal(413, 'photo_too_large', 'That photo is too large to read. Send a smaller one.');

/** Outside the public folder: only the upload route reads here. */
function fileOf({ settings }: Runtime, id: string): string {
    return path.join(mediaDirOf(settings.DATA_DIR), 'private', id.slice(0, 2), `${id}.jpg`);
}

export function describeUpload(id: string): Upload {
    return { id, url: pathOf(getUpload, { params: { id } }) };
}

/** The slow half of an upload, done before its transaction opens. */
export async function stagePhoto(runtime: Runtime, asker: Asker, file: string): Promise<StagedPhoto> {
    const outcome = await photoWorker.run<PhotoOutcome>(asker, { file }).catch((error: unknown) => {
        throw error instanceof TaskFailed && error.name === 'OverLimit' ? TOO_COSTLY : error;
    });
    if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
    const { jpeg, sha256 } = outcome;
    const id = randomUUID();
    await runtime.database.system
        .insertInto('strayUploadFiles')
        .values({ id, removeAt: sql`now() + interval '10 minutes'` })
        .execute();
    await writeWholeFile(fileOf(runtime, id), jpeg);
    return { id, sha256 };
}

export async function saveUpload(db: Db, ownerId: string, { id }: StagedPhoto): Promise<Upload> {
    await db.insertInto('uploads').values({ id, ownerId }).execute();
    return describeUpload(id);
}

/** Removes the file at once, for a repeat of an upload that is already stored. */
export async function discardStagedPhoto(runtime: Runtime, { id }: StagedPhoto): Promise<void> {
    await rm(fileOf(runtime, id), { force: true });
}

/** Row-level security decides who finds it. */
export async function findUploadFile(runtime: Runtime, db: Db, id: string): Promise<string> {
    const upload = await db.selectFrom('uploads').select('id').where('id', '=', id).executeTakeFirst();
    if (!upload) throw notFound('photo');
    return fileOf(runtime, upload.id);
}

/** Puts the caller's own upload into a customer's conversation or request: it is kept, and that customer may see it. */
export async function attachUpload(db: Db, url: string, customerId: string): Promise<void> {
    const { rows } = await sql<{ attached: boolean }>`select attach_upload(${url}, ${customerId}) attached`.execute(db);
    if (!rows[0]?.attached) throw new Refusal(422, 'unknown_upload', 'That photo was not found. Add it again.');
}

/** Removes uploads that were never used, and the files of all that are gone. */
export async function removeDeadUploads(runtime: Runtime): Promise<void> {
    const { system } = runtime.database;
    const now = sql<string>`now()`;
    await withAccountsHeld(system, (db) => db.deleteFrom('uploads').where('expiresAt', '<', now).execute());
    const strays = await system.selectFrom('strayUploadFiles').select('id').where('removeAt', '<=', now).execute();
    for (const { id } of strays) {
        await rm(fileOf(runtime, id), { force: true });
        await system.deleteFrom('strayUploadFiles').where('id', '=', id).execute();
    }
}
