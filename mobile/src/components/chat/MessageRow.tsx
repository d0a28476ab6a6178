import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../constants/theme';
import type { PhotoSource } from '../../hooks/usePhotoUri';
import { chat } from '../../i18n/chat';
import type { Bubble } from '../../services/chat/timeline';
import { AppText } from '../AppText';
import { PrivateImage } from '../photos/PrivateImage';
import { ProgressBar } from '../ProgressBar';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';
import { UnsentWriteNotice } from '../UnsentWriteNotice';
import { DeliveryMark } from './DeliveryMark';
import { LateWriteChips } from './LateWriteChips';
import { MessageCards } from './MessageCards';
import { TextBubble } from './TextBubble';

export interface MessageRowProps {
    bubble: Bubble;
    onOpenPhoto(source: PhotoSource): void;
}

export function MessageRow({ bubble, onOpenPhoto }: MessageRowProps): ReactElement {
    const { content, isOurs, createdAt, isRead, write } = bubble;
    const { text, part, model, manual } = content;
    const photo = content.photo ?? content.imageUrl;
    return (
        <Column gap="xs" style={[styles.row, isOurs ? styles.ours : styles.theirs]}>
            {photo && (
                <Touchable label={chat.openPhoto} onPress={() => onOpenPhoto(photo)}>
                    <PrivateImage source={photo} style={styles.photo} />
                </Touchable>
            )}
            {write?.progress !== undefined && (
                <View style={styles.progress}>
                    <ProgressBar progress={write.progress} label={chat.uploading} />
                </View>
            )}
            <MessageCards {...content} />
            {text !== '' && <TextBubble text={text} isOurs={isOurs} />}
            {!(text || photo || part || model || manual) && (
                <AppText variant="small" ink="quiet">
                    {chat.attachmentGone}
                </AppText>
            )}
            {write?.refusal ? (
                <View style={styles.notice}>
                    <UnsentWriteNotice write={write} />
                </View>
            ) : (
                <DeliveryMark createdAt={createdAt} write={write} isRead={isOurs ? isRead : undefined} />
            )}
            {write && <LateWriteChips write={write} canRetry={Boolean(photo)} />}
        </Column>
    );
}

const PHOTO_WIDTH = 240;

const styles = StyleSheet.create({
    row: { paddingHorizontal: space.md, paddingBottom: space.sm + 2 },
    ours: { alignItems: 'flex-end' },
    theirs: { alignItems: 'flex-start' },
    photo: { width: PHOTO_WIDTH, height: 180, borderRadius: radius.lg },
    progress: { width: PHOTO_WIDTH },
    notice: { width: 340, maxWidth: '88%' }
});
