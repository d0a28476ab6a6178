import type { OutlineEntry } from '@contract/viewerMessages';
import maxBy from 'lodash/maxBy';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import type { ManualReader } from '../../hooks/viewer/useManualReader';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { common } from '../../i18n/common';
import { viewer } from '../../i18n/viewer';
import { AppText } from '../AppText';
import { Chip, ChipRow } from '../Chip';
import { IconButton } from '../IconButton';
import { ListRow, type ListRowProps } from '../ListRow';
import { RecyclingList } from '../RecyclingList';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { StateMessage } from '../StateMessage';
import { Touchable } from '../Touchable';
import { hasTrouble, Trouble } from './ManualPages';

const MAX_INDENTS = 4;

/** Entries that fit above the fold on any phone. The list is scrolled only to reach one further down. */
const ENTRIES_IN_VIEW = 6;

interface ListProps {
    reader: ManualReader;
    onPick(page: number): void;
}

function sectionAt(outline: OutlineEntry[] | undefined, page: number): OutlineEntry | undefined {
    return maxBy(outline?.filter((entry) => entry.page <= page).reverse(), 'page');
}

/** Why there is no list to show. */
function NoOutline({ reader }: { reader: ManualReader }): ReactElement {
    const styles = useStyles();
    const { brand } = usePalette();
    if (reader.outline)
        return <StateMessage icon="list-outline" title={viewer.noContents} hint={viewer.noContentsHint} />;
    if (reader.status === 'waiting' || reader.status === 'unavailable') {
        return (
            <StateMessage
                icon="cloud-offline-outline"
                tone="quiet"
                title={viewer.contentsNeedSignal}
                hint={viewer.contentsNeedSignalHint}
            />
        );
    }
    if (hasTrouble(reader)) return <Trouble reader={reader} />;
    return <ActivityIndicator aria-label={common.loading} color={brand} style={styles.loading} />;
}

function OutlineList({ reader, onPick }: ListProps): ReactElement {
    const styles = useStyles();
    const { outline, page } = reader;
    if (!outline?.length) {
        return (
            <ScrollView>
                <NoOutline reader={reader} />
            </ScrollView>
        );
    }
    const current = sectionAt(outline, page);
    const currentIndex = current ? outline.indexOf(current) : 0;
    return (
        <RecyclingList
            data={outline}
            initialScrollIndex={currentIndex > ENTRIES_IN_VIEW ? currentIndex - 2 : undefined}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
                <Touchable
                    label={`${item.title}, ${viewer.page(item.page)}`}
                    onPress={() => onPick(item.page)}
                    style={[styles.entry, item === current && styles.current]}
                >
                    <AppText
                        variant={item.depth === 0 ? 'strong' : 'body'}
                        ink={item === current ? 'brand' : 'text'}
                        numberOfLines={3}
                        style={[styles.grow, { marginLeft: Math.min(item.depth, MAX_INDENTS) * space.md }]}
                    >
                        {item.title}
                    </AppText>
                    <AppText variant="small" ink={item === current ? 'brand' : 'quiet'} tabular>
                        {item.page}
                    </AppText>
                </Touchable>
            )}
        />
    );
}

function BookmarkRow({ page, onRemove, ...row }: ListRowProps & { page: number; onRemove(): void }): ReactElement {
    const styles = useStyles();
    return (
        <Row gap="none" style={styles.bookmark}>
            <ListRow {...row} trailing={false} style={styles.grow} />
            <IconButton
                icon="trash-outline"
                ink="quiet"
                fill="transparent"
                label={viewer.removeBookmark(page)}
                onPress={onRemove}
            />
        </Row>
    );
}

function BookmarkList({ reader, onPick }: ListProps): ReactElement {
    const { bookmarks, strayBookmarks, outline, toggleBookmark } = reader;
    return (
        <ScrollView>
            {bookmarks.length + strayBookmarks.length === 0 && (
                <StateMessage icon="bookmark-outline" title={viewer.noBookmarks} hint={viewer.noBookmarksHint} />
            )}
            {bookmarks.map((page) => (
                <BookmarkRow
                    key={page}
                    page={page}
                    icon="bookmark"
                    title={viewer.page(page)}
                    detail={sectionAt(outline, page)?.title}
                    onPress={() => onPick(page)}
                    onRemove={() => toggleBookmark(page)}
                />
            ))}
            {strayBookmarks.map(({ formerPage, wasLookedFor, remove }, index) => (
                <BookmarkRow
                    key={index}
                    page={formerPage}
                    icon="help-circle-outline"
                    title={viewer.formerPage(formerPage)}
                    detail={wasLookedFor ? viewer.notInThisEdition : viewer.notLookedFor}
                    onRemove={remove}
                />
            ))}
        </ScrollView>
    );
}

export function ContentsSheet({ onClose, ...list }: ListProps & { onClose(): void }): ReactElement {
    const [showsBookmarks, setShowsBookmarks] = useState(false);
    return (
        <Sheet visible tall title={showsBookmarks ? viewer.bookmarks : viewer.contents} onClose={onClose}>
            <ChipRow>
                <Chip text={viewer.contents} selected={!showsBookmarks} onPress={() => setShowsBookmarks(false)} />
                <Chip text={viewer.bookmarks} selected={showsBookmarks} onPress={() => setShowsBookmarks(true)} />
            </ChipRow>
            {showsBookmarks ? <BookmarkList {...list} /> : <OutlineList {...list} />}
        </Sheet>
    );
}

const useStyles = themedStyles((palette) => ({
    loading: { margin: space.xxl },
    list: { padding: space.sm },
    entry: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: TOUCH_TARGET,
        padding: space.sm,
        borderRadius: radius.md
    },
    current: { backgroundColor: palette.brandTint },
    grow: { flex: 1 },
    bookmark: { paddingRight: space.md - space.xs }
}));
