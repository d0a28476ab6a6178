import { type ReactElement, type Ref, useDeferredValue } from 'react';
import { ActivityIndicator, FlatList, type FlatListProps, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { PagedRead } from '../hooks/useRead';
import { common } from '../i18n/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { RecyclingList, type RecyclingListProps } from './RecyclingList';
import { Column } from './Stack';

const DRAW_DISTANCE = 300;
// FlashList otherwise fills the view two rows at a time, laying it out after each pair.
const DRAW_IN_ONE_PASS = { initialDrawBatchSize: 8 };
const FIRST_SCREENFUL = 7;
const SCREENFULS_MOUNTED = 5;

type Paging = Pick<PagedRead<unknown>, 'more' | 'loadMore'>;
type ListRead = { refresh(): Promise<unknown> } & Partial<Paging>;

export interface CardListProps<Item> extends RecyclingListProps<Item> {
    /** Gives pull to refresh and, when paged, more rows at the end. */
    read?: ListRead;
    ListHeaderComponent?: ReactElement | null;
}

function Gap(): ReactElement {
    return <View style={styles.gap} />;
}

function MoreRows({ more, loadMore }: Partial<Paging>): ReactElement | null {
    const { brand } = usePalette();
    if (more === 'available')
        return <ActivityIndicator color={brand} aria-label={common.loading} style={styles.footer} />;
    if (more !== 'unavailable') return null;
    return (
        <Column style={styles.footer}>
            <AppText variant="small" ink="quiet" centred>
                {common.restNotOnDevice}
            </AppText>
            <Button title={common.retry} look="plain" onPress={loadMore} />
        </Column>
    );
}

type CardListLook = Omit<ScrollViewProps, 'style'> & {
    ItemSeparatorComponent: typeof Gap;
    ListFooterComponent: ReactElement;
    onEndReached: Paging['loadMore'] | undefined;
    onEndReachedThreshold: number;
};

function useCardListLook(read: ListRead | undefined): CardListLook {
    return {
        ItemSeparatorComponent: Gap,
        contentContainerStyle: styles.content,
        ListFooterComponent: <MoreRows more={read?.more} loadMore={read?.loadMore} />,
        keyboardShouldPersistTaps: 'handled',
        keyboardDismissMode: 'on-drag',
        refreshControl: usePullToRefresh(read?.refresh),
        onEndReached: read?.loadMore,
        onEndReachedThreshold: 2
    };
}

/** A long list of cards, of which only those near the view are mounted. */
export function CardList<Item>({ read, ...props }: CardListProps<Item>): ReactElement {
    // Rows out of sight are drawn in the background, after those in view.
    const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
    return (
        <RecyclingList
            {...useCardListLook(read)}
            drawDistance={drawDistance}
            overrideProps={DRAW_IN_ONE_PASS}
            maintainVisibleContentPosition={{ disabled: true }}
            {...props}
        />
    );
}

/**
 * The same for cards of plain text, which are too cheap to need recycling. Its first screenful is drawn along with the
 * screen, where FlashList lays the page out three times before it shows a row.
 */
export function TextCardList<Item>({
    read,
    ...props
}: FlatListProps<Item> & { read?: ListRead; ref?: Ref<FlatList<Item>> }): ReactElement {
    return (
        <FlatList
            {...useCardListLook(read)}
            initialNumToRender={FIRST_SCREENFUL}
            windowSize={SCREENFULS_MOUNTED}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
    gap: { height: space.sm },
    footer: { padding: space.md }
});
