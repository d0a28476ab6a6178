import { type RefObject, useEffect, useRef } from 'react';

interface Scrollable {
    scrollToOffset(place: { offset: number; animated: boolean }): void;
}

/** Returns a list to its top when `contentKey` changes. Not at first, since scrolling makes a browser lay the page out. */
export function useBackToTop(list: RefObject<Scrollable | null>, contentKey: string): void {
    const shown = useRef(contentKey);
    useEffect(() => {
        if (shown.current !== contentKey) list.current?.scrollToOffset({ offset: 0, animated: false });
        shown.current = contentKey;
    }, [list, contentKey]);
}
