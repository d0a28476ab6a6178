import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let now = Date.now();

function tick(): void {
    now = Date.now();
    listeners.forEach((listener) => listener());
}

// One timer serves every row that shows an age, for as long as there is one.
function subscribe(listener: () => void): () => void {
    if (listeners.size === 0) timer = setInterval(tick, TICK_MS);
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(timer);
    };
}

function readClock(): number {
    if (Math.abs(Date.now() - now) >= TICK_MS) now = Date.now();
    return now;
}

/** The time, renewed often enough for "5 min ago". */
export const useNow = (): number => useSyncExternalStore(subscribe, readClock);
