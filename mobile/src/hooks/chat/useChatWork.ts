import { useEffect } from 'react';

import { startChat } from '../../services/chat/chat.service';
import { setAppBadge } from '../../services/notifications.service';
import { startWrites } from '../../services/writes/writes.service';
import { useIsAppInFront } from './useChatClient';
import { useNoticesInHiddenTab } from './useTeam';
import { useUnreadCount } from './useUnreadCount';

/** Keeps the socket, the write queue and the app icon's badge going, whatever is on screen. */
export function useChatWork(): void {
    useEffect(() => {
        startChat();
        startWrites();
    }, []);

    useNoticesInHiddenTab();
    const unread = useUnreadCount();
    const isInFront = useIsAppInFront();
    // Set again on coming back, since a push may have left a number that another device has since read.
    useEffect(() => void setAppBadge(unread), [unread, isInFront]);
}
