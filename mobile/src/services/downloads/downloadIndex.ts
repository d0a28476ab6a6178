// A download's word index is made on the device from its text, so that it needs no signal and suits this app's rules.
// It is split into files by how each word begins, and a search reads only the files of its own words.
import type { Manual } from '@contract/manuals.contract';
import { INDEX_VERSION, type IndexEntry, wordIndexOf } from '@contract/wordIndex';
import groupBy from 'lodash/groupBy';
import noop from 'lodash/noop';
import uniq from 'lodash/uniq';

import { deviceFiles } from '../../platform/files';
import { folderOf, readCompanion, readJson } from './manualFolder';

const SHARDS = 32;
const WORK_PER_TURN_MS = 12;

type Shards = Partial<Record<number, IndexEntry[]>>;

const building = new Map<string, Promise<Shards>>();

const indexFolderOf = (manual: Manual): string => `${folderOf(manual)}/index`;
const shardPathOf = (manual: Manual, shard: number): string =>
    `${indexFolderOf(manual)}/${INDEX_VERSION}-${shard}.json`;

/** By three characters, which is fewer than a half-typed word has, so its completions are all in one file. */
function shardOf(term: string): number {
    return [0, 1, 2].reduce((hash, at) => hash * 7 + (term.charCodeAt(at) || 0), 0) % SHARDS;
}

async function build(manual: Manual): Promise<Shards> {
    let turnEnd = Date.now() + WORK_PER_TURN_MS;
    const entries = await wordIndexOf((await readCompanion(manual, 'texts')) ?? [], async () => {
        if (Date.now() < turnEnd) return;
        await new Promise((resolve) => setTimeout(resolve));
        turnEnd = Date.now() + WORK_PER_TURN_MS;
    });
    const shards = groupBy(entries, ({ term }) => shardOf(term));
    // On a full disk the search is still answered, and the next one builds the index again.
    await save(manual, shards).catch(noop);
    return shards;
}

async function save(manual: Manual, shards: Shards): Promise<void> {
    // It may have been deleted meanwhile.
    if (!(await readCompanion(manual, 'record'))) return;
    await deviceFiles.remove(indexFolderOf(manual));
    for (let shard = 0; shard < SHARDS; shard++) {
        await deviceFiles.write(shardPathOf(manual, shard), JSON.stringify(shards[shard] ?? []));
    }
}

async function readShard(manual: Manual, shard: number): Promise<IndexEntry[]> {
    const folder = indexFolderOf(manual);
    const stored = building.has(folder) ? undefined : await readJson<IndexEntry[]>(shardPathOf(manual, shard));
    if (stored) return stored;
    const shards = building.get(folder) ?? build(manual).finally(() => building.delete(folder));
    building.set(folder, shards);
    return (await shards)[shard] ?? [];
}

/** The entries of these terms and of all that begin with them, among others. A missing index is built first. */
export async function indexEntriesOf(manual: Manual, terms: string[]): Promise<IndexEntry[]> {
    return (await Promise.all(uniq(terms.map(shardOf)).map((shard) => readShard(manual, shard)))).flat();
}

/** Builds whichever indexes are missing, one at a time, so that no search has to wait for one. */
export async function prepareIndexes(manuals: Manual[]): Promise<void> {
    for (const manual of manuals) await readShard(manual, SHARDS - 1);
}

export async function dropIndex(manual: Manual): Promise<void> {
    await building.get(indexFolderOf(manual))?.catch(noop);
    await deviceFiles.remove(indexFolderOf(manual));
}
