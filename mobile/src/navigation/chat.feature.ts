import { useChatWork } from '../hooks/chat/useChatWork';
import { useUnreadCount } from '../hooks/chat/useUnreadCount';
import { chat } from '../i18n/chat';
import { AskScreen } from '../screens/chat/AskScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ConversationScreen } from '../screens/chat/ConversationScreen';
import { messageWrite } from '../services/chat/chat.service';
import { noteWrite } from '../services/chat/inbox.service';
import { addWriteKinds } from '../services/writes/writes.service';
import type { FeatureWithTab } from './feature';

export type ChatParams = {
    Ask: undefined;
    Conversation: { channelId: string };
};

addWriteKinds(messageWrite, noteWrite);

const signedInOnly = { access: 'account', signInHint: chat.signInHint } as const;

export const chatFeature: FeatureWithTab = {
    tab: { component: ChatScreen, useBadge: useUnreadCount, ...signedInOnly },
    screens: {
        Ask: { component: AskScreen, path: 'ask', title: chat.title, ...signedInOnly },
        Conversation: {
            component: ConversationScreen,
            path: 'inbox/:channelId',
            title: chat.conversation,
            access: 'agent'
        }
    },
    useBackgroundWork: useChatWork
};
