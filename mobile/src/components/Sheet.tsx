import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { common } from '../i18n/common';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Row } from './Stack';

export interface SheetProps {
    visible: boolean;
    title: string;
    onClose(): void;
    /** Nearly full height and unpadded, for a filter box over a list. Otherwise it fits, pads and scrolls its content. */
    tall?: boolean;
    children: ReactNode;
}

export function Sheet({ visible, title, onClose, tall, children }: SheetProps): ReactElement | null {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    if (!visible) return null;
    return (
        <ModalLayer label={title} onClose={onClose}>
            <KeyboardAvoidingView behavior="padding" style={[styles.anchor, { marginTop: top + space.xxl }]}>
                <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
                    <Row style={styles.header}>
                        <AppText variant="heading" role="heading" aria-level={2} style={styles.tall}>
                            {title}
                        </AppText>
                        <IconButton icon="close" label={common.close} onPress={onClose} />
                    </Row>
                    {tall ? (
                        <View style={styles.tall}>{children}</View>
                    ) : (
                        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                            {children}
                        </ScrollView>
                    )}
                </View>
            </KeyboardAvoidingView>
        </ModalLayer>
    );
}

const useStyles = themedStyles((palette) => ({
    anchor: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        borderTopLeftRadius: radius.xl,
        borderTopRightRadius: radius.xl,
        borderTopWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.page
    },
    tall: { flex: 1, minWidth: 0 },
    header: { paddingLeft: space.md, paddingRight: space.md - space.xs, paddingTop: space.sm, paddingBottom: space.xs },
    content: { padding: space.md, paddingTop: space.xs, gap: space.md }
}));
