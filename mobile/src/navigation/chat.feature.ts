import { useChatWork } from '../hooks/chat/useChatWork';
import { useChatNeedsAttention, useUnreadCount } from '../hooks/chat/useUnreadCount';
import { chat } from '../i18n/chat';
import { AskScreen } from '../screens/chat/AskScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ConversationScreen } from '../screens/chat/ConversationScreen';
import type { FeatureWithTab } from './feature';

const signedInOnly = { access: 'account', signInHint: chat.signInHint } as const;

export const chatFeature: FeatureWithTab = {
    tab: { component: ChatScreen, useBadge: useUnreadCount, useNeedsAttention: useChatNeedsAttention, ...signedInOnly },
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
