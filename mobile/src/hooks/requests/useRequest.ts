import { getRequest, type SupplierRequest } from '@contract/requests.contract';
import { useIsFocused } from '@react-navigation/native';

import { type Read, useRead } from '../useRead';

const POLL_MS = 20_000;

/** Read options for a request screen. It polls while in front, since a browser gets no push and a phone may refuse them. */
export function useKeptFresh(): { staleTime: number; refetchInterval?: number } {
    return { staleTime: 0, refetchInterval: useIsFocused() ? POLL_MS : undefined };
}

export function useRequest(id: string): Read<SupplierRequest> {
    return useRead(getRequest, { params: { id } }, useKeptFresh());
}
