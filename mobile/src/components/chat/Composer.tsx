import get from 'lodash/get';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputKeyPressEvent, View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import type { ComposerState } from '../../hooks/chat/useComposer';
import { useIsDesk } from '../../hooks/useIsDesk';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { chat } from '../../i18n/chat';
import { inbox } from '../../i18n/inbox';
import { AppText, textStyles } from '../AppText';
import { IconButton } from '../IconButton';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { Column, Row } from '../Stack';

const MAX_LINES = 5;
const PHOTOS_AT_ONCE = 5;

// Only a browser reports modifier keys, so a phone's return key always starts a new line.
function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
    return nativeEvent.key === 'Enter' && get(nativeEvent, 'shiftKey') === false && !get(nativeEvent, 'isComposing');
}

export function Composer({ composer, ref }: { composer: ComposerState; ref: Ref<TextInput> }): ReactElement {
    const { draft, excess, canSend, isNote } = composer;
    const styles = useStyles();
    const palette = usePalette();
    const isDesk = useIsDesk();
    const [isPickingPhoto, setIsPickingPhoto] = useState(false);
    const [isFocused, setIsFocused] = useState(false);

    function sendOnEnter(event: TextInputKeyPressEvent): void {
        if (!isDesk || !isPlainEnter(event)) return;
        event.preventDefault();
        composer.send();
    }

    return (
        <Column gap="xs" style={styles.bar}>
            {excess > 0 && (
                <AppText variant="small" ink="danger" role="alert" centred>
                    {chat.tooLong(excess)}
                </AppText>
            )}
            <Row gap="xs" style={styles.controls}>
                {!isNote && (
                    <IconButton icon="camera-outline" label={chat.addPhoto} onPress={() => setIsPickingPhoto(true)} />
                )}
                <View style={[styles.box, isNote && styles.noteBox, isFocused && styles.focused]}>
                    {/* An unseen copy of the draft gives the box its height, since a browser's input does not grow. */}
                    <AppText aria-hidden numberOfLines={MAX_LINES} style={styles.measure}>
                        {`${draft}\u200b`}
                    </AppText>
                    <TextInput
                        ref={ref}
                        multiline
                        autoFocus={isDesk}
                        value={draft}
                        aria-label={isNote ? inbox.note : chat.message}
                        placeholder={isNote ? inbox.notePlaceholder : chat.message}
                        placeholderTextColor={palette.quiet}
                        maxFontSizeMultiplier={2}
                        style={[StyleSheet.absoluteFill, textStyles.body, styles.input]}
                        onChangeText={composer.type}
                        onKeyPress={sendOnEnter}
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                    />
                </View>
                <IconButton
                    icon={isNote ? 'lock-closed' : 'send'}
                    label={isNote ? inbox.addNote : chat.send}
                    ink={isNote ? 'onGold' : 'onBrand'}
                    fill={isNote ? 'gold' : 'brandFill'}
                    size={TOUCH_TARGET}
                    disabled={!canSend}
                    style={styles.send}
                    onPress={composer.send}
                />
            </Row>
            <PhotoSourceSheet
                visible={isPickingPhoto}
                limit={PHOTOS_AT_ONCE}
                onPick={(photo) => composer.attach({ photo })}
                onClose={() => setIsPickingPhoto(false)}
            />
        </Column>
    );
}

const inset = { paddingHorizontal: space.md - 2, paddingTop: space.md - space.xs, paddingBottom: space.md - space.xs };

const useStyles = themedStyles((palette) => ({
    bar: { padding: space.sm, borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
    controls: { alignItems: 'flex-end' },
    box: {
        flex: 1,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.page
    },
    noteBox: { backgroundColor: palette.warningTint },
    focused: { borderColor: palette.brand },
    measure: { opacity: 0, marginHorizontal: inset.paddingHorizontal, marginVertical: inset.paddingTop },
    input: { ...inset, color: palette.text, textAlignVertical: 'top', outlineWidth: 0, outlineStyle: 'solid' },
    send: { marginLeft: space.xs }
}));
