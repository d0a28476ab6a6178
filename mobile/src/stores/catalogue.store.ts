import { type ModelSummary, modelSummarySchema } from '@contract/catalogue.contract';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { create } from 'zustand';

import { createDeviceStore } from './deviceStore';

const RECENT_MANUFACTURERS = 3;
const RECENT_MODELS = 8;

/** Its parts and manuals are read from the copy, where it is pinned. */
export interface SavedModel {
    model: ModelSummary;
    savedAt: number;
    sizeBytes: number;
}

/** By model id. */
export const useSavedModelsStore = createDeviceStore('saved-models', { saved: {} as Record<string, SavedModel> });

export interface SavedPicture {
    path: string;
    /** Once it has been looked up. */
    uri?: string;
}

interface ModelSavingState {
    /** From 0 to 1, for each model that is being saved or renewed. */
    progress: Record<string, number>;
    /** By file name. */
    pictures: Map<string, SavedPicture>;
}

export const useModelSavingStore = create<ModelSavingState>(() => ({ progress: {}, pictures: new Map() }));

/** Newest first. */
export const useRecentlyBrowsedStore = createDeviceStore('recently-browsed', {
    manufacturerIds: [] as string[],
    models: [] as ModelSummary[]
});

export function noteManufacturerUsed(id: string): void {
    useRecentlyBrowsedStore.setState(({ manufacturerIds }) => ({
        manufacturerIds: uniq([id, ...manufacturerIds]).slice(0, RECENT_MANUFACTURERS)
    }));
}

export function noteModelUsed(model: ModelSummary): void {
    // Parsing leaves its parts and manuals behind.
    const summary = modelSummarySchema.parse(model);
    useRecentlyBrowsedStore.setState(({ models }) => ({
        models: uniqBy([summary, ...models], 'id').slice(0, RECENT_MODELS)
    }));
}
