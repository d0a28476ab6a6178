import { useConnectionStore } from '../stores/connection.store';

export function useIsOnline(): boolean {
    return useConnectionStore((state) => state.isOnline);
}
