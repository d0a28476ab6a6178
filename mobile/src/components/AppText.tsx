import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type Ink, type TextVariant, typeScale } from '../constants/theme';
import { useInks } from '../hooks/usePalette';
import { host } from '../platform/host';

const MAX_TEXT_SCALE = 2;

export interface AppTextProps extends TextProps {
    maxFontSizeMultiplier?: number;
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
    maxFontSizeMultiplier = MAX_TEXT_SCALE,
    style,
    ...props
}: AppTextProps): ReactElement {
    const inks = useInks();
    return (
        <Text
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            {...props}
            style={[
                textStylesUpTo(maxFontSizeMultiplier)[variant],
                inks[ink],
                centred && styles.centred,
                tabular && styles.tabular,
                style
            ]}
        />
    );
}

/** The type scale at the browser's text size, up to a limit. A phone applies its own, and the same limit, by itself. */
const textStylesUpTo = memoize((maxScale: number) => {
    const scale = Math.min(host.textScale, maxScale);
    return StyleSheet.create(
        mapValues(typeScale, ({ fontFamily, fontSize, lineHeight }) => ({
            fontFamily,
            fontSize: fontSize * scale,
            lineHeight: lineHeight * scale
        }))
    );
});

export const textStyles = textStylesUpTo(MAX_TEXT_SCALE);

const styles = StyleSheet.create({
    centred: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] }
});
