import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, type NativeScrollEvent, View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import type { ChatRow, OpenConversation } from '../../hooks/chat/useConversation';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import type { PhotoSource } from '../../hooks/usePhotoUri';
import { chat } from '../../i18n/chat';
import { common } from '../../i18n/common';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Touchable } from '../Touchable';
import { TimelineRowView } from './TimelineRowView';

const AT_LATEST_WITHIN = 80;
const KEEP_POSITION = { startRenderingFromBottom: true };

export interface MessageListProps {
    conversation: OpenConversation;
    isAtLatest: boolean;
    onAtLatestChange(isAtLatest: boolean): void;
}

/** Always the same height, so that nothing moves when the first message is reached. */
function OlderMessages({
    conversation: { hasOlder, older, loadOlder }
}: Pick<MessageListProps, 'conversation'>): ReactElement {
    const styles = useStyles();
    const { brand } = usePalette();
    if (hasOlder && older === 'failed') {
        return (
            <Touchable style={styles.older} onPress={loadOlder}>
                <AppText variant="caption" ink="quiet" centred>
                    {chat.olderUnavailable}{' '}
                    <AppText variant="tag" ink="brand">
                        {common.retry}
                    </AppText>
                </AppText>
            </Touchable>
        );
    }
    return (
        <View style={styles.older}>{hasOlder && <ActivityIndicator color={brand} aria-label={common.loading} />}</View>
    );
}

export function MessageList({ conversation, isAtLatest, onAtLatestChange }: MessageListProps): ReactElement {
    const { rows, unreadCount, loadOlder } = conversation;
    const styles = useStyles();
    const list = useRef<FlashListRef<ChatRow>>(null);
    const lastOffset = useRef(0);
    const [openPhoto, setOpenPhoto] = useState<PhotoSource>();
    const showLatest = (): void => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    const stayAtLatest = (): void => void (isAtLatest && showLatest());

    // Only scrolling up leaves the latest message. A new message or the keyboard moves the end away too, and must not.
    function trackPosition({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
        if (contentSize.height - layoutMeasurement.height - contentOffset.y < AT_LATEST_WITHIN) onAtLatestChange(true);
        else if (contentOffset.y < lastOffset.current) onAtLatestChange(false);
        lastOffset.current = contentOffset.y;
    }

    useEffect(stayAtLatest, [isAtLatest]);

    return (
        <View style={styles.fill} onLayout={stayAtLatest}>
            <FlashList
                ref={list}
                role="log"
                aria-label={chat.conversation}
                aria-live="off"
                tabIndex={0}
                data={rows}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                renderItem={({ item }) => <TimelineRowView row={item} onOpenPhoto={setOpenPhoto} />}
                ListHeaderComponent={<OlderMessages conversation={conversation} />}
                maintainVisibleContentPosition={KEEP_POSITION}
                keyboardShouldPersistTaps="handled"
                onStartReached={loadOlder}
                onStartReachedThreshold={1}
                onContentSizeChange={stayAtLatest}
                onScroll={({ nativeEvent }) => trackPosition(nativeEvent)}
            />
            {!isAtLatest && (
                <View style={styles.jump}>
                    <IconButton
                        icon="chevron-down"
                        label={unreadCount ? chat.jumpToUnread(unreadCount) : chat.jumpToLatest}
                        fill="card"
                        size={TOUCH_TARGET}
                        onPress={() => onAtLatestChange(true)}
                    />
                    <CountBadge count={unreadCount} style={styles.jumpBadge} />
                </View>
            )}
            <PhotoViewer source={openPhoto} onClose={() => setOpenPhoto(undefined)} />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    fill: { flex: 1 },
    older: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md },
    jump: {
        position: 'absolute',
        right: space.md,
        bottom: space.sm,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: palette.border,
        boxShadow: palette.shadow
    },
    jumpBadge: { position: 'absolute', top: -space.xs, right: -space.xs }
}));
