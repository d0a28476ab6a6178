import type { PartSummary } from '@contract/parts.contract';
import { isSearchable } from '@contract/searchQuery';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { prepare } from '../../services/catalogue/catalogueRead';
import { partRead } from '../../services/catalogue/reads';
import { useCopyStore } from '../../stores/catalogueCopy.store';
import { rememberPart, rememberQuery, useSearchHistoryStore } from '../../stores/searchHistory.store';
import { usePartsById } from '../catalogue/useCurrentPart';

export interface SearchHistory {
    queries: string[];
    /** A query is kept once it is submitted or leads somewhere, not at each pause in typing. */
    keepQuery(text: string): void;
    openPart(part: PartSummary, query?: string): void;
    clearQueries(): void;
    clearParts(): void;
}

function keepQuery(text: string): void {
    if (isSearchable(text)) rememberQuery(text.trim());
}

/** Undefined until the copy has been read. A tab that cannot store its copy fetches the parts again after a reload. */
export function useRecentParts(): PartSummary[] | undefined {
    const ids = useSearchHistoryStore(({ partIds }) => partIds);
    const isInMemory = useCopyStore(({ status }) => status?.isDurable === false);
    useEffect(() => {
        if (isInMemory) for (const id of useSearchHistoryStore.getState().partIds) prepare(partRead(id));
    }, [isInMemory]);
    return usePartsById(ids);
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
