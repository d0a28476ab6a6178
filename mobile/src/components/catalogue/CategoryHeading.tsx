import type { ReactElement } from 'react';
import { View } from 'react-native';

import { space, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { countOf } from '../../i18n/common';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export interface CategoryHeadingProps {
    category: string;
    count: number;
    isOpen: boolean;
    onToggle(): void;
}

export function CategoryHeading({ category, count, isOpen, onToggle }: CategoryHeadingProps): ReactElement {
    const styles = useStyles();
    const parts = countOf(count, 'part');
    return (
        <View style={styles.backdrop}>
            <Touchable label={`${category}, ${parts}`} aria-expanded={isOpen} style={styles.heading} onPress={onToggle}>
                <AppText variant="subheading" style={styles.name}>
                    {category}
                </AppText>
                <AppText variant="small" ink="quiet" tabular>
                    {parts}
                </AppText>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} ink="quiet" />
            </Touchable>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    backdrop: { backgroundColor: palette.page },
    heading: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md + space.xs
    },
    name: { flex: 1 }
}));
