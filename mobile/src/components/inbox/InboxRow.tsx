import type { InboxEntry } from '@contract/inbox.contract';
import type { ReactElement } from 'react';

import { space } from '../../constants/theme';
import { useTypists } from '../../hooks/chat/useChatClient';
import { useRefusedChannelIds } from '../../hooks/chat/useInbox';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../hooks/usePalette';
import { chat } from '../../i18n/chat';
import { inbox } from '../../i18n/inbox';
import { formatAge } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CountBadge } from '../CountBadge';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { ConversationTags } from './ConversationTags';

export interface InboxRowProps {
    entry: InboxEntry;
    isOpen: boolean;
    onPress(): void;
}

export function InboxRow({ entry, isOpen, onPress }: InboxRowProps): ReactElement {
    const { id, customer, preview, unreadCount } = entry;
    const styles = useStyles();
    const now = useNow();
    const typists = useTypists(id).map(({ name }) => name);
    const hasRefusedReply = useRefusedChannelIds().includes(id);
    const fromTeam = preview.isNote ? inbox.notePreview : inbox.teamPreview;
    const lastWords = preview.fromTeam ? fromTeam(preview.text) : preview.text;
    return (
        <Card aria-current={isOpen} style={[styles.card, isOpen && styles.open]} onPress={onPress}>
            <Column gap="none">
                <Row>
                    <AppText variant={unreadCount ? 'subheading' : 'strong'} numberOfLines={1} style={styles.fill}>
                        {customer.displayName}
                    </AppText>
                    <AppText variant="caption" ink="quiet">
                        {formatAge(entry.lastMessageAt, now)}
                    </AppText>
                </Row>
                <AppText variant="caption" ink="quiet" numberOfLines={1}>
                    {customer.companyName}
                </AppText>
            </Column>
            <Row>
                <AppText
                    variant="small"
                    ink={typists.length > 0 ? 'brand' : 'text'}
                    numberOfLines={1}
                    style={styles.fill}
                >
                    {typists.length > 0 ? chat.typing(typists) : lastWords}
                </AppText>
                <CountBadge count={unreadCount} />
            </Row>
            <Row gap="xs" wrap>
                {hasRefusedReply && <Tag icon="alert-circle" tone="danger" text={inbox.unsent} />}
                <ConversationTags entry={entry} />
            </Row>
        </Card>
    );
}

const useStyles = themedStyles((palette) => ({
    card: { gap: space.xs + 2, padding: space.md - space.xs, borderWidth: 2, borderColor: palette.transparent },
    open: { borderColor: palette.brand },
    fill: { flex: 1 }
}));
