import { getSupplier } from '@contract/supplier.contract';
import Constants from 'expo-constants';

import { absoluteUrl } from '../config/server';
import { useRead } from './useRead';

export interface Brand {
    name?: string;
    logoUrl?: string;
}

/** The supplier's name and logo: the server's, or else those that the app was built with. */
export function useBrand(): Brand {
    const served = useRead(getSupplier, {}, { keep: 'pinned' }).data;
    const built: Brand = Constants.expoConfig?.extra?.brand ?? {};
    return { name: served?.name ?? built.name, logoUrl: served?.logoUrl ? absoluteUrl(served.logoUrl) : built.logoUrl };
}
