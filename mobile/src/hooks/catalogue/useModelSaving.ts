import type { ModelSummary } from '@contract/catalogue.contract';

import { catalogue } from '../../i18n/catalogue';
import { common } from '../../i18n/common';
import { haptics } from '../../platform/haptics';
import { RequestFailure } from '../../services/apiClient';
import { removeSavedModel, saveModel } from '../../services/catalogue/savedModels.service';
import { type SavedModel, useModelSavingStore } from '../../stores/catalogue.store';
import { askToConfirm, showToast } from '../../stores/overlays.store';
import { useSignInGate } from '../useSignInGate';
import { useSavedModel } from './useSavedModels';

export interface ModelSaving {
    saved: SavedModel | undefined;
    /** From 0 to 1 while it is being saved or renewed. */
    progress: number | undefined;
    save(onSaved: () => void): void;
    cancel(): void;
    remove(): void;
}

async function saveAndTell(model: ModelSummary, onSaved: () => void): Promise<void> {
    try {
        if (!(await saveModel(model.id))) return;
        haptics.success();
        onSaved();
    } catch (error) {
        const reason = error instanceof RequestFailure ? error.message : catalogue.storageFailed;
        const action = { label: common.retry, onPress: () => void saveAndTell(model, onSaved) };
        showToast({ tone: 'danger', message: catalogue.notSaved(model.name, reason), action });
    }
}

function removeOrTell(id: string): Promise<void> {
    return removeSavedModel(id).catch(() => showToast({ tone: 'danger', message: catalogue.notRemoved }));
}

export function useModelSaving(model: ModelSummary): ModelSaving {
    const gate = useSignInGate();

    async function remove(): Promise<void> {
        const isConfirmed = await askToConfirm({
            title: catalogue.removeTitle(model.name),
            message: catalogue.removeHint,
            confirmLabel: catalogue.remove,
            destructive: true
        });
        if (isConfirmed) await removeOrTell(model.id);
    }

    return {
        saved: useSavedModel(model.id),
        progress: useModelSavingStore(({ progress }) => progress[model.id]),
        save: (onSaved) => gate(() => void saveAndTell(model, onSaved)),
        cancel: () => void removeOrTell(model.id),
        remove: () => void remove()
    };
}
