import type { Holding } from '@catalogue/index';
import { type CatalogueSize, getCatalogueSize } from '@contract/feed.contract';
import isEqual from 'lodash/isEqual';

import { chooseCatalogue, holdingOf, makersParameterOf } from '../../services/catalogue/feed.service';
import {
    type CatalogueChoice,
    type CopyState,
    useCatalogueChoiceStore,
    useCopyStore
} from '../../stores/catalogueCopy.store';
import { useIsOnline } from '../useIsOnline';
import { type Read, useRead } from '../useRead';
import { useUser } from '../useUser';

export type { CatalogueChoice };
export { chooseCatalogue };

/** What the copy is doing, or why it is doing nothing. */
export type CopyActivity =
    | NonNullable<CopyState['hold']>
    | { reason: 'downloading' | 'waiting'; progress: number }
    | { reason: 'notDurable' | 'guest' | 'none' | 'fresh' };

export interface CatalogueCopy {
    activity: CopyActivity;
    choice: CatalogueChoice;
    /** The last copy to have been completed. */
    kept: { holds: Holding; asOf: string; sizeBytes: number } | undefined;
}

/** Undefined until the copy has opened. */
export function useCatalogueCopy(): CatalogueCopy | undefined {
    const { status, hold } = useCopyStore();
    const choice = useCatalogueChoiceStore();
    const isOnline = useIsOnline();
    const user = useUser();
    if (!status) return undefined;
    const { isDurable, holds, asOf, progress, sizeBytes } = status;

    function activityOf(): CopyActivity {
        if (!isDurable) return { reason: 'notDurable' };
        if (choice.keep === 'none') return { reason: 'none' };
        if (!user) return { reason: 'guest' };
        if (hold) return hold;
        if (progress === null && isEqual(holds, holdingOf(choice))) return { reason: 'fresh' };
        return { reason: isOnline ? 'downloading' : 'waiting', progress: progress ?? 0 };
    }

    return {
        activity: activityOf(),
        choice,
        kept: holds && asOf ? { holds, asOf, sizeBytes } : undefined
    };
}

export function useCatalogueSize(choice: CatalogueChoice): Read<CatalogueSize> | undefined {
    const makers = makersParameterOf(holdingOf(choice));
    const enabled = useUser() !== undefined && choice.keep !== 'none' && makers !== '';
    const read = useRead(getCatalogueSize, { query: { makers } }, { enabled, keep: 'never' });
    return enabled ? read : undefined;
}
