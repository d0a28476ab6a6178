import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { space } from '../../constants/theme';
import { useIsChatConnected } from '../../hooks/chat/useChatClient';
import { type ComposerState, useComposer } from '../../hooks/chat/useComposer';
import { type ChatRow, type OpenConversation, useConversation } from '../../hooks/chat/useConversation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQuietNotifications } from '../../hooks/useQuietNotifications';
import { useUser } from '../../hooks/useUser';
import { chat } from '../../i18n/chat';
import { common } from '../../i18n/common';
import { linkToConversation } from '../../services/chat/chatNotices';
import { Callout } from '../Callout';
import { Bone } from '../Skeleton';
import { Column } from '../Stack';
import { StateMessage } from '../StateMessage';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { TypingLine } from './TypingLine';

export interface ConversationViewProps {
    channelId: string;
    /** The row of chips above the composer. */
    renderTools(composer: ComposerState, lastRow: ChatRow | undefined): ReactNode;
}

function NoMessages({ conversation: { source, isBehind } }: { conversation: OpenConversation }): ReactElement {
    const isOnline = useIsOnline();
    const empty = useUser()?.role === 'agent' ? chat.emptyForTeam : { title: chat.emptyTitle, hint: chat.emptyHint };
    if (source === 'gone')
        return <StateMessage icon="person-remove-outline" tone="quiet" title={chat.gone} hint={chat.goneHint} />;
    if (source !== 'none') return <StateMessage icon="chatbubbles-outline" {...empty} />;
    if (isBehind || !isOnline) {
        return (
            <StateMessage
                icon="cloud-offline-outline"
                tone="quiet"
                title={chat.notOnDevice}
                hint={chat.notOnDeviceHint}
            />
        );
    }
    return (
        <Column gap="md" role="progressbar" aria-label={common.loading} style={styles.padded}>
            <Bone width="60%" height={44} />
            <View style={styles.ourBone}>
                <Bone width="50%" height={44} />
            </View>
            <Bone width="72%" height={64} />
        </Column>
    );
}

/** One conversation with its composer, for either side. Give it the conversation's id as its key. */
export function ConversationView({ channelId, renderTools }: ConversationViewProps): ReactElement {
    const [isAtLatest, setIsAtLatest] = useState(true);
    const conversation = useConversation(channelId, isAtLatest);
    const isConnected = useIsChatConnected();
    const input = useRef<TextInput>(null);
    const drafting = useComposer(channelId);
    useQuietNotifications(linkToConversation(useUser()?.role, channelId));

    // Sending shows what was sent, and ready-made words leave the writer able to carry on.
    const composer: ComposerState = {
        ...drafting,
        send() {
            drafting.send();
            setIsAtLatest(true);
        },
        attach(attachment) {
            drafting.attach(attachment);
            setIsAtLatest(true);
        },
        insert(text) {
            drafting.insert(text);
            input.current?.focus();
        }
    };

    return (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
            {conversation.isBehind && isConnected && (
                <View style={styles.padded}>
                    <Callout tone="warning" message={chat.behind} />
                </View>
            )}
            {conversation.rows.length > 0 ? (
                <MessageList conversation={conversation} isAtLatest={isAtLatest} onAtLatestChange={setIsAtLatest} />
            ) : (
                <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                    <NoMessages conversation={conversation} />
                </ScrollView>
            )}
            {conversation.source !== 'gone' && (
                <>
                    <TypingLine channelId={channelId} />
                    {renderTools(composer, conversation.rows.at(-1))}
                    <Composer ref={input} composer={composer} />
                </>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    padded: { paddingHorizontal: space.md, paddingVertical: space.sm },
    ourBone: { alignItems: 'flex-end' }
});
