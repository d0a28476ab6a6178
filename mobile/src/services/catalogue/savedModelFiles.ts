import type { ModelCopy } from '@contract/catalogue.contract';
import chunk from 'lodash/chunk';
import sum from 'lodash/sum';

import { absoluteUrl } from '../../config/server';
import { deviceFiles } from '../../platform/files';
import type { SavedModel } from '../../stores/catalogue.store';
import { failureOf } from '../apiClient';

const ROOT = 'models';
const PICTURES_AT_ONCE = 6;
const PICTURE_TIMEOUT_MS = 30_000;

const folderOf = (modelId: string): string => `${ROOT}/${modelId}`;
const recordPath = (modelId: string): string => `${folderOf(modelId)}/model.json`;
const picturesFolder = (modelId: string): string => `${folderOf(modelId)}/pictures`;
const pictureName = (url: string): string => url.replace(/[^\w.]/g, '_');

export const picturePath = (modelId: string, url: string): string => `${picturesFolder(modelId)}/${pictureName(url)}`;

function pictureUrlsOf({ manufacturer, parts }: ModelCopy): string[] {
    const shown = parts.flatMap((part) => [part, ...part.replacedBy]);
    const urls = new Set([manufacturer.logoUrl, ...shown.map(({ thumbnailUrl }) => thumbnailUrl)]);
    return [...urls].filter((url): url is string => url?.startsWith('/') === true);
}

/** Undefined when the server has no such picture, which need not stop a model being saved. */
async function downloadPicture(url: string, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer> | undefined> {
    const limit = AbortSignal.any([signal, AbortSignal.timeout(PICTURE_TIMEOUT_MS)]);
    try {
        const response = await fetch(absoluteUrl(url), { signal: limit });
        if (response.status === 404) return undefined;
        // A Wi-Fi sign-in page answers 200 too.
        if (response.ok && response.headers.get('Content-Type')?.startsWith('image/')) {
            return new Uint8Array(await response.arrayBuffer());
        }
    } catch {
        // Reported below, as any other picture that did not arrive.
    }
    throw failureOf(0, undefined);
}

export interface WriteOptions {
    previous: SavedModel | undefined;
    signal: AbortSignal;
    onProgress(share: number): void;
}

/** The record is written last and whole, so the previous copy stays good until the new one is complete. */
export async function writeSavedModel(model: ModelCopy, options: WriteOptions): Promise<SavedModel> {
    const { previous, signal, onProgress } = options;
    const present = new Set(await deviceFiles.list(picturesFolder(model.id)));
    const pictureSizes: Record<string, number> = {};

    async function keepPicture(url: string): Promise<void> {
        // A picture's URL names its content, so one that is already here needs no second download.
        const keptSize = present.has(pictureName(url)) ? previous?.pictureSizes[url] : undefined;
        const bytes = keptSize === undefined ? await downloadPicture(url, signal) : undefined;
        if (bytes) await deviceFiles.write(picturePath(model.id, url), bytes);
        const size = bytes?.length ?? keptSize;
        if (size !== undefined) pictureSizes[url] = size;
    }

    const batches = chunk(pictureUrlsOf(model), PICTURES_AT_ONCE);
    for (const [index, urls] of batches.entries()) {
        onProgress((index + 1) / (batches.length + 1));
        // All must end before a failure is thrown, or a late write could follow the clean-up.
        const failure = (await Promise.allSettled(urls.map(keepPicture))).find(({ status }) => status === 'rejected');
        if (failure?.status === 'rejected') throw failure.reason;
    }
    if (signal.aborted) throw new Error('The save was cancelled');

    const sizeBytes = new TextEncoder().encode(JSON.stringify(model)).length + sum(Object.values(pictureSizes));
    const saved = { model, savedAt: Date.now(), sizeBytes, pictureSizes };
    await deviceFiles.write(recordPath(model.id), JSON.stringify(saved));

    for (const url of Object.keys(pictureSizes)) present.delete(pictureName(url));
    for (const unused of present) await deviceFiles.remove(`${picturesFolder(model.id)}/${unused}`);
    return saved;
}

export function deleteSavedModel(modelId: string): Promise<void> {
    return deviceFiles.remove(folderOf(modelId));
}

async function readSavedModel(modelId: string): Promise<SavedModel[]> {
    const text = await deviceFiles.readText(recordPath(modelId));
    // Pictures with no record are what a first save left when the app was closed under it.
    if (text === null) await deleteSavedModel(modelId);
    return text === null ? [] : [JSON.parse(text) as SavedModel];
}

/** One damaged record does not hide the others. */
export async function readSavedModels(): Promise<SavedModel[]> {
    const reads = await Promise.allSettled((await deviceFiles.list(ROOT)).map(readSavedModel));
    return reads.flatMap((read) => (read.status === 'fulfilled' ? read.value : []));
}
