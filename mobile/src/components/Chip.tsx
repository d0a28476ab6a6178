import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../constants/theme';
import { useIsDesk } from '../hooks/useIsDesk';
import { themedStyles } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Omit<TouchableProps, 'children'> {
    text: string;
    icon?: IconName;
    /** Given for a filter, which is then a checkbox to a screen reader; left out for a plain action. */
    selected?: boolean;
}

export function Chip({ text, icon, selected, ...props }: ChipProps): ReactElement {
    const styles = useStyles();
    const ink = selected ? 'onBrand' : 'text';
    const shownIcon = selected ? 'checkmark' : icon;
    return (
        <Touchable
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            style={styles.target}
            {...props}
        >
            <View style={[styles.chip, selected && styles.selected]}>
                {shownIcon && <Icon name={shownIcon} size={16} ink={ink} />}
                <AppText variant="label" ink={ink}>
                    {text}
                </AppText>
            </View>
        </Touchable>
    );
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. A mouse cannot, so on a desk they wrap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
    const styles = useStyles();
    if (useIsDesk()) return <View style={[styles.row, styles.wrapped]}>{children}</View>;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.row}
        >
            {children}
        </ScrollView>
    );
}

const useStyles = themedStyles((palette) => ({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: space.xs },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.md - 2,
        paddingVertical: space.sm - 1,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.card
    },
    selected: { backgroundColor: palette.brandFill, borderColor: palette.brandFill },
    scroller: { flexGrow: 0, flexShrink: 0 },
    row: { columnGap: space.sm, paddingHorizontal: space.md },
    wrapped: { flexDirection: 'row', flexWrap: 'wrap' }
}));
