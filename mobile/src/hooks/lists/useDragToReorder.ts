import type { ListItem } from '@contract/lists.contract';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { haptics } from '../../platform/haptics';
import { withItem } from '../../services/lists/listEdits';

const SCROLL_EDGE = 24;
const SCROLL_STEP = 12;

/** What a drag handle reports. `distance` is how far the finger is below where it began. */
export interface DragEvents {
    start(item: ListItem): void;
    move(distance: number): void;
    end(isDropped: boolean): void;
}

export interface DragToReorder {
    listRef: RefObject<FlashListRef<ListItem> | null>;
    /** With the dragged item where it would land. */
    items: ListItem[];
    dragged: ListItem | undefined;
    /** Of the lifted copy, from the top of the list's window. */
    top: SharedValue<number>;
    events: DragEvents;
}

/** -1 or 1 once the lifted card is past the middle of the neighbour on that side. */
function stepFor(list: FlashListRef<ListItem>, index: number, count: number, top: number): number {
    const [above, own, below] = [index - 1, index, index + 1].map((each) =>
        each >= 0 && each < count ? list.getLayout(each) : undefined
    );
    if (above && top < above.y + above.height / 2) return -1;
    return own && below && top > own.y + below.height / 2 ? 1 : 0;
}

/** Cards differ in height and most are not mounted, so places are taken from the list's own layout. */
export function useDragToReorder(
    saved: ListItem[],
    save: (item: ListItem, changes: { position: number }) => Promise<void>
): DragToReorder {
    const listRef = useRef<FlashListRef<ListItem>>(null);
    const top = useSharedValue(0);
    const [dragged, setDragged] = useState<ListItem>();
    const gesture = useRef({ from: 0, startTop: 0, distance: 0, dragged, count: 0, save });
    useEffect(() => void Object.assign(gesture.current, { dragged, count: saved.length, save }));

    useEffect(() => {
        const list = listRef.current;
        if (!dragged || !list) return undefined;
        let frame = requestAnimationFrame(function follow() {
            const { startTop, distance, count } = gesture.current;
            const lifted = startTop + distance;
            const scrolled = list.getAbsoluteLastScrollOffset();
            const lowest = list.getWindowSize().height - (list.getLayout(dragged.position)?.height ?? 0);
            if (distance < 0 && lifted < -SCROLL_EDGE) list.scrollToOffset({ offset: scrolled - SCROLL_STEP });
            if (distance > 0 && lifted > lowest + SCROLL_EDGE) list.scrollToOffset({ offset: scrolled + SCROLL_STEP });

            const step = stepFor(list, dragged.position, count, lifted + scrolled - list.getFirstItemOffset());
            if (step === 0) return void (frame = requestAnimationFrame(follow));
            haptics.tick();
            setDragged({ ...dragged, position: dragged.position + step });
        });
        return () => cancelAnimationFrame(frame);
    }, [dragged]);

    const events = useMemo(
        (): DragEvents => ({
            start(item) {
                const list = listRef.current;
                if (!list) return;
                const inContent = list.getFirstItemOffset() + (list.getLayout(item.position)?.y ?? 0);
                const startTop = inContent - list.getAbsoluteLastScrollOffset();
                Object.assign(gesture.current, { from: item.position, startTop, distance: 0 });
                top.set(startTop);
                haptics.tap();
                setDragged(item);
            },
            move(distance) {
                gesture.current.distance = distance;
                top.set(gesture.current.startTop + distance);
            },
            end(isDropped) {
                const { dragged: item, from, save: saveMove } = gesture.current;
                if (!item || !isDropped || item.position === from) return setDragged(undefined);
                void saveMove(item, { position: item.position }).then(() => setDragged(undefined));
            }
        }),
        [top]
    );

    const items = useMemo(() => (dragged ? withItem(saved, dragged) : saved), [saved, dragged]);
    return { listRef, items, dragged, top, events };
}
