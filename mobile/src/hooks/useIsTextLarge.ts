import { useWindowDimensions } from 'react-native';

import { host } from '../platform/host';

/** Words then need the room that a decoration or a second column would take. */
export function useIsTextLarge(): boolean {
    return useWindowDimensions().fontScale * host.textScale >= 1.5;
}
