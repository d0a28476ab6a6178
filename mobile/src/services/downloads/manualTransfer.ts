import { getManual, getManualChecksums, type Manual } from '@contract/manuals.contract';
import throttle from 'lodash/throttle';

import { deviceFiles } from '../../platform/files';
import { largeFiles } from '../../platform/largeFiles';
import { noteReceived, type StoredRevision } from '../../stores/downloads.store';
import { callApi } from '../api.service';
import { fetchBytes } from '../fetchBytes';
import { followPlaces } from '../viewer/places';
import { fetchCompanions } from './companions';
import { type Setback, setbackOf } from './downloadFailure';
import { fetchFrom, verifyFile } from './fileTransfer';
import { coverPathOf, readCompanion, writeCompanion } from './manualFolder';

const PROGRESS_EVERY_MS = 200;

export type Outcome = 'verified' | Setback | { supersededBy: Manual };

/** These come first, since the server has them only for its newest revision. Gives the checksums, unless it has a newer. */
async function fetchAllButFile(manual: Manual, signal: AbortSignal): Promise<string[] | undefined> {
    const checksums = await callApi(getManualChecksums, { params: { id: manual.id } }, { signal });
    if (checksums.sha256 !== manual.sha256 || !(await fetchCompanions(manual, signal))) return undefined;

    // A manual is still worth having without its cover.
    await fetchBytes(manual.coverUrl, { type: 'image/', signal })
        .then((cover) => deviceFiles.write(coverPathOf(manual), cover))
        .catch(() => undefined);
    // Last, as it stands for all of them.
    await writeCompanion(manual, 'checksums', checksums.blocks);
    return checksums.blocks;
}

/** One attempt at whatever the device still lacks of a manual. */
export async function transferManual({ manual, localPath }: StoredRevision, signal: AbortSignal): Promise<Outcome> {
    const onProgress = throttle((bytes: number) => noteReceived(manual.id, bytes), PROGRESS_EVERY_MS);
    try {
        const checksums = (await readCompanion(manual, 'checksums')) ?? (await fetchAllButFile(manual, signal));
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
        // Now, since the manual may next be opened with no signal.
        await followPlaces(manual);
        return 'verified';
    } catch (error) {
        onProgress.flush();
        return setbackOf(error);
    }
}
