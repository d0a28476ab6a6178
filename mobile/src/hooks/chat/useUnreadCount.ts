import { getInboxCounts } from '@contract/inbox.contract';

import { messageWrite } from '../../services/chat/messageWrite';
import { noteWrite } from '../../services/chat/noteWrite';
import { unreadBy } from '../../services/chat/transcript';
import { useRead } from '../useRead';
import { useUser } from '../useUser';
import { useHasRefusal } from '../useWrites';
import { useConversationState } from './useChatClient';
import { useInboxNotices } from './useTeam';

/** For every badge: a customer's unread replies, or for an agent their notices and the conversations that need a reply. */
export function useUnreadCount(): number {
    const user = useUser();
    const isAgent = user?.role === 'agent';
    const replies = useConversationState(isAgent ? undefined : user?.id, (state) => unreadBy('customer', state).length);
    const { data: counts } = useRead(getInboxCounts, {}, { enabled: isAgent });
    const notices = useInboxNotices();
    return isAgent ? (counts?.needsReply ?? 0) + notices.length : replies;
}

export function useChatNeedsAttention(): boolean {
    return useHasRefusal(messageWrite, noteWrite);
}
