import type { Manufacturer } from '@contract/catalogue.contract';
import { useState } from 'react';

import { manufacturersRead } from '../../services/catalogue/reads';
import { useRecentlyBrowsedStore } from '../../stores/catalogue.store';
import { type CatalogueList, useCatalogueList } from './useCatalogueRead';

export const useManufacturers = (): CatalogueList<Manufacturer> => useCatalogueList(manufacturersRead);

/** As they were when the list opened, so that its rows have not moved when Back returns to it. */
export function useRecentManufacturerIds(): string[] {
    return useState(useRecentlyBrowsedStore.getState().manufacturerIds)[0];
}
