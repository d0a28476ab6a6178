// Each revision of a manual has its own folder, so an update never touches the copy that is being read.
import type { ManualDiagrams } from '@contract/diagrams.contract';
import type { Manual, ManualLink } from '@contract/manuals.contract';
import { foldText } from '@contract/searchKey';

import { deviceFiles } from '../../platform/files';
import type { Download, LocalManual, StoredRevision } from '../../stores/downloads.store';

const ROOT = 'manuals';
const MAX_NAME_LENGTH = 80;

/** What is kept beside the PDF. */
export interface Companions {
    record: Download | LocalManual;
    checksums: string[];
    texts: string[];
    links: ManualLink[];
    diagrams: ManualDiagrams;
}

export function folderOf({ id, sha256 }: Manual): string {
    return `${ROOT}/${id}-${sha256.slice(0, 16)}`;
}

/** The file is named for whoever it is shared with. */
export function revisionOf(manual: Manual): StoredRevision {
    const words = foldText(`${manual.manufacturer.name} ${manual.title}`).match(/[a-z0-9]+/g) ?? ['manual'];
    return { manual, localPath: `${folderOf(manual)}/${words.join('-').slice(0, MAX_NAME_LENGTH)}.pdf` };
}

export function coverPathOf(manual: Manual): string {
    return `${folderOf(manual)}/cover.webp`;
}

export async function readJson<Value>(path: string): Promise<Value | undefined> {
    const json = await deviceFiles.readText(path);
    try {
        return json === null ? undefined : (JSON.parse(json) as Value);
    } catch {
        // A flat battery can leave half a file, which is as good as none.
        return undefined;
    }
}

export function readCompanion<Name extends keyof Companions>(
    manual: Manual,
    name: Name
): Promise<Companions[Name] | undefined> {
    return readJson(`${folderOf(manual)}/${name}.json`);
}

export function writeCompanion<Name extends keyof Companions>(
    manual: Manual,
    name: Name,
    content: Companions[Name]
): Promise<void> {
    return deviceFiles.write(`${folderOf(manual)}/${name}.json`, JSON.stringify(content));
}

/** The record goes first, so that a removal cut short leaves nothing that passes for a download. */
export async function removeRevision(manual: Manual): Promise<void> {
    await deviceFiles.remove(`${folderOf(manual)}/record.json`);
    await deviceFiles.remove(folderOf(manual));
}

/** Also clears away any folder that has no record. */
export async function readRecords(): Promise<Companions['record'][]> {
    const records = (await deviceFiles.list(ROOT)).map(async (name) => {
        const record = await readJson<Companions['record']>(`${ROOT}/${name}/record.json`);
        if (!record) await deviceFiles.remove(`${ROOT}/${name}`);
        return record ? [record] : [];
    });
    return (await Promise.all(records)).flat();
}
