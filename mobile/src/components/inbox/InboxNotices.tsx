import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useRefusedChannelIds } from '../../hooks/chat/useInbox';
import { comeBack, dismissNotice, useInboxNotices, useIsAway } from '../../hooks/chat/useTeam';
import { inbox } from '../../i18n/inbox';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

/** What is for this agent alone, whichever view is open: being away, hand-overs, and replies that were refused. */
export function InboxNotices({ onOpen }: { onOpen(channelId: string): void }): ReactElement | null {
    const isAway = useIsAway();
    const notices = useInboxNotices();
    const refusedIds = useRefusedChannelIds();
    const hasRows = notices.length + refusedIds.length > 0;
    if (!isAway && !hasRows) return null;

    function follow(channelId: string): void {
        dismissNotice(channelId);
        onOpen(channelId);
    }
    return (
        <ScrollView style={styles.frame} contentContainerStyle={styles.content}>
            {isAway && (
                <Callout tone="warning" icon="moon" message={inbox.awayHint}>
                    <Button title={inbox.comeBack} onPress={comeBack} />
                </Callout>
            )}
            {hasRows && (
                <Card flush>
                    {refusedIds.map((channelId) => (
                        <ListRow
                            key={channelId}
                            icon="alert-circle"
                            tone="danger"
                            title={inbox.refusedElsewhere}
                            onPress={() => onOpen(channelId)}
                        />
                    ))}
                    {notices.map(({ channelId, text }) => (
                        <ListRow
                            key={channelId}
                            icon="swap-horizontal"
                            tone="info"
                            title={text}
                            onPress={() => follow(channelId)}
                        />
                    ))}
                </Card>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    frame: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
    content: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm }
});
