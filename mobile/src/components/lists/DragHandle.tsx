import type { ListItem } from '@contract/lists.contract';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '../../constants/theme';
import type { DragEvents } from '../../hooks/lists/useDragToReorder';
import { Icon } from '../Icon';

/** Screen readers move an item from its sheet instead. */
export function DragHandle({ item, drag }: { item: ListItem; drag: DragEvents }): ReactElement {
    // The card moves under the finger as the list makes room, so distance is measured on the screen.
    const startY = useRef(0);
    const pan = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(({ absoluteY }) => (startY.current = absoluteY))
        .onStart(() => drag.start(item))
        .onUpdate(({ absoluteY }) => drag.move(absoluteY - startY.current))
        .onEnd((_, isDropped) => drag.end(isDropped));
    return (
        <GestureDetector gesture={pan}>
            <View collapsable={false} testID={`handle ${item.part.partNumber}`} style={styles.handle}>
                <Icon name="reorder-three" size={26} ink="quiet" />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    handle: { width: TOUCH_TARGET, height: 64, alignItems: 'center', justifyContent: 'center', cursor: 'pointer' }
});
