import { useMemo } from 'react';

import { type QueuedWrite, writesOfKind } from '../services/writes/write';
import { type AppWriteKind, useWritesStore } from '../services/writes/writes.service';

export type { QueuedWrite };

/** The unsent writes of one kind, oldest first, to show over the server's data. */
export function useQueuedWrites<Payload>(kind: AppWriteKind<Payload>): QueuedWrite<Payload>[] {
    const writes = useWritesStore((state) => state.writes);
    return useMemo(() => writesOfKind(writes, kind), [writes, kind]);
}

export function useUnsentWriteCount(): number {
    return useWritesStore((state) => state.writes.length);
}
