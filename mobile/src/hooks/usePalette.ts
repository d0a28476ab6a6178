import memoize from 'lodash/memoize';
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { type Palette, palettes } from '../constants/theme';

const systemPalette = (): Palette => palettes[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

// One listener for the app: on the web, `useColorScheme` subscribes again at every render of every text.
const usePaletteStore = create(() => ({ palette: systemPalette() }));
Appearance.addChangeListener(() => usePaletteStore.setState({ palette: systemPalette() }));

export function usePalette(): Palette {
    return usePaletteStore((state) => state.palette);
}

/** A StyleSheet for each theme, made once, and the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    define: (palette: Palette) => Styles
): () => Styles {
    const sheetFor = memoize((palette: Palette) => StyleSheet.create(define(palette)));
    return function useStyles() {
        return sheetFor(usePalette());
    };
}
