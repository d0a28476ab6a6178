import clamp from 'lodash/clamp';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, type DimensionValue, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radius, space, TOUCH_TARGET } from '../../constants/theme';
import type { ManualReader } from '../../hooks/viewer/useManualReader';
import { themedStyles } from '../../hooks/usePalette';
import { viewer } from '../../i18n/viewer';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

const THUMB = 22;
const TICK = 8;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider through the manual with its bookmarks on it, and the page number, which opens Go to page. */
export function PageScrubber({ reader }: { reader: ManualReader }): ReactElement {
    const { manual, goTo, bookmarks, showSheet } = reader;
    const { pages } = manual;
    const styles = useStyles();
    const [width, setWidth] = useState(0);
    // While a finger is down the thumb follows it, not the page's slightly older reports.
    const [dragged, setDragged] = useState<number>();
    const page = dragged ?? reader.page;
    const shareOf = (number: number): DimensionValue => `${(100 * (number - 1)) / Math.max(1, pages - 1)}%`;

    function follow({ x }: { x: number }): void {
        const wanted = 1 + Math.round(clamp((x - THUMB / 2) / Math.max(1, width - THUMB), 0, 1) * (pages - 1));
        if (wanted === dragged) return;
        setDragged(wanted);
        goTo(wanted);
    }

    function step({ nativeEvent }: AccessibilityActionEvent): void {
        goTo(clamp(page + (nativeEvent.actionName === 'increment' ? 1 : -1), 1, pages));
    }

    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(follow)
        .onUpdate(follow)
        .onFinalize(() => setDragged(undefined));

    return (
        <Row gap="md">
            <GestureDetector gesture={drag}>
                <View
                    accessible
                    role="slider"
                    aria-label={viewer.scrubber}
                    aria-valuemin={1}
                    aria-valuemax={pages}
                    aria-valuenow={page}
                    aria-valuetext={viewer.pageOf(page, pages)}
                    accessibilityActions={STEP_ACTIONS}
                    onAccessibilityAction={step}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                    style={styles.slider}
                >
                    <View style={styles.track}>
                        <View style={[styles.behind, { width: shareOf(page) }]} />
                        {bookmarks.map((marked) => (
                            <View key={marked} style={[styles.tick, { left: shareOf(marked) }]} />
                        ))}
                        <View style={[styles.thumb, { left: shareOf(page) }, dragged !== undefined && styles.held]} />
                    </View>
                </View>
            </GestureDetector>
            <Touchable
                label={`${viewer.pageOf(page, pages)}. ${viewer.goToPage}`}
                onPress={() => showSheet('jump')}
                style={styles.target}
            >
                <View style={styles.pill}>
                    {/* Padded with figure spaces, so that the slider keeps its length under a finger. */}
                    <AppText variant="label" tabular>
                        {`${String(page).padStart(String(pages).length, '\u2007')} / ${pages}`}
                    </AppText>
                </View>
            </Touchable>
        </Row>
    );
}

const dot = (size: number) =>
    ({ position: 'absolute', width: size, height: size, marginLeft: -size / 2, borderRadius: radius.pill }) as const;

const useStyles = themedStyles((palette) => ({
    slider: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: THUMB / 2 },
    track: { height: 4, justifyContent: 'center', borderRadius: radius.pill, backgroundColor: palette.border },
    behind: { height: 4, borderRadius: radius.pill, backgroundColor: palette.brand },
    tick: { ...dot(TICK), backgroundColor: palette.gold },
    thumb: { ...dot(THUMB), borderWidth: 3, borderColor: palette.page, backgroundColor: palette.brand },
    held: { transform: [{ scale: 1.35 }] },
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    pill: {
        paddingHorizontal: space.md - space.xs,
        paddingVertical: space.sm - 2,
        borderRadius: radius.pill,
        backgroundColor: palette.sunken
    }
}));
