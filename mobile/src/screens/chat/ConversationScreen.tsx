import type { ReactElement } from 'react';

import { AgentConversation } from '../../components/inbox/AgentConversation';
import { InboxDesk } from '../../components/inbox/InboxDesk';
import { useIsDesk } from '../../hooks/useIsDesk';
import type { ScreenProps } from '../../navigation/params';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
    const { channelId } = route.params;
    return useIsDesk() ? (
        <InboxDesk key={channelId} firstId={channelId} />
    ) : (
        <AgentConversation key={channelId} channelId={channelId} />
    );
}
