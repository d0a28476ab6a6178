import { getManual, getManualChecksums, getManualLinks, getManualText, type Manual } from '@contract/manuals.contract';
import throttle from 'lodash/throttle';

import { deviceFiles } from '../../platform/files';
import { largeFiles } from '../../platform/largeFiles';
import { noteReceived, type StoredRevision } from '../../stores/downloads.store';
import { callApi } from '../api.service';
import { fetchBytes } from '../fetchBytes';
import { type Setback, setbackOf } from './downloadFailure';
import { fetchFrom, verifyFile } from './fileTransfer';
import { coverPathOf, readCompanion, writeCompanion } from './manualFolder';

const PROGRESS_EVERY_MS = 200;
const COMPANION_TIMEOUT_MS = 180_000;

export type Outcome = 'verified' | Setback | { supersededBy: Manual };

/** They come before the file, since the server has them only for its newest revision. Nothing means that it has a newer. */
async function fetchCompanions(manual: Manual, signal: AbortSignal): Promise<string[] | undefined> {
    const input = { params: { id: manual.id } };
    const options = { signal, timeoutMs: COMPANION_TIMEOUT_MS };
    const [checksums, text, links] = await Promise.all([
        callApi(getManualChecksums, input, { signal }),
        callApi(getManualText, input, options),
        callApi(getManualLinks, input, options)
    ]);
    if ([checksums, text, links].some(({ sha256 }) => sha256 !== manual.sha256)) return undefined;

    // A manual is still worth having without its cover.
    await fetchBytes(manual.coverUrl, { type: 'image/', signal })
        .then((cover) => deviceFiles.write(coverPathOf(manual), cover))
        .catch(() => undefined);
    await writeCompanion(manual, 'texts', text.pages);
    await writeCompanion(manual, 'links', links.items);
    // Last, as it stands for all of them.
    await writeCompanion(manual, 'checksums', checksums.blocks);
    return checksums.blocks;
}

/** One attempt at whatever the device still lacks of a manual. */
export async function transferManual({ manual, localPath }: StoredRevision, signal: AbortSignal): Promise<Outcome> {
    const onProgress = throttle((bytes: number) => noteReceived(manual.id, bytes), PROGRESS_EVERY_MS);
    try {
        const checksums = (await readCompanion(manual, 'checksums')) ?? (await fetchCompanions(manual, signal));
        if (!checksums) return { supersededBy: await callApi(getManual, { params: { id: manual.id } }, { signal }) };

        const { size } = await largeFiles.open(localPath);
        if (size < manual.sizeBytes)
            await fetchFrom(size, {
                url: manual.fileUrl,
                type: 'application/pdf',
                path: localPath,
                signal,
                onProgress
            });
        onProgress.flush();
        await verifyFile(localPath, manual.sizeBytes, checksums, signal);
        return 'verified';
    } catch (error) {
        onProgress.flush();
        return setbackOf(error);
    }
}
