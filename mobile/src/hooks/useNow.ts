import { create } from 'zustand';

const TICK_MS = 30_000;

// One timer serves every row that shows an age.
const useClock = create(() => ({ now: Date.now() }));
setInterval(() => useClock.setState({ now: Date.now() }), TICK_MS);

/** The time, renewed often enough for "5 min ago". */
export function useNow(): number {
    return useClock((clock) => clock.now);
}
