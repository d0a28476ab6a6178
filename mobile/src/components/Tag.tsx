import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '../constants/theme';
import { useFills } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
    text: string;
    icon: IconName;
    tone?: Tone;
}

/** A state, as an icon and a word: never colour alone. */
export function Tag({ text, icon, tone = 'quiet' }: TagProps): ReactElement {
    return (
        <View style={[styles.tag, useFills()[`${tone}Tint`]]}>
            <Icon name={icon} size={14} ink={tone} />
            <AppText variant="tag" ink={tone} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.pill
    },
    text: { flexShrink: 1 }
});
