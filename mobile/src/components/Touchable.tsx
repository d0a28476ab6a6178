import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { haptics } from '../platform/haptics';
import { host } from '../platform/host';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
    /** For screen readers. Needed when the content is not plain words. */
    label?: string;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** Everything that can be tapped is one of these, so all show the press and give the same light haptic. */
export function Touchable({ label, style, onPress, disabled, ...props }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            {...host.pressAtOnce}
            {...props}
            onPress={(event) => {
                haptics.tap();
                onPress?.(event);
            }}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.45 }
});
