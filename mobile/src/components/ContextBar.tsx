import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

// The bar never scrolls away, so it grows less than the content.
const BAR_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

export interface ContextBarProps {
    icon: IconName;
    title: string;
    detail: string;
    label: string;
    onPress(): void;
    /** At the end of the tappable part. */
    trailing?: ReactNode;
    clear?: { label: string; onPress(): void };
    style?: StyleProp<ViewStyle>;
}

/** A slim bar that says what a screen is working with. A tap changes it. */
export function ContextBar({ icon, title, detail, trailing, clear, style, ...press }: ContextBarProps): ReactElement {
    const styles = useStyles();
    return (
        <Row gap="none" style={[styles.bar, style]}>
            <Touchable style={styles.subject} {...press}>
                <Icon name={icon} size={20} ink="brand" />
                <Column gap="none" grow>
                    <AppText variant="label" ink="brand" {...BAR_TEXT}>
                        {title}
                    </AppText>
                    <AppText variant="caption" ink="quiet" {...BAR_TEXT}>
                        {detail}
                    </AppText>
                </Column>
                {trailing ?? <Icon name="chevron-down" size={18} ink="brand" />}
            </Touchable>
            {clear && <IconButton icon="close" ink="brand" fill="transparent" {...clear} />}
        </Row>
    );
}

const useStyles = themedStyles((palette) => ({
    bar: { borderRadius: radius.md, backgroundColor: palette.brandTint },
    subject: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md - space.xs
    }
}));
