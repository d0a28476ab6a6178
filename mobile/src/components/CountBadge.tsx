import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { AppText } from './AppText';

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement | null {
    const styles = useStyles();
    if (count === 0) return null;
    return (
        <View style={[styles.badge, style]}>
            <AppText variant="tag" ink="onGold" tabular maxFontSizeMultiplier={1.3}>
                {count > 99 ? '99+' : count}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    badge: {
        minWidth: 18,
        minHeight: 18,
        paddingHorizontal: space.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: palette.gold
    }
}));
