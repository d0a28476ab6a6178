import type { ModelSummary } from '@contract/catalogue.contract';
import { useMemo } from 'react';

import { type SavedModel, useRecentlyBrowsedStore, useSavedModelsStore } from '../../stores/catalogue.store';
import { byName } from '../../utils/naturalOrder';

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
