import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { DateTime } from 'luxon';

import type { Runtime } from '../../runtime';
import { thumbnailFolderOf } from '../recognition/findings';
import { pageImageFileOf, pageImageFolderOf } from '../viewer/pageImageFiles';
import { manualFileOf } from './manualFiles';

/** Long enough for a paused download, or a backup in progress, to finish with the old file. */
const RETIRED_FILE_DAYS = 7;
const PAGE_IMAGE_DAYS = 30;

async function changedSince(file: string, time: DateTime): Promise<boolean> {
    const found = await stat(file).catch(() => undefined);
    return found !== undefined && found.ctimeMs > time.toMillis();
}

async function removeRetiredFiles({ database: { system: db }, publicDir }: Runtime, before: DateTime): Promise<void> {
    const retired = await db
        .selectFrom('retiredManualFiles as retired')
        .leftJoin('manuals', 'manuals.sha256', 'retired.sha256')
        .select(['retired.sha256', 'manuals.id as usedBy'])
        .where('retiredAt', '<', before.toJSDate().toISOString())
        .execute();
    for (const { sha256, usedBy } of retired) {
        const file = manualFileOf(publicDir, sha256);
        if (!usedBy) {
            // An import stores the file before its row.
            if (await changedSince(file, before)) continue;
            await rm(file, { force: true });
            await rm(thumbnailFolderOf(publicDir, sha256), { recursive: true, force: true });
            await rm(pageImageFolderOf(publicDir, sha256), { recursive: true, force: true });
        }
        await db.deleteFrom('retiredManualFiles').where('sha256', '=', sha256).execute();
    }
}

/** Each manual's first page stays, since every reader starts there. */
async function removeOldPageImages({ database, publicDir }: Runtime, before: DateTime): Promise<void> {
    for (const { sha256 } of await database.system.selectFrom('manualSummaries').select('sha256').execute()) {
        const folder = pageImageFolderOf(publicDir, sha256);
        for (const name of await readdir(folder).catch(() => [])) {
            const file = path.join(folder, name);
            const isKept =
                file === pageImageFileOf(publicDir, sha256, 1, 'small') || (await changedSince(file, before));
            if (!isKept) await rm(file, { force: true });
        }
    }
}

export async function cleanUpManuals(runtime: Runtime, now: DateTime = DateTime.now()): Promise<void> {
    await removeRetiredFiles(runtime, now.minus({ days: RETIRED_FILE_DAYS }));
    await removeOldPageImages(runtime, now.minus({ days: PAGE_IMAGE_DAYS }));
}
