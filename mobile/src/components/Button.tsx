import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type Ink, radius, space, TOUCH_TARGET } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
    primary: { fill: 'brandFill', ink: 'onBrand' },
    secondary: { fill: 'brandTint', ink: 'brand' },
    danger: { fill: 'dangerTint', ink: 'danger' },
    plain: { fill: 'transparent', ink: 'brand' }
} satisfies Record<string, { fill: Ink; ink: Ink }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
    title: string;
    look?: keyof typeof LOOKS;
    icon?: IconName;
    busy?: boolean;
}

export function Button({ title, look = 'primary', icon, busy, disabled, style, ...props }: ButtonProps): ReactElement {
    const palette = usePalette();
    const { fill, ink } = LOOKS[look];
    return (
        <Touchable
            meaning={title}
            aria-busy={busy}
            disabled={disabled || busy}
            style={[styles.button, { backgroundColor: palette[fill] }, style]}
            {...props}
        >
            {busy ? (
                <ActivityIndicator color={palette[ink]} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={20} ink={ink} />
            )}
            <AppText variant="strong" ink={ink} centred style={styles.title}>
                {title}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET + space.xs,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.md
    },
    title: { flexShrink: 1, minWidth: 0 }
});
