import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../../hooks/usePalette';
import { inbox } from '../../i18n/inbox';
import { StateMessage } from '../StateMessage';
import { AgentConversation } from './AgentConversation';
import { InboxList } from './InboxList';

/** The inbox and a conversation side by side. */
export function InboxDesk({ firstId, tab }: { firstId?: string; tab?: boolean }): ReactElement {
    const styles = useStyles();
    const [openId, setOpenId] = useState(firstId);
    return (
        <View style={styles.desk}>
            <View style={styles.list}>
                <InboxList tab={tab} openId={openId} onOpen={setOpenId} />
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
    list: { width: 420, borderRightWidth: 1, borderColor: palette.border },
    pane: { flex: 1, minWidth: 0, justifyContent: 'center' }
}));
