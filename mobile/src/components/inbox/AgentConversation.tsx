import { getInboxEntry, type InboxEntry } from '@contract/inbox.contract';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { space } from '../../constants/theme';
import { dismissNotice, useInboxNotices } from '../../hooks/chat/useTeam';
import { themedStyles } from '../../hooks/usePalette';
import { useRead } from '../../hooks/useRead';
import { chat } from '../../i18n/chat';
import { common } from '../../i18n/common';
import { inbox } from '../../i18n/inbox';
import { ConversationView } from '../chat/ConversationView';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { ToastCard } from '../ToastView';
import { AgentTools } from './AgentTools';
import { ConversationBar } from './ConversationBar';
import { ConversationTags } from './ConversationTags';
import { CustomerPanel } from './CustomerPanel';

const THREE_PANES_WIDTH = 1240;

function CustomerDetailsButton({ customer }: Pick<InboxEntry, 'customer'>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton icon="person-outline" label={inbox.details} onPress={() => setIsOpen(true)} />
            <Sheet visible={useIsFocused() && isOpen} title={inbox.details} onClose={() => setIsOpen(false)}>
                <CustomerPanel customer={customer} />
            </Sheet>
        </>
    );
}

/** `pane` is for the desk, where the inbox is beside it and there is nothing to go back to. */
export function AgentConversation({ channelId, pane }: { channelId: string; pane?: boolean }): ReactElement {
    const styles = useStyles();
    const entry = useRead(getInboxEntry, { params: { id: channelId } }).data;
    const notice = useInboxNotices().find((each) => each.channelId === channelId);
    const hasPanel = useWindowDimensions().width >= THREE_PANES_WIDTH;
    const acknowledge = { label: common.ok, onPress: () => dismissNotice(channelId) };
    return (
        <View style={styles.panes}>
            <Screen
                wide
                tab={pane}
                title={entry?.customer.displayName ?? chat.conversation}
                subtitle={entry?.customer.companyName}
                actions={entry && !hasPanel && <CustomerDetailsButton customer={entry.customer} />}
            >
                {entry && (
                    <View style={styles.bar}>
                        <Row gap="xs" wrap style={styles.tags}>
                            {notice && <ToastCard tone="info" message={notice.text} action={acknowledge} />}
                            <ConversationTags entry={entry} />
                        </Row>
                        <ConversationBar entry={entry} />
                    </View>
                )}
                <ConversationView
                    channelId={channelId}
                    renderTools={(composer) => <AgentTools composer={composer} />}
                />
            </Screen>
            {hasPanel && (
                <ScrollView
                    role="complementary"
                    aria-label={inbox.details}
                    style={styles.panel}
                    contentContainerStyle={styles.panelContent}
                >
                    {entry && <CustomerPanel customer={entry.customer} />}
                </ScrollView>
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    panes: { flex: 1, flexDirection: 'row' },
    bar: { borderBottomWidth: 1, borderColor: palette.border },
    tags: { paddingHorizontal: space.md },
    panel: { flexGrow: 0, width: 300, borderLeftWidth: 1, borderColor: palette.border },
    panelContent: { gap: space.md, padding: space.md }
}));
