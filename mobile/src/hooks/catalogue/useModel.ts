import { getModel, type ModelDetail, type ModelSummary } from '@contract/catalogue.contract';
import { useEffect } from 'react';

import { noteModelUsed, touched } from '../../services/catalogue/browsing.service';
import { saveModel } from '../../services/catalogue/savedModels.service';
import { useIsFirstFrame } from '../useIsFirstFrame';
import { type Read, useRead } from '../useRead';
import { useOnceSavedAreLoaded, useSavedModel } from './useSavedModels';

export type KnownModel = ModelSummary & { manufacturer: { logoUrl?: string | null } };

export interface ModelView {
    /** Known before the parts are, when a row led here. */
    summary: KnownModel | undefined;
    read: Read<ModelDetail>;
}

/** A model from the server, the cache or its saved copy, whichever is newest. */
export function useModel(id: string): ModelView {
    const saved = useSavedModel(id);
    const fetched = useOnceSavedAreLoaded(useRead(getModel, { params: { id } }, { fallback: saved?.model }));
    const isSavedNewer = saved && fetched.data && saved.savedAt > (fetched.fetchedAt ?? 0);
    const read = isSavedNewer ? { ...fetched, data: saved.model, fetchedAt: saved.savedAt } : fetched;

    const { data } = read;
    // Noting it redraws Home, which can wait until this screen shows.
    const isFirstFrame = useIsFirstFrame(data !== undefined);
    useEffect(() => void (data && !isFirstFrame && noteModelUsed(data)), [data, isFirstFrame]);

    function refresh(): Promise<unknown> {
        if (saved) void saveModel(id).catch(() => undefined);
        return read.refresh();
    }

    return { summary: data ?? (touched.model?.id === id ? touched.model : undefined), read: { ...read, refresh } };
}
