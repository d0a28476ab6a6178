// Saving a model pins it and its parts in the copy, whatever else is kept there, and fetches its pictures.
import { getModelCopy, type ModelDetail, modelSummarySchema } from '@contract/catalogue.contract';
import noop from 'lodash/noop';
import omit from 'lodash/omit';

import { askCopy } from '../../platform/catalogueCopy';
import { deviceFiles } from '../../platform/files';
import { type SavedModel, useModelSavingStore, useSavedModelsStore } from '../../stores/catalogue.store';
import { useConnectionStore } from '../../stores/connection.store';
import { callApi } from '../api.service';
import { wholeAnswerTo } from './catalogueRead';
import { readCopyStatus, recordsIn, writeToCopy } from './copy.service';
import { modelRead } from './reads';
import { deletePictures, keepPictures, listSavedPictures, MODELS_FOLDER } from './savedPictures.service';

const RENEW_AFTER_MS = 60 * 60_000;
const COPY_TIMEOUT_MS = 120_000;

const savedModels = (): Record<string, SavedModel> => useSavedModelsStore.getState().saved;
const underWay = new Map<string, { cancel: AbortController; outcome: Promise<SavedModel | undefined> }>();
const lastTriedAt = new Map<string, number>();

/** Pins a model that is in the copy, and lists it as saved. */
export async function recordAsSaved(model: ModelDetail, sizeBytes: number, savedAt: number): Promise<SavedModel> {
    await askCopy('pinModel', model.id);
    const record = { model: modelSummarySchema.parse(model), savedAt, sizeBytes };
    await useSavedModelsStore.setState(({ saved }) => ({ saved: { ...saved, [model.id]: record } }));
    return record;
}

async function fetchInFull(id: string, signal: AbortSignal): Promise<ModelDetail> {
    const askedAt = Date.now();
    const model = await callApi(getModelCopy, { params: { id } }, { signal, timeoutMs: COPY_TIMEOUT_MS });
    // The call has begun this write too, but would not report a full disk.
    await writeToCopy(recordsIn(model), askedAt);
    return model;
}

async function download(id: string, signal: AbortSignal): Promise<SavedModel | undefined> {
    const onProgress = (share: number): void =>
        useModelSavingStore.setState(({ progress }) => ({ progress: { ...progress, [id]: share } }));
    onProgress(0);
    if (!(await readCopyStatus()).isDurable) throw new Error('This tab cannot store the catalogue');
    try {
        const model = (await wholeAnswerTo(modelRead(id))) ?? (await fetchInFull(id, signal));
        const sizeBytes = await keepPictures(model, signal, onProgress);
        return signal.aborted
            ? undefined
            : await recordAsSaved(model, sizeBytes + JSON.stringify(model).length, Date.now());
    } catch (error) {
        if (!savedModels()[id]) await deletePictures(id);
        if (signal.aborted) return undefined;
        throw error;
    } finally {
        await listSavedPictures();
    }
}

/** Saves a model, or renews it. Gives undefined if it was removed meanwhile. */
export function saveModel(id: string): Promise<SavedModel | undefined> {
    function finish(): void {
        underWay.delete(id);
        useModelSavingStore.setState(({ progress }) => ({ progress: omit(progress, id) }));
    }
    const cancel = new AbortController();
    const save = underWay.get(id) ?? { cancel, outcome: download(id, cancel.signal).finally(finish) };
    underWay.set(id, save);
    return save.outcome;
}

/** Also cancels a save that is under way. */
export async function removeSavedModel(id: string): Promise<void> {
    const save = underWay.get(id);
    save?.cancel.abort();
    await save?.outcome.catch(noop);
    await askCopy('unpinModel', id);
    await deletePictures(id);
    useSavedModelsStore.setState(({ saved }) => ({ saved: omit(saved, id) }));
    await listSavedPictures();
}

/** At the start. Pictures with no saved model are what a first save left when the app was closed under it. */
export async function loadSavedPictures(): Promise<void> {
    for (const id of await deviceFiles.list(MODELS_FOLDER)) {
        const entries = await deviceFiles.list(`${MODELS_FOLDER}/${id}`);
        const isLeftOver = !savedModels()[id] && !underWay.has(id) && entries.every((name) => name === 'pictures');
        if (isLeftOver && (await readCopyStatus()).isDurable) await deletePictures(id);
    }
    await listSavedPictures();
}

/** One at a time, to leave the link to what the engineer is doing. A model that cannot be renewed stays as it is. */
export async function renewSavedModels(): Promise<void> {
    for (const id of Object.keys(savedModels())) {
        const record = savedModels()[id];
        const isDue = record && Date.now() - Math.max(record.savedAt, lastTriedAt.get(id) ?? 0) > RENEW_AFTER_MS;
        if (!isDue || !useConnectionStore.getState().isOnline) continue;
        lastTriedAt.set(id, Date.now());
        await saveModel(id).catch(noop);
    }
}

/** Signal has come back, so a renewal that failed for want of it is due again. */
export function forgetFailedRenewals(): void {
    lastTriedAt.clear();
}
