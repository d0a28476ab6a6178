import { getInboxEntry, type InboxEntry } from '@contract/inbox.contract';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../hooks/usePalette';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useUser';
import { chat } from '../../i18n/chat';
import { inbox } from '../../i18n/inbox';
import { ConversationView } from '../chat/ConversationView';
import { Screen } from '../Screen';
import { AgentTools } from './AgentTools';
import { ConversationBar } from './ConversationBar';
import { CustomerDetailsButton } from './CustomerDetailsButton';

function describe({ customer, assignee, resolvedAt }: InboxEntry, agentId: string | undefined): string {
    return compact([customer.companyName, inbox.holder(assignee, agentId), resolvedAt && inbox.resolved]).join(' · ');
}

/** `pane` is for the desk, where the inbox is beside it and there is nothing to go back to. */
export function AgentConversation({ channelId, pane }: { channelId: string; pane?: boolean }): ReactElement {
    const styles = useStyles();
    const user = useUser();
    const entry = useRead(getInboxEntry, { params: { id: channelId } }).data;
    return (
        <Screen
            wide
            tab={pane}
            title={entry?.customer.displayName ?? chat.conversation}
            subtitle={entry && describe(entry, user?.id)}
            actions={entry && <CustomerDetailsButton customer={entry.customer} />}
        >
            <View style={styles.bar}>{entry && <ConversationBar entry={entry} />}</View>
            <ConversationView channelId={channelId} renderTools={(composer) => <AgentTools composer={composer} />} />
        </Screen>
    );
}

const useStyles = themedStyles((palette) => ({ bar: { borderBottomWidth: 1, borderColor: palette.border } }));
