import { randomUUID } from 'node:crypto';
import { lstat, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { mediaDirOf } from '../../config/paths';
import type { Settings } from '../../config/settings';

const TEMPORARY_NAME = /^\.[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// Well over the time that the slowest PDF may take to read.
const ABANDONED_AFTER_MS = 60 * 60_000;

/** For media on its way in. Such a name is never served or backed up, and is removed if its process dies. */
export function temporaryPathIn(folder: string): string {
    return path.join(folder, `.${randomUUID()}`);
}

export function isTemporary(file: string): boolean {
    return TEMPORARY_NAME.test(path.basename(file));
}

async function sweep(folder: string): Promise<void> {
    for (const entry of await readdir(folder, { withFileTypes: true }).catch(() => [])) {
        const file = path.join(folder, entry.name);
        if (isTemporary(file)) {
            const found = await lstat(file).catch(() => undefined);
            if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS)
                await rm(file, { recursive: true, force: true });
        } else if (entry.isDirectory()) await sweep(file);
    }
}

/** Removes what a killed process left half written. */
export function removeAbandonedFiles({ DATA_DIR }: Settings): Promise<void> {
    return sweep(mediaDirOf(DATA_DIR));
}
