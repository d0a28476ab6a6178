import { getChatHours } from '@contract/chat.contract';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { space } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../hooks/usePalette';
import { useRead } from '../../hooks/useRead';
import { chat } from '../../i18n/chat';
import { describeNextOpening } from '../../utils/chatDates';
import { NotificationHint } from '../notifications/NotificationHint';
import { Screen } from '../Screen';
import { Tag } from '../Tag';
import { ConversationView } from './ConversationView';
import { SuggestionChips } from './SuggestionChips';

function Notices(): ReactElement | null {
    const styles = useStyles();
    const hours = useRead(getChatHours, {}).data;
    const now = useNow();
    const nextOpening = hours && describeNextOpening(hours, now);
    // A small phone has no room for these beside the keyboard.
    if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
    return (
        <ScrollView tabIndex={0} style={styles.notices} contentContainerStyle={styles.noticeList}>
            {nextOpening && <Tag tone="info" icon="moon" text={chat.closed(nextOpening)} />}
            <NotificationHint />
        </ScrollView>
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

const useStyles = themedStyles((palette) => ({
    // With large text they scroll, and leave the conversation its room.
    notices: { flexGrow: 0, flexShrink: 0, maxHeight: '30%', borderBottomWidth: 1, borderColor: palette.border },
    noticeList: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm }
}));
