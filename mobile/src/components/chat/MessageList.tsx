import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import type { OpenConversation } from '../../hooks/chat/useConversation';
import { type ScrollPosition, useMessageScroll } from '../../hooks/chat/useMessageScroll';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import type { PhotoSource } from '../../hooks/usePhotoUri';
import { chat } from '../../i18n/chat';
import { common } from '../../i18n/common';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';
import { PhotoViewer } from '../photos/PhotoViewer';
import { RecyclingList } from '../RecyclingList';
import { Touchable } from '../Touchable';
import { TimelineRowView } from './TimelineRowView';

const KEEP_POSITION = { startRenderingFromBottom: true };

function OlderUnavailable({ onRetry }: { onRetry(): void }): ReactElement {
    const styles = useStyles();
    return (
        <Touchable style={styles.unavailable} onPress={onRetry}>
            <AppText variant="caption" ink="quiet" centred>
                {chat.olderUnavailable}
            </AppText>
            <AppText variant="tag" ink="brand">
                {common.retry}
            </AppText>
        </Touchable>
    );
}

export function MessageList({
    conversation,
    ...position
}: { conversation: OpenConversation } & ScrollPosition): ReactElement {
    const { rows, unreadCount, older, loadOlder } = conversation;
    const styles = useStyles();
    const { brand } = usePalette();
    const { listProps, onResize } = useMessageScroll(conversation, position);
    const [openPhoto, setOpenPhoto] = useState<PhotoSource>();

    return (
        <View style={styles.fill} onLayout={onResize}>
            <RecyclingList
                {...listProps}
                role="log"
                aria-label={chat.conversation}
                aria-live="off"
                tabIndex={0}
                data={rows}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                renderItem={({ item }) => <TimelineRowView row={item} onOpenPhoto={setOpenPhoto} />}
                ListHeaderComponent={older === 'failed' ? <OlderUnavailable onRetry={loadOlder} /> : null}
                maintainVisibleContentPosition={KEEP_POSITION}
                keyboardShouldPersistTaps="handled"
                onStartReached={loadOlder}
                onStartReachedThreshold={1}
            />
            {/* Over the list: in it, its room would be taken by a row not yet measured, and the rest would shift. */}
            {older === 'loading' && (
                <View style={[styles.floating, styles.loading]}>
                    <ActivityIndicator color={brand} aria-label={chat.loadingOlder} />
                </View>
            )}
            {!position.isAtLatest && (
                <View style={[styles.floating, styles.jump]}>
                    <IconButton
                        icon="chevron-down"
                        label={unreadCount ? chat.jumpToUnread(unreadCount) : chat.jumpToLatest}
                        fill="card"
                        size={TOUCH_TARGET}
                        onPress={() => position.onAtLatestChange(true)}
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
    unavailable: { minHeight: TOUCH_TARGET, alignItems: 'center', padding: space.sm },
    floating: {
        position: 'absolute',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card,
        boxShadow: palette.shadow
    },
    loading: { top: space.sm, alignSelf: 'center', padding: space.sm },
    jump: { right: space.md, bottom: space.sm },
    jumpBadge: { position: 'absolute', top: -space.xs, right: -space.xs }
}));
