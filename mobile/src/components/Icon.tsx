import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Ink, radius, type Tone } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: whatever holds it carries the label. */
export function Icon({ name, size = 22, ink = 'text' }: { name: IconName; size?: number; ink?: Ink }): ReactElement {
    return <Ionicons name={name} size={size} color={usePalette()[ink]} aria-hidden />;
}

export function IconDisc({
    name,
    size = 44,
    tone = 'brand'
}: {
    name: IconName;
    size?: number;
    tone?: Tone;
}): ReactElement {
    const backgroundColor = usePalette()[`${tone}Tint`];
    return (
        <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
            <Icon name={name} size={size / 2} ink={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' }
});
