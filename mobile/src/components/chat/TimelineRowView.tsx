import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '../../constants/theme';
import type { ChatRow } from '../../hooks/chat/useConversation';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../hooks/usePalette';
import { chat } from '../../i18n/chat';
import { inbox } from '../../i18n/inbox';
import { describeDay } from '../../utils/chatDates';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { UnsentWriteNotice } from '../UnsentWriteNotice';
import { DeliveryMark } from './DeliveryMark';
import { LateWriteChips } from './LateWriteChips';
import { LinkedText } from './LinkedText';
import { MessageRow, type MessageRowProps } from './MessageRow';

function DaySeparator({ time }: { time: string }): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.day}>
            <AppText variant="tag" ink="quiet" role="heading" aria-level={2}>
                {describeDay(time, useNow())}
            </AppText>
        </View>
    );
}

function UnreadDivider(): ReactElement {
    const styles = useStyles();
    return (
        <Row style={styles.divider}>
            <View style={styles.rule} />
            <AppText variant="tag" ink="brand">
                {chat.unreadDivider}
            </AppText>
            <View style={styles.rule} />
        </Row>
    );
}

function NoteRow({ row: { text, note, write } }: { row: Extract<ChatRow, { type: 'note' }> }): ReactElement {
    const styles = useStyles();
    return (
        <Column gap="xs" style={styles.note}>
            <Row gap="xs">
                <Icon name="lock-closed" size={14} ink="warning" />
                <AppText variant="tag" ink="warning" style={styles.noteTitle}>
                    {note ? inbox.noteBy(note.authorName) : inbox.note}
                </AppText>
                {!write?.refusal && <DeliveryMark createdAt={note?.createdAt} write={write} />}
            </Row>
            <LinkedText text={text} />
            <UnsentWriteNotice write={write} />
            {write && <LateWriteChips write={write} />}
        </Column>
    );
}

export function TimelineRowView({
    row,
    onOpenPhoto
}: { row: ChatRow } & Pick<MessageRowProps, 'onOpenPhoto'>): ReactElement {
    const styles = useStyles();
    switch (row.type) {
        case 'day':
            return <DaySeparator time={row.time} />;
        case 'unread':
            return <UnreadDivider />;
        case 'author':
            return (
                <AppText variant="tag" ink="brand" style={[styles.author, row.isOurs && styles.ourAuthor]}>
                    {row.name}
                </AppText>
            );
        case 'note':
            return <NoteRow row={row} />;
        case 'message':
            return <MessageRow bubble={row} onOpenPhoto={onOpenPhoto} />;
    }
}

const useStyles = themedStyles((palette) => ({
    day: {
        alignSelf: 'center',
        marginTop: space.sm,
        marginBottom: space.md - space.xs,
        paddingHorizontal: space.md - space.xs,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        backgroundColor: palette.sunken
    },
    divider: { paddingHorizontal: space.md, paddingBottom: space.sm },
    rule: { flex: 1, height: 1, backgroundColor: palette.gold },
    author: { paddingHorizontal: space.md + space.xs, paddingBottom: space.xs },
    ourAuthor: { textAlign: 'right' },
    note: {
        marginHorizontal: space.md,
        marginBottom: space.md - space.xs,
        padding: space.md - space.xs,
        borderRadius: radius.md,
        backgroundColor: palette.warningTint
    },
    noteTitle: { flex: 1 }
}));
