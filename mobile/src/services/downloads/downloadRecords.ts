// Keeps the store and the records on disk in step. The queue calls these one at a time.
import type { Manual } from '@contract/manuals.contract';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { largeFiles } from '../../platform/largeFiles';
import {
    type Download,
    type DownloadFault,
    type DownloadsState,
    type LocalManual,
    noteReceived,
    useDownloadsStore
} from '../../stores/downloads.store';
import { dropIndex } from './downloadIndex';
import { readRecords, removeRevision, writeCompanion } from './manualFolder';

const { getState, setState } = useDownloadsStore;

export async function loadRecords(): Promise<void> {
    const loaded: Pick<DownloadsState, 'copies' | 'downloads' | 'receivedBytes'> = {
        copies: {},
        downloads: {},
        receivedBytes: {}
    };
    for (const record of sortBy(await readRecords(), ({ manual }) => manual.updatedAt)) {
        const { id } = record.manual;
        if (record.state === 'done') {
            // The app stopped between verifying an update and removing the old copy.
            if (loaded.copies[id]) await removeRevision(loaded.copies[id].manual);
            const known = getState().copies[id];
            loaded.copies[id] = known && isEqual(known, record) ? known : record;
        } else {
            loaded.downloads[id] = record;
            loaded.receivedBytes[id] = (await largeFiles.open(record.localPath)).size;
        }
    }
    setState(loaded);
}

/** A record that the disk has no room for still shows, as a failure. */
export async function saveDownload(download: Download): Promise<void> {
    const saved = await writeCompanion(download.manual, 'record', download).then(
        () => download,
        (): Download => ({ ...download, state: 'failed', fault: download.fault ?? 'noSpace' })
    );
    setState(({ downloads }) => ({ downloads: { ...downloads, [download.manual.id]: saved } }));
}

export async function failDownload(download: Download, fault: DownloadFault): Promise<void> {
    await removeRevision(download.manual);
    noteReceived(download.manual.id, 0);
    await saveDownload({ ...download, state: 'failed', fault });
}

function withoutDownload({ downloads, receivedBytes }: DownloadsState, { id }: Manual): Partial<DownloadsState> {
    return { downloads: omit(downloads, id), receivedBytes: omit(receivedBytes, id) };
}

export async function dropDownload({ manual }: Download): Promise<void> {
    await removeRevision(manual);
    setState((state) => withoutDownload(state, manual));
}

export async function keepCopy({ manual, localPath }: Download): Promise<void> {
    const replaced = getState().copies[manual.id];
    const copy: LocalManual = { manual, localPath, state: 'done', downloadedAt: new Date().toISOString() };
    await writeCompanion(manual, 'record', copy);
    setState((state) => ({ ...withoutDownload(state, manual), copies: { ...state.copies, [manual.id]: copy } }));
    // If this fails, the next start removes it.
    if (replaced) await removeRevision(replaced.manual).catch(() => undefined);
}

/** On a full disk the change still holds until the app closes. */
export async function amendCopy(copy: LocalManual): Promise<void> {
    if (isEqual(copy, getState().copies[copy.manual.id])) return;
    await writeCompanion(copy.manual, 'record', copy).catch(() => undefined);
    setState(({ copies }) => ({ copies: { ...copies, [copy.manual.id]: copy } }));
}

export async function dropCopy({ manual }: LocalManual): Promise<void> {
    // A folder cannot be removed while its index is being written, and this waits for that.
    await dropIndex(manual);
    await removeRevision(manual);
    setState(({ copies }) => ({ copies: omit(copies, manual.id) }));
}
