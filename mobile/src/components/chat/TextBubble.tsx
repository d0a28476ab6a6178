import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { chat } from '../../i18n/chat';
import { haptics } from '../../platform/haptics';
import { showToast } from '../../stores/overlays.store';
import { LinkedText } from './LinkedText';

const COPY_ACTION = [{ name: 'copy', label: chat.copy }];

/** Holding it copies it. */
export function TextBubble({ text, isOurs }: { text: string; isOurs: boolean }): ReactElement {
    const styles = useStyles();
    async function copy(): Promise<void> {
        haptics.tap();
        if (await setStringAsync(text)) showToast({ message: chat.copied });
    }
    return (
        <Pressable
            tabIndex={-1}
            accessibilityActions={COPY_ACTION}
            onAccessibilityAction={() => void copy()}
            onLongPress={() => void copy()}
            style={[styles.bubble, isOurs ? styles.ours : styles.theirs]}
        >
            <LinkedText text={text} ink={isOurs ? 'onBrand' : 'text'} />
        </Pressable>
    );
}

const useStyles = themedStyles((palette) => ({
    bubble: {
        maxWidth: '80%',
        paddingHorizontal: space.md - 2,
        paddingVertical: space.sm + 2,
        borderRadius: radius.lg,
        cursor: 'auto'
    },
    ours: { borderBottomRightRadius: space.xs, backgroundColor: palette.brandFill },
    theirs: { borderBottomLeftRadius: space.xs, backgroundColor: palette.card, boxShadow: palette.shadow }
}));
