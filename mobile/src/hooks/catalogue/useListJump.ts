import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef } from 'react';

import { useBackToTop } from '../useBackToTop';

export interface ListJump<Row> {
    list: RefObject<FlashListRef<Row> | null>;
    jumpTo(index: number): void;
}

/**
 * Moves a list to a row, and back to its top whenever `filterKey` changes.
 * FlashList takes several frames to reach a distant row, so jumps go one at a time and only the latest one waits.
 */
export function useListJump<Row>(filterKey: string): ListJump<Row> {
    const list = useRef<FlashListRef<Row>>(null);
    const wanted = useRef(0);
    const lastJump = useRef(Promise.resolve());
    const jumpTo = useCallback((index: number) => {
        wanted.current = index;
        lastJump.current = lastJump.current.then(async () => {
            // A pixel past the row's top, so that rounding cannot leave the previous heading stuck there.
            if (wanted.current === index) await list.current?.scrollToIndex({ index, animated: false, viewOffset: 1 });
        });
    }, []);
    useBackToTop(list, filterKey);
    return { list, jumpTo };
}
