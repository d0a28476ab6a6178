import type { ModelSummary } from '@contract/catalogue.contract';
import { useMemo } from 'react';

import { type SavedModel, useRecentlyBrowsedStore, useSavedModelsStore } from '../../stores/catalogue.store';
import { byName } from '../../utils/naturalOrder';
import type { Read } from '../useRead';

export type { SavedModel };

/** By maker, then name. */
export function useSavedModels(): SavedModel[] {
    const saved = useSavedModelsStore((state) => state.saved);
    return useMemo(
        () =>
            Object.values(saved).sort(
                ({ model: a }, { model: b }) => byName(a.manufacturer, b.manufacturer) || byName(a, b)
            ),
        [saved]
    );
}

export function useSavedModel(id: string): SavedModel | undefined {
    return useSavedModelsStore(({ saved }) => saved[id]);
}

export function useRecentModels(): ModelSummary[] {
    return useRecentlyBrowsedStore(({ models }) => models);
}

export function useAreSavedModelsLoaded(): boolean {
    return useSavedModelsStore(({ isLoaded }) => isLoaded);
}

/** At a cold start, "not on this device" must wait until the saved models have been read. */
export function useOnceSavedAreLoaded<R extends Read<unknown>>(read: R): R {
    return useAreSavedModelsLoaded() || read.status !== 'unavailable' ? read : { ...read, status: 'loading' };
}
