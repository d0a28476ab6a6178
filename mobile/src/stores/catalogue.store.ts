import type { ModelCopy, ModelSummary } from '@contract/catalogue.contract';
import type { Stock } from '@contract/parts.contract';
import { create } from 'zustand';

import { createDeviceStore } from './deviceStore';

export interface SavedModel {
    model: ModelCopy;
    savedAt: number;
    sizeBytes: number;
    /** The size of each picture kept with it, by its URL. */
    pictureSizes: Record<string, number>;
}

interface SavedModelsState {
    isLoaded: boolean;
    /** By model id. The files are the record; this is what they hold. */
    saved: Record<string, SavedModel>;
    /** From 0 to 1, for each model that is being saved or renewed. */
    progress: Record<string, number>;
}

export const useSavedModelsStore = create<SavedModelsState>(() => ({ isLoaded: false, saved: {}, progress: {} }));

/** The latest figures fetched for the parts on screen, by part id. */
export const useLiveStockStore = create<Record<string, Stock>>(() => ({}));

/** Newest first. */
export const useRecentlyBrowsedStore = createDeviceStore('recently-browsed', {
    manufacturerIds: [] as string[],
    models: [] as ModelSummary[]
});
