import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { host } from '../platform/host';
import { usePalette } from './usePalette';

/** For a list's `refreshControl`. A browser cannot pull, so `Screen` gives it a button instead. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
    const { brand } = usePalette();
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (!refresh || !host.canPullToRefresh) return undefined;
    const onRefresh = (): void => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
    };
    return <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={brand} colors={[brand]} />;
}
