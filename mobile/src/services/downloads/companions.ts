// What the server reads from a manual's file is kept beside it, and fetched again when the server has read it anew.
import { getManualLinks, getManualText, type Manual } from '@contract/manuals.contract';
import isEqual from 'lodash/isEqual';

import { callApi } from '../api.service';
import type { SendOptions } from '../apiClient';
import { dropIndex } from './downloadIndex';
import { type Companions, readCompanion, writeCompanion } from './manualFolder';

const COMPANION_TIMEOUT_MS = 180_000;

type ServedName = Exclude<keyof Companions, 'record' | 'checksums'>;
type Source<Content> = (id: string, options: SendOptions) => Promise<[sha256: string, content: Content]>;

const SOURCES: { [Name in ServedName]: Source<Companions[Name]> } = {
    texts: (id, options) => callApi(getManualText, { params: { id } }, options).then((it) => [it.sha256, it.pages]),
    links: (id, options) => callApi(getManualLinks, { params: { id } }, options).then((it) => [it.sha256, it.items])
};

/** False when the server has a newer revision, since it has companions only for its newest. */
export async function fetchCompanion(manual: Manual, name: ServedName, options: SendOptions): Promise<boolean> {
    const [sha256, content] = await SOURCES[name](manual.id, options);
    if (sha256 !== manual.sha256) return false;
    if (isEqual(content, await readCompanion(manual, name))) return true;
    await writeCompanion(manual, name, content);
    if (name === 'texts') await dropIndex(manual);
    return true;
}

export async function fetchCompanions(manual: Manual, signal?: AbortSignal): Promise<boolean> {
    const names = Object.keys(SOURCES) as ServedName[];
    const fetches = names.map((name) => fetchCompanion(manual, name, { signal, timeoutMs: COMPANION_TIMEOUT_MS }));
    // All must end before a failure is thrown, or a late write could follow the clean-up.
    await Promise.allSettled(fetches);
    return (await Promise.all(fetches)).every(Boolean);
}
