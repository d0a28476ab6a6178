import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePalette } from '../hooks/usePalette';

/** The brand gradient, at the top of a screen and under its status bar. */
export function BrandSurface({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
    const { brandFill, brandFillEnd } = usePalette();
    return (
        <LinearGradient colors={[brandFill, brandFillEnd]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
            {useIsFocused() && <StatusBar style="light" />}
            {children}
        </LinearGradient>
    );
}
