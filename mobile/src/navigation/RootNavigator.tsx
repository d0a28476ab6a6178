import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { ScreenGuard } from '../components/ScreenGuard';
import { palettes } from '../constants/theme';
import { useBrand } from '../hooks/useBrand';
import { usePalette } from '../hooks/usePalette';
import { common } from '../i18n/common';
import { host } from '../platform/host';
import { features, stackScreens, tabs } from './features';
import { linking } from './linking';
import type { RootParams, TabParams } from './params';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootParams>();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs(): ReactElement {
    return (
        <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            {tabs.map(({ name, screen }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    component={screen.component}
                    layout={({ children }) => (
                        <ScreenGuard tab rules={{ ...screen, title: common.tabs[name] }}>
                            {children}
                        </ScreenGuard>
                    )}
                />
            ))}
        </Tab.Navigator>
    );
}

function BackgroundWork({ useWork }: { useWork(): void }): null {
    useWork();
    return null;
}

export function RootNavigator(): ReactElement {
    const palette = usePalette();
    const { name: appName = common.appName, logoUrl } = useBrand();
    useEffect(() => {
        if (logoUrl) host.showTabIcon(logoUrl);
    }, [logoUrl]);
    const [isReady, setIsReady] = useState(false);
    const theme = useMemo(() => {
        const { brand: primary, page: background, card, text, border, gold: notification } = palette;
        return {
            ...DefaultTheme,
            dark: palette === palettes.dark,
            colors: { primary, background, card, text, border, notification }
        };
    }, [palette]);

    return (
        <NavigationContainer
            theme={theme}
            linking={linking}
            documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · ${appName}` }}
            onReady={() => setIsReady(true)}
        >
            <StatusBar style="auto" />
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={Tabs} />
                {stackScreens.map(([name, screen]) => (
                    <Stack.Screen
                        key={name}
                        name={name}
                        component={screen.component}
                        options={{ title: screen.title, ...screen.options }}
                        layout={({ children }) => <ScreenGuard rules={screen}>{children}</ScreenGuard>}
                    />
                ))}
            </Stack.Navigator>
            {isReady &&
                features.map(
                    ({ useBackgroundWork }, index) =>
                        useBackgroundWork && <BackgroundWork key={index} useWork={useBackgroundWork} />
                )}
        </NavigationContainer>
    );
}
