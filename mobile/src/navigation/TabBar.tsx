import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { CONTENT_WIDTH, space } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { common } from '../i18n/common';
import { writes } from '../i18n/writes';
import { tabs } from './features';

interface TabButtonProps {
    tab: (typeof tabs)[number];
    isActive: boolean;
    onPress(): void;
}

const noBadge = (): number => 0;
const never = (): boolean => false;

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactElement {
    const styles = useStyles();
    const { useBadge = noBadge, useNeedsAttention = never } = tab.screen;
    const count = useBadge();
    const needsAttention = useNeedsAttention();
    const title = common.tabs[tab.name];
    const ink = isActive ? 'brand' : 'quiet';
    return (
        <Touchable
            role="tab"
            label={compact([title, count && common.unread(count), needsAttention && writes.needsAttention]).join(', ')}
            aria-selected={isActive}
            style={styles.tab}
            onPress={onPress}
        >
            <View style={[styles.icon, isActive && styles.activeIcon]}>
                <Icon name={tab.icon} ink={ink} />
                <CountBadge count={count} style={styles.badge} />
                {needsAttention && (
                    <View style={styles.attention}>
                        <Icon name="alert-circle" size={20} ink="danger" />
                    </View>
                )}
            </View>
            <AppText variant="tag" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {title}
            </AppText>
        </Touchable>
    );
}

/** Our own, because the stock bar has a fixed height that clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View role="tablist" style={styles.tabs}>
                {tabs.map((tab, index) => (
                    <TabButton
                        key={tab.name}
                        tab={tab}
                        isActive={index === state.index}
                        onPress={() => navigation.navigate(tab.name)}
                    />
                ))}
            </View>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    bar: { alignItems: 'center', borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH },
    tab: { flexGrow: 1, flexBasis: 'auto', minWidth: 72, alignItems: 'center', gap: 2, paddingVertical: space.sm - 2 },
    icon: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
    activeIcon: { backgroundColor: palette.brandTint },
    attention: { position: 'absolute', top: -4, left: 2 },
    badge: { position: 'absolute', top: -2, left: 32 }
}));
