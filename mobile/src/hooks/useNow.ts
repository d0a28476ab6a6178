import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

const listeners = new Set<() => void>();
let now = Date.now();
let timer: ReturnType<typeof setInterval> | undefined;

function tick(): void {
    now = Date.now();
    listeners.forEach((listener) => listener());
}

/** One timer serves every row that shows an age, and runs only while there is one. */
function subscribe(listener: () => void): () => void {
    if (listeners.add(listener).size === 1) {
        timer = setInterval(tick, TICK_MS);
        tick();
    }
    return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(timer);
    };
}

/** The time, renewed often enough for "5 min ago". */
export function useNow(): number {
    return useSyncExternalStore(subscribe, () => now);
}
