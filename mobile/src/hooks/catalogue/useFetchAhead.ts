import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import compact from 'lodash/compact';
import debounce from 'lodash/debounce';
import { type RefObject, useCallback, useMemo } from 'react';

import { fetchOnGuess, type ScreenRead } from '../../services/fetchAhead.service';

const AT_REST_MS = 300;

/** Fetches the screens behind the rows that have come to rest in view. Returns the list's `onScroll`. */
export function useFetchAhead<Row>(
    list: RefObject<FlashListRef<Row> | null>,
    rows: Row[] | undefined,
    screenOf: (row: Row) => ScreenRead | undefined
): () => void {
    const fetchWhenAtRest = useMemo(
        () =>
            debounce(() => {
                // A list that has not been laid out throws when asked what is in view.
                if (!rows || !list.current?.getLayout(0)) return;
                const { startIndex, endIndex } = list.current.computeVisibleIndices();
                void fetchOnGuess(compact(rows.slice(startIndex, endIndex + 1).map(screenOf)));
            }, AT_REST_MS),
        [list, rows, screenOf]
    );
    useFocusEffect(
        useCallback(() => {
            fetchWhenAtRest();
            return fetchWhenAtRest.cancel;
        }, [fetchWhenAtRest])
    );
    return fetchWhenAtRest;
}
