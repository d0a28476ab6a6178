import Ionicons from '@expo/vector-icons/Ionicons';
import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { type Ink, radius, type Tone } from '../constants/theme';
import { useFills, useInks } from '../hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

const glyphStyle = memoize(
    (fontSize: number) => StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), fontSize } }).glyph
);

/** Decorative: whatever holds it carries the label. Plain text, since the font is loaded before the first screen. */
export function Icon({ name, size = 22, ink = 'text' }: { name: IconName; size?: number; ink?: Ink }): ReactElement {
    return (
        <Text aria-hidden selectable={false} allowFontScaling={false} style={[glyphStyle(size), useInks()[ink]]}>
            {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
        </Text>
    );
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
    const fill = useFills()[`${tone}Tint`];
    return (
        <View style={[styles.disc, fill, { width: size, height: size }]}>
            <Icon name={name} size={size / 2} ink={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' }
});
