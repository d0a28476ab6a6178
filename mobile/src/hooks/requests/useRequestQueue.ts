import { listRequestQueue, type QueueFilter, type RequestSummary } from '@contract/requests.contract';
import { OPEN_STATUSES, type RequestKind, statusesOf } from '@contract/requestStatus';
import { useState } from 'react';

import { type PagedRead, usePagedRead } from '../useRead';
import { useKeptFresh } from './useRequest';

export type StatusFilter = QueueFilter['status'];

export interface RequestQueue extends Omit<QueueFilter, 'page'> {
    read: PagedRead<RequestSummary>;
    statusChoices: StatusFilter[];
    setKind(kind: RequestKind | undefined): void;
    setStatus(status: StatusFilter): void;
}

export function useRequestQueue(): RequestQueue {
    const [kind, setKind] = useState<RequestKind>();
    const [chosenStatus, setStatus] = useState<StatusFilter>('open');
    const statusChoices: StatusFilter[] = ['open', undefined, ...statusesOf(kind)];
    const status = statusChoices.includes(chosenStatus) ? chosenStatus : 'open';
    // Work that waits is taken in turn; history is read from the latest.
    const isWaiting = status === 'open' || OPEN_STATUSES.some((open) => open === status);
    const query = { kind, status, order: isWaiting ? 'oldest' : 'newest' } as const;
    return {
        ...query,
        read: usePagedRead(listRequestQueue, { query }, useKeptFresh()),
        statusChoices,
        setKind,
        setStatus
    };
}
