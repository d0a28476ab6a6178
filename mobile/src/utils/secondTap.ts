import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
// A gloved finger does not land twice on the same point.
const DOUBLE_TAP_REACH = 32;

let first: { control: unknown; meaning?: string; time: number; x: number; y: number } | undefined;

/**
 * Whether this press is the second half of a double tap, and has landed on something other than what the first half
 * hit: another control, or the same one with a new meaning. Quick taps on one control, such as a stepper, all count.
 */
export function isStraySecondTap(
    event: GestureResponderEvent | undefined,
    control: unknown,
    meaning?: string
): boolean {
    const {
        pageX: x = NaN,
        pageY: y = NaN,
        pointerType,
        detail = 0
    } = (event?.nativeEvent ?? {}) as Partial<PointerEvent>;
    const time = performance.now();
    // A browser counts a mouse's clicks itself, at the speed that its user has chosen.
    const isQuick = pointerType === 'mouse' ? detail > 1 : first !== undefined && time - first.time < DOUBLE_TAP_MS;
    // A press by a key or a screen reader has no place on the screen.
    const isNear = first !== undefined && x + y > 0 && Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP_REACH;
    if (isQuick && isNear && (control !== first?.control || meaning !== first?.meaning)) return true;
    first = { control, meaning, time, x, y };
    return false;
}
