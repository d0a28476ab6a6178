import { listRequestQueue, type QueueFilter, type RequestSummary } from '@contract/requests.contract';
import { OPEN_STATUSES, type RequestKind, statusesOf } from '@contract/requestStatus';
import { useState } from 'react';

import { useDebounced } from '../useDebounced';
import { type PagedRead, usePagedRead } from '../useRead';
import { useKeptFresh } from './useRequest';

const SEARCH_DELAY_MS = 300;

export type StatusFilter = QueueFilter['status'];

export interface RequestQueue extends Omit<QueueFilter, 'page'> {
    read: PagedRead<RequestSummary>;
    statusChoices: StatusFilter[];
    search: string;
    setSearch(search: string): void;
    setKind(kind: RequestKind | undefined): void;
    setStatus(status: StatusFilter): void;
}

export function useRequestQueue(): RequestQueue {
    const [kind, setKind] = useState<RequestKind>();
    const [chosenStatus, setStatus] = useState<StatusFilter>('open');
    const [search, setSearch] = useState('');
    const q = useDebounced(search.trim(), SEARCH_DELAY_MS) || undefined;
    const statusChoices: StatusFilter[] = ['open', undefined, ...statusesOf(kind)];
    const status = statusChoices.includes(chosenStatus) ? chosenStatus : 'open';
    // Work that waits is taken in turn; history is read from the latest.
    const isWaiting = status === 'open' || OPEN_STATUSES.some((open) => open === status);
    const query = { kind, status, q, order: isWaiting ? 'oldest' : 'newest' } as const;
    return {
        ...query,
        read: usePagedRead(
            listRequestQueue,
            { query },
            { ...useKeptFresh(), ...(q && { keep: 'never', keepPrevious: true }) }
        ),
        search,
        setSearch(text) {
            // A search starts over every request. The chips can then narrow it.
            if (search === '') {
                setKind(undefined);
                setStatus(undefined);
            }
            setSearch(text);
        },
        statusChoices,
        setKind,
        setStatus
    };
}
