import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../hooks/usePalette';
import { inbox } from '../../i18n/inbox';
import { StateMessage } from '../StateMessage';
import { AgentConversation } from './AgentConversation';
import { InboxList, type InboxListProps } from './InboxList';

/** The inbox and a conversation side by side. */
export function InboxDesk({ tab, openId, onOpen }: InboxListProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.desk}>
            <View style={styles.list}>
                <InboxList tab={tab} openId={openId} onOpen={onOpen} />
            </View>
            <View style={styles.pane}>
                {openId ? (
                    <AgentConversation key={openId} pane channelId={openId} />
                ) : (
                    <StateMessage icon="chatbubbles-outline" title={inbox.chooseOne} hint={inbox.chooseOneHint} />
                )}
            </View>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    desk: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
    list: { width: 360, borderRightWidth: 1, borderColor: palette.border },
    pane: { flex: 1, minWidth: 0, justifyContent: 'center' }
}));
