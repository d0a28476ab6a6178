import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from './useIsOnline';

/** The offline strip clears the status bar for the screens below it. A modal covers both, so it takes the window's insets. */
export function useScreenInsets(): EdgeInsets {
    const insets = useSafeAreaInsets();
    return useIsOnline() ? insets : { ...insets, top: 0 };
}
