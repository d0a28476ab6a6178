import { realpath } from 'node:fs/promises';
import path from 'node:path';

import { mediaDirOf } from '../../config/paths';
import type { Settings } from '../../config/settings';
import { OperatorError } from '../../errors';

/** Where editors put the files that their rows name. It is on the media volume, which every node shares. */
export function dropFolderOf({ DATA_DIR }: Settings): string {
    return path.join(mediaDirOf(DATA_DIR), 'drop');
}

/**
 * The real path of what a row names. Whatever is ingested becomes public, so a name or link that leads out of the
 * folder is refused, in the same words as one that leads nowhere.
 */
export async function findInDropFolder(settings: Settings, name: string): Promise<string> {
    const folder = dropFolderOf(settings);
    const wanted = path.resolve(folder, name.replaceAll('\\', '/'));
    const [root, found] = await Promise.all([realpath(folder), realpath(wanted)]).catch(() => []);
    if (!found?.startsWith(root + path.sep)) throw new OperatorError(`${name} is not in the drop folder.`);
    return found;
}
