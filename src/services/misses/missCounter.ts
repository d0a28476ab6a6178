import remove from 'lodash/remove';

import { type Miss, MISS_KINDS } from '../../../contract/misses.contract';
import { isSearchable } from '../../../contract/searchQuery';
import type { Runtime } from '../../runtime';
import { countMisses } from './misses.service';

const SETTLES_AFTER_MS = 3_000;
const WRITE_EVERY_MS = 500;
const MAX_UNSETTLED_PER_ASKER = 20;

/** One text that somebody sought a moment ago, perhaps in several ways at once. */
interface Attempt {
    text: string;
    misses: Miss[];
    wasFound: boolean;
    settlesAt: number;
}

export interface MissCounter {
    /** `asker` tells one person's typing from another's. It is held in memory for a few seconds and never stored. */
    note(asker: string, sought: Miss, wasFound: boolean): void;
    close(): Promise<void>;
}

/** A scanned code is also tried as a search, and a search as a plate. It counts as the first of those. */
function missesOf({ misses, wasFound }: Attempt): Miss[] {
    const counted = MISS_KINDS.find((kind) => misses.some((miss) => miss.kind === kind));
    return wasFound ? [] : misses.filter(({ kind }) => kind === counted);
}

/** Counts the misses among this node's answers, leaving out the unfinished text that is sent as somebody types. */
export function startMissCounter({ database, logger }: Runtime): MissCounter {
    const unsettled = new Map<string, Attempt[]>();
    const settled: Miss[] = [];
    let writing = Promise.resolve();

    function note(asker: string, sought: Miss, wasFound: boolean): void {
        if (!isSearchable(sought.text)) return;
        const text = sought.text.toLowerCase();
        const attempts = unsettled.get(asker) ?? [];
        unsettled.set(asker, attempts);
        const [same] = remove(attempts, (last) => last.text === text);
        if (sought.kind !== 'code')
            remove(attempts, (last) => text.startsWith(last.text) || last.text.startsWith(text));
        attempts.push({
            text,
            misses: wasFound ? [] : [...(same?.misses ?? []), sought],
            wasFound: wasFound || (same?.wasFound ?? false),
            settlesAt: same?.settlesAt ?? Date.now() + SETTLES_AFTER_MS
        });
        settled.push(...attempts.splice(0, attempts.length - MAX_UNSETTLED_PER_ASKER).flatMap(missesOf));
    }

    function writeSettledBy(moment: number): Promise<void> {
        for (const [asker, attempts] of unsettled) {
            settled.push(...remove(attempts, ({ settlesAt }) => settlesAt <= moment).flatMap(missesOf));
            if (attempts.length === 0) unsettled.delete(asker);
        }
        writing = writing
            .then(() => countMisses(database.system, settled.splice(0)))
            .catch((err: unknown) => logger.warn({ err }, 'Some misses were not counted'));
        return writing;
    }

    const timer = setInterval(() => void writeSettledBy(Date.now()), WRITE_EVERY_MS).unref();
    return {
        note,
        close() {
            clearInterval(timer);
            return writeSettledBy(Infinity);
        }
    };
}
