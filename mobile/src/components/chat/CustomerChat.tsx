import { getChatHours } from '@contract/chat.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { space } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useRead } from '../../hooks/useRead';
import { chat } from '../../i18n/chat';
import { describeNextOpening } from '../../utils/chatDates';
import { Callout } from '../Callout';
import { NotificationHint } from '../notifications/NotificationHint';
import { Screen } from '../Screen';
import { Column } from '../Stack';
import { ConversationView } from './ConversationView';
import { SuggestionChips } from './SuggestionChips';

function Notices(): ReactElement | null {
    const hours = useRead(getChatHours, {}).data;
    const now = useNow();
    const nextOpening = hours && describeNextOpening(hours, now);
    // A small phone has no room for these beside the keyboard.
    if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
    return (
        <Column gap="xs" style={styles.notices}>
            <Callout tone="info" icon="moon-outline" message={nextOpening && chat.closed(nextOpening)} />
            <NotificationHint />
        </Column>
    );
}

/** A customer's one conversation: the Chat tab, or a screen over whatever they were asking about. */
export function CustomerChat({ customerId, tab }: { customerId: string; tab?: boolean }): ReactElement {
    return (
        <Screen tab={tab} title={chat.title} subtitle={chat.usualHours}>
            <Notices />
            <ConversationView
                channelId={customerId}
                renderTools={(composer, lastRow) => <SuggestionChips composer={composer} lastRow={lastRow} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: space.md } });
