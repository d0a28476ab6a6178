import type { SpinSet } from '@contract/spins.contract';
import { Image } from 'expo-image';
import uniq from 'lodash/uniq';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useSpinFrames } from '../../hooks/useSpinFrames';
import { common } from '../../i18n/common';
import { spins } from '../../i18n/spins';
import { frameAfterDrag, wrapFrame } from '../../utils/spinFrame';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';
import { ZoomableView } from '../ZoomableView';

// The last few frames stay beneath the newest, so that nothing flashes while it decodes. All of them would fill memory.
const FRAMES_KEPT = 6;
const BUTTON_STEPS_PER_TURN = 12;

export function SpinViewer({ spinSet }: { spinSet: SpinSet }): ReactElement {
    const styles = useStyles();
    const { frameCount } = spinSet;
    const { urls, progress, isIncomplete, attempt, retry } = useSpinFrames(spinSet);
    const [recent, setRecent] = useState([0]);
    const [frame = 0] = recent;
    const frameAtStart = useRef(0);
    const degrees = Math.round((frame * 360) / frameCount);
    const buttonStep = Math.round(frameCount / BUTTON_STEPS_PER_TURN);

    const show = (next: number): void =>
        setRecent((shown) => (shown[0] === next ? shown : uniq([next, ...shown]).slice(0, FRAMES_KEPT)));
    const turnBy = (step: number) => (): void => show(wrapFrame(frame + step, frameCount));

    return (
        <>
            <View style={styles.stage}>
                <ZoomableView
                    testID="spin"
                    onSwipeStart={() => (frameAtStart.current = frame)}
                    onSwipe={(distance, width) =>
                        show(frameAfterDrag(frameAtStart.current, distance, width, frameCount))
                    }
                >
                    {recent.map((each, age) => (
                        <Image
                            key={`${each} ${attempt}`}
                            source={urls[each]}
                            accessibilityLabel={age === 0 ? spins.picture(degrees) : ''}
                            contentFit="contain"
                            cachePolicy="memory-disk"
                            allowDownscaling={false}
                            style={[StyleSheet.absoluteFill, { zIndex: FRAMES_KEPT - age }]}
                        />
                    ))}
                </ZoomableView>
            </View>
            <Column gap="xs" style={styles.controls}>
                <View style={styles.status}>
                    {progress < 1 && !isIncomplete && <ProgressBar progress={progress} label={spins.loading} />}
                    <Callout tone="warning" message={isIncomplete ? spins.incomplete : undefined}>
                        <Button title={common.retry} look="secondary" onPress={retry} />
                    </Callout>
                </View>
                <Row gap="md">
                    <IconButton icon="chevron-back" label={spins.turnLeft} onPress={turnBy(-buttonStep)} />
                    <AppText variant="heading" tabular centred aria-live="polite" style={styles.angle}>
                        {spins.angle(degrees)}
                    </AppText>
                    <IconButton icon="chevron-forward" label={spins.turnRight} onPress={turnBy(buttonStep)} />
                </Row>
                <AppText variant="small" ink="quiet" centred>
                    {spins.hint}
                </AppText>
            </Column>
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    stage: { flex: 1, backgroundColor: palette.paper },
    status: { alignSelf: 'stretch', minHeight: space.sm },
    controls: { alignItems: 'center', padding: space.md, paddingTop: space.sm },
    angle: { minWidth: 64 }
}));
