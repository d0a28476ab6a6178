import type { CatalogueSize } from '@contract/feed.contract';
import { create } from 'zustand';

import type { CopyStatus } from '../platform/copyOperations';
import { createDeviceStore } from './deviceStore';

export interface CatalogueChoice {
    keep: 'all' | 'makers' | 'none';
    /** Remembered even while `keep` is something else. */
    makerIds: string[];
}

export const useCatalogueChoiceStore = createDeviceStore<CatalogueChoice & { mayUseMobileData: boolean }>(
    'catalogue-choice',
    { keep: 'all', makerIds: [], mayUseMobileData: false }
);

export interface CopyState {
    /** Missing until the copy has opened. */
    status?: CopyStatus;
    /** Why the feed is not being followed, though there is signal. `offered` waits for the engineer to agree. */
    hold?: { reason: 'offered' | 'noSpace'; size: CatalogueSize } | { reason: 'failed' };
}

export const useCopyStore = create<CopyState>(() => ({}));
