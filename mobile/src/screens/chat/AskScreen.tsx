import type { ReactElement } from 'react';

import { CustomerChat } from '../../components/chat/CustomerChat';
import { useUser } from '../../hooks/useUser';
import { ChatScreen } from './ChatScreen';

/** The conversation over the part, model or manual that was asked about, so that Back returns to it. */
export function AskScreen(): ReactElement {
    const user = useUser();
    return user?.role === 'customer' ? <CustomerChat customerId={user.id} /> : <ChatScreen />;
}
