// The server counts the searches that it could not answer. This tells it of those that the device's copy answered.
import { MAX_MISS_LENGTH, MAX_MISSES_PER_REPORT, type Miss, reportMisses } from '@contract/misses.contract';
import difference from 'lodash/difference';

import { API_URL } from '../../config/server';
import { createDeviceStore } from '../../stores/deviceStore';
import { RequestFailure, sendRequest } from '../apiClient';

const unsent = createDeviceStore('misses', { items: [] as Miss[] });

export const forgetMisses = unsent.erase;

/** Text that only continues or repeats an unsent miss takes its place. */
export function noteMiss(kind: Miss['kind'], typed: string): void {
    const text = typed.slice(0, MAX_MISS_LENGTH);
    unsent.setState(({ items }) => {
        const others = items.filter((miss) => miss.kind !== kind || !text.startsWith(miss.text));
        return { items: [...others, { kind, text }].slice(-MAX_MISSES_PER_REPORT) };
    });
}

/** Sent without the token, so that they cannot be tied to an account. */
export async function sendMisses(): Promise<void> {
    const { items } = unsent.getState();
    if (items.length === 0) return;
    const failure: unknown = await sendRequest(API_URL, reportMisses, { body: { items } }).catch(
        (error: unknown) => error
    );
    if (failure instanceof RequestFailure && failure.isTransient) return;
    unsent.setState((state) => ({ items: difference(state.items, items) }));
}
