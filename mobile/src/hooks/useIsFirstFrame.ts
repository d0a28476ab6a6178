import { useDeferredValue } from 'react';

/** True for a component's first render only. What is out of sight can wait for the next, which never blocks a touch. */
export function useIsFirstFrame(): boolean {
    return useDeferredValue(false, true);
}
