import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import omit from 'lodash/omit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, palettes } from '../constants/theme';

export const PaletteContext = createContext(palettes.light);

export function usePalette(): Palette {
    return useContext(PaletteContext);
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

// Styles made ahead cost much less to draw than literals, and these two are on nearly every element.
export const useInks = themedStyles((palette) => mapValues(omit(palette, 'shadow'), (color) => ({ color })));
export const useFills = themedStyles((palette) =>
    mapValues(omit(palette, 'shadow'), (backgroundColor) => ({ backgroundColor }))
);
