import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CustomerChat } from '../../components/chat/CustomerChat';
import { InboxDesk } from '../../components/inbox/InboxDesk';
import { InboxList } from '../../components/inbox/InboxList';
import { useIsDesk } from '../../hooks/useIsDesk';
import { useUser } from '../../hooks/useUser';

/** The Chat tab: a customer's conversation, or an agent's inbox. */
export function ChatScreen(): ReactElement | null {
    const navigation = useNavigation();
    const user = useUser();
    const isDesk = useIsDesk();
    if (!user) return null;
    if (user.role === 'customer') return <CustomerChat tab customerId={user.id} />;
    if (isDesk) return <InboxDesk tab />;
    return <InboxList tab onOpen={(channelId) => navigation.navigate('Conversation', { channelId })} />;
}
