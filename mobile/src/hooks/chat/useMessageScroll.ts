import { useNavigation } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import findLast from 'lodash/findLast';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import { host } from '../../platform/host';
import { useDebounced } from '../useDebounced';
import type { ChatRow, OpenConversation } from './useConversation';

const AT_LATEST_WITHIN = 80;
// A row counts as shown when only its time stamp is still below the edge.
const ROW_FOOT = 32;
// For 100 ms after it has loaded, FlashList keeps returning to its starting row, and would undo a scroll of ours.
const LIST_SETTLES_MS = 150;
const PINNED_MS = 300;

export interface ScrollPosition {
    isAtLatest: boolean;
    onAtLatestChange(isAtLatest: boolean): void;
}

type List = FlashListRef<ChatRow>;
type ScrollProps = Pick<
    FlashListProps<ChatRow>,
    'onLoad' | 'onScroll' | 'onContentSizeChange' | 'onCommitLayoutEffect' | 'initialScrollIndex'
> & {
    ref: RefObject<List | null>;
};

/** The last message that ends above this point of the list. */
function lastSeqAbove(list: List, rows: ChatRow[], edge: number): number {
    const row = findLast(rows, (each, index) => {
        const { y = 0, height = 0 } = list.getLayout(index) ?? {};
        return 'seq' in each && list.getFirstItemOffset() + y + height - ROW_FOOT <= edge;
    });
    return (row?.type === 'message' && row.seq) || 0;
}

/** How many times the rows from this one on would fill the list's window. */
function screensBelow(list: List, index: number): number {
    const height = list.getChildContainerDimensions().height - (list.getLayout(index)?.y ?? 0);
    return (height - ROW_FOOT) / list.getWindowSize().height;
}

/**
 * Holds a list at its latest message until the reader scrolls up, starts a long run of unread ones at its first, and
 * reports how far the reader has been shown.
 */
export function useMessageScroll(
    { rows, onShown }: OpenConversation,
    { isAtLatest, onAtLatestChange }: ScrollPosition
): { listProps: ScrollProps; onResize(): void } {
    const navigation = useNavigation();
    const ref = useRef<List>(null);
    const lastOffset = useRef(0);
    const [isLoaded, setIsLoaded] = useState(false);
    const isSettled = useDebounced(isLoaded, LIST_SETTLES_MS);

    const dividerIndex = rows.findIndex(({ type }) => type === 'unread');
    const [initialScrollIndex] = useState(dividerIndex >= 0 ? dividerIndex : undefined);
    const [reachedDivider, setReachedDivider] = useState<string>();
    const divider = rows[dividerIndex]?.key;
    const isSeeking = divider !== undefined && divider !== reachedDivider;

    function stayAtLatest(): void {
        if (isAtLatest && !isSeeking) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
    useEffect(stayAtLatest, [isAtLatest, isSeeking, isLoaded, isSettled]);

    // While older messages are being measured above, the row that was first is put back where it stood.
    const top = useRef<{ firstKey?: string; pin?: { key: string; offset: number; until: number } }>({});
    function keepPlace(): void {
        const { firstKey } = top.current;
        top.current.firstKey = rows[0]?.key;
        if (firstKey && firstKey !== rows[0]?.key) {
            top.current.pin = { key: firstKey, offset: lastOffset.current, until: Date.now() + PINNED_MS };
        }
        const { pin } = top.current;
        if (!pin || isAtLatest || Date.now() > pin.until) return;
        const layout = ref.current?.getLayout(rows.findIndex(({ key }) => key === pin.key));
        if (layout) ref.current?.scrollToOffset({ offset: layout.y + pin.offset, animated: false });
    }

    function reportShown(offset: number): void {
        const list = ref.current;
        if (!list || !isLoaded || isSeeking) return;
        onShown?.(lastSeqAbove(list, rows, isAtLatest ? Infinity : offset + list.getWindowSize().height));
    }
    const reportWithoutScroll = useEffectEvent(() => reportShown(ref.current?.getAbsoluteLastScrollOffset() ?? 0));
    useEffect(() => reportWithoutScroll(), [rows, onShown, isAtLatest, isSeeking, isLoaded]);

    const seekDivider = useEffectEvent(async () => {
        const list = ref.current;
        if (list && isAtLatest) {
            await list.scrollToIndex({ index: dividerIndex });
            if (screensBelow(list, dividerIndex) > 1) onAtLatestChange(false);
        }
        setReachedDivider(divider);
    });
    useEffect(() => {
        if (!isSettled || !isSeeking) return;
        // A screen that has just come to the front is measured a frame later.
        const frame = requestAnimationFrame(() => void seekDivider());
        return () => cancelAnimationFrame(frame);
    }, [isSettled, isSeeking, divider]);

    return {
        onResize: stayAtLatest,
        listProps: {
            ref,
            initialScrollIndex,
            onLoad() {
                setIsLoaded(true);
                // A few short messages are in sight already, and an agent may answer them at once.
                if (ref.current && screensBelow(ref.current, dividerIndex) < 0.5) setReachedDivider(divider);
            },
            onCommitLayoutEffect: host.keepsListPlace ? undefined : keepPlace,
            onContentSizeChange: stayAtLatest,
            // Only scrolling up leaves the latest message. A new one or the keyboard moves the end away too, and must not.
            onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
                // A covered screen moves too, as its rows change, but not by the reader's hand.
                if (!navigation.isFocused()) return;
                const isUpward = contentOffset.y < lastOffset.current;
                lastOffset.current = contentOffset.y;
                if (isSeeking) return;
                const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
                if (below <= ROW_FOOT) onAtLatestChange(true);
                else if (isUpward && below >= AT_LATEST_WITHIN) onAtLatestChange(false);
                reportShown(contentOffset.y);
            }
        }
    };
}
