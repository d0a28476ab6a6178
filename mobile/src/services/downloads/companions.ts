// What the server reads from a manual's file is kept beside it, and fetched again when the server has read it anew.
import { getManualDiagrams } from '@contract/diagrams.contract';
import { getManualLinks, getManualText, type Manual } from '@contract/manuals.contract';
import isEqual from 'lodash/isEqual';

import { callApi } from '../api.service';
import type { SendOptions } from '../apiClient';
import { allEnded, fetchScansAndThumbnails, listHeldDrawings } from './downloadedDrawings';
import { dropIndex } from './downloadIndex';
import { type Companions, readCompanion, writeCompanion } from './manualFolder';

const COMPANION_TIMEOUT_MS = 180_000;

type ServedName = Exclude<keyof Companions, 'record' | 'checksums'>;
type Source<Content> = (id: string, options: SendOptions) => Promise<[sha256: string, content: Content]>;

const SOURCES: { [Name in ServedName]: Source<Companions[Name]> } = {
    texts: (id, options) => callApi(getManualText, { params: { id } }, options).then((it) => [it.sha256, it.pages]),
    links: (id, options) => callApi(getManualLinks, { params: { id } }, options).then((it) => [it.sha256, it.items]),
    diagrams: (id, options) => callApi(getManualDiagrams, { params: { id } }, options).then((it) => [it.sha256, it])
};

/** False when the server has a newer revision, since it has companions only for its newest. */
export async function fetchCompanion(manual: Manual, name: ServedName, options: SendOptions): Promise<boolean> {
    const [sha256, content] = await SOURCES[name](manual.id, options);
    if (sha256 !== manual.sha256) return false;
    if (isEqual(content, await readCompanion(manual, name))) return true;
    if ('scannedPages' in content) await listHeldDrawings(manual, content);
    await writeCompanion(manual, name, content);
    if (name === 'texts') await dropIndex(manual);
    return true;
}

export async function fetchCompanions(manual: Manual, signal?: AbortSignal): Promise<boolean> {
    const names = Object.keys(SOURCES) as ServedName[];
    const options = { signal, timeoutMs: COMPANION_TIMEOUT_MS };
    const fetched = await allEnded(names.map((name) => fetchCompanion(manual, name, options)));
    const diagrams = fetched.every(Boolean) && (await readCompanion(manual, 'diagrams'));
    return diagrams ? fetchScansAndThumbnails(manual, diagrams, options) : false;
}
