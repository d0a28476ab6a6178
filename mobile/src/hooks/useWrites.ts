import clamp from 'lodash/clamp';
import { useEffect, useMemo, useState } from 'react';

import { writes as copy } from '../i18n/writes';
import { type QueuedWrite, WITHDRAWAL, writesOfKind } from '../services/writes/write';
import { type AppWriteKind, discardWrites, retryWrite, useWritesStore } from '../services/writes/writes.service';
import { askToConfirm, showFailure } from '../stores/overlays.store';

export type { QueuedWrite };

const LATE_AFTER_MS = 1_500;

/** The unsent writes of one kind, oldest first, to show over the server's data. */
export function useQueuedWrites<Payload>(kind: AppWriteKind<Payload>): QueuedWrite<Payload>[] {
    const writes = useWritesStore((state) => state.writes);
    return useMemo(() => writesOfKind(writes, kind), [writes, kind]);
}

export function useUnsentWriteCount(): number {
    return useWritesStore(({ writes }) => writes.filter(({ kind }) => kind !== WITHDRAWAL).length);
}

/** Whether the server has refused a write of any of these kinds. */
export function useHasRefusal(...kinds: AppWriteKind<unknown>[]): boolean {
    return useWritesStore(({ writes }) =>
        writes.some(({ refusal, kind }) => refusal && kinds.some(({ name }) => name === kind))
    );
}

/** True once a write has taken long enough for its user to want a way out. Most go through before then. */
export function useIsLate(write: QueuedWrite | undefined): boolean {
    const [lateId, setLateId] = useState<string>();
    const { id, queuedAt = 0 } = write ?? {};
    useEffect(() => {
        if (!id) return undefined;
        const timer = setTimeout(() => setLateId(id), clamp(queuedAt + LATE_AFTER_MS - Date.now(), 0, LATE_AFTER_MS));
        return () => clearTimeout(timer);
    }, [id, queuedAt]);
    return id !== undefined && id === lateId;
}

export function retryWrites(unsent: QueuedWrite[]): void {
    Promise.all(unsent.map(({ id }) => retryWrite(id))).catch(showFailure);
}

export async function confirmDiscard(unsent: QueuedWrite[], message = copy.discardHint): Promise<void> {
    const question = { title: copy.discardTitle, message, confirmLabel: copy.discard, destructive: true };
    if (await askToConfirm(question)) await discardWrites(unsent).catch(showFailure);
}
