import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useDeferredValue } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { PagedRead } from '../hooks/useRead';
import { common } from '../i18n/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { ListCell } from './ListCell';
import { Column } from './Stack';

const DRAW_DISTANCE = 300;
// FlashList otherwise fills the view two rows at a time, laying it out after each pair.
const DRAW_IN_ONE_PASS = { initialDrawBatchSize: 8 };

type Paging = Pick<PagedRead<unknown>, 'more' | 'loadMore'>;

export interface CardListProps<Item> extends FlashListProps<Item> {
    /** Gives pull to refresh and, when paged, more rows at the end. */
    read?: { refresh(): Promise<unknown> } & Partial<Paging>;
    ListHeaderComponent?: ReactElement | null;
    ref?: Ref<FlashListRef<Item>>;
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

/** A long list of cards, of which only those near the view are mounted. */
export function CardList<Item>({ read, ...props }: CardListProps<Item>): ReactElement {
    const refreshControl = usePullToRefresh(read?.refresh);
    // Rows out of sight are drawn in the background, after those in view.
    const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
    return (
        <FlashList
            ItemSeparatorComponent={Gap}
            contentContainerStyle={styles.content}
            CellRendererComponent={ListCell}
            drawDistance={drawDistance}
            overrideProps={DRAW_IN_ONE_PASS}
            ListFooterComponent={<MoreRows more={read?.more} loadMore={read?.loadMore} />}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={read?.loadMore}
            onEndReachedThreshold={2}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
    gap: { height: space.sm },
    footer: { padding: space.md }
});
