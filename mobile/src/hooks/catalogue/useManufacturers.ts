import { listManufacturers, type Manufacturer } from '@contract/catalogue.contract';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';

import { MANUFACTURERS_SETTINGS } from '../../services/catalogue/browsing.service';
import { useRecentlyBrowsedStore } from '../../stores/catalogue.store';
import { byName } from '../../utils/naturalOrder';
import { type Read, useRead } from '../useRead';
import { useOnceSavedAreLoaded, useSavedModels } from './useSavedModels';

/** Every maker. Offline, those of the saved models are among them even if the cached list is older, or gone. */
export function useManufacturers(): Read<Manufacturer[]> {
    const savedModels = useSavedModels();
    const ofSaved = useMemo(() => savedModels.map(({ model }) => model.manufacturer), [savedModels]);
    const fallback = ofSaved.length > 0 ? { items: ofSaved, nextPage: null } : undefined;
    const read = useOnceSavedAreLoaded(useRead(listManufacturers, {}, { ...MANUFACTURERS_SETTINGS, fallback }));
    const { isUnconfirmed } = read;
    const items = read.data?.items;
    const data = useMemo(
        () =>
            items && (isUnconfirmed || items === ofSaved) ? uniqBy([...items, ...ofSaved], 'id').sort(byName) : items,
        [items, isUnconfirmed, ofSaved]
    );
    return { ...read, data };
}

/** As they were when the list opened, so that its rows have not moved when Back returns to it. */
export function useRecentManufacturerIds(): string[] {
    return useState(useRecentlyBrowsedStore.getState().manufacturerIds)[0];
}
