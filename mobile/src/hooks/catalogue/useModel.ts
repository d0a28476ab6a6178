import type { Manufacturer, ModelSummary } from '@contract/catalogue.contract';
import debounce from 'lodash/debounce';
import { useEffect } from 'react';

import { type CopiedModel, modelRead } from '../../services/catalogue/reads';
import { noteModelUsed } from '../../stores/catalogue.store';
import type { Read } from '../useRead';
import { useCatalogueRead } from './useCatalogueRead';

// Noting a model redraws Home, which can wait until this screen has opened.
const OPENING_MS = 500;
const noteSoon = debounce(noteModelUsed, OPENING_MS);

export type { CopiedModel };
export type KnownModel = ModelSummary & { manufacturer: Manufacturer };

export interface ModelView {
    /** Known before the parts are, when a row led here. */
    summary: KnownModel | undefined;
    read: Read<CopiedModel>;
}

export function useModel(id: string): ModelView {
    const read = useCatalogueRead(modelRead(id));
    const summary = read.data ?? read.held;
    useEffect(() => void (summary && noteSoon(summary)), [summary]);
    useEffect(() => () => noteSoon.flush(), []);

    // A few parts that were seen elsewhere must not pose as all that the model has.
    const lacksParts =
        read.isPartial && !summary?.isUnlisted && Number(summary?.parts.length) < Number(summary?.partCount);
    return { summary, read: lacksParts ? { ...read, data: undefined, status: 'unavailable' } : read };
}
