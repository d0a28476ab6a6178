import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { CustomerChat } from '../../components/chat/CustomerChat';
import { InboxDesk } from '../../components/inbox/InboxDesk';
import { InboxList } from '../../components/inbox/InboxList';
import { useIsDesk } from '../../hooks/useIsDesk';
import { useUser } from '../../hooks/useUser';

function InboxTab(): ReactElement {
    const navigation = useNavigation();
    const isDesk = useIsDesk();
    const isFocused = useIsFocused();
    const [openId, setOpenId] = useState<string>();

    // A window that becomes too narrow for two panes keeps the conversation.
    useEffect(() => {
        if (isDesk || !isFocused || !openId) return;
        setOpenId(undefined);
        navigation.navigate('Conversation', { channelId: openId });
    }, [isDesk, isFocused, openId, navigation]);

    if (isDesk) return <InboxDesk tab openId={openId} onOpen={setOpenId} />;
    return <InboxList tab onOpen={(channelId) => navigation.navigate('Conversation', { channelId })} />;
}

/** The Chat tab: a customer's conversation, or an agent's inbox. */
export function ChatScreen(): ReactElement | null {
    const user = useUser();
    if (!user) return null;
    return user.role === 'customer' ? <CustomerChat tab customerId={user.id} /> : <InboxTab />;
}
