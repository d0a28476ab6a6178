import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Ink, radius, TOUCH_TARGET } from '../constants/theme';
import { useFills } from '../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    label: string;
    ink?: Ink;
    fill?: Ink;
    /** Of the disc. The touch target is never smaller than a thumb. */
    size?: number;
}

export function IconButton({
    icon,
    ink = 'text',
    fill = 'sunken',
    size = 40,
    style,
    ...props
}: IconButtonProps): ReactElement {
    const fills = useFills();
    return (
        <Touchable style={[styles.centre, styles.target, style]} {...props}>
            <View style={[styles.centre, fills[fill], { width: size, height: size }]}>
                <Icon name={icon} ink={ink} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    centre: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET }
});
