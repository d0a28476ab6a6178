import type { ReactElement } from 'react';

import { AgentConversation } from '../../components/inbox/AgentConversation';
import { InboxDesk } from '../../components/inbox/InboxDesk';
import { useIsDesk } from '../../hooks/useIsDesk';
import type { ScreenProps } from '../../navigation/params';

/** The open conversation is always the one in the address, so that a notification or a narrower window cannot disagree. */
export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>): ReactElement {
    const { channelId } = route.params;
    return useIsDesk() ? (
        <InboxDesk openId={channelId} onOpen={(opened) => navigation.setParams({ channelId: opened })} />
    ) : (
        <AgentConversation key={channelId} channelId={channelId} />
    );
}
