import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText';
import { CardList, type CardListProps } from '../CardList';

const keyOf = ({ key }: { key: string }): string => key;
const kindOf = ({ kind }: { kind: string }): string => kind;

/** Rows of several kinds under sticky headings. A stuck heading spans the list, so each row brings its own margins. */
export function SectionedList<Row extends { key: string; kind: string }>(props: CardListProps<Row>): ReactElement {
    const styles = useStyles();
    return (
        <CardList
            keyExtractor={keyOf}
            getItemType={kindOf}
            ItemSeparatorComponent={null}
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

export interface ListHeadingProps {
    title: string;
    /** As FlashList gives it to `renderItem`. */
    target: string;
    style?: StyleProp<ViewStyle>;
}

// The stuck heading is a copy, which a screen reader need not hear twice.
const STUCK = { 'aria-hidden': true, testID: 'stuck-heading' };

export function ListHeading({ title, target, style }: ListHeadingProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.heading, style]} {...(target === 'StickyHeader' && STUCK)}>
            <AppText variant="subheading" role="heading" aria-level={2}>
                {title}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    content: { paddingBottom: space.lg },
    heading: { paddingHorizontal: space.md + space.xs, paddingVertical: space.sm - 2, backgroundColor: palette.page }
}));
