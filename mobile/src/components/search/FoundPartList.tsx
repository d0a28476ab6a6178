import { type FoundPart, MAX_SEARCH_PAGES, SEARCH_PAGE_SIZE } from '@contract/search.contract';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import type { FoundPartsRead } from '../../hooks/search/useFoundParts';
import { search } from '../../i18n/search';
import { MAX_OFFLINE_RESULTS } from '../../services/search/offlineSearch';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { ReadView } from '../ReadView';
import { Column } from '../Stack';
import { Tag } from '../Tag';
import { FoundPartCard } from './FoundPartCard';

export interface FoundPartListProps {
    read: FoundPartsRead;
    query: string;
    correctedQuery?: string | null;
    empty: ReactElement;
    onPress(part: FoundPart): void;
}

export function FoundPartList({ read, query, correctedQuery, empty, onPress }: FoundPartListProps): ReactElement {
    const list = useRef<FlashListRef<FoundPart>>(null);
    const firstId = read.data?.[0]?.id;
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, firstId]);

    const mostShown = read.isFromDevice ? MAX_OFFLINE_RESULTS : MAX_SEARCH_PAGES * SEARCH_PAGE_SIZE;
    const endOfResults = (
        <AppText variant="small" ink="quiet" centred style={styles.end}>
            {search.endOfResults(mostShown)}
        </AppText>
    );
    return (
        <>
            {(read.isFromDevice || Boolean(correctedQuery)) && (
                <Column gap="xs" style={styles.notes} aria-live="polite">
                    {read.isFromDevice && <Tag icon="cloud-offline-outline" tone="warning" text={search.fromDevice} />}
                    {correctedQuery && <AppText variant="label">{search.corrected(correctedQuery)}</AppText>}
                </Column>
            )}
            <ReadView read={read}>
                {(parts) =>
                    parts.length === 0 ? (
                        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
                            {empty}
                        </ScrollView>
                    ) : (
                        <CardList
                            ref={list}
                            testID="found-parts"
                            read={read}
                            data={parts}
                            keyExtractor={({ id }) => id}
                            renderItem={({ item }) => (
                                <FoundPartCard part={item} query={correctedQuery ?? query} onPress={onPress} />
                            )}
                            {...(parts.length >= mostShown && { ListFooterComponent: endOfResults })}
                        />
                    )
                }
            </ReadView>
        </>
    );
}

const styles = StyleSheet.create({
    notes: { paddingHorizontal: space.md, paddingVertical: space.xs },
    end: { padding: space.md }
});
