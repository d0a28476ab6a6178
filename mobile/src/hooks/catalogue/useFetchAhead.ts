import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import compact from 'lodash/compact';
import debounce from 'lodash/debounce';
import { type RefObject, useCallback, useMemo } from 'react';

import { fetchOnGuess, type ScreenRead } from '../../services/fetchAhead.service';

const AT_REST_MS = 300;

/** Fetches the screens behind the rows that have come to rest in view. Returns props for the list. */
export function useFetchAhead<Row>(
    list: RefObject<FlashListRef<Row> | null>,
    rows: Row[] | undefined,
    screenOf: (row: Row) => ScreenRead | undefined
): { onScroll(): void; onCommitLayoutEffect(): void } {
    const navigation = useNavigation();
    const fetchWhenAtRest = useMemo(
        () =>
            debounce(() => {
                // A list that has not been laid out throws when asked what is in view.
                if (!rows || !navigation.isFocused() || !list.current?.getLayout(0)) return;
                const { startIndex, endIndex } = list.current.computeVisibleIndices();
                void fetchOnGuess(compact(rows.slice(startIndex, endIndex + 1).map(screenOf)));
            }, AT_REST_MS),
        [navigation, list, rows, screenOf]
    );
    useFocusEffect(
        useCallback(() => {
            fetchWhenAtRest();
            return fetchWhenAtRest.cancel;
        }, [fetchWhenAtRest])
    );
    return { onScroll: fetchWhenAtRest, onCommitLayoutEffect: fetchWhenAtRest };
}
