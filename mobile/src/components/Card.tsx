import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { Touchable, type TouchableProps } from './Touchable';

export interface CardProps extends TouchableProps {
    /** Without padding, for rows that bring their own. */
    flush?: boolean;
}

/** Tappable when given `onPress`. A tappable card must hold no other button. */
export function Card({ flush, style, ...props }: CardProps): ReactElement {
    const styles = useCardStyles();
    const look = [styles.card, flush ? styles.flush : styles.padded, style];
    if (props.onPress) return <Touchable style={look} {...props} />;
    return (
        <View style={look} testID={props.testID}>
            {props.children}
        </View>
    );
}

export const useCardStyles = themedStyles((palette) => ({
    card: { backgroundColor: palette.card, borderRadius: radius.lg, boxShadow: palette.shadow },
    padded: { padding: space.md },
    flush: { paddingVertical: space.xs }
}));
