import clamp from 'lodash/clamp';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { font, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { catalogue } from '../../i18n/catalogue';
import { haptics } from '../../platform/haptics';
import { AppText } from '../AppText';

export const RAIL_WIDTH = 36;
const LETTER_HEIGHT = 22;
const SMALLEST_LETTER_HEIGHT = 12;
const BUBBLE = 64;

export interface LetterRailProps {
    letters: string[];
    onPick(letter: string): void;
}

/** An index down the list's edge, to tap or drag. To a screen reader it is one adjustable control. */
export function LetterRail({ letters, onPick }: LetterRailProps): ReactElement {
    const styles = useStyles();
    const [room, setRoom] = useState(0);
    const [position, setPosition] = useState(0);
    const [isHeld, setIsHeld] = useState(false);
    const underFinger = useRef<number>(undefined);
    const step = Math.min(LETTER_HEIGHT, room / letters.length);
    // On a short screen some letters go unprinted, but a drag still reaches each.
    const printEvery = Math.ceil(SMALLEST_LETTER_HEIGHT / step);

    function pick(wanted: number): void {
        const index = clamp(wanted, 0, letters.length - 1);
        const letter = letters[index];
        if (letter === undefined || index === underFinger.current) return;
        underFinger.current = index;
        setPosition(index);
        haptics.tick();
        onPick(letter);
    }

    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(({ y }) => {
            setIsHeld(true);
            pick(Math.floor(y / step));
        })
        .onUpdate(({ y }) => pick(Math.floor(y / step)))
        .onFinalize(() => {
            underFinger.current = undefined;
            setIsHeld(false);
        });

    return (
        <View style={styles.edge} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
            <GestureDetector gesture={drag}>
                <View
                    accessible
                    collapsable={false}
                    role="slider"
                    aria-label={catalogue.jumpToLetter}
                    aria-valuemin={0}
                    aria-valuemax={letters.length - 1}
                    aria-valuenow={position}
                    aria-valuetext={letters[position]}
                    accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                    onAccessibilityAction={({ nativeEvent }) =>
                        pick(position + (nativeEvent.actionName === 'increment' ? 1 : -1))
                    }
                    style={[styles.rail, isHeld && styles.held]}
                >
                    {letters.map((letter, index) => (
                        <View key={letter} style={[styles.slot, { height: step }]}>
                            <AppText ink="brand" allowFontScaling={false} selectable={false} style={styles.letter}>
                                {index % printEvery === 0 && letter}
                            </AppText>
                        </View>
                    ))}
                    {isHeld && (
                        <View
                            testID="letter-bubble"
                            style={[styles.bubble, { top: (position + 0.5) * step - BUBBLE / 2 }]}
                        >
                            <AppText ink="onBrand" allowFontScaling={false} style={styles.bubbleLetter}>
                                {letters[position]}
                            </AppText>
                        </View>
                    )}
                </View>
            </GestureDetector>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    edge: { position: 'absolute', top: space.sm, bottom: space.sm, right: 0, justifyContent: 'center', zIndex: 2 },
    rail: { width: RAIL_WIDTH, borderRadius: radius.pill },
    held: { backgroundColor: palette.brandTint },
    slot: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    letter: { fontFamily: font.bold, fontSize: 12, lineHeight: 14 },
    bubble: {
        position: 'absolute',
        right: TOUCH_TARGET + space.sm,
        width: BUBBLE,
        height: BUBBLE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: palette.brandFill,
        boxShadow: palette.shadow,
        pointerEvents: 'none'
    },
    bubbleLetter: { fontFamily: font.heavy, fontSize: 32, lineHeight: 38 }
}));
