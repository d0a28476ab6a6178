import { type ReactElement, type ReactNode, useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { haptics } from '../platform/haptics';
import { host } from '../platform/host';
import { isStraySecondTap } from '../utils/secondTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
    /** For screen readers. Needed when the content is not plain words. */
    label?: string;
    /** What a press does, in words that change when that does. By default, the label. */
    meaning?: string;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** Everything that can be tapped is one of these, so all show the press, give a light haptic and ignore a stray second tap. */
export function Touchable({
    label,
    meaning = label,
    style,
    onPress,
    disabled,
    ...props
}: TouchableProps): ReactElement {
    const id = useId();
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            {...host.pressAtOnce}
            {...props}
            onPress={(event) => {
                if (isStraySecondTap(event, id, meaning)) return;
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
