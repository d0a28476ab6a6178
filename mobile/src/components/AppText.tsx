import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type Ink, type TextVariant, typeScale } from '../constants/theme';
import { useInks } from '../hooks/usePalette';
import { host } from '../platform/host';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    ink?: Ink;
    centred?: boolean;
    /** Figures of equal width, for part numbers and counts. */
    tabular?: boolean;
}

export function AppText({
    variant = 'body',
    ink = 'text',
    centred,
    tabular,
    style,
    ...props
}: AppTextProps): ReactElement {
    const inks = useInks();
    return (
        <Text
            maxFontSizeMultiplier={2}
            {...props}
            style={[textStyles[variant], inks[ink], centred && styles.centred, tabular && styles.tabular, style]}
        />
    );
}

export const textStyles = StyleSheet.create(
    mapValues(typeScale, ({ fontFamily, fontSize, lineHeight }) => ({
        fontFamily,
        fontSize: fontSize * host.textScale,
        lineHeight: lineHeight * host.textScale
    }))
);

const styles = StyleSheet.create({
    centred: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] }
});
