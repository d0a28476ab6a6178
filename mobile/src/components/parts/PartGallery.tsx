import type { PartDetail } from '@contract/catalogue.contract';
import { Image } from 'expo-image';
import clamp from 'lodash/clamp';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { absoluteUrl } from '../../config/server';
import { radius, space } from '../../constants/theme';
import { usePictureUrl } from '../../hooks/catalogue/usePictureUrl';
import { useIsOnline } from '../../hooks/useIsOnline';
import { themedStyles } from '../../hooks/usePalette';
import { parts } from '../../i18n/parts';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { EnlargedPicture } from './EnlargedPicture';

const HEIGHT = 200;
const SWIPE_THRESHOLD = 12;
const RESTING_SPEED = 80;

export function PartGallery({ part }: { part: PartDetail }): ReactElement | null {
    const styles = useStyles();
    const carousel = useRef<CarouselRef>(null);
    const nearest = useRef(0);
    const [position, setPosition] = useState(0);
    const [isEnlarged, setIsEnlarged] = useState(false);
    const isOnline = useIsOnline();
    const thumbnail = usePictureUrl(part.thumbnailUrl);
    if (!part.thumbnailUrl) return null;

    // The row's thumbnail is already on the device. It stands in until the large picture comes, and when none can.
    const urls = part.imageUrls.length > 0 ? part.imageUrls : [part.thumbnailUrl];
    const labelAt = (index: number): string => parts.picture(part.name, index + 1, urls.length);
    const pictureAt = (index: number): ReactElement => (
        <Image
            key={String(isOnline)}
            source={part.imageUrls[index] ? absoluteUrl(part.imageUrls[index]) : undefined}
            placeholder={index === 0 && thumbnail ? absoluteUrl(thumbnail) : undefined}
            placeholderContentFit="contain"
            contentFit="contain"
            cachePolicy="memory-disk"
            draggable={false}
            alt={labelAt(index)}
            accessibilityLabel={labelAt(index)}
            style={StyleSheet.absoluteFill}
        />
    );
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(SWIPE_THRESHOLD)
        .onStart(() => setIsEnlarged(true));
    // Paging goes by the finger's speed, and would take back a long drag that ended at rest.
    const settleOnNearest = (): void => carousel.current?.scrollTo({ index: nearest.current, animated: true });
    const hasSeveral = urls.length > 1;
    const onPaper = { ink: 'onPaper', fill: 'transparent' } as const;

    return (
        <View style={styles.frame}>
            <GestureDetector gesture={tap} touchAction="pan-y">
                <View collapsable={false} style={styles.pictures}>
                    {hasSeveral ? (
                        <Carousel
                            ref={carousel}
                            data={urls}
                            loop={false}
                            snapMode="page"
                            renderWindowSize={3}
                            style={styles.pictures}
                            onConfigurePanGesture={(pan) => {
                                // An upward drag must still scroll the page.
                                pan.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).config.touchAction = 'pan-y';
                                pan.onEnd(({ velocityX }) => {
                                    'worklet';
                                    if (Math.abs(velocityX) < RESTING_SPEED) scheduleOnRN(settleOnNearest);
                                });
                            }}
                            onProgressChange={(progress) => {
                                nearest.current = clamp(Math.round(progress), 0, urls.length - 1);
                                setPosition(nearest.current);
                            }}
                            renderItem={({ index }) => pictureAt(index)}
                        />
                    ) : (
                        pictureAt(0)
                    )}
                </View>
            </GestureDetector>
            <IconButton
                icon="expand-outline"
                label={parts.enlarge}
                style={styles.enlarge}
                onPress={() => setIsEnlarged(true)}
                {...onPaper}
            />
            {position > 0 && (
                <IconButton
                    icon="chevron-back"
                    label={parts.previousPicture}
                    style={[styles.arrow, styles.previous]}
                    onPress={() => carousel.current?.prev()}
                    {...onPaper}
                />
            )}
            {position < urls.length - 1 && (
                <IconButton
                    icon="chevron-forward"
                    label={parts.nextPicture}
                    style={[styles.arrow, styles.next]}
                    onPress={() => carousel.current?.next()}
                    {...onPaper}
                />
            )}
            {hasSeveral && (
                <Row gap="xs" aria-hidden style={styles.dots}>
                    {urls.map((url, index) => (
                        <View key={`${index} ${url}`} style={[styles.dot, index === position && styles.currentDot]} />
                    ))}
                </Row>
            )}
            {isEnlarged && (
                <EnlargedPicture label={labelAt(position)} onClose={() => setIsEnlarged(false)}>
                    {pictureAt(position)}
                </EnlargedPicture>
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    frame: {
        overflow: 'hidden',
        paddingVertical: space.sm,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.paper
    },
    pictures: { width: '100%', height: HEIGHT },
    enlarge: { position: 'absolute', top: 0, right: 0 },
    arrow: { position: 'absolute', top: HEIGHT / 2 - space.md },
    previous: { left: 0 },
    next: { right: 0 },
    dots: { position: 'absolute', bottom: space.sm, alignSelf: 'center', pointerEvents: 'none' },
    dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: palette.outline },
    currentDot: { width: 18, backgroundColor: palette.brandFill }
}));
