import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 900;

/** Wide enough for two panes, and so likely to have a keyboard. */
export function useIsDesk(): boolean {
    return useWindowDimensions().width >= DESK_WIDTH;
}
