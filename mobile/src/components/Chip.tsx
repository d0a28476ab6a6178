import clamp from 'lodash/clamp';
import { createContext, type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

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

/** Scrolls the row that holds a chip until all of the chip shows. */
const RevealChip = createContext<((chip: View) => void) | undefined>(undefined);

export function Chip({ text, icon, selected, ...props }: ChipProps): ReactElement {
    const styles = useStyles();
    const ink = selected ? 'onBrand' : 'text';
    const shownIcon = selected ? 'checkmark' : icon;
    const reveal = useContext(RevealChip);
    const body = useRef<View>(null);
    // Its tick changes its size, so it is laid out again whenever it becomes selected.
    const onLayout = (): void => void (selected && body.current && reveal?.(body.current));
    return (
        <Touchable
            meaning={text}
            role={selected === undefined ? 'button' : 'checkbox'}
            aria-checked={selected}
            style={styles.target}
            {...props}
        >
            <View ref={body} onLayout={reveal && onLayout} style={[styles.chip, selected && styles.selected]}>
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
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const offset = useRef(0);
    const { width: windowWidth } = useWindowDimensions();
    function reveal(chip: View): void {
        if (!content.current) return;
        chip.measureLayout(content.current, (left, _top, width) => {
            const x = clamp(offset.current, left + width + space.md - windowWidth, left - space.md);
            if (x !== offset.current) scroller.current?.scrollTo({ x, animated: false });
        });
    }

    if (useIsDesk()) return <View style={[styles.row, styles.wrapped]}>{children}</View>;
    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
        >
            <View ref={content} collapsable={false} style={styles.row}>
                <RevealChip value={reveal}>{children}</RevealChip>
            </View>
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
    row: { flexDirection: 'row', columnGap: space.sm, paddingHorizontal: space.md },
    wrapped: { flexWrap: 'wrap' }
}));
