import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OfflineStrip } from './src/components/OfflineStrip';
import { OverlayHost } from './src/components/OverlayHost';
import { palettes } from './src/constants/theme';
import { PaletteContext } from './src/hooks/usePalette';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { queryClient } from './src/services/queryCache.service';

export function App(): ReactElement | null {
    const palette = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
    if (!useStartup()) return null;
    return (
        <PaletteContext value={palette}>
            <GestureHandlerRootView>
                <SafeAreaProvider>
                    <KeyboardProvider>
                        <QueryClientProvider client={queryClient}>
                            <OfflineStrip />
                            <View style={styles.screens}>
                                <RootNavigator />
                                <OverlayHost />
                            </View>
                        </QueryClientProvider>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </PaletteContext>
    );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
