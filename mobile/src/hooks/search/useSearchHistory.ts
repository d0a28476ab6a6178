import type { PartSummary } from '@contract/parts.contract';
import { isSearchable } from '@contract/searchQuery';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { rememberPart, rememberQuery, useSearchHistoryStore } from '../../stores/searchHistory.store';

export interface SearchHistory {
    queries: string[];
    partIds: string[];
    /** A query is kept once it is submitted or leads somewhere, not at each pause in typing. */
    keepQuery(text: string): void;
    openPart(part: PartSummary, query?: string): void;
    clearQueries(): void;
    clearParts(): void;
}

function keepQuery(text: string): void {
    if (isSearchable(text)) rememberQuery(text.trim());
}

export function useSearchHistory(): SearchHistory {
    const navigation = useNavigation();
    return {
        ...useSearchHistoryStore(),
        keepQuery,
        openPart(part, query = '') {
            Keyboard.dismiss();
            navigation.navigate('Part', { id: part.id });
            keepQuery(query);
            rememberPart(part);
        },
        clearQueries: () => useSearchHistoryStore.setState({ queries: [] }),
        clearParts: () => useSearchHistoryStore.setState({ partIds: [] })
    };
}
