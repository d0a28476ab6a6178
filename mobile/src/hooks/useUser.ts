import type { User } from '@contract/accounts.contract';

import { useSessionStore } from '../stores/session.store';

/** Nothing for a guest. */
export function useUser(): User | undefined {
    return useSessionStore((state) => state.session?.user);
}
