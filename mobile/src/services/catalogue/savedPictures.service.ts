// The thumbnails and logo of each saved model, as files.
import type { ModelDetail } from '@contract/catalogue.contract';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import { deviceFiles } from '../../platform/files';
import { type SavedPicture, useModelSavingStore } from '../../stores/catalogue.store';
import { RequestFailure } from '../apiClient';
import { fetchBytes } from '../fetchBytes';

export const MODELS_FOLDER = 'models';
const PICTURES_AT_ONCE = 6;

const folderOf = (modelId: string): string => `${MODELS_FOLDER}/${modelId}/pictures`;
export const pictureName = (url: string): string => url.replace(/[^\w.]/g, '_');

/** Gives its size. A picture's URL names its content, so one that is already here needs no second download. */
async function keepPicture(modelId: string, url: string, signal: AbortSignal): Promise<number> {
    const path = `${folderOf(modelId)}/${pictureName(url)}`;
    const keptSize = await deviceFiles.sizeOf(path);
    if (keptSize > 0) return keptSize;
    try {
        const bytes = await fetchBytes(url, { type: 'image/', signal });
        await deviceFiles.write(path, bytes);
        return bytes.length;
    } catch (error) {
        // A picture that the server lacks need not stop a model being saved.
        if (error instanceof RequestFailure && error.status === 404) return 0;
        throw error;
    }
}

/** Gives their total size. Those that the model no longer shows are removed only once all the others are here. */
export async function keepPictures(
    model: ModelDetail,
    signal: AbortSignal,
    onProgress: (share: number) => void
): Promise<number> {
    const shown = uniq([model.manufacturer.logoUrl, ...model.parts.map(({ thumbnailUrl }) => thumbnailUrl)]);
    const urls = shown.filter((url): url is string => url?.startsWith('/') === true);
    const batches = chunk(urls, PICTURES_AT_ONCE);
    let sizeBytes = 0;
    for (const [index, batch] of batches.entries()) {
        onProgress((index + 1) / (batches.length + 1));
        const sizes = batch.map((url) => keepPicture(model.id, url, signal));
        // All must end before a failure is thrown, or a late write could follow the clean-up.
        await Promise.allSettled(sizes);
        sizeBytes += sum(await Promise.all(sizes));
    }
    const unused = difference(await deviceFiles.list(folderOf(model.id)), urls.map(pictureName));
    for (const name of unused) await deviceFiles.remove(`${folderOf(model.id)}/${name}`);
    return sizeBytes;
}

export const deletePictures = (modelId: string): Promise<void> => deviceFiles.remove(`${MODELS_FOLDER}/${modelId}`);

/** Tells the screens which pictures are here. */
export async function listSavedPictures(): Promise<void> {
    const known = useModelSavingStore.getState().pictures;
    const pictures = new Map<string, SavedPicture>();
    for (const modelId of await deviceFiles.list(MODELS_FOLDER)) {
        for (const name of await deviceFiles.list(folderOf(modelId))) {
            const path = `${folderOf(modelId)}/${name}`;
            const opened = known.get(name);
            pictures.set(name, opened?.path === path ? opened : { path });
        }
    }
    useModelSavingStore.setState({ pictures });
}

export async function openSavedPicture(picture: SavedPicture): Promise<void> {
    picture.uri ??= (await deviceFiles.uriOf(picture.path).catch(() => null)) ?? undefined;
}
