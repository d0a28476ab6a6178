import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import type { LibraryRow } from '../../hooks/manuals/libraryRows';
import type { Library } from '../../hooks/manuals/useLibrary';
import { manualsCopy } from '../../i18n/manuals';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { CardList } from '../CardList';
import { Section } from '../Section';
import { SkeletonCards } from '../Skeleton';
import { Column } from '../Stack';
import { EmptyLibrary } from './EmptyLibrary';
import { ManualCard } from './ManualCard';
import { ManualShelf } from './ManualShelf';
import { PageHitCard } from './PageHitCard';

export function LibraryRowView({ row, query = '' }: { row: LibraryRow; query?: string }): ReactElement {
    switch (row.kind) {
        case 'heading':
            return <Section title={row.title} />;
        case 'shelf':
            return <ManualShelf title={row.title} manuals={row.manuals} />;
        case 'manual':
            return <ManualCard manual={row.manual} />;
        case 'hit':
            return <PageHitCard hit={row.hit} query={query} />;
        case 'more':
            return <Button title={manualsCopy.showAll} look="plain" onPress={row.show} />;
    }
}

/** Says what a search could not look in. */
function SearchGaps({ search: { scans, hasInsideFailed } }: Pick<Library, 'search'>): ReactElement | null {
    if (scans.length === 0 && !hasInsideFailed) return null;
    const message = hasInsideFailed
        ? manualsCopy.insideFailed
        : manualsCopy.scansNotSearched(scans.map(({ title }) => title));
    return (
        <Column style={styles.gaps}>
            <Callout tone="info" icon="information-circle-outline" message={message} />
        </Column>
    );
}

export function LibraryList({ library }: { library: Library }): ReactElement {
    const { rows, query, filters, search, paging } = library;
    if (!rows) return <SkeletonCards picture={56} />;
    return (
        <CardList
            // New results start from the top.
            key={[query, filters.type, search.isLocal].join()}
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.kind}
            renderItem={({ item }) => <LibraryRowView row={item} query={query} />}
            read={{ more: paging.more, loadMore: paging.loadMore, refresh: search.refresh }}
            ListHeaderComponent={rows.length === 0 && search.hasOnlyScans ? null : <SearchGaps search={search} />}
            ListEmptyComponent={<EmptyLibrary library={library} />}
        />
    );
}

const styles = StyleSheet.create({
    gaps: { paddingBottom: space.sm }
});
