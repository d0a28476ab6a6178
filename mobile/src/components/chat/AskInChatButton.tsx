import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ChatSubject, useAskInChat } from '../../hooks/chat/useAskInChat';
import { chat } from '../../i18n/chat';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

export interface AskInChatButtonProps {
    subject: ChatSubject;
    /** Only the icon, for a header. */
    compact?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function AskInChatButton({ subject, compact, style }: AskInChatButtonProps): ReactElement | null {
    const ask = useAskInChat();
    if (!ask) return null;
    const props = { icon: 'chatbubble-ellipses-outline', style, onPress: () => ask(subject) } as const;
    return compact ? (
        <IconButton label={chat.askInChat} {...props} />
    ) : (
        <Button title={chat.askInChat} look="secondary" {...props} />
    );
}
