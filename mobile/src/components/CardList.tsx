import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';
import { usePalette } from '../hooks/usePalette';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { PagedRead } from '../hooks/useRead';
import { common } from '../i18n/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { ListCell } from './ListCell';
import { ListPreview } from './ListPreview';
import { Column } from './Stack';

const DRAW_DISTANCE = 300;
const FIRST_ROWS = 3;
// FlashList otherwise fills the view two rows at a time, laying it out after each pair.
const DRAW_IN_ONE_PASS = { initialDrawBatchSize: 8 };
const UNFINISHED = { stickyHeaderIndices: undefined, onEndReached: undefined, ListFooterComponent: null };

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

/** A long list of cards, of which only those near the view are mounted. Its top rows show a frame before the rest. */
export function CardList<Item>({ read, ...props }: CardListProps<Item>): ReactElement {
    const { data } = props;
    const refreshControl = usePullToRefresh(read?.refresh);
    const isFirstFrame = useIsFirstFrame(Boolean(data?.length));
    const topRows = isFirstFrame && data && data.length > FIRST_ROWS ? data.slice(0, FIRST_ROWS) : undefined;
    const [opensWithRows] = useState(topRows !== undefined);

    if (topRows && opensWithRows) return <ListPreview {...SPACING} {...props} data={topRows} />;
    return (
        <FlashList
            {...SPACING}
            CellRendererComponent={ListCell}
            drawDistance={DRAW_DISTANCE}
            overrideProps={DRAW_IN_ONE_PASS}
            ListFooterComponent={<MoreRows more={read?.more} loadMore={read?.loadMore} />}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={read?.loadMore}
            onEndReachedThreshold={2}
            {...props}
            {...(topRows && { ...UNFINISHED, data: topRows })}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.lg },
    gap: { height: space.sm },
    footer: { padding: space.md }
});

const SPACING = { ItemSeparatorComponent: Gap, contentContainerStyle: styles.content };
