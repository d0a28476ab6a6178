import type { PartSummary } from '@contract/parts.contract';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useSearchHistory } from '../../hooks/search/useSearchHistory';
import { common } from '../../i18n/common';
import { search } from '../../i18n/search';
import { Button } from '../Button';
import { PartCard } from '../catalogue/PartCard';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { Row } from '../Stack';
import { StateMessage } from '../StateMessage';

const MAX_CHIP_LENGTH = 28;

export interface SearchStartProps {
    onQuery(query: string): void;
    onPart(part: PartSummary): void;
}

/** Before anything is typed: recent searches and parts, or what can be searched for. */
export function SearchStart({ onQuery, onPart }: SearchStartProps): ReactElement {
    const { queries, parts, clearQueries, clearParts } = useSearchHistory();
    const clearButton = (label: string, onPress: () => void): ReactElement => (
        <Button look="plain" title={common.clear} label={label} onPress={onPress} />
    );
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
        >
            {queries.length + parts.length === 0 && (
                <StateMessage icon="search-outline" title={search.introTitle} hint={search.introHint} />
            )}
            {queries.length > 0 && (
                <Section title={search.recentSearches} action={clearButton(search.clearSearches, clearQueries)}>
                    <Row wrap style={styles.queries}>
                        {queries.map((query) => (
                            <Chip
                                key={query}
                                icon="time-outline"
                                text={truncate(query, { length: MAX_CHIP_LENGTH, omission: '…' })}
                                onPress={() => onQuery(query)}
                            />
                        ))}
                    </Row>
                </Section>
            )}
            {parts.length > 0 && (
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
    queries: { rowGap: 0 }
});
