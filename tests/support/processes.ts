import { readdirSync, readFileSync } from 'node:fs';

import sum from 'lodash/sum';

// All of this reads /proc, so it needs Linux. A process may end between two reads.
function ifAlive<T>(read: () => T, otherwise: T) {
    try {
        return read();
    } catch {
        return otherwise;
    }
}

/** A process and all that it started. */
export function familyOf(pid: number): number[] {
    const childrenOf = (thread: string) =>
        readFileSync(`/proc/${pid}/task/${thread}/children`, 'utf8').match(/\d+/g) ?? [];
    const threads = ifAlive(() => readdirSync(`/proc/${pid}/task`), []);
    return [
        pid,
        ...threads
            .flatMap((thread) => ifAlive(() => childrenOf(thread), []))
            .map(Number)
            .flatMap(familyOf)
    ];
}

/** Samples the resident memory of a process with its workers. The function that it gives stops, and says the peak in MB. */
export function watchMemory(pid: number) {
    const kilobytesOf = (member: number) =>
        ifAlive(() => Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${member}/status`, 'utf8'))?.[1] ?? 0), 0);
    let peak = 0;
    const sample = () => (peak = Math.max(peak, sum(familyOf(pid).map(kilobytesOf)) / 1024));
    const timer = setInterval(sample, 50).unref();
    return () => (clearInterval(timer), sample());
}
