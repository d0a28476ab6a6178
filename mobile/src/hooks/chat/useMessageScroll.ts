import { useNavigation } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { ChatRow } from './useConversation';

const AT_LATEST_WITHIN = 80;

export interface ScrollPosition {
    isAtLatest: boolean;
    onAtLatestChange(isAtLatest: boolean): void;
}

type ScrollProps = Pick<FlashListProps<ChatRow>, 'onLoad' | 'onScroll' | 'onContentSizeChange'> & {
    ref: RefObject<FlashListRef<ChatRow> | null>;
};

/** Holds a list at its latest message until the reader scrolls up, and starts a long run of unread ones at its first. */
export function useMessageScroll(
    rows: ChatRow[],
    { isAtLatest, onAtLatestChange }: ScrollPosition
): { listProps: ScrollProps; onResize(): void } {
    const navigation = useNavigation();
    const ref = useRef<FlashListRef<ChatRow>>(null);
    const lastOffset = useRef(0);
    const isSeeking = useRef(false);
    const [isLoaded, setIsLoaded] = useState(false);
    const dividerIndex = rows.findIndex(({ type }) => type === 'unread');
    const hasDivider = dividerIndex >= 0;

    function stayAtLatest(): void {
        if (isAtLatest && !isSeeking.current) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
    useEffect(stayAtLatest, [isAtLatest, isLoaded]);

    const showDivider = useEffectEvent(async () => {
        const list = ref.current;
        if (!list || !isAtLatest) return;
        isSeeking.current = true;
        await list.scrollToIndex({ index: dividerIndex });
        isSeeking.current = false;
        const end = list.getFirstItemOffset() + list.getChildContainerDimensions().height - list.getWindowSize().height;
        if (end - list.getAbsoluteLastScrollOffset() < AT_LATEST_WITHIN) stayAtLatest();
        else onAtLatestChange(false);
    });
    useEffect(() => {
        if (!isLoaded || !hasDivider) return;
        // A screen that has just come to the front is measured a frame later.
        const frame = requestAnimationFrame(() => void showDivider());
        return () => cancelAnimationFrame(frame);
    }, [isLoaded, hasDivider]);

    return {
        onResize: stayAtLatest,
        listProps: {
            ref,
            onLoad: () => setIsLoaded(true),
            onContentSizeChange: stayAtLatest,
            // Only scrolling up leaves the latest message. A new one or the keyboard moves the end away too, and must not.
            onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
                // A covered screen moves too, as its rows change, but not by the reader's hand.
                if (!navigation.isFocused()) return;
                const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
                if (below < AT_LATEST_WITHIN) onAtLatestChange(true);
                else if (contentOffset.y < lastOffset.current) onAtLatestChange(false);
                lastOffset.current = contentOffset.y;
            }
        }
    };
}
