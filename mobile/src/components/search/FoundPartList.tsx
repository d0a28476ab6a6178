import { type FoundPart, MAX_SEARCH_PAGES, SEARCH_PAGE_SIZE } from '@contract/search.contract';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import type { FoundPartsRead } from '../../hooks/search/useFoundParts';
import { useBackToTop } from '../../hooks/useBackToTop';
import { search } from '../../i18n/search';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { ReadView } from '../ReadView';
import { Section } from '../Section';
import { SkeletonCards } from '../Skeleton';
import { Column } from '../Stack';
import { Tag } from '../Tag';
import { FoundPartCard } from './FoundPartCard';
import { QueryReading } from './QueryReading';

const MOST_SHOWN = MAX_SEARCH_PAGES * SEARCH_PAGE_SIZE;
// Beyond the first screenful, so that a late answer moves nothing under a finger.
const PARTS_BEFORE_INSET = 5;
const INSET = { id: 'inset' } as const;

type Row = FoundPart | typeof INSET;

export interface FoundPartListProps {
    read: FoundPartsRead;
    query: string;
    /** Results of a likelier kind, above the parts. */
    leading?: ReactElement | false;
    /** Results of a less likely kind, after the first few parts. */
    inset?: ReactElement | false;
    empty: ReactElement;
    onPress(part: FoundPart): void;
}

export function FoundPartList({ read, query, leading, inset, empty, onPress }: FoundPartListProps): ReactElement {
    const list = useRef<FlashListRef<Row>>(null);
    const { data: parts, firstPage } = read;
    useBackToTop(list, `${parts?.[0]?.id} ${query}`);

    const hasInset = Boolean(inset);
    const rows = useMemo(
        (): Row[] =>
            parts && hasInset
                ? [...parts.slice(0, PARTS_BEFORE_INSET), INSET, ...parts.slice(PARTS_BEFORE_INSET)]
                : (parts ?? []),
        [parts, hasInset]
    );

    function renderRow({ item, index }: { item: Row; index: number }): ReactElement {
        if ('match' in item)
            return <FoundPartCard part={item} query={firstPage?.correctedQuery ?? query} onPress={onPress} />;
        return (
            <Column gap="md" style={styles.inset}>
                {inset}
                {index < rows.length - 1 && <Section title={search.moreParts} />}
            </Column>
        );
    }

    const header = leading ? (
        <Column gap="md" style={styles.leading}>
            {leading}
            <Section title={search.parts} />
            {firstPage?.ignoredWords?.length ? (
                <AppText variant="label" aria-live="polite">
                    {search.ignored(firstPage.ignoredWords)}
                </AppText>
            ) : null}
        </Column>
    ) : null;
    const endOfResults = (
        <AppText variant="small" ink="quiet" centred style={styles.end}>
            {search.endOfResults(MOST_SHOWN)}
        </AppText>
    );
    return (
        <>
            {read.isPartial && (
                <View style={styles.note} aria-live="polite">
                    <Tag icon="phone-portrait-outline" tone="warning" text={search.fromDevice} />
                </View>
            )}
            {/* Words are left out only for parts, so that is not said above results of another kind. */}
            <QueryReading {...firstPage} {...(leading && { ignoredWords: [] })} />
            <ReadView read={read}>
                {({ length }) =>
                    length === 0 ? (
                        <ScrollView
                            testID="found-parts"
                            keyboardShouldPersistTaps="handled"
                            keyboardDismissMode="on-drag"
                        >
                            {(leading || inset) && (
                                <Column gap="md" style={styles.alone}>
                                    {leading}
                                    {inset}
                                </Column>
                            )}
                            {read.isStandIn ? <SkeletonCards /> : empty}
                        </ScrollView>
                    ) : (
                        <CardList
                            ref={list}
                            testID="found-parts"
                            read={read}
                            data={rows}
                            keyExtractor={({ id }) => id}
                            getItemType={(row) => ('match' in row ? 'part' : row.id)}
                            renderItem={renderRow}
                            ListHeaderComponent={header}
                            {...(length >= MOST_SHOWN && { ListFooterComponent: endOfResults })}
                        />
                    )
                }
            </ReadView>
        </>
    );
}

const styles = StyleSheet.create({
    note: { paddingHorizontal: space.md, paddingVertical: space.xs },
    leading: { paddingBottom: space.sm },
    inset: { paddingTop: space.sm },
    alone: { paddingHorizontal: space.md, paddingTop: space.sm },
    end: { padding: space.md }
});
