import type { Endpoint, InputOf } from '@contract/endpoint';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import chunk from 'lodash/chunk';

import { host } from '../platform/host';
import { useConnectionStore } from '../stores/connection.store';
import { queryClient } from './queryCache.service';
import { pagesKey, pagesOptions, readKey, readOptions, type ReadSettings } from './reads.service';

const GUESSES_AT_ONCE = 4;
const SLOW_GUESS_MS = 1_500;
const REST_AFTER_SLOW_MS = 60_000;

/** The one call that a screen makes, for starting it before the screen opens. */
export interface ScreenRead {
    key: QueryKey;
    fetch(settings?: ReadSettings): Promise<void>;
}

export function screenRead<E extends Endpoint>(endpoint: E, input: InputOf<E>): ScreenRead {
    return {
        key: readKey(endpoint, input),
        fetch: (settings) => queryClient.prefetchQuery(readOptions(endpoint, input, settings))
    };
}

export function screenPages<E extends Endpoint>(endpoint: E, input: InputOf<E>): ScreenRead {
    return {
        key: pagesKey(endpoint, input),
        fetch: (settings) => queryClient.prefetchInfiniteQuery(pagesOptions(endpoint, input, settings))
    };
}

let waiting: ScreenRead[][] = [];
let isGuessing = false;
let restUntil = 0;

const mayGuess = (): boolean => useConnectionStore.getState().isOnline && !host.savesData() && Date.now() >= restUntil;
const isMissing = ({ key }: ScreenRead): boolean => queryClient.getQueryData(key) === undefined;

/** Fetches screens that may be opened next, in place of any earlier guesses. A slow link is left to what is asked for. */
export async function fetchOnGuess(reads: ScreenRead[]): Promise<void> {
    waiting = chunk(reads.filter(isMissing), GUESSES_AT_ONCE);
    if (isGuessing) return;
    isGuessing = true;
    for (let batch = waiting.shift(); batch && mayGuess(); batch = waiting.shift()) {
        const slow = setTimeout(() => (restUntil = Date.now() + REST_AFTER_SLOW_MS), SLOW_GUESS_MS);
        await Promise.all(batch.filter(isMissing).map((read) => read.fetch({ keep: 'guess' })));
        clearTimeout(slow);
    }
    isGuessing = false;
}

/** For a touch. Every other guess gives way. */
export function fetchAtOnce(read: ScreenRead, settings?: ReadSettings): void {
    const wanted = hashKey(read.key);
    waiting = [];
    void queryClient.cancelQueries({
        type: 'inactive',
        predicate: ({ meta, queryHash }) => meta?.keep === 'guess' && queryHash !== wanted
    });
    void read.fetch(settings);
}
