import { useQuery } from '@tanstack/react-query';

import { push } from '../platform/push';
import { queryClient } from '../services/queryCache.service';
import { createDeviceStore } from '../stores/deviceStore';
import { currentSession } from '../stores/session.store';

const queryKey = ['device', 'notification-permission'];

// Android reports "denied, can ask again" both before the first question and after the first refusal.
const useAsked = createDeviceStore('notifications', { hasAsked: false });

/** Shows the system's question, if it still can. */
export async function askForPush(): Promise<void> {
    queryClient.setQueryData(queryKey, await push.askPermission());
    useAsked.setState({ hasAsked: true });
}

/** For just after the user has sent something that will be answered. It asks only once on a device. */
export function offerPush(): void {
    if (!useAsked.getState().hasAsked && currentSession()?.user.pushEnabled) void askForPush();
}

/** Read again whenever the app returns to the front, as it does from settings. */
export function usePushPermission(): 'granted' | 'denied' | 'undecided' | undefined {
    const { hasAsked } = useAsked();
    const { data } = useQuery({
        queryKey,
        queryFn: () => push.permission(),
        networkMode: 'always',
        staleTime: 0,
        meta: { keep: 'never' }
    });
    if (!data) return undefined;
    if (data.granted) return 'granted';
    return hasAsked || !data.canAskAgain ? 'denied' : 'undecided';
}
