import type { PartSummary } from '@contract/parts.contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space, TOUCH_TARGET } from '../../constants/theme';
import { useRecentParts, useSearchHistory } from '../../hooks/search/useSearchHistory';
import { common } from '../../i18n/common';
import { search } from '../../i18n/search';
import { Button } from '../Button';
import { Card } from '../Card';
import { PartCard } from '../catalogue/PartCard';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { StateMessage } from '../StateMessage';

export interface SearchStartProps {
    onQuery(query: string): void;
    onPart(part: PartSummary): void;
}

/** Before anything is typed: recent searches and parts, or what can be searched for. */
export function SearchStart({ onQuery, onPart }: SearchStartProps): ReactElement {
    const { queries, clearQueries, clearParts } = useSearchHistory();
    const parts = useRecentParts();
    const clearButton = (label: string, onPress: () => void): ReactElement => (
        <Button look="plain" title={common.clear} label={label} onPress={onPress} />
    );
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
        >
            {queries.length === 0 && parts?.length === 0 && (
                <StateMessage icon="search-outline" title={search.introTitle} hint={search.introHint} />
            )}
            {queries.length > 0 && (
                <Section title={search.recentSearches} action={clearButton(search.clearSearches, clearQueries)}>
                    <Card flush>
                        {queries.map((query) => (
                            <ListRow
                                key={query}
                                title={query}
                                leading={<Icon name="time-outline" size={20} ink="quiet" />}
                                style={styles.query}
                                onPress={() => onQuery(query)}
                            />
                        ))}
                    </Card>
                </Section>
            )}
            {parts && parts.length > 0 && (
                <Section title={search.recentParts} action={clearButton(search.clearParts, clearParts)}>
                    {parts.map((part) => (
                        <PartCard key={part.id} part={part} onPress={() => onPart(part)} />
                    ))}
                </Section>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingBottom: space.xl, gap: space.sm },
    query: { minHeight: TOUCH_TARGET }
});
