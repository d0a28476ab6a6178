import { getPlateReader, PLATE_READER_FOLDER, type ReaderFile, type ReaderFiles } from '@contract/plateReader.contract';
import difference from 'lodash/difference';
import map from 'lodash/map';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { deviceFiles } from '../../platform/files';
import { type LargeFile, largeFiles } from '../../platform/largeFiles';
import { usePlateReaderStore, useReaderProgress } from '../../stores/plateReader.store';
import { callApi } from '../api.service';
import { setbackOf } from '../downloads/downloadFailure';
import { fetchFrom, verifyFile } from '../downloads/fileTransfer';

const FOLDER = 'plate-reader';

const pathOf = (name: string): string => `${FOLDER}/${name}`;

export const sizeOfReader = (files: ReaderFiles): number => sumBy(Object.values(files), 'sizeBytes');

export const openReaderFile = ({ name }: ReaderFile): Promise<LargeFile> => largeFiles.open(pathOf(name));

async function fetchFile(file: ReaderFile, onProgress: (bytesHeld: number) => void): Promise<void> {
    const { name, sizeBytes, checksums } = file;
    const [path, url] = [pathOf(name), `${PLATE_READER_FOLDER}/${name}`];
    // It carries on when the Scanner closes, so that it is there the next time.
    const { signal } = new AbortController();
    const { size } = await openReaderFile(file);
    if (size < sizeBytes) await fetchFrom(size, { url, type: 'application/octet-stream', path, signal, onProgress });
    await verifyFile(path, sizeBytes, checksums, signal).catch(async (error: unknown) => {
        if (setbackOf(error) === 'damaged') await deviceFiles.remove(path);
        throw error;
    });
}

async function fetchFiles(): Promise<ReaderFiles> {
    useReaderProgress.setState({ progress: 0 });
    // Parsed, since these names become paths on the device.
    const files = getPlateReader.response.parse(await callApi(getPlateReader, {}));
    let bytesBefore = 0;
    for (const file of Object.values(files)) {
        await fetchFile(file, (bytes) =>
            useReaderProgress.setState({ progress: round((bytesBefore + bytes) / sizeOfReader(files), 2) })
        );
        bytesBefore += file.sizeBytes;
    }
    usePlateReaderStore.setState({ files, wasRemoved: false });
    const outdated = difference(await deviceFiles.list(FOLDER), map(files, 'name'));
    for (const name of outdated) await deviceFiles.remove(pathOf(name));
    return files;
}

let fetching: Promise<ReaderFiles> | undefined;

/** Fetches what the device lacks of the server's reader. An older reader stays in use until the new one is whole. */
export function fetchReader(): Promise<ReaderFiles> {
    return (fetching ??= fetchFiles().finally(() => {
        fetching = undefined;
        useReaderProgress.setState({ progress: undefined });
    }));
}

/** Null when it was never fetched, or the system has since cleared any of it. */
export async function keptReader(): Promise<ReaderFiles | null> {
    const { files } = usePlateReaderStore.getState();
    for (const file of Object.values<ReaderFile>(files ?? {})) {
        if ((await openReaderFile(file)).size !== file.sizeBytes) usePlateReaderStore.setState({ files: null });
    }
    return usePlateReaderStore.getState().files;
}

export async function renewReader(): Promise<void> {
    const [kept, latest] = [await keptReader(), await callApi(getPlateReader, {})];
    if (difference(map(latest, 'name'), map(kept, 'name')).length > 0) await fetchReader();
}

export async function removeReader(): Promise<void> {
    usePlateReaderStore.setState({ files: null, wasRemoved: true });
    await deviceFiles.remove(FOLDER);
}
