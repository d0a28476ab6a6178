import { clamp, MAX_ZOOM, type Point } from './layout';
import { type Target, targetNear, targetOf } from './marks';
import type { Reader } from './reader';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 40;

/** Each double tap goes to the next of these, so that one hand can reach them all. */
const ZOOM_STEPS = [3, MAX_ZOOM];

const KEY_ZOOMS: Record<string, number> = { '+': 1.5, '=': 1.5, '-': 1 / 1.5 };

function pinchOf(touches: TouchList): (Point & { spread: number }) | undefined {
    const [first, second] = touches;
    if (!first || !second) return undefined;
    return {
        x: (first.clientX + second.clientX) / 2,
        y: (first.clientY + second.clientY) / 2,
        spread: Math.max(1, Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY))
    };
}

/** While fingers are down the column is only stretched, which is cheap. It is laid out and drawn when they lift. */
function followPinch(reader: Reader): void {
    const { scroller, column } = reader;
    let pinch: { from: Point; to: Point; spread: number; zoom: number } | undefined;

    function move(event: TouchEvent): void {
        const now = pinchOf(event.touches);
        if (!now || !event.cancelable) return;
        event.preventDefault();
        pinch ??= { from: now, to: now, spread: now.spread, zoom: reader.zoom };
        const { from, spread } = pinch;
        Object.assign(pinch, { to: now, zoom: clamp((reader.zoom * now.spread) / spread, 1, MAX_ZOOM) });
        column.style.transformOrigin = `${scroller.scrollLeft + from.x}px ${scroller.scrollTop + from.y}px`;
        column.style.transform = `translate(${now.x - from.x}px, ${now.y - from.y}px) scale(${pinch.zoom / reader.zoom})`;
    }

    function end(): void {
        if (!pinch) return;
        column.style.transform = '';
        reader.zoomTo(pinch.zoom, pinch.from, pinch.to);
        pinch = undefined;
    }

    scroller.addEventListener('touchstart', move, { passive: false });
    scroller.addEventListener('touchmove', move, { passive: false });
    scroller.addEventListener('touchend', end);
    scroller.addEventListener('touchcancel', end);
}

function zoomByStep(reader: Reader, at: Point): void {
    const before = reader.zoom;
    reader.zoomTo(ZOOM_STEPS.find((step) => step > before * 1.1) ?? 1, at);
    if (reader.zoom < before || matchMedia('(prefers-reduced-motion)').matches) return;
    const { scroller, column } = reader;
    column.style.transformOrigin = `${scroller.scrollLeft + at.x}px ${scroller.scrollTop + at.y}px`;
    column.animate({ scale: [before / reader.zoom, 1] }, { duration: 180, easing: 'ease-out' });
}

function followTaps(reader: Reader, press: (target: Target) => void): void {
    let firstTap: (Point & { timer: number }) | undefined;

    // A browser moves a finger's click onto the nearest button, which would hide that others were as near.
    let touched: Point | undefined;
    reader.scroller.addEventListener('pointerdown', ({ clientX: x, clientY: y }) => (touched = { x, y }));

    reader.scroller.addEventListener('click', ({ clientX: x, clientY: y, detail, target }) => {
        // A keyboard or a screen reader presses the button itself.
        const pressed = detail === 0 && targetOf(target as Element);
        if (pressed) return press(pressed);

        // A mouse's double click is counted by the browser, at the pace that its user has set.
        const isSecond = detail === 2 || (firstTap && Math.hypot(x - firstTap.x, y - firstTap.y) < DOUBLE_TAP_REACH);
        clearTimeout(firstTap?.timer);
        firstTap = undefined;
        if (isSecond) return zoomByStep(reader, { x, y });

        const near = getSelection()?.type === 'Range' ? undefined : targetNear(touched ?? { x, y });
        const timer = setTimeout(() => {
            firstTap = undefined;
            if (near) press(near);
        }, DOUBLE_TAP_MS);
        firstTap = { x, y, timer };
    });
    // A double click would also select a word.
    reader.scroller.addEventListener('mousedown', (event) => event.detail > 1 && event.preventDefault());
}

function followDesk(reader: Reader): void {
    const { scroller } = reader;
    function wheel(event: WheelEvent): void {
        // A trackpad's pinch arrives this way too.
        if (!event.ctrlKey) return;
        event.preventDefault();
        reader.zoomTo(reader.zoom * Math.exp(-clamp(event.deltaY, -30, 30) / 100), event);
    }
    scroller.addEventListener('wheel', wheel, { passive: false });
    scroller.addEventListener('keydown', (event) => {
        const factor = KEY_ZOOMS[event.key];
        if (!factor) return;
        event.preventDefault();
        reader.zoomTo(reader.zoom * factor, { x: scroller.clientWidth / 2, y: scroller.clientHeight / 2 });
    });
}

export function followGestures(reader: Reader, press: (target: Target) => void): void {
    followPinch(reader);
    followTaps(reader, press);
    followDesk(reader);
}
