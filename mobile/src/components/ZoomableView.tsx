import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

export interface ZoomableViewProps {
    /** A sideways drag while not zoomed in: the distance since it began, and the view's width. */
    onSwipe?(distance: number, width: number): void;
    onSwipeStart?(): void;
    testID?: string;
    children: ReactNode;
}

/** Fills its parent. Pinch or double-tap to zoom, up to 4×, and drag to look around. */
export function ZoomableView({ onSwipe, onSwipeStart, testID, children }: ZoomableViewProps): ReactElement {
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    const scale = useSharedValue(1);
    const x = useSharedValue(0);
    const y = useSharedValue(0);

    const withinEdges = (offset: number, side: number, atScale: number): number => {
        'worklet';
        const slack = (side * (atScale - 1)) / 2;
        return clamp(offset, -slack, slack);
    };

    // The point under the fingers stays where it is.
    const zoomAbout = (pointX: number, pointY: number, wanted: number, animated: boolean): void => {
        'worklet';
        const next = clamp(wanted, 1, MAX_SCALE);
        const growth = next / scale.value;
        const nextX = withinEdges((pointX - width / 2) * (1 - growth) + x.value * growth, width, next);
        const nextY = withinEdges((pointY - height / 2) * (1 - growth) + y.value * growth, height, next);
        scale.value = animated ? withTiming(next) : next;
        x.value = animated ? withTiming(nextX) : nextX;
        y.value = animated ? withTiming(nextY) : nextY;
    };

    const pinch = Gesture.Pinch().onChange((event) =>
        zoomAbout(event.focalX, event.focalY, scale.value * event.scaleChange, false)
    );
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(20)
        .onEnd((event) => zoomAbout(event.x, event.y, scale.value > 1 ? 1 : DOUBLE_TAP_SCALE, true));
    const drag = Gesture.Pan()
        .onStart(() => {
            if (onSwipeStart) scheduleOnRN(onSwipeStart);
        })
        .onChange((event) => {
            x.value = withinEdges(x.value + event.changeX, width, scale.value);
            y.value = withinEdges(y.value + event.changeY, height, scale.value);
            if (onSwipe && scale.value === 1 && event.numberOfPointers === 1)
                scheduleOnRN(onSwipe, event.translationX, width);
        });

    const zoomed = useAnimatedStyle(() => ({
        transform: [{ translateX: x.value }, { translateY: y.value }, { scale: scale.value }]
    }));

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
            <View collapsable={false} style={styles.window} onLayout={(event) => setSize(event.nativeEvent.layout)}>
                <Animated.View testID={testID} style={[styles.content, zoomed]}>
                    {children}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1, overflow: 'hidden' },
    content: { flex: 1, pointerEvents: 'none' }
});
