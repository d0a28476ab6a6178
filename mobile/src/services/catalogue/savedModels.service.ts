import { getModelCopy } from '@contract/catalogue.contract';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import once from 'lodash/once';

import { type SavedModel, useSavedModelsStore } from '../../stores/catalogue.store';
import { useConnectionStore } from '../../stores/connection.store';
import { callApi } from '../api.service';
import { deleteSavedModel, readSavedModels, writeSavedModel } from './savedModelFiles';

const RENEW_AFTER_MS = 60 * 60_000;
const COPY_TIMEOUT_MS = 120_000;

const { getState, setState } = useSavedModelsStore;
const underWay = new Map<string, { cancel: AbortController; outcome: Promise<SavedModel | undefined> }>();
const lastTriedAt = new Map<string, number>();

export const loadSavedModels = once(async (): Promise<void> => {
    // A browser on plain HTTP has no file storage, and so nothing saved.
    const records = await readSavedModels().catch(() => []);
    setState({ isLoaded: true, saved: keyBy(records, ({ model }) => model.id) });
});

async function download(id: string, signal: AbortSignal): Promise<SavedModel | undefined> {
    const onProgress = (share: number): void =>
        setState(({ progress }) => ({ progress: { ...progress, [id]: share } }));
    onProgress(0);
    await loadSavedModels();
    const previous = getState().saved[id];
    try {
        const model = await callApi(getModelCopy, { params: { id } }, { signal, timeoutMs: COPY_TIMEOUT_MS });
        const record = await writeSavedModel(model, { previous, signal, onProgress });
        setState(({ saved }) => ({ saved: { ...saved, [id]: record } }));
        return record;
    } catch (error) {
        if (!previous) await deleteSavedModel(id);
        if (signal.aborted) return undefined;
        throw error;
    } finally {
        underWay.delete(id);
        setState(({ progress }) => ({ progress: omit(progress, id) }));
    }
}

/** Saves a model, or renews its copy. Gives undefined if it was removed meanwhile. */
export function saveModel(id: string): Promise<SavedModel | undefined> {
    const cancel = new AbortController();
    const save = underWay.get(id) ?? { cancel, outcome: download(id, cancel.signal) };
    underWay.set(id, save);
    return save.outcome;
}

/** Also cancels a save that is under way. */
export async function removeSavedModel(id: string): Promise<void> {
    const save = underWay.get(id);
    save?.cancel.abort();
    await save?.outcome.catch(() => undefined);
    await deleteSavedModel(id);
    setState(({ saved }) => ({ saved: omit(saved, id) }));
}

/** One at a time, to leave the link to what the engineer is doing. A copy that cannot be renewed stays as it is. */
export async function renewSavedModels(): Promise<void> {
    await loadSavedModels();
    for (const id of Object.keys(getState().saved)) {
        const record = getState().saved[id];
        const isDue = record && Date.now() - Math.max(record.savedAt, lastTriedAt.get(id) ?? 0) > RENEW_AFTER_MS;
        if (!isDue || !useConnectionStore.getState().isOnline) continue;
        lastTriedAt.set(id, Date.now());
        await saveModel(id).catch(() => undefined);
    }
}

/** Signal has come back, so a renewal that failed for want of it is due again. */
export function forgetFailedRenewals(): void {
    lastTriedAt.clear();
}
